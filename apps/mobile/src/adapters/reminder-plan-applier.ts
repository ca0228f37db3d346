import { SECOND_MS, type ReminderNotification } from '@baby-tracker/domain';
import { Mutex } from 'async-mutex';

import type { Notifications } from '../services/notifications';

/** iOS rounds a trigger down to the second, and throws unless it is then in the future. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;

/** The system's reminders, both scheduled and delivered. */
export interface ReminderCenter {
  listIds: () => Promise<string[]>;
  /** Replaces a scheduled notification with the same ID. */
  scheduleNotification: (notification: ReminderNotification) => Promise<unknown>;
  removeNotification: (id: string) => Promise<unknown>;
}

/** Plans apply in order, so one that is under way cannot undo the empty plan of a sign-out. */
export function createPlanApplier(
  center: ReminderCenter,
  getNow: () => number,
): Notifications['applyPlan'] {
  const mutex = new Mutex();
  return (plan) =>
    mutex.runExclusive(async () => {
      for (const id of await center.listIds()) {
        if (!plan.some((notification) => notification.id === id)) {
          await center.removeNotification(id);
        }
      }
      // A listed notification is scheduled again, because Android drops alarms on a force stop.
      // One that is due is left alone, because an inexact alarm may still deliver it.
      for (const notification of plan) {
        if (notification.fireTime >= getNow() + MIN_LEAD_TIME_MS) {
          await center.scheduleNotification(notification);
        }
      }
    });
}
