import { supabaseOnPath } from './supabase-cli';

/** Jest's global setup. A developer may lack the Supabase CLI, but CI must not pass by skipping. */
export default function checkForSupabase(): void {
  if (supabaseOnPath()) return;
  if (process.env.CI) throw new Error('The backend tests must run in CI, but `supabase` is not on PATH.');
  console.warn('\nSkipped the backend tests: they need the local Supabase, and `supabase` is not on PATH.');
}
