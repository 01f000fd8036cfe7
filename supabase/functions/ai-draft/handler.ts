import { draftRequestSchema, MAX_DRAFT_BODY_BYTES, type DraftRequest } from '../_shared/contract/draft.ts';
import { withinDailyLimits } from '../_shared/daily-limit.ts';
import { openDatabase } from '../_shared/database.ts';
import { guarded, type Handler } from '../_shared/guarded.ts';
import { logFailure, type ModelFailure } from '../_shared/log.ts';
import { errorResponse, jsonResponse } from '../_shared/responses.ts';
import { publicKeys, type Env } from '../_shared/settings.ts';
import { answerJsonSchema, replyFromAnswer } from './answer.ts';
import { askModel } from './model.ts';
import { promptFor } from './prompt.ts';
import { draftLimits, modelSettings, type ModelSettings } from './settings.ts';

function modelFailed(failure: ModelFailure): Response {
  logFailure(failure);
  return errorResponse(failure === 'model_timed_out' ? failure : 'model_failed');
}

async function draft(model: ModelSettings, request: DraftRequest): Promise<Response> {
  const answer = await askModel(model, promptFor(request), answerJsonSchema(request));
  if (!answer.ok) return modelFailed(answer.failure);
  const reply = replyFromAnswer(answer.content, request);
  return reply ? jsonResponse(reply) : modelFailed('model_invalid_draft');
}

export function draftHandler(env: Env): Handler {
  const database = openDatabase(env);
  const model = modelSettings(env);
  const limits = draftLimits(env);
  const guards = {
    publicKeys: publicKeys(env),
    maxBodyBytes: MAX_DRAFT_BODY_BYTES,
    schema: draftRequestSchema,
  };

  return guarded(guards, (request) => {
    if (!model) return errorResponse('no_model');
    return withinDailyLimits(database, limits, request.installId, () => draft(model, request));
  });
}
