const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:°[CF]|[AP]M|ml|oz|lb|k?g|cm|min|(?:minute|hour|day|week|month)s?)\b)/g;

/** Keeps each number in `text` on the line of its unit, with a no-break space. */
export function attachUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
}
