import { format } from 'date-fns/format';
import pluralize from 'pluralize';

import { clamp } from './arithmetic';
import { noonOf, shiftDay, type Day, type Span } from './calendar';
import type { Check, Decision, Impact, Verdict } from './entities';

export const DECISION_WORDS: Record<Decision, string> = {
  stop: 'Stop',
  keep: 'Keep',
  test: 'Test',
  grow: 'Grow',
};

export const CHECK_WORDS: Record<Check, string> = {
  held: 'Held',
  partly: 'Partly',
  not_held: 'Not held',
  too_early: 'Too early',
};

export const IMPACT_WORDS: Record<Impact, string> = {
  1: 'None',
  2: 'A little',
  3: 'Some',
  4: 'Quite a bit',
  5: 'A lot',
};

export const verdictText = ({
  impact,
  hypothesisCheck,
}: Pick<Verdict, 'impact' | 'hypothesisCheck'>): string =>
  `Impact ${impact} · ${CHECK_WORDS[hypothesisCheck]}`;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const grouped = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 15 });
const ungrouped = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 15, useGrouping: false });

/** The locale that numbers are written in, and so the one to read typed numbers by. */
export const NUMBER_LOCALE = grouped.resolvedOptions().locale;

// Adding 0 turns -0 into 0.
export const numberText = (value: number): string => grouped.format(value + 0);
export const editableNumber = (value: number | undefined): string =>
  value === undefined ? '' : ungrouped.format(value + 0);

/** Short enough for a chart: 1,377,696 is "1.38M". Hermes has no compact notation on iOS. */
export function briefNumber(value: number): string {
  const exact = numberText(value);
  if (exact.length <= 6) return exact;
  const thousands = clamp(Math.floor(Math.log10(Math.abs(value)) / 3), { min: 0, max: 4 });
  return `${numberText(Number((value / 1000 ** thousands).toPrecision(3)))}${['', 'k', 'M', 'B', 'T'][thousands]}`;
}

/** "1 week", "3 weeks". */
export const counted = (count: number, noun: string): string =>
  `${numberText(count)} ${pluralize(noun, count)}`;

export function signed(value: number, write: (size: number) => string = numberText): string {
  if (value === 0) return write(0);
  return `${value > 0 ? '+' : '−'}${write(Math.abs(value))}`;
}

export const percentText = (fraction: number): string => `${Math.round(fraction * 100)}%`;

/** The user's words, fenced off if they run right to left, which would reorder the sentence around them. */
export const inSentence = (words: string): string =>
  /[\u0590-\u08ff]/.test(words) ? `\u200e\u2068${words}\u2069\u200e` : words;

/** A value in the user's own unit: "9 meetings", "$1,200", "12%". */
export function amountText(value: number, unit: string): string {
  if (/^[$€£¥₹₩]$/.test(unit)) {
    // Money has two decimals or none.
    const money = numberText(Math.abs(value)).replace(/[.,]\d$/, '$&0');
    return `${value < 0 ? '-' : ''}${unit}${money}`;
  }
  if (unit === '' || unit === '%') return `${numberText(value)}${unit}`;
  // Short units such as "ms" or "fps" only look like plurals.
  const isPluralWord = /^[a-z -]{3,}s$/.test(unit) && /[aeiou]/.test(unit);
  return `${numberText(value)} ${value === 1 && isPluralWord ? pluralize.singular(unit) : inSentence(unit)}`;
}

function hoursAndMinutes(total: number, hoursText: (n: number) => string, restText: (n: number) => string) {
  const hours = Math.floor(total / 60);
  const rest = total % 60;
  if (hours === 0) return restText(rest);
  return rest === 0 ? hoursText(hours) : `${hoursText(hours)} ${restText(rest)}`;
}

/** "4h 30m". */
export const timeText = (minutes: number): string =>
  hoursAndMinutes(
    minutes,
    (n) => `${n}h`,
    (n) => `${n}m`,
  );

/** "4 hours 30 minutes", for screen readers. */
export const spokenTime = (minutes: number): string =>
  hoursAndMinutes(
    minutes,
    (n) => counted(n, 'hour'),
    (n) => counted(n, 'minute'),
  );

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

/** "A", "A and B", "A, B and C". */
export const listText = (items: string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
