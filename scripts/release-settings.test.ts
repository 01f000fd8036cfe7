import { releaseProblems } from './release-settings';

const complete = {
  EXPO_PUBLIC_SUPABASE_URL: 'https://project.example.com',
  EXPO_PUBLIC_SUPABASE_ANON_KEY: 'key',
  EXPO_PUBLIC_AI_PROVIDER: 'Example AI',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

test('complete settings pass', () => {
  expect(releaseProblems(complete)).toEqual([]);
});

test.each([
  ...Object.keys(complete).map((name) => [name, ' ']),
  ['EXPO_PUBLIC_AI_PROVIDER', undefined],
  ['EXPO_PUBLIC_SUPABASE_URL', 'http://127.0.0.1:54321'],
  ['EXPO_PUBLIC_TERMS_URL', 'https://'],
  ['WEEKVANE_DEV_TOOLS', '1'],
])('%s set to %p stops a store build', (name, value) => {
  expect(releaseProblems({ ...complete, [name]: value })).toEqual([expect.stringContaining(name)]);
});
