import { Story } from '@dev/story';

import { recentSlots } from '../history/timeline';
import { allWeeks } from '../model/records';
import { choosePlan } from '../plan/comparison';
import { recordableDays, reviewableDays } from '../week/dates';
import { deleteEntry, saveChangeNote, saveLog, saveOutcome } from '../week/entries';
import { currentWeek } from '../week/open-weeks';
import { readOutcome } from '../week/outcome';
import { totalLogged, weekTime } from '../week/totals';
import { comparisonText } from '../wording/outcome';
import { reviewLineText } from '../wording/week';
import { confirmNextWeek } from './close-week';

const planOf = (week) => week.allocations.map((allocation) => allocation.plannedMin);
const openSpan = ({ records: { open } }) => `${open.startDate} ${open.endDate}`;

test('fourteen weeks, with a Saturday install, a Friday review, a Tuesday review and three weeks away', () => {
  const story = Story.setUp('2027-01-09');
  expect(openSpan(story)).toBe('2027-01-04 2027-01-10');
  expect(reviewLineText(story.records, story.records.open, story.today)).toMatch('2 of 7 days');
  story.log(0, 90, '2027-01-05').on('2027-01-10').outcome(100).review();

  // Reviewed on Friday: the weekend counts toward the week that opens.
  story.on('2027-01-15').log(0, 120).outcome(150).review();
  story.on('2027-01-16').log(1, 45);
  expect(openSpan(story)).toBe('2027-01-18 2027-01-24');
  expect(story.records.open.timeLogs).toMatchObject([{ date: '2027-01-16' }]);
  expect(reviewLineText(story.records, story.records.open, story.today)).toMatch('counts toward this week');
  story.on('2027-01-24').log(1, 60).outcome(200).review();

  // Reviewed on Tuesday: Monday's hour stays out, and moves on although its area is stopped.
  story.on('2027-01-27').log(0, 300).on('2027-02-01').log(0, 60).on('2027-02-02').outcome(260, '2027-01-31');
  story.decide('stop', 'grow', 'keep');
  expect(totalLogged(story.records.open)).toBe(300);
  expect(totalLogged(currentWeek(story.records, story.today))).toBe(60);
  story.confirm();
  expect(weekTime(story.records, story.records.open)).toMatchObject([
    { area: { status: 'stopped' }, plannedMin: 0, loggedMin: 60 },
    { plannedMin: 480 },
    { plannedMin: 120 },
  ]);

  for (const day of ['2027-02-07', '2027-02-14', '2027-02-21'])
    story.on(day).log(1, 400).outcome(300).review();

  // Away from 1 to 21 March, with one log on the road. One review is owed.
  story.on('2027-02-26').log(1, 200).outcome(400).on('2027-03-10').log(2, 30).on('2027-03-23').log(1, 15);
  story.review('test', 'grow');
  expect(openSpan(story)).toBe('2027-03-22 2027-03-28');
  expect(story.records.closed.at(-1)).toMatchObject({
    startDate: '2027-03-08',
    review: { plannedStart: '2027-03-22' },
  });
  const missed = story.records.closed.at(-2);
  expect([missed.startDate, missed.review, planOf(missed)]).toEqual(['2027-02-22', undefined, [480, 120]]);
  story.outcome(800);
  expect(comparisonText(readOutcome(story.records, story.records.open))).toBe('+400 since 28 Feb (4 weeks)');

  story.on('2027-03-28').review().on('2027-04-04').review();
  const calendar = recentSlots(allWeeks(story.records), 20).map(({ week }) => week && totalLogged(week));
  expect(calendar).toEqual([90, 120, 105, 300, 460, 400, 400, 200, undefined, 30, undefined, 15, 0, 0]);
});

test('a second confirm makes no second week', () => {
  const story = Story.setUp('2027-01-10').review();
  expect(story.try(confirmNextWeek).reason).toBe('This week has already been confirmed.');
  expect(allWeeks(story.records).map((week) => week.state)).toEqual(['closed', 'active']);
});

