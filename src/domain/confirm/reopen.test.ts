import sales from '@dev/cases/backup-sales.json';
import { randomLife } from '@dev/random-life';
import released from '@dev/released/v1/backup.json';
import { Story } from '@dev/story';

import { readBackup } from '../backup/backup';
import { addArea, reactivateArea } from '../goal/areas';
import { tickAction } from '../history/actions';
import { activeAreas, allWeeks, openWeeks } from '../model/records';
import { editNextPlan } from '../plan/edits';
import { nextPlan } from '../plan/next-plan';
import { planArea } from '../plan/open-plan';
import { answersOf, continuingCount } from '../review/answers';
import { receiveDraft } from '../review/draft';
import { otherWeeksToReview, startReview, weekToReview } from '../review/start';
import { hasBegun } from '../week/dates';
import { measureOf, newestOutcome } from '../week/outcome';
import { totalLogged } from '../week/totals';
import { confirmNextWeek } from './close-week';
import { reopenReview } from './reopen';
import { discardedReviewCount, returnToToday } from './return-to-today';

const planOf = (rows) => rows.map((row) => row.plannedMin);
const statuses = ({ records }) => records.areas.map(({ name, status }) => `${name} ${status}`);

const withoutIdsAndTimes = (records) =>
  JSON.parse(
    JSON.stringify(records, (key, value) =>
      ['id', 'weekId', 'confirmedAt', 'completedAt'].includes(key) ? undefined : value,
    ),
  );

test('in any life, reopening and confirming on the same day changes nothing but ids and times', () => {
  let count = 0;
  for (let seed = 200; seed < 230; seed += 1) {
    for (const { records, today } of [...randomLife(seed, 240)].filter((_, step) => step % 6 === 0)) {
      const story = new Story(records, today);
      if (!story.try(confirmNextWeek).ok) continue;
      // What is recorded and planned in the new week has to come through too.
      if (hasBegun(story.records.open, today)) story.log(0, 25);
      const { areaId } = story.records.open.allocations[0];
      if (!story.records.open.comparison) story.do(planArea, { areaId, plannedMin: 75 });
      story.try(tickAction, { areaId, isDone: true });

      const before = withoutIdsAndTimes(story.records);
      expect(withoutIdsAndTimes(story.reopen().confirm().records)).toEqual(before);
      count += 1;
    }
  }
  expect(count).toBeGreaterThan(300);
});

test('a reopened review has its answers, its plan and its areas as they were', () => {
  const story = Story.setUp('2027-01-10')
    .decide('stop', 'grow')
    .do(addArea, { name: 'Events', hypothesis: '', starting: 'nextWeek' });
  const before = statuses(story);
  story
    .confirm()
    .do(planArea, { areaId: story.areaId(2), plannedMin: 45 })
    .reopen();
  expect(statuses(story)).toEqual(before);
  expect(answersOf(story.records).map((answer) => answer.decision)).toEqual(['stop', 'grow', 'keep']);
  expect(planOf(nextPlan(story.records))).toEqual([0, 420, 45, 60]);
  expect([story.records.closed, story.records.otherOpen]).toEqual([[], []]);
});

test('an area added since keeps its logs, even where the stopped one takes its place back', () => {
  const story = Story.setUp('2027-01-10', {
    areas: [...'ABCDE'].map((name) => ({ name, hypothesis: '' })),
  }).review('stop');
  story.on('2027-01-12').do(addArea, { name: 'F', hypothesis: '', starting: 'now' }).log(5, 30).reopen();
  expect(activeAreas(story.records)).toHaveLength(5);
  expect(statuses(story.confirm())).toEqual(['A stopped', ...[...'BCDEF'].map((name) => `${name} active`)]);
  expect(story.records.open.timeLogs).toMatchObject([{ areaId: story.areaId(5), minutes: 30 }]);
});

test.each(['2027-01-10', '2027-01-12'])('an area brought back on %s, after its Stop, stays back', (day) => {
  const story = Story.setUp('2027-01-10').review('stop', 'grow').on(day);
  const areaId = story.areaId(0);
  story.do(reactivateArea, { areaId, starting: 'now' }).do(planArea, { areaId, plannedMin: 90 });
  const summary = ({ records: { areas, closed, open } }) =>
    withoutIdsAndTimes([areas, closed, planOf(open.allocations)]);
  const before = summary(story);
  expect(planOf(nextPlan(story.reopen().records))).toEqual([90, 480, 120]);
  expect(continuingCount(story.records)).toBe(3);
  expect(summary(story.confirm())).toEqual(before);
});

test('a later week, whose review would close over the reopened one, waits until that is confirmed', () => {
  const story = Story.setUp('2027-01-04').log(0, 30).on('2027-01-17').log(0, 60).review('stop');
  story.on('2027-01-24').log(1, 60).reopen();
  expect(otherWeeksToReview(story.records, story.today)).toMatchObject([{ startDate: '2027-01-04' }]);
  expect(weekToReview(story.confirm().records, story.today).startDate).toBe('2027-01-18');
});

