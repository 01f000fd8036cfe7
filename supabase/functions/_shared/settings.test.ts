import { publicKeys, wholeNumberSetting } from './settings.ts';

it.each([
  [undefined, 10],
  ['', 10],
  ['0', 0],
  ['250', 250],
])('reads the limit %j as %i', (LIMIT, expected) => {
  expect(wholeNumberSetting({ LIMIT }, 'LIMIT', 10)).toBe(expected);
});

it.each(['ten', '-1', '1.5', '1,000', '9999999999'])('names the setting when the limit is %j', (LIMIT) => {
  expect(() => wholeNumberSetting({ LIMIT }, 'LIMIT', 10)).toThrow('LIMIT must be a whole number');
});

it('takes every named public key and the legacy one', () => {
  const env = { SUPABASE_PUBLISHABLE_KEYS: '{"default":"a","next":"b"}', SUPABASE_ANON_KEY: 'c' };

  expect(publicKeys(env)).toEqual(['a', 'b', 'c']);
  expect(publicKeys({ SUPABASE_ANON_KEY: '' })).toEqual([]);
});
