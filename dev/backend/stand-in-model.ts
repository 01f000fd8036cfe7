import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Briefing } from '../../supabase/functions/ai-draft/briefing';
import { BEHAVIOURS, errorReply, jsonReply, type HttpReply } from './stand-in-behaviours';
import type { Conduct, ModelRequest, ReceivedRequest } from './stand-in-control';
import { writeReview, writeSummary, type Answer } from './stand-in-writer';

export type { Behaviour } from './stand-in-behaviours';
export { standInControl } from './stand-in-control';

const STAND_IN_API_KEY = 'stand-in-key';

/** The function's settings for a stand-in at this address. */
export const standInSettings = (modelUrl: string | URL) => ({
  AI_BASE_URL: new URL('/v1', modelUrl).href,
  AI_API_KEY: STAND_IN_API_KEY,
  AI_MODEL: 'stand-in',
});

type State = Conduct & { requests: ReceivedRequest[] };

const freshState = (): State => ({ behaviour: 'answer', delayMs: 0, requests: [] });

function goodAnswer({ messages, response_format }: ModelRequest): Answer {
  const records = messages.at(-1)?.content.match(/^<records>([^<]*)<\/records>$/)?.[1];
  if (!records) throw new Error('The last message holds no records.');
  const briefing: Briefing = JSON.parse(records);
  const asksForAreas = response_format.json_schema.schema.required.includes('areas');
  return asksForAreas ? writeReview(briefing) : writeSummary(briefing);
}

async function complete(request: IncomingMessage, { behaviour, delayMs, requests }: State) {
  const body = (await json(request)) as ModelRequest;
  const start = performance.now();
  const received = { headers: request.headers, body, tookMs: 0 };
  requests.push(received);
  if (request.headers.authorization !== `Bearer ${STAND_IN_API_KEY}`) return errorReply(401, 'Wrong key.');
  await sleep(delayMs, undefined, { ref: false });
  const reply = BEHAVIOURS[behaviour](goodAnswer(body));
  received.tookMs = performance.now() - start;
  return reply;
}

async function route(request: IncomingMessage, state: State): Promise<HttpReply | null> {
  switch (`${request.method} ${request.url}`) {
    case 'POST /v1/chat/completions':
      return complete(request, state);
    case 'GET /control/requests':
      return jsonReply(200, state.requests);
    case 'PUT /control/conduct':
      Object.assign(state, (await json(request)) as Conduct);
      return jsonReply(200, {});
    case 'POST /control/reset':
      Object.assign(state, freshState());
      return jsonReply(200, {});
    default:
      return errorReply(404, 'No such route.');
  }
}

/** Serves Chat Completions under `${modelUrl}/v1`, on a free port. */
export async function startStandInModel(): Promise<{ modelUrl: string; stop: () => Promise<void> }> {
  const state = freshState();
  const server = createServer(async (request, response) => {
    const reply = await route(request, state).catch((error) => errorReply(400, String(error)));
    if (reply) response.writeHead(reply.status, { 'Content-Type': reply.contentType }).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    modelUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
