import { namedDayText, spanText, WEEKDAY_NAMES } from '../format/days';
import { timeText } from '../format/durations';
import { listText } from '../format/text';
import { daysBetween, isBridge, lengthInDays, weekdayOf, type Day, type Span } from '../model/calendar';
import { hasEntries, type Records, type WeekRecord } from '../model/records';
import { hasAnswers } from '../review/start';
import { hasBegun, lateStart } from '../week/dates';
import { isDue, reviewDayOf, weekToPlan } from '../week/review-day';
import type { AreaTime } from '../week/totals';

/** "45m left" while the week runs, "45m under" when looking back. */
export function againstPlanText({ plannedMin, loggedMin }: AreaTime, short: 'left' | 'under'): string {
  if (plannedMin === 0) return 'Unplanned';
  if (loggedMin === 0 && short === 'under') return 'No time logged';
  if (loggedMin === plannedMin) return 'As planned';
  return `${timeText(Math.abs(plannedMin - loggedMin))} ${loggedMin > plannedMin ? 'over' : short}`;
}

/** "4 days left", counting today. */
export function timingText(week: Span, today: Day): string {
  const untilStart = daysBetween(today, week.startDate);
  if (untilStart > 0) return untilStart === 1 ? 'Starts tomorrow' : `Starts in ${untilStart} days`;
  const untilEnd = daysBetween(today, week.endDate);
  return untilEnd === 0 ? 'Last day' : `${untilEnd + 1} days left`;
}

export const bridgeNote = (week: Span): string | undefined =>
  isBridge(week) ? `A bridge week of ${lengthInDays(week)} days, leading to your new start day.` : undefined;

/** Why a week's plan may not suit the days it had: it is a bridge, or was started part-way. */
export function partWeekNote(records: Records, week: WeekRecord): string | undefined {
  const startDate = lateStart(records, week);
  if (!startDate) return bridgeNote(week);
  return `You started on ${WEEKDAY_NAMES[weekdayOf(startDate)]}, with ${lengthInDays({ ...week, startDate })} of ${lengthInDays(week)} days left.`;
}

/** The words beside Start review: the review that waits, or else what is unusual about this week. */
export function reviewLineText(records: Records, week: WeekRecord, today: Day): string {
  const { goal } = records;
  if (hasAnswers(week))
    return `${spanText(week, today)} is ${week.review?.reopenedAt ? 'reopened' : 'in review'}`;
  if (isDue(goal, week, today)) return `${spanText(week, today)} is ready`;
  if (!hasBegun(week, today))
    return `Time you log now counts toward this ${isBridge(week) ? 'bridge week' : 'week'}.`;
  const reviewDay = reviewDayOf(goal, week);
  if (reviewDay <= today) return 'Nothing to review yet';
  return (
    partWeekNote(records, week) ??
    `Review on ${reviewDay > week.endDate ? namedDayText(reviewDay) : WEEKDAY_NAMES[weekdayOf(reviewDay)]}`
  );
}

/** What the user should know of the calendar before confirming. */
export function confirmNotes(records: Records, today: Day): string[] {
  const { open, otherOpen } = records;
  const next = weekToPlan(records, today);
  const skipped = otherOpen.filter(
    (week) => week.startDate < open.startDate && (hasEntries(week) || hasAnswers(week)),
  );
  const names =
    skipped.length > 2
      ? `${skipped.length} earlier weeks`
      : listText(skipped.map((week) => spanText(week, today)));
  return [
    daysBetween(today, next.startDate) > 1 &&
      `The new week starts on ${namedDayText(next.startDate)}. Time you log before then counts toward it.`,
    skipped.length > 0 &&
      `${names} will close without a review. The records stay${skipped.some(hasAnswers) ? ', but your answers there do not' : ''}.`,
  ].filter((note) => typeof note === 'string');
}
