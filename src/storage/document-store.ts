import { FORMAT_VERSION } from '@/domain/model/migrations';
import type { StoredDocument } from '@/domain/model/records';
import { accept, refuse, type Result } from '@/domain/model/result';

import { jobQueue } from './job-queue';
import {
  BLANK_POINTER,
  isFromNewerApp,
  isSliceKey,
  KEY_PREFIX,
  keysMentionedIn,
  keysNamedBy,
  parsePointer,
  POINTER_KEY,
  type Pointer,
  type Version,
} from './pointer';
import { fromSections, isSameSection, toSections, toSlices, type Disk, type Section } from './slices';

/** No document is a clean install. `fellBack` says that the newest save was unreadable and the one before is shown. */
export type Loaded = { document?: StoredDocument; fellBack: boolean };

type Written = { section: Section; keys: string[] };
type Intent = 'save' | 'replace';

const UNREADABLE = refuse('Your records could not be read from this phone’s storage.');
const FROM_NEWER_APP = refuse('Your records were saved by a newer Weekvane. Please update the app.');
const UNWRITABLE = refuse('This phone’s storage is full or not responding.');
const CHANGED_ELSEWHERE = refuse(
  'Weekvane is open in another window, which has newer records. Reload this one.',
);

/**
 * The one document, kept in slices. New slices go under unused keys and the pointer is written last, so a kill
 * at any moment leaves the version before or the version after.
 */
export class DocumentStore {
  /** Absent until a load has succeeded, which is what blocks saves over unread data. */
  private pointer?: Pointer;
  /** Pointers whose write failed, but which may have reached the disk all the same. */
  private unconfirmed: Pointer[] = [];
  private pointerText: string | null = null;
  private written: Written[] = [];
  private erased: string[] = [];
  private readonly queue = jobQueue();

  constructor(
    private readonly disk: Disk,
    private readonly newId: () => string,
  ) {}

  load = () => this.enqueue(() => this.read(), UNREADABLE);

  /** Keeps the version before as the one to fall back to. */
  save = (document: StoredDocument) => this.enqueue(() => this.write(document, 'save'), UNWRITABLE);

  /** For a restore. Works after a failed load too, by setting aside all that is there. */
  replace = (document: StoredDocument) => this.enqueue(() => this.write(document, 'replace'), UNWRITABLE);

  /** Points at nothing, which fits even on a full disk. `sweep` then removes the slices. */
  erase = () =>
    this.enqueue(async () => {
      const mentioned = keysMentionedIn((await this.storedPointer()) ?? '');
      await this.writePointer(BLANK_POINTER);
      this.erased = mentioned;
      return accept(undefined);
    }, UNWRITABLE);

  /** Every write tidies up after itself. This is for the caller that must know it has worked. */
  sweep = () => this.enqueue(async () => accept(await this.removeUnreferenced()), UNWRITABLE);

