import { useSyncExternalStore } from 'react';

import type { NotificationPermission } from './notifications';
import { useServices } from './services';

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  return useSyncExternalStore(notifications.subscribeToPermission, notifications.getPermission);
}
