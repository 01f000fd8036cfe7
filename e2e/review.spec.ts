import { answered, asOf, atStep, drafted, firstWeek, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

const onPlan = (app, story?) => app.launch({ records: atStep('plan', story).records, path: '/review' });

test('a killed review resumes on its step, with its answers and plan edits', async ({ release: app }) => {
  await app.launch(salesWeeks());
  await app.tap('Start review', 'Next', 'Next');
  await app.choose(2, 5);
  await app.tap('Next');
  await expect(app.alert('Rate Social posts to go on.')).toBeVisible();

  await app.visit('/');
  await app.tap('Continue review');
  await expect(app.page.getByRole('radio', { checked: true })).toHaveText(['2', '5']);
  // The track's middle, above its numbers.
  await app.settle();
  const three = await app.radio(/^3/, app.card('Social posts')).boundingBox();
  await app.page.mouse.click(three.x + three.width / 2, three.y - 10);
  await app.tap('Next');
  await app.choose('Not held', 'Held', 'Too early');
  await app.tap('Next', 'Next');
  await expect(app.card('Social posts')).toContainText('Hint: Keep. Rated 3, and it is too early to tell.');
  await app.tap('Take all hints', 'Move 4h freed', 'Less time for Referral asks');

  await app.visit('/review');
  await expect(app.field('Time for Referral asks')).toHaveValue('7h 45m');
});

test('in Tuesday’s review, new records belong to the week reviewed and Monday’s to its own', async ({
  release: app,
}) => {
  await app.launch({
    records: firstWeek().log(0, 270).on('2027-01-11').log(0, 60).records,
    now: '2027-01-12T09:00Z',
  });
  await expect(app.card('Cold outreach')).toContainText('1h of 4h');
  await app.tap('Start review', /^Record the outcome/);
  await expect(app.field('Date')).toHaveValue('2027-01-10');
  await app.field('Meetings booked so far').fill('7');
  await app.tap('Save', 'Correct the outcome');
  await app.field('Meetings booked so far').fill('8');
  await app.tap('Save', 'Next', 'Fill in the week', '+30 minutes on Cold outreach', 'Done');
  await expect(app.text('5h logged of 10h planned')).toBeVisible();

  await app.tap('Back', 'Close the review');
  await app.reviewToPlan('Stop', 'Grow', 'Keep');
  await app.tap('Confirm next week', 'Done');
  await expect(app.card('Cold outreach')).toContainText('Unplanned1h');
  expect((await app.saved()).records.closed[0].outcomeEntries).toMatchObject([{ value: 8 }]);
});

test('a total entered on Monday can be counted for the week reviewed', async ({ release: app }) => {
  await app.launch({
    records: firstWeek().changeGoal({ resetsWeekly: true }).log(0, 30).records,
    now: '2027-01-11T09:00Z',
  });
  await app.tap('Record outcome');
  await expect(app.text('the total so far for 11–17 Jan')).toBeVisible();
  await app.field('Meetings booked so far').fill('12');
  await app.tap('Save', 'Start review');
  await expect(app.text('You recorded 12 meetings on 11 Jan')).toBeVisible();
  await app.tap('Date it 10 Jan', 'Undo', 'Date it 10 Jan');
  await expect(app.button('Correct the outcome')).toBeVisible();
  expect((await app.saved()).records.open.outcomeEntries).toMatchObject([{ value: 12, date: '2027-01-10' }]);
});

test('next week’s value is not offered to a week that has its own', async ({ release: app }) => {
  await app.launch(
    asOf(firstWeek().changeGoal({ resetsWeekly: true }).outcome(9).on('2027-01-11').outcome(2)),
  );
  await app.tap('Start review');
  await expect(app.text('9 meetings')).toBeVisible();
  await expect(app.button(/^Date it/)).toBeHidden();
});

test('an older value shows its date, and a newer one does not overwrite it', async ({ release: app }) => {
  await app.launch(firstWeek().outcome(6, '2027-01-04'));
  await app.tap('Start review');
  await expect(app.text('As of Monday 4 Jan')).toBeVisible();
  await app.tap('Record a newer value');
  await app.field('Meetings booked so far').fill('14');
  await app.tap('Save');
  await expect(app.text('As of')).toHaveCount(0);
  expect((await app.saved()).records.open.outcomeEntries).toMatchObject([{ value: 6 }, { value: 14 }]);
});

test('a drafted decision stays marked after an earlier answer is changed', async ({ release: app }) => {
  await app.launch({ records: atStep('impact', drafted()).records, path: '/review' });
  await app.choose(5);
  await expect(app.card('Cold outreach')).not.toContainText('Suggested');
  await app.tap('Next', 'Next', 'Next');
  await expect(app.card('Cold outreach')).toContainText('Suggested');
});

test('an early review says where records go, and a second one is warned against', async ({
  release: app,
}) => {
  await onPlan(app);
  await expect(app.text('The new week starts on Monday 11 Jan')).toBeVisible();
  await app.button('Confirm next week').dblclick();
  await app.visit('/');
  await expect(app.text('Time you log now counts toward this week')).toBeVisible();
  expect((await app.saved()).records.closed).toHaveLength(6);

  await app.tap('Start review');
  await app.reply('Edit the plan instead');
  await app.field('Time for Social posts').fill('3h');
  await app.tap('Done');
  await app.reply('Confirm anyway');
  await expect(app.card('Social posts')).toContainText('0m of 3h');
});

test('a double tap on the last step does not confirm the plan unseen', async ({ release: app }) => {
  await app.launch({ records: atStep('decide').records, path: '/review' });
  await app.button('Move 4h freed').dblclick();
  await app.settle();
  expect((await app.saved()).records.open.state).toBe('in_review');
});

test('the plan is edited by slider and typing, and off the budget it warns', async ({ release: app }) => {
  await onPlan(app);
  const social = app.field('Time for Social posts');
  await app.tapMiddleOfSlider(/Social posts/);
  await expect(social).toHaveValue('5h');
  await app.tap('Fit to budget');
  await expect(social).toHaveValue('3h 45m');
  await app.tap('Reset to preview');

  await social.fill('2:30');
  await app.tap('Confirm next week');
  await expect(app.heading('30m over budget')).toBeVisible();
  await app.reply('Confirm anyway');
  await app.tap('Done');
  await expect(app.card('Social posts')).toContainText('0m of 2h 30m');
});

test('changing a decision in its row warns before it clears edits', async ({ release: app }) => {
  await onPlan(app);
  await app.tap('More time for Social posts');
  for (const [reply, socialTime] of [
    ['Keep my edits', '2h 15m'],
    ['Change and clear edits', '2h'],
  ]) {
    await app.tap(/Change the decision for Cold outreach/);
    await app.choose('Test');
    await app.reply(reply);
    await expect(app.field('Time for Social posts')).toHaveValue(socialTime);
  }
  await expect(app.field('Time for Referral asks')).toHaveValue('6h');
});

test('with every area stopped, confirm asks for one, and a stopped one can come back', async ({
  release: app,
}) => {
  await onPlan(app, answered().confirm().decide('stop', 'stop'));
  await app.tap('Confirm next week');
  await app.reply('Add or bring back an area');
  await app.tap('Bring back Cold outreach');
  await expect(app.card('Cold outreach')).toContainText('Over a test’s 2h cap');
  await app.tap('Leave the rest unplanned', 'Confirm next week');
  await app.reply('Confirm anyway');
  await app.tap('Done');
  await expect(app.page.getByRole('group')).toHaveText([/Cold outreach0m of 1hTest 1 of 1/]);
});
