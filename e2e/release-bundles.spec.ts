import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { BUILDS } from '@dev/builds';

const DEV_WORDS = /fake-store|Developer tools|stand-in model/;

function filesOf(build, platform, ending) {
  const folder = join(build, '_expo/static/js', platform);
  return readdirSync(folder).flatMap((name) =>
    ending.test(name) ? readFileSync(join(folder, name), 'latin1') : [],
  );
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} release holds nothing from dev/`, () => {
    const sources = filesOf(BUILDS.release, platform, /\.map$/).flatMap((map) => JSON.parse(map).sources);
    expect(sources).toContain('/src/billing/store-billing.ts');
    expect(sources.some((source) => source.includes('/expo-notifications/'))).toBe(platform !== 'web');
    expect(sources.filter((source) => source.startsWith('/dev/'))).toEqual([]);
    expect(filesOf(BUILDS.release, platform, /\.(js|hbc)$/).some((code) => DEV_WORDS.test(code))).toBe(false);
  });
}

test('the same search does find the developer tools in the test build', () => {
  expect(filesOf(BUILDS.test, 'web', /\.js$/).some((code) => DEV_WORDS.test(code))).toBe(true);
});
