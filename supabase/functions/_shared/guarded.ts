import type * as z from 'zod/mini';

import { parseJson } from './json.ts';
import { logFailure } from './log.ts';
import { readBody } from './read-body.ts';
import { emptyResponse, errorResponse } from './responses.ts';

type Guards<Body> = { publicKeys: string[]; maxBodyBytes: number; schema: z.ZodMiniType<Body> };

export type Handler = (request: Request) => Promise<Response>;

/** A handler that checks the key, the method, the body's size and its shape, in that order, before serving. */
export function guarded<Body>(
  guards: Guards<Body>,
  serve: (body: Body) => Response | Promise<Response>,
): Handler {
  return async (request) => {
    if (request.method === 'OPTIONS') return emptyResponse();
    // The key ships in the app, so comparing it in constant time would protect nothing.
    const key = request.headers.get('apikey');
    if (!key || !guards.publicKeys.includes(key)) return errorResponse('wrong_key');
    if (request.method !== 'POST') return errorResponse('wrong_method', { Allow: 'POST, OPTIONS' });

    try {
      const text = await readBody(request, guards.maxBodyBytes);
      if (text === null) return errorResponse('too_large');
      const body = guards.schema.safeParse(parseJson(text));
      return body.success ? await serve(body.data) : errorResponse('bad_request');
    } catch {
      // Left uncaught, the platform would log the error's message and answer without CORS headers.
      logFailure('unexpected_error');
      return errorResponse('server_error');
    }
  };
}
