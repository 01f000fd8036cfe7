import { millisecondsInDay } from 'date-fns/constants';

import {
  DAYS_IN_WEEK,
  daysBetween,
  isBridge,
  lengthInDays,
  shiftDay,
  type Day,
  type Span,
} from '../../model/calendar';
import { compareText, entriesOf, ENTRY_LISTS, type WeekRecord } from '../../model/records';
import { isSoundWeek } from '../validation';
import { RECENT_OPEN_WEEKS } from './keys';
import type { Version } from './newest-version';
import { weeksIn } from './section';

/** The days between two weeks that were read, where something else was not. */
type Hole = { after: Day; before: Day };

const END_OF_TIME: Span = { startDate: '9999-12-31', endDate: '9999-12-31' };
const byDate = (a: Span, b: Span) => compareText(a.startDate, b.startDate);
const isIn = (holes: Hole[], span: Span) =>
  holes.some(({ after, before }) => span.startDate > after && span.endDate < before);

/** Accepts each sound week that shares no id or day with one accepted before. */
function weekFilter(goalId: string, weekIds: Set<string>) {
  const taken = new Set<string | number>();
  return (week: WeekRecord): boolean => {
    if (!isSoundWeek(week, goalId, weekIds)) return false;
    const first = Date.parse(week.startDate) / millisecondsInDay;
    const marks = [week.id, ...Array.from({ length: lengthInDays(week) }, (_, day) => first + day)];
    if (marks.some((mark) => taken.has(mark))) return false;
    for (const mark of marks) taken.add(mark);
    return true;
  };
}

function holesIn(line: (Span | undefined)[]): Hole[] {
  let after = '';
  return line.flatMap((week, index) => {
    if (!week) return [];
    const hole = { after, before: week.startDate };
    after = week.endDate;
    return index > 0 && !line[index - 1] ? hole : [];
  });
}

/** Where the records begin if weeks before `first` are lost: the week of setup, as far as can be told. */
function firstDay(first: Span, setUpOn: Day | undefined): Day {
  const weeks =
    setUpOn && setUpOn <= first.endDate ? Math.ceil(daysBetween(setUpOn, first.startDate) / DAYS_IN_WEEK) : 1;
  return shiftDay(first.startDate, -DAYS_IN_WEEK * weeks);
}

const unfilled = (holes: Hole[], weeks: Span[], setUpOn: Day | undefined): Span[] =>
  weeks.flatMap((week, index) => {
    const previous = weeks[index - 1];
    if (!holes.some(({ after, before }) => week.startDate > after && week.startDate <= before)) return [];
    const startDate = previous ? shiftDay(previous.endDate, 1) : firstDay(week, setUpOn);
    return startDate < week.startDate ? { startDate, endDate: shiftDay(week.startDate, -1) } : [];
  });

/** Weeks that follow each other, as one span. */
function runsOf(weeks: Span[]): Span[] {
  const runs: Span[] = [];
  for (const { startDate, endDate } of [...weeks].sort(byDate)) {
    const last = runs.at(-1);
    if (last && daysBetween(last.endDate, startDate) <= 1) last.endDate = endDate;
    else runs.push({ startDate, endDate });
  }
  return runs;
}

/** A copy from before a confirm or a Reopen has the wrong state, and a review that does not fit the right one. */
const inState = (week: WeekRecord, state: WeekRecord['state']): WeekRecord =>
  week.state === state ? week : { ...week, state, review: undefined };

/** An older copy may still hold an entry that has since moved to another week. */
function withoutMoved(copies: WeekRecord[], kept: WeekRecord[]): WeekRecord[] {
  if (copies.length === 0) return [];
  const held = new Set(kept.flatMap(entriesOf).map(({ list, item }) => list + item.id));
  return copies.map((week) =>
    ENTRY_LISTS.reduce(
      (soFar, list) => ({ ...soFar, [list]: week[list].filter(({ id }) => !held.has(list + id)) }),
      week,
    ),
  );
}

/** Every week of the version that can be read. Older copies fill the holes, and only the holes. */
export function recoverWeeks({ history, open, older }: Version, goalId: string, setUpOn: Day | undefined) {
  const storedOpen = open ? weeksIn(open) : [];
  const stored = [...storedOpen.filter((week) => week.state !== 'closed'), ...history.flatMap(weeksIn)];
  const spares = older.flatMap(weeksIn);
  const accepts = weekFilter(goalId, new Set([...stored, ...spares].map((week) => week.id)));
  // Of two weeks that overlap, the one of an odd length has the damaged date.
  const kept = new Set(
    [...stored.filter((week) => !isBridge(week)), ...stored.filter(isBridge)].filter(accepts),
  );
  const ifKept = (week?: WeekRecord) => (week && kept.has(week) ? week : undefined);

  const keptOpen = storedOpen.filter(ifKept).sort(byDate);
  const recent = keptOpen.filter((week) => week.state === 'planning');
  const afterHistory = (recent.length < RECENT_OPEN_WEEKS ? keptOpen : recent)[0] ?? END_OF_TIME;
  const line = history
    .flatMap(({ weeks, isAltered }) =>
      isAltered ? weeks.flatMap((week) => [undefined, week, undefined]) : weeks,
    )
    .map(ifKept);
  const holes = holesIn([...line, afterHistory]);
  const closedTo = line.findLast((week) => week?.state === 'closed')?.endDate ?? '';
  const isOpenHurt = !open?.weeks.every(ifKept);
  const copies = spares.filter(
    (week) => (isIn(holes, week) || (isOpenHurt && week.startDate > closedTo)) && accepts(week),
  );

  const weeks = [...kept, ...withoutMoved(copies, [...kept])].sort(byDate);
  const openFrom = (weeks.find((week) => kept.has(week) && week.state !== 'closed') ?? END_OF_TIME).startDate;
  // A copy of the week that was open before a confirm is closed now, if the open section shows that confirm.
  const closedCount =
    1 +
    weeks.findLastIndex(
      (week) =>
        week.startDate < openFrom && (week.state === 'closed' || (!isOpenHurt && week.state !== 'planning')),
    );
  const unclosed = weeks.slice(closedCount);
  // Weeks from two saves can have two that are active or in review.
  const leading = [...keptOpen, ...unclosed].find(({ state }) => state === 'active' || state === 'in_review');
  const altered = history
    .filter((section) => section.isAltered)
    .flatMap(weeksIn)
    .filter(ifKept);
  return {
    closed: weeks.slice(0, closedCount).map((week) => inState(week, 'closed')),
    unclosed: unclosed.map((week) => (week === leading ? week : inState(week, 'planning'))),
    missing: unfilled(holes, weeks, setUpOn),
    doubtful: runsOf([
      ...copies,
      ...altered,
      ...(isOpenHurt || open?.isAltered ? [...keptOpen, ...unclosed.slice(-1)] : []),
    ]),
    isWhole: holes.length === 0 && !isOpenHurt && !open?.isAltered,
  };
}
