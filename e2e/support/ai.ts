import { AI_CONSENT_VERSION } from '@/domain/review/draft-gate';

import { TODAY } from './app';

export const AI_FUNCTION = '**/functions/v1/ai-draft';

export const CONSENTED = { aiConsentAt: `${TODAY}T09:00:00Z`, aiConsentVersion: AI_CONSENT_VERSION };

/** What the function answers at 15:00 UTC to an install that has had its ten. */
export const OVER_LIMIT = {
  status: 429,
  headers: { 'Retry-After': String(9 * 60 * 60), 'Access-Control-Expose-Headers': 'Retry-After' },
  json: { error: 'over_limit', limit: 10 },
};
