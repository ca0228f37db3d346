export type SqliteValue = string | number | null;

/** One open database. The caller runs one call at a time. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  runStatement: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  /** Runs statements that have no parameters, in one call to native code. */
  runScript: (sql: string) => Promise<void>;
  closeConnection: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (fileName: string) => Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
