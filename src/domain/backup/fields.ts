import * as z from 'zod/mini';

import { ROW_LISTS, ROW_NAMES } from './format';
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

/** The first field that breaks the schema. A parse would collect them all, and a million of them fill a phone's memory. */
export function schemaFault(schema: z.core.$ZodType, json: unknown): FieldFault | undefined {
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
export function tidyFields(json: unknown, depth = 0): void {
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
