const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a non-negative number typed with a decimal point or comma. Returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Formats `value` for a text field. It has no digit grouping, so `parseDecimal` reads it back. */
export function formatDecimalInput(value: number, decimalSeparator: string): string {
  return String(value).replace('.', decimalSeparator);
}
