import * as z from 'zod/mini';

/** For each section of the document, the keys of its slices: the head, the history, then the open section. */
const versionSchema = z.array(z.array(z.string()));

export const pointerSchema = z.strictObject({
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
