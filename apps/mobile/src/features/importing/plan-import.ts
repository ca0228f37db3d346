import {
  buildImportChangesInSteps,
  DAY_MS,
  excludeDuplicates,
  ROWS_PER_STEP,
  runSteps,
  type Entry,
  type ImportChange,
  type ImportedEntry,
  type ImportTarget,
  type ProgressListener,
} from '@baby-tracker/domain';

import { listEntriesInBounds, type ImportBounds } from '../../database/import-repository';
import type { Executor } from '../../database/local-database';

/** Two measurements of one date can be this far apart if they come from different time zones. */
const TIME_MARGIN_MS = 2 * DAY_MS;

export interface ImportSource {
  entries: readonly ImportedEntry[];
  target: ImportTarget;
}

interface ImportPlan {
  newChanges: ImportChange[];
  /** The entries that the log already has. */
  duplicateCount: number;
}

function getBounds(changes: readonly ImportChange[]): ImportBounds {
  let minTime = Number.MAX_SAFE_INTEGER;
  let maxTime = 0;
  let minId = changes[0]?.key.id ?? '';
  let maxId = minId;
  for (const { key, content } of changes) {
    minTime = Math.min(minTime, content.occurredAt);
    maxTime = Math.max(maxTime, content.occurredAt);
    minId = key.id < minId ? key.id : minId;
    maxId = key.id > maxId ? key.id : maxId;
  }
  return { startTime: minTime - TIME_MARGIN_MS, endTime: maxTime + TIME_MARGIN_MS, minId, maxId };
}

export async function planImport(
  executor: Executor,
  { entries, target }: ImportSource,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const changes = await runSteps(buildImportChangesInSteps(entries, target), onProgress);
  const bounds = getBounds(changes);
  const existingEntries: Entry[] = [];
  let page: Entry[];
  do {
    page = await listEntriesInBounds(executor, bounds, {
      afterKey: existingEntries.at(-1),
      limit: ROWS_PER_STEP,
    });
    existingEntries.push(...page);
    await onProgress(1);
  } while (page.length === ROWS_PER_STEP);
  const newChanges = excludeDuplicates(changes, existingEntries);
  return { newChanges, duplicateCount: changes.length - newChanges.length };
}
