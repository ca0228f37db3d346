import {
  parseImportFiles,
  type ImportFile,
  type ImportOptions,
  type ParsedImport,
} from '@baby-tracker/domain';

export const IMPORT_OPTIONS: ImportOptions = { timeZone: 'America/New_York' };

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export function buildImportFile(lines: string[], fileName = 'export.csv'): ImportFile {
  return { fileName, csvText: lines.join('\n') };
}

export function buildHuckleberryFile(...rows: string[]): ImportFile {
  return buildImportFile([HUCKLEBERRY_HEADER, ...rows]);
}

/** Throws unless `files` parse with the status "success". */
export function parseValidFiles(
  files: ImportFile[],
  options: Partial<ImportOptions> = {},
): ParsedImport {
  const result = parseImportFiles(files, { ...IMPORT_OPTIONS, ...options });
  if (result.status !== 'success') {
    throw new Error(`Expected status "success", received ${JSON.stringify(result)}`);
  }
  return result;
}
