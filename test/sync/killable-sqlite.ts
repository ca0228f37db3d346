import { cpSync } from 'node:fs';

import { createNodeSqlite } from '../support/node-sqlite';

/**
 * Real SQLite for an app that can be killed between two calls. A kill copies the files as they are,
 * possibly inside a transaction, and the next launch opens that copy.
 */
export class KillableSqlite {
  isKilled = false;
  /** The number of calls that succeed before the kill. */
  remainingCallCount = Infinity;
  private sqlite = createNodeSqlite();

  async openDatabase(fileName: string) {
    this.isKilled = false;
    const connection = await this.sqlite.openDatabase(fileName);
    return {
      ...connection,
      runStatement: (sql, parameters) =>
        this.runUnlessKilled(() => connection.runStatement(sql, parameters)),
      runScript: (sql) => this.runUnlessKilled(() => connection.runScript(sql)),
    };
  }

  deleteDirectory() {
    this.sqlite.deleteDirectory();
  }

  private async runUnlessKilled<Result>(runCall: () => Promise<Result>) {
    if (this.remainingCallCount === 0) {
      const copy = createNodeSqlite();
      cpSync(this.sqlite.directory, copy.directory, { recursive: true });
      this.sqlite.deleteDirectory();
      this.sqlite = copy;
      this.isKilled = true;
    }
    this.remainingCallCount -= 1;
    if (this.isKilled) {
      throw new Error('The app was killed');
    }
    return runCall();
  }
}
