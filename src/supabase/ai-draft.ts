import { addSeconds } from 'date-fns/addSeconds';
import * as z from 'zod/mini';

import type { Day } from '@/domain/model/calendar';
import type { Draft } from '@/domain/model/entities';
import { rowFor, type Records, type WeekRecord } from '@/domain/model/records';
import type { DailyLimit } from '@/domain/review/draft-gate';
import { fitToBodyLimit, validReply, type DraftRequest } from '@contract/draft';

import { callFunction } from './backend';
import { recordsToSend, sentId } from './draft-records';

export { DAILY_AI_LIMIT } from '@contract/draft';

const TIMEOUT_MS = 30_000;

type DraftQuery = Pick<DraftRequest, 'installId' | 'kind'> & {
  records: Records;
  weeks: WeekRecord[];
  today: Day;
};

const overLimitSchema = z.object({ error: z.literal('over_limit'), limit: z.optional(z.int()) });

async function limitIn(response: Response | undefined): Promise<DailyLimit | undefined> {
  if (response?.status !== 429) return undefined;
  const { data } = overLimitSchema.safeParse(await response.json().catch(() => undefined));
  const endsAt = addSeconds(new Date(), Number(response.headers.get('Retry-After')));
  return data && endsAt > new Date() ? { perDay: data.limit, endsAt: endsAt.toISOString() } : undefined;
}

/** A whole, valid draft, or the limit that refused it, or neither. Aborts `request` itself when time is up. */
export async function fetchDraft(
  { installId, kind, records, weeks, today }: DraftQuery,
  request: AbortController,
): Promise<{ draft?: Draft; limit?: DailyLimit }> {
  const body = fitToBodyLimit({ installId, kind, records: recordsToSend(records, weeks, today) });
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  const { data, response } = await callFunction('ai-draft', body, request.signal);
  const limit = await limitIn(response);
  clearTimeout(timer);
  const reply = validReply(data, body);
  if (!reply || request.signal.aborted) return { limit };

  const areas = records.areas.flatMap(({ id }) => {
    const drafted = rowFor(reply.areas, sentId(records, id));
    return drafted ? { ...drafted, areaId: id } : [];
  });
  return { draft: { areas, summary: reply.summary } };
}
