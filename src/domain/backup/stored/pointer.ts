import type * as z from 'zod/mini';

import { FORMAT_VERSION } from '../../model/migrations';
import { parseJson } from '../json';
import { checksum } from './checksum';
import { pointerSchema } from './pointer-schema';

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
  const json = parseJson(text) as z.infer<typeof pointerSchema> | undefined;
  // The seal proves that the app wrote it, which spares a launch the schemas.
  if (json?.seal) return pointerText(json, json.format) === JSON.stringify(json) ? json : undefined;

  const pointer = json && pointerSchema.safeParse(json).data;
  if (!pointer || pointer.format !== 1) return undefined;
  const { current = [], lastGood = [] } = pointer;
  // Format 1 has no seal, but a save never dropped or moved a section of the one before.
  const keepsPlaces =
    current.length >= lastGood.length &&
    current.every(([key], index) => [index, -1].includes(lastGood.findIndex(([other]) => other === key)));
  return keepsPlaces ? pointer : undefined;
}

export const isFromNewerApp = (text: string): boolean =>
  Number(/"format":\s*(\d+)/.exec(text)?.[1]) > FORMAT_VERSION;

export const keysNamedBy = ({ current = [], lastGood = [], setAside }: Pointer): string[] => [
  ...current.flat(),
  ...lastGood.flat(),
  ...setAside,
];
