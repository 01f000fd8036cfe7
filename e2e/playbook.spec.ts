import { addArea } from '@/domain/goal/areas';
import { AREA_LIMIT_MESSAGE } from '@/domain/input/forms';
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
  await expect(app.text('Referral asks: 3h 15m of 4h planned')).toBeVisible();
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
  await app.tap('Confirm next week');
  await expect(app.text(/^26 Apr – 1 May/)).toBeVisible();
  await expect(app.text('A bridge week of 6 days')).toBeVisible();
});

for (const [reply, chip, pastUnit] of [
  ['The same number, renamed', '11 calls · +2', 'calls'],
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
  await expect(app.text('Target reached')).toBeVisible();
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
