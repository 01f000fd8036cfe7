import { Story } from '@dev/story';

import { addArea } from '../goal/areas';
import { explainRow, sumText } from '../wording/plan';
import { editNextPlan, fitNextPlan, resetNextPlan } from './edits';
import { nextPlan } from './next-plan';
import { offerFor, takeOffer } from './offers';

const decided = (...decisions) => Story.setUp('2027-01-10').decide(...decisions);
const minutesOf = (rows) => rows.map((row) => row.plannedMin);
const plan = ({ records }) => minutesOf(nextPlan(records));
const explained = ({ records }) => nextPlan(records).map((row) => explainRow(records, row));
const remedies = ({ records }) => nextPlan(records).map((row) => offerFor(records, row)?.kind);
const edit = (story, place, plannedMin) =>
  story.do(editNextPlan, { areaId: story.areaId(place), plannedMin });

test('each row explains its number', () => {
  expect(explained(decided('stop', 'grow', 'keep'))).toEqual([
    'Was 4h. Stays in your Playbook.',
    '4h + 4h freed from Cold outreach.',
    'As before.',
  ]);
  expect(explained(decided('test', 'keep', 'keep'))).toEqual([
    'A test of 1 week, capped at 2h.',
    '4h + 1h freed from Cold outreach.',
    '2h + 1h freed from Cold outreach.',
  ]);
  expect(explained(decided('grow'))[0]).toBe('Nothing was freed.');
  expect(explained(decided('grow').changeGoal({ weeklyBudgetMin: 660 }))[0]).toBe(
    '4h + 1h spare in the budget.',
  );
});

test('a Test lifted over its cap can leave the rest unplanned', () => {
  const story = decided('stop', 'test', 'test');
  expect(explained(story)[1]).toMatch('Over a test’s 2h cap, to fill the budget.');
  expect(remedies(story)).toEqual([undefined, 'leaveUnplanned', undefined]);
  expect(plan(story.do(takeOffer, story.areaId(1)))).toEqual([0, 120, 120]);
});

test('a cut beyond rounding can be spread', () => {
  const story = decided().changeGoal({ weeklyBudgetMin: 450 });
  expect(explained(story)[0]).toBe('2h 30m less to meet the budget.');
  expect(remedies(story)).toEqual(['spreadCut', undefined, undefined]);
  expect(plan(story.do(takeOffer, story.areaId(0)))).toEqual([180, 180, 90]);
});

test('hand edits can be fitted or reset, and go when a decision changes', () => {
  const story = edit(decided(), 2, 720);
  expect(plan(story.do(fitNextPlan))).toEqual([120, 120, 360]);
  expect(plan(story.answer(0, { action: 'Call back' }))).toEqual([120, 120, 360]);
  expect(plan(story.do(resetNextPlan))).toEqual([240, 240, 120]);
  expect(plan(edit(story, 2, 30).answer(0, { decision: 'stop' }))).toEqual([0, 360, 240]);
  expect(plan(edit(story, 0, 60))).toEqual([0, 360, 240]);
});

test('an hour given up by hand is the hour that a new area gets', () => {
  const join = (story) => story.do(addArea, { name: 'Events', hypothesis: '', starting: 'nextWeek' });
  expect(plan(join(edit(decided(), 1, 180)))).toEqual([240, 180, 120, 60]);
  expect(plan(join(edit(edit(decided(), 0, 300), 1, 180)))).toEqual([240, 180, 120, 60]);
});

test('the whole sum is there for those who ask', () => {
  const story = decided('keep', 'keep', 'keep').changeGoal({ weeklyBudgetMin: 660 });
  expect(sumText(nextPlan(story.records)[0].preview)).toBe(
    '4h as before + 20m spare − 5m rounding + 15m to meet the budget = 4h 30m',
  );
  expect(explained(story)[0]).toBe('4h + 30m spare in the budget.');
});

test('a plan off the budget is saved as it is, each row with its source', () => {
  expect(edit(decided(), 2, 150).confirm().records.open.allocations).toMatchObject([
    { plannedMin: 240, source: 'review' },
    { plannedMin: 240, source: 'review' },
    { plannedMin: 150, source: 'manual' },
  ]);
});

test('an area that joins here is a Test from nothing, and exists only from confirm', () => {
  const story = decided('stop', 'grow').do(addArea, { name: 'Events', hypothesis: '', starting: 'nextWeek' });
  expect([plan(story), story.records.areas.length]).toEqual([[0, 420, 120, 60], 3]);
  expect(story.confirm().records.areas.map((area) => area.status)).toEqual([
    'stopped',
    'active',
    'active',
    'active',
  ]);
});
