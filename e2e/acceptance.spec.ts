import { readFile } from 'node:fs/promises';

import { AREA_LIMIT_MESSAGE } from '@/domain/model/limits';
import { DRAFT_UNAVAILABLE } from '@/domain/review/draft';
import { saveChangeNote } from '@/domain/week/entries';
import { totalPlanned } from '@/domain/week/totals';
import { DISCLAIMER } from '@/domain/wording/evidence';

import { TODAY } from './support/app';
import { watchTraffic } from './support/backend';
import { asFile } from './support/files';
import { atStep, crowdedWeeks, firstWeek, salesWeeks } from './support/samples';
import { countInput } from './support/taps';
import { expect, test } from './support/test';

const PATTERN_LABEL = /Moved together|Moved opposite|No clear pattern/;

test('acceptance 1: a clean install is set up with three areas and ten hours', async ({ release: app }) => {
  await app.launch();
  await app.tap(/^Sales/);
  await app.field('Time each week').fill('10');
  await app.tap('Choose focus areas', 'Plan the week', 'Confirm first week');

  await expect(app.heading('This Week')).toBeVisible();
  await expect(app.page.getByRole('group')).toContainText(['0m of 4h', '0m of 4h', '0m of 2h']);
  expect(totalPlanned((await app.saved()).records.open.allocations)).toBe(600);
});

test('acceptance 2: a sixth area is blocked, in setup and in the Playbook', async ({ release: app }) => {
  await app.launch();
  await app.tap(/^Sales/, 'Choose focus areas', ...Array(3).fill('Add a focus area'));
  await expect(app.alert(AREA_LIMIT_MESSAGE)).toBeVisible();
  await expect(app.field('Name')).toHaveCount(5);

  await app.launch({ records: crowdedWeeks().records, path: '/playbook' });
  await app.tap('Add a focus area');
  await expect(app.alert(AREA_LIMIT_MESSAGE)).toBeVisible();
  await expect(app.field('Name')).toHaveCount(0);
});

test('acceptance 3: two quick logs make an hour and two entries', async ({ release: app }) => {
  await app.launch(firstWeek());
  await app.tap('+30 minutes on Cold outreach', '+30 minutes on Cold outreach');
  await expect(app.card('Cold outreach')).toContainText('1h of 4h');
  await expect(app.button('Edit log, 30 minutes on Cold outreach')).toHaveCount(2);
});

test('acceptance 4: a first review with no outcome closes the week, in 17 taps', async ({ release: app }) => {
  await app.launch(firstWeek());
  const counts = await countInput(app);
  await app.reviewToPlan('Keep', 'Keep', 'Keep');
  await app.tap('Confirm next week');

  await expect(app.heading('Your plan carries on')).toBeVisible();
  expect(await counts()).toEqual({ taps: 17, typed: 0 });
  await app.tap('Done');
  await expect(app.text('11–17 Jan · Starts in 4 days')).toBeVisible();
  expect((await app.saved()).records).toMatchObject({
    closed: [{ state: 'closed', review: { evidenceText: expect.stringContaining('No previous week yet') } }],
    open: { state: 'active' },
  });
});

test('acceptance 5: Stop, Grow and Keep preview as 0, 480 and 120', async ({ release: app }) => {
  await app.launch(firstWeek());
  await app.reviewToPlan('Stop', 'Grow', 'Keep');
  await expect(app.card('Cold outreach')).toContainText('0m');
  await expect(app.field('Time for Referral asks')).toHaveValue('8h');
  await expect(app.field('Time for Social posts')).toHaveValue('2h');
  await expect(app.text('4h + 4h freed from Cold outreach')).toBeVisible();
});

test('acceptance 6: offline, the draft fails, the review finishes and the draft stays free', async ({
  app,
  context,
}) => {
  await app.launch(firstWeek());
  await app.answerToEvidence();
  await context.setOffline(true);
  await app.tap('AI draft');
  await app.reply('Send and draft');
  await expect(app.alert(DRAFT_UNAVAILABLE)).toBeVisible();

  await app.tap('Next', 'Take all hints', 'Plan next week', 'Confirm next week', 'Done', 'Start review');
  await app.reply('Review it anyway');
  await app.tap('AI draft');
  await app.reply('Send and draft');
  await expect(app.alert(DRAFT_UNAVAILABLE)).toBeVisible();
  expect(await app.saved()).toMatchObject({
    records: { closed: [{ review: { aiDraftStatus: 'failed' } }] },
    settings: { freeAiDraftUsed: false },
  });
});

