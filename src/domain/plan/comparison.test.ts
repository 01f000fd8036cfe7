import { seededRandom } from '@dev/seeded-random';
import { Story } from '@dev/story';

import { addArea } from '../goal/areas';
import { reviewSchema } from '../model/entities';
import { changeProgress, changeReview } from '../review/progress';
import { totalPlanned } from '../week/totals';
import { alternativeText } from '../wording/comparison';
import {
  choosePlan,
  comparedPlans,
  editComparedPlan,
  ownEditsStatus,
  restartComparison,
  startPlanB,
  startsForB,
} from './comparison';
import { editNextPlan } from './edits';
import { nextBudget, nextPlan } from './next-plan';
import { setNextBudget } from './short-week';

const decided = () => Story.setUp('2027-01-10').decide();
const rated = (story, ...impacts) =>
  impacts.reduce((told, impact, place) => told.answer(place, { impact }), story);
const minutesOf = (lines) => lines.map((line) => line.plannedMin);
const plan = (story, name) => minutesOf(comparedPlans(story.records)[name]);
const starts = ({ records }) => startsForB(records).map((start) => [start.kind, ...minutesOf(start.lines)]);
const set = (story, name, place, plannedMin) =>
  story.do(editComparedPlan, { name, areaId: story.areaId(place), plannedMin });
const editOwn = (story, place, plannedMin) =>
  story.do(editNextPlan, { areaId: story.areaId(place), plannedMin });

function twoWeeksOf(...minutes) {
  const story = Story.setUp('2027-01-03');
  const live = () => minutes.forEach((spent, place) => story.log(place, spent));
  live();
  story.review().atWeekEnd();
  live();
  return story.decide();
}

describe('plan B starts', () => {
  test('from what is usually logged, with the other choices beside it', () => {
    const story = rated(twoWeeksOf(30, 90, 180), 2, 3, 5);
    expect([plan(story, 'A'), plan(story, 'B')]).toEqual([
      [240, 240, 120],
      [60, 180, 360],
    ]);
    expect(starts(story)).toEqual([
      ['usual', 60, 180, 360],
      ['shifted', 120, 240, 240],
      ['copy', 240, 240, 120],
    ]);
    expect(startsForB(story.records).slice(0, 2).map(alternativeText)).toEqual([
      'What you usually log, fitted to 10h.',
      'Half the time for Cold outreach (impact 2) goes to Social posts (impact 5).',
    ]);
  });

  test('from the ratings in a first week, where the larger of two equals gives', () => {
    expect(plan(rated(decided(), 4, 2, 2), 'B')).toEqual([360, 120, 120]);
  });

  test('as a copy only when nothing else would differ', () => {
    expect(starts(twoWeeksOf(120, 120, 60))).toEqual([['copy', 240, 240, 120]]);
  });

  test('with its planned time for an area too new to have a usual one', () => {
    const story = twoWeeksOf(60, 60, 60).do(addArea, { name: 'Talks', hypothesis: '', starting: 'nextWeek' });
    expect(plan(story, 'B')).toEqual([180, 180, 180, 60]);
  });

  test('again from another choice, which lets go of its hand edits and not of A’s', () => {
    const story = set(set(rated(decided(), 4, 2, 2), 'A', 0, 60), 'B', 2, 0);
    story.do(startPlanB, startsForB(story.records).at(-1));
    expect(plan(story, 'B')).toEqual([60, 360, 180]);
    set(set(story, 'A', 1, 120), 'B', 1, 120);
    expect([plan(story, 'A'), plan(story, 'B')]).toEqual([
      [60, 120, 420],
      [120, 120, 360],
    ]);
  });
});

