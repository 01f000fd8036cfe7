import { spawn } from 'node:child_process';
import { once } from 'node:events';

import type { BackendAddress } from './backend-address';
import { fetchOk } from './fetch-ok';
import { supabaseStatus } from './supabase-cli';

export type CounterRow = { scope: string; window_end: string; subject: string; calls: number };
export type EventRow = {
  id: number;
  received_at: string;
  install_id: string;
  screen: string;
  action: string;
};

export const headersWithKey = (key: string) => ({
  apikey: key,
  Authorization: `Bearer ${key}`,
  'Content-Type': 'application/json',
});

const asService = ({ url, serviceKey }: BackendAddress, path: string, init?: RequestInit) =>
  fetchOk(`${url}/rest/v1/${path}`, { ...init, headers: headersWithKey(serviceKey) });

export const readCounters = async (backend: BackendAddress): Promise<CounterRow[]> =>
  JSON.parse(await asService(backend, 'call_counters?order=scope,subject'));

export const readEvents = async (backend: BackendAddress): Promise<EventRow[]> =>
  JSON.parse(await asService(backend, 'usage_events?order=id'));

export async function writeCounters(backend: BackendAddress, rows: CounterRow[]): Promise<void> {
  await asService(backend, 'call_counters', { method: 'POST', body: JSON.stringify(rows) });
}

export async function emptyTables(backend: BackendAddress): Promise<void> {
  // The data API refuses a delete without a filter.
  await asService(backend, 'call_counters?calls=gte.0', { method: 'DELETE' });
  await asService(backend, 'usage_events?id=gte.0', { method: 'DELETE' });
}

/** Needs `psql`, since the data API cannot hold a transaction open. */
export async function whileCountersAreLocked<Value>(run: () => Promise<Value>): Promise<Value> {
  const psql = spawn('psql', ['--quiet', '--no-psqlrc', (await supabaseStatus()).DB_URL]);
  await once(psql, 'spawn');
  psql.stdin.write('begin; lock table public.call_counters; select 1;\n');
  await once(psql.stdout, 'data');
  try {
    return await run();
  } finally {
    psql.stdin.end();
    await once(psql, 'exit');
  }
}
