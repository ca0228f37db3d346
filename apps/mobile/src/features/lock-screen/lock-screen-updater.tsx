import { useCallback } from 'react';

import { useLockScreenTimers } from './use-lock-screen-timers';
import { useServices } from '../../services/services';
import { useForegroundEffect } from '../../services/use-foreground-effect';
import { useNotificationPermission } from '../../services/use-notification-permission';

/** Keeps the lock screen equal to the timers. Unmounting leaves it as it is, since they still run. */
export function LockScreenUpdater(): null {
  const { lockScreen } = useServices();
  const timers = useLockScreenTimers();
  const permission = useNotificationPermission();
  const isAllowed = permission === 'granted' || !lockScreen.requiresNotificationPermission;

  useForegroundEffect(
    useCallback(() => {
      if (timers !== undefined) {
        // A refusal does not affect the timers, and the next foreground tries again.
        lockScreen.showTimers(isAllowed ? timers : []).catch(() => undefined);
      }
    }, [isAllowed, lockScreen, timers]),
  );
  return null;
}
