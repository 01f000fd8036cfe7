import { median } from '../model/arithmetic';
import type { FocusArea } from '../model/entities';
import { memoize } from '../model/memoize';
import { allWeeks, type Records } from '../model/records';
import { loggedIn, tookPart, totalLogged } from '../week/totals';

const USUAL_WEEKS = { min: 2, max: 4 };

const recentLoggedWeeks = memoize((records: Records) =>
  allWeeks(records)
    .filter((week) => week.startDate <= records.open.startDate && week.timeLogs.length > 0)
    .slice(-USUAL_WEEKS.max),
);

const usualOf = (minutes: number[]) =>
  minutes.length < USUAL_WEEKS.min ? undefined : Math.round(median(minutes));

/** The median over the last four weeks with any time logged, up to the one in review. It takes two. */
export const usualTotal = (records: Records): number | undefined =>
  usualOf(recentLoggedWeeks(records).map(totalLogged));

/** The same for one area, over those of the weeks that it took part in. */
export const usualTime = (records: Records, area: FocusArea): number | undefined =>
  usualOf(
    recentLoggedWeeks(records)
      .filter((week) => tookPart(week, area))
      .map((week) => loggedIn(week, area)),
  );

const COMMON_LENGTHS = [30, 45, 90, 120];

/** Four lengths for a log, shortest first: those repeated most in recent weeks, and then common ones. */
export function usualLogLengths(records: Records): number[] {
  const counts = new Map(COMMON_LENGTHS.map((minutes) => [minutes, 1]));
  for (const { minutes } of allWeeks(records)
    .slice(-USUAL_WEEKS.max)
    .flatMap((week) => week.timeLogs)) {
    counts.set(minutes, (counts.get(minutes) ?? 0) + 1);
  }
  const mostUsed = [...counts].sort(([, a], [, b]) => b - a).slice(0, COMMON_LENGTHS.length);
  return mostUsed.map(([minutes]) => minutes).sort((a, b) => a - b);
}
