import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { expo, type BuildSettings } from '../scripts/expo';
import type { BackendAddress } from './backend/local-backend';

export const BUILDS = { release: '.builds/release', test: '.builds/test' };

export const DEV_TOOLS: BuildSettings = { WEEKVANE_DEV_TOOLS: '1' };

/** With no backend these are blank, so that a developer's own settings never reach a test. */
export const backendSettings = (backend?: BackendAddress): BuildSettings => ({
  EXPO_PUBLIC_SUPABASE_URL: backend?.url ?? '',
  EXPO_PUBLIC_SUPABASE_ANON_KEY: backend?.anonKey ?? '',
  EXPO_PUBLIC_AI_PROVIDER: backend ? 'the stand-in model' : '',
});

async function exportTo(folder: string, args: string[], settings: BuildSettings) {
  if (process.env.REUSE_BUILDS) return;
  await expo(['export', '--output-dir', folder, ...args], {
    EXPO_NO_DOTENV: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...settings,
  });
}

/** What ships, with no settings. Its source maps show which files went in. */
export const exportRelease = (platform: 'web' | 'all') =>
  exportTo(BUILDS.release, ['--platform', platform, '--source-maps'], {
    ...backendSettings(),
    WEEKVANE_DEV_TOOLS: '',
  });

/** The web build with the fake store, and the local backend if there is one. */
export const exportForTests = (backend?: BackendAddress) =>
  exportTo(BUILDS.test, ['--platform', 'web'], { ...backendSettings(backend), ...DEV_TOOLS });

export async function serveBuild(folder: string) {
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
