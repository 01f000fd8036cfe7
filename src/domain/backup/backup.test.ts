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
  ['with a space for the T in its times', SALES.replace(/(\d)T(\d)/g, '$1 $2')],
  [
    'with null for the fields that it lacks',
    SALES.replaceAll('"minutes":', '"extra":null,"minutes":').replaceAll(
      '"perAreaJson":',
      '"progress":null,"aiSummary":null,"perAreaJson":',
    ),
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
  [
    'in week 6, “startDate” is in the year 9999',
    (file) => Object.assign(file.weeks[5], { startDate: '9999-12-25', endDate: '9999-12-31' }),
  ],
  [
    'in time log 2, “createdAt” is in the year 9999',
    (file) => (file.timeLogs[1].createdAt = '9999-12-31T23:59:59.999Z'),
  ],
  ['in change note 1, “date” is in the year 27', (file) => (file.changeNotes[0].date = '0027-01-05')],
  ['in outcome 1, “value” has more than 15 digits', (file) => (file.outcomeEntries[0].value = 1.7e308)],
  ['in goal 1, “target” has more than 15 digits', (file) => (file.goals[0].target = -5e-324)],
  ['in time log 1, “minutes” is missing', (file) => (file.timeLogs[0].minutes = null)],
  ['time log 1 is the wrong kind of value', (file) => (file.timeLogs[0] = null)],
  ['a review refers to a focus area', (file) => (file.reviews[0].joinedAreaIds = ['gone'])],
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
  ['has millions of entries', SALES.replace('"timeLogs":[', `$&${'{},'.repeat(5e6)}`)],
])('another kind of file %s', (cause, text) => {
  expect(readBackup(text).reason).toMatch(cause);
});

test.each(['timeLogs', 'perAreaJson'])('a million empty rows in %s are refused at the first', (list) => {
  const text = SALES.replace(`"${list}":[`, `$&${'{},'.repeat(1e6)}`);
  const before = process.memoryUsage().heapUsed;
  expect(readBackup(text).reason).toMatch(/ 1, “\w+” is missing/);
  expect(process.memoryUsage().heapUsed - before).toBeLessThan(200e6);
});

test('braces in a large file’s own words are not taken for entries', () => {
  expect(edited((file) => (file.reviews[0].evidenceText = '{},'.repeat(2e6))).ok).toBe(true);
});

test('a phone whose clock was decades out can restore what it wrote', () => {
  for (const today of ['1970-01-01', '2099-12-31']) {
    const { records } = Story.setUp(today).log(0, 30).outcome(999_999_999_999_999).review();
    expect(readBackup(writeBackup(records, freshSettings('id'), AT)).value.records).toEqual(records);
  }
});

test.each([
  ['in other open week 1, “endDate” is missing', (week) => delete week.endDate],
  ['has the wrong end date', (week) => (week.endDate = '2027-03-01')],
  ['two weeks overlap', (week) => (week.startDate = '2027-01-10')],
  [
    'a closed week comes after',
    (week) => Object.assign(week, { startDate: '2026-01-05', endDate: '2026-01-11' }),
  ],
  ['two weeks have the same id', (week, file) => (week.id = file.weeks[0].id)],
  ['refers to a goal', (week) => (week.goalId = 'gone')],
  ['refers to a focus area', (week) => (week.allocations[0].areaId = 'gone')],
  ['holds the plan or review of another week', (week) => (week.allocations[0].weekId = 'gone')],
  ['time log 1 refers to a week that is not in “weeks”', (week, file) => (file.timeLogs[0].weekId = week.id)],
])('a refusal of another open week says: %s', (cause, change) => {
  const { records } = Story.setUp('2027-01-03')
    .log(0, 15)
    .review()
    .on('2027-01-05')
    .log(0, 30)
    .on('2027-01-12')
    .log(1, 60);
  const file = JSON.parse(writeBackup(records, freshSettings('id'), AT));
  change(file.otherOpenWeeks[0], file);
  expect(readBackup(JSON.stringify(file)).reason).toMatch(cause);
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
    aiConsentVersion: 2,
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
  const written = writeBackup(backup.records, { ...granting, purchasePendingAt: AT }, AT);
  expect(written).not.toMatch('entitlement');
  expect(JSON.parse(written).settings).toEqual(backup.settings);
});

test('the reminder’s time comes with the file', () => {
  const { records } = readBackup(SALES).value;
  const backup = readBackup(
    writeBackup(records, { ...freshSettings('old'), reminderTime: '17:30' }, AT),
  ).value;
  expect(restoredDocument(backup, freshSettings('new')).settings.reminderTime).toBe('17:30');
});

test('an export is suggested from the fourth review without one, until one is made', () => {
  const story = Story.setUp('2027-01-04');
  const counts = Array.from(
    { length: 9 },
    () =>
      unexportedReviews(story.on(story.records.open.endDate).review().records, '2027-01-12T00:00:00Z') ?? 0,
  );
  expect(counts).toEqual([0, 0, 0, 0, 4, 5, 6, 7, 8]);
});
