import { spokenTime } from '../format/durations';
import { NUMBER_LOCALE } from '../format/numbers';
import { BUDGET_MINUTES, GRID_MINUTES, LOG_MINUTES, PLANNED_MINUTES } from '../model/limits';
import { accept, refuse, type Result } from '../model/result';
import { readNumber } from './number-reader';
import { MAX_TYPED_LENGTH, plainText } from './plain-text';
import { readTimeRange } from './time-range-reader';

/** What a field takes: its range and step in minutes, and what a bare number means. */
export type DurationField = { min: number; max: number; stepMin: number; bareUnit: 'minutes' | 'hours' };

export const LOG_FIELD: DurationField = { ...LOG_MINUTES, stepMin: 1, bareUnit: 'minutes' };
export const BUDGET_FIELD: DurationField = { ...BUDGET_MINUTES, stepMin: GRID_MINUTES, bareUnit: 'hours' };

const AMOUNT = '([\\d.,]*\\d)';
const HOURS = ' ?(?:h|hrs?|hours?)\\.?';
const MINUTES = ' ?(?:m|mins?|minutes?)\\.?';
const AND = ' ?(?:[,:&+]|and)? ?';
const BARE = new RegExp(`^${AMOUNT}$`);
const ONLY_MINUTES = new RegExp(`^${AMOUNT}${MINUTES}$`);
const WITH_HOURS = new RegExp(`^${AMOUNT}${HOURS}(?:${AND}(\\d+)(?:${MINUTES})?)?$`);
const CLOCK = new RegExp(`^(\\d*) ?: ?(\\d\\d)(?:${HOURS})?$`);
const TIMER = /^(\d+:\d\d):([0-5]\d)(?:[.,]\d+)?$/;
const WITH_SECONDS = new RegExp(`^(?:(.*?[a-z]\\.?)${AND})?(\\d+) ?(?:s|secs?|seconds?)\\.?$`);
// Many people write 1:45 as 1.45.
const DOTTED_CLOCK = /^(\d+)[.,]([0-5]\d)$/;

const SPOKEN_FORMS: [RegExp, string][] = [
  [/^\+ ?| ?(?:\/|a |per |each ) ?(?:week|wk)$/g, ''],
  [/ ?¼|(?:^| )1\/4/, '.25'],
  [/ ?½|(?:^| )1\/2|^half(?: an)?(?= h)| and a half(?= h)/, '.5'],
  [/ ?¾|(?:^| )3\/4/, '.75'],
  [/^(?:an|one) hour/, '1h'],
  [/ and a half$/, ' 30m'],
];

const inDigits = (text: string) =>
  SPOKEN_FORMS.reduce((soFar, [form, digits]) => soFar.replace(form, digits), plainText(text));

const asClock = (text: string) =>
  DOTTED_CLOCK.test(text) && !text.endsWith('00') ? text.replace(DOTTED_CLOCK, '$1:$2') : undefined;

function fromHours(hoursText: string, minutesText = '0'): Result<number> {
  const hours = readNumber(hoursText, NUMBER_LOCALE);
  if (!hours.ok) return hours;
  const minutes = Number(minutesText);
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

function fromSeconds(before: string | undefined, seconds: number): Result<number> {
  const minutes = before ? toMinutes(before, 'minutes') : accept(0);
  if (!minutes.ok) return minutes;
  const exact = minutes.value + seconds / 60;
  return exact > 0 && exact < 1 ? refuse('That is less than a minute.') : accept(Math.round(exact));
}

function toMinutes(text: string, bareUnit: DurationField['bareUnit']): Result<number> {
  if (text === '') return refuse('Enter a time, such as 45m or 1h 30m.');
  if (text.startsWith('-')) return refuse('Time cannot be negative.');
  if (BARE.test(text)) {
    const advice = `For hours, type ${[`${text}h`, asClock(text) ?? []].flat().join(' or ')}.`;
    return bareUnit === 'hours' ? fromHours(text) : fromMinutes(text, advice);
  }
  const [, minutes] = ONLY_MINUTES.exec(text) ?? [];
  if (minutes) return fromMinutes(minutes, 'Round to the nearest one.');
  const clock = CLOCK.exec(text);
  if (Number(clock?.[2]) > 59) return refuse('After a colon, the minutes run from 00 to 59.');
  const withHours = clock ?? WITH_HOURS.exec(text);
  if (withHours) return fromHours(withHours[1] || '0', withHours[2]);
  const withSeconds = TIMER.exec(text) ?? WITH_SECONDS.exec(text);
  if (withSeconds) return fromSeconds(withSeconds[1], Number(withSeconds[2]));
  const rangeMin = readTimeRange(text);
  if (rangeMin !== undefined) return accept(rangeMin);
  const examples = /-|to/.test(text) ? '45m, 9:00-10:30 or 9am-5pm' : '45m, 1h 30m or 1:30';
  return refuse(`“${text}” is not a time. Try ${examples}.`);
}

/** Reads a length of time as people type it, in minutes. */
export function readDuration(text: string, field: DurationField = LOG_FIELD): Result<number> {
  if (text.length > MAX_TYPED_LENGTH) return refuse('That is too long to be a time.');
  const minutes = toMinutes(inDigits(text), field.bareUnit);
  if (!minutes.ok) return minutes;
  if (minutes.value < field.min) return refuse(`Enter at least ${spokenTime(field.min)}.`);
  if (minutes.value > field.max) {
    const inMinutes = field.bareUnit === 'minutes' ? ` (${field.max} minutes)` : '';
    return refuse(`Enter at most ${spokenTime(field.max)}${inMinutes}.`);
  }
  if (minutes.value % field.stepMin !== 0) return refuse('Use quarter hours, such as 7.5 or 7h 45m.');
  return minutes;
}

/** What a plan's time field makes of its text. `choices` are the other minutes that may have been meant. */
export type PlanTime = { read: Result<number>; choices: number[] };

/** A bare number is hours if it has a fraction or is under 15, and minutes if it is over the budget's hours. */
export function readPlanTime(typed: string, budgetMin: number, max: number = PLANNED_MINUTES.max): PlanTime {
  const field: DurationField = { min: PLANNED_MINUTES.min, max, stepMin: 1, bareUnit: 'minutes' };
  // "6." is on its way to "6.5".
  const text = typed.replace(/^(\d+)[.,:]$/, '$1h');
  const bare = inDigits(text.slice(0, MAX_TYPED_LENGTH));
  const inMinutes = readDuration(text, field);
  if (!BARE.test(bare)) return { read: inMinutes, choices: [] };

  const whole = toMinutes(bare, 'minutes');
  if (!whole.ok || whole.value < GRID_MINUTES) {
    const clock = readDuration(asClock(bare) ?? '', field);
    const read = readDuration(text, { ...field, bareUnit: 'hours' });
    return { read, choices: clock.ok ? [clock.value] : [] };
  }
  if (whole.value * 60 > budgetMin) return { read: inMinutes, choices: [] };
  return {
    read: refuse(`Is that ${whole.value} hours or ${whole.value} minutes?`),
    choices: [whole.value * 60, whole.value],
  };
}
