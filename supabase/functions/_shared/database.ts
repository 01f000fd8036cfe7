import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { secretKeys, type Env } from './settings.ts';

type UsageEventRow = { install_id: string; screen: string; action: string };

// The part of the migrations that the functions use.
type Schema = {
  public: {
    Tables: {
      usage_events: { Row: UsageEventRow; Insert: UsageEventRow; Update: never; Relationships: [] };
    };
    Views: Record<never, never>;
    Functions: {
      count_call: {
        Args: { call_scope: string; install_hash: string; install_limit: number; total_limit: number };
        Returns: number;
      };
    };
  };
};

export type Database = SupabaseClient<Schema>;

export function openDatabase(env: Env): Database {
  const [secretKey] = secretKeys(env);
  if (!env.SUPABASE_URL || !secretKey) throw new Error('The Supabase URL or secret key is missing.');
  return createClient<Schema>(env.SUPABASE_URL, secretKey, {
    auth: { persistSession: false, autoRefreshToken: false, detectSessionInUrl: false },
  });
}
