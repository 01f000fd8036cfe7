import { AxeBuilder } from '@axe-core/playwright';

import { atStep, crowdedWeeks, firstWeek } from './support/samples';
import { SCENES } from './support/scenes';
import { expect, test } from './support/test';

/** Runs in the page. */
function layoutFaults() {
  const inReach = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert], .sr-only');
  const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const controls = [
    ...document.querySelectorAll(
      'button, a, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=switch], [role=slider], [role=link]',
    ),
  ];
  const texts = [...document.body.querySelectorAll('*')].filter((element) =>
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim()),
  );
  const isSmall = ({ width, height }) => Math.min(width, height) < 43.5;
  const spills = (element) => {
    const [box, holder] = [
      element,
      element.closest('button, [role=radio], [role=tab], .rounded-card, body'),
    ].map((part) => part.getBoundingClientRect());
    return (
      box.left < holder.left - 1 ||
      box.right > Math.min(holder.right, innerWidth) + 1 ||
      (element instanceof HTMLElement && element.scrollWidth > element.clientWidth + 2)
    );
  };
  return [
    ...controls
      .filter((control) => inReach(control) && isSmall(control.getBoundingClientRect()))
      .map((control) => `target under 44: ${name(control)}`),
    ...texts
      .filter((text) => inReach(text) && parseFloat(getComputedStyle(text).fontSize) < 12)
      .map((text) => `text under 12: ${name(text)}`),
    ...texts.filter((text) => inReach(text) && spills(text)).map((text) => `text spills: ${name(text)}`),
    ...(document.body.innerText.match(/NaN|Infinity|undefined|[-−]0\b(?![.,])/g) ?? []),
  ];
}

for (const [name, show] of Object.entries(SCENES)) {
  test(`${name} passes axe in both themes, with no small target or text`, async ({ release: app, page }) => {
    await show(app);
    await app.settle();
    expect(await page.evaluate(layoutFaults)).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html.slice(0, 300)}`),
      ).toEqual([]);
    }
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [name, show] of Object.entries(SCENES)) {
    test(`${name} holds 200% text`, async ({ release: app, page }) => {
      await app.scaleText(2);
      await show(app);
      await app.settle();
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      expect(await page.evaluate(layoutFaults)).toEqual([]);
    });
  }

  test('with 200% text and 40-character names, chips, all four decisions and Confirm work', async ({
    release: app,
  }) => {
    await app.scaleText(2);
    await app.launch(crowdedWeeks());
    await app.tap(/^\+15 minutes on Kunden/, /^\+30 minutes on Kunden/, /^\+60 minutes on Kunden/);
    await app.reviewToPlan('Stop', 'Keep', 'Test', 'Grow', 'Keep');
    await app.tap('Confirm next week', 'Done');
    await expect(app.heading('This Week')).toBeVisible();
    const { timeLogs, review } = (await app.saved()).records.closed.at(-1);
    expect([timeLogs.length, ...review.perAreaJson.map((area) => area.decision)]).toEqual([
      8,
      'stop',
      'keep',
      'test',
      'grow',
      'keep',
    ]);
  });

  test('the fifth action stays above the keyboard, and Next works on the first tap', async ({
    release: app,
    page,
  }) => {
    await app.launch({ records: atStep('decide', crowdedWeeks().decide()).records, path: '/review' });
    const action = app.field(/^Action for/).nth(4);
    await action.click();
    // A keyboard takes the lower part of the screen.
    await page.setViewportSize({ width: 320, height: 568 - 253 });
    await expect(action).toBeInViewport({ ratio: 1 });
    await page.keyboard.type('Rehearse once');
    await app.tap('Plan next week');
    await expect(app.button('Confirm next week')).toBeVisible();
    expect((await app.saved()).records.open.review.progress.answers.at(-1).action).toBe('Rehearse once');
  });
});

test('a whole review can be done by keyboard alone', async ({ release: app, page }) => {
  async function press(control, key = 'Enter') {
    await expect(control).toBeEnabled();
    for (
      let tabs = 0;
      !(await control.evaluate((element) => element === document.activeElement));
      tabs += 1
    ) {
      expect(tabs).toBeLessThan(30);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await app.launch(firstWeek());
  for (const step of [
    'Start review',
    'Next',
    'Next',
    /^4/,
    'Next',
    /^Held/,
    'Next',
    'Next',
    /^Grow/,
    'Plan next week',
    'Confirm next week',
    'Done',
  ]) {
    if (typeof step === 'string') await press(app.button(step));
    else for (const place of [0, 1, 2]) await press(app.radio(step).nth(place), 'Space');
  }
  await expect(app.text('11–17 Jan ·')).toBeVisible();
});

test('a log is announced, and nothing moves for those who ask for less motion', async ({
  release: app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch(firstWeek());
  await app.tap('+30 minutes on Cold outreach');
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  await expect(page.locator('body > [aria-live]')).toHaveText('Logged 30 minutes on Cold outreach');
});
