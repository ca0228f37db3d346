import { reminderTargetSchema, type ReminderTarget } from '@baby-tracker/domain';
import * as ExpoNotifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { createPlanApplier, type ReminderCenter } from './reminder-plan-applier';
import type { NotificationPermission, Notifications } from '../services/notifications';

/** Android fixes a channel's behavior at creation. To change it, raise the version. */
const CHANNEL_ID = 'reminders-v1';
const ID_PREFIX = 'reminder:';
const MIN_EXACT_ALARM_PERMISSION_API_LEVEL = 31;

/** Resolves to the channel with the user's settings, or null on a system without channels. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'The next feed, pump or medicine',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function readPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status !== ExpoNotifications.PermissionStatus.GRANTED) {
    // Android 13 reports "denied" before the first prompt, and `granted` with notifications off.
    return canAskAgain && !granted ? 'requestable' : 'blocked';
  }
  const channel = await ensureChannel();
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? 'blocked' : 'granted';
}

const deviceReminderCenter: ReminderCenter = {
  async listIds() {
    const scheduledRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    const deliveries = await ExpoNotifications.getPresentedNotificationsAsync();
    return [...scheduledRequests, ...deliveries.map(({ request }) => request)]
      .filter(({ identifier }) => identifier.startsWith(ID_PREFIX))
      .map(({ identifier }) => identifier.slice(ID_PREFIX.length));
  },
  async scheduleNotification({ id, fireTime, title, body, target }) {
    await ensureChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: ID_PREFIX + id,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: fireTime,
        channelId: CHANNEL_ID,
      },
    });
  },
  async removeNotification(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(ID_PREFIX + id);
    await ExpoNotifications.dismissNotificationAsync(ID_PREFIX + id);
  },
};

/** Without a handler, a notification that arrives in the foreground is discarded, a timer's too. */
function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): Promise<ExpoNotifications.NotificationBehavior> {
  const isReminder = request.identifier.startsWith(ID_PREFIX);
  return Promise.resolve({
    shouldShowBanner: isReminder,
    shouldPlaySound: isReminder,
    shouldShowList: true,
    shouldSetBadge: false,
  });
}

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    ExpoNotifications.clearLastNotificationResponse();
    const target = v.safeParse(reminderTargetSchema, response?.notification.request.content.data);
    if (target.success) {
      listener(target.output);
    }
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceNotifications(): Notifications {
  const permissionStore = createStore<NotificationPermission>(() => 'requestable');
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_PERMISSION_API_LEVEL;

  async function refreshPermission(): Promise<void> {
    permissionStore.setState(await readPermission().catch(permissionStore.getState));
  }

  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  // A change in the system settings emits no event.
  AppState.addEventListener('change', () => void refreshPermission());
  void refreshPermission();

  return {
    getPermission: permissionStore.getState,
    subscribeToPermission: permissionStore.subscribe,
    async requestPermission() {
      if (permissionStore.getState() !== 'requestable') {
        return;
      }
      await ensureChannel();
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      await refreshPermission();
    },
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
    applyPlan: createPlanApplier(deviceReminderCenter, Date.now),
    subscribeToTaps,
  };
}
