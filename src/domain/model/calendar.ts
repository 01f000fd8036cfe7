import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Weekday } from './entities';

/** `yyyy-MM-dd` in the phone's calendar. Days are kept and compared as text, so travel cannot shift them. */
export type Day = string;
export type Span = { startDate: Day; endDate: Day };

export const DAYS_IN_WEEK = 7;
const SHORTEST_BRIDGE_DAYS = 4;

export const dayOf = (date: Date): Day => formatISO(date, { representation: 'date' });
export const dayOfInstant = (instant: string): Day => dayOf(new Date(instant));

// Noon exists on every day; midnight does not where clocks change at midnight.
export const noonOf = (day: Day): Date => parseISO(`${day}T12:00`);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(noonOf(day), days));
// A bare date parses as UTC, where every day is the same length.
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const lengthInDays = ({ startDate, endDate }: Span): number => daysBetween(startDate, endDate) + 1;
export const isBridge = (week: Span): boolean => lengthInDays(week) !== DAYS_IN_WEEK;

export function weekContaining(day: Day, weekStartDay: Weekday): Span {
  const startDate = dayOf(startOfWeek(noonOf(day), { weekStartsOn: weekStartDay }));
  return { startDate, endDate: shiftDay(startDate, DAYS_IN_WEEK - 1) };
}

/** The week that follows: seven days, or a bridge of 4 to 10 when the start day has changed. */
export function weekAfter(week: Span, weekStartDay: Weekday): Span {
  const startDate = shiftDay(week.endDate, 1);
  const next = { startDate, endDate: weekContaining(startDate, weekStartDay).endDate };
  return lengthInDays(next) < SHORTEST_BRIDGE_DAYS
    ? { startDate, endDate: shiftDay(next.endDate, DAYS_IN_WEEK) }
    : next;
}

/** The later of the week after `week` and the one holding `day`. */
export function laterWeekFor(day: Day, week: Span, weekStartDay: Weekday): Span {
  const next = weekAfter(week, weekStartDay);
  return day <= next.endDate ? next : weekContaining(day, weekStartDay);
}

/** 1 when `later` follows `earlier` directly, and one more for each missing week. */
export const weeksApart = (earlier: Span, later: Span): number =>
  1 + Math.round((daysBetween(earlier.endDate, later.startDate) - 1) / DAYS_IN_WEEK);

export const weekdayOf = (day: Day): Weekday => noonOf(day).getDay() as Weekday;

export const daysOf = (span: Span): Day[] =>
  Array.from({ length: lengthInDays(span) }, (_, index) => shiftDay(span.startDate, index));

/** To the nearest whole week, so that a bridge week counts as one. */
export const weeksBetween = (from: Day, to: Day): number => Math.round(daysBetween(from, to) / DAYS_IN_WEEK);

export const isDay = (text: string | undefined): text is Day =>
  /^\d{4}-\d\d-\d\d$/.test(text ?? '') && !Number.isNaN(noonOf(text ?? '').getTime());
