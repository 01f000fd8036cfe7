import { dayText, namedDayText } from '../format/days';
import { timeText } from '../format/durations';
import { countText } from '../format/numbers';
import { daysBetween, isBridge, lengthInDays, type Day, type Span } from '../model/calendar';
import type { Records } from '../model/records';
import { hasBegun, nextWeekSpan, openedOn } from '../week/dates';
import { entriesOf } from '../week/entries';
import { isLate, type AreaTime } from '../week/totals';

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

/** What the user should know of the calendar before confirming. */
export function confirmNotes(records: Records, today: Day): string[] {
  const { open } = records;
  const next = nextWeekSpan(records, today);
  const late = entriesOf(open).filter(({ item }) => isLate(open, item));
  const destination = late.every(({ item }) => item.date >= next.startDate)
    ? 'the new week'
    : 'the weeks they are dated in';
  return [
    !hasBegun(next, today) &&
      `The new week opens now and starts on ${namedDayText(next.startDate)}. What you record before then counts toward it.`,
    late.length > 0 &&
      `${countText(late.length, 'record')} dated after ${dayText(open.endDate)} will move to ${destination}.`,
    bridgeNote(next),
  ].filter((note) => typeof note === 'string');
}
