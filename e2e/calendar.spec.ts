import { dayText } from '@/domain/format/days';
import { addArea, reactivateArea } from '@/domain/goal/areas';
import { allWeeks } from '@/domain/model/records';
import { totalLogged } from '@/domain/week/totals';
import { Story } from '@dev/story';

import { TODAY } from './support/app';
import { asOf, firstWeek, salesWeeks } from './support/samples';
import { countInput } from './support/taps';
import { expect, test } from './support/test';

const CHIP = '+30 minutes on Cold outreach';
const logged = () => firstWeek().log(0, 60);
const twoWeeks = () => logged().on('2027-01-12').log(0, 45);

/** Each stored week as its first day, what became of it, and its minutes. */
const weeksOf = async (app) =>
  allWeeks((await app.saved()).records).map(
    (week) =>
      `${dayText(week.startDate)} ${week.review?.completedAt ? 'reviewed' : week.state} ${totalLogged(week)}`,
  );

test('with a review skipped, This Week moves on and offers the review that waits', async ({
  release: app,
}) => {
  await app.launch(asOf(logged().on('2027-01-22')));
  await app.tap(CHIP);
  await expect(app.text('18–24 Jan · 3 days left')).toBeVisible();
  await expect(app.picture('30 minutes logged of 10 hours planned')).toBeVisible();
  await expect(app.card('Cold outreach')).toContainText('30m of 4h');
  await expect(app.text('4–10 Jan is ready')).toBeVisible();
});

for (const [name, story, reviewed, planned, weeks] of [
  [
    'on the Wednesday after',
    twoWeeks().on('2027-01-13'),
    '4–10 Jan',
    '11–17 Jan',
    ['4 Jan reviewed 60', '11 Jan active 45'],
  ],
  [
    'a week late',
    twoWeeks().on('2027-01-17'),
    '11–17 Jan',
    '18–24 Jan',
    ['4 Jan closed 60', '11 Jan reviewed 45', '18 Jan active 0'],
  ],
  [
    'on a Sunday three weeks on',
    logged().on('2027-01-31'),
    '4–10 Jan',
    '1–7 Feb',
    ['4 Jan reviewed 60', '1 Feb active 0'],
  ],
  [
    'on a Wednesday three weeks on',
    logged().on('2027-02-03'),
    '4–10 Jan',
    '1–7 Feb',
    ['4 Jan reviewed 60', '1 Feb active 0'],
  ],
  [
    'after half a year',
    twoWeeks().on('2027-07-14'),
    '11–17 Jan',
    '12–18 Jul',
    ['4 Jan closed 60', '11 Jan reviewed 45', '12 Jul active 0'],
  ],
  [
    'after a Sunday setup',
    Story.setUp('2027-01-10').on('2027-01-11').log(0, 30).on('2027-01-17'),
    '11–17 Jan',
    '18–24 Jan',
    ['11 Jan reviewed 30', '18 Jan active 0'],
  ],
]) {
  test(`one review ${name}, of 17 taps, covers ${reviewed} and plans ${planned}`, async ({
    release: app,
  }) => {
    await app.launch(asOf(story));
    const counts = await countInput(app);
    await app.reviewToPlan('Stop', 'Grow', 'Keep');
    await expect(app.text(`week · ${planned}`)).toBeVisible();
    await app.tap('Confirm next week');
    await expect(app.text(`Review 1 · ${reviewed}`)).toBeVisible();
    expect([await counts(), await weeksOf(app)]).toEqual([{ taps: 17, typed: 0 }, weeks]);
    await app.tap('Done');
    await expect(app.text(`${planned} ·`)).toBeVisible();
    await expect(app.text('is ready')).toBeHidden();
  });
}

test('after a Sunday setup, Monday’s log shows and no review waits', async ({ release: app }) => {
  await app.launch(asOf(Story.setUp('2027-01-10').on('2027-01-11')));
  await app.tap(CHIP);
  await expect(app.picture('30 minutes logged of 10 hours planned')).toBeVisible();
  await expect(app.text('Review on Sunday')).toBeVisible();
});

test('step 1 offers the other unreviewed week, and the later one can still be reviewed after it', async ({
  release: app,
}) => {
  await app.launch(asOf(twoWeeks().on('2027-01-17')));
  await app.tap('Start review', /^Review another week/, '4–10 Jan', 'Next', 'Next');
  await app.choose(3);
  await app.tap('Back', 'Back', 'Close the review');
  await app.reviewToPlan('Keep', 'Keep', 'Keep');
  await app.tap('Confirm next week', 'Done');
  await expect(app.text('11–17 Jan is ready')).toBeVisible();
  expect(await weeksOf(app)).toEqual(['4 Jan reviewed 60', '11 Jan planning 45', '18 Jan active 0']);
});

