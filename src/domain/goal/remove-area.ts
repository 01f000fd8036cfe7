import { activeAreas, allWeeks, rowFor, type Command, type Records, type WeekRecord } from '../model/records';
import { accept, refuse } from '../model/result';

const hasHistory = (records: Records, areaId: string) =>
  allWeeks(records).some(({ timeLogs, changeNotes, review }) =>
    [timeLogs, changeNotes, review?.perAreaJson, review?.reopenedAt ? review.progress?.answers : []].some(
      (rows) => rows?.some((row) => row.areaId === areaId),
    ),
  );

/** Only an area with no records and no reviews can go, and never the last active one. */
export const canRemoveArea = (records: Records, areaId: string): boolean =>
  activeAreas(records).some(({ id }) => id !== areaId) && !hasHistory(records, areaId);

function weekWithout(week: WeekRecord, areaId: string): WeekRecord {
  const others = <Row extends { areaId: string }>(rows: Row[]) => rows.filter((row) => row.areaId !== areaId);
  const { review, comparison } = week;
  const progress = review?.progress;
  const isNamed =
    progress ||
    review?.joinedAreaIds?.includes(areaId) ||
    rowFor([...week.allocations, ...(comparison?.planA ?? []), ...(comparison?.planB ?? [])], areaId);
  if (!isNamed) return week;
  return {
    ...week,
    allocations: others(week.allocations),
    comparison: comparison && {
      ...comparison,
      planA: others(comparison.planA),
      planB: others(comparison.planB),
    },
    review: review && {
      ...review,
      joinedAreaIds: review.joinedAreaIds?.filter((id) => id !== areaId),
      progress: progress && {
        ...progress,
        answers: others(progress.answers),
        draft: progress.draft && { ...progress.draft, areas: others(progress.draft.areas) },
        joining: progress.joining.filter(({ id }) => id !== areaId),
        planEdits: others(progress.planEdits),
      },
    },
  };
}

export const withoutArea = (records: Records, areaId: string): Records => ({
  ...records,
  areas: records.areas.filter(({ id }) => id !== areaId),
  closed: records.closed.map((week) => weekWithout(week, areaId)),
  open: weekWithout(records.open, areaId),
  otherOpen: records.otherOpen.map((week) => weekWithout(week, areaId)),
});

/** For an area added by mistake. */
export const removeArea: Command<string> = (records, areaId) =>
  canRemoveArea(records, areaId)
    ? accept(withoutArea(records, areaId))
    : refuse('An area with records, or your only one, cannot be removed. Stop it in a review.');
