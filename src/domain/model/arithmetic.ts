export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number): number =>
  sum(items.map(amount));

export const clamp = (value: number, { min, max }: { min: number; max: number }): number =>
  Math.min(max, Math.max(min, value));

function decimalPlaces(value: number): number {
  const [digits = '', exponent] = value.toExponential().split('e');
  return clamp((digits.split('.')[1]?.length ?? 0) - Number(exponent), { min: 0, max: 100 });
}

/** `to` less `from`, at the precision they were entered in: 0.3 less 0.1 is 0.2. */
export const exactChange = (from: number, to: number): number =>
  Number((to - from).toFixed(Math.max(decimalPlaces(from), decimalPlaces(to)))) + 0;
