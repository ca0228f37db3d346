import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sqlite, SqliteValue } from '../services/sqlite';

async function runStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqliteValue[],
): Promise<SqliteValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result =
      await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // After a failed statement `finalizeAsync` rejects too, and would hide the real error.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

// expo-sqlite shares one connection for each file, counts its opens, and refuses to delete the file
// until each is closed. A remount opens the file again without a close, as after a crash or when
// Android recreates the activity, so each file is opened only once here.
const databasesByFileName = new Map<string, SQLiteDatabase>();
const mutex = new Mutex();

async function getOrOpenDatabase(fileName: string): Promise<SQLiteDatabase> {
  const database = databasesByFileName.get(fileName) ?? (await openDatabaseAsync(fileName));
  databasesByFileName.set(fileName, database);
  return database;
}

async function closeDatabase(fileName: string, database: SQLiteDatabase): Promise<void> {
  if (databasesByFileName.get(fileName) === database) {
    databasesByFileName.delete(fileName);
    await database.closeAsync();
  }
}

export const deviceSqlite: Sqlite = {
  async openDatabase(fileName) {
    const database = await mutex.runExclusive(() => getOrOpenDatabase(fileName));
    return {
      runStatement: (sql, parameters) => runStatement(database, sql, parameters),
      runScript: (sql) => database.execAsync(sql),
      closeConnection: () => mutex.runExclusive(() => closeDatabase(fileName, database)),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
