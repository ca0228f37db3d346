import { DISPLAY_UNITS, type Dimension, type Unit, type UnitSystem } from '../units';

/** The columns between "Type" and "Note", in order. */
export const VALUE_COLUMNS = [
  { key: 'details', title: 'Details', kind: 'text' },
  { key: 'durationSeconds', title: 'Duration', kind: 'duration' },
  { key: 'leftSeconds', title: 'Left duration', kind: 'duration' },
  { key: 'rightSeconds', title: 'Right duration', kind: 'duration' },
  { key: 'lastSide', title: 'Last side', kind: 'text' },
  { key: 'amountMl', title: 'Amount', kind: 'volume' },
  { key: 'leftMl', title: 'Left amount', kind: 'volume' },
  { key: 'rightMl', title: 'Right amount', kind: 'volume' },
  { key: 'color', title: 'Stool color', kind: 'text' },
  { key: 'weightKg', title: 'Weight', kind: 'weight' },
  { key: 'heightCm', title: 'Height', kind: 'length' },
  { key: 'headCm', title: 'Head', kind: 'length' },
  { key: 'celsius', title: 'Temperature', kind: 'temperature' },
  { key: 'dose', title: 'Dose', kind: 'text' },
] as const satisfies { key: string; title: string; kind: 'text' | 'duration' | Dimension }[];

export type ValueColumn = (typeof VALUE_COLUMNS)[number];

/** The cells of a row, in seconds and metric units. An empty cell is '' or null. */
export type CsvValues = {
  [Column in ValueColumn as Column['key']]: Column['kind'] extends 'text' ? string : number | null;
};

export function formatColumnHeader({ title, kind }: ValueColumn, units: UnitSystem): string {
  if (kind === 'text') {
    return title;
  }
  const unit: Unit | 'min' = kind === 'duration' ? 'min' : DISPLAY_UNITS[units][kind];
  return `${title} (${unit})`;
}

/**
 * Text that gets a leading apostrophe, so that a spreadsheet does not evaluate it. Text that
 * already looks escaped matches too, which makes `unescapeFormula` an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
