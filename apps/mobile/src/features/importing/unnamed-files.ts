import { isParentRecordType, type ImportedEntry } from '@baby-tracker/domain';

export const UNNAMED_FILES_MESSAGE =
  'These files don’t say which baby they are for. Import them one at a time, and choose the baby for each.';

/** Entries that name no child all go to one baby, which would merge the exports of twins. */
export function hasSeveralUnnamedFiles(entries: readonly ImportedEntry[]): boolean {
  const fileIndexes = entries
    .filter(({ type, childName }) => childName === null && !isParentRecordType(type))
    .map(({ fileIndex }) => fileIndex);
  return new Set(fileIndexes).size > 1;
}
