import { totalLogged } from '@/domain/week/totals';
import { Story } from '@dev/story';

import { App } from './support/app';
import { firstWeek, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

const logDates = async (app) => (await app.saved()).records.open.timeLogs.map((log) => log.date);
const CHIP = '+30 minutes on Cold outreach';

test('20 fast taps give 20 logs and 5h, also after a reload', async ({ release: app }) => {
  await app.launch(firstWeek());
  const chip = await app.button('+15 minutes on Referral asks').boundingBox();
  for (let tap = 0; tap < 20; tap += 1) await app.page.mouse.click(chip.x + chip.width / 2, chip.y + 4);
  await app.visit('/');
  await expect(app.card('Referral asks')).toContainText('5h of 4h');
  expect(await logDates(app)).toHaveLength(20);
});

test('a quick log can be undone from a place that covers no chip', async ({ release: app }) => {
  await app.launch(firstWeek());
  await app.tap('+60 minutes on Cold outreach', CHIP);
  const [undo, chip] = [
    await app.button('Undo 30 minutes').boundingBox(),
    await app.button(CHIP).boundingBox(),
  ];
  expect(undo.y + undo.height).toBeLessThanOrEqual(chip.y);
  await app.tap('Undo 30 minutes');
  await expect(app.card('Cold outreach')).toContainText('1h of 4h');
  await expect(app.button(/^Undo/)).toBeHidden();
});

for (const { kind, name, field, text, edited } of [
  {
    kind: 'log',
    name: '2 hours on Referral asks',
    field: 'Time spent',
    text: '1,5h',
    edited: '1 hour 30 minutes on Referral asks',
  },
  {
    kind: 'outcome',
    name: '11 meetings',
    field: 'Meetings booked so far',
    text: '−３',
    edited: '-3 meetings',
  },
  {
    kind: 'change note',
    name: 'Started asking right after onboarding calls',
    field: 'What changed',
    text: '<b>New</b>',
    edited: '<b>New</b>',
  },
]) {
  test(`a ${kind} is edited, deleted and brought back`, async ({ release: app }) => {
    await app.launch(salesWeeks());
    await app.tap(`Edit ${kind}, ${name}`);
    await app.field(field).fill(text);
    await app.tap('Save');
    await expect(app.button(`Edit ${kind}, ${edited}`)).toBeVisible();
    const before = await app.saved();

    await app.tap(`Delete ${kind}, ${edited}`);
    await expect(app.button(`Edit ${kind}, ${edited}`)).toBeHidden();
    await app.tap('Undo');
    expect(await app.saved()).toEqual(before);
  });
}

test('the log sheet echoes, refuses with a cause, asks before discarding and saves once', async ({
  release: app,
}) => {
  await app.launch(firstWeek());
  await app.tap('Log time');
  await app.field('Time spent').fill('1.5');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText(['Choose a focus area.', /For hours, type 1.5h/]);

  await app.radio('Social posts').click();
  await app.field('Time spent').fill('1h45m');
  await expect(app.text('1 hour 45 minutes')).toBeVisible();
  await app.field('Date').fill('2027-01-09');
  await app.tap('Save');
  await expect(app.alert('Choose a day from 4 Jan to today.')).toBeVisible();
  await app.tap('Close');
  await app.reply('Keep editing');
  await app.radio(/^Yesterday/).click();
  await app.button('Save').dblclick();
  await expect.poll(() => logDates(app)).toEqual(['2027-01-06']);
});

test('one Undo brings back several deletions in a row', async ({ release: app }) => {
  await app.launch(firstWeek().log(0, 10).log(1, 20));
  const before = await app.saved();
  await app.tap(/^Delete log, 10/, /^Delete log, 20/);
  await expect(app.alert('2 records deleted.')).toBeVisible();
  await app.tap('Undo');
  expect(await app.saved()).toEqual(before);
});

test('three logs of 20 minutes are exactly 1h everywhere', async ({ release: app }) => {
  await app.launch(firstWeek());
  for (let log = 0; log < 3; log += 1) {
    await app.tap('Custom time on Social posts');
    await app.field('Time spent').fill('20');
    await app.page.keyboard.press('Enter');
  }
  await expect(app.picture('1 hour logged of 10 hours planned')).toBeVisible();
  await expect(app.card('Social posts')).toContainText('1h of 2h');
  await app.tap('Start review', 'Next');
  await expect(app.picture('Planned 2 hours, actual 1 hour')).toBeVisible();
  await app.visit('/playbook');
  await expect(app.text('1h in 1 week')).toBeVisible();
});

test('Monday weeks on a US Sunday say 8–14 Feb on every screen', async ({ release: app }) => {
  await app.launch({ now: '2027-02-14T12:00Z' });
  await app.tap(/^Sales/, 'Choose focus areas');
  for (const button of ['Plan the week', 'Confirm first week', 'Edit plan', 'Done', 'Start review']) {
    await app.tap(button);
    await expect(app.text('8–14 Feb').first()).toBeVisible();
  }
  await app.visit('/playbook');
  await app.tap(/^Cold outreach/);
  await expect(app.card('8–14 Feb')).toBeVisible();
});

test('with Sunday weeks, logs on 7 and 14 Feb make two weeks', async ({ release: app }) => {
  await app.launch({
    records: Story.setUp('2027-02-07', { weekStartDay: 0 }).log(0, 60).records,
    now: '2027-02-14T12:00Z',
  });
  await app.tap(CHIP);
  await app.reviewToPlan('Keep', 'Keep', 'Keep');
  await app.tap('Confirm next week', 'Done');
  await expect(app.card('Cold outreach')).toContainText('30m of 4h');
  expect((await app.saved()).records.closed.map(totalLogged)).toEqual([60]);
});

test('across midnight, a tap takes the new day and a sheet keeps the day it showed', async ({
  release: app,
}) => {
  await app.launch({ records: firstWeek().records, now: '2027-01-07T23:58Z' });
  await app.setClock('2027-01-08T00:02Z');
  await app.tap(CHIP);
  await app.setClock('2027-01-08T23:59Z');
  await app.tap('Custom time on Cold outreach');
  await app.field('Time spent').fill('10');
  await app.page.clock.fastForward('02:00');
  await expect(app.radio('Yesterday · Friday 8 Jan')).toBeChecked();
  await app.tap('Save');
  await expect.poll(() => logDates(app)).toEqual(['2027-01-08', '2027-01-08']);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a log at 20:00 on Sunday is dated that Sunday', async ({ release: app }) => {
    await app.launch({ records: Story.setUp('2027-02-10').records, now: '2027-02-14T20:00-08:00' });
    await app.tap(CHIP);
    await expect(app.heading('Today · Sunday 14 Feb')).toBeVisible();
  });

  test('a Monday log from Tokyo keeps its date, and logging goes on', async ({ release: app, browser }) => {
    const now = '2027-03-15T09:00+09:00';
    const tokyo = new App(await browser.newPage({ timezoneId: 'Asia/Tokyo' }), app.url);
    await tokyo.launch({ now });
    await tokyo.tap(/^Sales/, 'Choose focus areas', 'Plan the week', 'Confirm first week', CHIP);
    await app.launch({ storage: await tokyo.rawStorage(), now });
    await tokyo.page.close();

    await app.tap('+15 minutes on Cold outreach', /^Edit log, 30 minutes/);
    await app.field('Time spent').fill('45');
    await app.tap('Save');
    await expect(app.card('Cold outreach')).toContainText('1h of 4h');
    expect([await logDates(app), (await app.saved()).records.closed]).toEqual([
      ['2027-03-14', '2027-03-15'],
      [],
    ]);
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('4,5 is edited to 4,6', async ({ release: app }) => {
    await app.launch(firstWeek());
    const value = app.field('Meetings booked so far');
    await app.tap('Record outcome');
    await value.fill('4,5');
    await app.tap('Save', 'Edit outcome, 4,5 meetings');
    await expect(value).toHaveValue('4,5');
    await value.fill('4,6');
    await app.tap('Save');
    await expect
      .poll(app.saved.bind(app))
      .toMatchObject({ records: { open: { outcomeEntries: [{ value: 4.6 }] } } });
  });
});
