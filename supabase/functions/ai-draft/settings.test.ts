import { draftLimits, modelSettings } from './settings.ts';

const env = { AI_BASE_URL: 'https://model.example/v1/', AI_API_KEY: 'a', AI_MODEL: 'b' };

it.each(Object.keys(env))('has no model while %s is blank', (name) => {
  expect(modelSettings({ ...env, [name]: '' })).toBeNull();
});

it('takes a base URL that ends in a slash', () => {
  expect(modelSettings(env)?.endpoint).toBe('https://model.example/v1/chat/completions');
});

it('allows 10 calls a day for an install and 1,000 in all by default', () => {
  expect(draftLimits({})).toMatchObject({ perInstall: 10, total: 1000 });
});

it.each(['{provider: {}}', '[]', '"low"', 'null'])(
  'does not start with the extra fields %s',
  (AI_EXTRA_FIELDS) => {
    expect(() => modelSettings({ ...env, AI_EXTRA_FIELDS })).toThrow('AI_EXTRA_FIELDS must be a JSON object');
  },
);
