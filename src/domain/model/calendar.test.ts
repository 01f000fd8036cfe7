import { execFileSync } from 'node:child_process';

import cases from '@dev/cases/weeks.json';

import { lengthInDays, noonOf, weekAfter, weekContaining } from './calendar';
import { WEEKDAYS } from './options';

// Days on which midnight does not exist in one of the zones below.
const NO_MIDNIGHT = [
  { day: '2027-03-14', weekStartDay: 0, startDate: '2027-03-14', endDate: '2027-03-20' },
  { day: '2027-04-30', weekStartDay: 5, startDate: '2027-04-30', endDate: '2027-05-06' },
  { day: '2027-09-05', weekStartDay: 1, startDate: '2027-08-30', endDate: '2027-09-05' },
];
const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
  'America/Havana',
  'Africa/Cairo',
  'America/Santiago',
];

// A process reads its time zone once, so each zone gets its own.
test.each(ZONES)('weeks are the same in %s', (TZ) => {
  const rows = [...cases, ...NO_MIDNIGHT];
  const script = `
    const { weekContaining } = require('./src/domain/model/calendar.ts');
    const weeks = ${JSON.stringify(rows)}.map((row) => weekContaining(row.day, row.weekStartDay));
    JSON.stringify({ zone: Intl.DateTimeFormat().resolvedOptions().timeZone, weeks })`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ },
  });
  expect(JSON.parse(output)).toEqual({
    zone: TZ,
    weeks: rows.map(({ startDate, endDate }) => ({ startDate, endDate })),
  });
});

test('Monday to Sunday weeks are joined by one short bridge', () => {
  const bridge = weekAfter({ startDate: '2027-04-19', endDate: '2027-04-25' }, 0);
  expect(bridge).toEqual({ startDate: '2027-04-26', endDate: '2027-05-01' });
  expect(weekAfter(bridge, 0)).toEqual({ startDate: '2027-05-02', endDate: '2027-05-08' });
});

test('any change of start day takes one week of 4 to 10 days', () => {
  for (const from of WEEKDAYS) {
    for (const to of WEEKDAYS) {
      const bridge = weekAfter(weekContaining('2027-04-21', from), to);
      expect(Math.abs(lengthInDays(bridge) - 7)).toBeLessThanOrEqual(3);
      expect(noonOf(weekAfter(bridge, to).startDate).getDay()).toBe(to);
    }
  }
});
