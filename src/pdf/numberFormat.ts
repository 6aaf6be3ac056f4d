/** Formats a content stream operand. PDF has no exponent notation. */
export function formatNumber(value: number, decimalCount = 3): string {
  const scale = 10 ** decimalCount;
  return String(Math.round(value * scale) / scale);
}

export function formatNumbers(values: readonly number[], decimalCount?: number): string {
  return values.map((value) => formatNumber(value, decimalCount)).join(' ');
}
