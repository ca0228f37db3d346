import { unescapeFormula } from '../export/csv-columns';
import { isParentRecordType } from '../records';
import { getCell, type CsvRow } from './csv-table';
import { RowError } from './import-errors';
import type { DateOrder, ImportedEntry, ParsedImport } from './import-result';
import type { SourceFile } from './source-file';
import { createTimeReader } from './time-reader';
import { validateDraft } from './validate-draft';

interface RowImporterOptions {
  timeZone: string;
  getDateOrder: () => DateOrder | null;
  /** Receives the entries, the profile or the reason of every row. */
  output: ParsedImport;
}

/** A cell beyond the header means that an unquoted delimiter has shifted or split a value. */
function checkCellCount({ cells }: CsvRow, columnCount: number): void {
  if (cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '') {
    throw new RowError('unreadable', 'This row has more cells than the file has column headings.');
  }
}

/** Returns a function that adds a row of `file` to `output`: all of its entries, or one reason. */
export function createRowImporter(
  { fileIndex, format, table }: SourceFile,
  { timeZone, getDateOrder, output }: RowImporterOptions,
): (row: CsvRow) => void {
  const readRow = format.createRowReader(createTimeReader(timeZone, getDateOrder), table);

  function importRow(row: CsvRow): void {
    checkCellCount(row, table.columnCount);
    const content = readRow(row);
    if ('profile' in content) {
      output.childProfiles.push(content.profile);
      return;
    }
    const { occurredAt, sourceTime, isZoneAssumed } = content.start;
    const childName =
      format.childColumn === null ? '' : unescapeFormula(getCell(row, format.childColumn));
    const entries = content.drafts.map((draft) => ({
      type: draft.type,
      occurredAt,
      payload: validateDraft(draft),
      childName: childName === '' || isParentRecordType(draft.type) ? null : childName,
      fileIndex,
      sourceTime,
    }));
    output.entries.push(...(entries as ImportedEntry[]));
    if (isZoneAssumed) {
      output.assumedTimeZone = timeZone;
    }
  }

  return (row) => {
    try {
      importRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      output.skippedRows.push({
        fileName: table.fileName,
        lineNumber: row.lineNumber,
        cause: error.skipCause,
        reason: error.message,
      });
    }
  };
}
