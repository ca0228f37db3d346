import {
  MAX_IMPORT_BYTES,
  sumBy,
  TOO_LARGE_REFUSAL,
  unpackImportFiles,
  type UnpackResult,
} from '@baby-tracker/domain';

import type { PickedDocument } from '../../services/document-picker';

/** Refuses by size before reading, so a large file never enters memory. */
export async function readDocuments(documents: readonly PickedDocument[]): Promise<UnpackResult> {
  try {
    if (sumBy(documents, ({ byteCount }) => byteCount) > MAX_IMPORT_BYTES) {
      return TOO_LARGE_REFUSAL;
    }
    const pickedFiles = await Promise.all(
      documents.map(async ({ fileName, readBytes }) => ({ fileName, bytes: await readBytes() })),
    );
    return unpackImportFiles(pickedFiles);
  } finally {
    documents.forEach(({ deleteCopy }) => deleteCopy());
  }
}
