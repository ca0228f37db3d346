import { unescapeFormula } from '../export/csv-columns';
import { isParentRecordType, type EntryContent } from '../records';
import { getZonedTime } from '../time';
import { MAX_FUTURE_ENTRY_MS } from '../units';
import { getCell, type CsvRow } from './csv-table';
import { RowError } from './import-errors';
import type { DateOrder, ImportedEntry, ParsedImport } from './import-result';
import type { SourceFile } from './source-file';
import { createTimeReader } from './time-reader';
import { validateDraft } from './validate-draft';

interface RowImporterOptions {
  timeZone: string;
  now: number;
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

/** The `occurredAt` of a growth entry only orders it, so the start of its date counts. */
function isInFuture(entry: EntryContent, now: number, timeZone: string): boolean {
  const time =
    entry.type === 'growth' ? getZonedTime(entry.payload.date, 0, timeZone) : entry.occurredAt;
  return time > now + MAX_FUTURE_ENTRY_MS;
}

/** Returns a function that adds a row of `file` to `output`: all of its entries, or one reason. */
export function createRowImporter(
  { fileIndex, format, table }: SourceFile,
  { timeZone, now, getDateOrder, output }: RowImporterOptions,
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
    })) as ImportedEntry[];
    if (entries.some((entry) => isInFuture(entry, now, timeZone))) {
      throw new RowError('over_limit', 'This entry is dated in the future.');
    }
    output.entries.push(...entries);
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
