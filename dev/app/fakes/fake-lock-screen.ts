import type { LockScreen, LockScreenTimer } from '@baby-tracker/mobile/src/services/lock-screen';
import type { StoreApi } from 'zustand/vanilla';

interface LockScreenState {
  /** True stands for Android, and false for iOS. */
  requiresNotificationPermission: boolean;
  /** Stands for Live Activities being turned off. */
  isDisabled: boolean;
  timers: readonly LockScreenTimer[];
}

export const INITIAL_LOCK_SCREEN_STATE: LockScreenState = {
  requiresNotificationPermission: false,
  isDisabled: false,
  timers: [],
};

export function createFakeLockScreen(store: StoreApi<LockScreenState>): LockScreen {
  return {
    get requiresNotificationPermission() {
      return store.getState().requiresNotificationPermission;
    },
    showTimers(timers) {
      if (store.getState().isDisabled && timers.length > 0) {
        return Promise.reject(
          new Error(`Cannot show ${timers.length} timers while isDisabled is true`),
        );
      }
      store.setState({ timers });
      return Promise.resolve();
    },
  };
}
