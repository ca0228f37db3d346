/** `PRAGMA user_version` counts the scripts applied. Once released, a script never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    baby_id TEXT,
    occurred_at INTEGER NOT NULL,
    payload TEXT NOT NULL,
    created_by TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    updated_by_client_id TEXT NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'rejected')),
    PRIMARY KEY (owner_id, id)
  );
  CREATE INDEX records_by_time ON records (type, owner_id, baby_id, occurred_at)
    WHERE deleted_at IS NULL;
  CREATE INDEX records_unsynced ON records (sync_state, owner_id) WHERE sync_state <> 'synced';

  CREATE TABLE sync_cursors (
    owner_id TEXT PRIMARY KEY NOT NULL,
    restore_generation TEXT NOT NULL,
    sync_version INTEGER NOT NULL
  );

  CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);

  CREATE TABLE import_batches (keys_json TEXT NOT NULL);
  `,
  `
  CREATE TABLE detached_records (
    id TEXT PRIMARY KEY NOT NULL,
    baby_id TEXT,
    record_json TEXT NOT NULL
  );
  `,
];
