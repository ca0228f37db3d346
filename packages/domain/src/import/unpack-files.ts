import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { buildRefusal } from './import-errors';
import type { ImportFile, ImportRefusal } from './import-result';
import { MAX_IMPORT_BYTES, TOO_LARGE_REFUSAL } from './size-limit';
import { sumBy } from '../utilities';

export interface PickedImportFile {
  fileName: string;
  bytes: Uint8Array;
}

export type UnpackResult = { status: 'success'; files: ImportFile[] } | ImportRefusal;

interface ChunkedFile {
  fileName: string;
  chunks: Uint8Array[];
}

/** DEFLATE expands data at most 1,032 times, so one chunk overshoots the limit by about 4 MB. */
const ZIP_CHUNK_BYTES = 4096;
/** macOS adds a hidden "._name.csv" beside each file that it compresses. */
const CSV_FILE_NAME_PATTERN = /^[^.].*\.csv$/i;

/** A zip begins with "PK" and a record type below the printable characters. */
function isZip([first, second, recordType = 0xff]: Uint8Array): boolean {
  return first === 0x50 && second === 0x4b && recordType < 0x09;
}

/** Counts the bytes that are really inflated, and stops early once they exceed `maxByteCount`. */
function extractCsvFiles(zipBytes: Uint8Array, maxByteCount: number): ChunkedFile[] {
  // The stream does not notice a zip that is cut between two files. Listing the directory does.
  unzipSync(zipBytes, { filter: () => false });
  const files: ChunkedFile[] = [];
  let byteCount = 0;
  const stream = new Unzip((member) => {
    const fileName = member.name.slice(member.name.lastIndexOf('/') + 1);
    if (!CSV_FILE_NAME_PATTERN.test(fileName)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    files.push({ fileName, chunks });
    member.ondata = (error, chunk) => {
      if (error !== null) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    member.start();
  });
  stream.register(UnzipInflate);
  for (
    let offset = 0;
    offset < zipBytes.length && byteCount <= maxByteCount;
    offset += ZIP_CHUNK_BYTES
  ) {
    const endOffset = offset + ZIP_CHUNK_BYTES;
    stream.push(zipBytes.subarray(offset, endOffset), endOffset >= zipBytes.length);
  }
  return files;
}

function listCsvFiles(
  { fileName, bytes }: PickedImportFile,
  maxByteCount: number,
): ChunkedFile[] | ImportRefusal {
  if (!isZip(bytes)) {
    return [{ fileName, chunks: [bytes] }];
  }
  try {
    const files = extractCsvFiles(bytes, maxByteCount);
    return files.length > 0
      ? files
      : buildRefusal(
          'unknown_format',
          `“${fileName}” holds no CSV file. If it is a spreadsheet, save it as “CSV UTF-8” first.`,
        );
  } catch {
    return buildRefusal(
      'damaged',
      `“${fileName}” is damaged or has a password, so it can’t be unzipped. Export it again.`,
    );
  }
}

/** Returns null unless `chunks` are UTF-8. */
function decodeText(chunks: Uint8Array[]): string | null {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return (
      chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('') + decoder.decode()
    );
  } catch {
    return null;
  }
}

/** Turns picked CSV and zip files into the input of `parseImportFiles`. */
export function unpackImportFiles(pickedFiles: readonly PickedImportFile[]): UnpackResult {
  const files: ImportFile[] = [];
  let remainingByteCount = MAX_IMPORT_BYTES;
  for (const pickedFile of pickedFiles) {
    const csvFiles = listCsvFiles(pickedFile, remainingByteCount);
    if (!Array.isArray(csvFiles)) {
      return csvFiles;
    }
    remainingByteCount -= sumBy(
      csvFiles.flatMap(({ chunks }) => chunks),
      (chunk) => chunk.length,
    );
    if (remainingByteCount < 0) {
      return TOO_LARGE_REFUSAL;
    }
    for (const { fileName, chunks } of csvFiles) {
      const csvText = decodeText(chunks);
      if (csvText === null) {
        return buildRefusal(
          'not_text',
          `“${fileName}” isn’t a zip or a CSV file in UTF-8. Choose the file as it was exported, or save it as “CSV UTF-8”.`,
        );
      }
      files.push({ fileName, csvText });
    }
  }
  return { status: 'success', files };
}
