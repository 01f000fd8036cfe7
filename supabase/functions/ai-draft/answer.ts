import * as z from 'zod/mini';

import { areasToDraft, validReply, type DraftReply, type DraftRequest } from '../_shared/contract/draft.ts';
import { parseJson } from '../_shared/json.ts';

const closedObject = (properties: Record<string, object>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

/**
 * The shape that the model must answer in. It is written by hand from types and enums, because a generated
 * schema has bounds and patterns that some vendors refuse. `replyFromAnswer` checks those instead.
 */
export function answerJsonSchema(request: DraftRequest): object {
  const summary = { type: 'string' };
  if (request.kind === 'summary') return closedObject({ summary });
  const area = closedObject({
    areaId: { type: 'string', enum: areasToDraft(request) },
    impact: { type: 'integer', enum: [1, 2, 3, 4, 5] },
    hypothesisCheck: { type: 'string', enum: ['held', 'partly', 'not_held', 'too_early'] },
    decision: { type: 'string', enum: ['stop', 'keep', 'test', 'grow'] },
    action: { type: 'string' },
  });
  return closedObject({ areas: { type: 'array', items: area }, summary });
}

const answerSchema = z.object({ areas: z.optional(z.array(z.looseObject({}))), summary: z.string() });

/** The model's answer as the contract's reply, or null if it does not make a valid one. */
export function replyFromAnswer(content: string, request: DraftRequest): DraftReply | null {
  const { data: answer } = answerSchema.safeParse(parseJson(content));
  if (!answer) return null;
  const areas =
    request.kind === 'summary' ? [] : answer.areas?.map((area) => ({ ...area, aiSuggested: true }));
  return validReply({ areas, summary: answer.summary }, request);
}
