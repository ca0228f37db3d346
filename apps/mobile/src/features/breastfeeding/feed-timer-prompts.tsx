import { useState, type ReactNode } from 'react';

import { useFeedTimerActions } from './use-feed-timer';
import { useBabies } from '../babies/babies-provider';
import { OverdueTimerPrompt } from '../timers/overdue-timer-prompt';
import { useActiveTimers } from '../timers/use-timers';

/** Asks about one timer at a time, oldest first, because an answer can open that timer's form. */
export function FeedTimerPrompts(): ReactNode {
  const { babies } = useBabies();
  const { stopFeeds } = useFeedTimerActions();
  const [keptTimerIds, setKeptTimerIds] = useState<string[]>([]);
  const timer = useActiveTimers('feed_timer')?.find(({ id }) => !keptTimerIds.includes(id));
  const baby = babies.find(({ id }) => id === timer?.babyId);
  if (timer === undefined || baby === undefined) {
    return null;
  }
  return (
    <OverdueTimerPrompt
      key={timer.id}
      timer={timer}
      title={`Is ${baby.payload.name} still feeding?`}
      onStop={() => stopFeeds([timer])}
      onKeepRunning={() => setKeptTimerIds((timerIds) => [...timerIds, timer.id])}
    />
  );
}
