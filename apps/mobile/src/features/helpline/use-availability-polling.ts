import { SECOND_MS } from '@baby-tracker/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useHelpline } from './use-helpline';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Polls while the screen has focus. The server announces availability only to waiting parents. */
export function useAvailabilityPolling(): void {
  const { refetch } = useHelpline();
  useFocusEffect(
    useCallback(() => {
      function refetchHelpline(): void {
        void refetch({ cancelRefetch: false });
      }
      refetchHelpline();
      const timer = setInterval(refetchHelpline, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
}
