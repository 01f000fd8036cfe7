import { awayThenShort, CRITERION, takingEveryHint, twoWeekTest } from '@dev/quarters';

import { testsOf } from '../history/tests';
import { shiftDay } from '../model/calendar';
import { allWeeks } from '../model/records';
import { setNextBudget } from '../plan/short-week';
import { answersOf } from '../review/answers';
import { takeHints } from '../review/hints';
import { weekFor } from '../week/open-weeks';

const plans = ({ records }) =>
  allWeeks(records).map((week) => week.allocations.map((row) => row.plannedMin / 60).join('/'));

test('taking every hint stops a low-rated area by the third review, and its time goes to the best', () => {
  expect(plans(takingEveryHint())).toEqual(['4/4/2', '2/6/2', '2/6/2', ...Array(10).fill('8/2')]);
});

test('a two-week test carries its words, is quoted at its end, and gets its time back', () => {
  const testAt = (number) => answersOf(twoWeekTest(number).records)[0].test;
  expect([4, 5, 6, 7].map(testAt)).toMatchObject([
    undefined,
    { criterion: CRITERION, weekNumber: 1, hasEnded: false },
    { criterion: CRITERION, weekNumber: 2, hasEnded: true },
    undefined,
  ]);
  const story = twoWeekTest();
  expect(plans(story)).toEqual([...Array(4).fill('4/4/2'), '2/5/3', '2/5/3', ...Array(7).fill('4/4/2')]);
  expect(testsOf(story.records, story.areaId(0))).toEqual([
    { start: '2027-02-01', weeks: 2, criterion: CRITERION, endedIn: 'keep' },
  ]);
});

test('a plan comes back whole after a week away and a short week', () => {
  expect(plans(awayThenShort())).toEqual([
    ...Array(5).fill('3/3/4'),
    '1.25/1.25/1.5',
    ...Array(7).fill('3/3/4'),
  ]);
});

test('it comes back as well if the short week is never reviewed', () => {
  const { records } = awayThenShort(5).do(takeHints).do(setNextBudget, 240).confirm();
  const after = weekFor(records, shiftDay(records.open.endDate, 1));
  expect([after.budgetMin, ...after.allocations.map((row) => row.plannedMin)]).toEqual([600, 180, 180, 240]);
});
