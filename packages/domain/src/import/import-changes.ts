import { getCsvValues } from '../export/entry-mappings';
import {
  getRecordScope,
  isParentRecordType,
  type EntryContent,
  type RecordKey,
  type RecordScope,
} from '../records';
import { SECOND_MS } from '../time';
import type { ImportedEntry } from './import-result';
import { formatRecordId, hashText } from './record-id';
import { finishSteps, ROWS_PER_STEP } from './steps';
import { memoizeFunction } from '../utilities';

/** The `RecordChange` that creates an imported entry. */
export interface ImportChange {
  kind: 'create';
  key: RecordKey;
  babyId: string | null;
  content: EntryContent;
}

export interface ImportTarget {
  accountId: string;
  /** The entries of a child that is not in the map are left out. Pump sessions need no baby. */
  babiesByChildName: ReadonlyMap<string | null, RecordKey>;
}

type ExistingEntry = EntryContent & {
  id: string;
  babyId: string | null;
  deletedAt?: number | null;
};

function findScope(
  { type, childName }: ImportedEntry,
  { accountId, babiesByChildName }: ImportTarget,
): RecordScope | null {
  if (isParentRecordType(type)) {
    return { ownerId: accountId, babyId: null };
  }
  const baby = babiesByChildName.get(childName);
  return baby === undefined ? null : getRecordScope(type, baby, accountId);
}

/** `buildImportChanges` as a generator that yields its progress, from 0 to 1. */
export function* buildImportChangesInSteps(
  entries: readonly ImportedEntry[],
  target: ImportTarget,
): Generator<number, ImportChange[]> {
  const hashScopeId = memoizeFunction((scopeId: string) => hashText(scopeId));
  const repeatCounts = new Map<string, number>();
  const changesById = new Map<string, ImportChange>();
  let entryCount = 0;
  for (const entry of entries) {
    entryCount += 1;
    if (entryCount % ROWS_PER_STEP === 0) {
      yield entryCount / entries.length;
    }
    const scope = findScope(entry, target);
    if (scope === null) {
      continue;
    }
    const { ownerId, babyId } = scope;
    const valueText = entry.type + Object.values(getCsvValues(entry)).join();
    const contentHash = hashText(valueText, hashScopeId(babyId ?? ownerId));
    const repeatKey = `${entry.fileIndex} ${entry.sourceTime} ${contentHash}`;
    const repeatIndex = repeatCounts.get(repeatKey) ?? 0;
    repeatCounts.set(repeatKey, repeatIndex + 1);
    const id = formatRecordId(entry.sourceTime, repeatIndex, contentHash);
    changesById.set(id, { kind: 'create', key: { ownerId, id }, babyId, content: entry });
  }
  return [...changesById.values()];
}

/**
 * Gives each entry an ID that depends only on its baby, start and values, so every phone derives
 * the same one. Equal rows of one file stay separate entries; equal rows of two files become one.
 */
export function buildImportChanges(
  entries: readonly ImportedEntry[],
  target: ImportTarget,
): ImportChange[] {
  return finishSteps(buildImportChangesInSteps(entries, target));
}

/** Identifies an event among those of one baby and type, without values that get corrected. */
function describeEvent(entry: EntryContent): string {
  // Our CSV holds whole seconds.
  const startSecond = Math.floor(entry.occurredAt / SECOND_MS);
  switch (entry.type) {
    case 'growth': {
      const { date, weightKg, heightCm, headCm } = entry.payload;
      return [date, weightKg !== null, heightCm !== null, headCm !== null].join();
    }
    case 'bottle':
      return `${startSecond} ${entry.payload.content}`;
    case 'medicine':
      return `${startSecond} ${entry.payload.name}`;
    default:
      return String(startSecond);
  }
}

function getEventKey(babyId: string | null, entry: EntryContent): string {
  return `${babyId ?? ''} ${entry.type} ${describeEvent(entry)}`;
}

/**
 * Removes each change whose ID exists or whose event is already logged. One existing entry accounts
 * for one change. Deleted entries do not count, so an undone import can be imported again.
 */
export function excludeDuplicates(
  changes: readonly ImportChange[],
  existingEntries: readonly ExistingEntry[],
): ImportChange[] {
  const changeIds = new Set(changes.map(({ key }) => key.id));
  const existingIds = new Set<string>();
  const unmatchedCounts = new Map<string, number>();
  for (const entry of existingEntries.filter(({ deletedAt = null }) => deletedAt === null)) {
    if (changeIds.has(entry.id)) {
      existingIds.add(entry.id);
    } else {
      const eventKey = getEventKey(entry.babyId, entry);
      unmatchedCounts.set(eventKey, (unmatchedCounts.get(eventKey) ?? 0) + 1);
    }
  }
  const changesWithNewIds = changes.filter(({ key }) => !existingIds.has(key.id));
  if (unmatchedCounts.size === 0) {
    return changesWithNewIds;
  }
  const newChanges: ImportChange[] = [];
  for (const change of changesWithNewIds) {
    const eventKey = getEventKey(change.babyId, change.content);
    const unmatchedCount = unmatchedCounts.get(eventKey) ?? 0;
    if (unmatchedCount === 0) {
      newChanges.push(change);
    } else {
      unmatchedCounts.set(eventKey, unmatchedCount - 1);
    }
  }
  return newChanges;
}
