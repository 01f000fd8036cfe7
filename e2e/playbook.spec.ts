import { addArea } from '@/domain/goal/areas';
import { AREA_LIMIT_MESSAGE } from '@/domain/model/limits';
import { saveChangeNote } from '@/domain/week/entries';
import { lessonWeeks } from '@dev/evidence-weeks';
import { Story } from '@dev/story';

import { answered, crowdedWeeks, drafted, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

async function openWeek(app, name) {
  await app.visit('/playbook');
  await app.tab('By week').click();
  await app.tap(name);
}

test('a past week is shown whole, and only its logs can go, after a question', async ({ release: app }) => {
  await app.launch(drafted().confirm());
  await openWeek(app, /^4–10 Jan/);
  await expect(app.card('AI summary')).toContainText('Meetings rose by 2');
  await expect(app.card('Referral asks')).toContainText(/Grow.*3h 15m of 4h.*Impact 4 · Held/);

  await app.tap('Delete log, 2 hours on Referral asks');
  await app.reply('Cancel');
  await app.tap('Delete log, 2 hours on Referral asks');
  await app.reply('Delete log');
  await expect(app.card('Referral asks')).toContainText('1h 15m of 4h');
  await expect(app.card('Evidence for Referral asks')).toContainText('3h 15m of 4h planned');
  await expect(app.button(/^(Edit|Delete (outcome|change))/)).toHaveCount(0);
});

test('a stopped area’s name offers reactivation, and then time', async ({ release: app }) => {
  await app.launch({ records: answered().confirm().records, path: '/playbook' });
  await app.tap('Add a focus area');
  await app.field('Name').fill('cold outreach');
  await app.tap('Reactivate Cold outreach', 'Move time');
  await expect(app.field('Time for Cold outreach')).toHaveValue('0m');
});

test('with five active areas, a stopped one cannot come back', async ({ release: app }) => {
  const { records } = crowdedWeeks()
    .decide('stop')
    .do(addArea, { name: 'Events', hypothesis: '', starting: 'nextWeek' })
    .confirm();
  await app.launch({ records, path: `/playbook/area/${records.areas[0].id}` });
  await app.tap('Reactivate');
  await expect(app.alert(AREA_LIMIT_MESSAGE)).toBeVisible();
  expect((await app.saved()).records).toEqual(records);
});

test('an area is renamed, but not to a name in use', async ({ release: app }) => {
  await app.launch({ records: salesWeeks().records, path: '/playbook' });
  await app.tap(/^Social posts/, 'Edit this area');
  await app.field('Name').fill('Referral asks');
  await app.tap('Save');
  await expect(app.alert('already have an area')).toBeVisible();
  await app.field('Name').fill('Newsletter');
  await app.tap('Save');
  await expect(app.heading('Newsletter')).toBeVisible();
  await app.tab('Playbook').click();
  await expect(app.heading('Playbook')).toBeVisible();
});

test('a changed week start brings one labelled bridge week', async ({ release: app }) => {
  await app.launch({ records: Story.setUp('2027-04-19').records, now: '2027-04-21T12:00Z', path: '/goal' });
  await app.radio('Sunday').click();
  await app.tap('Save');
  await expect(app.text('19–25 Apr')).toBeVisible();
  await app.reviewToPlan('Keep', 'Keep', 'Keep');
  await expect(app.text('A bridge week of 6 days')).toBeVisible();
  await app.tap('Confirm next week', 'Done');
  await app.setClock('2027-04-26T12:00Z');
  await app.resume();
  await expect(app.text(/^26 Apr – 1 May/)).toBeVisible();
  await expect(app.text('A bridge week of 6 days')).toBeVisible();
});

for (const [reply, chip, pastUnit] of [
  ['The same number, renamed', '11 of 15 calls · +2', 'calls'],
  ['A different number', 'No outcome yet', 'meetings'],
]) {
  test(`a changed measure: ${reply}`, async ({ release: app }) => {
    await app.launch({ records: salesWeeks().records, path: '/goal' });
    await app.field('Unit').fill('calls');
    await app.tap('Save');
    await app.reply(reply);
    await expect(app.text(chip)).toBeVisible();
    await openWeek(app, /^28 Dec/);
    await expect(app.card(`9 ${pastUnit} outcome`)).toBeVisible();
  });
}

test('reaching the target is acknowledged', async ({ release: app }) => {
  await app.launch(salesWeeks());
  await app.tap('Record outcome');
  await app.field('Meetings booked so far').fill('15 meetings');
  await app.tap('Save');
  await expect(app.text('You reached your target of 15 meetings.')).toBeVisible();
});

test('a different number keeps the figures typed for it and the saved direction', async ({
  release: app,
}) => {
  await app.launch({ records: salesWeeks().changeGoal({ baseline: 4000 }).records, path: '/goal' });
  await app.field('Unit').fill('customers');
  for (const text of ['', '15']) await app.field('Target').fill(text);
  await app.tap('Save');
  await app.reply('A different number');
  await expect(app.text('No outcome yet')).toBeVisible();
  const { baseline, target, lowerIsBetter } = (await app.saved()).records.goal;
  expect([baseline, target, lowerIsBetter]).toEqual([undefined, 15, false]);
});

test('an area brought back does not carry the action for stopping it', async ({ release: app }) => {
  await app.launch({ records: answered().confirm().records, path: '/playbook' });
  await app.tap(/^Cold outreach/, 'Reactivate');
  await app.visit('/');
  await expect(app.card('Referral asks')).toContainText('Ask after every onboarding call');
  await expect(app.card('Cold outreach')).not.toContainText('Close the open sequences');
});

test('each area says what its reviews found', async ({ release: app }) => {
  await app.launch({ records: lessonWeeks().records, path: '/playbook' });
  await expect(app.button(/^Referral asks/)).toContainText(
    /Your guess held in all 4 checks.*2 of 3 actions done/,
  );
  await expect(app.button(/^Social posts/)).toContainText(
    'One test ended in Keep. A 3-week test is under way.',
  );
  await expect(app.button(/^Cold outreach/)).toContainText(
    'Stopping it freed 4h a week, which went to Referral asks.',
  );

  await app.tap(/^Referral asks/);
  await expect(app.card('7–13 Dec 2026')).toContainText(/Ask three customers.*Done/);
  await expect(app.card('14–20 Dec 2026')).toHaveText(/Write an intro to forward$/);
  await app.tap('Back', /^Social posts/);
  await expect(app.card('7–13 Dec 2026')).toContainText('A 2-week test: A post brings one meeting');
});

test('a week that has not begun is not counted, and an area brought back loses its Stop', async ({
  release: app,
}) => {
  await app.launch({ records: answered().confirm().records, path: '/playbook' });
  await expect(app.button(/^Referral asks/)).toContainText('13h 45m in 6 weeks');
  await app.tap(/^Cold outreach/, 'Reactivate');
  await expect(app.card('11–17 Jan')).toContainText('Not begun');
  await app.visit('/playbook');
  await expect(app.button(/^Cold outreach/)).toContainText('Brought back');
  await expect(app.button(/^Cold outreach/)).not.toContainText('Stop');
});

test('while a review waits, each week has its own name, time and notes', async ({ release: app }) => {
  const story = Story.setUp('2026-12-28').log(0, 60).on('2027-01-07').log(0, 30);
  story.do(saveChangeNote, { areaId: story.areaId(0), date: story.today, text: 'A new script' });
  story.do(addArea, { name: 'Events', hypothesis: '', starting: 'now' }).log(3, 45);
  await app.launch({ records: story.records, path: '/playbook' });
  await app.tap(/^Cold outreach/);
  await expect(app.card('1 hour 30 minutes in 2 weeks')).toBeVisible();
  await expect(app.card('4–10 Jan')).toContainText(/This week.*30m of 4h.*A new script/);
  await expect(app.card('28 Dec – 3 Jan')).toHaveText(/Waiting for review.*1h of 4h$/);

  await app.tap('Back', /^Events/);
  await expect(app.card('45 minutes in 1 week')).toBeVisible();
  await expect(app.card('28 Dec – 3 Jan')).toBeHidden();
});

test('only an area with no records or reviews can be removed', async ({ release: app }) => {
  const { records } = salesWeeks().do(addArea, { name: 'Evnets', hypothesis: '', starting: 'now' });
  await app.launch({ records, path: '/playbook' });
  await app.tap(/^Social posts/);
  await expect(app.heading('Social posts')).toBeVisible();
  await expect(app.button('Remove this area')).toBeHidden();

  await app.tap('Back', /^Evnets/, 'Remove this area');
  await app.reply('Remove area');
  await expect(app.heading('Playbook')).toBeVisible();
  await expect(app.button(/^Evnets/)).toBeHidden();
  expect((await app.saved()).records.areas).toEqual(records.areas.slice(0, 3));
});

test('only the latest past week offers Reopen, which leads to its review and back', async ({
  release: app,
}) => {
  await app.launch(salesWeeks());
  await openWeek(app, /^21–27 Dec/);
  await expect(app.heading('21–27 Dec 2026')).toBeVisible();
  await expect(app.button('Reopen')).toBeHidden();

  await app.tap('Back', /^28 Dec/, 'Reopen');
  await app.reply('Reopen');
  await expect(app.text('28 Dec – 3 Jan · Step 1 of 6')).toBeVisible();
  expect((await app.saved()).records.open).toMatchObject({ startDate: '2026-12-28', state: 'in_review' });

  await app.tap('Close the review');
  await expect(app.text('What 4 reviews taught you')).toBeVisible();
});

test('a link to a week that is not a past one leads to the Playbook', async ({ release: app }) => {
  await app.launch({ records: salesWeeks().records, path: '/playbook/week/gone' });
  await expect(app.heading('Playbook')).toBeVisible();
});
