import * as fc from 'fast-check';

import durations from '@dev/cases/durations.json';
import numbers from '@dev/cases/numbers.json';

import { spokenTime, timeText } from '../format/durations';
import { BUDGET_FIELD, PLAN_FIELD, readDuration } from './duration-reader';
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
  ])('%j is 90 minutes', (text) => {
    expect(readDuration(text)).toEqual(valueOrIssue(90));
  });

  test.each([
    ['2.0', 'For hours, type 2.0h'],
    ['1,5 min', 'whole numbers'],
    ['1:5', 'not a time'],
    ['1:30:45', 'not a time'],
    ['1 30', 'not a time'],
    ['30-45', 'not a time'],
    ['2²', 'not a time'],
    ['1.5h 30m', 'not both'],
    ['1h75', '0 to 59'],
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
    expect(readDuration('0', PLAN_FIELD)).toEqual(valueOrIssue(0));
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
    ['5k', null],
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
