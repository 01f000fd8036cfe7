import { exactChange } from '../model/arithmetic';
import { weeksApart, type Day } from '../model/calendar';
import type { Goal, OutcomeEntry, Week } from '../model/entities';
import { allWeeks, type Records, type WeekRecord } from '../model/records';
import { isLate } from './totals';

export const hasCurrentMeasure = (goal: Goal, week: Week): boolean =>
  week.endDate >= (goal.measureSince ?? '');

export function measureOf(goal: Goal, week: Week): Pick<Goal, 'measureName' | 'measureUnit'> {
  const own = hasCurrentMeasure(goal, week) ? goal : week;
  return {
    measureName: own.measureName ?? goal.measureName,
    measureUnit: own.measureUnit ?? goal.measureUnit,
  };
}

/** The weeks that changes, charts and evidence may reach. */
export const measuredWeeks = (records: Records): WeekRecord[] =>
  allWeeks(records).filter((week) => hasCurrentMeasure(records.goal, week));

/** The entry that is the week's value. None means "not recorded", never 0. */
export const outcomeOf = (week: WeekRecord): OutcomeEntry | undefined =>
  week.outcomeEntries.findLast((entry) => !entry.formerMeasure && !isLate(week, entry));

export type OutcomeReading = {
  value?: number;
  isFirstWeek: boolean;
  /** The nearest earlier week with a value. */
  before?: { value: number; endDate: Day; weeksAgo: number };
  change?: number;
};

function earlierWithSameMeasure({ goal, closed }: Records, week: WeekRecord): WeekRecord[] {
  const earlier = closed.filter(({ startDate }) => startDate < week.startDate);
  const differs = (other: WeekRecord) =>
    hasCurrentMeasure(goal, week)
      ? !hasCurrentMeasure(goal, other)
      : other.measureName !== week.measureName || other.measureUnit !== week.measureUnit;
  return earlier.slice(earlier.findLastIndex(differs) + 1);
}

export function readOutcome(records: Records, week: WeekRecord): OutcomeReading {
  const value = outcomeOf(week)?.value;
  const earlier = earlierWithSameMeasure(records, week);
  const lastRecorded = earlier.findLast(outcomeOf);
  const last = lastRecorded && outcomeOf(lastRecorded);
  if (!last) return { value, isFirstWeek: earlier.length === 0 };
  return {
    value,
    isFirstWeek: false,
    before: { value: last.value, endDate: lastRecorded.endDate, weeksAgo: weeksApart(lastRecorded, week) },
    change: value === undefined ? undefined : exactChange(last.value, value),
  };
}

/** The newest value of the current measure, whichever week it is in. */
export function newestOutcome(records: Records): OutcomeEntry | undefined {
  const newestIn = (week: WeekRecord) => week.outcomeEntries.findLast((entry) => !entry.formerMeasure);
  const week = measuredWeeks(records).findLast(newestIn);
  return week && newestIn(week);
}

export type Trend = 'better' | 'worse' | 'level';

export function trendOf(goal: Goal, change: number): Trend {
  if (change === 0) return 'level';
  return change < 0 === (goal.lowerIsBetter ?? false) ? 'better' : 'worse';
}

export const reachesTarget = (goal: Goal, value: number | undefined): boolean =>
  value !== undefined && goal.target !== undefined && trendOf(goal, value - goal.target) !== 'worse';
