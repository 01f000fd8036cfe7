import { writeFile } from 'node:fs/promises';

import { test as base } from '@playwright/test';

import { readEvents, sharedBackend } from '@dev/backend/local-backend';

import { App } from './support/app';
import { needsBackend, watchTraffic } from './support/backend';
import { damageSection, twentyWeeks } from './support/damage';
import { asFile, SALES_BACKUP } from './support/files';
import { firstWeek, salesWeeks } from './support/samples';
import { expect, test } from './support/test';

const CHIP = '+15 minutes on Cold outreach';

test('a backup that went through mail and an editor restores, after showing what it holds', async ({
  release: app,
}) => {
  await app.launch({ records: firstWeek().records, path: '/settings' });
  await app.pickBackup(
    asFile(`\ufeff${SALES_BACKUP.replaceAll('\n', '\r\n')}`, 'attachment (1)', 'application/octet-stream'),
  );
  await expect(
    app.text('made on 7 Jan 2027. It holds 6 weeks, 3 focus areas, 36 logs and 6 change notes.'),
  ).toBeVisible();
  await app.reply('Replace and restore');
  await expect(app.alert('Backup restored.')).toBeVisible();
  await app.tab('This Week').click();
  await expect(app.text(/ of 40\b/)).toBeVisible();
});

test('a file over 50 MB is refused unread', async ({ release: app }) => {
  await writeFile(test.info().outputPath('large.json'), Buffer.alloc(51e6));
  await app.launch();
  await app.page.evaluate(() => delete Blob.prototype.arrayBuffer);
  await app.pickBackup(test.info().outputPath('large.json'));
  await expect(app.text('over 50 MB')).toBeVisible();
});

test('with storage full, a save and a restore fail aloud, and the save can be retried', async ({
  release: app,
}) => {
  await app.launch(firstWeek());
  await app.fillStorage();
  await app.tap(CHIP);
  await expect(app.alert('Your latest changes are not saved.')).toBeVisible();

  await app.tab('Settings').click();
  await app.pickBackup(asFile(SALES_BACKUP));
  await app.reply('Replace and restore');
  await expect(app.text('could not be stored beside your present records')).toBeVisible();
  await app.reply('OK');

  await app.page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('Save again');
  await expect(app.alert('not saved')).toBeHidden();
  expect((await app.saved()).records).toMatchObject({ closed: [], open: { timeLogs: [{ minutes: 15 }] } });
});

test('an unreadable save falls back to the one before, and saves again once that is accepted', async ({
  release: app,
}) => {
  await app.launch(firstWeek());
  await app.tap(CHIP, CHIP);
  await damageSection(app, -1);
  await expect(app.alert('Your records for 4–10 Jan may not be as you left them')).toBeVisible();
  await expect(app.card('Cold outreach')).toContainText('15m of 4h');

  await app.tap('Options', /^Carry on/, CHIP);
  await expect(app.alert('Saving is paused')).toBeHidden();
  expect((await app.saved()).records.open.timeLogs).toHaveLength(2);
});

test('with weeks lost the rest opens and nothing is saved, and the raw data restores what was read', async ({
  app,
}) => {
  await app.launch(twentyWeeks());
  const key = await damageSection(app, 1);
  const before = await app.rawStorage();
  await expect(app.alert('Your records for 17 Aug – 15 Nov 2026 could not be read')).toBeVisible();
  await app.tap('Options');
  const raw = (await Promise.all([app.page.waitForEvent('download'), app.tap(/^Export the raw data/)]))[0];
  expect(await app.rawStorage()).toEqual(before);

  await app.pickBackup(await raw.path());
  await expect(app.text(/This raw data holds 8 weeks.* could not be read/)).toBeVisible();
  await app.reply('Replace and restore');
  await expect(app.heading('This Week')).toBeVisible();
  expect([(await app.saved()).records.closed.length, (await app.rawStorage())[key]]).toEqual([7, 'damaged']);

  await damageSection(app, 1);
  await app.tap('Options');
  await app.deleteAll(/^Start over/);
  expect(JSON.stringify(await app.rawStorage())).not.toMatch(/damaged|Referral/);
});