describe('minutes set by hand', () => {
  test('stay as set: steps reach 5h, 4h and 1h', () => {
    const story = decided();
    for (const minutes of [255, 270, 285, 300]) set(story, 'B', 0, minutes);
    for (const minutes of [90, 75, 60]) set(story, 'B', 2, minutes);
    expect([plan(story, 'A'), plan(story, 'B')]).toEqual([
      [240, 240, 120],
      [300, 240, 60],
    ]);
  });

  test('give way, oldest first, only when nothing else is left', () => {
    const story = set(set(decided(), 'B', 0, 300), 'B', 1, 240);
    expect(plan(set(story, 'B', 2, 120), 'B')).toEqual([240, 240, 120]);
    expect(plan(set(story, 'B', 2, 540), 'B')).toEqual([0, 60, 540]);
  });

  test('come back after a number that was only half typed', () => {
    const story = set(set(decided(), 'B', 0, 300), 'B', 1, 540);
    expect(plan(set(story, 'B', 1, 90), 'B')).toEqual([300, 90, 210]);
  });

  test('leave no trace when the steps are retraced', () => {
    const story = decided();
    for (const minutes of [135, 150, 165, 180, 165, 150, 135, 120]) set(story, 'B', 2, minutes);
    expect(plan(story, 'B')).toEqual([240, 240, 120]);
  });

  test('shrink with a short week, and do not spring back at the next edit', () => {
    const story = set(decided(), 'B', 0, 420).do(setNextBudget, 300);
    expect(plan(story, 'B')).toEqual([210, 60, 30]);
    expect(plan(set(story, 'B', 1, 60), 'B')).toEqual([210, 60, 30]);
  });

  test('are met, with both totals at the budget, through any edits and budgets', () => {
    const [story, random] = [rated(twoWeeksOf(37, 95, 181), 2, 3, 5), seededRandom(3)];
    for (let edit = 0; edit < 300; edit += 1) {
      if (random.chance(0.1)) story.do(setNextBudget, random.pick([75, 300, 600]));
      if (random.chance(0.1)) story.do(startPlanB, random.pick(startsForB(story.records)));
      const budgetMin = nextBudget(story.records);
      const [name, place, minutes] = [random.pick('AB'), random.below(3), random.below(budgetMin + 1)];
      expect(plan(set(story, name, place, minutes), name)[place]).toBe(minutes);
      const { A, B } = story.records.open.review.progress.comparison;
      expect([totalPlanned(A), totalPlanned(B)]).toEqual([budgetMin, budgetMin]);
      expect(reviewSchema.safeParse(story.records.open.review).success).toBe(true);
    }
  });
});

test('the user’s own edits are known to be held, only fitted, or missing', () => {
  const story = editOwn(decided(), 0, 60);
  expect([ownEditsStatus(story.records), plan(story, 'A')]).toEqual(['fitted', [90, 345, 165]]);
  set(editOwn(story, 1, 420), 'A', 2, 0);
  expect(ownEditsStatus(story.records)).toBe('held');
  expect(ownEditsStatus(editOwn(story, 0, 300).records)).toBe('missing');
});

test('starting again does not change the chosen plan', () => {
  const story = set(decided(), 'B', 2, 240).do(choosePlan, 'B').do(restartComparison);
  expect([minutesOf(nextPlan(story.records)), plan(story, 'A')]).toEqual([
    [180, 180, 240],
    [180, 180, 240],
  ]);
});

test('a chosen plan that is then edited by hand is saved as not chosen', () => {
  const { open } = editOwn(set(decided(), 'B', 2, 240).do(choosePlan, 'B'), 0, 60).confirm().records;
  expect(minutesOf(open.allocations)).toEqual([60, 180, 240]);
  expect(open.comparison).toMatchObject({ weekId: open.id, chosen: undefined });
});

test('a comparison as version 1.0 stored it opens, and can be edited', () => {
  const story = rated(decided(), 2, 3, 5);
  const lines = (...minutes) =>
    minutes.map((plannedMin, place) => ({ areaId: story.areaId(place), plannedMin }));
  const [A, B] = [lines(300, 180, 120), lines(240, 225, 135)];
  story.do(changeProgress, { comparison: { A, B, run: { name: 'B', areaId: story.areaId(2), from: A } } });
  story.do(changeReview, reviewSchema.parse(story.records.open.review));
  expect(comparedPlans(story.records)).toMatchObject({ A, B });
  expect(plan(set(story, 'A', 0, 450), 'A')).toEqual([450, 90, 60]);
});
