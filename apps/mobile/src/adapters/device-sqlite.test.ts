import { expect, test, vi } from 'vitest';

import { deviceSqlite } from './device-sqlite';

// Follows the reference counting of expo-sqlite's SQLiteModule.swift and SQLiteModule.kt.
vi.mock('expo-sqlite', () => {
  const referenceCounts: Record<string, number> = {};
  return {
    async openDatabaseAsync(fileName: string) {
      referenceCounts[fileName] = (referenceCounts[fileName] ?? 0) + 1;
      return {
        async execAsync() {
          if (referenceCounts[fileName] === 0) {
            throw new Error(`Database ${fileName} is closed`);
          }
        },
        async closeAsync() {
          referenceCounts[fileName] -= 1;
        },
      };
    },
    async deleteDatabaseAsync(fileName: string) {
      if (referenceCounts[fileName] > 0) {
        throw new Error(`Database ${fileName} is open`);
      }
    },
  };
});

test('a database that was opened twice can be deleted after one close', async () => {
  await deviceSqlite.openDatabase('remounted.db');
  const connection = await deviceSqlite.openDatabase('remounted.db');
  await connection.closeConnection();

  const deletion = deviceSqlite.deleteDatabase('remounted.db');

  await expect(deletion).resolves.toBeUndefined();
});

test('a closed database can be opened again', async () => {
  const firstConnection = await deviceSqlite.openDatabase('reopened.db');
  await firstConnection.closeConnection();

  const secondConnection = await deviceSqlite.openDatabase('reopened.db');

  await expect(secondConnection.runScript('SELECT 1')).resolves.toBeUndefined();
});
