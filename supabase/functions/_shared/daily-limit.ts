import type { Database } from './database.ts';
import { logFailure } from './log.ts';
import { errorResponse } from './responses.ts';

export type DailyLimits = { scope: string; perInstall: number; total: number };

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Counts the call and serves it, or refuses it. A call that cannot be counted is never served. */
export async function withinDailyLimits(
  database: Database,
  limits: DailyLimits,
  installId: string,
  serve: () => Promise<Response>,
): Promise<Response> {
  const { data: secondsToWait, error } = await database.rpc('count_call', {
    call_scope: limits.scope,
    install_hash: await sha256(installId.toLowerCase()),
    install_limit: limits.perInstall,
    total_limit: limits.total,
  });
  if (error) {
    logFailure('counter_unavailable');
    return errorResponse('server_error');
  }
  return secondsToWait === 0
    ? serve()
    : errorResponse('over_limit', { 'Retry-After': String(secondsToWait) });
}
