/** Formats a content stream operand. PDF has no exponent notation. */
export function formatOperand(value: number, decimalCount = 3): string {
  const scale = 10 ** decimalCount;
  return String(Math.round(value * scale) / scale);
}

export function formatOperands(values: readonly number[], decimalCount?: number): string {
  return values.map((value) => formatOperand(value, decimalCount)).join(' ');
}
