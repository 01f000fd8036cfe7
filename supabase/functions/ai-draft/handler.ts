import { draftRequestSchema, MAX_DRAFT_BODY_BYTES, type DraftRequest } from '../_shared/contract/draft.ts';
import { withinDailyLimits } from '../_shared/daily-limit.ts';
import { openDatabase } from '../_shared/database.ts';
import { guarded, type Handler } from '../_shared/guarded.ts';
import { logFailure } from '../_shared/log.ts';
import { errorResponse, jsonResponse } from '../_shared/responses.ts';
import { publicKeys, type Env } from '../_shared/settings.ts';
import { draftLimits, modelSettings, type ModelSettings } from './settings.ts';
import { writeDraft } from './write-draft.ts';

async function draft(model: ModelSettings, request: DraftRequest): Promise<Response> {
  const written = await writeDraft(model, request);
  if (written.ok) return jsonResponse(written.reply);
  logFailure(written.failure);
  return errorResponse(written.failure === 'model_timed_out' ? written.failure : 'model_failed');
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
