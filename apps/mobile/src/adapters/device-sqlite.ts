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

export const deviceSqlite: Sqlite = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      runStatement: (sql, parameters) => runStatement(database, sql, parameters),
      runScript: (sql) => database.execAsync(sql),
      closeConnection: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
