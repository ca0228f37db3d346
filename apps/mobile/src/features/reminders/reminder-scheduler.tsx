import { listPlannedNotifications } from '@baby-tracker/domain';
import { useCallback } from 'react';

import { useReminderPlan } from './use-reminders';
import { useServices } from '../../services/services';
import { useForegroundEffect } from '../../services/use-foreground-effect';
import { useNotificationPermission } from '../../services/use-notification-permission';
import { useOverlays } from '../../ui/feedback/overlays';

const FAILURE_MESSAGE =
  'Your reminders couldn’t be set. We’ll try again when you next open the app.';

/**
 * Keeps the system's notifications equal to the plan. Unmounting cancels nothing, because Android
 * unmounts the app whenever it destroys the activity.
 */
export function ReminderScheduler(): null {
  const { notifications } = useServices();
  const { showToast } = useOverlays();
  const plan = useReminderPlan();
  const permission = useNotificationPermission();

  // Android decides whether an alarm is exact when it is set, so a return from Settings sets it again.
  useForegroundEffect(
    useCallback(() => {
      if (plan === undefined) {
        return;
      }
      notifications.applyPlan(listPlannedNotifications(plan)).catch(() => {
        // Without the permission a refusal is expected, and the Reminders screen explains it.
        if (permission === 'granted') {
          showToast({ message: FAILURE_MESSAGE, isError: true });
        }
      });
    }, [notifications, permission, plan, showToast]),
  );
  return null;
}
