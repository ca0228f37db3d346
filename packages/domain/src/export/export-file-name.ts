import type { DateRange } from '../time';

/** ASCII punctuation and white space, which paths, URIs and mail apps treat specially. */
const SEPARATOR_PATTERN = /[^\dA-Za-z\u00A1-\uFFFF]+/;

/** "Mia-log-2027-01-06-to-2027-01-08", without an extension. */
export function getExportFileName(babyName: string, { firstDate, lastDate }: DateRange): string {
  const nameParts = babyName.split(SEPARATOR_PATTERN).filter(Boolean);
  return [...nameParts, 'log', firstDate, 'to', lastDate].join('-');
}
