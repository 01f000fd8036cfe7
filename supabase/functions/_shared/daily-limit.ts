import type { Database } from './database.ts';
import { logFailure } from './log.ts';
import { errorResponse } from './responses.ts';

export type DailyLimits = { scope: string; perInstall: number; total: number };

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The install's own limit, if that is the one used up and not the total. */
async function ownLimitReached(database: Database, { scope, perInstall }: DailyLimits, subject: string) {
  const { data } = await database
    .from('call_counters')
    .select('calls')
    .match({ scope, subject })
    .maybeSingle();
  return data && data.calls >= perInstall ? perInstall : undefined;
}

/**
 * Counts the call and serves it, or refuses it. A call that cannot be counted is never served, and one that
 * fails is given back to the install.
 */
export async function withinDailyLimits(
  database: Database,
  limits: DailyLimits,
  installId: string,
  serve: () => Promise<Response>,
): Promise<Response> {
  const call = { call_scope: limits.scope, install_hash: await sha256(installId.toLowerCase()) };
  const { data: secondsToWait, error } = await database.rpc('count_call', {
    ...call,
    install_limit: limits.perInstall,
    total_limit: limits.total,
  });
  if (error) {
    logFailure('counter_unavailable');
    return errorResponse('server_error');
  }
  if (secondsToWait !== 0) {
    const limit = await ownLimitReached(database, limits, call.install_hash);
    return errorResponse('over_limit', { 'Retry-After': String(secondsToWait) }, { limit });
  }

  const response = await serve();
  if (!response.ok) {
    const refund = await database.rpc('refund_call', call);
    if (refund.error) logFailure('counter_unavailable');
  }
  return response;
}
