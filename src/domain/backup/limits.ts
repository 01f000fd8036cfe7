/** A field that is wrong, and how. The path leads to it from the top of the file. */
export type FieldFault = { path: PropertyKey[]; problem: string };

// A phone's clock can be decades out, so these are wide. The target's date is the user's to choose.
const YEARS = { from: '1900', until: '3000' };
const CLOCK_FIELDS = new Set([
  ...['date', 'startDate', 'endDate', 'measureSince', 'testStart', 'plannedStart'],
  ...['createdAt', 'confirmedAt', 'completedAt', 'reopenedAt', 'exportedAt'],
]);
// A typed number has at most 15 digits. Adding one to the last value can make a few more.
const SIZES = { min: 1e-15, max: 5e15 };

function problemWith(field: string, value: unknown): string | undefined {
  if (typeof value === 'string') {
    const isOutside = CLOCK_FIELDS.has(field) && (value < YEARS.from || value >= YEARS.until);
    return isOutside ? `is in the year ${Number(value.slice(0, 4))}` : undefined;
  }
  if (typeof value !== 'number' || value === 0) return undefined;
  const size = Math.abs(value);
  return size < SIZES.min || size > SIZES.max ? 'has more than 15 digits' : undefined;
}

/** The first date or number in well-formed records that the app could never have written. */
export function limitFault(records: object): FieldFault | undefined {
  if (Array.isArray(records)) {
    const index = records.findIndex((row) => typeof row === 'object' && limitFault(row));
    return index < 0 ? undefined : under(index, limitFault(records[index]));
  }
  for (const field in records) {
    const value: unknown = records[field as keyof object];
    if (typeof value === 'object' && value) {
      const fault = limitFault(value);
      if (fault) return under(field, fault);
    } else {
      const problem = problemWith(field, value);
      if (problem) return { path: [field], problem };
    }
  }
  return undefined;
}

export const under = (step: PropertyKey, fault?: FieldFault): FieldFault | undefined =>
  fault && { ...fault, path: [step, ...fault.path] };
