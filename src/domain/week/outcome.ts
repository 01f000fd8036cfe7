import { exactChange } from '../model/arithmetic';
import { daysBetween, weeksApart, type Day } from '../model/calendar';
import type { Goal, OutcomeEntry, Week } from '../model/entities';
import { allWeeks, hasEntries, type Records, type WeekRecord } from '../model/records';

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

/**
 * The entry that is the week's value. None means "not recorded", never 0.
 * Given today, it passes over an entry more than a day ahead, which only a wrong clock can have made.
 */
export const outcomeOf = (week: WeekRecord, today?: Day): OutcomeEntry | undefined =>
  week.outcomeEntries.findLast(
    (entry) => !entry.formerMeasure && (!today || daysBetween(today, entry.date) <= 1),
  );

export type OutcomeReading = {
  value?: number;
  isFirstWeek: boolean;
  /** The nearest earlier week with a value. */
  before?: { value: number; endDate: Day; weeksAgo: number };
  change?: number;
};

/** The weeks with records before this one, back to where its measure began. */
export function earlierWithSameMeasure(records: Records, week: WeekRecord): WeekRecord[] {
  const { goal } = records;
  const earlier = allWeeks(records).filter(
    (other) => other.startDate < week.startDate && (other.state === 'closed' || hasEntries(other)),
  );
  const differs = (other: WeekRecord) =>
    hasCurrentMeasure(goal, week)
      ? !hasCurrentMeasure(goal, other)
      : other.measureName !== week.measureName || other.measureUnit !== week.measureUnit;
  return earlier.slice(earlier.findLastIndex(differs) + 1);
}

export function readOutcome(records: Records, week: WeekRecord, today?: Day): OutcomeReading {
  const value = outcomeOf(week, today)?.value;
  const earlier = earlierWithSameMeasure(records, week);
  const lastRecorded = earlier.findLast((other) => outcomeOf(other));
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
export function newestOutcome(records: Records, today: Day): OutcomeEntry | undefined {
  const week = measuredWeeks(records).findLast((other) => outcomeOf(other, today));
  return week && outcomeOf(week, today);
}

/** For a reviewed week with no value: one recorded in the days after it, which was often meant for it. */
export function outcomeJustAfter({ goal, open, otherOpen }: Records): OutcomeEntry | undefined {
  const next = otherOpen.find((week) => daysBetween(open.endDate, week.startDate) === 1);
  if (!next || outcomeOf(open) || hasCurrentMeasure(goal, next) !== hasCurrentMeasure(goal, open))
    return undefined;
  return next.outcomeEntries.find((entry) => !entry.formerMeasure);
}

export type Trend = 'better' | 'worse' | 'level';

export function trendOf(goal: Goal, change: number): Trend {
  if (change === 0) return 'level';
  return change < 0 === (goal.lowerIsBetter ?? false) ? 'better' : 'worse';
}

export const reachesTarget = (goal: Goal, value: number | undefined): boolean =>
  value !== undefined && goal.target !== undefined && trendOf(goal, value - goal.target) !== 'worse';

/** A weekly total of whole things, which can be counted one at a time. Money and percentages are not. */
export const isWeeklyCount = (goal: Goal, latestValue = 0): boolean =>
  !!goal.resetsWeekly && Number.isInteger(latestValue) && !/[%$€£¥₹₩]/.test(goal.measureUnit);
