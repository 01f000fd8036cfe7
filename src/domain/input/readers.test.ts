import * as fc from 'fast-check';

import durations from '@dev/cases/durations.json';
import numbers from '@dev/cases/numbers.json';

import { spokenTime, timeText } from '../format/durations';
import { BUDGET_FIELD, readDuration, readPlanTime } from './duration-reader';
import { readNumber } from './number-reader';

const valueOrIssue = (expected) =>
  expected === null ? { ok: false, reason: expect.stringMatching(/\w{3}/) } : { ok: true, value: expected };

describe('durations', () => {
  test.each(durations)('"$text" is $expected', ({ text, expected }) => {
    expect(readDuration(text)).toEqual(valueOrIssue(expected));
  });

  test.each([
    '１：３０',
    '１ｈ３０ｍ',
    '1\u00a0h\u202f30',
    '٩٠',
    '\u200e90\n',
    '+90',
    '90 mins.',
    '01:30',
    '1:30:00',
    '1:30h',
    '1½h',
    '1 ½ hours',
    '1 hour and 30 minutes',
    '1 hr, 30 mins',
    '1.5 Hours',
    'an hour and a half',
    '1 1/2 hours',
    '1 and a half hours',
    '1h:30m',
    '1 hr & 30 min',
    '1.5h/week',
    '0h 90m',
    '1:29:30',
    '01:30:29.87',
    '1 hour, 29 minutes and 45 seconds',
    '89m 60s',
    '1h30m12s',
    '5400 sec',
    '9:00 – 10:30',
    '9-10:30',
    '14:00:00-15:30:00',
    'from 9 a.m. until 10.30 a.m.',
    '2-3:30 PM',
    '11:30-1:00',
    '11:30-1pm',
    '12:15am to 1:45am',
    'noon to 1:30',
    '22:30-24:00',
    '10:30pm till midnight',
  ])('%j is 90 minutes', (text) => {
    expect(readDuration(text)).toEqual(valueOrIssue(90));
  });

  test.each([
    ['1h75', 135],
    ['9am-5pm', 480],
    ['9:00-5:00', 480],
    ['9:00-22:00', 780],
    ['7am-8pm', 780],
    ['10pm-6am', 480],
  ])('%j is %d minutes', (text, expected) => {
    expect(readDuration(text)).toEqual(valueOrIssue(expected));
  });

  test.each([
    ['2.0', 'For hours, type 2.0h.'],
    ['2.00', 'For hours, type 2.00h.'],
    ['1.75', 'For hours, type 1.75h.'],
    ['1.45', 'For hours, type 1.45h or 1:45.'],
    ['0,30', 'For hours, type 0,30h or 0:30.'],
    ['1,5 min', 'whole numbers'],
    ['1:5', 'not a time'],
    ['1:30:75', 'not a time'],
    ['0:00:59', 'less than a minute'],
    ['9-5', '9am-5pm'],
    ['1h-2h', 'not a time'],
    ['9:00-25:00', 'not a time'],
    ['13pm-2pm', 'not a time'],
    ['9:00-9:00', 'at least 1 minute'],
    ['14:00-13:30', 'at most 16 hours'],
    ['1 30', 'not a time'],
    ['30-45', 'not a time'],
    ['2²', 'not a time'],
    ['1.5h 30m', 'not both'],
    ['1:75', '00 to 59'],
    ['−5', 'negative'],
    ['17h', 'at most 16 hours'],
    ['9'.repeat(1e6), 'too long'],
  ])('refusal %# names its cause', (text, cause) => {
    expect(readDuration(text)).toEqual({ ok: false, reason: expect.stringContaining(cause) });
  });

  test('each field brings its own range and default unit', () => {
    expect(['10', '7,5', '7.25', '90m', '100'].map((text) => readDuration(text, BUDGET_FIELD).value)).toEqual(
      [600, 450, 435, 90, 6000],
    );
    expect(readDuration('7.1', BUDGET_FIELD).reason).toMatch('quarter hours');
    expect(readDuration('0.5', BUDGET_FIELD).reason).toMatch('at least 1 hour');
    expect(readDuration('101', BUDGET_FIELD).reason).toMatch('at most 100 hours');
  });

  test('whatever the app writes, it reads back', () => {
    for (let minutes = 1; minutes <= 960; minutes += 1) {
      expect([timeText, spokenTime].map((write) => readDuration(write(minutes)).value)).toEqual([
        minutes,
        minutes,
      ]);
    }
  });
});

