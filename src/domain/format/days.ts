import { shiftDay, weekdayOf, type Day, type Span } from '../model/calendar';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

// The app is in English only, and date-fns's `format` would load twenty modules at launch for these names.
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const dayText = (day: Day): string =>
  `${Number(day.slice(8))} ${MONTH_NAMES[Number(day.slice(5, 7)) - 1]}`;

export const fullDayText = (day: Day): string => `${dayText(day)} ${day.slice(0, 4)}`;

export const weekdayText = (day: Day): string => WEEKDAY_NAMES[weekdayOf(day)].slice(0, 3);

export const namedDayText = (day: Day): string => `${WEEKDAY_NAMES[weekdayOf(day)]} ${dayText(day)}`;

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
