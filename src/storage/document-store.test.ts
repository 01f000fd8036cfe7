import { randomUUID } from 'node:crypto';

import { allWeeks, freshSettings } from '@/domain/model/records';
import { MemoryDisk } from '@dev/memory-disk';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';

import { DocumentStore } from './document-store';
import { POINTER_KEY } from './pointer';

const today = '2027-01-07';
const settings = freshSettings('install');
const BEFORE = { records: sampleHistory({ today, closedWeeks: 26 }), settings };
const lived = (change) => ({ records: change(new Story(BEFORE.records, today)).records, settings });
const LOGGED = lived((story) => story.log(1, 15));
const OTHER = { records: sampleHistory({ today, closedWeeks: 15, seed: 2 }), settings };
const EMPTY = { records: null, settings: freshSettings('new') };

async function launch(disk) {
  const store = new DocumentStore(disk, randomUUID);
  return { store, disk, loaded: await store.load() };
}
const found = async (disk) => (await launch(disk.relaunched())).loaded;
const whole = (document) => ({ ok: true, value: { document, fellBack: false } });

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
  const story = new Story(loaded.value.document.records, today);
  for (let tap = 0; tap < 5; tap += 1)
    await store.save({ ...loaded.value.document, records: story.log(1, 15).records });
  const written = [...disk.values].filter(([key, value]) => before.get(key) !== value);
  expect([written.length, disk.values.size]).toEqual([5, before.size + 2]);
  expect(Math.max(...written.map(([, value]) => value.length))).toBeLessThan(8000);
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

describe.each([
  ['that Android fails to read', (disk, key) => disk.unreadable.add(key)],
  ['that iOS fails to read once and then calls null', (disk, key) => disk.failsOnce.add(key)],
  ['cut short', (disk, key) => disk.values.set(key, disk.values.get(key).slice(0, 50))],
  ['that breaks the schema', (disk, key) => disk.values.set(key, '[{"id":1}]')],
])('with a value %s', (_, damage) => {
  async function damaged(pickKey) {
    const disk = (await withEntriesFrom(BEFORE, LOGGED)).disk.relaunched();
    const key = pickKey(disk);
    damage(disk, key);
    return { ...(await launch(disk)), key, bytes: new Map(disk.values) };
  }

  test('the newest save falls back to the one before, and is kept through later saves', async () => {
    const { store, disk, loaded, key, bytes } = await damaged((stored) => sliceKeys(stored).at(-1));
    expect(loaded.value).toEqual({ document: BEFORE, fellBack: true });
    await store.sweep();
    for (const document of [OTHER, BEFORE, OTHER]) await store.save(document);
    expect(await found(disk)).toEqual(whole(OTHER));
    expect(disk.values.get(key)).toBe(bytes.get(key));
  });

  test.each([
    ['history', (disk) => sliceKeys(disk)[1]],
    ['pointer', () => POINTER_KEY],
  ])('an unreadable %s is never an empty app, and is never saved over', async (_part, pickKey) => {
    const { store, disk, loaded, bytes } = await damaged(pickKey);
    expect([loaded.ok, (await store.load()).ok, (await store.save(EMPTY)).ok]).toEqual([false, false, false]);
    await store.sweep();
    expect(disk.values).toEqual(bytes);
    expect((await store.rawText()).value).toMatch('Book more qualified meetings');

    await store.replace(OTHER);
    const next = await launch(disk.relaunched());
    await next.store.sweep();
    expect(next.loaded).toEqual(whole(OTHER));
    bytes.delete(POINTER_KEY);
    expect(
      [...bytes].filter(([key, value]) => next.disk.values.get(key) !== value).map(([key]) => key),
    ).toEqual([]);
  });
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

test('a save that changes only the settings still leaves a version to fall back to', async () => {
  const { disk } = await withEntriesFrom(LOGGED, { ...LOGGED, settings: EMPTY.settings });
  disk.unreadable.add(sliceKeys(disk).at(-1));
  expect((await launch(disk)).loaded.value).toEqual({ document: LOGGED, fellBack: true });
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
