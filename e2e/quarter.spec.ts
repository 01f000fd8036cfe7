import { readBackup } from '@/domain/backup/backup';
import sales from '@dev/cases/backup-sales.json';
import { awayThenShort, CRITERION, takingEveryHint, twoWeekTest } from '@dev/quarters';
import { Story } from '@dev/story';

import { TODAY } from './support/app';
import { asOf, atStep, firstWeek, rated, twelfthWeek } from './support/samples';
import { expect, test } from './support/test';

const onDecide = (app, story) => app.launch(asOf(atStep('decide', story), '/review'));
async function expectPlan(app, times) {
  for (const [place, time] of times.entries())
    await expect(app.field(/^Time for/).nth(place)).toHaveValue(time);
}

test('taking every hint stops the low-rated area in the third review, and the recap says where its time went', async ({
  release: app,
}) => {
  await onDecide(app, takingEveryHint(3));
  await expect(app.picture(/^History of Cold outreach/)).toHaveAccessibleName(
    'History of Cold outreach. 4–10 Jan: 4 hours, impact 2, Test. 11–17 Jan: 2 hours, impact 2, Test. 18–24 Jan: 2 hours, impact 2, deciding now',
  );
  await expect(app.card('Cold outreach')).toContainText('Hint: Stop. Rated 2 or less three reviews running.');
  await app.tap('Take all hints', 'Move 2h freed', 'Confirm next week');
  await expect(app.heading('2h moved to Referral asks')).toBeVisible();
  await expect(app.card('Referral asks')).toContainText('6h → 8h');
  await expect(app.text('Next review: Sunday 31 Jan')).toBeVisible();
});

test('a test gets its length and words, which outlast a restart and Reopen, and is counted on This Week', async ({
  release: app,
}) => {
  await onDecide(app, twoWeekTest(4));
  await app.choose('Test');
  await app.radio('2 weeks').click();
  await app.page.getByPlaceholder('What would count as success?').fill(CRITERION);
  await app.visit('/review');
  await app.tap(
    'Take all hints',
    'Move 2h freed',
    'Confirm next week',
    'Reopen',
    'Skip to the plan',
    'Confirm next week',
    'Done',
  );
  await expect(app.card('Cold outreach')).toContainText(`0m of 2hTest 1 of 2 · ${CRITERION}`);
  await app.setClock('2027-02-09T09:00Z');
  await app.resume();
  await expect(app.card('Cold outreach')).toContainText('Test 2 of 2');
});

test('a two-week test is quoted at its end, ends in Keep and gets its 4h back in one tap', async ({
  release: app,
}) => {
  await onDecide(app, twoWeekTest(6));
  await expect(app.card('Cold outreach')).toContainText(
    `Your two-week test has ended. How did it go?“${CRITERION}”`,
  );
  await app.tap('Take all hints', 'Plan next week');
  await expectPlan(app, ['2h', '5h', '3h']);
  await app.tap('Go back to 4h');
  await expectPlan(app, ['4h', '4h', '2h']);
});

test('a plan of 3h, 3h and 4h comes back whole after a week away and a 4h week', async ({ release: app }) => {
  await onDecide(app, awayThenShort(5));
  await app.tap('Take all hints', 'Plan next week', 'Less time next week?');
  await app.radio('2 days').click();
  await app.reply('Plan 4h');
  await expectPlan(app, ['1h 15m', '1h 15m', '1h 30m']);
  await app.tap('Confirm next week', 'Done', '+60 minutes on Social posts');
  await expect(app.text('is ready')).toBeHidden();

  await app.setClock('2027-02-21T17:00Z');
  await app.reviewToPlan('Keep', 'Keep', 'Keep');
  await expectPlan(app, ['3h', '3h', '4h']);
});

test('actions are ticked on This Week and in step 1, and one not ticked is offered again', async ({
  release: app,
}) => {
  const action = (name) => app.page.getByRole('checkbox', { name });
  await app.launch(twelfthWeek().decide());
  await action('Ask three customers').check();
  await app.tap('Continue review');
  await expect(action('Ask three customers')).toBeChecked();
  await action('Try a shorter').uncheck();
  await app.tap('Next', 'Next');
  await expect(app.card('Referral asks')).toContainText('Three intros after one onboarding call');
  await app.tap('Next', 'Next', 'Next', 'Use the last action again');
  await expect(app.field('Action for Cold outreach')).toHaveValue('Try a shorter first email');
  await expect(app.card('Referral asks')).toContainText('Done: Ask three customers');
});

test('Grow can take unused time, and the budget can follow what is usually logged', async ({
  release: app,
}) => {
  await app.launch({
    records: atStep('plan', twelfthWeek().decide('keep', 'grow', 'keep')).records,
    path: '/review',
  });
  await expect(app.card('Referral asks')).toContainText('Nothing was freed. You usually log 2h 30m.');
  await app.tap('Take 1h');
  await expectPlan(app, ['4h', '5h', '1h']);
  await app.tap('Make it the budget', 'Confirm next week', 'Done');
  expect((await app.saved()).records.goal.weeklyBudgetMin).toBe(405);
});

test('a guess reworded in step 4 applies from next week', async ({ release: app }) => {
  await app.launch({ records: atStep('check', firstWeek().decide()).records, path: '/review' });
  await app.tap('Reword the guess for Social posts');
  await app.field('My guess').fill('Comments beat posts.');
  await app.tap('Save', 'Skip to the plan', 'Confirm next week', 'Done');
  const { areas, closed } = (await app.saved()).records;
  expect([closed[0].review.perAreaJson[2].hypothesis, areas[2].hypothesis]).toEqual([
    'Useful posts bring people to me.',
    'Comments beat posts.',
  ]);
});

test('a first review shows no history, and one from format 1 shows its own', async ({ release: app }) => {
  await onDecide(app, rated(firstWeek()));
  await expect(app.picture(/^History of/)).toHaveCount(0);
  await onDecide(app, new Story(readBackup(JSON.stringify(sales)).value.records, TODAY).decide());
  await expect(app.picture(/^History of/)).toHaveCount(3);
});

test('This Week gives the pace, and a target reached offers to set the next', async ({ release: app }) => {
  await app.launch(twelfthWeek());
  await expect(app.text('33 of 50 meetings · +2')).toBeVisible();
  await expect(app.text('Needs 3.1 a week. Lately 2.5.')).toBeVisible();
  await app.tap('Record outcome');
  await app.field('Meetings booked so far').fill('50');
  await app.tap('Save');
  await expect(app.text('You reached your target of 50 meetings.')).toBeVisible();
  await app.tap('Set the next');
  await expect(app.field('Target')).toHaveValue('50');
});

test('the recap waits until the review is stored', async ({ release: app }) => {
  await app.launch({ records: atStep('plan').records, path: '/review' });
  await app.fillStorage();
  await app.tap('Confirm next week');
  await expect(app.heading('Your review is not saved yet')).toBeVisible();
  await app.page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('Save again');
  await expect(app.heading('4h moved to Referral asks')).toBeVisible();
  expect((await app.saved()).records.closed).toHaveLength(6);
});
