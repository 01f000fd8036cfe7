import { checksum } from '@/domain/backup/stored/checksum';
import { MAX_SLICE_LENGTH, RECENT_OPEN_WEEKS, sliceKey } from '@/domain/backup/stored/keys';
import type { Pointer } from '@/domain/backup/stored/pointer';
import type { NoFields, StoredDocument, WeekRecord } from '@/domain/model/records';

// A quarter's past weeks share a section, which keeps the pointer small and a launch to few reads.
const WEEKS_PER_SECTION = 13;

type Parts = readonly object[];

/** Parts of the document that were written together. It is up to date while they are the same objects. */
export type StoredSection = {
  parts: Parts;
  keys: string[];
  checksum?: string;
  /** What was read at launch, until its checksum has been worked out. */
  uncheckedText?: string;
};

/** What the disk holds. After damage, only its history is used again. */
export type Layout = {
  history: StoredSection[];
  /** The head and, after setup, the open section. */
  ends?: StoredSection[];
  /** The same two of the last good version, which has its own copies. */
  spareEnds?: StoredSection[];
  setAside: string[];
};

export type Write = { slices: [string, string][]; pointer: Pointer; layout: Layout };

export function endsOf({ records, settings }: StoredDocument): Parts[] {
  if (!records) return [[settings]];
  const { goal, areas, closed, open, otherOpen, ...unsaved } = records;
  unsaved satisfies NoFields;
  return [
    [settings, goal, areas],
    [open, ...otherOpen.slice(-RECENT_OPEN_WEEKS)],
  ];
}

/** Stored sections keep their first week, so a lost week does not shift all those after it into new ones. */
function quartersOf({ records }: StoredDocument, stored: StoredSection[]) {
  const byFirstWeek = new Map(stored.map((section) => [section.parts[0], section]));
  const quarters: { parts: WeekRecord[]; before?: StoredSection }[] = [];
  for (const week of records?.closed.concat(records.otherOpen.slice(0, -RECENT_OPEN_WEEKS)) ?? []) {
    const before = byFirstWeek.get(week);
    const last = quarters[quarters.length - 1];
    if (last && !before && last.parts.length < WEEKS_PER_SECTION) last.parts.push(week);
    else quarters.push({ parts: [week], before });
  }
  return quarters;
}

function cut(text: string): string[] {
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

const ifHolding = (parts: Parts, section?: StoredSection) =>
  section?.parts.length === parts.length && parts.every((part, index) => part === section.parts[index])
    ? section
    : undefined;

const inOrder = (history: StoredSection[], ends: StoredSection[]) => [
  ...ends.slice(0, 1),
  ...history,
  ...ends.slice(1),
];
const keysOf = (sections: StoredSection[]) => sections.map(({ keys }) => keys);

type Options = { sequence: number; id: string; keepsLastGood: boolean };

/** The fewest new slices that store the document, and the pointer to write after them. */
export function planWrite(
  document: StoredDocument,
  stored: Layout,
  { sequence, id, keepsLastGood }: Options,
): Write {
  const slices: Write['slices'] = [];
  const add = (parts: Parts, isHistory = false): StoredSection => {
    const text = JSON.stringify(parts);
    const pairs = cut(text).map((slice, index): [string, string] => [
      sliceKey(sequence, id, slices.length + index, isHistory),
      slice,
    ]);
    slices.push(...pairs);
    return { parts, keys: pairs.map(([key]) => key), checksum: checksum(text) };
  };

  const history = quartersOf(document, stored.history).map(
    ({ parts, before }) => ifHolding(parts, before) ?? add(parts, true),
  );
  const ends = endsOf(document).map((parts, index) => {
    const unchanged = ifHolding(parts, stored.ends?.[index]);
    // Two equal copies only change places.
    return (
      (unchanged && keepsLastGood ? ifHolding(parts, stored.spareEnds?.[index]) : unchanged) ?? add(parts)
    );
  });
  // With no version of the records to fall back to, the last good one is this one, with second copies of its ends.
  const hasFallback = stored.ends?.length === ends.length;
  const spare = () => (hasFallback ? stored : { history, ends: endsOf(document).map((parts) => add(parts)) });
  const lastGood = keepsLastGood ? spare() : undefined;

  const current = inOrder(history, ends);
  const { setAside } = stored;
  return {
    slices,
    layout: { history, ends, spareEnds: lastGood?.ends, setAside },
    pointer: {
      current: keysOf(current),
      lastGood: lastGood?.ends && keysOf(inOrder(lastGood.history, lastGood.ends)),
      setAside,
      checksums: current.map((section) => (section.checksum ??= checksum(section.uncheckedText ?? ''))),
    },
  };
}
