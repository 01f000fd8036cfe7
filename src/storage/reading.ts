import { FROM_NEWER_APP, type Damage } from '@/domain/backup/damage';
import { checksum, hasLengthOf } from '@/domain/backup/stored/checksum';
import {
  isOwnKey,
  isSliceKey,
  joinSlices,
  keysMentionedIn,
  parseKey,
  POINTER_KEY,
  type Texts,
} from '@/domain/backup/stored/keys';
import { withLateEntriesFiled } from '@/domain/backup/stored/late-entries';
import { isFromNewerApp, keysNamedBy, parsePointer, type Pointer } from '@/domain/backup/stored/pointer';
import { recover, type Recovered } from '@/domain/backup/stored/recover';
import { isWhole, weeksIn, type Section } from '@/domain/backup/stored/section';
import { migrate } from '@/domain/model/migrations';
import type { Records, StoredDocument, WeekRecord } from '@/domain/model/records';
import { accept, type Result } from '@/domain/model/result';

import type { Disk } from './disk';
import { endsOf, type Layout } from './layout';

export type Found = {
  document?: StoredDocument;
  damage?: Damage;
  layout: Layout;
  /** Absent if it could not be read. */
  pointerText?: string | null;
  /** The slices that a sweep must leave. */
  keys: string[];
};

// The open weeks and a year or so of closed ones, which is what the first screen draws on.
const SECTIONS_CHECKED_FIRST = 5;

const triedTwice = <Value>(read: () => Promise<Value>) => read().catch(read);

/** Every stored value that can be read. One unreadable value fails a whole batch, so each then gets its own try. */
export async function readEverything(disk: Disk): Promise<Texts> {
  const keys = (await triedTwice(() => disk.getAllKeys())).filter(isOwnKey);
  const oneByOne = () =>
    Promise.all(keys.map(async (key) => [key, await disk.getItem(key).catch(() => null)] as const));
  return new Map(await disk.multiGet(keys).catch(oneByOne));
}

/** The usual launch. Text with the right checksum is what the app wrote, so it needs no schema. Throws otherwise. */
async function readIntact(
  disk: Disk,
  { current = [], checksums = [], setAside }: Pointer,
  checksOldWeeksLater: boolean,
) {
  const texts = new Map(await disk.multiGet(current.flat()));
  const sections = current.map((keys, index) => {
    const text = joinSlices(keys, texts);
    const isLeft = checksOldWeeksLater && index > 0 && index < current.length - SECTIONS_CHECKED_FIRST;
    const isSame = isLeft ? hasLengthOf(text, checksums[index]) : checksum(text) === checksums[index];
    if (!isSame) throw new Error('A section has changed.');
    const json: unknown[] = JSON.parse(text);
    const named = index === 0 ? { settings: json[0], goal: json[1], areas: json[2] } : { weeks: json };
    const contents = migrate(named, parseKey(keys[0] ?? '').format) as Records &
      StoredDocument & { weeks: WeekRecord[] };
    return {
      contents,
      stored: { keys, checksum: checksums[index], uncheckedText: isLeft ? text : undefined },
    };
  });

  const [head, ...history] = sections;
  if (!head) throw new Error('The head is missing.');
  const last = history.pop();
  const { settings, goal, areas } = head.contents;
  const [open, ...recent] = last?.contents.weeks ?? [];
  const past = history.flatMap(({ contents }) => contents.weeks);
  const closed = past.filter((week) => week.state !== 'planning');
  const otherOpen = [...past.filter((week) => week.state === 'planning'), ...recent];
  const document = {
    records: open ? withLateEntriesFiled({ goal, areas, closed, open, otherOpen }) : null,
    settings,
  };
  const layout: Layout = {
    history: history.map(({ contents, stored }) => ({ ...stored, parts: contents.weeks })),
    ends: endsOf(document).map((parts, index) => ({ ...(last && index > 0 ? last : head).stored, parts })),
    setAside,
  };
  return { document, layout };
}

/** Sound sections stay where they are, in whichever format, since a second copy of years of records may not fit. */
function layoutAfter({ document, damage, version }: Recovered, keys: string[], pointer?: Pointer): Layout {
  const stored = ({ keys: own, text }: Section, parts: readonly object[]) => ({
    keys: own,
    parts,
    uncheckedText: text,
  });
  const closed = new Set(document.records?.closed);
  const history = version.history
    .filter((section) => isWhole(section) && weeksIn(section).every((week) => closed.has(week)))
    .map((section) => stored(section, weeksIn(section)));

  const sections = [version.head, version.open];
  const ends = endsOf(document).flatMap((parts, index) => {
    const section = sections[index];
    return !damage && section && isWhole(section) ? stored(section, parts) : [];
  });
  const used = new Set([...history, ...ends].flatMap((section) => section.keys));
  const setAside = pointer && !damage ? pointer.setAside : keys.filter((key) => !used.has(key));
  return { history, ends, setAside };
}

/** Finds the newest document on the disk, and changes nothing. */
export async function readDocument(
  disk: Disk,
  newId: () => string,
  checksOldWeeksLater: boolean,
): Promise<Result<Found>> {
  const pointerText = await triedTwice(() => disk.getItem(POINTER_KEY)).catch(() => undefined);
  if (pointerText && isFromNewerApp(pointerText)) return FROM_NEWER_APP;
  const pointer = parsePointer(pointerText ?? '');
  const empty = { pointerText, layout: { history: [], setAside: [] }, keys: [] };
  if (pointer && !pointer.current) return accept(empty);

  if (pointer?.checksums) {
    const intact = await readIntact(disk, pointer, checksOldWeeksLater).catch(() => undefined);
    if (intact) return accept({ ...intact, pointerText, keys: keysNamedBy(pointer) });
  }

  const texts = await readEverything(disk);
  if (texts.size === 0) return accept(empty);
  const recovered = recover(texts, newId());
  if (!recovered.ok) return recovered;
  const { document, damage, version } = recovered.value;
  const trusted = version.knownFrom === 'pointer' ? pointer : undefined;
  const keys = [...new Set(trusted ? keysNamedBy(trusted) : [...texts.keys()].filter(isSliceKey))];
  return accept({ document, damage, pointerText, keys, layout: layoutAfter(recovered.value, keys, trusted) });
}

/** For a restore or Delete all over data that did not open: all of it counts as set aside. */
export async function findUnread(disk: Disk): Promise<Found> {
  const pointerText = await disk.getItem(POINTER_KEY).catch(() => undefined);
  const listed = (await disk.getAllKeys()).filter(isSliceKey);
  const keys = [...new Set([...listed, ...keysMentionedIn(pointerText ?? '')])];
  return { pointerText, keys, layout: { history: [], setAside: keys } };
}
