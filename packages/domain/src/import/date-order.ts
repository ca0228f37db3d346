import { getCell, type CsvTable } from './csv-table';
import { buildRefusal, ImportAbortError } from './import-errors';
import type { DateOrder } from './import-result';

// A number from 13 to 31 can only be the day.
const DAY_FIRST_PATTERN = /^\D*(?:1[3-9]|2\d|3[01])[-/. ]+(?:0?\d|1[0-2])[-/.]/;
const MONTH_FIRST_PATTERN = /^\D*(?:0?\d|1[0-2])[-/. ]+(?:1[3-9]|2\d|3[01])[-/.]/;

/** Returns the order of the dates in `timeColumn`, or null if no date determines it. */
export function detectDateOrder(
  { fileName, rows }: CsvTable,
  timeColumn: string,
): DateOrder | null {
  const dayFirstRow = rows.find((row) => DAY_FIRST_PATTERN.test(getCell(row, timeColumn)));
  const monthFirstRow = rows.find((row) => MONTH_FIRST_PATTERN.test(getCell(row, timeColumn)));
  if (dayFirstRow === undefined) {
    return monthFirstRow === undefined ? null : 'month_first';
  }
  if (monthFirstRow !== undefined) {
    const message = `“${fileName}” puts the day first on line ${dayFirstRow.lineNumber} and the month first on line ${monthFirstRow.lineNumber}. Write every date in one order, or export the file again.`;
    throw new ImportAbortError(buildRefusal('mixed_date_order', message));
  }
  return 'day_first';
}
