import { sumOf } from '../model/arithmetic';
import type { ChangeNote, FocusArea, ReviewArea } from '../model/entities';
import { allWeeks, rowFor, type Records, type WeekRecord } from '../model/records';
import { areaTime, timeAcross, tookPart, type AreaTime } from '../week/totals';

export type AreaWeek = AreaTime & { week: WeekRecord; verdict?: ReviewArea; notes: ChangeNote[] };

export const verdictIn = (week: WeekRecord, area: FocusArea): ReviewArea | undefined =>
  week.state === 'closed' ? rowFor(week.review?.perAreaJson, area.id) : undefined;

export const areaWeek = (week: WeekRecord, area: FocusArea): AreaWeek => ({
  ...areaTime(week, area),
  week,
  verdict: verdictIn(week, area),
  notes: week.changeNotes.filter((note) => note.areaId === area.id),
});

/** The weeks in which the area has anything to show, newest first. */
export const weeksOfArea = (records: Records, area: FocusArea): WeekRecord[] =>
  allWeeks(records)
    .filter((week) => tookPart(week, area) || week.changeNotes.some((note) => note.areaId === area.id))
    .reverse();

export function areaSummary(records: Records, area: FocusArea) {
  const weeks = allWeeks(records).filter((week) => tookPart(week, area));
  const verdicts = weeks.flatMap((week) => verdictIn(week, area) ?? []);
  const judged = verdicts.filter((verdict) => verdict.hypothesisCheck !== 'too_early');
  return {
    totalMin: timeAcross(weeks, area),
    weekCount: weeks.length,
    /** Oldest first. */
    decisions: verdicts.map((verdict) => verdict.decision),
    meanImpact:
      verdicts.length > 0 ? sumOf(verdicts, (verdict) => verdict.impact) / verdicts.length : undefined,
    judgedCount: judged.length,
    heldCount: judged.filter((verdict) => verdict.hypothesisCheck === 'held').length,
  };
}