test('acceptance 7: Compare plans opens the Paywall for a free user', async ({ app }) => {
  const { records } = atStep('plan');
  await app.launch({ records, settings: { freeAiDraftUsed: true }, path: '/review' });
  await app.tab(/^Compare plans/).click();
  await expect(app.button('Subscribe')).toBeVisible();

  await app.tap('Close');
  await expect(app.field('Time for Referral asks')).toHaveValue('8h');
  expect((await app.saved()).records).toEqual(records);
});

test('acceptance 8: a subscriber makes plans A and B and chooses B', async ({ app }) => {
  await app.launch({ records: atStep('plan').records, store: { subscribed: true }, path: '/review' });
  await app.tab('Compare plans').click();
  await app.radio('Copy of A').click();
  await app.tap(
    'Less time for Social posts in plan A',
    ...Array(4).fill('More time for Social posts in plan B'),
  );
  await expect(app.card('Referral asks')).toContainText('1h 15m less in B');
  await app.tap('Use plan B', 'Confirm next week', 'Done');
  await expect(app.heading('This Week')).toBeVisible();

  const { allocations, comparison } = (await app.saved()).records.open;
  expect(allocations).toMatchObject([420, 180].map((plannedMin) => ({ plannedMin, source: 'compareB' })));
  expect([comparison.chosen, totalPlanned(comparison.planA), totalPlanned(comparison.planB)]).toEqual([
    'B',
    600,
    600,
  ]);
});

test('acceptance 9: export, delete all and restore give the same Playbook', async ({ app }) => {
  const text = 'They said "later", twice\nThen yes 🙂';
  const story = salesWeeks(2);
  const { records } = story.do(saveChangeNote, { areaId: story.areaId(1), date: TODAY, text });
  const readPlaybook = async () => {
    await app.tab('Playbook').click();
    await app.tap(/^Referral asks/);
    await expect(app.card(/Jan|Dec/)).toHaveCount(3);
    return app.card(/Jan|Dec/).allInnerTexts();
  };
  const traffic = watchTraffic(app);
  await app.launch({ records });
  const before = await readPlaybook();

  await app.tab('Settings').click();
  const download = await app.exportBackup();
  expect(download.suggestedFilename()).toBe('weekvane-backup-2027-01-07.json');
  await expect(app.text('Last made on 7 Jan 2027')).toBeVisible();
  await app.deleteAll();
  expect(JSON.stringify(await app.rawStorage())).not.toMatch(/Referral|meetings|timeLogs/);

  await app.pickBackup(await download.path());
  await app.reply('Restore');
  expect(await readPlaybook()).toEqual(before);
  expect(before.join()).toContain(text);
  expect((await app.saved()).records).toEqual(records);
  expect(traffic).toEqual([]);
});

test('acceptance 10: a truncated backup is refused and changes nothing', async ({ release: app }) => {
  await app.launch({ records: salesWeeks().records, path: '/settings' });
  const whole = await readFile(await (await app.exportBackup()).path());
  const before = await app.rawStorage();
  await app.pickBackup(asFile(whole.subarray(0, whole.length / 2)));
  await expect(app.text('This backup is damaged: it is cut short')).toBeVisible();
  expect(await app.rawStorage()).toEqual(before);
});

test('acceptance 11: with analytics off, no request leaves the app', async ({ app }) => {
  await app.launch({
    records: salesWeeks().records,
    settings: { analyticsEnabled: true },
    path: '/settings',
  });
  await app.page.waitForLoadState('networkidle');
  await app.page.getByRole('switch', { name: /^Usage analytics/ }).uncheck();

  const traffic = watchTraffic(app);
  await app.visit('/');
  await app.tap('+15 minutes on Social posts');
  await app.reviewToPlan('Stop', 'Grow', 'Keep');
  await app.tap('Confirm next week', 'Done');
  await app.tab('Playbook').click();
  await app.settle();
  expect(traffic).toEqual([]);
});

test('acceptance 12: three closed weeks give no label, and four do', async ({ release: app }) => {
  for (const [closedWeeks, labels] of [
    [3, 0],
    [4, 3],
  ]) {
    await app.launch(salesWeeks(closedWeeks));
    await app.answerToEvidence();
    await expect(app.text(DISCLAIMER)).toBeVisible();
    await expect(app.text(PATTERN_LABEL)).toHaveCount(labels);
  }
});
