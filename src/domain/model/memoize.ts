/** Caches a figure for as long as its immutable source lives, so that old weeks are worked out once. */
export function remember<Source extends object, Figure>(work: (source: Source) => Figure) {
  const known = new WeakMap<Source, Figure>();
  return (source: Source): Figure => {
    if (!known.has(source)) known.set(source, work(source));
    return known.get(source) as Figure;
  };
}
