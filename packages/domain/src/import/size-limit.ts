import { buildRefusal } from './import-errors';

const MAX_IMPORT_MEGABYTES = 20;

/** The limit for all files of one import together. A zip counts by the CSV files inside it. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

export const TOO_LARGE_REFUSAL = buildRefusal(
  'too_large',
  `One import can hold up to ${MAX_IMPORT_MEGABYTES} MB once unzipped, and this is larger. Choose fewer files, or export a shorter period.`,
);
