import { exceedsSideLimit, stopFeedTimer } from '@baby-tracker/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useServices } from '../../services/services';
import type { FeedTimer } from '../breastfeeding/use-feed-timer';
import { openEntryForm } from '../entries/entry-kinds';
import { useTimerActions } from '../timers/use-timers';

/**
 * Returns a function that stops `timers` with one Undo. A timer with a side over the limit opens
 * its form instead. If both have one, the second form opens once the first is saved.
 */
export function useStopTandem(timers: FeedTimer[]): () => Promise<void> {
  const { clock } = useServices();
  const { finishTimers } = useTimerActions();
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
    const now = clock.getNow();
    const results = timers.map((timer) => ({ timer, content: stopFeedTimer(timer, now) }));
    const validResults = results.filter(({ content }) => !exceedsSideLimit(content.payload));
    const [overLimit, nextOverLimit] = results.filter((result) => !validResults.includes(result));
    if (validResults.length > 0) {
      const message = validResults.length === 1 ? 'Breastfeed saved' : 'Both feeds saved';
      await finishTimers(validResults, message);
    }
    if (overLimit) {
      queuedTimerIdRef.current = nextOverLimit?.timer.id;
      openEntryForm('feed', overLimit.timer);
    }
  };
}
