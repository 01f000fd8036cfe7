import { fullDayText } from '../format/days';
import { countText } from '../format/numbers';
import { lengthInDays, type Span } from '../model/calendar';
import type { PlanComparison, Review, Week } from '../model/entities';
import { MAX_ACTIVE_AREAS } from '../model/limits';
import { activeAreas, compareText, type WeekRecord } from '../model/records';
import { ROW_LISTS, ROW_NAMES, type BackupFile, type RowList } from './format';

type Rows = Pick<BackupFile, RowList>;

const WEEK_DAYS = { min: 4, max: 10 };

const hasRepeats = (keys: string[]) => keys.length > 1 && new Set(keys).size < keys.length;
const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);
const areaIdsOf = (rows: { areaId: string }[] = []) => rows.map((row) => row.areaId);
const reviewAreaLists = ({ perAreaJson, progress, joinedAreaIds = [] }: Review) => [
  ...[perAreaJson, progress?.answers, progress?.draft?.areas].map(areaIdsOf),
  joinedAreaIds,
];
const comparisonAreaLists = ({ planA, planB }: PlanComparison) => [planA, planB].map(areaIdsOf);

function hasRealLength(week: Span): boolean {
  const days = lengthInDays(week);
  return days >= WEEK_DAYS.min && days <= WEEK_DAYS.max;
}

/** The file's lists, with what its other open weeks hold added at their ends. */
function allRows({ otherOpenWeeks = [], ...rows }: BackupFile): Rows {
  return {
    ...rows,
    weeks: rows.weeks.concat(otherOpenWeeks.map((week) => ({ ...week, state: 'planning' }))),
    allocations: rows.allocations.concat(otherOpenWeeks.flatMap((week) => week.allocations)),
    reviews: rows.reviews.concat(otherOpenWeeks.flatMap((week) => week.review ?? [])),
    planComparisons: rows.planComparisons.concat(otherOpenWeeks.flatMap((week) => week.comparison ?? [])),
  };
}

function* countErrors(rows: Rows) {
  if (rows.goals.length !== 1) yield `it has ${countText(rows.goals.length, 'goal')} instead of one`;
  const active = activeAreas({ areas: rows.focusAreas }).length;
  if (active < 1 || active > MAX_ACTIVE_AREAS)
    yield `it has ${active} active focus areas instead of 1 to ${MAX_ACTIVE_AREAS}`;
  for (const list of ROW_LISTS) {
    if (hasRepeats(idsOf(rows[list]))) yield `two ${ROW_NAMES[list]}s have the same id`;
  }
  for (const list of ['reviews', 'planComparisons'] as const) {
    if (hasRepeats(rows[list].map((row) => row.weekId))) yield `one week has two ${ROW_NAMES[list]}s`;
  }
  if (hasRepeats(rows.allocations.map(({ weekId, areaId }) => `${weekId.length} ${weekId}${areaId}`))) {
    yield 'one week plans the same focus area twice';
  }
}

function* openWeekErrors({ weeks, otherOpenWeeks = [], ...file }: BackupFile) {
  const open = weeks.filter((week) => week.state !== 'closed');
  if (open.length !== 1) yield `it has ${open.length} open weeks instead of one`;
  if (otherOpenWeeks.length === 0) return;

  for (const { id, startDate, allocations, review, comparison } of otherOpenWeeks) {
    if ([...allocations, review, comparison].some((row) => row && row.weekId !== id))
      yield `the week of ${fullDayText(startDate)} holds the plan or review of another week`;
  }
  // The flat lists are read only for the weeks in `weeks`, so such a row would be dropped.
  const others = new Set(idsOf(otherOpenWeeks));
  for (const list of ROW_LISTS.filter((name) => name !== 'weeks')) {
    const index = file[list].findIndex((row) => 'weekId' in row && others.has(row.weekId));
    if (index >= 0) yield `${ROW_NAMES[list]} ${index + 1} refers to a week that is not in “weeks”`;
  }
}

function* weekErrors(unsorted: Week[]) {
  const weeks = [...unsorted].sort((a, b) => compareText(a.startDate, b.startDate));
  for (const [index, week] of weeks.entries()) {
    const before = weeks[index - 1];
    if (!hasRealLength(week)) yield `the week of ${fullDayText(week.startDate)} has the wrong end date`;
    if (!before) continue;
    if (week.startDate <= before.endDate) yield `two weeks overlap on ${fullDayText(week.startDate)}`;
    if (week.state === 'closed' && before.state !== 'closed') yield 'a closed week comes after the open one';
  }
}

