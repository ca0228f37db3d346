import type { SyncRecord } from '@baby-tracker/domain';
import { createApiClient } from '@baby-tracker/mobile/src/api/api-client';
import { AccountStore } from '@baby-tracker/mobile/src/database/account-store';
import { selectRecordsByKey } from '@baby-tracker/mobile/src/database/record-rows';
import { records } from '@baby-tracker/mobile/src/database/tables';
import { syncLogs } from '@baby-tracker/mobile/src/sync/sync-logs';

import { KillableSqlite } from './killable-sqlite';
import type { TestAccount } from '../support/test-server';

/** Orders records by ID, without the fields that only a phone or only the server has. */
export function normalizeRecords(storedRecords): SyncRecord[] {
  return storedRecords
    .map((storedRecord) => {
      const record = { ...storedRecord };
      delete record.syncState;
      delete record.syncVersion;
      return record;
    })
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** The app's store and sync, on a phone whose clock can be wrong. */
export class Phone {
  readonly sqlite = new KillableSqlite();
  readonly accountId: string;
  store: AccountStore;
  clockErrorMs = 0;

  constructor(
    private readonly account: TestAccount,
    readonly clientId: string,
    private readonly getTrueTime: () => number,
  ) {
    this.accountId = account.id;
  }

  readonly getNow = () => this.getTrueTime() + this.clockErrorMs;

  async launchApp() {
    const services = { sqlite: this.sqlite, clock: this, createId: () => this.clientId };
    this.store = await AccountStore.open(services, this.accountId);
  }

  /** `fetchPath` receives each request with its path in place of a URL. */
  runSync(fetchPath: (path: string, request: RequestInit) => Promise<Response>) {
    const api = createApiClient(
      { server: { url: '', fetch: fetchPath }, networkStatus: { isOnline: () => true } },
      { token: this.account.token, onSessionEnd: () => undefined },
    );
    return syncLogs({
      store: this.store,
      api,
      getNow: this.getNow,
      onPullProgress: () => undefined,
    });
  }

  /** Includes tombstones. */
  async listRecords() {
    const { reader } = this.store;
    const keys = await reader.select({ ownerId: records.ownerId, id: records.id }).from(records);
    return normalizeRecords(await selectRecordsByKey(reader, keys));
  }
}