test('statuses change only at confirm, and some area must go on', () => {
  const story = Story.setUp('2027-01-10').decide('stop', 'stop', 'stop');
  expect(story.try(confirmNextWeek).reason).toMatch('Keep one, add one or bring one back');
  expect(story.records.areas.map((area) => area.status)).toEqual(['active', 'active', 'active']);
});

test('notes and outcomes dated after the week belong to the next one', () => {
  const story = Story.setUp('2027-01-04').outcome(5).on('2027-01-11').outcome(9);
  const { closed, open } = story
    .do(saveChangeNote, { date: '2027-01-11', text: 'New list' })
    .review().records;
  expect(closed[0]).toMatchObject({ changeNotes: [], outcomeEntries: [{ value: 5 }] });
  expect(open).toMatchObject({
    changeNotes: [{ weekId: open.id }],
    outcomeEntries: [{ value: 9, weekId: open.id }],
  });
});

test('a changed start day leaves the open week alone and adds one bridge', () => {
  const story = Story.setUp('2027-04-21').log(0, 30).changeGoal({ weekStartDay: 0 });
  expect(openSpan(story)).toBe('2027-04-19 2027-04-25');
  expect(openSpan(story.on('2027-04-26').review())).toBe('2027-04-26 2027-05-01');
  expect(reviewLineText(story.records, story.records.open, story.today)).toMatch('bridge week of 6 days');
  expect(openSpan(story.on('2027-05-01').review())).toBe('2027-05-02 2027-05-08');
});

describe('dates', () => {
  test('run from the week’s start to today, and stop at its end inside the review', () => {
    const story = Story.setUp('2027-01-06').on('2027-01-12');
    expect(recordableDays(story.records, story.today)).toEqual({ min: '2027-01-04', max: '2027-01-12' });
    expect(reviewableDays(story.records, story.today).max).toBe('2027-01-10');
    for (const date of ['2027-01-03', '2027-01-13'])
      expect(() => story.log(0, 15, date)).toThrow('from 4 Jan to today');
  });

  test('survive travel to the day before the week', () => {
    const story = Story.setUp('2027-03-15').log(0, 30).on('2027-03-14').log(0, 15);
    story.do(saveLog, { ...story.records.open.timeLogs[1], minutes: 45 });
    expect(story.records.open.timeLogs).toMatchObject([
      { date: '2027-03-14' },
      { date: '2027-03-15', minutes: 45 },
    ]);
  });

  test('of a weekly total cannot come before its week', () => {
    const story = Story.setUp('2027-01-08', { resetsWeekly: true }).review();
    expect(story.try(saveOutcome, { value: 3, date: '2027-01-08' }).reason).toMatch(
      'starts from zero on Monday 11 Jan',
    );
  });
});

test('a closed week allows only the deletion of a log, and keeps its evidence as written', () => {
  const story = Story.setUp('2027-01-10').log(0, 60).outcome(3).review();
  const [{ timeLogs, outcomeEntries, review }] = story.records.closed;
  expect(story.try(saveLog, { ...timeLogs[0], minutes: 5 }).reason).toMatch('closed');
  expect(story.try(deleteEntry, { list: 'outcomeEntries', item: outcomeEntries[0] }).reason).toMatch(
    'closed',
  );
  story.do(deleteEntry, { list: 'timeLogs', item: timeLogs[0] });
  expect(story.records.closed[0]).toMatchObject({ timeLogs: [], review });
  expect(review.evidenceText).toMatch('Cold outreach: 1h of 4h planned (25%), 100% of your time.');
});

test.each([0, 961, 1.5, NaN])('a log of %p minutes is refused', (minutes) => {
  expect(() => Story.setUp('2027-01-04').log(0, minutes)).toThrow('outside what can be recorded');
});

test('a week is active, then in review, then closed', () => {
  const story = Story.setUp('2027-01-10');
  const state = () => allWeeks(story.records)[0].state;
  expect([state(), story.decide() && state(), story.confirm() && state()]).toEqual([
    'active',
    'in_review',
    'closed',
  ]);
});

test('a chosen plan is saved with its source', () => {
  const { open } = Story.setUp('2027-01-10').decide().do(choosePlan, 'B').confirm().records;
  expect(open.allocations.map((row) => row.source)).toEqual(Array(3).fill('compareB'));
});
