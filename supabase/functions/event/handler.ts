import { usageEventSchema, type UsageEvent } from '../_shared/contract/event.ts';
import { withinDailyLimits } from '../_shared/daily-limit.ts';
import { openDatabase, type Database } from '../_shared/database.ts';
import { guarded, type Handler } from '../_shared/guarded.ts';
import { logFailure } from '../_shared/log.ts';
import { emptyResponse, errorResponse } from '../_shared/responses.ts';
import { publicKeys, wholeNumberSetting, type Env } from '../_shared/settings.ts';

const MAX_EVENT_BODY_BYTES = 1024;

async function saveEvent(database: Database, { installId, screen, action }: UsageEvent): Promise<Response> {
  const { error } = await database.from('usage_events').insert({ install_id: installId, screen, action });
  if (!error) return emptyResponse();
  logFailure('event_not_saved');
  return errorResponse('server_error');
}

export function eventHandler(env: Env): Handler {
  const database = openDatabase(env);
  const limits = {
    scope: 'event',
    perInstall: wholeNumberSetting(env, 'EVENT_DAILY_LIMIT_PER_INSTALL', 500),
    total: wholeNumberSetting(env, 'EVENT_DAILY_LIMIT_TOTAL', 100_000),
  };
  const guards = {
    publicKeys: publicKeys(env),
    maxBodyBytes: MAX_EVENT_BODY_BYTES,
    schema: usageEventSchema,
  };

  return guarded(guards, (event) =>
    withinDailyLimits(database, limits, event.installId, () => saveEvent(database, event)),
  );
}
