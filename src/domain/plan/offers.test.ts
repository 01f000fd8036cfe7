import { seededRandom } from '@dev/seeded-random';
import { Story } from '@dev/story';

import { usualTime } from '../history/usual-time';
import { sum } from '../model/arithmetic';
import { rowFor } from '../model/records';
import { weekToPlan } from '../week/review-day';
import { offerText } from '../wording/plan';
import { choosePlan, editComparedPlan } from './comparison';
import { resetNextPlan } from './edits';
import { nextBudget, nextPlan } from './next-plan';
import { budgetOffer, offerFor, takeBudgetOffer, takeOffer } from './offers';
import { bridgeBudget, setNextBudget } from './short-week';

const plan = ({ records }) => nextPlan(records).map((row) => row.plannedMin);
const offers = ({ records }) =>
  nextPlan(records)
    .map((row) => offerFor(records, row))
    .map((offer) => offer && Object.values(offerText(offer)).join(' '));

function logWeek(story, minutes) {
  story.atWeekEnd();
  minutes.forEach((spent, place) => spent > 0 && story.log(place, spent));
  return story;
}
const secondWeek = (minutes) => logWeek(logWeek(Story.setUp('2027-01-04'), minutes).review(), minutes);

test('a Grow that gained nothing takes what another area leaves unused', () => {
  const story = secondWeek([210, 180, 40]).decide('keep', 'grow', 'keep');
  expect([plan(story), offers(story)]).toEqual([
    [240, 240, 120],
    [undefined, 'Social posts uses 40m of its 2h. Take 1h', undefined],
  ]);
  story.do(takeOffer, story.areaId(1)).do(takeOffer, story.areaId(1));
  expect(nextPlan(story.records).map(({ plannedMin, source }) => `${plannedMin} ${source}`)).toEqual([
    '240 review',
    '300 manual',
    '60 manual',
  ]);
});

test('or else takes from the lowest rated', () => {
  const story = secondWeek([240, 240, 120]).decide('keep', 'grow', 'keep').answer(2, { impact: 2 });
  expect(offers(story)[1]).toBe('You rated Social posts 2 out of 5. Take 1h');
});

test('the usual time is the median of the last four weeks with logs, and takes two', () => {
  const story = Story.setUp('2027-01-04');
  const usual = [600, 0, 30, 60, 90, 100].map((minutes) => {
    const { records } = logWeek(story, [minutes]).decide();
    story.confirm();
    return usualTime(records, records.areas[0]);
  });
  expect(usual).toEqual([undefined, undefined, 315, 60, 75, 75]);
});

test.each([
  [419, 420],
  [420, undefined],
  [780, undefined],
  [781, 780],
])('a usual total of %i of 600 offers a budget of %p', (minutes, budgetMin) => {
  expect(budgetOffer(secondWeek([minutes]).decide().records)).toBe(budgetMin);
});

test('the offered budget is a hand edit until confirm, and Reopen takes it back', () => {
  const story = secondWeek([180, 120, 60]).decide().do(takeBudgetOffer);
  const budget = () => story.records.goal.weeklyBudgetMin;
  expect([plan(story), budget()]).toEqual([[150, 135, 75], 600]);
  expect(plan(story.do(resetNextPlan))).toEqual([240, 240, 120]);
  expect([story.do(takeBudgetOffer).confirm().records.open.budgetMin, budget()]).toEqual([360, 360]);
  expect([plan(story.reopen()), budget()]).toEqual([[150, 135, 75], 600]);
});

test('every offer keeps the plan on budget and on the grid', () => {
  const taken = new Set();
  for (let seed = 0; seed < 40; seed += 1) {
    const { pick, below, chance } = seededRandom(seed);
    const areas = [...'ABCDE'].slice(below(4)).map((name) => ({ name, hypothesis: '' }));
    const story = Story.setUp('2027-01-04', { areas, weeklyBudgetMin: 120 + 15 * below(100) }, seed);
    const expectSound = () => {
      expect(sum(plan(story))).toBe(nextBudget(story.records));
      expect(plan(story).filter((minutes) => minutes < 0 || minutes % 15 !== 0)).toEqual([]);
    };
    for (let week = 0; week < 12; week += 1) {
      logWeek(
        story,
        areas.map(() => below(400)),
      ).decide(...areas.map(() => pick(['keep', 'keep', 'test', 'grow'])));
      if (chance(0.15)) story.do(setNextBudget, 60 + 15 * below(8));
      for (const { id } of story.records.areas) {
        const kind = offerFor(story.records, rowFor(nextPlan(story.records), id))?.kind;
        // Leaving time unplanned is the one choice that is meant to fall short.
        if (!kind || kind === 'leaveUnplanned') continue;
        taken.add(kind);
        story.do(takeOffer, id);
        expectSound();
      }
      if (budgetOffer(story.records) && chance(0.3)) {
        taken.add('budget');
        story.do(takeBudgetOffer);
        expectSound();
      }
      story.confirm();
    }
  }
  expect([...taken]).toEqual(
    expect.arrayContaining(['takeUnused', 'takeLowestRated', 'backFromTest', 'budget']),
  );
});

test('a bridge week offers its share of the budget', () => {
  const { records, today } = Story.setUp('2027-04-25').changeGoal({ weekStartDay: 0 }).decide();
  expect(bridgeBudget(records, weekToPlan(records, today))).toBe(510);
});

test('a short week keeps the edits made before it, and gives them back', () => {
  const story = secondWeek([210, 180, 40]).decide('keep', 'grow');
  story.do(takeOffer, story.areaId(1)).do(setNextBudget, 300);
  expect(nextPlan(story.records).map((row) => [row.plannedMin, row.usualMin])).toEqual([
    [120, 240],
    [150, 300],
    [30, 60],
  ]);
  expect(plan(story.do(setNextBudget, 600))).toEqual([240, 300, 60]);
});

test('a compared plan that was chosen comes back after a short week', () => {
  const story = Story.setUp('2027-01-10').decide();
  story.do(editComparedPlan, { name: 'B', areaId: story.areaId(2), plannedMin: 360 }).do(choosePlan, 'B');
  expect(plan(story.do(setNextBudget, 300))).toEqual([60, 60, 180]);
  expect(plan(story.confirm().atWeekEnd().decide())).toEqual([120, 120, 360]);
});

test('a budget set in the goal replaces one taken from the offer, and other edits leave it', () => {
  const story = secondWeek([120, 120, 60]).decide().do(takeBudgetOffer);
  expect(nextBudget(story.changeGoal({ title: 'Book more' }).records)).toBe(300);
  const { goal, open } = story.changeGoal({ weeklyBudgetMin: 420 }).confirm().records;
  expect([goal.weeklyBudgetMin, open.budgetMin]).toEqual([420, 420]);
});
