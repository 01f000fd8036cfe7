import * as z from 'zod/mini';

export type Env = Record<string, string | undefined>;

/** A blank setting takes the default. A mistyped one stops the function, since a guess could lift a cap. */
export function wholeNumberSetting(env: Env, name: string, byDefault: number): number {
  const value = env[name];
  if (!value) return byDefault;
  if (!/^\d{1,9}$/.test(value)) throw new Error(`${name} must be a whole number of at most 9 digits.`);
  return Number(value);
}

const namedKeysSchema = z.record(z.string(), z.string());

// A project has named keys, a legacy JWT key, or both.
function projectKeys(namedKeys: string | undefined, legacyKey: string | undefined): string[] {
  const keys = namedKeys ? Object.values(namedKeysSchema.parse(JSON.parse(namedKeys))) : [];
  return legacyKey ? [...keys, legacyKey] : keys;
}

export const publicKeys = (env: Env): string[] =>
  projectKeys(env.SUPABASE_PUBLISHABLE_KEYS, env.SUPABASE_ANON_KEY);

export const secretKeys = (env: Env): string[] =>
  projectKeys(env.SUPABASE_SECRET_KEYS, env.SUPABASE_SERVICE_ROLE_KEY);
