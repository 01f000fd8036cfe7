import type { BackendAddress } from './backend-address';

export type FunctionName = 'ai-draft' | 'event';

/** Posts with the public key, as the app does. A string goes as it is, and anything else as JSON. */
export const callFunction = (
  { url, anonKey }: BackendAddress,
  name: FunctionName,
  body: unknown,
  overrides?: RequestInit,
): Promise<Response> =>
  fetch(`${url}/functions/v1/${name}`, {
    method: 'POST',
    headers: { apikey: anonKey, 'Content-Type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...overrides,
  });
