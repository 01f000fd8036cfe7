import { DAYS_IN_WEEK, earlierDay, laterDay, shiftDay, type Day, type Span } from '../model/calendar';
import type { Goal } from '../model/entities';
import type { Records, WeekRecord } from '../model/records';
import { hasBegun } from './dates';
import { weekFor } from './open-weeks';

export const reviewDayOf = (goal: Goal, week: Span): Day => shiftDay(week.endDate, goal.reviewDayOffset ?? 0);

/** The earlier of a week's review day and its last day. */
export const dueDayOf = (goal: Goal, week: Span): Day => earlierDay(reviewDayOf(goal, week), week.endDate);

/** A week with no log and no outcome owes no review. */
export const isDue = (goal: Goal, week: WeekRecord, today: Day): boolean =>
  week.timeLogs.length + week.outcomeEntries.length > 0 && today >= dueDayOf(goal, week);

/** The week that the review under way plans. It is never one that is all but over, and one not begun is laid out afresh. */
export function weekToPlan(records: Records, today: Day): WeekRecord {
  const soFar = { ...records, otherOpen: records.otherOpen.filter((week) => hasBegun(week, today)) };
  const next = weekFor(soFar, laterDay(today, shiftDay(records.open.endDate, 1)));
  return today >= dueDayOf(records.goal, next) ? weekFor(soFar, shiftDay(next.endDate, 1)) : next;
}

/** The next review days from today on. A week that has been reviewed has none. */
export function comingReviewDays(records: Records, today: Day, count: number): Day[] {
  const days: Day[] = [];
  // A review day can fall after its week, so last week's may still be ahead.
  let week = weekFor(records, shiftDay(today, -DAYS_IN_WEEK));
  while (days.length < count) {
    const day = reviewDayOf(records.goal, week);
    if (day >= today) days.push(day);
    week = weekFor(records, shiftDay(week.endDate, 1));
  }
  return days;
}
