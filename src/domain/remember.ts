/** Caches a figure for as long as its immutable source lives, so that old weeks are worked out once. */
export function remember<Source extends object, Figure>(work: (source: Source) => Figure) {
  const known = new WeakMap<Source, Figure>();
  return (source: Source): Figure => {
    const figure = known.get(source) ?? work(source);
    known.set(source, figure);
    return figure;
  };
}
