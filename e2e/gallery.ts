import { SCENES } from './support/scenes';
import { test } from './support/test';

const SIZES = {
  320: { width: 320, height: 640, textScale: 1 },
  390: { width: 390, height: 844, textScale: 1 },
  768: { width: 768, height: 1024, textScale: 1 },
  // Twice as high, so that it shows as much of each scene.
  '320-large-text': { width: 320, height: 1280, textScale: 2 },
};

for (const [size, { textScale, ...viewport }] of Object.entries(SIZES)) {
  test.describe(`at ${size}:`, () => {
    test.use({ viewport, deviceScaleFactor: 2 });
    for (const [name, show] of Object.entries(SCENES)) {
      test(name, async ({ page, release }) => {
        await release.scaleText(textScale);
        await show(release);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await release.settle();
          await page.screenshot({ path: `gallery/${size}/${colorScheme}/${name}.png` });
        }
      });
    }
  });
}
