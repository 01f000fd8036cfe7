import { spanText } from './days';
import { spokenTime, timeText } from './durations';
import { amountText, briefFigures, changeText, figureText, signedText } from './numbers';

test('durations read short in figures and whole to a screen reader', () => {
  expect([0, 45, 60, 270].map(timeText)).toEqual(['0m', '45m', '1h', '4h 30m']);
  expect([1, 60, 270].map(spokenTime)).toEqual(['1 minute', '1 hour', '4 hours 30 minutes']);
});

test('a change has its sign, and zero has none', () => {
  expect([2, -2, 0, -0].map((value) => signedText(value))).toEqual(['+2', '−2', '0', '0']);
});

test.each([
  [9, 'meetings', '9 meetings'],
  [1, 'meetings', '1 meeting'],
  [1, 'fps', '1 fps'],
  [1, 'hours in meetings', '1 hour in meetings'],
  [2, 'hours in meetings', '2 hours in meetings'],
  [1, 'percent of users', '1 percent of users'],
  [1, '% of users', '1 % of users'],
  [1, 'open bugs', '1 open bug'],
  [1, 'sales calls per day', '1 sales call per day'],
  [1, 'sales qualified leads', '1 sales qualified lead'],
  [1, 'Meetings booked', '1 Meeting booked'],
  [1, 'deals won', '1 deal won'],
  [1, 'calls/week', '1 call/week'],
  [1, 'sign-ups', '1 sign-up'],
  [1, 'PRs merged', '1 PR merged'],
  [1, 'NPS', '1 NPS'],
  [1, 'people', '1 person'],
  [-1, 'points', '-1 point'],
  [-1200.5, '$', '-$1,200.50'],
  [12, '%', '12%'],
])('%p %s is %s', (value, unit, text) => {
  expect(amountText(value, unit)).toBe(text);
});

test('a figure or a change keeps a sign for its unit, and leaves out a word', () => {
  expect(['$', '%', 'meetings'].map((unit) => figureText(1200, unit))).toEqual(['$1,200', '1,200%', '1,200']);
  expect([changeText(130, '$'), changeText(-0.5, '€'), changeText(3, 'calls')]).toEqual([
    '+$130',
    '−€0.50',
    '+3',
  ]);
});

test.each([
  [[4.5, 12_400], '', ['4.5', '12,400']],
  [[125_400, -1_377_696], '', ['125k', '-1.38M']],
  [[1_200_500, 1_201_700, 1_204_900], '$', ['$1,200,500', '$1,201,700', '$1,204,900']],
  [[999_999], '', ['999,999']],
  [[500_000, 999_999, 1_200_000], '$', ['$500k', '$1M', '$1.2M']],
  [[500_000, 999_999, 1_000_000], '', ['500,000', '999,999', '1,000,000']],
  [[12.34, 1204.56], '€', ['€12.34', '€1.2k']],
])('on one chart, %p %s read %p', (values, unit, labels) => {
  expect(values.map(briefFigures(values, unit))).toEqual(labels);
});

test('a week names its months, and its year when that is another', () => {
  expect(spanText({ startDate: '2027-02-08', endDate: '2027-02-14' })).toBe('8–14 Feb');
  expect(spanText({ startDate: '2026-11-30', endDate: '2026-12-06' }, '2027-01-07')).toBe(
    '30 Nov – 6 Dec 2026',
  );
});
