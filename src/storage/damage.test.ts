import { readBackup, writeBackup } from '@/domain/backup/backup';
import { isLoss } from '@/domain/backup/damage';
import { POINTER_KEY } from '@/domain/backup/stored/keys';
import { reopenReview } from '@/domain/confirm/reopen';
import { addArea } from '@/domain/goal/areas';
import { shiftDay } from '@/domain/model/calendar';
import { allWeeks, freshSettings } from '@/domain/model/records';
import { format1Disk } from '@dev/format-1-disk';
import { MemoryDisk } from '@dev/memory-disk';
import { randomLife } from '@dev/random-life';
import released from '@dev/released/v1/stored.json';
import { sampleHistory } from '@dev/sample-history';
import { seededRandom } from '@dev/seeded-random';
import { Story } from '@dev/story';

import { DocumentStore } from './document-store';

const today = '2027-01-07';
const { uuid } = seededRandom('keys');
const settings = { ...freshSettings('install'), analyticsEnabled: true };
const BEFORE = { records: sampleHistory({ today, closedWeeks: 30, logsPerWeek: 4 }), settings };
const lived = (change) => ({ records: change(new Story(BEFORE.records, today)).records, settings });
const LOGGED = lived((story) => story.log(1, 15));
const REVIEWED = lived((story) => story.review('stop'));
const GROWN = lived((story) => story.do(addArea, { name: 'Webinars', hypothesis: '', starting: 'now' }));
const UNREVIEWED = lived((story) => {
  for (let week = 0; week < 15; week += 1) story.on(shiftDay(story.today, 7)).log(1, 30);
  return story;
});

async function launch(disk, options) {
  const store = new DocumentStore(disk, uuid);
  const loaded = await store.load(options);
  return { store, disk, ...loaded, ...loaded.value };
}
const relaunch = (disk) => launch(disk.relaunched());

async function format2Disk(documents) {
  const { store, disk } = await launch(new MemoryDisk());
  for (const document of documents) await store.save(document);
  return disk;
}
const FORMATS = [
  [1, async (documents) => format1Disk(documents, uuid)],
  [2, format2Disk],
];

const keyAt = (disk, place) => JSON.parse(disk.values.get(POINTER_KEY)).current.at(place)[0];
const edit = (disk, key, change) => disk.values.set(key, change(disk.values.get(key)));
const spanOf = (first, last = first) => ({ startDate: first.startDate, endDate: last.endDate });
const expectWhole = ({ document, damage }, expected) =>
  expect({ document, damage }).toEqual({ document: expected });
const exported = ({ records, settings: own }) =>
  readBackup(writeBackup(records, own, '2027-01-07T09:00:00Z'));

