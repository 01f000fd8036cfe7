import * as z from 'zod/mini';

import { FORMAT_VERSION } from '@/domain/model/migrations';

export const KEY_PREFIX = 'weekvane/';
export const POINTER_KEY = `${KEY_PREFIX}pointer`;

/** For each section of the document, the keys of its slices. */
const versionSchema = z.array(z.array(z.string()));

const pointerSchema = z.object({
  format: z.int(),
  current: z.optional(versionSchema),
  lastGood: z.optional(versionSchema),
  // Slices that could not be read. Only Delete all removes them.
  setAside: z.array(z.string()),
});

export type Version = z.infer<typeof versionSchema>;
export type Pointer = z.infer<typeof pointerSchema>;

export const BLANK_POINTER: Pointer = { format: FORMAT_VERSION, setAside: [] };

export const isFromNewerApp = (text: string): boolean =>
  z.pick(pointerSchema, { format: true }).parse(JSON.parse(text)).format > FORMAT_VERSION;

export const parsePointer = (text: string): Pointer => pointerSchema.parse(JSON.parse(text));

export const isSliceKey = (key: string): boolean => key.startsWith(KEY_PREFIX) && key !== POINTER_KEY;

/** Works on a damaged pointer too, and finds the keys that iOS stops listing once it has failed to read them. */
export const keysMentionedIn = (text: string): string[] => text.split('"').filter(isSliceKey);

export const keysNamedBy = ({ current = [], lastGood = [], setAside }: Pointer): string[] => [
  ...current.flat(),
  ...lastGood.flat(),
  ...setAside,
];
