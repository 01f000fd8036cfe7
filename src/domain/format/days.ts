import { format } from 'date-fns/format';

import { noonOf, shiftDay, type Day, type Span } from '../model/calendar';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const dayText = (day: Day): string => format(noonOf(day), 'd MMM');

export const fullDayText = (day: Day): string => format(noonOf(day), 'd MMM yyyy');

export const weekdayText = (day: Day): string => format(noonOf(day), 'EEE');

export const namedDayText = (day: Day): string => format(noonOf(day), 'EEEE d MMM');

/** "Today · Sunday 14 Feb". */
export function dayHeading(day: Day, today: Day): string {
  if (day === today) return `Today · ${namedDayText(day)}`;
  return day === shiftDay(today, -1) ? `Yesterday · ${namedDayText(day)}` : namedDayText(day);
}

/** "8–14 Feb" or "28 Dec – 3 Jan". Given today, a week of another year names its year. */
export function spanText({ startDate, endDate }: Span, today: Day = endDate): string {
  const end = endDate.slice(0, 4) === today.slice(0, 4) ? dayText(endDate) : fullDayText(endDate);
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${Number(startDate.slice(8))}–${end}`
    : `${dayText(startDate)} – ${end}`;
}
