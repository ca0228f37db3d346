import * as v from 'valibot';

import type { LocalValue } from '../../database/local-value';

const lastImportSchema = v.object({
  importedAt: v.number(),
  entryCount: v.number(),
  newBabyKeys: v.array(v.object({ ownerId: v.string(), id: v.string() })),
});

export type LastImport = v.InferOutput<typeof lastImportSchema>;

/** The import that this phone can undo. The keys of its entries are in `import_batches`. */
export const LAST_IMPORT: LocalValue<LastImport | null> = {
  key: 'lastImport',
  schema: lastImportSchema,
  defaultValue: null,
};
