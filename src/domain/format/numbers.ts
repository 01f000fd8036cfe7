import pluralize from 'pluralize';

import { isolateRtl } from './text';

const grouped = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 15 });

/** The locale that numbers are written in, and so the one to read typed numbers by. */
export const NUMBER_LOCALE = grouped.resolvedOptions().locale;

// Adding 0 turns -0 into 0.
export const numberText = (value: number): string => grouped.format(value + 0);

export const editableNumber = (value: number | undefined): string =>
  value === undefined
    ? ''
    : (value + 0).toLocaleString(undefined, { maximumSignificantDigits: 15, useGrouping: false });

/** "1 week", "3 weeks". */
export const countText = (count: number, noun: string): string =>
  `${numberText(count)} ${count === 1 ? noun : pluralize.plural(noun)}`;

export function signedText(value: number, write: (size: number) => string = numberText): string {
  if (value === 0) return write(0);
  return `${value > 0 ? '+' : '−'}${write(Math.abs(value))}`;
}

export const percentText = (fraction: number): string => `${Math.round(fraction * 100)}%`;

const isCurrency = (unit: string) => /^[$€£¥₹₩]$/.test(unit);

/** A value with its unit's sign, but not its word: "$1,200", "12%", "31". `scale` is a letter such as the M of "$1.2M". */
export function figureText(value: number, unit: string, scale = ''): string {
  if (!isCurrency(unit)) return `${numberText(value)}${scale}${unit === '%' ? unit : ''}`;
  const size = `${numberText(Math.abs(value))}${scale}`;
  // Money has two decimals or none.
  return `${value < 0 ? '-' : ''}${unit}${size.replace(/[.,]\d$/, '$&0')}`;
}

/** "+$130", "−2%", "+3". */
export const changeText = (change: number, unit: string): string =>
  signedText(change, (size) => figureText(size, unit));

const SCALES = ['', 'k', 'M', 'B', 'T'];

const toDigits = (value: number, digits: number) => Number(value.toPrecision(digits));

/** The fewest digits at which different values read differently, and none is off by more than 2% of their spread. */
function digitsToTellApart(values: number[], digits = 3): number {
  const slack = (Math.max(...values) - Math.min(...values)) / 50;
  const isEnough =
    new Set(values.map((value) => toDigits(value, digits))).size === new Set(values).size &&
    values.every((value) => Math.abs(toDigits(value, digits) - value) <= slack);
  return isEnough || digits === 15 ? digits : digitsToTellApart(values, digits + 1);
}

/** Writes the values of one chart as briefly as is true of them: 1,377,696 may be "1.38M". Hermes has no compact notation on iOS. */
export function briefFigures(values: number[], unit: string): (value: number) => string {
  if (values.every((value) => numberText(Math.abs(value)).length <= 6))
    return (value) => figureText(value, unit);
  const digits = digitsToTellApart(values);
  return (value) => {
    const rounded = toDigits(value, digits);
    const thousands = SCALES.findLastIndex((_, power) => Math.abs(rounded) >= 1000 ** power);
    if (thousands > 0 && digits <= 4)
      return figureText(toDigits(rounded / 1000 ** thousands, digits), unit, SCALES[thousands]);
    // Written out, a number keeps its units and cents, since a zero from rounding would pass for its own.
    const needsOnlyCents = Number(value.toFixed(2)) === value || Math.abs(value) >= 10 ** (digits - 2);
    return figureText(needsOnlyCents ? Number(value.toFixed(2)) : rounded, unit);
  };
}

// What follows the thing counted: "hours in meetings", "calls/week", "deals won".
const QUALIFIER =
  /( ([a-z]+ed|done|held|left|lost|made|open|sent|sold|won|written))?($| ?[/(]| (an?|at|by|each|for|from|in|of|on|per|to|with) )/i;

// Short units such as "ms" or "fps" only look like plurals.
const PLURAL = /\b((?=\S*[aeiou])[A-Za-z-]{3,}s|([A-Z]{2,}|hr|lb|pt)s|people)$/;

function singularUnit(unit: string): string {
  const end = unit.search(QUALIFIER);
  return `${unit.slice(0, end).replace(PLURAL, (word) => pluralize.singular(word))}${unit.slice(end)}`;
}

/** A value in the user's own unit: "9 meetings", "1 hour in meetings", "$1,200", "12%". */
export function amountText(value: number, unit: string): string {
  if (unit === '' || unit === '%' || isCurrency(unit)) return figureText(value, unit);
  return `${numberText(value)} ${isolateRtl(Math.abs(value) === 1 ? singularUnit(unit) : unit)}`;
}
