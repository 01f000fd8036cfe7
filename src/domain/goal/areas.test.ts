import { Story } from '@dev/story';

import { AREA_LIMIT_MESSAGE } from '../model/limits';
import { allWeeks } from '../model/records';
import { measureOf, newestOutcome, readOutcome } from '../week/outcome';
import { addArea, editArea, reactivateArea } from './areas';

const add = (story, name, starting = 'now') => story.try(addArea, { name, hypothesis: '', starting });

function withFive(story = Story.setUp('2027-01-10')) {
  for (const name of ['Events', 'Webinars', 'Partners']) add(story, name);
  return story;
}

test('a sixth area is refused, and each of the five has its own colour and starts unplanned', () => {
  const story = withFive();
  expect(add(story, 'Podcasts')).toEqual({ ok: false, reason: AREA_LIMIT_MESSAGE });
  expect(new Set(story.records.areas.map((area) => area.colour)).size).toBe(5);
  expect(story.records.open.allocations.map((row) => row.plannedMin)).toEqual([240, 240, 120, 0, 0]);
});

test('a pending Stop frees its slot for next week, and cannot then be taken back', () => {
  const story = withFive().decide('stop');
  expect(add(story, 'Podcasts').ok).toBe(false);
  expect(add(story, 'Podcasts', 'nextWeek').ok).toBe(true);
  expect(() => story.answer(0, { decision: 'keep' })).toThrow(AREA_LIMIT_MESSAGE);
});

test('a stopped area comes back only if there is room', () => {
  const stopped = () => Story.setUp('2027-01-10').review('stop');
  const bringBack = (story) => story.try(reactivateArea, { areaId: story.areaId(0), starting: 'now' });
  expect(bringBack(stopped()).value.areas[0].status).toBe('active');
  expect(bringBack(withFive(stopped())).reason).toBe(AREA_LIMIT_MESSAGE);
});

test('a name is used once, and a past review keeps the guess it checked', () => {
  const story = Story.setUp('2027-01-10').review('stop');
  expect(add(story, 'social POSTS').reason).toMatch('already have an area');
  expect(add(story, 'Cold outreach').reason).toMatch('A stopped area');
  story.do(editArea, { areaId: story.areaId(1), name: 'Referral Asks', hypothesis: 'New guess' });
  expect(story.records.closed[0].review.perAreaJson[1].hypothesis).toBe(
    'Warm intros book faster than cold email.',
  );
});

describe('editing the goal', () => {
  const twoWeeks = () =>
    Story.setUp('2027-01-10', { baseline: 2, target: 20 }).outcome(5).review().on('2027-01-12').outcome(8);
  const units = ({ records }) => allWeeks(records).map((week) => measureOf(records.goal, week).measureUnit);

  test('a new budget applies from the next plan', () => {
    const { records } = twoWeeks().changeGoal({ weeklyBudgetMin: 300 }).review();
    expect(allWeeks(records).map((week) => week.budgetMin)).toEqual([600, 600, 300]);
  });

  test('a renamed measure keeps its history', () => {
    const story = twoWeeks().changeGoal({ measureUnit: 'calls' });
    expect([readOutcome(story.records, story.records.open).change, units(story)]).toEqual([
      3,
      ['calls', 'calls'],
    ]);
  });

  test('a different measure starts afresh, and loses nothing', () => {
    const story = twoWeeks()
      .changeGoal({ measureUnit: 'calls' })
      .changeGoal({ measureName: 'Revenue', measureUnit: '$', target: 5000 }, true);
    expect(story.records.goal).toMatchObject({ measureSince: story.records.open.startDate, target: 5000 });
    expect([newestOutcome(story.records, story.today), units(story)]).toEqual([undefined, ['calls', '$']]);
    expect(story.records.open.outcomeEntries).toMatchObject([
      { value: 8, formerMeasure: { measureUnit: 'calls' } },
    ]);
    expect(readOutcome(story.outcome(900).records, story.records.open)).toEqual({
      value: 900,
      isFirstWeek: true,
    });
  });

  test('weeks of a replaced measure are still compared with each other, and with no other', () => {
    const story = twoWeeks().review().changeGoal({ measureName: 'Revenue' }, true).outcome(900).review();
    const { records } = story.changeGoal({ measureName: 'Customers' }, true);
    expect(records.closed.map((week) => readOutcome(records, week).before?.endDate)).toEqual([
      undefined,
      records.closed[0].endDate,
      undefined,
    ]);
  });
});
