/** A field that is wrong, and how. The path leads to it from the top of the file. */
export type FieldFault = { path: PropertyKey[]; problem: string };

// A phone's clock can be decades out, so these are wide. The target's date is the user's to choose.
const YEARS = { from: '1900', until: '3000' };
// A typed number has at most 15 digits. Adding one to the last value can make a few more.
const SIZES = { min: 1e-15, max: 5e15 };

const WEEK = ['startDate', 'endDate', 'confirmedAt', 'review', 'timeLogs', 'changeNotes', 'outcomeEntries'];
const REVIEW = ['completedAt', 'reopenedAt', 'plannedStart', 'perAreaJson', 'progress'];
const AREA = ['createdAt', 'order'];
const LISTS = {
  goals: ['createdAt', 'measureSince', 'baseline', 'target'],
  focusAreas: AREA,
  weeks: WEEK,
  otherOpenWeeks: WEEK,
  timeLogs: ['date', 'createdAt'],
  changeNotes: ['date', 'createdAt'],
  outcomeEntries: ['date', 'createdAt', 'value'],
  reviews: REVIEW,
};

/** For each kind of record, the fields that the schema leaves unbounded, and those that lead to more. */
const FIELDS: Record<string, string[]> = {
  ...LISTS,
  file: ['exportedAt', ...Object.keys(LISTS)],
  review: REVIEW,
  progress: ['joining', 'answers'],
  joining: AREA,
  perAreaJson: ['testStart'],
  answers: ['testStart'],
};

type Value = object | string | number | undefined;

function fieldFault(value: Value, field: string): FieldFault | undefined {
  if (typeof value === 'string') {
    const isOutside = value < YEARS.from || value >= YEARS.until;
    return isOutside ? { path: [], problem: `is in the year ${Number(value.slice(0, 4))}` } : undefined;
  }
  if (!value) return undefined;
  if (typeof value === 'object') return limitFault(value, field);
  const size = Math.abs(value);
  return size < SIZES.min || size > SIZES.max ? { path: [], problem: 'has more than 15 digits' } : undefined;
}

/** A date or number that the app could never have written, in a well-formed record or list of this kind. */
export function limitFault(records: object, kind: string): FieldFault | undefined {
  const rows: Record<string, Value>[] = Array.isArray(records) ? records : [records];
  for (const field of FIELDS[kind] ?? []) {
    for (let index = 0; index < rows.length; index += 1) {
      const fault = fieldFault(rows[index]?.[field], field);
      if (fault) return rows === records ? under(index, under(field, fault)) : under(field, fault);
    }
  }
  return undefined;
}

export const under = (step: PropertyKey, fault?: FieldFault): FieldFault | undefined =>
  fault && { ...fault, path: [step, ...fault.path] };
