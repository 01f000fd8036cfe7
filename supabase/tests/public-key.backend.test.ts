import { callFunction } from '@dev/backend/call-function';
import { describeBackend } from '@dev/backend/describe-backend';
import { sampleEvent } from '@dev/backend/sample-requests';
import { headersWithKey, readCounters, readEvents } from '@dev/backend/tables';

const PERMISSION_DENIED = '42501';

const counter = { scope: 'ai-draft', window_end: '2100-01-01T00:00:00Z', subject: 'all', calls: 1 };
const event = { install_id: sampleEvent().installId, screen: 'week', action: 'view' };
const countArguments = {
  call_scope: 'event',
  install_hash: '0'.repeat(64),
  install_limit: 9,
  total_limit: 9,
};

describeBackend('the data API', {}, (backend) => {
  const send = (key: string, method: string, path: string, body: object | null) =>
    fetch(`${backend.url}/rest/v1/${path}`, {
      method,
      headers: headersWithKey(key),
      body: body && JSON.stringify(body),
    });
  const allRows = async () => [...(await readCounters(backend)), ...(await readEvents(backend))];

  it.each([
    ['GET', 'call_counters', null],
    ['POST', 'call_counters', counter],
    ['PATCH', 'call_counters?calls=gte.0', { calls: 0 }],
    ['DELETE', 'call_counters?calls=gte.0', null],
    ['GET', 'usage_events', null],
    ['POST', 'usage_events', event],
    ['PATCH', 'usage_events?id=gte.0', { action: 'view' }],
    ['DELETE', 'usage_events?id=gte.0', null],
    ['POST', 'rpc/count_call', countArguments],
    ['POST', 'rpc/refund_call', { call_scope: 'event', install_hash: 'all' }],
  ])('denies the public key %s %s', async (method, path, body) => {
    await callFunction(backend, 'event', sampleEvent());
    const before = await allRows();

    const response = await send(backend.anonKey, method, path, body);

    expect(await response.json()).toMatchObject({ code: PERMISSION_DENIED });
    expect(before).toHaveLength(3);
    expect(await allRows()).toEqual(before);
  });

  it('lets the secret key count a call', async () => {
    const response = await send(backend.serviceKey, 'POST', 'rpc/count_call', countArguments);
    expect(await response.json()).toBe(0);
  });
});
