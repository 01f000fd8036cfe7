import type * as z from 'zod/mini';

import { fullDayText } from '../format/days';
import { countText } from '../format/numbers';
import { lengthInDays } from '../model/calendar';
import type { Review, Week } from '../model/entities';
import { MAX_ACTIVE_AREAS } from '../model/limits';
import { activeAreas } from '../model/records';
import { ROW_LISTS, ROW_NAMES, type BackupFile } from './format';

const WEEK_DAYS = { min: 4, max: 10 };
const WRONG_KIND = 'is the wrong kind of value';

function problemText(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined) return 'is missing';
  switch (issue.code) {
    case 'too_big':
      return issue.origin === 'string'
        ? `is longer than ${issue.maximum} characters`
        : `is over ${issue.maximum}`;
    case 'too_small':
      return issue.origin === 'string' ? 'is empty' : `is under ${issue.minimum}`;
    case 'invalid_format':
      if (issue.format === 'regex') return 'is empty';
      return `is not a real date, written like 2027-01-31${issue.format === 'date' ? '' : 'T09:00:00Z'}`;
    case 'invalid_value':
      return typeof issue.input === typeof issue.values[0]
        ? `is not one of ${issue.values.join(', ')}`
        : WRONG_KIND;
    default:
      return issue.code === 'invalid_type' && issue.expected === 'int' ? 'is not a whole number' : WRONG_KIND;
  }
}

/** "in time log 12, “minutes” is over 960". */
export function fieldError(issue: z.core.$ZodIssue): string {
  const [section, index] = issue.path;
  const list = ROW_LISTS.find((name) => name === section);
  const field = `“${issue.path.findLast((step) => typeof step === 'string')}”`;
  if (!list || typeof index !== 'number') return `${field} ${problemText(issue)}`;
  const row = `${ROW_NAMES[list]} ${index + 1}`;
  return issue.path.length > 2 ? `in ${row}, ${field} ${problemText(issue)}` : `${row} ${problemText(issue)}`;
}

const hasRepeats = (keys: string[]) => new Set(keys).size < keys.length;
const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);
const areaIdsOf = (rows: { areaId: string }[] = []) => rows.map((row) => row.areaId);

function* countErrors(file: BackupFile) {
  if (file.goals.length !== 1) yield `it has ${countText(file.goals.length, 'goal')} instead of one`;
  const active = activeAreas({ areas: file.focusAreas }).length;
  if (active < 1 || active > MAX_ACTIVE_AREAS)
    yield `it has ${active} active focus areas instead of 1 to ${MAX_ACTIVE_AREAS}`;
  for (const list of ROW_LISTS) {
    if (hasRepeats(idsOf(file[list]))) yield `two ${ROW_NAMES[list]}s have the same id`;
  }
  for (const list of ['reviews', 'planComparisons'] as const) {
    if (hasRepeats(file[list].map((row) => row.weekId))) yield `one week has two ${ROW_NAMES[list]}s`;
  }
  if (hasRepeats(file.allocations.map(({ weekId, areaId }) => JSON.stringify([weekId, areaId])))) {
    yield 'one week plans the same focus area twice';
  }
}

function* weekErrors(weeks: Week[]) {
  const open = weeks.filter((week) => week.state !== 'closed');
  if (open.length !== 1) yield `it has ${open.length} open weeks instead of one`;
  if (open[0] !== weeks.at(-1)) yield 'a closed week comes after the open one';
  for (const [index, week] of weeks.entries()) {
    const days = lengthInDays(week);
    const isValid = days >= WEEK_DAYS.min && days <= WEEK_DAYS.max;
    if (!isValid) yield `the week of ${fullDayText(week.startDate)} has the wrong end date`;
    if (week.startDate <= (weeks[index - 1]?.endDate ?? ''))
      yield `two weeks overlap on ${fullDayText(week.startDate)}`;
  }
}

const areaListsOf = ({ perAreaJson, progress }: Review) =>
  [perAreaJson, progress?.answers, progress?.draft?.areas].map(areaIdsOf);

function* referenceErrors(file: BackupFile) {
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
      const index = rows.findIndex(({ [field]: id }) => id !== undefined && !known[field].has(id));
      if (index >= 0) yield `${ROW_NAMES[list]} ${index + 1} refers to a ${target} that is not in the file`;
    }
  }

  const nested = {
    review: file.reviews.flatMap(areaListsOf),
    'plan comparison': file.planComparisons.flatMap(({ planA, planB }) => [planA, planB].map(areaIdsOf)),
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

  const joining = file.reviews.flatMap((review) => review.progress?.joining ?? []);
  const isStray = joining.some((area) => !known.goalId.has(area.goalId));
  if (isStray || hasRepeats(idsOf([...activeAreas({ areas: file.focusAreas }), ...joining]))) {
    yield 'the review in progress adds a focus area that does not fit the others';
  }
}

/** The first way in which well-formed rows fail to make one history. `file.weeks` is oldest first. */
export function historyError(file: BackupFile): string | undefined {
  for (const faults of [countErrors(file), weekErrors(file.weeks), referenceErrors(file)]) {
    for (const fault of faults) return fault;
  }
  return undefined;
}
