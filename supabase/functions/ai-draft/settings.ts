import { DAILY_AI_LIMIT } from '../_shared/contract/draft.ts';
import type { DailyLimits } from '../_shared/daily-limit.ts';
import { wholeNumberSetting, type Env } from '../_shared/settings.ts';

export type ModelSettings = {
  endpoint: string;
  apiKey: string;
  name: string;
  /** Vendors disagree on what the token cap is called, and some refuse a field that they do not know. */
  tokenField: string;
  maxTokens: number;
};

/** Null until the operator has chosen a model: no vendor is the default. */
export function modelSettings(env: Env): ModelSettings | null {
  if (!env.AI_BASE_URL || !env.AI_API_KEY || !env.AI_MODEL) return null;
  return {
    endpoint: `${env.AI_BASE_URL.replace(/\/$/, '')}/chat/completions`,
    apiKey: env.AI_API_KEY,
    name: env.AI_MODEL,
    tokenField: env.AI_TOKEN_FIELD || 'max_completion_tokens',
    maxTokens: wholeNumberSetting(env, 'AI_MAX_TOKENS', 4000),
  };
}

export const draftLimits = (env: Env): DailyLimits => ({
  scope: 'ai-draft',
  perInstall: wholeNumberSetting(env, 'AI_DAILY_LIMIT_PER_INSTALL', DAILY_AI_LIMIT),
  total: wholeNumberSetting(env, 'AI_DAILY_LIMIT_TOTAL', 1000),
});
