import * as z from 'zod/mini';

import { guarded } from './guarded.ts';

it('turns a crash into a fixed code, in the reply and in the log', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  const handler = guarded({ publicKeys: ['a'], maxBodyBytes: 100, schema: z.string() }, (note) =>
    Promise.reject(new Error(note)),
  );

  const response = await handler(
    new Request('http://localhost', { method: 'POST', headers: { apikey: 'a' }, body: '"a private note"' }),
  );

  expect([response.status, await response.json()]).toEqual([500, { error: 'server_error' }]);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(log.mock.calls).toEqual([['unexpected_error']]);
});
