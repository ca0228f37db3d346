import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useFeedTimerActions, type FeedTimer } from '../breastfeeding/use-feed-timer';
import { openEntryForm } from '../entries/entry-kinds';

/**
 * Returns a function that stops `timers`. If both have a side over the limit, the second form opens
 * once the first is saved.
 */
export function useStopTandem(timers: FeedTimer[]): () => Promise<void> {
  const { stopFeeds } = useFeedTimerActions();
  const isFocused = useIsFocused();
  const queuedTimerIdRef = useRef<string>(undefined);
  const remainingTimer = timers.length === 1 ? timers[0] : undefined;

  useEffect(() => {
    if (isFocused && remainingTimer && remainingTimer.id === queuedTimerIdRef.current) {
      queuedTimerIdRef.current = undefined;
      openEntryForm('feed', remainingTimer);
    }
  }, [isFocused, remainingTimer]);

  return async () => {
    const overLimitTimers = await stopFeeds(timers);
    queuedTimerIdRef.current = overLimitTimers[1]?.id;
  };
}
