import { create } from 'zustand';

import type { Review } from '@/domain/model/entities';
import type { DailyLimit } from '@/domain/review/draft-gate';

export type Summary = { request?: AbortController; text?: string; hasFailed?: boolean };

type AiRequests = {
  /** The draft on its way, and the status that cancelling it brings back. */
  draft?: { request: AbortController; statusBefore: Review['aiDraftStatus'] };
  isFailureDismissed?: boolean;
  /** Keyed by the records that were sent, so a summary never stands beside other figures than its own. */
  summaries: Record<string, Summary | undefined>;
  /** Set if the latest request met a daily limit. */
  limit?: DailyLimit;
};

/** None of this is saved. */
export const useAiRequests = create<AiRequests>(() => ({ summaries: {} }));

/** For when the records are replaced or deleted. */
export function forgetAiRequests(): void {
  const { draft, summaries } = useAiRequests.getState();
  useAiRequests.setState(useAiRequests.getInitialState(), true);
  for (const waiting of [draft, ...Object.values(summaries)]) waiting?.request?.abort();
}
