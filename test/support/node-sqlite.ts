import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Sqlite, SqliteConnection } from '@baby-tracker/mobile/src/services/sqlite';
import Database from 'libsql';

/** Real SQLite on files in a new temporary directory, which `deleteDirectory` removes. */
export function createNodeSqlite(): Sqlite & { directory: string; deleteDirectory: () => void } {
  const directory = mkdtempSync(join(tmpdir(), 'baby-tracker-'));
  return {
    directory,
    async openDatabase(fileName): Promise<SqliteConnection> {
      const database = new Database(join(directory, fileName));
      return {
        async runStatement(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0) {
            return statement.raw().all(parameters);
          }
          statement.run(parameters);
          return [];
        },
        runScript: async (sql) => void database.exec(sql),
        closeConnection: async () => void database.close(),
      };
    },
    async deleteDatabase(fileName) {
      ['', '-wal', '-shm'].forEach((suffix) =>
        rmSync(join(directory, fileName + suffix), { force: true }),
      );
    },
    deleteDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
}
