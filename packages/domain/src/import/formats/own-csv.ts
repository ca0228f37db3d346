import {
  unescapeFormula,
  VALUE_COLUMNS,
  type CsvValues,
  type ValueColumn,
} from '../../export/csv-columns';
import { ENTRY_MAPPINGS } from '../../export/entry-mappings';
import { ENTRY_TYPES } from '../../records';
import { APP_NAME } from '../../text';
import { getCell, hasColumns, type CsvRow } from '../csv-table';
import { normalizeStoolColor } from '../entry-drafts';
import { createUnsupportedTypeError, RowError } from '../import-errors';
import type { EntryDraft, ImportFormat, RowContent } from '../import-format';
import { readDuration, readQuantity } from '../number-cells';
import type { TimeReader } from '../time-reader';

const TYPES_BY_LABEL = new Map(
  ENTRY_TYPES.map((type) => [ENTRY_MAPPINGS[type].label.toLowerCase(), type]),
);
const NAMED_COLUMNS = VALUE_COLUMNS.map((column) => ({
  ...column,
  name: column.title.toLowerCase(),
}));

function readValue(
  row: CsvRow,
  columnName: string,
  kind: ValueColumn['kind'],
): string | number | null {
  switch (kind) {
    case 'text':
      return unescapeFormula(getCell(row, columnName));
    case 'duration':
      return readDuration(row, columnName, 'minutes');
    default:
      return readQuantity(row, columnName, kind);
  }
}

function readValues(row: CsvRow): CsvValues {
  const values: Record<string, string | number | null> = {};
  for (const { key, name, kind } of NAMED_COLUMNS) {
    values[key] = readValue(row, name, kind);
  }
  return values as CsvValues;
}

function readRow(row: CsvRow, timeReader: TimeReader): RowContent {
  const typeText = getCell(row, 'type');
  const type = TYPES_BY_LABEL.get(typeText.toLowerCase());
  if (type === undefined) {
    throw createUnsupportedTypeError(typeText);
  }
  const timeText = getCell(row, 'time');
  const start = type === 'growth' ? timeReader.readDate(timeText) : timeReader.readTime(timeText);
  const values = readValues(row);
  values.color = normalizeStoolColor(values.color);
  const { label, getPayload } = ENTRY_MAPPINGS[type];
  const fields = getPayload(values, start);
  if (fields === null) {
    throw new RowError(
      'incomplete',
      `A value that this ${label.toLowerCase()} entry needs is missing or misspelled.`,
    );
  }
  const payload = Object.assign(fields, { note: unescapeFormula(getCell(row, 'note')) });
  return { start, drafts: [{ type, payload } as EntryDraft] };
}

/** The file that `buildEntriesCsv` writes. */
export const OWN_CSV_FORMAT: ImportFormat = {
  appName: APP_NAME,
  timeColumn: 'time',
  childColumn: 'baby',
  matchesHeader: (columns) => hasColumns(columns, ['baby', 'time', 'type', 'details']),
  createRowReader: (timeReader) => (row) => readRow(row, timeReader),
};
