import type { ReactNode } from 'react';

import { useFeedTimerActions } from './use-feed-timer';
import { useBabies } from '../babies/babies-provider';
import { OverdueTimerPrompt } from '../timers/overdue-timer-prompt';
import { useActiveTimers } from '../timers/use-timers';

export function FeedTimerPrompts(): ReactNode {
  const { babies } = useBabies();
  const { stopFeed } = useFeedTimerActions();
  const timers = useActiveTimers('feed_timer') ?? [];
  return babies.flatMap((baby) =>
    timers
      .filter(({ babyId }) => babyId === baby.id)
      .map((timer) => (
        <OverdueTimerPrompt
          key={timer.id}
          timer={timer}
          title={`Is ${baby.payload.name} still feeding?`}
          onStop={() => stopFeed(timer)}
        />
      )),
  );
}
