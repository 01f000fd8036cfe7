import { namedDayText } from '../format/days';
import { countText } from '../format/numbers';
import {
  dayOfInstant,
  daysBetween,
  earlierDay,
  isBridge,
  lengthInDays,
  type Day,
  type Span,
} from '../model/calendar';
import type { Week } from '../model/entities';
import type { Records } from '../model/records';

export type DayRange = { min: Day; max: Day };

const openedOn = (week: Week): Day => (week.confirmedAt ? dayOfInstant(week.confirmedAt) : week.startDate);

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

/** "4 days left", counting today. */
export function timingText(week: Span, today: Day): string {
  const untilStart = daysBetween(today, week.startDate);
  if (untilStart > 0) return untilStart === 1 ? 'Starts tomorrow' : `Starts in ${untilStart} days`;
  const untilEnd = daysBetween(today, week.endDate);
  if (untilEnd < 0) return untilEnd === -1 ? 'Ended yesterday' : `Ended ${countText(-untilEnd, 'day')} ago`;
  return untilEnd === 0 ? 'Last day' : `${untilEnd + 1} days left`;
}

export const bridgeNote = (week: Span): string | undefined =>
  isBridge(week) ? `A bridge week of ${lengthInDays(week)} days, leading to your new start day.` : undefined;

/** Why the open week's plan may not suit the days it had: it is a bridge, or was started part-way. */
export function shortWeekNote({ closed, open }: Records): string | undefined {
  const opened = openedOn(open);
  if (closed.length > 0 || opened <= open.startDate || opened > open.endDate) return bridgeNote(open);
  const days = lengthInDays({ startDate: opened, endDate: open.endDate });
  return `You started on ${namedDayText(opened)}: ${days} of ${lengthInDays(open)} days. You can fill in earlier days.`;
}

/** What is unusual about the open week today, if anything. */
export function calendarNote(records: Records, today: Day): string | undefined {
  const { startDate, endDate } = records.open;
  if (today > endDate)
    return `This week ended on ${namedDayText(endDate)}. What you record now moves on when you finish its review.`;
  const early =
    today < startDate &&
    `This week starts on ${namedDayText(startDate)}. What you record before then counts toward it.`;
  return [early, shortWeekNote(records)].filter(Boolean).join(' ') || undefined;
}
