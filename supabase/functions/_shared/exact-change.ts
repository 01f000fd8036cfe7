function decimalPlaces(value: number): number {
  const [digits = '', exponent] = value.toExponential().split('e');
  return (digits.split('.')[1]?.length ?? 0) - Number(exponent);
}

/** `to` less `from`, at the precision they were entered in: 0.3 less 0.1 is 0.2. */
export function exactChange(from: number, to: number): number {
  const places = Math.max(0, decimalPlaces(from), decimalPlaces(to));
  return Number((to - from).toFixed(Math.min(100, places))) + 0;
}
