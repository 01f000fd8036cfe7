// It lives with the Edge Functions, which can import nothing outside their folder.
export { exactChange } from '../../../supabase/functions/_shared/exact-change';

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number): number =>
  sum(items.map(amount));

export const clamp = (value: number, { min, max }: { min: number; max: number }): number =>
  Math.min(max, Math.max(min, value));

export function median(values: number[]): number {
  const middle = [...values]
    .sort((a, b) => a - b)
    .slice(Math.floor((values.length - 1) / 2), Math.floor(values.length / 2) + 1);
  return sum(middle) / middle.length;
}

export const isWholeWithin = (value: number, range: { min: number; max: number }): boolean =>
  Number.isInteger(value) && value === clamp(value, range);
