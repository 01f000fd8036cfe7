import { FORMAT_VERSION } from '../../model/migrations';

const KEY_PREFIX = 'weekvane/';
export const POINTER_KEY = `${KEY_PREFIX}pointer`;

// Android cannot read a value over 2 MB. This is under 1 MB of UTF-8 in any script.
export const MAX_SLICE_LENGTH = 250_000;

/** The open section has the open week and this many of the latest others. Earlier ones are stored as history. */
export const RECENT_OPEN_WEEKS = 3;

/** Stored values by key. One that could not be read is null. */
export type Texts = ReadonlyMap<string, string | null>;

export const isOwnKey = (key: string): boolean => key.startsWith(KEY_PREFIX);
export const isSliceKey = (key: string): boolean => isOwnKey(key) && key !== POINTER_KEY;

/** A key holds its slice's format, the number of its save and `h` for history, so none is lost with the pointer. */
export const sliceKey = (sequence: number, id: string, index: number, isHistory: boolean): string =>
  `${KEY_PREFIX}v${FORMAT_VERSION}.${sequence}.${id}-${index}${isHistory ? 'h' : ''}`;

/** Format 1 wrote only an id and an index. */
export function parseKey(key: string) {
  const [, format = 1, sequence = 0] = /^v(\d+)\.(\d+)\./.exec(key.slice(KEY_PREFIX.length)) ?? [];
  const dash = key.lastIndexOf('-');
  return {
    format: Number(format),
    sequence: Number(sequence),
    save: key.slice(0, dash),
    index: parseInt(key.slice(dash + 1), 10),
    isHistory: key.endsWith('h'),
  };
}

/** Works on a damaged pointer too, and finds the keys that iOS stops listing once it has failed to read them. */
export const keysMentionedIn = (text: string): string[] => text.split('"').filter(isSliceKey);

/** A section's text. A slice that is absent leaves a mark that no JSON can hold. */
export const joinSlices = (keys: string[], texts: Texts): string =>
  keys.map((key) => texts.get(key) ?? '\0').join('');
