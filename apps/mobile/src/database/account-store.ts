import { parseJsonAs, type RecordChange } from '@baby-tracker/domain';
import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';

import {
  openLocalDatabase,
  type Executor,
  type LocalDatabase,
  type TransactionOptions,
} from './local-database';
import { CLIENT_ID, SERVER_CLOCK_OFFSET_MS, type LocalValue } from './local-value';
import { MIGRATIONS } from './migrations';
import { StoreWriter, type StoreTopic } from './store-writer';
import { localValues } from './tables';
import type { Services } from '../services/services';

type StoreServices = Pick<Services, 'clock' | 'createId' | 'sqlite'>;

/** `changedTypes` holds the types of the records that the transaction may have changed. */
type StoreListener = (topic: StoreTopic, changedTypes: ReadonlySet<string>) => void;

/** Each account has its own file, so another account on this phone can neither read nor push it. */
function getDatabaseFileName(accountId: string): string {
  return `${accountId}.db`;
}

/** One account's data on this phone. Every write goes through it and is announced to subscribers. */
export class AccountStore {
  readonly reader: Executor;
  private readonly listeners = new Set<StoreListener>();
  private readonly valuesByKey = new Map<string, unknown>();
  /** Held until a commit is published, so that the next transaction reads its values. */
  private readonly writeMutex = new Mutex();

  private constructor(
    readonly accountId: string,
    private readonly services: StoreServices,
    private readonly database: LocalDatabase,
    private readonly initialJsonByKey: ReadonlyMap<string, string>,
  ) {
    this.reader = database.reader;
  }

  static async open(services: StoreServices, accountId: string): Promise<AccountStore> {
    const connection = await services.sqlite.openDatabase(getDatabaseFileName(accountId));
    const database = await openLocalDatabase(connection, MIGRATIONS);
    const rows = await database.reader.select().from(localValues);
    const store = new AccountStore(
      accountId,
      services,
      database,
      new Map(rows.map(({ key, json }) => [key, json])),
    );
    if (store.getValue(CLIENT_ID) === CLIENT_ID.defaultValue) {
      await store.setValue(CLIENT_ID, services.createId());
    }
    return store;
  }

  /** Runs `runWrites` in one transaction. Inside it, read through `writer.transaction`. */
  runTransaction<Result>(
    runWrites: (writer: StoreWriter) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result> {
    return this.writeMutex.runExclusive(async () => {
      const stamp = {
        accountId: this.accountId,
        clientId: this.getValue(CLIENT_ID),
        time: this.getServerTime(),
      };
      const commit = await this.database.runTransaction(async (transaction) => {
        const writer = new StoreWriter(transaction, stamp);
        return { writer, result: await runWrites(writer) };
      }, options);
      this.publishChanges(commit.writer);
      return commit.result;
    });
  }

  private publishChanges({ changedValues, changedTopics, changedTypes }: StoreWriter): void {
    changedValues.forEach((value, key) => this.valuesByKey.set(key, value));
    for (const topic of changedTopics) {
      this.listeners.forEach((listener) => listener(topic, changedTypes));
    }
  }

  /** Makes every earlier commit durable. */
  async flushCommits(): Promise<void> {
    await this.reader.run(sql`PRAGMA wal_checkpoint`);
  }

  /** Returns the changes that undo `changes`. */
  applyChanges(changes: readonly RecordChange[]): Promise<RecordChange[]> {
    return this.runTransaction((writer) => writer.applyChanges(changes));
  }

  /** Returns the phone's time, corrected by the last known offset to the server's clock. */
  getServerTime(): number {
    return this.services.clock.getNow() + this.getValue(SERVER_CLOCK_OFFSET_MS);
  }

  /** Returns the last committed value, as the same object until it is set again. */
  getValue<Value>({ key, schema, defaultValue }: LocalValue<Value>): Value {
    if (!this.valuesByKey.has(key)) {
      this.valuesByKey.set(
        key,
        parseJsonAs(schema, this.initialJsonByKey.get(key)) ?? defaultValue,
      );
    }
    return this.valuesByKey.get(key) as Value;
  }

  setValue<Value>(
    localValue: LocalValue<Value>,
    value: Value,
    options?: TransactionOptions,
  ): Promise<void> {
    return this.runTransaction((writer) => writer.setValue(localValue, value), options);
  }

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: StoreListener): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  close(): Promise<void> {
    return this.database.closeDatabase();
  }

  async closeAndDelete(): Promise<void> {
    await this.close();
    await this.services.sqlite.deleteDatabase(getDatabaseFileName(this.accountId));
  }
}