test('reopened at the end of the next week, an unchanged plan stays where it was', () => {
  const story = Story.setUp('2027-01-10').review('stop', 'grow').on('2027-01-17').log(1, 60);
  story.reopen().log(0, 30, '2027-01-08').confirm();
  expect([story.records.open.startDate, story.records.otherOpen]).toEqual(['2027-01-11', []]);
});

test('the review before can be reopened only while the reopened week has not begun', () => {
  const trial = Story.setUp('2027-01-04').review('stop').review().reopen().reopen();
  expect([trial.records.open.startDate, trial.records.closed]).toEqual(['2027-01-04', []]);
  const lived = Story.setUp('2027-01-10').review().on('2027-01-17').review().reopen();
  expect(lived.try(reopenReview).ok).toBe(false);
});

test('weeks that closed unreviewed with it open again', () => {
  const story = Story.setUp('2027-01-04').log(0, 30).on('2027-01-17').log(0, 60).review().reopen();
  expect(openWeeks(story.records).map((week) => [week.startDate, week.state])).toEqual([
    ['2027-01-04', 'planning'],
    ['2027-01-11', 'in_review'],
  ]);
});

test('an AI summary outlives Reopen only if the figures do', () => {
  const story = Story.setUp('2027-01-10')
    .outcome(360)
    .decide()
    .do(receiveDraft, { areas: [], summary: 'A big week.' })
    .confirm();
  const summary = () => story.records.closed[0].review.aiSummary;
  expect([summary(), story.reopen().confirm() && summary()]).toEqual(['A big week.', 'A big week.']);
  story.reopen().outcome(36).confirm();
  expect(summary()).toBeUndefined();
});

test.each([
  ['the spec’s fields', sales],
  ['format 1', released],
])('a review from a file in %s reopens, and confirms to the same plan', (_, file) => {
  const { records } = readBackup(JSON.stringify(file)).value;
  const story = new Story(records, records.open.startDate).reopen();
  expect(story.records.open.id).toBe(records.closed.at(-1).id);
  story.confirm();
  expect(planOf(story.records.open.allocations)).toEqual(planOf(records.open.allocations));
  expect(story.records.closed.at(-1).review.perAreaJson).toMatchObject(
    records.closed.at(-1).review.perAreaJson,
  );
  expect(story.records.open.timeLogs).toEqual(records.open.timeLogs);
});

describe('back to today', () => {
  const logged = ({ records }) => allWeeks(records).map((week) => [week.startDate, totalLogged(week)]);

  test('after a confirm with the clock a year ahead keeps every record in the week of its date', () => {
    const story = Story.setUp('2027-01-04')
      .log(0, 30)
      .on('2028-01-05')
      .review()
      .log(0, 45)
      .on('2027-01-06')
      .log(0, 15);
    expect(logged(story.do(returnToToday))).toEqual([
      ['2027-01-04', 45],
      ['2028-01-03', 45],
    ]);
  });

  test('brings along a measure that was changed while the calendar was ahead', () => {
    const story = Story.setUp('2027-01-04').outcome(5).review().review();
    story.changeGoal({ measureName: 'Revenue', measureUnit: '$' }, true).outcome(900).do(returnToToday);
    const { goal, open } = story.records;
    expect(measureOf(goal, open).measureName).toBe('Revenue');
    expect(newestOutcome(story.records, story.today).value).toBe(900);
    expect(open.outcomeEntries.map((entry) => entry.formerMeasure?.measureUnit)).toEqual([
      'meetings',
      undefined,
    ]);
  });

  test('counts the real reviews that it would discard, as when the clock has fallen behind', () => {
    function discarded(story) {
      const before = story.records;
      return discardedReviewCount(before, story.do(returnToToday).records);
    }
    const lived = Story.setUp('2027-01-10').review().on('2027-01-17').review().on('2027-01-24').review();
    expect(discarded(lived.on('2026-01-24'))).toBe(3);
    expect(discarded(Story.setUp('2027-01-04').review().review().review())).toBe(0);
    expect(discarded(Story.setUp('2027-01-04').log(0, 30).on('2028-01-05').review().on('2027-01-06'))).toBe(
      0,
    );
  });

  test('works after a setup with the wrong date, which no Reopen could undo', () => {
    const story = Story.setUp('2028-01-05').on('2027-01-06').log(0, 15).do(returnToToday);
    expect([logged(story), planOf(story.records.open.allocations)]).toEqual([
      [['2027-01-04', 15]],
      [240, 240, 120],
    ]);
  });
});

test('a later review under way keeps its answers and plan edits', () => {
  const story = Story.setUp('2027-01-10').review().on('2027-01-17').log(0, 30).decide('stop', 'grow');
  story
    .do(editNextPlan, { areaId: story.areaId(2), plannedMin: 45 })
    .reopen()
    .confirm()
    .do(startReview);
  expect(planOf(nextPlan(story.records))).toEqual([0, 480, 45]);
});
