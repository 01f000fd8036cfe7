import type { SupabaseClient } from '@supabase/supabase-js';

/** Who the operator has chosen to run the model. The consent sheet names them. */
export const AI_PROVIDER = process.env.EXPO_PUBLIC_AI_PROVIDER || 'our AI provider';

let client: SupabaseClient | undefined;

// Loaded on first use, so that the app starts without a backend and without the weight.
async function connect(): Promise<SupabaseClient | undefined> {
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const key = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  if (!url || !key) return undefined;
  const { createClient } = await import('@supabase/supabase-js');
  client ??= createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false, detectSessionInUrl: false },
  });
  return client;
}

/** `data` is what the function answered, unchecked, and null after any failure. */
export async function callFunction(
  name: 'ai-draft' | 'event',
  body: object,
  signal?: AbortSignal,
): Promise<{ data: unknown; response?: Response }> {
  const backend = await connect().catch(() => undefined);
  return backend && !signal?.aborted
    ? backend.functions.invoke<unknown>(name, { body, signal })
    : { data: null };
}
