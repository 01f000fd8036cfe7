import { spokenTime } from '../format/durations';
import { NUMBER_LOCALE } from '../format/numbers';
import { BUDGET_MINUTES, GRID_MINUTES, LOG_MINUTES, PLANNED_MINUTES } from '../model/limits';
import { accept, refuse, type Result } from '../model/result';
import { readNumber } from './number-reader';
import { MAX_TYPED_LENGTH, plainText } from './plain-text';

/** What a field takes: its range and step in minutes, and what a bare number means. */
export type DurationField = { min: number; max: number; stepMin: number; bareUnit: 'minutes' | 'hours' };

export const LOG_FIELD: DurationField = { ...LOG_MINUTES, stepMin: 1, bareUnit: 'minutes' };
export const PLAN_FIELD: DurationField = { ...PLANNED_MINUTES, stepMin: 1, bareUnit: 'minutes' };
export const BUDGET_FIELD: DurationField = { ...BUDGET_MINUTES, stepMin: GRID_MINUTES, bareUnit: 'hours' };

const AMOUNT = '([\\d.,]*\\d)';
const HOURS = ' ?(?:h|hrs?|hours?)\\.?';
const MINUTES = ' ?(?:m|mins?|minutes?)\\.?';
const BARE = new RegExp(`^${AMOUNT}$`);
const ONLY_MINUTES = new RegExp(`^${AMOUNT}${MINUTES}$`);
const WITH_HOURS = new RegExp(`^${AMOUNT}${HOURS}(?: ?(?:[,:&+]|and)? ?(\\d+)(?:${MINUTES})?)?$`);
const CLOCK = new RegExp(`^(\\d*) ?: ?(\\d\\d)(?::00)?(?:${HOURS})?$`);

const SPOKEN_FORMS: [RegExp, string][] = [
  [/^\+ ?| ?(?:\/|a |per |each ) ?(?:week|wk)$/g, ''],
  [/ ?¼|(?:^| )1\/4/, '.25'],
  [/ ?½|(?:^| )1\/2|^half(?: an)?(?= h)| and a half(?= h)/, '.5'],
  [/ ?¾|(?:^| )3\/4/, '.75'],
  [/^(?:an|one) hour/, '1h'],
  [/ and a half$/, ' 30m'],
];

const inDigits = (text: string) =>
  SPOKEN_FORMS.reduce((soFar, [form, digits]) => soFar.replace(form, digits), text);

function fromHours(hoursText: string, minutesText = '0'): Result<number> {
  const hours = readNumber(hoursText, NUMBER_LOCALE);
  if (!hours.ok) return hours;
  const minutes = Number(minutesText);
  if (minutes > 59) return refuse('After hours, the minutes run from 0 to 59.');
  if (minutes > 0 && !Number.isInteger(hours.value)) {
    return refuse('Use part of an hour or minutes, not both: 1.5h or 1h 30m.');
  }
  return accept(Math.round(hours.value * 60) + minutes);
}

function fromMinutes(amount: string, advice: string): Result<number> {
  const minutes = readNumber(amount, NUMBER_LOCALE);
  // "2.0" is whole, but whoever types it may well mean hours.
  const hasFraction = minutes.ok && minutes.value !== Number(amount.replace(/\D/g, ''));
  return hasFraction ? refuse(`Minutes are whole numbers. ${advice}`) : minutes;
}

function toMinutes(text: string, bareUnit: DurationField['bareUnit']): Result<number> {
  if (text === '') return refuse('Enter a time, such as 45m or 1h 30m.');
  if (text.startsWith('-')) return refuse('Time cannot be negative.');
  if (BARE.test(text)) {
    return bareUnit === 'hours' ? fromHours(text) : fromMinutes(text, `For hours, type ${text}h.`);
  }
  const [, minutes] = ONLY_MINUTES.exec(text) ?? [];
  if (minutes) return fromMinutes(minutes, 'Round to the nearest one.');
  const withHours = WITH_HOURS.exec(text) ?? CLOCK.exec(text);
  if (withHours) return fromHours(withHours[1] || '0', withHours[2]);
  return refuse(`“${text}” is not a time. Try 45m, 1h 30m or 1:30.`);
}

/** Reads a length of time as people type it, in minutes. */
export function readDuration(text: string, field: DurationField = LOG_FIELD): Result<number> {
  if (text.length > MAX_TYPED_LENGTH) return refuse('That is too long to be a time.');
  const minutes = toMinutes(inDigits(plainText(text)), field.bareUnit);
  if (!minutes.ok) return minutes;
  if (minutes.value < field.min) return refuse(`Enter at least ${spokenTime(field.min)}.`);
  if (minutes.value > field.max) {
    const inMinutes = field.bareUnit === 'minutes' ? ` (${field.max} minutes)` : '';
    return refuse(`Enter at most ${spokenTime(field.max)}${inMinutes}.`);
  }
  if (minutes.value % field.stepMin !== 0) return refuse('Use quarter hours, such as 7.5 or 7h 45m.');
  return minutes;
}
