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
  expect(latest(story.outcome(3))).toEqual({ label: '3 calls so far', isTargetReached: false });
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
