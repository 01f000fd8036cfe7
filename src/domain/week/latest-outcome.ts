import { dayText } from '../format/days';
import { amountText } from '../format/numbers';
import type { Day } from '../model/calendar';
import type { Records } from '../model/records';
import { isReviewDue } from './dates';
import { chipText, newestOutcome, outcomeOf, reachesTarget, readOutcome } from './outcome';

export type LatestOutcome = { label: string; change?: number; isTargetReached: boolean };

/** This week's value comes with its change, and any other with its date. */
export function latestOutcome(records: Records, today: Day): LatestOutcome {
  const { goal, open } = records;
  const entry = newestOutcome(records);
  if (!entry) return { label: 'No outcome yet', isTargetReached: false };

  const amount = amountText(entry.value, goal.measureUnit);
  const isAtTarget = reachesTarget(goal, entry.value);
  if (entry !== outcomeOf(open)) {
    return { label: `${amount} · ${dayText(entry.date)}`, isTargetReached: isAtTarget && !goal.resetsWeekly };
  }
  // Part of a week's total cannot be set against a whole one, and it can still climb past a ceiling.
  if (goal.resetsWeekly && !isReviewDue(open, today)) {
    return { label: `${amount} so far`, isTargetReached: isAtTarget && !goal.lowerIsBetter };
  }
  const reading = readOutcome(records, open);
  return {
    label: chipText(entry.value, goal.measureUnit, reading),
    change: reading.change,
    isTargetReached: isAtTarget,
  };
}
