import type { Message } from '../../supabase/functions/ai-draft/prompt';
import { fetchOk } from './fetch-ok';
import type { Behaviour } from './stand-in-behaviours';

/** The body of a Chat Completions call. */
export type ModelRequest = {
  model: string;
  messages: Message[];
  response_format: { type: string; json_schema: { strict: boolean; schema: { required: string[] } } };
};

export type ReceivedRequest = {
  headers: Record<string, string | string[] | undefined>;
  body: ModelRequest;
  /** The stand-in's own time on the request. 0 until it has a reply. */
  tookMs: number;
};

export type Conduct = { behaviour: Behaviour; delayMs: number };

/** Steers a running stand-in model over HTTP, so it works from any process. */
export function standInControl({ modelUrl }: { modelUrl: string }) {
  return {
    /** Applies to every request until the next `behave` or `reset`. */
    async behave(behaviour: Behaviour, { delayMs = 0 } = {}): Promise<void> {
      const conduct: Conduct = { behaviour, delayMs };
      await fetchOk(`${modelUrl}/control/conduct`, { method: 'PUT', body: JSON.stringify(conduct) });
    },
    async requests(): Promise<ReceivedRequest[]> {
      return JSON.parse(await fetchOk(`${modelUrl}/control/requests`));
    },
    /** Forgets the requests and goes back to answering at once. */
    async reset(): Promise<void> {
      await fetchOk(`${modelUrl}/control/reset`, { method: 'POST' });
    },
  };
}
