import type { Disk } from '@/storage/disk';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with the ways that it fails on each platform. No batch is atomic, as on iOS. */
export class MemoryDisk implements Disk {
  /** Writes and removals left before the app is killed. */
  writesLeft = Infinity;
  capacity = Infinity;
  /** Android: these keys fail every time. */
  unreadable = new Set<string>();
  /** iOS: these keys fail once, and then read as null. */
  failsOnce = new Set<string>();
  /** Android: these keys fail once, and then read well. */
  hiccups = new Set<string>();
  private forgotten = new Set<string>();

  constructor(readonly values = new Map<string, string>()) {}

  /** The same bytes, as the next launch finds them. */
  relaunched = () => new MemoryDisk(new Map(this.values));

  get size(): number {
    return [...this.values.values()].reduce((total, value) => total + value.length, 0);
  }

  private spendWrite() {
    if (this.writesLeft <= 0) throw new Error('killed');
    this.writesLeft -= 1;
  }

  getAllKeys = async () => [...this.values.keys()].filter((key) => !this.forgotten.has(key));

  getItem = async (key: string) => {
    if (this.failsOnce.delete(key)) {
      this.forgotten.add(key);
      throw new Error('failed to read storage file');
    }
    if (this.hiccups.delete(key)) throw new Error('database is locked');
    const value = this.forgotten.has(key) ? null : (this.values.get(key) ?? null);
    if (this.unreadable.has(key) || Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('row could not be read');
    }
    return value;
  };

  setItem = async (key: string, value: string) => {
    this.spendWrite();
    if (this.size + value.length - (this.values.get(key)?.length ?? 0) > this.capacity)
      throw new Error('database or disk is full');
    this.forgotten.delete(key);
    // Through UTF-8, as on a phone, where half a surrogate pair is lost.
    this.values.set(key, Buffer.from(value).toString());
  };

  multiGet = (keys: readonly string[]) =>
    Promise.all(keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]));

  multiSet = async (pairs: readonly (readonly [string, string])[]) => {
    for (const [key, value] of pairs) await this.setItem(key, value);
  };

  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) {
      this.spendWrite();
      this.values.delete(key);
    }
  };
}
