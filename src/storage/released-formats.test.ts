import { randomUUID } from 'node:crypto';

import { readBackup, writeBackup } from '@/domain/backup/backup';
import { MemoryDisk } from '@dev/memory-disk';
import backup from '@dev/released/v1/backup.json';
import stored from '@dev/released/v1/stored.json';
import { Story } from '@dev/story';

import { DocumentStore } from './document-store';

// The fixtures are what version 1 wrote. They never change: a release that cannot open them needs a migration.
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
