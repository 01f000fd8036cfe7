import pluralize from 'pluralize';

import { accept, refuse, type Result } from '../model/result';
import { collapseSpaces, MAX_TYPED_LENGTH, plainText } from './plain-text';

const MAX_DIGITS = 15;
const SYMBOL = '[a-z]{0,2}\\$|[%¢-¥฿\u20a0-\u20bf]|usd|eur|gbp|jpy|cny|inr|chf|cad|aud|(?:kr|s?fr)\\.?|zł';
const LEADING_SYMBOL = new RegExp(`^([+-]?) ?(?:${SYMBOL}) ?`);
const TRAILING_SYMBOL = new RegExp(` ?(?:${SYMBOL})$`);
// Accounts put a negative in brackets, and price tags end a whole amount with a dash: 14'000.- or 500/-.
const IN_BRACKETS = /^([^\d(]*)\((.*\d.*)\)([^\d)]*)$/;
const CLOSING_DASH = /(\d)[.,/]--?$/;
const SCALES = [
  { words: 'k|thousands?', zeros: 3 },
  { words: 'm|mm|mn|mio|millions?', zeros: 6 },
  { words: 'b|bn|billions?', zeros: 9 },
];
const UNIT_WITH_SCALE = new RegExp(`\\b(?:${SCALES.map(({ words }) => words).join('|')})(?:${SYMBOL}|\\b)`);
const NUMBER_SHAPE = /^([+-]?) ?([\d.,' ]+)$/;
// Groups of three, or the Indian groups of two before the last three.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d\d,)+\d{3}$/;

function withoutUnit(text: string, unit: string): string {
  const forms = [unit, pluralize.plural(unit), pluralize.singular(unit)].filter((form) =>
    /^[^\d.,]/.test(form),
  );
  const after = forms.find((form) => text.endsWith(form));
  if (after) return text.slice(0, -after.length).trim();
  const before = forms.find((form) => text.startsWith(form));
  // The dot of "Rs. 500" belongs to the unit.
  return before ? text.slice(before.length).replace(/[a-z]$/.test(before) ? /^\.? ?/ : /^ ?/, '') : text;
}

function marksOf(locale: string) {
  // Hermes has no formatToParts on iOS, so the marks are read from a sample.
  const marks = plainText(new Intl.NumberFormat(locale).format(1234567.5)).replace(/\d/g, '');
  return { group: marks.at(0), decimal: marks.at(-1) };
}

/** Splits digits and marks into the whole part and the fraction. */
function splitAtDecimal(body: string, locale: string): Result<[string, string]> {
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(body) ?? [];
  if (!mark) return accept([body, '']);
  const isGrouped = GROUPED.test(body);
  // One mark before three digits is the only form that the text leaves open.
  const isOpen = /^[1-9]\d*$/.test(whole) && fraction.length === 3;
  if (!isOpen) return accept(isGrouped || whole.includes(mark) ? [body, ''] : [whole, fraction]);

  const { group, decimal } = marksOf(locale);
  if (mark === decimal) return accept([whole, fraction]);
  if (mark === group && isGrouped) return accept([body, '']);
  return refuse(
    `“${body}” could be ${whole}${fraction} or ${whole}${decimal}${fraction}. Type the one you mean.`,
  );
}

/** Splits "12.5k" into "12.5" and the 3 zeros that k stands for. */
function splitAtScale(text: string): { amount: string; zeros: number } {
  const [, amount = '', word = ''] = /^(.*\d) ?([a-z]+)\.?$/.exec(text) ?? [];
  const scale = SCALES.find(({ words }) => new RegExp(`^(?:${words})$`).test(word));
  return scale ? { amount, zeros: scale.zeros } : { amount: text, zeros: 0 };
}

/** Reads a number as people type it. The field's own `unit` may follow it. */
export function readNumber(text: string, locale: string, unit = ''): Result<number> {
  if (text.length > MAX_TYPED_LENGTH) return refuse('That is too long to be a number.');
  const typed = plainText(text);
  const isBracketed = IN_BRACKETS.test(typed);
  const plain = withoutUnit(collapseSpaces(typed.replace(IN_BRACKETS, '$1$2$3')), plainText(unit));
  if (plain === '') return refuse('Enter a number.');

  const bare = plain.replace(LEADING_SYMBOL, '$1').replace(TRAILING_SYMBOL, '');
  const { amount, zeros } = splitAtScale(bare.replace(CLOSING_DASH, '$1'));
  // Under a unit such as $k, 12k could be 12 or 12000.
  if (zeros > 0 && UNIT_WITH_SCALE.test(plainText(unit)))
    return refuse(`Use digits only. The unit is ${unit}.`);
  // With no currency beside it, a small m could be minutes or metres.
  if (zeros > 0 && bare === plain && /[^a-z]mm?\W*$/.test(text)) {
    return refuse(`For millions, type ${amount}M. Otherwise leave out the letters.`);
  }

  const [, sign, body = ''] = NUMBER_SHAPE.exec(isBracketed ? `-${amount}` : amount) ?? [];
  if (!/\d/.test(body)) return refuse(`“${text.trim()}” is not a number. Use digits, such as 12 or 4.5.`);

  const parts = splitAtDecimal(body, locale);
  if (!parts.ok) return parts;
  const [whole, fraction] = parts.value;
  if (/\D/.test(whole) && !GROUPED.test(whole)) {
    return refuse(`The separators in “${body}” are unclear. Use one decimal mark and no spaces.`);
  }
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (digits.length + Math.max(zeros, fraction.replace(/0+$/, '').length) > MAX_DIGITS) {
    return refuse(`That has too many digits. Use at most ${MAX_DIGITS}.`);
  }
  return accept(Number(`${sign}0${digits}.${fraction}e${zeros}`) + 0);
}