test('with nothing readable, recovery offers a retry and a restore', async ({ app }) => {
  await app.launch({ storage: { 'weekvane/pointer': '{', 'weekvane/1-0': 'damaged' } });
  await app.tap(/^Try again/);
  await expect(app.alert('Still unreadable')).toBeVisible();
  await app.pickBackup(asFile(SALES_BACKUP));
  await app.reply('Restore');
  await expect(app.heading('This Week')).toBeVisible();
  expect((await app.rawStorage())['weekvane/1-0']).toBe('damaged');
});

test('when two tabs save at once, the one whose log is lost is warned', async ({ release: app }) => {
  const tabs = [app, new App(await app.page.context().newPage(), app.url)];
  await app.launch({ ...firstWeek(), store: { online: false } });
  await tabs[1].visit('/');
  const chips = [CHIP, CHIP.replace('15', '30')];
  for (const [place, tab] of tabs.entries()) {
    await tab.button(chips[place]).evaluate((chip) => {
      new BroadcastChannel('go').onmessage = () => chip.click();
    });
  }
  await app.page.evaluate(() => new BroadcastChannel('go').postMessage('go'));
  await app.settle();

  const [log] = (await app.saved()).records.open.timeLogs;
  const loser = tabs[log.minutes === 15 ? 1 : 0];
  await expect(loser.alert('another window')).toBeVisible();
  await loser.tap('Reload');
  await expect(loser.card('Cold outreach')).toContainText(`${log.minutes}m of 4h`);
  await expect(loser.alert('another window')).toBeHidden();
});

test('analytics switched off with storage full stay off', async ({ release: app }) => {
  await app.launch({ records: firstWeek().records, settings: { analyticsEnabled: true }, path: '/settings' });
  await app.fillStorage();
  await app.page.getByRole('switch', { name: /analytics/ }).uncheck();
  await app.visit('/settings');
  await expect(app.page.getByRole('switch', { name: /analytics/ })).not.toBeChecked();
});

test('the two red buttons of Delete all do not overlap', async ({ release: app }) => {
  await app.launch({ ...firstWeek(), path: '/settings' });
  await app.tap(/^Delete all data/);
  const first = await app.button('Delete all data').boundingBox();
  await app.reply('Delete all data');
  const second = await app.button('Delete everything for good').boundingBox();
  expect(second.y).toBeGreaterThanOrEqual(first.y + first.height);
});

base('a screen that crashes offers an export and a way back', async ({ page }) => {
  const app = new App(page, process.env.RELEASE_URL);
  const { records } = salesWeeks();
  const [area, ...others] = records.areas;
  // This guess cannot be drawn, and This Week does not show it.
  const areas = [{ ...area, hypothesis: { toString: null } }, ...others];
  await app.launch({ records: { ...records, areas }, path: `/playbook/area/${area.id}` });
  await expect(app.heading('That screen stopped working')).toBeVisible();
  expect((await app.exportBackup()).suggestedFilename()).toMatch('backup');
  await app.tap(/^Back to This Week/);
  await expect(app.heading('This Week')).toBeVisible();
});

test('after a fourth review an export is suggested, until one is made', async ({ release: app }) => {
  await app.launch(salesWeeks(4));
  await expect(app.text('4 reviews are only on this phone')).toBeVisible();
  await app.exportBackup('Export');
  await expect(app.text('only on this phone')).toBeHidden();
});

test('analytics start only when turned on, and carry nothing of the records', async ({ app }) => {
  needsBackend();
  const traffic = watchTraffic(app);
  await app.launch();
  await app.tap(/^Sales/);
  await app.field('Goal').fill('MARKER goal');
  await app.tap('Choose focus areas');
  await app.field('Name').first().fill('MARKER area');
  await app.tap('Plan the week');
  expect(traffic).toEqual([]);

  await app.page.getByRole('switch').check();
  await app.tap('Confirm first week', 'Custom time on MARKER area');
  await app.field('Time spent').fill('77');
  await app.field('Note').fill('MARKER note');
  await app.tap('Save');

  const { installId } = (await app.saved()).settings;
  const ownEvents = async () =>
    (await readEvents(sharedBackend())).filter((event) => JSON.stringify(event).includes(installId));
  await expect.poll(ownEvents).toContainEqual(expect.objectContaining({ screen: 'log', action: 'log_time' }));
  expect(
    JSON.stringify([await ownEvents(), traffic.map((request) => [request.url(), request.headers()])]),
  ).not.toMatch('MARKER');
  expect(new Set(traffic.map((request) => Object.keys(request.postDataJSON()).join()))).toEqual(
    new Set(['installId,screen,action']),
  );
});
