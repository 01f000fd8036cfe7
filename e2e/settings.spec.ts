import { salesWeeks } from './support/samples';
import { expect, test } from './support/test';

test('the web has a review day but no reminder, and links the privacy policy', async ({ app }) => {
  await app.launch({ records: salesWeeks().records, settings: { reminderTime: '17:00' }, path: '/settings' });
  await expect(app.radio('Sunday')).toBeChecked();
  await app.radio('Friday').click();
  await expect.poll(async () => (await app.saved()).records.goal.reviewDayOffset).toBe(-2);
  await expect(app.text(/^Remind/)).toBeHidden();

  await app.page.getByRole('link', { name: 'Privacy Policy' }).click();
  await expect(app.heading('What leaves this phone')).toBeVisible();
});

test('what is announced to a screen reader takes no room on the page', async ({ app }) => {
  await app.launch({ records: salesWeeks().records });
  await app.tap('+15 minutes on Referral asks');
  const announced = app.page.locator('body > [aria-live]');
  await expect(announced).toContainText('15 minutes');
  expect(await announced.boundingBox()).toMatchObject({ width: 1, height: 1 });
  expect(await app.page.evaluate(() => document.documentElement.scrollHeight - innerHeight)).toBe(0);
});