function* referenceErrors(file: Rows) {
  const known = {
    goalId: new Set(idsOf(file.goals)),
    weekId: new Set(idsOf(file.weeks)),
    areaId: new Set(idsOf(file.focusAreas)),
  };
  const targets = [
    ['goalId', 'goal'],
    ['weekId', 'week'],
    ['areaId', 'focus area'],
  ] as const;
  for (const list of ROW_LISTS) {
    const rows: { id: string; goalId?: string; weekId?: string; areaId?: string }[] = file[list];
    for (const [field, target] of targets) {
      // Only a change note's area is optional, so the first row tells which other ids a list has.
      if (list !== 'changeNotes' && rows[0]?.[field] === undefined) continue;
      const ids = known[field];
      const index = rows.findIndex(({ [field]: id }) => id !== undefined && !ids.has(id));
      if (index >= 0) yield `${ROW_NAMES[list]} ${index + 1} refers to a ${target} that is not in the file`;
    }
  }

  const nested = {
    review: file.reviews.flatMap(reviewAreaLists),
    'plan comparison': file.planComparisons.flatMap(comparisonAreaLists),
  };
  for (const [owner, lists] of Object.entries(nested)) {
    if (lists.flat().some((id) => !known.areaId.has(id)))
      yield `a ${owner} refers to a focus area that is not in the file`;
    if (lists.some(hasRepeats)) yield `a ${owner} has the same focus area twice`;
  }
  if (
    file.planComparisons.some(({ planA, planB }) =>
      [...planA, ...planB].some((row) => !known.weekId.has(row.weekId)),
    )
  ) {
    yield 'a plan comparison refers to a week that is not in the file';
  }

  const active = activeAreas({ areas: file.focusAreas });
  const openId = file.weeks.find((week) => week.state !== 'closed')?.id;
  for (const { weekId, progress: { joining = [] } = {} } of file.reviews) {
    const isStray = joining.some((area) => !known.goalId.has(area.goalId));
    // A review that was put aside may name an area that has come back since.
    if (isStray || hasRepeats(idsOf(weekId === openId ? [...active, ...joining] : joining)))
      yield 'the review in progress adds a focus area that does not fit the others';
  }
}

/** The first way in which well-formed rows fail to make one history. */
export function historyError(file: BackupFile): string | undefined {
  const rows = allRows(file);
  for (const faults of [
    countErrors(rows),
    openWeekErrors(file),
    weekErrors(rows.weeks),
    referenceErrors(rows),
  ]) {
    for (const fault of faults) return fault;
  }
  return undefined;
}

const areaListsIn = ({ allocations, review, comparison }: WeekRecord) => [
  areaIdsOf(allocations),
  ...(review ? reviewAreaLists(review) : []),
  ...(comparison ? comparisonAreaLists(comparison) : []),
];

/** Every area that the weeks name. */
export function areaIdsIn(weeks: WeekRecord[]): Set<string> {
  const ids = new Set<string>();
  for (const week of weeks) {
    for (const list of areaListsIn(week)) for (const id of list) ids.add(id);
    for (const { areaId } of [...week.timeLogs, ...week.changeNotes]) if (areaId) ids.add(areaId);
  }
  return ids;
}

/** Whether a stored week could stand in a backup that has its areas. */
export function isSoundWeek(week: WeekRecord, goalId: string, weekIds: Set<string>): boolean {
  const { id, allocations, timeLogs, changeNotes, outcomeEntries, review, comparison } = week;
  const isOwn = (row?: { weekId: string }) => !row || row.weekId === id;
  return (
    week.goalId === goalId &&
    hasRealLength(week) &&
    [allocations, timeLogs, changeNotes, outcomeEntries].every(
      (rows) => rows.every(isOwn) && !hasRepeats(idsOf(rows)),
    ) &&
    [review, comparison].every(isOwn) &&
    (!comparison || [...comparison.planA, ...comparison.planB].every((row) => weekIds.has(row.weekId))) &&
    !areaListsIn(week).some(hasRepeats) &&
    (review?.progress?.joining ?? []).every((area) => area.goalId === goalId)
  );
}
