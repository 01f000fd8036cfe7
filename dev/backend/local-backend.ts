import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { BackendAddress } from './backend-address';
import { standInSettings, startStandInModel } from './stand-in-model';
import { readFunctionLog, supabase, supabaseStatus } from './supabase-cli';
import { emptyTables } from './tables';

export { shareBackend, sharedBackend, type BackendAddress } from './backend-address';
export { readFunctionLog, supabaseOnPath } from './supabase-cli';
export { emptyTables, readCounters, readEvents } from './tables';

export type LocalBackend = BackendAddress & { stop: () => Promise<void> };

/** By the names in `supabase/functions/.env.example`. An empty string unsets one. */
export type FunctionSettings = Partial<
  Record<'AI_BASE_URL' | 'AI_API_KEY' | 'AI_MODEL' | 'AI_TOKEN_FIELD' | 'AI_EXTRA_FIELDS', string> &
    Record<'AI_MAX_TOKENS' | `${'AI' | 'EVENT'}_DAILY_LIMIT_${'PER_INSTALL' | 'TOTAL'}`, number | ''>
>;

// The first start also downloads the functions' packages.
const START_DEADLINE_MS = 90_000;

function functionEnv(modelUrl: string, settings: FunctionSettings): Record<string, string> {
  const baseUrl = new URL(modelUrl);
  // Functions that run in a container know this computer by another name.
  baseUrl.hostname = process.env.STAND_IN_MODEL_HOST ?? baseUrl.hostname;
  const all = {
    ...standInSettings(baseUrl),
    // Roomy, so that only a test that sets a limit meets one.
    AI_DAILY_LIMIT_PER_INSTALL: 100_000,
    AI_DAILY_LIMIT_TOTAL: 100_000,
    EVENT_DAILY_LIMIT_PER_INSTALL: 100_000,
    ...settings,
  };
  return Object.fromEntries(Object.entries(all).map(([name, value]) => [name, String(value)]));
}

// Supabase runs from a copy, so not even a killed run can harm the developer's own functions/.env.
async function copyProject(workdir: string, env: Record<string, string>): Promise<void> {
  const copy = join(workdir, 'supabase');
  await cp('supabase', copy, { recursive: true, filter: (path) => !basename(path).startsWith('.') });
  const lines = Object.entries(env).map(([name, value]) => `${name}='${value}'\n`);
  await writeFile(join(copy, 'functions', '.env'), lines.join(''));
}

async function waitForFunction(url: string): Promise<void> {
  const deadline = Date.now() + START_DEADLINE_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url, { method: 'OPTIONS' }).catch(() => null);
    if (response?.ok) return;
    await sleep(100);
  }
  throw new Error(`${url} did not start:\n${(await readFunctionLog()).slice(-2000)}`);
}

/**
 * Starts the stand-in model and the local Supabase, with empty tables. Run it from the repository's root.
 * Supabase's ports are fixed, so this replaces a local backend that is already running.
 */
export async function startLocalBackend(settings: FunctionSettings = {}): Promise<LocalBackend> {
  await supabase(['stop']);
  const workdir = await mkdtemp(join(tmpdir(), 'weekvane-backend-'));
  const { modelUrl, stop: stopModel } = await startStandInModel();
  const stop = async () => {
    await Promise.all([stopModel(), supabase(['stop'])]);
    await rm(workdir, { recursive: true, force: true });
  };

  try {
    const env = functionEnv(modelUrl, settings);
    await copyProject(workdir, env);
    // Passed as variables too, or a real model's settings exported in the shell would win over the file.
    await supabase(['start', '--workdir', workdir], env);
    const status = await supabaseStatus();
    const backend = {
      url: status.API_URL,
      anonKey: status.ANON_KEY,
      serviceKey: status.SERVICE_ROLE_KEY,
      modelUrl,
      stop,
    };
    await waitForFunction(`${backend.url}/functions/v1/ai-draft`);
    await waitForFunction(`${backend.url}/functions/v1/event`);
    await emptyTables(backend);
    return backend;
  } catch (error) {
    await stop();
    throw error;
  }
}
