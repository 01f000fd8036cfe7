import { sumOf } from '../model/arithmetic';
import type { FocusArea, ReviewArea } from '../model/entities';
import { rowFor, type Records, type WeekRecord } from '../model/records';
import { areaTime, usualPlanned } from '../week/totals';
import { reviewedWeeks } from './past-reviews';

export type RecapRow = { area: FocusArea; verdict?: ReviewArea; beforeMin: number; afterMin: number };

export type Recap = {
  /** 1 for the first review. */
  number: number;
  reviewed: WeekRecord;
  planned: WeekRecord;
  /** Most time first. */
  rows: RecapRow[];
  /** Time that left some areas and reached others. A short week moves none. */
  movedMin: number;
  gainers: FocusArea[];
};

/** What the latest review changed. */
export function recapOf(records: Records): Recap | undefined {
  const weeks = reviewedWeeks(records.closed);
  const [reviewed] = weeks;
  if (!reviewed) return undefined;
  const planned = records.open;

  const areas = records.areas.filter(
    (area) => rowFor(reviewed.review.perAreaJson, area.id) ?? rowFor(planned.allocations, area.id),
  );
  const gainOf = ({ id }: FocusArea) =>
    usualPlanned(rowFor(planned.allocations, id)) - usualPlanned(rowFor(reviewed.allocations, id));
  const gainers = areas.filter((area) => gainOf(area) > 0);
  const rows = areas.map((area) => ({
    area,
    verdict: rowFor(reviewed.review.perAreaJson, area.id),
    beforeMin: areaTime(reviewed, area).plannedMin,
    afterMin: areaTime(planned, area).plannedMin,
  }));
  return {
    number: weeks.length,
    reviewed,
    planned,
    rows: rows.sort((a, b) => b.afterMin - a.afterMin),
    movedMin: Math.min(
      sumOf(gainers, gainOf),
      sumOf(areas, (area) => Math.max(0, -gainOf(area))),
    ),
    gainers,
  };
}
