import sales from '@dev/cases/backup-sales.json';
import { randomLife } from '@dev/random-life';
import { seededRandom } from '@dev/seeded-random';
import { Story } from '@dev/story';

import { freshSettings } from '../model/records';
import { answersOf } from '../review/answers';
import { evidenceText } from '../wording/evidence';
import { readBackup, writeBackup } from './backup';
import { restoredDocument, unexportedReviews } from './policy';

const AT = '2027-01-07T17:00:00.000Z';
const SALES = JSON.stringify(sales);

function edited(change) {
  const file = JSON.parse(SALES);
  change(file);
  return readBackup(JSON.stringify(file));
}

test('a file with only the spec’s fields restores whole, and can be lived on', () => {
  const { records, settings } = readBackup(SALES).value;
  const written = JSON.parse(writeBackup(records, settings, AT));
  for (const [list, rows] of Object.entries({ ...sales, schemaVersion: 2 })) {
    expect(Array.isArray(rows) ? new Set(written[list]) : written[list]).toEqual(
      Array.isArray(rows) ? new Set(rows) : rows,
    );
  }
  expect(new Story(records, '2027-01-10').review().records.closed).toHaveLength(6);
});

test('a review under way, with only the spec’s fields, keeps its answers', () => {
  const { records } = edited((file) => {
    file.weeks[5].state = 'in_review';
    file.reviews.push({ ...file.reviews[0], id: 'open', weekId: file.weeks[5].id, completedAt: undefined });
  }).value;
  expect(answersOf(records).map((answer) => answer.impact)).toEqual([2, 5, 3]);
});

test('any history, in mid-review or not, comes back equal', () => {
  const states = new Set();
  for (let seed = 100; seed < 125; seed += 1) {
    for (const { records } of [...randomLife(seed, 200)].filter((_, step) => step % 20 === 19)) {
      states.add(records.open.state);
      expect(readBackup(writeBackup(records, freshSettings('id'), AT))).toEqual({
        ok: true,
        value: expect.objectContaining({ records }),
      });
    }
  }
  expect(states).toEqual(new Set(['active', 'in_review']));
});

