/** Counts taps and key presses from now on. Returns a function that reads the counts. */
export async function countInput({ page }) {
  await page.evaluate(() => {
    window.counts = { taps: 0, typed: 0 };
    addEventListener('pointerup', () => (window.counts.taps += 1), true);
    addEventListener('input', () => (window.counts.typed += 1), true);
  });
  return () => page.evaluate(() => window.counts);
}
