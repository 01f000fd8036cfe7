import { isSliceKey, POINTER_KEY } from '@/domain/backup/stored/keys';
import { BLANK_POINTER, keysNamedBy, pointerText } from '@/domain/backup/stored/pointer';
import { sumOf } from '@/domain/model/arithmetic';

import { TIMEOUT_MS, withTimeout, type Disk } from './disk';
import type { Write } from './layout';

// A large restore gets longer.
const CHARACTERS_PER_MS = 500;

/** Whose pointer the disk holds. It is `gone` if storage was cleared under the running app. */
export type Owner = 'us' | 'other' | 'gone';

/**
 * New slices go under unused keys and the pointer is written last, so a kill at any moment leaves the version
 * before or the version after.
 */
export class Writer {
  /** More than one after a failed write, which may have reached the disk all the same. */
  private ownPointers: (string | null | undefined)[];

  constructor(
    private readonly disk: Disk,
    foundPointer: string | null | undefined,
    /** The slices that those pointers name. */
    private named: string[],
  ) {
    this.ownPointers = [foundPointer];
  }

  async owner(): Promise<Owner> {
    const text = await withTimeout(this.disk.getItem(POINTER_KEY)).catch(() => undefined);
    const isUnknown = text === undefined || this.ownPointers.includes(undefined);
    if (isUnknown || this.ownPointers.includes(text)) return 'us';
    return text === null ? 'gone' : 'other';
  }

  /** The write holds only if this gives `us`. `isForced` is for a restore or Delete all, which replace any records. */
  async write({ slices, pointer }: Omit<Write, 'layout'>, isForced: boolean): Promise<Owner> {
    // Half a first save with no pointer would read as damage.
    if (slices.length > 0 && this.named.length === 0 && this.ownPointers.includes(null)) {
      await this.write({ slices: [], pointer: BLANK_POINTER }, isForced);
    }
    const giveRoomBack = () => this.remove(slices.map(([key]) => key)).catch(() => undefined);
    try {
      const ms = TIMEOUT_MS + sumOf(slices, ([, slice]) => slice.length) / CHARACTERS_PER_MS;
      if (slices.length > 0) await withTimeout(this.disk.multiSet(slices), ms);
    } catch (error) {
      await giveRoomBack();
      throw error;
    }
    const before = isForced ? 'us' : await this.owner();
    if (before !== 'us') return giveRoomBack().then(() => before);

    const text = pointerText(pointer);
    const named = new Set(keysNamedBy(pointer));
    const retired = this.named.filter((key) => !named.has(key));
    this.ownPointers.push(text);
    this.named = [...retired, ...named];
    await withTimeout(this.disk.setItem(POINTER_KEY, text));
    this.ownPointers = [text];
    this.named = [...named];

    // Only what this write retired goes, as another window may be in mid-save. A sweep takes what is left.
    await this.remove(retired).catch(() => undefined);
    return (await this.owner()) === 'other' ? 'other' : 'us';
  }

  sliceKeys = async () => (await withTimeout(this.disk.getAllKeys())).filter(isSliceKey);

  async sweep(): Promise<void> {
    const unnamed = (await this.sliceKeys()).filter((key) => !this.named.includes(key));
    if (unnamed.length > 0 && (await this.owner()) === 'us') await this.remove(unnamed);
  }

  private async remove(keys: string[]) {
    if (keys.length > 0) await withTimeout(this.disk.multiRemove(keys));
  }
}
