import type { FocusArea } from '../model/entities';
import { activeAreas, rowFor, type Records } from '../model/records';
import { tookPart } from './totals';

/** Active areas that were added or brought back only after the week reviewed, and so are not rated in it. */
export function satOutAreas(records: Records): FocusArea[] {
  const { open, otherOpen } = records;
  // Where all the week's own areas have gone since, the review rates the present ones rather than none.
  if (!activeAreas(records).some((area) => tookPart(open, area))) return [];
  const isInReview = (area: FocusArea) =>
    tookPart(open, area) || rowFor(open.review?.progress?.answers, area.id);
  const cameLater = (area: FocusArea) =>
    open.review?.reopenedAt ?? otherOpen.some((week) => tookPart(week, area));
  return activeAreas(records).filter((area) => !isInReview(area) && cameLater(area));
}

export function reviewedAreas(records: Records): FocusArea[] {
  const satOut = satOutAreas(records);
  return activeAreas(records).filter((area) => !satOut.includes(area));
}
