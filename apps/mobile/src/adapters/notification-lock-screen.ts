import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';

import type { LockScreen, LockScreenTimer } from '../services/lock-screen';

/** Android fixes a channel's behavior at creation. To change it, raise the version. */
const CHANNEL_ID = 'timers-v1';
const ID_PREFIX = 'timer:';

/** expo-notifications has no chronometer, so the notification gives the start time in `detail`. */
async function postTimer({ id, title, detail, colors }: LockScreenTimer): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Running timers',
    description: 'A feed, pump or sleep in progress',
    // Lock screens can hide notifications of a lower importance, so the channel is muted instead.
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: ID_PREFIX + id,
    content: {
      title,
      body: detail,
      color: colors.light,
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

function showsTimer({ request }: ExpoNotifications.Notification, timer: LockScreenTimer): boolean {
  const { identifier, content } = request;
  return (
    identifier === ID_PREFIX + timer.id &&
    content.title === timer.title &&
    content.body === timer.detail
  );
}

/** Shows one ongoing, silent notification for each timer on Android. */
export function createNotificationLockScreen(): LockScreen {
  const mutex = new Mutex();

  async function showTimers(timers: readonly LockScreenTimer[]): Promise<void> {
    const expectedIds = timers.map(({ id }) => ID_PREFIX + id);
    const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
    for (const { request } of notifications) {
      if (request.identifier.startsWith(ID_PREFIX) && !expectedIds.includes(request.identifier)) {
        await ExpoNotifications.dismissNotificationAsync(request.identifier);
      }
    }
    for (const timer of timers) {
      if (!notifications.some((notification) => showsTimer(notification, timer))) {
        await postTimer(timer);
      }
    }
  }

  return {
    requiresNotificationPermission: true,
    showTimers: (timers) => mutex.runExclusive(() => showTimers(timers)),
  };
}
