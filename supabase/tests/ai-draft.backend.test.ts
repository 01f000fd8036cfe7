import { createHash } from 'node:crypto';

import * as z from 'zod';

import { MAX_DRAFT_BODY_BYTES, validReply } from '@contract/draft';
import { callFunction } from '@dev/backend/call-function';
import { describeBackend } from '@dev/backend/describe-backend';
import { readCounters, readEvents, readFunctionLog } from '@dev/backend/local-backend';
import { sampleDraftRequest } from '@dev/backend/sample-requests';
import { standInControl } from '@dev/backend/stand-in-model';
import released from '@dev/released/v1/ai-draft.json';

const MARKER = 'private-marker';

function markedRequest() {
  const request = sampleDraftRequest();
  const { measure, areas, weeks, changeNotes } = request.records;
  measure.name = measure.unit = areas[0].name = areas[0].hypothesis = MARKER;
  weeks[0].areas[0].action = changeNotes[0].text = MARKER;
  return request;
}

async function withNewLogLines(call: () => Promise<Response>) {
  const before = await readFunctionLog();
  const response = await call();
  const added = (await readFunctionLog()).slice(before.length);
  return { response, lines: added.split('\n').filter(Boolean) };
}

describeBackend('ai-draft', {}, (backend) => {
  const call = (body: unknown, overrides?: RequestInit) => callFunction(backend, 'ai-draft', body, overrides);
  const modelRequests = () => standInControl(backend).requests();

  describe('answers', () => {
    it('a review with one suggestion for each active area', async () => {
      const request = sampleDraftRequest('review');
      request.records.areas[4].active = false;

      const response = await call(request);
      const reply = await response.json();

      expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
      expect(validReply(reply, request)).toEqual(reply);
      expect(reply.areas).toMatchObject(
        ['a1', 'a2', 'a3', 'a4'].map((areaId) => ({ areaId, aiSuggested: true })),
      );
      expect(reply.areas[0]).toMatchObject({ decision: 'stop', reason: expect.stringContaining('3h of 2h') });
      expect(reply.summary).toContain('from 14 to 18');
    });

    it('a first week with a way to check each guess', async () => {
      const request = sampleDraftRequest('review', 1);
      const { areas } = await (await call(request)).json();

      expect((await modelRequests())[0].body.messages[0].content).toContain('make the guess checkable');
      expect(areas).toMatchObject(
        request.records.areas.map(({ hypothesis }) => ({ action: expect.stringContaining(hypothesis) })),
      );
    });

    it.each(released.requests)('the 1.0 app’s $kind with a reply that it accepts', async (request) => {
      const reply = z.fromJSONSchema(released.replySchema).parse(await (await call(request)).json());
      expect(reply.areas.map(({ areaId }) => areaId)).toEqual(
        request.kind === 'review' ? ['a1', 'a2', 'a3'] : [],
      );
    });

    it.each([
      ['code_fence', (reply) => reply.summary, /^Meetings booked/],
      ['long_summary', (reply) => reply.summary, /^.{1980,1999}…$/],
      ['long_lines', (reply) => reply.areas[0].action, /^.{260,279}…$/],
    ] as const)('when the model writes a %s', async (behaviour, textOf, expected) => {
      await standInControl(backend).behave(behaviour);
      const request = sampleDraftRequest();
      expect(textOf(validReply(await (await call(request)).json(), request))).toMatch(expected);
    });

    it('a summary with no areas', async () => {
      const response = await call(sampleDraftRequest('summary', 12));
      expect(await response.json()).toEqual({ areas: [], summary: expect.stringContaining('from 10 to 54') });
    });

    it('when the model is slow', async () => {
      await standInControl(backend).behave('answer', { delayMs: 300 });
      expect((await call(sampleDraftRequest())).status).toBe(200);
    });

    it('a body of exactly the limit', async () => {
      const body = JSON.stringify(sampleDraftRequest()).padEnd(MAX_DRAFT_BODY_BYTES);
      expect((await call(body)).status).toBe(200);
    });

    it("a browser's preflight, which has no key", async () => {
      const response = await call(undefined, { method: 'OPTIONS', headers: {} });
      expect(response.status).toBe(204);
      expect(response.headers.get('Access-Control-Allow-Headers')?.split(', ')).toEqual(
        expect.arrayContaining(['apikey', 'authorization', 'content-type', 'x-client-info']),
      );
    });
  });

  describe('refuses, without counting the call or asking the model,', () => {
    const good = sampleDraftRequest();
    // Not JSON either, so it shows which guard comes first.
    const tooLarge = 'x'.repeat(MAX_DRAFT_BODY_BYTES + 1);

    it.each([
      ['no key', good, { headers: {} }, 401, 'wrong_key'],
      ['a wrong key', good, { headers: { apikey: 'wrong' } }, 401, 'wrong_key'],
      ['a wrong key before a large body', tooLarge, { headers: { apikey: 'wrong' } }, 401, 'wrong_key'],
      ['a GET', undefined, { method: 'GET' }, 405, 'wrong_method'],
      ['a large body before a bad one', tooLarge, {}, 413, 'too_large'],
      [
        'a large body of unstated length',
        undefined,
        { body: new Blob([tooLarge]).stream(), duplex: 'half' },
        413,
        'too_large',
      ],
      ['an empty body', '', {}, 400, 'bad_request'],
      ['broken JSON', JSON.stringify(good).slice(0, -1), {}, 400, 'bad_request'],
      [
        'a field beyond the records',
        { ...good, records: { ...good.records, goalTitle: 'Win' } },
        {},
        400,
        'bad_request',
      ],
      ['a thirteenth week', sampleDraftRequest('review', 13), {}, 400, 'bad_request'],
    ])('%s', async (_, body, overrides, status, error) => {
      const response = await call(body, overrides);

      expect([response.status, await response.json()]).toEqual([status, { error }]);
      expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
      expect(await modelRequests()).toEqual([]);
      expect(await readCounters(backend)).toEqual([]);
    });
  });

  describe('fails after one try, and logs a fixed code, when the model gives', () => {
    it.each([
      ['http_429', 502, 'model_failed', 'model_status_429'],
      ['http_500', 502, 'model_failed', 'model_status_500'],
      ['html_in_200', 502, 'model_failed', 'model_not_a_completion'],
      ['error_in_200', 502, 'model_failed', 'model_not_a_completion'],
      ['cut_off_json', 502, 'model_failed', 'model_invalid_draft'],
      ['out_of_tokens', 502, 'model_failed', 'model_cut_off'],
      ['refusal', 502, 'model_failed', 'model_refused'],
      ['impact_9', 502, 'model_failed', 'model_invalid_draft'],
      ['missing_area', 502, 'model_failed', 'model_invalid_draft'],
      ['repeated_area', 502, 'model_failed', 'model_invalid_draft'],
      ['unknown_area', 502, 'model_failed', 'model_invalid_draft'],
      ['hang', 504, 'model_timed_out', 'model_timed_out'],
    ] as const)('%s', async (behaviour, status, error, logCode) => {
      await standInControl(backend).behave(behaviour);

      const { response, lines } = await withNewLogLines(() => call(markedRequest()));

      expect([response.status, await response.json()]).toEqual([status, { error }]);
      expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
      expect(await modelRequests()).toHaveLength(1);
      expect(lines).toContainEqual(expect.stringContaining(logCode));
      expect(lines).not.toContainEqual(expect.stringContaining(MARKER));
    });
  });

  describe('keeps records private:', () => {
    it('the model gets the records in four fields, and nothing that names the install', async () => {
      const request = markedRequest();
      await call(request);

      const [sent] = await modelRequests();
      const [installCounter] = (await readCounters(backend)).filter((row) => row.subject !== 'all');

      expect(sent.body).toEqual({
        model: 'stand-in',
        messages: [
          { role: 'system', content: expect.not.stringContaining(MARKER) },
          { role: 'user', content: expect.stringContaining(MARKER) },
        ],
        response_format: { type: 'json_schema', json_schema: expect.objectContaining({ strict: true }) },
        max_completion_tokens: 4000,
      });
      for (const secret of [request.installId, installCounter.subject, backend.anonKey, backend.serviceKey]) {
        expect(JSON.stringify(sent)).not.toContain(secret);
      }
    });

    it('the database gets two counts and a hash', async () => {
      const request = markedRequest();
      await call(request);

      const subjects = ['all', createHash('sha256').update(request.installId).digest('hex')].sort();
      expect(await readCounters(backend)).toEqual(
        subjects.map((subject) => ({ scope: 'ai-draft', window_end: expect.any(String), subject, calls: 1 })),
      );
      expect(await readEvents(backend)).toEqual([]);
    });

    it('the log gets nothing from a good, a broken or a refused request', async () => {
      const request = markedRequest();
      const responses = [
        await call(request),
        await call(MARKER),
        await call({ ...request, [MARKER]: MARKER }),
      ];

      expect(responses.map((response) => response.status)).toEqual([200, 400, 400]);
      expect(await readFunctionLog()).not.toMatch(new RegExp(`${MARKER}|${request.installId}`));
    });
  });
});

describeBackend('ai-draft with no model set', { AI_MODEL: '', AI_DAILY_LIMIT_TOTAL: 0 }, (backend) => {
  it('refuses a bad body first', async () => {
    expect((await callFunction(backend, 'ai-draft', {})).status).toBe(400);
  });

  it('answers 503 before it looks at the limits, and makes up no draft', async () => {
    const response = await callFunction(backend, 'ai-draft', sampleDraftRequest());

    expect([response.status, await response.json()]).toEqual([503, { error: 'no_model' }]);
    expect(await standInControl(backend).requests()).toEqual([]);
  });
});

const EXTRA_FIELDS = {
  reasoning_effort: 'low',
  provider: { data_collection: 'deny', require_parameters: true },
};

describeBackend(
  'ai-draft with extra fields set',
  { AI_EXTRA_FIELDS: JSON.stringify(EXTRA_FIELDS) },
  (backend) => {
    it('passes them to the vendor', async () => {
      await callFunction(backend, 'ai-draft', sampleDraftRequest());
      expect(await standInControl(backend).requests()).toMatchObject([{ body: EXTRA_FIELDS }]);
    });
  },
);
