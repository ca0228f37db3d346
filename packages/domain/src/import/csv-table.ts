import Papa from 'papaparse';

import { buildRefusal, ImportAbortError } from './import-errors';
import type { ImportFile } from './import-result';

interface Column {
  index: number;
  /** The header cell as the file spells it. */
  title: string;
  /** The lowercase text in the title's final parentheses, or ''. */
  unit: string;
}

/** Keyed by lowercase title. "Amount (ml)" is found both as "amount (ml)" and as "amount". */
export type Columns = ReadonlyMap<string, Column>;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
  columns: Columns;
}

export interface CsvTable {
  fileName: string;
  columns: Columns;
  columnCount: number;
  /** The rows below the header, without blank rows and repetitions of the header. */
  rows: CsvRow[];
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Columns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 8192;
const TITLE_WITH_UNIT_PATTERN = /^(.+?) ?\((.+)\)$/;

function parseCsv(csvText: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(csvText.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

function indexColumns(headerCells: string[]): Columns {
  const columns = new Map<string, Column>();
  headerCells.forEach((cell, index) => {
    const title = cell.trim();
    const name = title
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s_]+/g, ' ');
    const [, baseName = name, unit = ''] = TITLE_WITH_UNIT_PATTERN.exec(name) ?? [];
    // A title that matches exactly wins over an earlier one that matches only without its unit.
    if (columns.get(name)?.unit !== unit) {
      columns.set(name, { index, title, unit });
    }
    if (!columns.has(baseName)) {
      columns.set(baseName, { index, title, unit });
    }
  });
  return columns;
}

/** Yields each of the first rows, split at each delimiter, since a title can precede the header. */
export function* listHeaderCandidates(csvText: string): Generator<HeaderCandidate> {
  for (const delimiter of DELIMITERS) {
    const { data } = parseCsv(csvText.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    for (const [rowIndex, cells] of data.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
      yield { delimiter, rowIndex, cells, columns: indexColumns(cells) };
    }
  }
}

export function readCsvTable({ fileName, csvText }: ImportFile, header: HeaderCandidate): CsvTable {
  const { data, errors } = parseCsv(csvText, header.delimiter);
  // After an unbalanced quote, later rows may have become part of one cell.
  const malformedRowIndex = errors[0]?.row;
  const { columns } = header;
  const headerText = header.cells.join('');
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  data.forEach((cells, rowIndex) => {
    if (rowIndex === malformedRowIndex) {
      const message = `“${fileName}” has an unmatched quotation mark on line ${lineNumber}. Correct that line, or export the file again.`;
      throw new ImportAbortError(buildRefusal('damaged', message));
    }
    const rowText = cells.join('');
    if (rowIndex > header.rowIndex && rowText.trim() !== '' && rowText !== headerText) {
      rows.push({ lineNumber, cells, columns });
    }
    lineNumber += rowText.includes('\n') ? rowText.split('\n').length : 1;
  });
  return { fileName, columns, columnCount: header.cells.length, rows };
}

/** Returns the trimmed cell, or '' if the file lacks the column or the row ends before it. */
export function getCell(row: CsvRow, columnName: string): string {
  const column = row.columns.get(columnName);
  return column === undefined ? '' : (row.cells[column.index]?.trim() ?? '');
}

export function hasColumns(columns: Columns, columnNames: readonly string[]): boolean {
  return columnNames.every((columnName) => columns.has(columnName));
}
