import * as z from 'zod/mini';

import {
  areasToDraft,
  CHECKS,
  DECISIONS,
  IMPACTS,
  MAX_LINE_LENGTH,
  MAX_SUMMARY_LENGTH,
  TEST_LENGTHS,
  validReply,
  type DraftReply,
  type DraftRequest,
} from '../_shared/contract/draft.ts';
import { parseJson } from '../_shared/json.ts';
import { shorten } from './shorten.ts';

const CODE_FENCE = /```(?:json)?(.*)```/is;
const NO_SUMMARY = 'This draft has no summary.';

const closedObject = (properties: Record<string, object>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

/**
 * The shape that the model must answer in. Areas are keyed by id, since a list would let it skip or repeat one.
 * It has only types and enums: some vendors refuse bounds and patterns.
 */
export function answerJsonSchema(request: DraftRequest): object {
  const summary = { type: 'string' };
  if (request.kind === 'summary') return closedObject({ summary });
  // A model writes the fields in this order, so its decision follows from its reason.
  const area = closedObject({
    impact: { type: 'integer', enum: IMPACTS },
    hypothesisCheck: { type: 'string', enum: CHECKS },
    reason: { type: 'string' },
    decision: { type: 'string', enum: DECISIONS },
    testWeeks: { type: 'integer', enum: TEST_LENGTHS },
    action: { type: 'string' },
  });
  const areas = closedObject(Object.fromEntries(areasToDraft(request).map((id) => [id, area])));
  return closedObject({ areas, summary });
}

// Only the texts are read here. `validReply` checks the rest.
const areaAnswerSchema = z.looseObject({ action: z.string(), reason: z.nullish(z.string()) });
const summaryAnswerSchema = z.object({ summary: z.string().check(z.trim()) });
const reviewAnswerSchema = z.extend(summaryAnswerSchema, { areas: z.record(z.string(), areaAnswerSchema) });

const oneLine = (text: string) => shorten(text.replace(/\s+/g, ' ').trim(), MAX_LINE_LENGTH);

const suggestion = (
  areaId: string,
  { action, reason, testWeeks, ...verdict }: z.infer<typeof areaAnswerSchema>,
) => ({
  ...verdict,
  areaId,
  action: oneLine(action),
  reason: oneLine(reason ?? '') || undefined,
  testWeeks: verdict.decision === 'test' ? TEST_LENGTHS.find((weeks) => weeks === testWeeks) : undefined,
  aiSuggested: true,
});

function readReview(answer: unknown) {
  const { data } = reviewAnswerSchema.safeParse(answer);
  if (!data) return null;
  const areas = Object.entries(data.areas).map(([areaId, area]) => suggestion(areaId, area));
  return { areas, summary: data.summary || NO_SUMMARY };
}

/** The model's answer as the contract's reply, or null if it does not make a valid one. */
export function replyFromAnswer(content: string, request: DraftRequest): DraftReply | null {
  const json = parseJson(content) ?? parseJson(CODE_FENCE.exec(content)?.[1] ?? '');
  const answer = request.kind === 'review' ? readReview(json) : summaryAnswerSchema.safeParse(json).data;
  if (!answer) return null;
  return validReply({ areas: [], ...answer, summary: shorten(answer.summary, MAX_SUMMARY_LENGTH) }, request);
}
