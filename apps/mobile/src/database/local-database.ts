import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqliteValue } from '../services/sqlite';

/** `get` is omitted because it expects one row, and `transaction` because it bypasses the mutex. */
export type Executor = Omit<SqliteRemoteDatabase, 'get' | 'transaction'>;

export interface TransactionOptions {
  /**
   * Whether the commit waits for a disk flush, which is the default. Without one, a power loss can
   * undo the whole transaction until a later commit flushes it.
   */
  isDurable?: boolean;
}

export interface LocalDatabase {
  /** Waits for the running transaction, so using it inside one deadlocks. */
  reader: Executor;
  runTransaction: <Result>(
    runQueries: (transaction: Executor) => Promise<Result>,
    options?: TransactionOptions,
  ) => Promise<Result>;
  closeDatabase: () => Promise<void>;
}

async function runAtomically<Result>(
  connection: SqliteConnection,
  runQueries: () => Promise<Result>,
  { isDurable = true }: TransactionOptions = {},
): Promise<Result> {
  await connection.runScript(
    `PRAGMA synchronous = ${isDurable ? 'FULL' : 'NORMAL'}; BEGIN IMMEDIATE`,
  );
  try {
    const result = await runQueries();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this ROLLBACK's error would hide the cause.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** All pending migrations share one transaction, so a failure leaves the database as it was. */
async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.runStatement('PRAGMA user_version', []);
  const pendingScripts = migrations.slice(Number(row?.[0]));
  if (pendingScripts.length > 0) {
    const script = [...pendingScripts, `PRAGMA user_version = ${migrations.length}`].join(';\n');
    await runAtomically(connection, () => connection.runScript(script));
  }
}

export async function openLocalDatabase(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<LocalDatabase> {
  try {
    await connection.runScript('PRAGMA journal_mode = WAL');
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }

  async function runQuery(
    sql: string,
    parameters: SqliteValue[],
  ): Promise<{ rows: SqliteValue[][] }> {
    return { rows: await connection.runStatement(sql, parameters) };
  }

  const mutex = new Mutex();
  const transaction = drizzle(runQuery);
  return {
    reader: drizzle((sql, parameters: SqliteValue[]) =>
      mutex.runExclusive(() => runQuery(sql, parameters)),
    ),
    runTransaction: (runQueries, options) =>
      mutex.runExclusive(() => runAtomically(connection, () => runQueries(transaction), options)),
    closeDatabase: () => mutex.runExclusive(connection.closeConnection),
  };
}
