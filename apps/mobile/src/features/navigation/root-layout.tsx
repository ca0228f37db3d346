import { useCallback, type ReactNode } from 'react';

import { useServices } from '../../services/services';
import { useForegroundEffect } from '../../services/use-foreground-effect';
import { AppStack } from '../../ui/layout/app-stack';
import { useSession } from '../session/session-store';

/** Reminders and lock-screen timers outlive the app's screens, but not the session. */
function useSignedOutCleanup(): void {
  const { lockScreen, notifications } = useServices();
  const isSignedOut = useSession() === null;
  useForegroundEffect(
    useCallback(() => {
      if (isSignedOut) {
        // After a failure, the next foreground tries again.
        void Promise.allSettled([notifications.applyPlan([]), lockScreen.showTimers([])]);
      }
    }, [isSignedOut, lockScreen, notifications]),
  );
}

export function RootLayout(): ReactNode {
  useSignedOutCleanup();
  return <AppStack />;
}
