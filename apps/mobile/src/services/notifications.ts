import type { ReminderNotification, ReminderTarget } from '@baby-tracker/domain';

/** While "requestable" the system can still prompt. Only its settings can change "blocked". */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications. The app never registers for push. */
export interface Notifications {
  getPermission: () => NotificationPermission;
  /** Returns the function that unsubscribes. */
  subscribeToPermission: (listener: () => void) => () => void;
  /** Prompts only while the permission is "requestable". */
  requestPermission: () => Promise<void>;
  /** Null where the system delivers on time without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Schedules the future notifications of `plan`, and removes every reminder that it lacks. */
  applyPlan: (plan: readonly ReminderNotification[]) => Promise<void>;
  /**
   * Reports each tap once, starting with one that came before the subscription, such as the tap
   * that launched the app. Returns the function that unsubscribes.
   */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
}
