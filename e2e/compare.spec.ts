import { setNextBudget } from '@/domain/plan/short-week';
import { saveChangeNote } from '@/domain/week/entries';

import { SUBSCRIBED } from './scenes/compare';
import { TODAY } from './support/app';
import { atStep, firstWeek } from './support/samples';
import { expect, test } from './support/test';

const allKept = () => firstWeek().decide();

const openPlan = (app, story?) =>
  app.launch({
    records: atStep('plan', story).records,
    ...SUBSCRIBED,
    path: '/review',
  });

async function openCompare(app, story?) {
  await openPlan(app, story);
  await app.tab('Compare plans').click();
}

async function expectPlan(app, name, ...times) {
  const fields = app.field(new RegExp(`in plan ${name}$`));
  await expect.poll(() => fields.evaluateAll((inputs) => inputs.map((input) => input.value))).toEqual(times);
}

test('plan B opens on a real alternative, and can start from another', async ({ app }) => {
  await openCompare(app);
  await expectPlan(app, 'A', '8h', '2h');
  await expect(app.radio('Your usual')).toBeChecked();
  await expectPlan(app, 'B', '6h 30m', '3h 30m');
  await app.radio('Best rated').click();
  await expectPlan(app, 'B', '9h', '1h');

  await app.tap('More time for Social posts in plan B');
  await app.radio('Copy of A').click();
  await app.reply('Keep my hours');
  await expectPlan(app, 'B', '8h 45m', '1h 15m');
  await app.radio('Copy of A').click();
  await app.reply('Start again');
  await expectPlan(app, 'B', '8h', '2h');
});

test('typed hours stay as set, through a restart, and become the week’s plan', async ({ app }) => {
  await openCompare(app, allKept());
  await app.field('Time for Cold outreach in plan B').fill('5');
  await expect.poll(async () => (await app.saved()).records.open.review.progress.comparison).toBeDefined();
  await app.visit('/review');
  await app.tab('Compare plans').click();
  await expect(app.card('Plan B', app.card('Cold outreach'))).toContainText('Set by you');
  await app.tap(...Array(3).fill('Less time for Social posts in plan B'));
  await expectPlan(app, 'B', '5h', '4h', '1h');

  await app.tap('Use plan B', 'Confirm next week');
  await expect
    .poll(async () => (await app.saved()).records.open.allocations)
    .toMatchObject([300, 240, 60].map((plannedMin) => ({ plannedMin, source: 'compareB' })));
});

test('more than the budget is refused, and no plan is chosen over it', async ({ app }) => {
  await openCompare(app, allKept().do(setNextBudget, 300));
  await expectPlan(app, 'A', '2h', '2h', '1h');
  await app.field('Time for Cold outreach in plan A').fill('6');
  await app.tap('Use plan A');
  await expect(app.alert('Enter at most 5 hours')).toBeVisible();
  await expect(app.heading('Same hours, two ways')).toBeVisible();
});

test('a 7h plan does not become 10h without a word', async ({ app }) => {
  await openPlan(app, allKept());
  await app.field('Time for Cold outreach').fill('1');
  await app.tab('Compare plans').click();
  await expect(app.text('Your plan comes to 7h. Here it is fitted to the 10h budget.')).toBeVisible();
  await app.tap('Use plan A');
  await expect(app.text('Plan A comes to 10h')).toBeVisible();
  await app.reply('Keep my edits');
  await app.tab('Your plan').click();
  await expect(app.field('Time for Cold outreach')).toHaveValue('1h');
});

test('a plan edited since the comparison was made can start it again', async ({ app }) => {
  await openCompare(app, allKept());
  await app.tap('Use plan A');
  await app.field('Time for Cold outreach').fill('1');
  await app.field('Time for Social posts').fill('5');
  await app.tab('Compare plans').click();
  await app.tap('Start again');
  await expectPlan(app, 'A', '1h', '4h', '5h');
});

test('notes are shown under their area, and so are those with none', async ({ app }) => {
  const story = firstWeek();
  story.do(saveChangeNote, { date: TODAY, text: 'Two days away' });
  story.do(saveChangeNote, { date: TODAY, text: 'Shorter email', areaId: story.areaId(0) });
  await openCompare(app, story.decide());
  await expect(app.card('Cold outreach')).toContainText('Shorter email');
  await expect(app.card('Notes on the whole week')).toContainText('Two days away');
});
