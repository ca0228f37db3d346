import type { ReminderNotification, ReminderTarget } from '@baby-tracker/domain';
import {
  createPlanApplier,
  type ReminderCenter,
} from '@baby-tracker/mobile/src/adapters/reminder-plan-applier';
import type {
  NotificationPermission,
  Notifications,
} from '@baby-tracker/mobile/src/services/notifications';
import type { StoreApi } from 'zustand/vanilla';

interface NotificationsState {
  permission: NotificationPermission;
  /** What the permission becomes when the system prompts. */
  promptResult: NotificationPermission;
  /** Stands for Android 12 and later. */
  hasExactAlarmSetting: boolean;
  allowsExactAlarms: boolean;
  refusesScheduling: boolean;
  /** One whose `fireTime` has passed counts as delivered. */
  reminders: ReminderNotification[];
  unhandledTap: ReminderTarget | null;
}

type NotificationsStore = StoreApi<NotificationsState>;

export const INITIAL_NOTIFICATIONS_STATE: NotificationsState = {
  permission: 'requestable',
  promptResult: 'granted',
  hasExactAlarmSetting: false,
  allowsExactAlarms: false,
  refusesScheduling: false,
  reminders: [],
  unhandledTap: null,
};

function listOtherReminders(store: NotificationsStore, id: string): ReminderNotification[] {
  return store.getState().reminders.filter((reminder) => reminder.id !== id);
}

export function tapReminder(store: NotificationsStore, { id, target }: ReminderNotification): void {
  store.setState({ reminders: listOtherReminders(store, id), unhandledTap: target });
}

function createReminderCenter(store: NotificationsStore): ReminderCenter {
  return {
    listIds: () => Promise.resolve(store.getState().reminders.map(({ id }) => id)),
    scheduleNotification(notification) {
      if (store.getState().refusesScheduling) {
        return Promise.reject(new Error(`Refused to schedule notification "${notification.id}"`));
      }
      store.setState({ reminders: [...listOtherReminders(store, notification.id), notification] });
      return Promise.resolve();
    },
    removeNotification(id) {
      store.setState({ reminders: listOtherReminders(store, id) });
      return Promise.resolve();
    },
  };
}

/** Replaces the system's notification center, below the same plan applier that a phone uses. */
export function createFakeNotifications(
  store: NotificationsStore,
  getNow: () => number,
): Notifications {
  function allowExactAlarms(): Promise<void> {
    store.setState({ allowsExactAlarms: true });
    return Promise.resolve();
  }

  return {
    getPermission: () => store.getState().permission,
    subscribeToPermission: store.subscribe,
    requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === 'requestable') {
        store.setState({ permission: promptResult });
      }
      return Promise.resolve();
    },
    get openExactAlarmSettings() {
      return store.getState().hasExactAlarmSetting ? allowExactAlarms : null;
    },
    applyPlan: createPlanApplier(createReminderCenter(store), getNow),
    subscribeToTaps(listener) {
      function reportTap(): void {
        const { unhandledTap } = store.getState();
        if (unhandledTap !== null) {
          store.setState({ unhandledTap: null });
          listener(unhandledTap);
        }
      }
      reportTap();
      return store.subscribe(reportTap);
    },
  };
}
