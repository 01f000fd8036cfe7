import { randomUUID } from 'node:crypto';

import { POINTER_KEY } from '@/domain/backup/stored/keys';
import { shiftDay } from '@/domain/model/calendar';
import { allWeeks, freshSettings } from '@/domain/model/records';
import { MemoryDisk } from '@dev/memory-disk';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';

import { DocumentStore } from './document-store';

const today = '2027-01-07';
const settings = freshSettings('install');
const BEFORE = { records: sampleHistory({ today, closedWeeks: 26 }), settings };
const lived = (change) => ({ records: change(new Story(BEFORE.records, today)).records, settings });
const LOGGED = lived((story) => story.log(1, 15));
const OTHER = { records: sampleHistory({ today, closedWeeks: 15, seed: 2 }), settings };

async function launch(disk) {
  const store = new DocumentStore(disk, randomUUID);
  return { store, disk, loaded: await store.load() };
}
const found = async (disk) => (await launch(disk.relaunched())).loaded;
const whole = (document) => ({ ok: true, value: { document } });

async function withEntriesFrom(...documents) {
  const launched = await launch(new MemoryDisk());
  for (const document of documents) expect(await launched.store.save(document)).toMatchObject({ ok: true });
  return launched;
}
const sliceKeys = (disk) => JSON.parse(disk.values.get(POINTER_KEY)).current.flat();

test.each([
  ['the first save', [], 'save', BEFORE],
  ['a log', [BEFORE], 'save', LOGGED],
  ['a confirmed review', [LOGGED, BEFORE], 'save', lived((story) => story.review('stop'))],
  ['a restore', [LOGGED, BEFORE], 'replace', OTHER],
  ['delete all', [LOGGED, BEFORE], 'erase', undefined],
])(
  'killed at each write of %s, the app relaunches before it or after it',
  async (_, earlier, action, after) => {
    const seen = [];
    for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
      const { store, disk } = await withEntriesFrom(...earlier);
      disk.writesLeft = writes;
      const { ok } = await store[action](after);
      await store.sweep();
      expect(await found(disk)).toEqual(whole(ok ? after : earlier.at(-1)));
      seen.push(ok);
      wasKilled = disk.writesLeft === 0;
    }
    expect([seen[0], seen.at(-1)]).toEqual([false, true]);
  },
);

test('a tap writes no closed week, and nothing piles up', async () => {
  const { store, disk, loaded } = await launch((await withEntriesFrom(BEFORE)).disk);
  const before = new Map(disk.values);
  const multiSet = jest.spyOn(disk, 'multiSet');
  const story = new Story(loaded.value.document.records, today);
  for (let tap = 0; tap < 5; tap += 1)
    await store.save({ ...loaded.value.document, records: story.log(1, 15).records });
  const written = [...disk.values].filter(([key, value]) => before.get(key) !== value);
  expect([written.length, disk.values.size]).toEqual([4, before.size]);
  expect(multiSet.mock.lastCall[0]).toEqual([[expect.any(String), JSON.stringify([story.records.open])]]);
  expect(Math.max(...written.map(([, value]) => value.length))).toBeLessThan(8000);
});

test('a tap writes as little for someone who has logged for a year and never reviewed', async () => {
  const story = Story.setUp('2026-01-05');
  for (let week = 0; week < 52; week += 1) story.on(shiftDay(story.today, 7)).log(0, 30);
  const { store, disk } = await withEntriesFrom({ records: story.records, settings });
  const multiSet = jest.spyOn(disk, 'multiSet');
  const logged = { records: story.log(1, 15).records, settings };
  await store.save(logged);
  expect(String(multiSet.mock.lastCall).length).toBeLessThan(8000);
  expect(await found(disk)).toEqual(whole(logged));
});

test('36,000 logs survive on storage that cannot read a value over 2 MB', async () => {
  const records = sampleHistory({ today, closedWeeks: 520, logsPerWeek: 70 });
  expect(allWeeks(records).flatMap((week) => week.timeLogs).length).toBeGreaterThan(36_000);
  const { disk } = await withEntriesFrom({ records, settings });
  expect(await found(disk)).toEqual(whole({ records, settings }));
});

test.each(['', 'x'])('no slice cuts an emoji in half (offset %j)', async (offset) => {
  const { records } = lived((story) => story.decide());
  const review = { ...records.open.review, evidenceText: offset + '🙂'.repeat(600_000) };
  const document = { records: { ...records, open: { ...records.open, review } }, settings };
  expect(await found((await withEntriesFrom(document)).disk)).toEqual(whole(document));
});

