import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCloseScreen } from '../../ui/layout/use-close-screen';

/** Closes a timer's screen once its timer has ended: here, in a form above it or on another phone. */
export function useCloseAfterTimer(hasTimer: boolean): void {
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(useCloseScreen());
  const hadTimerRef = useRef(false);

  useEffect(() => {
    if (hasTimer) {
      hadTimerRef.current = true;
    } else if (hadTimerRef.current && isFocused) {
      closeScreen();
    }
  }, [hasTimer, isFocused]);
}
