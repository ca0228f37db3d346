import { isDeepStrictEqual } from 'node:util';

import type { RecordKey, SyncRecord } from '@baby-tracker/domain';

// The rules of docs/sync.md, stated a second time. This file imports only types from the product.

const MAX_STAMP_LEAD_MS = 60_000;
const MAX_BOTTLE_ML = 500;

interface Author {
  accountId: string;
  clientId: string;
  getNow: () => number;
}

type NewRecord = RecordKey & Pick<SyncRecord, 'type' | 'babyId' | 'occurredAt' | 'payload'>;

/** Sorts the winning version last. */
function compareVersions(first: SyncRecord, second: SyncRecord) {
  return (
    second.createdAt - first.createdAt ||
    first.updatedAt - second.updatedAt ||
    first.updatedByClientId.localeCompare(second.updatedByClientId)
  );
}

/**
 * Predicts the final records from the writes alone. It knows nothing of pushes, pulls, kills or
 * restores, because none of them may change the outcome.
 */
export class Model {
  /** Every version ever written, in the order of writing. */
  private readonly versions: SyncRecord[] = [];
  private readonly clockCorrectionsMs = new Map<Author, number>();

  createRecord(author: Author, record: NewRecord) {
    const time = this.getStampTime(author);
    this.versions.push({
      ...record,
      createdBy: author.accountId,
      createdAt: time,
      updatedAt: time,
      updatedByClientId: author.clientId,
      deletedAt: null,
    });
  }

  /** `baseVersion` is what the author's phone holds, and must be a version that was written. */
  editRecord(author: Author, baseVersion: SyncRecord, fields: Partial<SyncRecord>) {
    if (!this.versions.some((version) => isDeepStrictEqual(version, baseVersion))) {
      throw new Error(`baseVersion was never written: ${JSON.stringify(baseVersion)}`);
    }
    this.versions.push({
      ...baseVersion,
      deletedAt: null,
      ...fields,
      payload: { ...baseVersion.payload, ...fields.payload },
      updatedAt: Math.max(this.getStampTime(author), baseVersion.updatedAt + 1),
      updatedByClientId: author.clientId,
    });
  }

  deleteRecord(author: Author, baseVersion: SyncRecord) {
    this.editRecord(author, baseVersion, { deletedAt: this.getStampTime(author) });
  }

  /** The author's phone has stored `serverTime`. */
  correctClock(author: Author, serverTime: number) {
    this.clockCorrectionsMs.set(author, serverTime - author.getNow());
    for (const version of this.versions) {
      if (version.updatedByClientId === author.clientId) {
        version.updatedAt = Math.min(version.updatedAt, serverTime + MAX_STAMP_LEAD_MS);
      }
    }
  }

  /** Returns the winning version of each record, ordered by ID. */
  listRecords() {
    const winnersById = new Map(
      this.versions.toSorted(compareVersions).map((version) => [version.id, version]),
    );
    return [...winnersById.values()].sort((first, second) => first.id.localeCompare(second.id));
  }

  listInvalidRecords() {
    return this.listRecords().filter(({ payload }) => Number(payload.amountMl) > MAX_BOTTLE_ML);
  }

  private getStampTime(author: Author) {
    return author.getNow() + (this.clockCorrectionsMs.get(author) ?? 0);
  }
}
