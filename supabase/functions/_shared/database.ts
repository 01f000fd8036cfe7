import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { secretKeys, type Env } from './settings.ts';

// With the model's 25 s, this stays inside the 30 s that the app waits.
const DEADLINE_MS = 4000;

type CounterRow = { scope: string; subject: string; calls: number };
type UsageEventRow = { install_id: string; screen: string; action: string };

// The part of the migrations that the functions use.
type Schema = {
  public: {
    Tables: {
      call_counters: { Row: CounterRow; Insert: never; Update: never; Relationships: [] };
      usage_events: { Row: UsageEventRow; Insert: UsageEventRow; Update: never; Relationships: [] };
    };
    Views: Record<never, never>;
    Functions: {
      count_call: {
        Args: { call_scope: string; install_hash: string; install_limit: number; total_limit: number };
        Returns: number;
      };
      refund_call: { Args: { call_scope: string; install_hash: string }; Returns: undefined };
    };
  };
};

export type Database = SupabaseClient<Schema>;

export function openDatabase(env: Env): Database {
  const [secretKey] = secretKeys(env);
  if (!env.SUPABASE_URL || !secretKey) throw new Error('The Supabase URL or secret key is missing.');
  return createClient<Schema>(env.SUPABASE_URL, secretKey, {
    auth: { persistSession: false, autoRefreshToken: false, detectSessionInUrl: false },
    db: { timeout: DEADLINE_MS },
  });
}
