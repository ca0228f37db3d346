import { getCell, type CsvRow } from './csv-table';
import { RowError } from './import-errors';
import type { RowContent } from './import-format';
import { readQuantity } from './number-cells';
import type { TimeReader } from './time-reader';
import type { Dimension } from '../units';

type GrowthColumnNames = Record<'date' | 'weight' | 'height' | 'head' | 'note', string>;

/** Apps write 0 for a value that was not measured. */
function readMeasurement(row: CsvRow, columnName: string, dimension: Dimension): number | null {
  const value = readQuantity(row, columnName, dimension);
  return value === 0 ? null : value;
}

export function readGrowthRow(
  row: CsvRow,
  columnNames: GrowthColumnNames,
  timeReader: TimeReader,
): RowContent {
  const start = timeReader.readDate(getCell(row, columnNames.date));
  const weightKg = readMeasurement(row, columnNames.weight, 'weight');
  const heightCm = readMeasurement(row, columnNames.height, 'length');
  const headCm = readMeasurement(row, columnNames.head, 'length');
  if ((weightKg ?? heightCm ?? headCm) === null) {
    throw new RowError('incomplete', 'This growth entry has no measurement.');
  }
  const note = getCell(row, columnNames.note);
  return {
    start,
    drafts: [{ type: 'growth', payload: { date: start.date, weightKg, heightCm, headCm, note } }],
  };
}
