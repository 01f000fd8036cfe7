import { randomUUID } from 'node:crypto';

import type { DraftRequest } from '@contract/draft';
import type { UsageEvent } from '@contract/event';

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

const areaId = (index: number) => `a${index + 1}`;

const dayOf = (week: number, weekday: number) =>
  new Date(Date.UTC(2027, 0, 4 + 7 * week + weekday)).toISOString().slice(0, 10);

/** Five areas with a note each in every week, from an install that has not called before. */
export function sampleDraftRequest(kind: DraftRequest['kind'] = 'review', weekCount = 3): DraftRequest {
  const weeks = Array.from({ length: weekCount }, (_, week) => week);
  const isReviewed = (week: number) => kind === 'summary' || week < weekCount - 1;
  return {
    installId: randomUUID(),
    kind,
    records: {
      measure: {
        name: 'Meetings booked',
        unit: 'meetings',
        target: 60,
        lowerIsBetter: false,
        resetsWeekly: false,
      },
      areas: AREAS.map(({ name, hypothesis }, index) => ({
        id: areaId(index),
        name,
        hypothesis,
        active: true,
      })),
      weeks: weeks.map((week) => ({
        startDate: dayOf(week, 0),
        endDate: dayOf(week, 6),
        outcome: 10 + 4 * week,
        areas: AREAS.map(({ name, impact }, index) => ({
          areaId: areaId(index),
          plannedMin: 120,
          loggedMin: 180 - 30 * index,
          ...(isReviewed(week) && {
            impact,
            hypothesisCheck: 'partly',
            decision: 'keep',
            action: `Start Monday with ${name}`,
          }),
        })),
      })),
      changeNotes: weeks.flatMap((week) =>
        AREAS.map(({ note }, index) => ({ date: dayOf(week, index), areaId: areaId(index), text: note })),
      ),
    },
  };
}

export const sampleEvent = (): UsageEvent => ({
  installId: randomUUID(),
  screen: 'week',
  action: 'log_time',
});
