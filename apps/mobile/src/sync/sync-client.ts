import type { ServerMessage, SyncCursor } from '@baby-tracker/domain';
import { createStore } from 'zustand/vanilla';

import { syncLogs, type SyncContext } from './sync-logs';
import { getBackoffMs } from '../api/backoff';

export interface SyncStatus {
  isSyncing: boolean;
  /** Consecutive failed syncs. */
  failureCount: number;
  /** From 0 to 1 while records are being pulled, otherwise null. */
  pullProgress: number | null;
}

/** Runs one sync at a time, and retries a failed one with exponential backoff. */
export class SyncClient {
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failureCount: 0,
    pullProgress: null,
  }));
  private lastSync = Promise.resolve(true);
  /** As of the last successful sync. */
  private cursors: SyncCursor[] = [];
  private hasQueuedSync = false;
  private isStarted = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly context: Omit<SyncContext, 'onPullProgress'>) {}

  /** Syncs now and after every local edit. Returns the function that stops it. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribe = this.context.store.subscribe((topic) => {
      if (topic === 'local-edit') {
        void this.requestSync();
      }
    });
    void this.requestSync();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  /** "authenticated" counts as a change, because messages to a disconnected socket are lost. */
  handleMessage(message: ServerMessage): void {
    if (message.type === 'records_changed') {
      void this.syncToVersion(message.ownerId, message.syncVersion);
    } else if (message.type === 'account_changed' || message.type === 'authenticated') {
      void this.requestSync();
    }
  }

  /**
   * This phone's own push is announced too, often while its sync is still running. If that sync
   * fails, only its retry follows: an immediate one would push and be announced again, in a loop.
   */
  private async syncToVersion(ownerId: string, syncVersion: number): Promise<void> {
    const hasSucceeded = await this.lastSync;
    const isAtVersion = this.cursors.some(
      (cursor) => cursor.ownerId === ownerId && cursor.syncVersion === syncVersion,
    );
    if (hasSucceeded && !isAtVersion) {
      await this.requestSync();
    }
  }

  /**
   * Resolves to whether a sync that began after this call succeeded. It never rejects.
   * Requests made during a sync share the next one.
   */
  requestSync(): Promise<boolean> {
    if (!this.hasQueuedSync) {
      this.hasQueuedSync = true;
      this.lastSync = this.lastSync.then(() => {
        this.hasQueuedSync = false;
        return this.isStarted && this.runSync();
      });
    }
    return this.lastSync;
  }

  private async runSync(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    this.status.setState({ isSyncing: true });
    try {
      this.cursors = await syncLogs({
        ...this.context,
        onPullProgress: (pullProgress) => this.status.setState({ pullProgress }),
      });
      this.status.setState({ isSyncing: false, pullProgress: null, failureCount: 0 });
      return true;
    } catch {
      // Whether the network or the disk failed, the records are still pending and a retry is safe.
      const failureCount = this.status.getState().failureCount + 1;
      this.status.setState({ isSyncing: false, pullProgress: null, failureCount });
      if (this.isStarted) {
        this.retryTimer = setTimeout(() => void this.requestSync(), getBackoffMs(failureCount));
      }
      return false;
    }
  }
}
