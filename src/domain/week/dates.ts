import { dayOfInstant, earlierDay, laterWeekFor, type Day, type Span } from '../model/calendar';
import type { Week } from '../model/entities';
import type { Records } from '../model/records';

export type DayRange = { min: Day; max: Day };

export const openedOn = (week: Week): Day =>
  week.confirmedAt ? dayOfInstant(week.confirmedAt) : week.startDate;

export const hasBegun = (week: Span, today: Day): boolean => today >= week.startDate;
export const isReviewDue = (week: Span, today: Day): boolean => today >= week.endDate;

/** The days that a new record may carry. Today is always among them, wherever travel has put it. */
export const recordableDays = (week: Week, today: Day): DayRange => ({
  min: earlierDay(earlierDay(week.startDate, openedOn(week)), today),
  max: today,
});

/** Inside the review, dates stop at the week's end, so that the record belongs to the week reviewed. */
export const reviewableDays = (week: Week, today: Day): DayRange => ({
  ...recordableDays(week, today),
  max: earlierDay(week.endDate, today),
});

export const nextWeekSpan = ({ goal, open }: Records, today: Day): Span =>
  laterWeekFor(today, open, goal.weekStartDay);
