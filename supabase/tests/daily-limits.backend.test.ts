import { callFunction } from '@dev/backend/call-function';
import { describeBackend } from '@dev/backend/describe-backend';
import { sampleDraftRequest, sampleEvent } from '@dev/backend/sample-requests';
import { standInControl } from '@dev/backend/stand-in-model';
import { readCounters, readEvents, whileCountersAreLocked, writeCounters } from '@dev/backend/tables';

const limits = {
  AI_DAILY_LIMIT_PER_INSTALL: 5,
  AI_DAILY_LIMIT_TOTAL: 8,
  EVENT_DAILY_LIMIT_PER_INSTALL: 3,
  EVENT_DAILY_LIMIT_TOTAL: 4,
};

/** Makes the calls all at once, and counts their statuses. */
async function statusesOf(count: number, call: () => Promise<Response>) {
  const tally: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, call))) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

describeBackend('daily limits', limits, (backend) => {
  const draft = (request = sampleDraftRequest()) => callFunction(backend, 'ai-draft', request);
  const event = (body = sampleEvent()) => callFunction(backend, 'event', body);

  it("let exactly 5 of one install's 50 parallel calls reach the model", async () => {
    const request = sampleDraftRequest();
    expect(await statusesOf(50, () => draft(request))).toEqual({ 200: 5, 429: 45 });
    expect(await standInControl(backend).requests()).toHaveLength(5);
  });

  it('hold invented ids to the total, and keep no row for those refused', async () => {
    expect(await statusesOf(50, () => draft())).toEqual({ 200: 8, 429: 42 });
    expect(await standInControl(backend).requests()).toHaveLength(8);
    expect((await readCounters(backend)).filter((row) => row.subject !== 'all')).toHaveLength(8);
  });

  it("leave the total untouched by calls over an install's own limit", async () => {
    const greedy = sampleDraftRequest();
    await statusesOf(20, () => draft(greedy));
    expect(await statusesOf(5, () => draft())).toEqual({ 200: 3, 429: 2 });
  });

  it('count both kinds and an id in either case against the same install', async () => {
    const review = sampleDraftRequest('review');
    const summary = { ...sampleDraftRequest('summary'), installId: review.installId.toUpperCase() };
    await statusesOf(3, () => draft(review));

    expect(await statusesOf(3, () => draft(summary))).toEqual({ 200: 2, 429: 1 });
    expect(await (await draft(review)).json()).toEqual({ error: 'over_limit', limit: 5 });
  });

  it('give failed calls back to the install, while the total still bounds the bill', async () => {
    const request = sampleDraftRequest();
    await standInControl(backend).behave('http_500');
    expect(await statusesOf(5, () => draft(request))).toEqual({ 502: 5 });

    await standInControl(backend).behave('answer');
    expect(await statusesOf(5, () => draft(request))).toEqual({ 200: 3, 429: 2 });
    expect(await standInControl(backend).requests()).toHaveLength(8);
    expect(await (await draft(request)).json()).toEqual({ error: 'over_limit' });
  });

  it('give up on a locked table, and neither count the call nor ask the model afterwards', async () => {
    const response = await whileCountersAreLocked(() => draft());
    expect([response.status, await response.json()]).toEqual([500, { error: 'server_error' }]);

    expect((await draft()).status).toBe(200);
    expect((await readCounters(backend)).map((row) => row.calls)).toEqual([1, 1]);
    expect(await standInControl(backend).requests()).toHaveLength(1);
  });

  it('say when to come back, in a header that a browser may read', async () => {
    await statusesOf(8, () => draft());

    const response = await draft();

    expect([response.status, await response.json()]).toEqual([429, { error: 'over_limit' }]);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'retry-after': expect.stringMatching(/^[1-9]\d*$/),
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Retry-After',
    });
    expect(Number(response.headers.get('Retry-After'))).toBeLessThanOrEqual(24 * 60 * 60);
  });

  it('start afresh when the window has ended, and drop its rows', async () => {
    const ended = { scope: 'ai-draft', window_end: '2020-01-01T00:00:00Z' };
    await writeCounters(backend, [
      { ...ended, subject: 'all', calls: 8 },
      { ...ended, subject: '0'.repeat(64), calls: 5 },
    ]);

    expect((await draft()).status).toBe(200);
    expect((await readCounters(backend)).map((row) => row.calls)).toEqual([1, 1]);
  });

  it('give events limits of their own, which cost no drafts', async () => {
    const chatty = sampleEvent();

    expect(await statusesOf(10, () => event(chatty))).toEqual({ 204: 3, 429: 7 });
    expect(await statusesOf(10, () => event())).toEqual({ 204: 1, 429: 9 });
    expect(await readEvents(backend)).toHaveLength(4);
    expect(
      await statusesOf(5, () => draft({ ...sampleDraftRequest(), installId: chatty.installId })),
    ).toEqual({ 200: 5 });
  });
});