test('a review confirmed by mistake on Monday is reopened, with both days in its week', async ({
  release: app,
}) => {
  await app.launch(asOf(Story.setUp('2027-01-04').log(0, 60).review('stop').on('2027-01-05')));
  await app.tap('+30 minutes on Social posts', 'Fill in the week', 'The week before');
  await app.reply('Reopen');
  await app.tap('Done');
  await expect(app.picture('1 hour 30 minutes logged of 10 hours planned')).toBeVisible();
  await expect(app.button(CHIP)).toBeVisible();
  expect(await weeksOf(app)).toEqual(['4 Jan in_review 90']);
});

for (const [name, story, startsOn] of [
  [
    'two trial reviews on day one',
    Story.setUp('2027-01-04').log(0, 60).review('stop').review(),
    '18 Jan 2027',
  ],
  [
    'a confirm with the clock a year ahead',
    logged().on('2028-01-06').review('stop').on('2027-01-07'),
    '3 Jan 2028',
  ],
]) {
  test(`after ${name}, one tap leads back to today with every record`, async ({ release: app }) => {
    await app.launch(asOf(story));
    await expect(app.text(`This week starts on ${startsOn}`)).toBeVisible();
    await app.tap('+15 minutes on Social posts', 'Back to today', CHIP);
    await expect(app.text(/^4–10 Jan · \d days left/)).toBeVisible();
    expect(await weeksOf(app)).toEqual(['4 Jan in_review 105']);
  });
}

test('Friday’s hour, remembered on Monday, reopens its week and is one tap from the plan', async ({
  release: app,
}) => {
  await app.launch(asOf(logged().on('2027-01-10').review('keep', 'grow', 'test').on('2027-01-11')));
  await app.tap('Custom time on Referral asks');
  await app.field('Time spent').fill('1h');
  await app.radio('Friday 8 Jan').click();
  await app.tap('Reopen and save', 'Continue review', 'Skip to the plan', 'Confirm next week', 'Done');
  expect(await weeksOf(app)).toEqual(['4 Jan reviewed 120', '11 Jan active 0']);
});

test('Saturday’s weekly total reopens Friday’s review', async ({ release: app }) => {
  await app.launch(
    asOf(logged().changeGoal({ resetsWeekly: true }).on('2027-01-08').review().on('2027-01-09')),
  );
  await app.tap('Record outcome');
  await app.field('Meetings booked so far').fill('7');
  await app.tap('Reopen and save');
  await expect(app.text('7 meetings so far')).toBeVisible();
  expect((await app.saved()).records.open).toMatchObject({
    startDate: '2027-01-04',
    outcomeEntries: [{ value: 7 }],
  });
});

test('a measure changed while a review waits leaves that week its own', async ({ release: app }) => {
  await app.launch(asOf(logged().outcome(9).on('2027-01-12'), '/goal'));
  await app.field('The number you want to move').fill('Revenue');
  await app.field('Unit').fill('$');
  await app.tap('Save');
  await app.reply('A different number');
  await expect(app.text('No outcome yet')).toBeVisible();
  await app.tap('Start review');
  await expect(app.text('9 meetings')).toBeVisible();
});

test('areas added or brought back while a review waits are planned, but not rated', async ({
  release: app,
}) => {
  const story = Story.setUp('2027-01-03')
    .review('keep', 'keep', 'stop')
    .on(TODAY)
    .log(0, 60)
    .on('2027-01-12');
  await app.launch(asOf(story.do(reactivateArea, { areaId: story.areaId(2), starting: 'now' }), '/area'));
  await app.field('Name').fill('Events');
  await app.tap('Add area', '+15 minutes on Events');
  await app.reviewToPlan('Keep', 'Keep');
  for (const name of ['Events', 'Social posts'])
    await expect(app.field(`Time for ${name}`)).toHaveValue('1h');
});

test('a sheet left open overnight can be set to the new day, in a new week', async ({ release: app }) => {
  await app.launch(asOf(firstWeek().on('2027-01-10')));
  await app.tap('Custom time on Cold outreach');
  await app.setClock('2027-01-11T08:00Z');
  await app.resume();
  await app.radio('45 minutes').click();
  await app.radio('Today · Monday 11 Jan').click();
  await app.tap('Save');
  await expect(app.card('Cold outreach')).toContainText('45m of 4h');
  expect(await weeksOf(app)).toEqual(['4 Jan active 0', '11 Jan planning 45']);
});

test('with the clock set back, the way to today asks before it undoes real reviews', async ({
  release: app,
}) => {
  await app.launch(asOf(salesWeeks().on('2026-12-01')));
  await app.tap('Back to today');
  await expect(app.heading(/^Is today/)).toBeVisible();
  expect((await app.saved()).records.closed).toHaveLength(5);
});

test('turning to another week asks before it takes a new area off the plan', async ({ release: app }) => {
  const story = twoWeeks().on('2027-01-17').decide();
  await app.launch(
    asOf(story.do(addArea, { name: 'Events', hypothesis: '', starting: 'nextWeek' }), '/review'),
  );
  await app.tap(/^Review another week/, '4–10 Jan');
  await app.reply('Stay here');
  await app.tap('Skip to the plan');
  await expect(app.field('Time for Events')).toHaveValue('1h');
});
