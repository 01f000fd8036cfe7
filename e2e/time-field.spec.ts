import { Story } from '@dev/story';

import { atStep, firstWeek } from './support/samples';
import { expect, test } from './support/test';

const planned = async (app) => (await app.saved()).records.open.allocations.map((line) => line.plannedMin);

const fortyHours = () => Story.setUp('2027-01-04', { weeklyBudgetMin: 2400 });

// As on a phone, where a tap on a button leaves the field focused.
const tapWithoutBlur = (app, name) => app.button(name).dispatchEvent('click');

test('a bare number is read as hours, key by key, and is what the week gets', async ({ app }) => {
  await app.launch({ records: atStep('plan').records, path: '/review' });
  for (const [area, keys, reading] of [
    ['Referral asks', '6.5', '6 hours 30 minutes'],
    ['Social posts', '3.5', '3 hours 30 minutes'],
  ]) {
    await app.field(`Time for ${area}`).clear();
    await app.field(`Time for ${area}`).pressSequentially(keys);
    await expect(app.card(area)).toContainText(reading);
  }
  await tapWithoutBlur(app, 'Confirm next week');
  await expect.poll(() => planned(app)).toEqual([390, 210]);
});

test('a number that could be hours or minutes is asked about, and holds up Done', async ({ app }) => {
  await app.launch({ records: fortyHours().records, path: '/plan' });
  const [first, second, third] = await planned(app);
  await app.field('Time for Social posts').fill('20');
  await tapWithoutBlur(app, 'Done');
  await expect(app.alert('Is that 20 hours or 20 minutes?')).toBeVisible();
  expect(await planned(app)).toEqual([first, second, third]);

  await app.tap('20 minutes');
  await app.field('Time for Cold outreach').fill('20');
  await app.tap('20 hours');
  await expect.poll(() => planned(app)).toEqual([1200, second, 20]);
});

test('1.45 offers an hour and 45 minutes', async ({ app }) => {
  await app.launch({ records: firstWeek().records, path: '/plan' });
  await app.field('Time for Social posts').fill('1.45');
  await expect(app.card('Social posts')).toContainText('1 hour 27 minutes');
  await app.tap('1 hour 45 minutes');
  await expect(app.field('Time for Social posts')).toHaveValue('1h 45m');
});

for (const button of ['Confirm next week', 'Back']) {
  test(`${button} stops at refused text, and brings it into view`, async ({ app }) => {
    await app.page.setViewportSize({ width: 390, height: 420 });
    await app.launch({ records: atStep('plan').records, path: '/review' });
    await app.field('Time for Referral asks').fill('6x');
    await app.button(/^Add or bring back/).scrollIntoViewIfNeeded();
    await expect(app.field('Time for Referral asks')).not.toBeInViewport();
    await tapWithoutBlur(app, button);
    await expect(app.alert('“6x” is not a time')).toBeInViewport();
    expect((await app.saved()).records.open.state).toBe('in_review');

    await app.tap('Keep 8h');
    await expect(app.field('Time for Referral asks')).toHaveValue('8h');
    await app.tap(button);
    await expect(app.button('Confirm next week')).toBeHidden();
  });
}
