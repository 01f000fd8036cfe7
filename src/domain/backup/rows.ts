import { safeColour } from '../model/area-colours';
import type { Week } from '../model/entities';
import {
  compareText,
  inAreaOrder,
  oldestFirst,
  openWeeks,
  type Dated,
  type NoFields,
  type Records,
  type WeekRecord,
} from '../model/records';
import { noEntries } from '../week/new-week';
import { refiled } from '../week/open-weeks';
import type { BackupFile } from './format';

/** The records as the file's flat lists. */
export function toRows(records: Records): Omit<BackupFile, 'schemaVersion' | 'exportedAt' | 'settings'> {
  const { goal, areas, closed, open, otherOpen, ...unwritten } = records;
  unwritten satisfies NoFields;
  const weeks = [...closed, open];
  const entries = <Item extends Dated>(listOf: (week: WeekRecord) => Item[]) => [
    ...closed.flatMap(listOf),
    ...openWeeks(records)
      .flatMap(listOf)
      .map((item) => ({ ...item, weekId: open.id })),
  ];
  return {
    goals: [goal],
    focusAreas: areas,
    weeks: weeks.map(
      ({ allocations, timeLogs, changeNotes, outcomeEntries, review, comparison, ...week }) => week,
    ),
    otherOpenWeeks: otherOpen.map(({ state, timeLogs, changeNotes, outcomeEntries, ...week }) => week),
    allocations: weeks.flatMap((week) => week.allocations),
    timeLogs: entries((week) => week.timeLogs),
    changeNotes: entries((week) => week.changeNotes),
    outcomeEntries: entries((week) => week.outcomeEntries),
    reviews: weeks.flatMap((week) => week.review ?? []),
    planComparisons: weeks.flatMap((week) => week.comparison ?? []),
  };
}

function byWeek<Row extends { weekId: string }>(rows: Row[]) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.weekId) ?? [];
    group.push(row);
    groups.set(row.weekId, group);
  }
  return (weekId: string) => groups.get(weekId) ?? [];
}

export function toRecords(file: BackupFile): Records | undefined {
  const areas = file.focusAreas
    .sort((a, b) => a.order - b.order || compareText(a.id, b.id))
    .map((area, place) => ({ ...area, colour: safeColour(area.colour, place) }));
  const [allocations, logs, notes] = [
    byWeek(file.allocations),
    byWeek(file.timeLogs),
    byWeek(file.changeNotes),
  ];
  const [outcomes, reviews, comparisons] = [
    byWeek(file.outcomeEntries),
    byWeek(file.reviews),
    byWeek(file.planComparisons),
  ];
  const closed = file.weeks.map(
    (week): WeekRecord =>
      ({
        ...week,
        allocations: inAreaOrder(areas, allocations(week.id)),
        timeLogs: logs(week.id).sort(oldestFirst),
        changeNotes: notes(week.id).sort(oldestFirst),
        outcomeEntries: outcomes(week.id).sort(oldestFirst),
        review: reviews(week.id)[0],
        comparison: comparisons(week.id)[0],
      }) satisfies Record<Exclude<keyof WeekRecord, keyof Week>, unknown>,
  );
  const [goal] = file.goals;
  const open = closed.pop();
  const otherOpen = (file.otherOpenWeeks ?? []).map((week): WeekRecord => ({
    ...week,
    state: 'planning',
    ...noEntries(),
  }));
  return goal && open && refiled({ goal, areas, closed, open, otherOpen });
}
