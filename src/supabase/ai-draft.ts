import type { Draft } from '@/domain/model/entities';
import { rowFor, type Records, type WeekRecord } from '@/domain/model/records';
import { fitToBodyLimit, validReply, type DraftRequest } from '@contract/draft';

import { callFunction } from './backend';
import { recordsToSend, sentId } from './draft-records';

export { DAILY_AI_LIMIT } from '@contract/draft';

const TIMEOUT_MS = 30_000;

type DraftQuery = Pick<DraftRequest, 'installId' | 'kind'> & { records: Records; weeks: WeekRecord[] };

/** A whole, valid draft, or nothing. Aborts `request` itself when time is up. */
export async function fetchDraft(
  { installId, kind, records, weeks }: DraftQuery,
  request: AbortController,
): Promise<Draft | undefined> {
  const body = fitToBodyLimit({ installId, kind, records: recordsToSend(records, weeks) });
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  const reply = validReply(await callFunction('ai-draft', body, request.signal), body);
  clearTimeout(timer);
  if (!reply || request.signal.aborted) return undefined;

  const areas = records.areas.flatMap(({ id }) => {
    const drafted = rowFor(reply.areas, sentId(records, id));
    return drafted ? { ...drafted, areaId: id } : [];
  });
  return { areas, summary: reply.summary };
}
