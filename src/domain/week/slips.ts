import { minutesInDay } from 'date-fns/constants';

import { sumOf } from '../model/arithmetic';
import type { Day } from '../model/calendar';
import type { Goal } from '../model/entities';
import type { Records } from '../model/records';
import { findEntry } from './entries';
import { weekFor } from './open-weeks';
import { earlierWithSameMeasure, hasCurrentMeasure } from './outcome';
import { loggedOn } from './totals';

const WEEKS_COMPARED = 4;
// A digit too many or too few is a factor of about ten.
const SLIP_FACTOR = 5;
// Small counts multiply by chance: 1 meeting to 6 is no slip.
const LEAST_COUNT_GAP = 20;

type Typed = { id?: string; date: Day };

/** Closed weeks count too, since a record for one is checked before that week is reopened. */
const weeksHolding = (records: Records, date: Day) => [
  ...records.closed.filter((week) => week.startDate <= date && date <= week.endDate),
  weekFor(records, date),
];

/** The values that a new or edited outcome follows, oldest first: one for each recent week, from the baseline on. */
export function valuesBefore(records: Records, { id, date }: Typed): number[] {
  const { goal } = records;
  const week = weekFor(records, date);
  const values = [...earlierWithSameMeasure(records, week), week].flatMap(
    ({ outcomeEntries }) =>
      outcomeEntries.findLast((entry) => !entry.formerMeasure && entry.id !== id && entry.date <= date)
        ?.value ?? [],
  );
  const baseline = hasCurrentMeasure(goal, week) ? (goal.baseline ?? []) : [];
  return [baseline, values].flat().slice(-WEEKS_COMPARED);
}

/** Whether a value is far outside the recent ones, as 360 is among values near 36. */
export function isUnlikelyOutcome(goal: Goal, recent: number[], value: number): boolean {
  const size = Math.abs(value);
  const sizes = recent.map(Math.abs);
  const leastGap = recent.every(Number.isInteger) ? LEAST_COUNT_GAP : 0;
  const isFarAbove = (high: number, low: number) =>
    high >= SLIP_FACTOR * low && high - low >= leastGap && high > low;
  const largest = Math.max(0, ...sizes);
  // A weekly total starts low every week.
  return (
    (largest > 0 && isFarAbove(size, largest)) || (!goal.resetsWeekly && isFarAbove(sizes.at(-1) ?? 0, size))
  );
}

/** The day's total with this log, if it is the one that takes the day over 24 hours. */
export function overfullDay(
  records: Records,
  { id, date, minutes }: Typed & { minutes: number },
): number | undefined {
  const beforeMin = sumOf(weeksHolding(records, date), (week) => loggedOn(week, date));
  const edited = id === undefined ? undefined : findEntry(records, 'timeLogs', id);
  const afterMin = beforeMin + minutes - (edited?.date === date ? edited.minutes : 0);
  return beforeMin <= minutesInDay && afterMin > minutesInDay ? afterMin : undefined;
}
