import * as z from 'zod/mini';

import { DAILY_AI_LIMIT } from '../_shared/contract/draft.ts';
import type { DailyLimits } from '../_shared/daily-limit.ts';
import { parseJson } from '../_shared/json.ts';
import { wholeNumberSetting, type Env } from '../_shared/settings.ts';

export type ModelSettings = {
  endpoint: string;
  apiKey: string;
  name: string;
  /** Vendors disagree on what the token cap is called, and some refuse a field that they do not know. */
  tokenField: string;
  maxTokens: number;
  /** What else the vendor wants in the request, such as `reasoning_effort`. */
  extraFields: Record<string, unknown>;
};

// A mistyped value stops the function, since it may be what keeps records out of a vendor's training.
function extraFields({ AI_EXTRA_FIELDS }: Env): ModelSettings['extraFields'] {
  const { data } = z.record(z.string(), z.unknown()).safeParse(parseJson(AI_EXTRA_FIELDS || '{}'));
  if (!data) throw new Error('AI_EXTRA_FIELDS must be a JSON object.');
  return data;
}

/** Null until the operator has chosen a model: no vendor is the default. */
export function modelSettings(env: Env): ModelSettings | null {
  if (!env.AI_BASE_URL || !env.AI_API_KEY || !env.AI_MODEL) return null;
  return {
    endpoint: `${env.AI_BASE_URL.replace(/\/$/, '')}/chat/completions`,
    apiKey: env.AI_API_KEY,
    name: env.AI_MODEL,
    tokenField: env.AI_TOKEN_FIELD || 'max_completion_tokens',
    maxTokens: wholeNumberSetting(env, 'AI_MAX_TOKENS', 4000),
    extraFields: extraFields(env),
  };
}

export const draftLimits = (env: Env): DailyLimits => ({
  scope: 'ai-draft',
  perInstall: wholeNumberSetting(env, 'AI_DAILY_LIMIT_PER_INSTALL', DAILY_AI_LIMIT),
  total: wholeNumberSetting(env, 'AI_DAILY_LIMIT_TOTAL', 1000),
});
