import * as z from 'zod/mini';

import { parseJson } from '../_shared/json.ts';
import type { ModelFailure } from '../_shared/log.ts';
import type { Message } from './prompt.ts';
import type { ModelSettings } from './settings.ts';

// The app waits 30 s, which leaves it time to hear that the model did not answer.
const DEADLINE_MS = 25_000;

type ModelAnswer = { ok: true; content: string } | { ok: false; failure: ModelFailure };

const failed = (failure: ModelFailure): ModelAnswer => ({ ok: false, failure });

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.nullish(z.string()),
      message: z.object({ content: z.nullish(z.string()), refusal: z.nullish(z.string()) }),
    }),
  ),
});

// A 200 can still hold a proxy's page, an error, a refusal or half an answer.
function readCompletion(body: string): ModelAnswer {
  const choice = completionSchema.safeParse(parseJson(body)).data?.choices[0];
  if (!choice) return failed('model_not_a_completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') return failed('model_refused');
  if (choice.finish_reason === 'length') return failed('model_cut_off');
  return { ok: true, content: choice.message.content ?? '' };
}

/** Asks once. A second try would cost as much again and rarely fit the deadline, so retrying is the user's call. */
export async function askModel(
  model: ModelSettings,
  messages: Message[],
  schema: object,
): Promise<ModelAnswer> {
  const deadline = AbortSignal.timeout(DEADLINE_MS);
  try {
    const response = await fetch(model.endpoint, {
      method: 'POST',
      headers: { Authorization: `Bearer ${model.apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({
        ...model.extraFields,
        model: model.name,
        messages,
        response_format: { type: 'json_schema', json_schema: { name: 'draft', strict: true, schema } },
        [model.tokenField]: model.maxTokens,
      }),
      // The records go to the address that the operator set and nowhere else.
      redirect: 'error',
      signal: deadline,
    });
    const body = await response.text();
    return response.ok ? readCompletion(body) : failed(`model_status_${response.status}`);
  } catch {
    return failed(deadline.aborted ? 'model_timed_out' : 'model_unreachable');
  }
}
