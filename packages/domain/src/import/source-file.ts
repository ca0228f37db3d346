import { listHeaderCandidates, readCsvTable, type CsvTable } from './csv-table';
import { BABY_TRACKER_FORMAT } from './formats/baby-tracker';
import { HUCKLEBERRY_FORMAT } from './formats/huckleberry';
import { NARA_FORMAT } from './formats/nara';
import { OWN_CSV_FORMAT } from './formats/own-csv';
import { buildRefusal, ImportAbortError } from './import-errors';
import type { ImportFormat } from './import-format';
import type { ImportFile } from './import-result';

/** The first match wins. Baby Tracker is last, since our own header also has its columns. */
const FORMATS = [HUCKLEBERRY_FORMAT, NARA_FORMAT, OWN_CSV_FORMAT, BABY_TRACKER_FORMAT];

export interface SourceFile {
  fileIndex: number;
  format: ImportFormat;
  table: CsvTable;
}

/** Recognizes the format of `file` by its header, and splits the file into rows. */
export function readSourceFile(file: ImportFile, fileIndex: number): SourceFile {
  for (const header of listHeaderCandidates(file.csvText)) {
    const format = FORMATS.find(({ matchesHeader }) => matchesHeader(header.columns));
    if (format !== undefined) {
      return { fileIndex, format, table: readCsvTable(file, header) };
    }
  }
  if (file.csvText.trim() === '') {
    throw new ImportAbortError(
      buildRefusal('empty', `“${file.fileName}” is empty. Export it again.`),
    );
  }
  const message = `“${file.fileName}” doesn’t have the column headings of an export from Huckleberry, Nara Baby, Baby Tracker or this app. Choose the file as it was exported, with its headings in English.`;
  throw new ImportAbortError(buildRefusal('unknown_format', message));
}
