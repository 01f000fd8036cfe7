import { withinDailyLimits } from './daily-limit.ts';
import type { Database } from './database.ts';

it('serves nothing while the database cannot count', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  const database = { rpc: async () => ({ data: null, error: new Error('Down') }) } as unknown as Database;
  const serve = jest.fn();

  const response = await withinDailyLimits(
    database,
    { scope: 'event', perInstall: 1, total: 1 },
    'id',
    serve,
  );

  expect(response.status).toBe(500);
  expect(serve).not.toHaveBeenCalled();
  expect(log.mock.calls).toEqual([['counter_unavailable']]);
});
