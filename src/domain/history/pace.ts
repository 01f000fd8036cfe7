import { exactChange } from '../model/arithmetic';
import {
  dayOfInstant,
  DAYS_IN_WEEK,
  daysBetween,
  earlierDay,
  shiftDay,
  weeksBetween,
  type Day,
} from '../model/calendar';
import type { Records } from '../model/records';
import { measuredWeeks, newestOutcome, outcomeOf, reachesTarget, type OutcomeReading } from '../week/outcome';
import { isDue } from '../week/review-day';

const RECENT_WEEKS = 4;

export type Pace =
  | { kind: 'reached'; target: number }
  | { kind: 'weekly'; metCount: number; weekCount: number; passedDate?: Day }
  | {
      kind: 'running';
      left: number;
      /** Set while the target's date is ahead. */
      neededPerWeek?: number;
      /** The mean weekly change of late. It is positive toward the target, whichever way that lies. */
      latelyPerWeek?: number;
      passedDate?: Day;
    };

/** Each week's value, oldest first. A week still under way would understate its change, so it is left out. */
const weekValues = (records: Records, today: Day) =>
  measuredWeeks(records)
    .filter((week) => week.outcomeEntries.length > 0)
    .slice(-2 * RECENT_WEEKS)
    .flatMap((week) => {
      const entry = outcomeOf(week, today);
      return entry &&
        (week.state === 'closed' || week.state === 'in_review' || isDue(records.goal, week, today))
        ? { endDate: week.endDate, value: entry.value }
        : [];
    });

const isRecent = (endDate: Day, today: Day) => daysBetween(endDate, today) <= RECENT_WEEKS * DAYS_IN_WEEK;

/** The baseline dates from when it was set, and at the latest from the eve of the first week with a value. */
function baselineValue(records: Records) {
  const { baseline, measureSince, createdAt } = records.goal;
  const first = measuredWeeks(records).find((week) => outcomeOf(week));
  if (!first || baseline === undefined) return [];
  const endDate = earlierDay(measureSince ?? dayOfInstant(createdAt), shiftDay(first.startDate, -1));
  return [{ endDate, value: baseline }];
}

function meanWeeklyChange(records: Records, today: Day): number | undefined {
  const values = [...baselineValue(records), ...weekValues(records, today)].slice(-RECENT_WEEKS - 1);
  const to = values.pop();
  if (!to || !isRecent(to.endDate, today)) return undefined;
  const from = values.find(({ endDate }) => isRecent(endDate, to.endDate)) ?? values.at(-1);
  return from && exactChange(from.value, to.value) / weeksBetween(from.endDate, to.endDate);
}

/** Arithmetic on the target and the values so far, never a forecast. There is none without both. */
export function paceOf(records: Records, today: Day): Pace | undefined {
  const { goal } = records;
  const { target, targetDate } = goal;
  if (target === undefined) return undefined;
  const passedDate = targetDate && targetDate < today ? targetDate : undefined;

  if (goal.resetsWeekly) {
    const recent = weekValues(records, today).slice(-RECENT_WEEKS);
    const metCount = recent.filter(({ value }) => reachesTarget(goal, value)).length;
    return recent.length > 0 ? { kind: 'weekly', metCount, weekCount: recent.length, passedDate } : undefined;
  }

  const newest = newestOutcome(records, today);
  const value = newest?.value ?? goal.baseline;
  if (value === undefined) return undefined;
  if (reachesTarget(goal, value)) return newest && { kind: 'reached', target };
  const left = Math.abs(exactChange(value, target));
  const change = meanWeeklyChange(records, today);
  return {
    kind: 'running',
    left,
    neededPerWeek:
      targetDate && !passedDate
        ? left / Math.max(1, daysBetween(today, targetDate) / DAYS_IN_WEEK)
        : undefined,
    latelyPerWeek: change && (goal.lowerIsBetter ? -change : change),
    passedDate,
  };
}

/** A change in the right direction that is still less than the target's date needs. */
export const isBehindPace = (pace: Pace | undefined, { change = 0, before }: OutcomeReading): boolean =>
  pace?.kind === 'running' && Math.abs(change) / (before?.weeksAgo ?? 1) < (pace.neededPerWeek ?? 0);
