import type { DraftReply, DraftRequest } from '../_shared/contract/draft.ts';
import type { ModelFailure } from '../_shared/log.ts';
import { answerJsonSchema, replyFromAnswer } from './answer.ts';
import { askModel } from './model.ts';
import { promptFor } from './prompt.ts';
import type { ModelSettings } from './settings.ts';

export type WrittenDraft = { ok: true; reply: DraftReply } | { ok: false; failure: ModelFailure };

export async function writeDraft(model: ModelSettings, request: DraftRequest): Promise<WrittenDraft> {
  const answer = await askModel(model, promptFor(request), answerJsonSchema(request));
  if (!answer.ok) return answer;
  const reply = replyFromAnswer(answer.content, request);
  return reply ? { ok: true, reply } : { ok: false, failure: 'model_invalid_draft' };
}
