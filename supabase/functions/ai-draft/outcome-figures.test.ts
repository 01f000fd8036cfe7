import { sampleDraftRequest } from '@dev/backend/sample-requests';

import { outcomeFigures } from './outcome-figures.ts';

function figuresOf(outcomes: (number | undefined)[], measure = {}) {
  const { records } = sampleDraftRequest('review', outcomes.length);
  const weeks = records.weeks.map((week, index) => ({ ...week, outcome: outcomes[index] }));
  return outcomeFigures({ ...records, weeks, measure: { ...records.measure, ...measure } });
}

it.each([
  [10, 14, false, 4, 'better'],
  [14, 10, false, -4, 'worse'],
  [50, 43, true, -7, 'better'],
  [0, 2, true, 2, 'worse'],
  [5, 5, false, 0, 'unchanged'],
  [0.1, 0.3, false, 0.2, 'better'],
  [1e-7, 3e-7, false, 2e-7, 'better'],
  [1000000.1, 1000000.3, false, 0.2, 'better'],
])('reads %d to %d, with lowerIsBetter %s, as %d and %s', (from, to, lowerIsBetter, amount, direction) => {
  const { weeks } = figuresOf([from, to], { lowerIsBetter });
  expect(weeks.map((week) => week.change)).toEqual([null, { from, to, amount, direction, weeksApart: 1 }]);
});

it('reaches across weeks with no value, and never takes them as 0', () => {
  const { weeks, changeOverPeriod } = figuresOf([8, 10, undefined, undefined, 16, undefined]);

  expect(weeks[2]).toMatchObject({ value: null, change: null });
  expect(weeks[4].change).toMatchObject({ amount: 6, weeksApart: 3 });
  expect(changeOverPeriod).toMatchObject({ from: 8, to: 16, weeksApart: 4 });
});

it.each([
  [45, { target: 60 }, 15],
  [61, { target: 60 }, 0],
  [7, { target: 0, lowerIsBetter: true }, 7],
  [45, { target: undefined }, null],
  [undefined, { target: 60 }, null],
])('from %s with %j, leaves %s to the target', (value, measure, left) => {
  expect(figuresOf([value], measure).leftToTarget).toBe(left);
});
