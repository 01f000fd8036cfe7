import { asFile, SALES_BACKUP } from './support/files';
import { atStep, crowdedWeeks, firstWeek, salesWeeks, subscribed } from './support/samples';
import { expect, test } from './support/test';

async function openPaywall(app, store) {
  await app.launch({ records: salesWeeks().records, store, path: '/playbook' });
  await app.tap(/^Multi-week review/);
}

test('after buying, each gated action carries on', async ({ app }) => {
  await openPaywall(app, {});
  await expect(app.page.getByRole('main')).toContainText(
    /Multi-week review.*AI-drafted reviews.*Compare two plans.*\$4\.99 every month/,
  );
  await app.tap('Subscribe');
  await expect(app.heading('Time by area')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Playbook')).toBeVisible();

  await app.launch({ records: atStep('plan').records, path: '/review' });
  await app.tab(/^Compare plans/).click();
  await app.tap('Subscribe');
  await expect(app.button('Use plan A')).toBeVisible();

  await app.launch({ records: atStep('impact').records, path: '/review' });
  await app.tap('AI draft', 'Subscribe');
  await expect(app.heading('Draft this review?')).toBeVisible();
});

for (const [nextPurchase, messages] of Object.entries({
  cancelled: [],
  failed: [/could not complete/],
  pending: [/waiting for approval/],
})) {
  test(`a ${nextPurchase} purchase unlocks nothing`, async ({ app }) => {
    await openPaywall(app, { nextPurchase });
    await app.tap('Subscribe');
    await expect(app.button('Subscribe')).toBeEnabled();
    await expect(app.page.getByRole('alert')).toHaveText(messages);
    expect((await app.saved()).settings.entitlementActive).toBe(false);
  });
}

test('the Paywall says when the store is offline, absent, or has nothing to restore', async ({
  app,
  release,
}) => {
  await openPaywall(app, { online: false });
  await expect(app.alert('cannot be reached')).toBeVisible();
  await openPaywall(app, {});
  await app.tap('Restore purchases');
  await expect(app.alert('no subscription')).toBeVisible();

  await release.launch({ records: firstWeek().records, store: { subscribed: true }, path: '/playbook' });
  await release.tap(/^Multi-week review/);
  await expect(release.alert('Purchases are unavailable here')).toBeVisible();
  await expect(release.text('has nothing to show yet')).toBeVisible();
  await expect(release.button(/^(Subscribe|Try again)$/)).toBeHidden();
});

test('offline, the cache holds for seven days and not for a clock set back', async ({ app }) => {
  await app.launch({
    records: salesWeeks().records,
    settings: subscribed(),
    store: { online: false },
    path: '/settings',
  });
  for (const [now, status] of [
    ['2027-01-14T08:00Z', 'Active'],
    ['2027-01-14T10:00Z', 'connect to check'],
    ['2027-01-06T10:00Z', 'Active'],
    ['2027-01-06T08:00Z', 'connect to check'],
  ]) {
    await app.setClock(now);
    await app.resume();
    await expect(app.text(status)).toBeVisible();
  }
});

test('a lapse in mid-review locks at once, and keeps the plan that was chosen', async ({ app }) => {
  await app.launch({ records: atStep('plan').records, store: { subscribed: true }, path: '/review' });
  await app.tab('Compare plans').click();
  await app.radio('Copy of A').click();
  await app.tap('More time for Social posts in plan B', 'Use plan B');

  await app.visit('/settings');
  await app.tap('Developer tools');
  await app.page.getByRole('switch', { name: /^Subscribed/ }).uncheck();
  await app.reply('Done');
  await app.tab('This Week').click();
  await app.tap('Continue review');
  await expect(app.tab('Compare plans, with Weekvane Plus')).toBeVisible();
  await app.tap('Confirm next week', 'Done');
  await expect(app.card('Social posts')).toContainText('0m of 2h 15m');
});

test('delete all wipes the cached entitlement, and a backup cannot grant it', async ({ app }) => {
  await app.launch({
    records: salesWeeks().records,
    settings: subscribed(),
    store: { online: false },
    path: '/settings',
  });
  await expect(app.text('Active')).toBeVisible();
  await app.deleteAll();

  const file = JSON.parse(SALES_BACKUP);
  await app.pickBackup(asFile(JSON.stringify({ ...file, settings: { ...file.settings, ...subscribed() } })));
  await app.reply('Restore');
  await app.tab('Settings').click();
  await expect(app.text('You are on the free plan')).toBeVisible();
});

test('after delete all the store is asked again, so a subscriber still has Plus', async ({ app }) => {
  await app.launch({ records: salesWeeks().records, store: { subscribed: true }, path: '/settings' });
  await expect(app.text('Active')).toBeVisible();
  await app.deleteAll();
  await app.pickBackup(asFile(SALES_BACKUP));
  await app.reply('Restore');
  await app.tab('Settings').click();
  await expect(app.text('Active')).toBeVisible();
});

test('every free feature works with the network cut', async ({ app, context }) => {
  await app.launch({ store: { online: false } });
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.tap(/^Sales/, 'Choose focus areas', 'Plan the week');
  await app.page.getByRole('switch').check();
  await app.tap('Confirm first week', '+60 minutes on Referral asks');
  await app.reviewToPlan('Stop', 'Grow', 'Keep');
  await app.tap('Confirm next week', 'Done');
  await app.tab('Settings').click();
  await app.pickBackup(await (await app.exportBackup()).path());
  await app.reply('Replace and restore');
  await app.tab('Playbook').click();
  await expect(app.button(/^Referral asks/)).toContainText('1h in 1 week');
});

test('the multi-week review spans 2 to 12 weeks, and leaves a missed week as a gap', async ({ app }) => {
  await app.launch({ records: crowdedWeeks().records, store: { subscribed: true }, path: '/trends' });
  await app.tap(...Array(4).fill('One week more'));
  await expect(app.button('One week more')).toBeDisabled();
  await expect(app.picture(/1 change note\. 16–22 Nov: not recorded.*Target \$1,500,000/)).toBeVisible();
  await expect(app.picture(/16–22 Nov: no records/)).toBeVisible();
  await expect(app.picture(/^Decisions for Kunden.*9–15 Nov Grow, 16–22 Nov none/)).toBeVisible();

  await app.tap(...Array(10).fill('One week fewer'), 'Earlier weeks');
  await expect(app.button('One week fewer')).toBeDisabled();
  await expect(app.text('14–27 Dec 2026')).toBeVisible();
});