describe('a plan’s time', () => {
  test.each([
    ['3', 10, 180],
    ['0', 10, 0],
    ['14', 10, 840],
    ['6.5', 10, 390],
    ['6,5', 10, 390],
    ['6.', 10, 360],
    ['20.0', 40, 1200],
    ['1½', 10, 90],
    ['15', 10, 15],
    ['41', 40, 41],
    ['1,200', 40, 1200],
    ['3m', 10, 3],
    ['20h', 40, 1200],
    ['1:45', 10, 105],
    ['100.5', 40, null],
    ['6001', 40, null],
    ['', 10, null],
    ['3x', 10, null],
  ])('%j with a budget of %dh is %p', (text, budgetHours, expected) => {
    expect(readPlanTime(text, budgetHours * 60)).toEqual({ read: valueOrIssue(expected), choices: [] });
  });

  test.each([15, 30, 40])('%d with a budget of 40h could be either, so both are offered', (number) => {
    expect(readPlanTime(`${number}`, 2400)).toEqual({
      read: { ok: false, reason: `Is that ${number} hours or ${number} minutes?` },
      choices: [number * 60, number],
    });
  });

  test('1.45 is read as hours, and 1:45 is offered', () => {
    expect(readPlanTime('1.45', 600)).toEqual({ read: valueOrIssue(87), choices: [105] });
  });
});

describe('numbers', () => {
  test.each(numbers)('"$text" in $locale is $expected', ({ text, locale, expected }) => {
    expect(readNumber(text, locale)).toEqual(valueOrIssue(expected));
  });

  test.each([
    ['−3', -3],
    ['– 3', -3],
    ['-$1,200.50', -1200.5],
    ['$-5', -5],
    ['-0', 0],
    ['１２．５', 12.5],
    ['1\u202f200,5 €', 1200.5],
    ['1’200.5', 1200.5],
    ['12,34,567', 1234567],
    ['1.234.567', 1234567],
    ['0,200', 0.2],
    ['1234.567', 1234.567],
    ['1200,000', null],
    ['.5', 0.5],
    ['12.', 12],
    ['USD 40', 40],
    ['R$ 1.200,00', 1200],
    ['٤٫٥', 4.5],
    ['5k', 5000],
    ['-1.005 K', -1005],
    ['1,200k', 1200000],
    ['4.35M', 4350000],
    ['£5m', 5000000],
    ['2.5 million', 2500000],
    ['1,5 Mio. €', 1500000],
    ['$3bn', 3000000000],
    ['5 mm', null],
    ['5kg', null],
    ['5kk', null],
    ['1234567B', null],
    ['($1,200.50)', -1200.5],
    ['$ (1.2k)', -1200],
    ['(12) %', -12],
    ['(0)', 0],
    ['(5m)', null],
    ['(-5)', null],
    ['(5', null],
    ['3 (5)', null],
    ['1´200´000', 1200000],
    ['Fr. 14‘000.–', 14000],
    ['₹500/-', 500],
    ['500-', null],
    ['1e3', null],
    ['10²', null],
    ['1½', null],
    ['1 2', null],
    ['1,23,4', null],
    ['1,200,5', null],
    ['3-4', null],
    ['--3', null],
    ['.', null],
    ['NaN', null],
    ['0x10', null],
    ['12345678901234567', null],
  ])('%j is %p', (text, expected) => {
    expect(readNumber(text, 'en-US')).toEqual(valueOrIssue(expected));
  });

  test('a mark that the locale does not use is not guessed at', () => {
    expect(readNumber('4.200', 'fr-FR').reason).toMatch('could be 4200 or 4,200');
  });

  test('the field’s own unit may be spelled out, and no other', () => {
    expect([readNumber('Rs.500', 'en-IN', 'Rs').value, readNumber('$.5', 'en-US', '$').value]).toEqual([
      500, 0.5,
    ]);
    expect(
      ['12 Meetings', '1 meeting', '12 calls'].map((text) => readNumber(text, 'en-US', 'meetings').value),
    ).toEqual([12, 1, undefined]);
  });

  test('a unit that holds a scale of its own is not multiplied again', () => {
    expect([readNumber('5m', 'en-US', 'm').value, readNumber('12k', 'en-US', 'k').value]).toEqual([5, 12]);
    for (const unit of ['$k', 'kEUR', '£m', 'thousand users']) {
      expect(readNumber('12k', 'en-US', unit).reason).toBe(`Use digits only. The unit is ${unit}.`);
    }
    expect(readNumber('(1.2k) members', 'en-US', 'members').value).toBe(-1200);
  });

  test('a number written in any locale is read back in it', () => {
    const locales = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'en-IN',
      'es-ES',
      'sv-SE',
      'ar-EG',
      'pt-BR',
      'ja-JP',
    );
    fc.assert(
      fc.property(locales, fc.integer(), fc.nat(4), (locale, digits, places) => {
        const value = Number(`${digits}e-${places}`);
        const text = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 }).format(value);
        expect(readNumber(text, locale)).toEqual(valueOrIssue(value));
      }),
      { seed: 11, numRuns: 1500 },
    );
  });
});
