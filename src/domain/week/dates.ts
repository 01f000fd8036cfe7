import { dayOfInstant, daysBetween, earlierDay, type Day, type Span } from '../model/calendar';
import type { Week } from '../model/entities';
import type { Records, WeekRecord } from '../model/records';
import { firstOpenWeek } from './open-weeks';

export type DayRange = { min: Day; max: Day };

const FAR_AHEAD_DAYS = 10;

const openedOn = (week: Week): Day => (week.confirmedAt ? dayOfInstant(week.confirmedAt) : week.startDate);

export const hasBegun = (week: Span, today: Day): boolean => today >= week.startDate;

/** Further than an early review would open: a sign of trial reviews or a wrong clock. */
export const isFarAhead = (week: Span, today: Day): boolean =>
  daysBetween(today, week.startDate) > FAR_AHEAD_DAYS;

/** The days that a new record may carry. Until the first open week begins, those since it opened count toward it. */
export function recordableDays(records: Records, today: Day): DayRange {
  const first = firstOpenWeek(records);
  return { min: hasBegun(first, today) ? first.startDate : earlierDay(openedOn(first), today), max: today };
}

/** Inside the review, dates stay within the week reviewed. */
export function reviewableDays(records: Records, today: Day): DayRange {
  const { open } = records;
  return hasBegun(open, today)
    ? { min: open.startDate, max: earlierDay(open.endDate, today) }
    : recordableDays(records, today);
}

/** The day on which a first week was started part-way, if this is one. */
export function lateStart({ closed }: Records, week: WeekRecord): Day | undefined {
  const opened = openedOn(week);
  return closed.length === 0 && opened > week.startDate && opened <= week.endDate ? opened : undefined;
}
