import * as z from 'zod/mini';

import { sumOf } from '../model/arithmetic';
import { accept, refuse, type Result } from '../model/result';
import { backupFileSchema, ROW_LISTS, ROW_NAMES, type BackupFile } from './format';
import { under, type FieldFault } from './limits';
import { isObject, MAX_DEPTH } from './json';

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

/** The first field that breaks the schema. */
function schemaFault(schema: z.core.$ZodType, json: unknown): FieldFault | undefined {
  const isValid: boolean = z.validate(schema, json);
  if (isValid) return undefined;
  if (schema instanceof z.ZodMiniOptional) return schemaFault(schema.def.innerType, json);
  if (schema instanceof z.ZodMiniArray && Array.isArray(json)) {
    const { element } = schema.def;
    const index = json.findIndex((row) => !z.validate(element, row));
    return under(index, schemaFault(element, json[index]));
  }
  if (schema instanceof z.ZodMiniObject && isObject(json)) {
    for (const [field, inner] of Object.entries<z.core.$ZodType>(schema.shape)) {
      const fault = schemaFault(inner, json[field]);
      if (fault) return under(field, fault);
    }
  }
  const issue = z.safeParse(schema, json, { reportInput: true }).error?.issues[0];
  return issue && { path: issue.path, problem: problemText(issue) };
}

/** Undoes what databases and scripts do to a file: `null` for a field left out, and a space for the T in a time. */
function tidyFields(json: unknown, depth = 0): void {
  if (depth > MAX_DEPTH) return;
  if (Array.isArray(json)) json.forEach((row) => tidyFields(row, depth + 1));
  if (!isObject(json)) return;
  for (const field in json) {
    const value = json[field];
    if (value === null) delete json[field];
    else if (typeof value === 'string' && field.endsWith('At')) json[field] = value.replace(' ', 'T');
    else tidyFields(value, depth + 1);
  }
}

/** "in time log 12, “minutes” is over 960". */
export function fieldError({ path, problem }: FieldFault): string {
  const [section, index] = path;
  const list = ROW_LISTS.find((name) => name === section);
  const name = section === 'otherOpenWeeks' ? 'other open week' : list && ROW_NAMES[list];
  const field = `“${path.findLast((step) => typeof step === 'string')}”`;
  if (!name || typeof index !== 'number') return `${field} ${problem}`;
  return path.length > 2 ? `in ${name} ${index + 1}, ${field} ${problem}` : `${name} ${index + 1} ${problem}`;
}

// A parse collects every issue, and those of a million bad rows fill a phone's memory.
const MAX_ROWS_PARSED_UNCHECKED = 50_000;
const FLAT_LISTS = ['timeLogs', 'allocations', 'changeNotes', 'outcomeEntries'];

function rowCount(json: unknown, depth = 0): number {
  if (typeof json !== 'object' || json === null || depth > MAX_DEPTH) return 0;
  if (Array.isArray(json)) return json.length + sumOf(json, (row) => rowCount(row, depth + 1));
  let count = 0;
  for (const field in json) {
    const value: unknown = json[field as keyof object];
    if (typeof value !== 'object') continue;
    count += Array.isArray(value) && FLAT_LISTS.includes(field) ? value.length : rowCount(value, depth + 1);
  }
  return count;
}

let compiled: typeof backupFileSchema | undefined;

export const compiledFileSchema = () => (compiled ??= z.compile(backupFileSchema));

/** The file's known fields, or the first that is wrong. */
export function parseFile(json: unknown): Result<BackupFile> {
  const schema = compiledFileSchema();
  const isSafe = rowCount(json) <= MAX_ROWS_PARSED_UNCHECKED || z.validate(schema, json);
  const file = isSafe && schema.safeParse(json).data;
  if (file) return accept(file);
  tidyFields(json);
  const fault = schemaFault(backupFileSchema, json);
  return fault ? refuse(fieldError(fault)) : accept(schema.parse(json));
}
