import { expect, test } from './support/test';

test('writing your own: errors stand by their fields, and nothing typed is lost', async ({
  release: app,
}) => {
  await app.launch();
  await app.tap('Write your own');
  await app.field('The number you want to move').fill('Open tickets');
  await app.field('Baseline').fill('50');
  await app.field('Target').fill('0');
  await app.field('Time each week').fill('7.1');
  await app.tap('Choose focus areas');
  await expect(app.page.getByRole('alert')).toHaveText(['Write your goal.', /quarter hours/]);
  await expect(app.field('Goal')).toBeFocused();
  await expect(app.radio('Lower is better')).toBeChecked();

  await app.field('Goal').fill('Clear the queue');
  await app.field('Time each week').fill('7,75');
  await app.radio('Sunday').click();
  await app.tap('Choose focus areas', 'Add a focus area');
  for (const place of [0, 1]) await app.field('Name').nth(place).fill('Triage');
  await app.tap('Plan the week');
  await expect(app.card('Focus area 2')).toContainText('already have an area with this name');
  await app.field('Name').last().fill('Help articles');
  await app.tap('Back', 'Choose focus areas', 'Plan the week', 'Confirm first week');

  await expect(app.text('3–9 Jan')).toBeVisible();
  expect((await app.saved()).records).toMatchObject({
    goal: { baseline: 50, target: 0, lowerIsBetter: true, weeklyBudgetMin: 465 },
    open: { allocations: [{ plannedMin: 240 }, { plannedMin: 225 }] },
  });
});

test('a setup killed at its first plan resumes there, and can still go back', async ({ release: app }) => {
  await app.launch({ now: '2027-01-09T10:00Z' });
  await app.tap(/^Engineering/, 'Choose focus areas', 'Plan the week', 'More time for Code review');
  await app.visit('/');
  await app.tap('Back', 'Plan the week');
  await expect(app.field('Time for Code review')).toHaveValue('2h 15m');
  await expect(app.text('15m over budget')).toBeVisible();
  await app.tap('Back', 'Back');
  await expect(app.field('Goal')).toHaveValue('Bring open bugs down');

  await app.tap('Back');
  await app.reply('Discard');
  await app.tap(
    /^Founder/,
    'Choose focus areas',
    'Remove focus area 1',
    'Undo',
    'Plan the week',
    'Confirm first week',
  );
  await expect(app.card('Customer calls')).toBeVisible();
  await expect(app.text('2 of 7 days')).toBeVisible();
});

test('what is typed in the first two steps survives a restart', async ({ release: app }) => {
  await app.launch();
  await app.tap(/^Sales/);
  await app.field('Target').fill('40');
  await app.tap('Add a target date');
  await app.visit('/');
  await expect(app.field('Target')).toHaveValue('40');

  await app.tap('Choose focus areas');
  await app.field('Name').first().fill('Trade shows');
  await app.button('Results take a while?').first().click();
  await app.radio('2 weeks later').click();
  await app.visit('/');
  await app.tap('Plan the week', 'Confirm first week');
  await expect(app.card('Trade shows')).toBeVisible();
  const { goal, areas } = (await app.saved()).records;
  expect([goal.target, goal.targetDate, areas[0].delayWeeks]).toEqual([40, '2027-04-08', 2]);
});

test('hours stay with their areas when one is replaced', async ({ release: app }) => {
  await app.launch();
  await app.tap(/^Sales/, 'Choose focus areas', 'Plan the week');
  await app.field('Time for Cold outreach').fill('3h');
  await app.field('Time for Referral asks').fill('5h');
  await app.tap(
    'Back',
    'Remove focus area 1',
    'Remove focus area 1',
    'Undo',
    'Remove focus area 1',
    'Add a focus area',
  );
  await app.field('Name').last().fill('Events');
  await app.tap('Plan the week');
  for (const [name, time] of [
    ['Referral asks', '5h'],
    ['Social posts', '2h'],
    ['Events', '3h'],
  ])
    await expect(app.field(`Time for ${name}`)).toHaveValue(time);
});
