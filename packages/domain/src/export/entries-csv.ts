import Papa from 'papaparse';

import { isParentRecordType, type EntryContent } from '../records';
import { getUtcOffsetMs } from '../time';
import {
  convertFromMetric,
  convertToMetric,
  DISPLAY_UNITS,
  roundToDecimals,
  type Unit,
  type UnitSystem,
} from '../units';
import {
  formatColumnHeader,
  FORMULA_PATTERN,
  VALUE_COLUMNS,
  type ValueColumn,
} from './csv-columns';
import { ENTRY_MAPPINGS, getCsvValues } from './entry-mappings';
import { memoizeFunction, splitIntoChunks } from '../utilities';

export interface EntriesCsvOptions {
  babyName: string;
  units: UnitSystem;
  timeZone: string;
}

type Cell = string | number | null;

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Spreadsheets also split at these characters, so a cell that holds one is quoted. */
const OTHER_DELIMITERS = /[;\t]/;
/** Resolves the stored precision in every unit: 0.0001 oz is 0.003 ml. */
const MAX_DECIMAL_COUNT = 4;
const LINE_END = '\r\n';
const ROWS_PER_CHUNK = 500;

/** Returns the value in `unit` with the fewest decimals that converts back to `metricValue`. */
function convertLosslessly(metricValue: number, unit: Unit): number {
  const value = convertFromMetric(metricValue, unit);
  let decimalCount = 0;
  while (
    decimalCount < MAX_DECIMAL_COUNT &&
    convertToMetric(roundToDecimals(value, decimalCount), unit) !== metricValue
  ) {
    decimalCount += 1;
  }
  return roundToDecimals(value, decimalCount);
}

function formatCell(value: string | number, { kind }: ValueColumn, units: UnitSystem): Cell {
  if (typeof value === 'string' || kind === 'text') {
    return value;
  }
  // A hundredth of a minute is 0.6 seconds, so whole seconds are recoverable.
  return kind === 'duration'
    ? roundToDecimals(value / 60, 2)
    : convertLosslessly(value, DISPLAY_UNITS[units][kind]);
}

/** "-05:00". */
const formatUtcOffset = memoizeFunction(
  (offsetMs: number) =>
    `${offsetMs < 0 ? '-' : '+'}${new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)}`,
);

/** "2027-01-08 14:41:00-05:00". A spreadsheet keeps this as text, so saving again loses nothing. */
function formatLocalTime(time: number, timeZone: string): string {
  const offsetMs = getUtcOffsetMs(time, timeZone);
  const isoText = new Date(time + offsetMs).toISOString();
  return `${isoText.slice(0, 10)} ${isoText.slice(11, 19)}${formatUtcOffset(offsetMs)}`;
}

function buildRow(entry: EntryContent, { babyName, units, timeZone }: EntriesCsvOptions): Cell[] {
  const values = getCsvValues(entry);
  const row: Cell[] = [
    isParentRecordType(entry.type) ? null : babyName,
    entry.type === 'growth' ? entry.payload.date : formatLocalTime(entry.occurredAt, timeZone),
    ENTRY_MAPPINGS[entry.type].label,
  ];
  for (const column of VALUE_COLUMNS) {
    const value = values[column.key] ?? null;
    row.push(value === null ? null : formatCell(value, column, units));
  }
  row.push(entry.payload.note);
  return row;
}

/** Papa Parse concatenates cell by cell. The join copies the text, which frees those pieces. */
function formatRows(prefix: string, rows: Cell[][]): string {
  const text = Papa.unparse(rows, {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell) => typeof cell === 'string' && OTHER_DELIMITERS.test(cell),
  });
  return [prefix, text].join('');
}

/** Returns the text of a CSV file with one row for each of `entries`, in the order given. */
export function buildEntriesCsv(
  entries: readonly EntryContent[],
  options: EntriesCsvOptions,
): string {
  const valueHeaders = VALUE_COLUMNS.map((column) => formatColumnHeader(column, options.units));
  const header = ['Baby', 'Time', 'Type', ...valueHeaders, 'Note'];
  const chunkTexts = splitIntoChunks(entries, ROWS_PER_CHUNK).map((chunk) => {
    const rows = chunk.map((entry) => buildRow(entry, options));
    return formatRows(LINE_END, rows);
  });
  return [formatRows(BYTE_ORDER_MARK, [header]), ...chunkTexts].join('');
}
