import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { focusAreaSchema, goalSchema, settingsSchema } from '@/domain/model/entities';
import { migrate } from '@/domain/model/migrations';
import { weekRecordSchema, type NoFields, type StoredDocument } from '@/domain/model/records';

export type Disk = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

// Android cannot read a value over 2 MB. This is under 1 MB of UTF-8 in any script.
const MAX_SLICE_LENGTH = 250_000;
// A quarter's closed weeks share a section, which keeps the pointer small and a launch to few reads.
const WEEKS_PER_SECTION = 13;

const headSchema = z.object({
  settings: settingsSchema,
  goal: z.optional(goalSchema),
  areas: z.optional(z.array(focusAreaSchema)),
});
// Compiled, since every launch checks every week.
const weeksSchema = z.compile(z.object({ weeks: z.array(weekRecordSchema) }));

/** Parts of the document that are written together. A section is unchanged while its parts are the same objects. */
export type Section = readonly object[];

/** The head, then the closed weeks, then the open weeks, since that is what a tap changes. */
export function toSections({ records, settings }: StoredDocument): Section[] {
  if (!records) return [[settings]];
  const { goal, areas, closed, open, otherOpen, ...unsaved } = records;
  unsaved satisfies NoFields;
  const history = Array.from({ length: Math.ceil(closed.length / WEEKS_PER_SECTION) }, (_, index) =>
    closed.slice(index * WEEKS_PER_SECTION, (index + 1) * WEEKS_PER_SECTION),
  );
  return [[settings, goal, areas], ...history, [open, ...otherOpen]];
}

export const isSameSection = (a: Section, b: Section): boolean =>
  a.length === b.length && a.every((part, index) => part === b[index]);

/** Throws unless the texts make a whole, valid document. */
export function fromSections([head = '', ...weeks]: string[], format: number): StoredDocument {
  const parts: unknown[] = JSON.parse(head);
  const { settings, goal, areas } = headSchema.parse(
    migrate({ settings: parts[0], goal: parts[1], areas: parts[2] }, format),
  );
  if (!goal || !areas) return { records: null, settings };
  const sections = weeks.map((text) => weeksSchema.parse(migrate({ weeks: JSON.parse(text) }, format)).weeks);
  const [open, ...otherOpen] = sections.pop() ?? [];
  if (!open || open.state === 'closed') throw new Error('The open week is missing.');
  return { records: { goal, areas, closed: sections.flat(), open, otherOpen }, settings };
}

export function toSlices(section: Section): string[] {
  const text = JSON.stringify(section);
  const slices: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_SLICE_LENGTH;
    // Half an emoji does not survive UTF-8, so a pair is never split.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    slices.push(text.slice(start, end));
    start = end;
  }
  return slices;
}
