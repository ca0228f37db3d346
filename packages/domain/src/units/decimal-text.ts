const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

// The Arabic and Persian keypads type their own digits and decimal separator.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Both Arabic digit ranges begin at a multiple of 16, so the remainder is the digit's value. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses a non-negative number typed with a decimal point or comma. Returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const trimmedText = convertToAsciiDigits(text).replace(ARABIC_DECIMAL_SEPARATOR, '.').trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Formats `value` for a text field. It has no digit grouping, so `parseDecimal` reads it back. */
export function formatDecimalInput(value: number, decimalSeparator: string): string {
  return String(value).replace('.', decimalSeparator);
}
