import type { LockScreenContent } from '@baby-tracker/domain';

export interface LockScreenTimer extends LockScreenContent {
  colors: { light: string; dark: string };
}

export interface LockScreen {
  /** True where timers are shown as notifications. */
  requiresNotificationPermission: boolean;
  /**
   * Replaces what is shown, including what an earlier launch left. Calls apply in order.
   * It rejects if the system refuses to show them.
   */
  showTimers: (timers: readonly LockScreenTimer[]) => Promise<void>;
}
