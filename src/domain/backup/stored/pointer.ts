import * as z from 'zod/mini';

import { FORMAT_VERSION } from '../../model/migrations';
import { checksum } from './checksum';
import { parseJson } from '../json';

/** For each section of the document, the keys of its slices: the head, the history, then the open section. */
const versionSchema = z.array(z.array(z.string()));

const pointerSchema = z.strictObject({
  format: z.int().check(z.gte(1)),
  current: z.optional(versionSchema),
  lastGood: z.optional(versionSchema),
  // Slices that could not be used. Only Delete all removes them.
  setAside: z.array(z.string()),
  // One for each section of `current`. Format 1 has none.
  checksums: z.optional(z.array(z.string())),
  // The checksum of all the above.
  seal: z.optional(z.string()),
});

export type Pointer = Omit<z.infer<typeof pointerSchema>, 'format' | 'seal'>;

export const BLANK_POINTER: Pointer = { setAside: [] };

export function pointerText(
  { current, lastGood, setAside, checksums }: Pointer,
  format = FORMAT_VERSION,
): string {
  const fields = { format, current, lastGood, setAside, checksums };
  return JSON.stringify({ ...fields, seal: checksum(JSON.stringify(fields)) });
}

/** Nothing, unless the pointer is whole. */
export function parsePointer(text: string): Pointer | undefined {
  const pointer = pointerSchema.safeParse(parseJson(text)).data;
  if (!pointer) return undefined;
  const { format, current = [], lastGood = [], seal } = pointer;
  // In format 1 a save never dropped or moved a section of the one before.
  const keepsPlaces = () =>
    current.length >= lastGood.length &&
    current.every(([key], index) => [index, -1].includes(lastGood.findIndex(([other]) => other === key)));
  const isWhole =
    format === 1 ? !seal && keepsPlaces() : pointerText(pointer, format) === JSON.stringify(pointer);
  return isWhole ? pointer : undefined;
}

export const isFromNewerApp = (text: string): boolean =>
  Number(/"format":\s*(\d+)/.exec(text)?.[1]) > FORMAT_VERSION;

export const keysNamedBy = ({ current = [], lastGood = [], setAside }: Pointer): string[] => [
  ...current.flat(),
  ...lastGood.flat(),
  ...setAside,
];
