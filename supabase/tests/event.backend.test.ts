import { callFunction } from '@dev/backend/call-function';
import { describeBackend } from '@dev/backend/describe-backend';
import { readCounters, readEvents, readFunctionLog } from '@dev/backend/local-backend';
import { sampleEvent } from '@dev/backend/sample-requests';

const MARKER = 'private-marker';

describeBackend('event', {}, (backend) => {
  const event = sampleEvent();
  const tooLarge = MARKER.repeat(100);

  it('stores its three fields and when they came', async () => {
    const response = await callFunction(backend, 'event', event);

    expect(response.status).toBe(204);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(await readEvents(backend)).toEqual([
      {
        id: expect.any(Number),
        received_at: expect.any(String),
        install_id: event.installId,
        screen: 'week',
        action: 'log_time',
      },
    ]);
  });

  it.each([
    ['no key', event, { headers: {} }, 401, 'wrong_key'],
    ['a wrong key before a large body', tooLarge, { headers: { apikey: 'wrong' } }, 401, 'wrong_key'],
    ['a large body before a bad one', tooLarge, {}, 413, 'too_large'],
    ['a fourth field', { ...event, note: MARKER }, {}, 400, 'bad_request'],
    ['text as the screen', { ...event, screen: MARKER }, {}, 400, 'bad_request'],
    ['text as the action', { ...event, action: MARKER }, {}, 400, 'bad_request'],
    ['text as the id', { ...event, installId: MARKER }, {}, 400, 'bad_request'],
    ['a missing field', { ...event, action: undefined }, {}, 400, 'bad_request'],
    ['a list of events', [event], {}, 400, 'bad_request'],
  ])('refuses %s, and keeps nothing of it', async (_, body, overrides, status, error) => {
    const response = await callFunction(backend, 'event', body, overrides);

    expect([response.status, await response.json()]).toEqual([status, { error }]);
    expect(await readEvents(backend)).toEqual([]);
    expect(await readCounters(backend)).toEqual([]);
    expect(await readFunctionLog()).not.toContain(MARKER);
  });
});
