import { Story } from '@dev/story';

import { latestOutcomeText } from '../wording/outcome';
import { latestOutcome } from './latest-outcome';

function latest({ records, today }) {
  const found = latestOutcome(records, today);
  return {
    label: latestOutcomeText(records.goal, found),
    change: found.reading?.change,
    isTargetReached: found.isTargetReached,
  };
}
const secondWeek = (goal, firstValue) =>
  Story.setUp('2027-01-10', { measureUnit: 'calls', ...goal })
    .outcome(firstValue)
    .review()
    .on('2027-01-11');

test('a running figure keeps its target from week to week', () => {
  const story = secondWeek({ target: 10 }, 12);
  expect(latest(story)).toEqual({ label: '12 calls · 10 Jan', isTargetReached: true });
  expect(latest(story.outcome(13))).toEqual({ label: '13 calls · +1', change: 1, isTargetReached: true });
});

test('a weekly total starts again, and is compared only once its week is complete', () => {
  const story = secondWeek({ target: 10, resetsWeekly: true }, 12);
  expect(latest(story).isTargetReached).toBe(false);
  expect(latest(story.outcome(3))).toEqual({ label: '3 of 10 calls so far', isTargetReached: false });
  expect(latest(story.outcome(10)).isTargetReached).toBe(true);
  expect(latest(story.on('2027-01-17'))).toMatchObject({ label: '10 calls · −2', change: -2 });
});

test('a weekly ceiling is met only at the week’s end', () => {
  const story = secondWeek({ target: 1, resetsWeekly: true, lowerIsBetter: true }, 5).outcome(1);
  expect([latest(story), latest(story.on('2027-01-17'))]).toMatchObject([
    { isTargetReached: false },
    { isTargetReached: true },
  ]);
});

test('the baseline serves for the first week’s change', () => {
  expect(latest(Story.setUp('2027-01-05', { baseline: 28, target: 50 }).outcome(31)).label).toBe(
    '31 of 50 meetings · +3',
  );
});

test('a value from before its week is shown with its date', () => {
  expect(latest(Story.setUp('2027-01-08').outcome(4).review().on('2027-01-09').outcome(6)).label).toBe(
    '6 meetings · 9 Jan',
  );
});

test('a value more than a day ahead is never the latest', () => {
  const story = Story.setUp('2027-01-04').outcome(4).on('2027-01-08').outcome(9);
  expect([latest(story.on('2027-01-06')).label, latest(story.on('2027-01-07')).label]).toEqual([
    '4 meetings',
    '9 meetings',
  ]);
});
