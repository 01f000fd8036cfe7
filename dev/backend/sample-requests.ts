import { randomUUID } from 'node:crypto';

import type { DraftRequest } from '@contract/draft';
import type { UsageEvent } from '@contract/event';

import { requestFor } from '../drafts/build-history';

const AREAS = [
  {
    name: 'Cold outreach',
    hypothesis: 'More emails bring more meetings',
    note: 'No replies to 40 emails',
    impact: 2,
  },
  {
    name: 'Referrals',
    hypothesis: 'Happy customers open doors',
    note: 'Two introductions came in',
    impact: 5,
  },
  {
    name: 'Demos',
    hypothesis: 'Shorter demos get a second call',
    note: 'Cut the demo to 20 minutes',
    impact: 3,
  },
  {
    name: 'Follow-ups',
    hypothesis: 'Same-day replies keep deals warm',
    note: 'Revived a stalled deal',
    impact: 4,
  },
  {
    name: 'Case studies',
    hypothesis: 'Proof shortens the first call',
    note: 'Published a new one',
    impact: 3,
  },
] as const;

/** Five areas with a note each in every week, from an install that has not called before. */
export function sampleDraftRequest(kind: DraftRequest['kind'] = 'review', weekCount = 3): DraftRequest {
  const weeks = Array.from({ length: weekCount }, (_, week) => week);
  const reviewed = kind === 'summary' ? weeks : weeks.slice(1);
  return requestFor({
    kind,
    measure: { name: 'Meetings booked', unit: 'meetings', target: 60 },
    outcomes: weeks.map((week) => 10 + 4 * week),
    areas: AREAS.map(({ name, hypothesis, note, impact }, place) => ({
      name,
      hypothesis,
      plannedMin: 120,
      logged: weeks.map(() => 180 - 30 * place),
      notes: weeks.map(() => note),
      reviews: reviewed.map(() => ({
        impact,
        hypothesisCheck: 'partly',
        decision: 'keep',
        action: `Start Monday with ${name}`,
      })),
    })),
  });
}

export const sampleEvent = (): UsageEvent => ({
  installId: randomUUID(),
  screen: 'week',
  action: 'log_time',
});
