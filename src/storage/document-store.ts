import { isLoss, UNREADABLE, type Damage } from '@/domain/backup/damage';
import { withdrawsConsent } from '@/domain/backup/policy';
import { checksum } from '@/domain/backup/stored/checksum';
import { parseKey } from '@/domain/backup/stored/keys';
import { BLANK_POINTER } from '@/domain/backup/stored/pointer';
import type { StoredDocument } from '@/domain/model/records';
import { accept, refuse, type Result } from '@/domain/model/result';

import { withTimeout, type Disk } from './disk';
import { jobQueue } from './job-queue';
import { planWrite } from './layout';
import { findUnread, readDocument, readEverything, type Found } from './reading';
import { Writer } from './writer';

/** No document is a clean install. With damage, the document is all that could be read. */
export type Loaded = { document?: StoredDocument; damage?: Damage };

type Opened = Pick<Found, 'document' | 'layout'> & { writer: Writer; isOnHold: boolean };

const READ_TIMEOUT_MS = 20_000;

const UNWRITABLE = refuse('This phone’s storage is full or not responding.');
const ON_HOLD = refuse('Some of your records could not be read.');
const CHANGED_ELSEWHERE = refuse(
  'Weekvane is open in another window, which has newer records. Reload this one.',
);

/** The one document, kept in slices. docs/storage.md describes the design. */
export class DocumentStore {
  /** Absent until a load has succeeded, which is what blocks saves over unread data. */
  private opened?: Opened;
  private sequence = 0;
  private readonly queue = jobQueue();

  constructor(
    private readonly disk: Disk,
    private readonly newId: () => string,
  ) {}

  /** A launch passes `checksOldWeeksLater`, and calls `checkOldWeeks` once its first screen is drawn. */
  load = ({ checksOldWeeksLater = false } = {}) =>
    this.enqueue<Loaded>(async () => {
      this.opened = undefined;
      const found = await withTimeout(
        readDocument(this.disk, this.newId, checksOldWeeksLater),
        READ_TIMEOUT_MS,
      );
      if (!found.ok) return found;
      this.opened = this.open(found.value);
      return accept({ document: found.value.document, damage: found.value.damage });
    }, UNREADABLE);

  /** False calls for a full load. Saves go on meanwhile: they keep the old checksums, so they hide nothing. */
  async checkOldWeeks(): Promise<boolean> {
    for (const section of this.opened?.layout.history ?? []) {
      if (section.uncheckedText === undefined) continue;
      const found = checksum(section.uncheckedText);
      if ((section.checksum ??= found) !== found) return false;
      section.uncheckedText = undefined;
      // Lets a tap through.
      await new Promise((resolve) => setTimeout(resolve));
    }
    return true;
  }

  storedSettings = () => this.opened?.document?.settings;

  /** After a load that lost something, saves are refused until this is called. */
  acceptLoss(): void {
    if (this.opened) this.opened.isOnHold = false;
  }

  /** Keeps the version before as the one to fall back to. */
  save = (document: StoredDocument) =>
    this.enqueue(async () => {
      const { opened } = this;
      if (!opened) return UNREADABLE;
      if (opened.isOnHold) return ON_HOLD;
      return this.write(opened, document).catch(() => this.saveWithdrawal(opened, document));
    }, UNWRITABLE);

  /** For a restore. Works after a failed load too, by setting aside all that is there. */
  replace = (document: StoredDocument) =>
    this.enqueue(async () => {
      const opened = await this.openAnyway();
      return this.write({ ...opened, layout: { history: [], setAside: opened.layout.setAside } }, document, {
        isForced: true,
      });
    }, UNWRITABLE);

  /** Points at nothing, which fits even on a full disk. `sweep` then tells whether every slice has gone. */
  erase = () =>
    this.enqueue(async () => {
      const { writer } = await this.openAnyway();
      await writer.write({ slices: [], pointer: BLANK_POINTER }, true);
      this.opened = { writer, layout: { history: [], setAside: [] }, isOnHold: false };
      return accept(undefined);
    }, UNWRITABLE);

  /** Removes slices that nothing names, such as those of a save that was killed. */
  sweep = () =>
    this.enqueue(
      async () => accept(this.opened?.isOnHold ? undefined : await this.opened?.writer.sweep()),
      UNWRITABLE,
    );

  /** Whatever can be read, as it is. `readBackup` restores from it. */
  rawText = () =>
    this.enqueue(async () => {
      const texts = await withTimeout(readEverything(this.disk), READ_TIMEOUT_MS);
      return accept(JSON.stringify(Object.fromEntries(texts), null, 2));
    }, UNREADABLE);

  private enqueue<Value>(work: () => Promise<Result<Value>>, failure: Result<Value>): Promise<Result<Value>> {
    return this.queue(work).catch(() => failure);
  }

  private open({ document, damage, layout, pointerText, keys }: Found): Opened {
    this.sequence = Math.max(this.sequence, ...keys.map((key) => parseKey(key).sequence));
    return { document, layout, writer: new Writer(this.disk, pointerText, keys), isOnHold: isLoss(damage) };
  }

  private openAnyway = async () =>
    this.opened ?? this.open(await withTimeout(findUnread(this.disk), READ_TIMEOUT_MS));

  private async write(
    opened: Opened,
    document: StoredDocument,
    { isForced = false, keepsLastGood = true } = {},
  ): Promise<Result<void>> {
    const { writer, layout } = opened;
    this.sequence += 1;
    const write = planWrite(document, layout, {
      sequence: this.sequence,
      id: this.newId().slice(-6),
      keepsLastGood,
    });
    const owner = await writer.write(write, isForced);
    if (owner === 'other') return CHANGED_ELSEWHERE;
    if (owner === 'gone') {
      const present = await writer.sliceKeys();
      const history = layout.history.filter(({ keys }) => keys.every((key) => present.includes(key)));
      return this.write({ ...opened, layout: { history, setAside: layout.setAside } }, document, {
        isForced: true,
      });
    }
    this.opened = { writer, document, layout: write.layout, isOnHold: false };
    return accept(undefined);
  }

  /** A withdrawn consent must not come back at the next launch, so on a full disk it takes the last good version's room. */
  private async saveWithdrawal(opened: Opened, { records, settings }: StoredDocument): Promise<Result<void>> {
    const stored = opened.document;
    if (!stored || !withdrawsConsent(stored.settings, settings)) return UNWRITABLE;
    for (const document of [stored, { ...stored, settings }]) {
      const written = await this.write(this.opened ?? opened, document, { keepsLastGood: false });
      if (!written.ok) return written;
    }
    return records === stored.records ? accept(undefined) : UNWRITABLE;
  }
}
