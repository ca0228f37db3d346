import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { createNodeSqlite } from '@baby-tracker/test/support/node-sqlite';
import { openTestStore } from '@baby-tracker/test/support/sync-device';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { openLocalDatabase } from './local-database';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

async function createMigratedDatabase() {
  const sqlite = createNodeSqlite();
  onTestFinished(sqlite.deleteDirectory);
  async function openDatabase(laterMigrations = []) {
    return openLocalDatabase(await sqlite.openDatabase('test.db'), [
      FIRST_MIGRATION,
      ...laterMigrations,
    ]);
  }
  await (await openDatabase()).closeDatabase();
  return openDatabase;
}

test('a migration is applied once', async () => {
  const openDatabase = await createMigratedDatabase();

  const { reader } = await openDatabase(["INSERT INTO notes VALUES ('added')"]);

  expect(await reader.values(sql`SELECT text FROM notes`)).toEqual([['kept'], ['added']]);
});

test('a failed migration leaves the database as it was', async () => {
  const openDatabase = await createMigratedDatabase();

  await expect(openDatabase(['DELETE FROM notes', 'DROP TABLE missing'])).rejects.toThrow(
    'missing',
  );

  const { reader } = await openDatabase();
  expect(
    await reader.values(sql`SELECT text, user_version FROM notes, pragma_user_version`),
  ).toEqual([['kept', 1]]);
});

test('a write that fills the disk stores none of its records and keeps the earlier ones', async () => {
  const { store, createRecords, listAllEntries } = await openTestStore();
  await createRecords(buildDiaper());
  // SQLite raises a limit below the file's current size to that size.
  await store.reader.values(sql`PRAGMA max_page_count = 1`);

  const write = createRecords(...Array.from({ length: 100 }, () => buildDiaper()));

  await expect(write).rejects.toMatchObject({
    cause: { message: expect.stringContaining('full') },
  });
  expect(await listAllEntries()).toHaveLength(1);
});