test.each([
  ['with a BOM', `\ufeff${SALES}`],
  ['reindented with CRLF', `${JSON.stringify(sales, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  [
    'with its keys reordered',
    JSON.stringify(sales, (_, part) =>
      part?.id || part?.schemaVersion ? Object.fromEntries(Object.entries(part).reverse()) : part,
    ),
  ],
  [
    'with its rows reordered',
    JSON.stringify(sales, (key, part) => (Array.isArray(sales[key]) ? [...part].reverse() : part)),
  ],
  [
    'escaped to ASCII',
    SALES.replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
])('a file saved %s restores the same', (_, text) => {
  expect(text).not.toBe(SALES);
  expect(readBackup(text)).toEqual(readBackup(SALES));
});

test.each([
  ['update the app', (file) => (file.schemaVersion = 3)],
  ['not a Weekvane backup', (file) => delete file.schemaVersion],
  ['“schemaVersion” is the wrong kind of value', (file) => (file.schemaVersion = '1')],
  ['written like 2027-01-31T09:00:00Z', (file) => (file.exportedAt = '2027-01-07 09:00')],
  ['“timeLogs” is missing', (file) => delete file.timeLogs],
  ['in time log 3, “minutes” is over 960', (file) => (file.timeLogs[2].minutes = 961)],
  ['in time log 3, “minutes” is not a whole number', (file) => (file.timeLogs[2].minutes = 1.5)],
  ['in outcome 1, “date” is not a real date', (file) => (file.outcomeEntries[0].date = '2027-02-30')],
  [
    'in review 1, “impact” is not one of 1, 2, 3, 4, 5',
    (file) => (file.reviews[0].perAreaJson[0].impact = 9),
  ],
  ['time log 1 refers to a focus area that is not in the file', (file) => (file.timeLogs[0].areaId = 'gone')],
  ['change note 2 refers to a week that is not in the file', (file) => (file.changeNotes[1].weekId = 'gone')],
  ['a review refers to a focus area', (file) => (file.reviews[0].perAreaJson[0].areaId = 'gone')],
  ['two time logs have the same id', (file) => file.timeLogs.push(file.timeLogs[0])],
  ['one week has two reviews', (file) => file.reviews.push({ ...file.reviews[0], id: 'again' })],
  [
    'plans the same focus area twice',
    (file) => file.allocations.push({ ...file.allocations[0], id: 'again' }),
  ],
  ['2 goals instead of one', (file) => file.goals.push({ ...file.goals[0], id: 'again' })],
  ['2 open weeks', (file) => (file.weeks[0].state = 'active')],
  ['0 open weeks', (file) => (file.weeks[5].state = 'closed')],
  ['two weeks overlap', (file) => (file.weeks[1].startDate = '2026-12-06')],
  ['has the wrong end date', (file) => (file.weeks[5].endDate = '2027-01-01')],
  ['0 active focus areas', (file) => file.focusAreas.forEach((area) => (area.status = 'stopped'))],
])('a refusal says: %s', (cause, change) => {
  expect(edited(change)).toEqual({ ok: false, reason: expect.stringContaining(cause) });
});

test.each([
  ['is empty', ' '],
  ['not a Weekvane backup', 'date,minutes'],
  ['not a Weekvane backup', 'null'],
  ['cut short', SALES.slice(0, 5000)],
  ['no longer valid JSON', `My backup:\n${SALES}`],
  ['over 50 MB', ' '.repeat(51e6)],
])('another kind of file %s', (cause, text) => {
  expect(readBackup(text).reason).toMatch(cause);
});

test('a file damaged at random is refused, or else sound enough to review', () => {
  const random = seededRandom(5);
  const results = Array.from({ length: 1000 }, () => {
    const at = random.below(SALES.length);
    const rest = random.chance(0.1) ? '' : SALES.slice(at + random.pick([0, 1, 1, 1, 40, 200]));
    const read = readBackup(SALES.slice(0, at) + random.pick(['', '0', '9', '-', '"', ',', '}', 'x']) + rest);
    expect(
      read.ok ? evidenceText(new Story(read.value.records, '2027-01-10').review().records) : read.reason,
    ).not.toMatch(/undefined|NaN|^$/);
    return read.ok;
  });
  expect(new Set(results)).toEqual(new Set([true, false]));
});

test('a colour from a file cannot carry anything else into a style', () => {
  expect(
    edited((file) => (file.focusAreas[0].colour = 'url(/elsewhere)')).value.records.areas[0].colour,
  ).toMatch(/^#\w{6}$/);
});

test('a file neither carries nor grants an entitlement, an id or a consent', () => {
  const granting = {
    installId: 'theirs',
    analyticsEnabled: true,
    freeAiDraftUsed: true,
    entitlementActive: true,
    entitlementCheckedAt: AT,
    aiConsentAt: AT,
  };
  const backup = edited((file) => (file.settings = granting)).value;
  expect(restoredDocument(backup, freshSettings('mine')).settings).toEqual({
    ...freshSettings('mine'),
    freeAiDraftUsed: true,
    lastExportedAt: AT,
  });
  expect(restoredDocument(readBackup(SALES).value, granting).settings).toEqual({
    ...granting,
    analyticsEnabled: false,
    lastExportedAt: AT,
  });
  expect(writeBackup(backup.records, granting, AT)).not.toMatch('entitlement');
});

test('an export is suggested after every fourth review without one', () => {
  const story = Story.setUp('2027-01-04');
  const counts = Array.from(
    { length: 9 },
    () =>
      unexportedReviews(story.on(story.records.open.endDate).review().records, '2027-01-12T00:00:00Z') ?? 0,
  );
  expect(counts).toEqual([0, 0, 0, 0, 4, 0, 0, 0, 8]);
});
