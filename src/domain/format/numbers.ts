import pluralize from 'pluralize';

import { clamp } from '../model/arithmetic';
import { isolateRtl } from './text';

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
export const countText = (count: number, noun: string): string =>
  `${numberText(count)} ${pluralize(noun, count)}`;

export function signedText(value: number, write: (size: number) => string = numberText): string {
  if (value === 0) return write(0);
  return `${value > 0 ? '+' : '−'}${write(Math.abs(value))}`;
}

export const percentText = (fraction: number): string => `${Math.round(fraction * 100)}%`;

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
  return `${numberText(value)} ${value === 1 && isPluralWord ? pluralize.singular(unit) : isolateRtl(unit)}`;
}
