import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number | string) {
  const next = seedrandom(String(seed));
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    next: (): number => next(),
    below,
    chance: (odds: number) => next() < odds,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
  };
}
