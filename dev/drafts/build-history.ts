import { randomUUID } from 'node:crypto';

import { shiftDay } from '@/domain/model/calendar';
import type { DraftRecords, DraftRequest } from '@contract/draft';

type Row = DraftRecords['weeks'][number]['areas'][number];

/** One area's weeks. `logged`, `reviews` and `notes` are indexed by week. */
export type AreaHistory = Omit<DraftRecords['areas'][number], 'id' | 'active'> & {
  plannedMin: number;
  logged: number[];
  reviews?: Omit<Row, 'areaId' | 'plannedMin' | 'loggedMin'>[];
  notes?: Record<number, string>;
  /** Set only where any careful reader of the records would agree. */
  shouldStop?: boolean;
};

export type History = {
  kind?: DraftRequest['kind'];
  measure: Pick<DraftRecords['measure'], 'name' | 'unit'> & Partial<DraftRecords['measure']>;
  /** One for each week. */
  outcomes: (number | undefined)[];
  daysGone?: number;
  areas: AreaHistory[];
};

const dayOf = (week: number, weekday: number) => shiftDay('2027-01-04', 7 * week + weekday);

export const areaIdAt = (place: number): string => `a${place + 1}`;

/** The request that the app would send for this history. */
export function requestFor({ kind = 'review', measure, outcomes, daysGone, areas }: History): DraftRequest {
  const records: DraftRecords = {
    measure: { lowerIsBetter: false, resetsWeekly: false, ...measure },
    areas: areas.map(({ name, hypothesis, delayWeeks, test }, place) => ({
      id: areaIdAt(place),
      name,
      hypothesis,
      active: true,
      delayWeeks,
      test,
    })),
    weeks: outcomes.map((outcome, week) => ({
      startDate: dayOf(week, 0),
      endDate: dayOf(week, 6),
      daysGone: week === outcomes.length - 1 ? daysGone : undefined,
      outcome,
      areas: areas.map(({ plannedMin, logged, reviews }, place) => ({
        areaId: areaIdAt(place),
        plannedMin,
        loggedMin: logged[week] ?? 0,
        ...reviews?.[week],
      })),
    })),
    changeNotes: outcomes.flatMap((_, week) =>
      areas.flatMap(({ notes }, place) => {
        const text = notes?.[week];
        return text ? { date: dayOf(week, place), areaId: areaIdAt(place), text } : [];
      }),
    ),
  };
  return { installId: randomUUID(), kind, records };
}
