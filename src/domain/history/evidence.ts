import { exactChange } from '../model/arithmetic';
import { dayOfInstant, daysBetween, isBridge } from '../model/calendar';
import type { FocusArea, Goal } from '../model/entities';
import { memoize } from '../model/memoize';
import { activeAreas, type Records, type WeekRecord } from '../model/records';
import { hasCurrentMeasure, outcomeOf } from '../week/outcome';
import { areaTime, tookPart, totalLogged, type AreaTime } from '../week/totals';
import { pearson } from './correlation';

export const MIN_CLOSED_WEEKS = 4;
const CLEAR_R = 0.3;

export type Pair = { week: WeekRecord; minutes: number; change: number };
export type Pattern = { label: 'together' | 'opposite' | 'unclear'; r: number | null; pairs: Pair[] };

export type AreaEvidence = AreaTime & {
  /** Logged over planned. Absent when nothing was planned. */
  ofPlan?: number;
  /** Its part of all time logged. Absent when none was. */
  share?: number;
  pattern?: Pattern;
};

export const comparableWeeks = ({ goal, closed }: Pick<Records, 'goal' | 'closed'>): WeekRecord[] =>
  closed.filter((week) => hasCurrentMeasure(goal, week));

function startingValue(goal: Goal, week: WeekRecord, previous: WeekRecord | undefined): number | undefined {
  if (goal.resetsWeekly) return 0;
  if (!previous) return goal.baseline;
  return daysBetween(previous.endDate, week.startDate) === 1 ? outcomeOf(previous)?.value : undefined;
}

const weeklyChanges = (goal: Goal, weeks: WeekRecord[]) =>
  weeks.flatMap((week, index) => {
    const [from, to] = [startingValue(goal, week, weeks[index - 1]), outcomeOf(week)?.value];
    return from === undefined || to === undefined || isBridge(week)
      ? []
      : { week, change: exactChange(from, to) };
  });

function firstWeekOf(area: FocusArea, closed: WeekRecord[]): WeekRecord | undefined {
  // An area added during a late review takes part in a week that was already over.
  const createdOn = dayOfInstant(area.createdAt);
  return closed.find(
    (week) => tookPart(week, area) && (createdOn <= week.endDate || areaTime(week, area).loggedMin > 0),
  );
}

function patternOf(pairs: Pair[]): Pattern {
  const r = pearson(
    pairs.map((pair) => pair.minutes),
    pairs.map((pair) => pair.change),
  );
  // Rounded, so that an r of exactly 0.3 does not fall either way by a float's last digit.
  if (r === null || Math.abs(Number(r.toFixed(10))) < CLEAR_R) return { label: 'unclear', r, pairs };
  return { label: r > 0 ? 'together' : 'opposite', r, pairs };
}

// A pattern rests on closed weeks alone, so it is worked out once however the open week changes.
const patternsIn = memoize((closed: WeekRecord[]) =>
  memoize((goal: Goal) => {
    const weeks = comparableWeeks({ goal, closed });
    const changes = weeklyChanges(goal, weeks);
    return memoize((area: FocusArea) => {
      if (weeks.length < MIN_CLOSED_WEEKS) return undefined;
      const firstWeek = firstWeekOf(area, closed);
      const pairs = changes
        .filter(({ week }) => firstWeek && week.startDate >= firstWeek.startDate)
        .map(({ week, change }) => ({ week, change, minutes: areaTime(week, area).loggedMin }));
      return patternOf(pairs);
    });
  }),
);

/** What the records show for each active area in the open week. */
export function evidenceFor(records: Records): AreaEvidence[] {
  const patternFor = patternsIn(records.closed)(records.goal);
  const weekMin = totalLogged(records.open);
  return activeAreas(records).map((area) => {
    const time = areaTime(records.open, area);
    return {
      ...time,
      ofPlan: time.plannedMin > 0 ? time.loggedMin / time.plannedMin : undefined,
      share: weekMin > 0 ? time.loggedMin / weekMin : undefined,
      pattern: patternFor(area),
    };
  });
}
