import { Story } from '@dev/story';

import { isUnlikelyOutcome, overfullDay, valuesBefore } from './slips';

test.each([
  [[34, 35, 36], 360, true],
  [[34, 35, 36], 3.6, true],
  [[34, 35, 36], 0, true],
  [[4.4, 4.5], 45, true],
  [[0.3], 3, true],
  [[-36], -360, true],
  [[34, 35, 36], 70, false],
  [[1], 6, false],
  [[0], 500, false],
  [[6], 1, false],
  [[], 360, false],
])('after %p, %p is a likely slip: %p', (recent, value, isSlip) => {
  expect(isUnlikelyOutcome({}, recent, value)).toBe(isSlip);
});

test('a weekly total may start low again', () => {
  expect([2, 360].map((value) => isUnlikelyOutcome({ resetsWeekly: true }, [36], value))).toEqual([
    false,
    true,
  ]);
});

test('an edited value is not compared with itself', () => {
  const { records } = Story.setUp('2027-01-05', { baseline: 30 }).outcome(360);
  expect(valuesBefore(records, records.open.outcomeEntries[0])).toEqual([30]);
});

test('only the log that takes a day over 24 hours is queried', () => {
  const story = Story.setUp('2027-01-08').log(0, 955);
  const totalWith = (minutes) => overfullDay(story.records, { date: story.today, minutes });
  expect([totalWith(485), totalWith(955)]).toEqual([undefined, 1910]);
  story.log(1, 955);
  expect(totalWith(15)).toBeUndefined();
});
