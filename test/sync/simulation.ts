import { changeRestoreGeneration } from '@baby-tracker/server/sync/logs';
import { records, syncCounters } from '@baby-tracker/server/sync/tables';

import { Model } from './model';
import { Phone } from './phone';
import { TEST_WRITE_TIME } from '../support/build-record';
import type { TestAccount, TestServer } from '../support/test-server';

export const PHONE_COUNT = 3;

/** What all histories share. `clock.now` is the true time, which the server reads. */
export interface Fixture {
  server: TestServer;
  clock: { now: number };
  owner: TestAccount;
  caregiver: TestAccount;
}

/** The state of one history: two phones of the owner, one of the caregiver, and the model. */
export class Simulation {
  readonly model = new Model();
  readonly phones: Phone[];
  /** Each function delivers one request that a network fault has delayed. */
  readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private idCount = 0;
  private backup;

  constructor(readonly fixture: Fixture) {
    const { owner, caregiver, clock } = fixture;
    this.phones = [owner, caregiver, owner].map(
      (account) => new Phone(account, this.createId(), () => clock.now),
    );
    this.backup = {
      recordRows: [],
      counterRows: [{ ownerId: owner.id }, { ownerId: caregiver.id }],
    };
  }

  /** Empties the server's logs and launches the phones. */
  async start() {
    this.fixture.clock.now = TEST_WRITE_TIME;
    await this.restoreBackup();
    await Promise.all(this.phones.map((phone) => phone.launchApp()));
  }

  async stop() {
    for (const { store, sqlite } of this.phones) {
      await store.close();
      sqlite.deleteDirectory();
    }
  }

  /** IDs are sequential, so that a seed replays exactly. */
  createId() {
    this.idCount += 1;
    return `10000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  advanceTime(durationMs: number) {
    this.fixture.clock.now += durationMs;
  }

  async takeBackup() {
    const { database } = this.fixture.server;
    this.backup = {
      recordRows: await database.select().from(records),
      counterRows: await database.select().from(syncCounters),
    };
  }

  restoreBackup() {
    const { recordRows, counterRows } = this.backup;
    return this.fixture.server.database.transaction(async (transaction) => {
      await transaction.delete(records);
      await transaction.delete(syncCounters);
      await transaction.insert(syncCounters).values(counterRows);
      if (recordRows.length > 0) {
        await transaction.insert(records).values(recordRows);
      }
      await changeRestoreGeneration(transaction);
    });
  }

  /** The newest request arrives first. */
  async deliverDelayedRequests() {
    for (const deliverRequest of this.delayedRequests.splice(0).reverse()) {
      await deliverRequest();
    }
  }
}