test('a full disk fails the save, keeps what was there, and lets it be retried', async () => {
  const { store, disk } = await withEntriesFrom(BEFORE);
  disk.capacity = disk.size + 100;
  expect((await store.save(LOGGED)).reason).toMatch('full');
  expect(await found(disk)).toEqual(whole(BEFORE));
  disk.capacity = Infinity;
  await store.save(LOGGED);
  expect(await found(disk)).toEqual(whole(LOGGED));
});

test('a restore that does not fit fails whole and gives its room back', async () => {
  const { store, disk } = await withEntriesFrom(BEFORE);
  const before = new Map(disk.values);
  disk.capacity = disk.size + 20_000;
  expect((await store.replace(OTHER)).ok).toBe(false);
  expect(disk.values).toEqual(before);
});

test('delete all leaves no record behind, even unlisted or on a full disk, and touches no other key', async () => {
  const { disk } = await withEntriesFrom(BEFORE, LOGGED);
  disk.values.set('someone-else', 'kept');
  disk.failsOnce.add(sliceKeys(disk)[1]);
  disk.capacity = disk.size;
  const { store } = await launch(disk);
  await store.erase();
  await store.sweep();
  expect([...disk.values.keys()]).toEqual([POINTER_KEY, 'someone-else']);
  expect(await found(disk)).toEqual(whole(undefined));
});

test.each([
  ['analytics', { analyticsEnabled: true }],
  ['AI consent', { aiConsentAt: '2027-01-01T09:00:00Z' }],
])('on a full disk, turning off %s is still stored', async (_, consent) => {
  for (const document of [BEFORE, LOGGED]) {
    const { store, disk, loaded } = await launch(
      (await withEntriesFrom({ ...BEFORE, settings: { ...settings, ...consent } })).disk,
    );
    disk.capacity = disk.size;
    const records = document === BEFORE ? loaded.value.document.records : document.records;
    expect((await store.save({ records, settings })).ok).toBe(document === BEFORE);
    expect(await found(disk)).toEqual(whole(BEFORE));
  }
});

test.each(['multiSet', 'setItem'])(
  'a %s that never answers fails within seconds, and the next save works',
  async (call) => {
    const { store, disk } = await withEntriesFrom(BEFORE);
    jest.useFakeTimers();
    jest.spyOn(disk, call).mockReturnValueOnce(new Promise(() => undefined));
    const answer = jest.fn();
    void store.save(LOGGED).then(answer);
    await jest.advanceTimersByTimeAsync(4000);
    jest.useRealTimers();
    expect(answer).toHaveBeenCalledWith({ ok: false, reason: expect.stringContaining('not responding') });
    await store.save(LOGGED);
    expect(await found(disk)).toEqual(whole(LOGGED));
  },
);

test('of two windows that save at nearly the same moment, one is told, and the other’s save is whole', async () => {
  for (let lag = 0; lag < 40; lag += 1) {
    const first = await withEntriesFrom(BEFORE);
    const second = await launch(first.disk);
    const saving = first.store.save(LOGGED);
    for (let tick = 0; tick < lag; tick += 1) await undefined;
    const [one, two] = await Promise.all([saving, second.store.save(OTHER)]);
    expect(one.ok).toBe(!two.ok);
    expect(await found(first.disk)).toEqual(whole(one.ok ? LOGGED : OTHER));
  }
});

test('a second window cannot save over the first one’s newer records', async () => {
  const first = await withEntriesFrom(BEFORE);
  const second = await launch(first.disk);
  await first.store.save(LOGGED);
  expect((await second.store.save(OTHER)).reason).toMatch('another window');
  await second.store.sweep();
  expect(await found(first.disk)).toEqual(whole(LOGGED));
});

test('storage that is reset under a running app is written again whole', async () => {
  const { store, disk } = await withEntriesFrom(BEFORE);
  disk.values.clear();
  await store.save(LOGGED);
  expect(await found(disk)).toEqual(whole(LOGGED));
});

test('a document from a newer release asks for an update', async () => {
  const disk = new MemoryDisk(new Map([[POINTER_KEY, '{"format":3}']]));
  expect((await found(disk)).reason).toMatch('update the app');
});
