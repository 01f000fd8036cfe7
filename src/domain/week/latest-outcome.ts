import { exactChange } from '../model/arithmetic';
import type { Day } from '../model/calendar';
import type { OutcomeEntry } from '../model/entities';
import type { Records } from '../model/records';
import { currentWeek } from './open-weeks';
import { newestOutcome, reachesTarget, readOutcome, type OutcomeReading } from './outcome';
import { dueDayOf } from './review-day';

export type LatestOutcome = {
  entry?: OutcomeEntry;
  /** Set for this week's value once it can be compared with the one before. */
  reading?: OutcomeReading;
  /** A weekly total whose week is still running. */
  isPartial?: boolean;
  isTargetReached: boolean;
};

export function latestOutcome(records: Records, today: Day): LatestOutcome {
  const { goal } = records;
  const week = currentWeek(records, today);
  const entry = newestOutcome(records, today);
  if (!entry) return { isTargetReached: false };

  const isAtTarget = reachesTarget(goal, entry.value);
  if (entry.weekId !== week.id || entry.date < week.startDate)
    return { entry, isTargetReached: isAtTarget && !goal.resetsWeekly };
  // Part of a week's total cannot be set against a whole one, and it can still climb past a ceiling.
  if (goal.resetsWeekly && today < dueDayOf(goal, week)) {
    return { entry, isPartial: true, isTargetReached: isAtTarget && !goal.lowerIsBetter };
  }
  const reading = readOutcome(records, week, today);
  const start = reading.before || goal.resetsWeekly ? undefined : goal.baseline;
  const change = start === undefined ? reading.change : exactChange(start, entry.value);
  return { entry, reading: { ...reading, change }, isTargetReached: isAtTarget };
}
