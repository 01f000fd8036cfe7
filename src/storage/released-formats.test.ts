import { randomUUID } from 'node:crypto';

import { readBackup, writeBackup } from '@/domain/backup/backup';
import { openWeeks } from '@/domain/model/records';
import { totalLogged } from '@/domain/week/totals';
import { MemoryDisk } from '@dev/memory-disk';
import backup from '@dev/released/v1/backup.json';
import stored from '@dev/released/v1/stored.json';
import backup2 from '@dev/released/v2/backup.json';
import stored2 from '@dev/released/v2/stored.json';
import { Story } from '@dev/story';

import { DocumentStore } from './document-store';

// The fixtures are what each version wrote. They never change: a release that cannot open them needs a migration.
test.each([
  [
    'stored document',
    async () =>
      (await new DocumentStore(new MemoryDisk(new Map(Object.entries(stored))), randomUUID).load()).value
        .document,
  ],
  ['backup', () => readBackup(JSON.stringify(backup)).value],
])('a version 1 %s opens whole, and its review can be finished', async (_, open) => {
  const { records, settings } = await open();
  const { schemaVersion, ...contents } = backup;
  expect(JSON.parse(writeBackup(records, settings, backup.exportedAt))).toMatchObject(contents);
  expect(records.open).toMatchObject({ comparison: { chosen: 'B' }, review: { progress: { step: 'plan' } } });

  const { areas, open: next } = new Story(records, '2027-01-03').confirm().records;
  expect([schemaVersion, areas.at(-1).name, next.allocations[1].plannedMin]).toEqual([1, 'Events', 90]);
});

test.each([
  [
    'stored document',
    async () =>
      (await new DocumentStore(new MemoryDisk(new Map(Object.entries(stored2))), randomUUID).load()).value
        .document,
  ],
  ['backup', () => readBackup(JSON.stringify(backup2)).value],
])('a version 2 %s opens whole, and its reopened review can be confirmed', async (_, open) => {
  const { records, settings } = await open();
  const { schemaVersion, ...contents } = backup2;
  expect(JSON.parse(writeBackup(records, settings, backup2.exportedAt))).toMatchObject(contents);
  expect([schemaVersion, ...openWeeks(records).map(totalLogged)]).toEqual([2, 30, 60, 45]);
  expect(new Story(records, '2027-01-26').confirm().records.open).toMatchObject({
    budgetMin: 240,
    usualBudgetMin: 405,
  });
});
