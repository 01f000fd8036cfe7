import { sharedBackend } from '@dev/backend/local-backend';

import { test } from './test';

export const needsBackend = () =>
  test.skip(!sharedBackend(), 'Skipped: the `supabase` command is not on PATH.');

/** Every request from now on that leaves the app's own files. */
export function watchTraffic(app) {
  const requests = [];
  app.page.context().on('request', (request) => request.url().includes(app.url) || requests.push(request));
  return requests;
}
