import { SUBSCRIBED } from './scenes/compare';
import { on, review } from './scenes/launch';
import { App } from './support/app';
import { answered, firstWeek } from './support/samples';
import { SCENES } from './support/scenes';
import { expect, test } from './support/test';

// Each case runs in two windows, one tapped once and the other again 80, 200 and 350 ms later.
// Their clocks are stopped and moved by hand, so a slow machine changes nothing.
const STEPS_MS = [80, 120, 150];

const NEW_IDS_AND_TIMES = /[\da-f]{8}-[\da-f-]{27}|T[\d:.]+Z/g;

async function stopClock({ page }) {
  const now = await page.evaluate(() => Date.now());
  // Fixed first, or `now` would be in the past by the time of the pause.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

const tapInPlace = ({ page }) => page.mouse.down().then(() => page.mouse.up());

async function stateOf(app) {
  await app.page.clock.runFor(300);
  return {
    screen: await app.page.locator('body').ariaSnapshot(),
    stored: JSON.stringify(await app.loaded(), null, 1).replace(NEW_IDS_AND_TIMES, ''),
  };
}

/** `app` already shows the scene. */
async function expectOneTap(app, show, find) {
  const tapped = async (window, isRepeated) => {
    await stopClock(window);
    // Off centre, where a pair of options has no gap.
    const { width, height } = await find(window).boundingBox();
    await find(window).hover({ position: { x: 0.7 * width, y: height / 2 } });
    await tapInPlace(window);
    for (const ms of STEPS_MS) {
      await window.page.clock.runFor(ms);
      if (isRepeated) await tapInPlace(window);
    }
    await window.page.clock.runFor(500);
  };
  await tapped(app, true);

  const context = await app.page.context().browser().newContext();
  const once = new App(await context.newPage(), app.url);
  await show(once);
  await tapped(once, false);
  await expect(async () => expect(await stateOf(app)).toEqual(await stateOf(once))).toPass({
    timeout: 15_000,
  });
  await context.close();
}

// Next is meant to be tapped twice. The others stand in many scenes, and are tried once, among the traps below.
const LEFT_OUT = /^(Next$|Log time$|Delete (log|outcome|change note),)/;

/** The filled buttons in front, and the first that takes something away. */
async function mainButtonNames({ page }) {
  const front = page.locator('body').or(page.getByRole('dialog')).last();
  const names = await front
    .locator('button.bg-clay, button.bg-danger')
    .or(front.getByRole('button', { name: /^(Delete|Remove|Reset|Undo)/ }).first())
    .and(page.locator(':enabled:visible:not([inert] *, [aria-hidden=true] *)'))
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? button.innerText.match(/\w.*/)[0]));
  return names.filter((name) => !LEFT_OUT.test(name));
}

for (const [scene, show] of Object.entries(SCENES)) {
  test(`${scene}: a double tap on a main or destructive button does what one tap does`, async ({
    release: app,
  }) => {
    await show(app);
    for (const [place, name] of (await mainButtonNames(app)).entries()) {
      await test.step(name, async () => {
        if (place > 0) await app.page.clock.resume().then(() => show(app));
        await expectOneTap(app, show, ({ page }) => page.getByRole('button', { name }).last());
      });
    }
  });
}

const manyLogs = () =>
  [15, 30, 45, 60, 75, 90, 105, 120].reduce((story, minutes) => story.log(0, minutes), firstWeek());
const plan = (then) => review('plan', answered, then, SUBSCRIBED);
const editPlan = (app) => app.field('Time for Social posts').fill('5h');

// Buttons with something else waiting underneath.
const TRAPS = {
  'Delete all data': on(firstWeek, '/settings', (app) => app.tap(/^Delete all data/)),
  'Delete log, 1 hour 45': on(manyLogs, '/'),
  Undo: on(manyLogs, '/', async (app) => {
    await app.tap(/^Delete log, 1 hour 45/);
    const [undo, bin] = [
      await app.button('Undo').boundingBox(),
      await app.button(/^Delete log, 1 hour 30/).boundingBox(),
    ];
    await app.page.mouse.wheel(0, bin.y - undo.y);
    await app.settle();
  }),
  'Remove focus area 1': SCENES['setup-areas'],
  'Add area': plan((app) => app.tap(/^Add or bring back/).then(() => app.field('Name').fill('Talks'))),
  'Keep my edits': plan(async (app) => {
    await editPlan(app);
    await app.field('Time for Referral asks').fill('5h');
    await app.tap(/Change the decision for Social posts/);
    await app.radio('Test').click();
  }),
  'Fit to budget': plan(editPlan),
  '20 minutes': SCENES['plan-hours-or-minutes'],
  Founder: SCENES.welcome,
  'Choose focus areas': SCENES['setup-goal'],
  'Log time': SCENES.week,
  Save: SCENES['log-sheet'],
  Close: review('impact', answered, (app) => app.tap(/^AI draft/)),
  'Use plan A': plan((app) => app.tab('Compare plans').click()),
};

for (const [name, show] of Object.entries(TRAPS)) {
  test(`a double tap on “${name}” does not reach what is underneath`, async ({ app }) => {
    await show(app);
    await expectOneTap(app, show, (window) => window.button(new RegExp(`^${name}`)).last());
  });
}

test('twenty fast taps on +15 give 5h, and a fast one on the next chip counts too', async ({ app }) => {
  await app.launch({ records: firstWeek().records });
  await stopClock(app);
  const [chip, next] = await Promise.all(
    [15, 30].map((minutes) => app.button(`+${minutes} minutes on Cold outreach`).boundingBox()),
  );
  for (const x of [...Array(20).fill(chip.x + chip.width - 3), next.x + 3]) {
    await app.page.clock.runFor(80);
    await app.page.mouse.click(x, chip.y + chip.height / 2);
  }
  await app.page.clock.resume();
  await expect(app.card('Cold outreach')).toContainText('5h 30m of 4h');
});

test('fast taps on a stepper all count, though its explanation gets shorter', async ({ app }) => {
  await review('plan')(app);
  await stopClock(app);
  const { x, y, height } = await app.button('Less time for Referral asks').boundingBox();
  await app.page.mouse.click(x + 20, y + height - 5, { clickCount: 4 });
  await expect(app.field('Time for Referral asks')).toHaveValue('7h');
});

test('two fast taps on Next go two steps', async ({ app }) => {
  await review('outcome')(app);
  await stopClock(app);
  await app.button('Next').dblclick();
  await expect(app.text('Step 3 of 6')).toBeVisible();
});

test('the keyboard can press at once what a tap has just brought up', async ({ app }) => {
  await SCENES['setup-goal'](app);
  await stopClock(app);
  await app.tap('Choose focus areas');
  const next = await app.page.waitForFunction(() => document.querySelector('[aria-label="Plan the week"]'));
  await next.evaluate((button) => button.focus());
  await app.page.keyboard.press('Enter');
  await expect(app.heading('Your first week')).toBeVisible();
});
