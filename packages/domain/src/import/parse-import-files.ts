import { detectDateOrder } from './date-order';
import { buildRefusal, ImportAbortError } from './import-errors';
import type {
  DateOrder,
  ImportFile,
  ImportOptions,
  ImportResult,
  ParsedImport,
} from './import-result';
import { createRowImporter } from './row-importer';
import { MAX_IMPORT_BYTES, TOO_LARGE_REFUSAL } from './size-limit';
import { readSourceFile, type SourceFile } from './source-file';
import { finishSteps, ROWS_PER_STEP } from './steps';
import { memoizeFunction, sumBy } from '../utilities';

/** A file's own dates decide first, then the other files of its app, then `chosenOrder`. */
function createDateOrderResolver(
  sourceFiles: SourceFile[],
  chosenOrder: DateOrder | null,
): (sourceFile: SourceFile) => DateOrder | null {
  const detectOrder = memoizeFunction(({ table, format }: SourceFile) =>
    detectDateOrder(table, format.timeColumn),
  );

  function detectSharedOrder({ format }: SourceFile): DateOrder | null {
    const orders = sourceFiles
      .filter((sourceFile) => sourceFile.format === format)
      .flatMap((sourceFile) => detectOrder(sourceFile) ?? []);
    return new Set(orders).size === 1 ? (orders[0] ?? null) : null;
  }

  return memoizeFunction(
    (sourceFile) => detectOrder(sourceFile) ?? detectSharedOrder(sourceFile) ?? chosenOrder,
  );
}

function* readFiles(
  files: readonly ImportFile[],
  { timeZone, dateOrder, now = Infinity }: ImportOptions,
): Generator<number, ImportResult> {
  const sourceFiles: SourceFile[] = [];
  for (const [fileIndex, file] of files.entries()) {
    sourceFiles.push(readSourceFile(file, fileIndex));
    yield 0;
  }
  const rowCount = sumBy(sourceFiles, ({ table }) => table.rows.length);
  if (rowCount === 0) {
    return buildRefusal(
      'empty',
      'This export has no entries. Check its date range and export it again.',
    );
  }
  const output: ParsedImport = {
    status: 'success',
    entries: [],
    skippedRows: [],
    childProfiles: [],
    appNames: [...new Set(sourceFiles.map(({ format }) => format.appName))],
    assumedTimeZone: null,
  };
  const resolveDateOrder = createDateOrderResolver(sourceFiles, dateOrder ?? null);
  let readRowCount = 0;
  for (const sourceFile of sourceFiles) {
    const importRow = createRowImporter(sourceFile, {
      timeZone,
      now,
      getDateOrder: () => resolveDateOrder(sourceFile),
      output,
    });
    for (const row of sourceFile.table.rows) {
      importRow(row);
      readRowCount += 1;
      if (readRowCount % ROWS_PER_STEP === 0) {
        yield readRowCount / rowCount;
      }
    }
  }
  return output;
}

/** Yields the progress, from 0 to 1, after each step, so that a screen can render in between. */
export function* parseImportFilesInSteps(
  files: readonly ImportFile[],
  options: ImportOptions,
): Generator<number, ImportResult> {
  if (sumBy(files, ({ csvText }) => csvText.length) > MAX_IMPORT_BYTES) {
    return TOO_LARGE_REFUSAL;
  }
  try {
    return yield* readFiles(files, options);
  } catch (error) {
    if (error instanceof ImportAbortError) {
      return error.result;
    }
    throw error;
  }
}

/** On success, every row below a header is in `entries`, `skippedRows` or `childProfiles`. */
export function parseImportFiles(
  files: readonly ImportFile[],
  options: ImportOptions,
): ImportResult {
  return finishSteps(parseImportFilesInSteps(files, options));
}