describe.each(FORMATS)('in format %i', (format, diskAfter) => {
  const { closed, open } = LOGGED.records;
  let disk;
  beforeEach(async () => {
    disk = await diskAfter([BEFORE, LOGGED]);
  });

  test('a character cut from a slice costs one week, which is named', async () => {
    edit(disk, keyAt(disk, 2), (text) => text.replace(`"${closed[15].id}"`, `${closed[15].id}"`));
    const { document, damage } = await launch(disk);
    expect(document).toEqual({ settings, records: { ...LOGGED.records, closed: closed.toSpliced(15, 1) } });
    expect(damage).toEqual({ missing: [spanOf(closed[15])], doubtful: [] });
  });

  test.each([
    [1, 0, 12],
    [2, 13, 25],
    [3, 26, 29],
  ])('losing slice %i names weeks %i to %i', async (place, first, last) => {
    disk.values.delete(keyAt(disk, place));
    expect((await launch(disk)).damage).toEqual({
      missing: [spanOf(closed[first], closed[last])],
      doubtful: [],
    });
  });

  test('nothing is written until a loss is accepted, and then the damaged slice is kept and no sound one is copied', async () => {
    const key = keyAt(disk, 1);
    disk.values.set(key, 'damaged');
    const bytes = new Map(disk.values);
    const { store, document } = await launch(disk);
    expect((await store.save(document)).ok).toBe(false);
    await store.sweep();
    expect(disk.values).toEqual(bytes);

    store.acceptLoss();
    disk.capacity = disk.size + 15_000;
    await store.save(document);
    const next = await relaunch(disk);
    await next.store.sweep();
    expectWhole(next, document);
    expect(next.disk.values.get(key)).toBe('damaged');
  });

  test.each([
    ['cut short', (text) => text.slice(0, 20)],
    ['cut in half', (text) => text.slice(0, text.length / 2)],
    ['misspelt', (text) => text.replace('current', 'currdnt')],
    ['changed in a key', (text) => text.replace(/-\d"\]\],"lastGood/, '-9"]],"lastGood')],
    ['short of a section', (text) => text.replace(/,\["[^"]+"\]/, '')],
    ['removed', null],
  ])('with the pointer %s, everything opens and goes on saving', async (_, change) => {
    if (change) edit(disk, POINTER_KEY, change);
    else disk.values.delete(POINTER_KEY);
    const { store, document } = await launch(disk);
    await store.sweep();
    expect([document, (await relaunch(disk)).document]).toEqual([LOGGED, LOGGED]);
    await store.save(document);
    expectWhole(await relaunch(disk), LOGGED);
  });

  test('a read that fails once is tried again', async () => {
    for (const key of disk.values.keys()) {
      disk.hiccups = new Set([key]);
      expectWhole(await launch(disk), LOGGED);
    }
  });

  test('where a second read cannot help, as on iOS, the next launch has it all', async () => {
    for (const key of disk.values.keys()) {
      const failing = Object.assign(disk.relaunched(), { failsOnce: new Set([key]) });
      const { store, document } = await launch(failing);
      await store.sweep();
      await store.save(document);
      expectWhole(await relaunch(failing), LOGGED);
    }
  });

  test('unreadable open weeks come from the save before, and are named', async () => {
    disk.unreadable.add(keyAt(disk, -1));
    expect(await launch(disk)).toMatchObject({
      document: JSON.parse(JSON.stringify(BEFORE)),
      damage: { missing: [], doubtful: [spanOf(open)] },
    });
  });

  test('a lost head keeps the newest weeks, gives a new area a stand-in name, and assumes no consent', async () => {
    const grown = await diskAfter([BEFORE, GROWN]);
    grown.values.delete(keyAt(grown, 0));
    const { document, damage } = await launch(grown);
    expect(allWeeks(document.records)).toEqual(allWeeks(GROWN.records));
    expect(document.records.areas.at(-1)).toMatchObject({ name: 'Recovered area 1', status: 'active' });
    expect([damage.head, document.settings.analyticsEnabled]).toEqual(['missing', false]);
  });

  test('Delete all that is killed part way brings nothing back', async () => {
    disk.writesLeft = 2;
    await (await launch(disk)).store.erase();
    const next = await relaunch(disk);
    await next.store.sweep();
    expect([next.ok, next.document, ...next.disk.values.keys()]).toEqual([true, undefined, POINTER_KEY]);
  });

  test('any damage to one key leaves every week that it did not touch, in records that export and restore', async () => {
    const random = seededRandom(`damage ${format}`);
    const { pick, below } = random;
    const newest = [LOGGED, REVIEWED, GROWN, lived((story) => story.decide('grow'))];
    if (format > 1)
      newest.push(
        lived((story) => story.on('2027-01-20').log(1, 30)),
        lived((story) => story.do(reopenReview)),
      );
    const cases = await Promise.all(
      [[LOGGED], ...(format > 1 ? [[UNREVIEWED]] : []), ...newest.map((last) => [BEFORE, last])].map(
        async (saves) => [await diskAfter(saves), saves.at(-1)],
      ),
    );

    for (let round = 0; round < Number(process.env.ROUNDS ?? 120); round += 1) {
      const [sound, { records }] = pick(cases);
      const hurt = sound.relaunched();
      const [key, text] = pick([...hurt.values]);
      const from = random.chance(0.2) ? 0 : below(text.length);
      const to = from && pick([from, from + 1, from + 1, from + 1, from + below(3000), text.length]);
      const filler = pick(['', '', '7', 'x', '"', '}', '{', ',', '\\', '[]', '[{"id":1}]', 'null']);
      if (from) hurt.values.set(key, text.slice(0, from) + filler + text.slice(to));
      else
        pick([
          () => hurt.values.delete(key),
          () => hurt.unreadable.add(key),
          () => hurt.values.set(key, filler),
        ])();

      const { store, document, damage, reason } = await launch(hurt);
      const fromRawData = readBackup((await store.rawText()).value).value;
      // A higher format number cannot be told from a newer release. Then the raw data is the way back.
      expect(reason ?? 'newer Weekvane').toMatch('newer Weekvane');
      const opened = document ?? fromRawData;
      expect([exported(opened).reason, fromRawData.records]).toEqual([undefined, opened.records]);

      const named = [damage?.missing ?? [], damage?.doubtful ?? []].flat();
      for (const week of allWeeks(records)) {
        const json = JSON.stringify(week);
        const start = text.indexOf(json);
        const found = allWeeks(opened.records).find(({ id }) => id === week.id);
        const isTouched = start >= 0 && (!from || (from < start + json.length && to > start));
        if (!isTouched) expect(found).toEqual(week);
        const isDayShown = allWeeks(opened.records).some(({ startDate }) => startDate === week.startDate);
        if (found || isDayShown) continue;
        expect(isLoss(damage)).toBe(true);
        if (week.state === 'closed')
          expect(named.some((span) => span.startDate <= week.startDate && span.endDate >= week.endDate)).toBe(
            true,
          );
      }
    }
  });
});

test('format 1 is adopted where it lies, so the first saves need no room for a second copy', async () => {
  const { store, disk, document } = await launch(format1Disk([BEFORE], uuid));
  disk.capacity = disk.size + 10_000;
  const logged = { settings, records: new Story(document.records, today).log(1, 15).records };
  await store.save(logged);
  expectWhole(await relaunch(disk), logged);

  disk.values.delete(keyAt(disk, -1));
  expect((await relaunch(disk)).document).toEqual(BEFORE);
});

test('logs that format 1 kept in an ended week open in the weeks of their dates', async () => {
  const { records } = lived((story) => story.on('2027-01-20').log(1, 30));
  const late = { ...records.otherOpen[0].timeLogs[0], weekId: records.open.id };
  const open = { ...records.open, timeLogs: [...records.open.timeLogs, late] };
  expectWhole(await launch(format1Disk([{ records: { ...records, open }, settings }], uuid)), {
    records,
    settings,
  });
});

test('what 1.0 stored opens without its pointer, and without the head that it has no copy of', async () => {
  const without = (key) =>
    launch(new MemoryDisk(new Map(Object.entries(released).filter(([name]) => name !== key))));
  const { document, disk } = await without();
  expect((await without(POINTER_KEY)).document).toEqual(document);

  const headless = await without(keyAt(disk, 0));
  expect(allWeeks(headless.document.records)).toEqual(allWeeks(document.records));
  expect([headless.damage.head, exported(headless.document).ok]).toEqual(['missing', true]);
});

test('any life opens the same without its pointer', async () => {
  for (let seed = 1; seed <= 6; seed += 1) {
    const { store, disk } = await launch(new MemoryDisk());
    for (const [step, { records }] of [...randomLife(seed, 150)].entries()) {
      await store.save({ records, settings });
      if (step % 10 > 0) continue;
      const pointless = disk.relaunched();
      pointless.values.delete(POINTER_KEY);
      expectWhole(await launch(pointless), { records, settings });
    }
  }
});

test('an exact copy of a damaged head or open week stands in without a word', async () => {
  for (const [saves, place] of [
    [[BEFORE, LOGGED], 0],
    [[LOGGED], 0],
    [[LOGGED], -1],
  ]) {
    const disk = await format2Disk(saves);
    disk.values.set(keyAt(disk, place), 'damaged');
    expectWhole(await launch(disk), LOGGED);
  }
});

test('a changed figure in an old week is found after the first screen, and a save before that does not hide it', async () => {
  const records = sampleHistory({ today, closedWeeks: 70, logsPerWeek: 4 });
  const disk = await format2Disk([{ records, settings }]);
  expect(await (await launch(disk, { checksOldWeeksLater: true })).store.checkOldWeeks()).toBe(true);

  edit(disk, keyAt(disk, 1), (text) => text.replace('"plannedMin":240', '"plannedMin":270'));
  const { store, document, damage } = await launch(disk, { checksOldWeeksLater: true });
  expect([damage, (await store.save(document)).ok, await store.checkOldWeeks()]).toEqual([
    undefined,
    true,
    false,
  ]);
  expect((await store.load()).value.damage).toEqual({
    missing: [],
    doubtful: [spanOf(records.closed[0], records.closed[12])],
  });
});

test('with nothing readable the app is never empty, and a restore sets it all aside', async () => {
  const disk = await format2Disk([BEFORE]);
  for (const key of disk.values.keys()) disk.values.set(key, 'damaged');
  const slices = [...disk.values].filter(([key]) => key !== POINTER_KEY);
  const { store, ok } = await launch(disk);
  expect([ok, (await store.save(LOGGED)).ok]).toEqual([false, false]);
  expect(readBackup((await store.rawText()).value).reason).toMatch('No records can be read');

  await store.replace(LOGGED);
  const next = await relaunch(disk);
  await next.store.sweep();
  expectWhole(next, LOGGED);
  expect([...next.disk.values]).toEqual(expect.arrayContaining(slices));
});