  /** Whatever can be read, as it is, for rescue by hand. */
  rawText = () =>
    this.enqueue(async () => {
      const keys = (await this.disk.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const pairs = await Promise.all(
        keys.map(async (key) => [key, await this.disk.getItem(key).catch(() => null)]),
      );
      return accept(JSON.stringify(Object.fromEntries(pairs), null, 2));
    }, UNREADABLE);

  private enqueue<Value>(work: () => Promise<Result<Value>>, failure: Result<Value>): Promise<Result<Value>> {
    return this.queue(work).catch(() => failure);
  }

  private storedPointer = () => this.disk.getItem(POINTER_KEY).catch(() => null);

  private sliceKeys = async () => (await this.disk.getAllKeys()).filter(isSliceKey);

  private async readVersion(version: Version, format: number): Promise<StoredDocument> {
    const slices = new Map(await this.disk.multiGet(version.flat()));
    if (version.flat().some((key) => !slices.get(key))) throw new Error('A slice is missing.');
    const document = fromSections(
      version.map((keys) => keys.map((key) => slices.get(key)).join('')),
      format,
    );
    // Sections in an older format are all written afresh by the next save.
    const reusable = format === FORMAT_VERSION ? toSections(document) : [];
    this.written = reusable.map((section, index) => ({ section, keys: version[index] ?? [] }));
    return document;
  }

  private async read(): Promise<Result<Loaded>> {
    this.pointer = undefined;
    this.pointerText = await this.disk.getItem(POINTER_KEY);
    if (this.pointerText === null && (await this.sliceKeys()).length > 0) return UNREADABLE;
    if (this.pointerText !== null && isFromNewerApp(this.pointerText)) return FROM_NEWER_APP;
    const pointer = this.pointerText === null ? BLANK_POINTER : parsePointer(this.pointerText);

    const { format, current, lastGood, setAside } = pointer;
    const document = current && (await this.readVersion(current, format).catch(() => undefined));
    if (document || !current) {
      this.pointer = pointer;
      return accept({ document, fellBack: false });
    }
    if (!lastGood) return UNREADABLE;
    const older = await this.readVersion(lastGood, format);
    this.pointer = {
      ...BLANK_POINTER,
      current: lastGood,
      setAside: [...new Set([...setAside, ...current.flat()])],
    };
    return accept({ document: older, fellBack: true });
  }

  private async write(document: StoredDocument, intent: Intent): Promise<Result<void>> {
    const previous = this.pointer;
    if (!previous && intent === 'save') return UNREADABLE;
    const present = await this.sliceKeys();
    const foundText = await this.storedPointer();
    if (intent === 'save' && this.isFromAnotherWriter(foundText)) return CHANGED_ELSEWHERE;
    // Slices with no pointer read as damage, so a first save begins with a blank one.
    if (foundText === null && present.length === 0) await this.writePointer(BLANK_POINTER);

    const batch = this.newId().slice(-12);
    const fresh: [string, string][] = [];
    const add = (text: string) => {
      const key = `${KEY_PREFIX}${batch}-${fresh.length}`;
      fresh.push([key, text]);
      return key;
    };
    const written = toSections(document).map((section, index, { length }) => {
      // The head and the open week are always written, so that the last good version has copies of its own.
      const before = index > 0 && index < length - 1 ? this.written[index] : undefined;
      const isOnDisk =
        before && isSameSection(before.section, section) && before.keys.every((key) => present.includes(key));
      return isOnDisk ? before : { section, keys: toSlices(section).map(add) };
    });

    const unread = () =>
      foundText === null
        ? present
        : [...new Set([...present, ...keysMentionedIn(foundText), add(foundText)])];
    const pointer = {
      format: FORMAT_VERSION,
      current: written.map(({ keys }) => keys),
      lastGood: intent === 'save' ? previous?.current : undefined,
      setAside: previous?.setAside ?? unread(),
    };

    if (fresh.length > 0) await this.writeSlices(fresh);
    await this.writePointer(pointer);
    this.written = written;
    // The save has happened. What is left here, the next one removes.
    await this.removeUnreferenced().catch(() => undefined);
    return accept(undefined);
  }

  private isFromAnotherWriter = (text: string | null) =>
    text !== null &&
    text !== this.pointerText &&
    !this.unconfirmed.some((pointer) => JSON.stringify(pointer) === text);

  private async writeSlices(slices: [string, string][]) {
    try {
      await this.disk.multiSet(slices);
    } catch (error) {
      // Gives back the room that the part written took.
      await this.disk.multiRemove(slices.map(([key]) => key));
      throw error;
    }
  }

  private async writePointer(pointer: Pointer) {
    const text = JSON.stringify(pointer);
    this.unconfirmed.push(pointer);
    await this.disk.setItem(POINTER_KEY, text);
    [this.pointer, this.pointerText, this.unconfirmed] = [pointer, text, []];
  }

  private async removeUnreferenced() {
    if (!this.pointer || this.isFromAnotherWriter(await this.disk.getItem(POINTER_KEY))) return;
    const named = new Set([this.pointer, ...this.unconfirmed].flatMap(keysNamedBy));
    const unnamed = [...new Set([...(await this.sliceKeys()), ...this.erased])].filter(
      (key) => !named.has(key),
    );
    if (unnamed.length > 0) await this.disk.multiRemove(unnamed);
    this.erased = [];
  }
}
