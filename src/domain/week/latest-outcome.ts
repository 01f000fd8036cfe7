import type { Day } from '../model/calendar';
import type { OutcomeEntry } from '../model/entities';
import type { Records } from '../model/records';
import { isReviewDue } from './dates';
import { newestOutcome, outcomeOf, reachesTarget, readOutcome, type OutcomeReading } from './outcome';

export type LatestOutcome = {
  entry?: OutcomeEntry;
  /** Set for this week's value once it can be compared with the one before. */
  reading?: OutcomeReading;
  /** A weekly total whose week is still running. */
  isPartial?: boolean;
  isTargetReached: boolean;
};

export function latestOutcome(records: Records, today: Day): LatestOutcome {
  const { goal, open } = records;
  const entry = newestOutcome(records);
  if (!entry) return { isTargetReached: false };

  const isAtTarget = reachesTarget(goal, entry.value);
  if (entry !== outcomeOf(open)) return { entry, isTargetReached: isAtTarget && !goal.resetsWeekly };
  // Part of a week's total cannot be set against a whole one, and it can still climb past a ceiling.
  if (goal.resetsWeekly && !isReviewDue(open, today)) {
    return { entry, isPartial: true, isTargetReached: isAtTarget && !goal.lowerIsBetter };
  }
  return { entry, reading: readOutcome(records, open), isTargetReached: isAtTarget };
}
