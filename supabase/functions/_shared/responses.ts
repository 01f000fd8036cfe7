import { corsHeaders } from '@supabase/supabase-js/cors';

const CORS_HEADERS = {
  ...corsHeaders,
  'Access-Control-Allow-Methods': 'POST, OPTIONS',
  'Access-Control-Expose-Headers': 'Retry-After',
  'Access-Control-Max-Age': '86400',
};

const STATUS_OF_ERROR = {
  bad_request: 400,
  wrong_key: 401,
  wrong_method: 405,
  too_large: 413,
  over_limit: 429,
  server_error: 500,
  model_failed: 502,
  no_model: 503,
  model_timed_out: 504,
};

export const emptyResponse = (): Response => new Response(null, { status: 204, headers: CORS_HEADERS });

export const jsonResponse = (body: unknown): Response => Response.json(body, { headers: CORS_HEADERS });

/** An error is a fixed code and at most a setting's value, so it cannot echo a record. */
export const errorResponse = (
  error: keyof typeof STATUS_OF_ERROR,
  headers?: Record<string, string>,
  details?: { limit?: number },
): Response =>
  Response.json(
    { error, ...details },
    { status: STATUS_OF_ERROR[error], headers: { ...CORS_HEADERS, ...headers } },
  );
