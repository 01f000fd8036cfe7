import { sumOf } from '../model/arithmetic';
import type { Day } from '../model/calendar';
import type { ChangeNote, Check, FocusArea, Goal, ReviewArea } from '../model/entities';
import { allWeeks, rowFor, type Records, type WeekRecord } from '../model/records';
import { hasBegun } from '../week/dates';
import { isDue } from '../week/review-day';
import { areaTime, loggedIn, timeAcross, tookPart, usualPlanned, type AreaTime } from '../week/totals';
import { hasAction } from './actions';
import { testsOf } from './tests';

export type AreaWeek = AreaTime & { week: WeekRecord; verdict?: ReviewArea; notes: ChangeNote[] };

export const verdictIn = (week: WeekRecord, area: FocusArea): ReviewArea | undefined =>
  week.state === 'closed' ? rowFor(week.review?.perAreaJson, area.id) : undefined;

export const areaWeek = (week: WeekRecord, area: FocusArea): AreaWeek => ({
  ...areaTime(week, area),
  week,
  verdict: verdictIn(week, area),
  notes: week.changeNotes.filter((note) => note.areaId === area.id),
});

/** The weeks in which the area has anything to show, newest first. */
export const weeksOfArea = (records: Records, area: FocusArea): WeekRecord[] =>
  allWeeks(records)
    .filter((week) => tookPart(week, area) || week.changeNotes.some((note) => note.areaId === area.id))
    .reverse();

export type WeekStanding = 'coming' | 'current' | 'waiting' | 'unreviewed';

/** Why a week has no decision. One that ended with nothing logged waits for none. */
export function standingOf(goal: Goal, week: WeekRecord, today: Day): WeekStanding {
  if (week.state === 'closed') return 'unreviewed';
  if (!hasBegun(week, today)) return 'coming';
  if (today <= week.endDate) return 'current';
  return week.review || isDue(goal, week, today) ? 'waiting' : 'unreviewed';
}

export type VerdictTally = ReturnType<typeof tallyVerdicts>;

/** What the reviews of these weeks said of an area. Mean impact is to one decimal. */
export function tallyVerdicts(weeks: WeekRecord[], area: FocusArea) {
  const verdicts = weeks.map((week) => verdictIn(week, area)).filter((verdict) => verdict !== undefined);
  const checked = (check: Check) => verdicts.filter((verdict) => verdict.hypothesisCheck === check).length;
  // An action that was carried over to the next review is still one action.
  const actions = verdicts.filter(
    (verdict, index) =>
      hasAction(verdict) && (verdict.actionDone || verdict.action !== verdicts[index + 1]?.action),
  );
  return {
    /** Oldest first. */
    decisions: verdicts.map((verdict) => verdict.decision),
    meanImpact:
      verdicts.length > 0
        ? Math.round((10 * sumOf(verdicts, (verdict) => verdict.impact)) / verdicts.length) / 10
        : undefined,
    judgedCount: verdicts.length - checked('too_early'),
    heldCount: checked('held'),
    partlyCount: checked('partly'),
    actionCount: actions.length,
    doneCount: actions.filter((verdict) => verdict.actionDone).length,
  };
}

export type StopEffect = { freedMin: number; gains: { area: FocusArea; minutes: number }[] };

/** The time that a stopped area had, and the areas that got more in the first plan without it. */
function stopEffect(records: Records, stopped: FocusArea): StopEffect | undefined {
  const planned = (week: WeekRecord, { id }: FocusArea) => usualPlanned(rowFor(week.allocations, id));
  const before = records.closed.findLast((week) => verdictIn(week, stopped)?.decision === 'stop');
  const after =
    before &&
    allWeeks(records).find((week) => week.startDate > before.startDate && planned(week, stopped) === 0);
  if (!before || !after || planned(before, stopped) === 0) return undefined;
  const gains = records.areas.map((area) => ({
    area,
    minutes: planned(after, area) - planned(before, area),
  }));
  return { freedMin: planned(before, stopped), gains: gains.filter(({ minutes }) => minutes > 0) };
}

export type AreaSummary = ReturnType<typeof areaSummary>;

export function areaSummary(records: Records, area: FocusArea, today: Day) {
  const weeks = weeksOfArea(records, area).reverse();
  return {
    ...tallyVerdicts(weeks, area),
    totalMin: timeAcross(weeks, area),
    // Time logged after an early review counts toward the coming week, which is then under way.
    weekCount: weeks.filter((week) => hasBegun(week, today) || loggedIn(week, area) > 0).length,
    tests: testsOf(records, area.id),
    stop: area.status === 'stopped' ? stopEffect(records, area) : undefined,
  };
}
