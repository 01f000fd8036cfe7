import { reviewsOfArea } from '../history/past-reviews';
import type { Span } from '../model/calendar';
import type { Decision, Impact, Verdict } from '../model/entities';
import type { Records, WeekRecord } from '../model/records';
import { loggedIn } from '../week/totals';
import type { Answer } from './answers';

export const STRIP_REVIEWS = 6;

export type StripColumn = { week: Span; loggedMin: number; impact?: Impact; decision?: Decision };

/** An area's last six reviews, oldest first, ending in this one. It is empty in the area's first review. */
export function historyStrip(records: Records, { area, impact }: Answer): StripColumn[] {
  const column = (week: WeekRecord, verdict: Partial<Verdict>) => ({
    week,
    loggedMin: loggedIn(week, area),
    impact: verdict.impact,
    decision: verdict.decision,
  });
  const past = reviewsOfArea(records, area.id)
    .slice(0, STRIP_REVIEWS - 1)
    .reverse();
  return past.length === 0
    ? []
    : [...past.map(({ week, verdict }) => column(week, verdict)), column(records.open, { impact })];
}
