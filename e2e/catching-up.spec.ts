import { asOf, firstWeek, twelfthWeek } from './support/samples';
import { countInput } from './support/taps';
import { expect, test } from './support/test';

test('eight forgotten logs over four days take 14 taps and no typing', async ({ release: app }) => {
  await app.launch(asOf(firstWeek().on('2027-01-08')));
  const counts = await countInput(app);
  await app.tap('Fill in the week');
  await expect(app.radio(/^Saturday/)).toBeDisabled();
  for (const day of [/^Monday/, /^Tuesday/, /^Wednesday/, /Thursday/]) {
    await app.radio(day).click();
    await app.tap('+60 minutes on Cold outreach', '+15 minutes on Social posts');
    await expect(app.radio(day)).toContainText('1h 15m');
  }
  await app.tap('Done');
  await expect(app.picture('5 hours logged of 10 hours planned')).toBeVisible();
  expect(await counts()).toEqual({ taps: 14, typed: 0 });
});

test('a week that passed with nothing logged can be filled in', async ({ release: app }) => {
  await app.launch(asOf(firstWeek().on('2027-01-20'), '/fill-in'));
  await app.tap('The week before', 'Custom time on Social posts');
  await app.radio('2 hours').click();
  await app.tap('Save', 'Done');
  await expect(app.text('11–17 Jan is ready')).toBeVisible();
});

test('with three areas, every chip and control is in view at 390 by 844', async ({ release: app }) => {
  await app.launch(twelfthWeek());
  const tabBar = await app.button('Log time').boundingBox();
  const controls = await app
    .button(/^(\+\d+ minutes|Custom time|Record outcome|Add change note|Fill in|Start review)/)
    .all();
  expect(controls).toHaveLength(16);
  for (const control of controls) {
    const { y, height } = await control.boundingBox();
    expect(y + height).toBeLessThan(tabBar.y - 16);
  }
});

async function recordOutcome(app, text) {
  await app.tap('Record outcome');
  await app.field('Meetings booked so far').fill(text);
  await app.tap('Save');
}
const outcomes = async (app) => (await app.saved()).records.open.outcomeEntries.map((entry) => entry.value);

test('360 among values near 36 is queried before it is saved', async ({ release: app }) => {
  await app.launch(firstWeek().outcome(34));
  await recordOutcome(app, '360');
  await app.reply('Change it');
  expect(await outcomes(app)).toEqual([34]);
  await app.tap('Save');
  await app.reply('Yes, save it');
  await expect.poll(() => outcomes(app)).toEqual([34, 360]);
});

test('“+3” asks whether it is to be added', async ({ release: app }) => {
  await app.launch(firstWeek().outcome(34));
  await recordOutcome(app, '+3');
  await expect(app.button('Record 3 meetings')).toBeVisible();
  await app.reply('Add it, making 37 meetings');
  await expect.poll(() => outcomes(app)).toEqual([34, 37]);
});

test('a weekly count goes up by one a tap, from zero each week', async ({ release: app }) => {
  await app.launch(asOf(firstWeek().changeGoal({ resetsWeekly: true }).outcome(9).on('2027-01-11')));
  await app.tap(/^\+1 to/, /^\+1 to/);
  await expect(app.text('2 meetings so far')).toBeVisible();
});

test('the log that takes a day over 24 hours is queried once, and allowed', async ({ release: app }) => {
  await app.launch(firstWeek().log(0, 955));
  await app.tap('Custom time on Cold outreach');
  await app.field('Time spent').fill('15h 55m');
  await app.tap('Save');
  await expect(app.text('This brings Thursday 7 Jan to 31h 50m')).toBeVisible();
  await app.reply('Log it anyway');
  await app.tap('+15 minutes on Cold outreach');
  await expect(app.card('Cold outreach')).toContainText('32h 5m of 4h');
});
