import { describeFeedTimer, getFeedTimerSeconds, joinDetails } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useOpenRunningFeed } from './use-feed-timer';
import { FeedIcon } from '../../ui/art/activity-icons';
import { useBabies } from '../babies/babies-provider';
import { useFormatter } from '../forms/use-formatter';
import { TimerBanner } from '../timers/timer-banner';
import { useActiveTimers } from '../timers/use-timers';

/** One banner for each feed timer, except that of `excludedBabyId`, whose feed card is on screen. */
export function FeedTimerBanners({ excludedBabyId }: { excludedBabyId?: string }): ReactNode {
  const { babies } = useBabies();
  const { formatTime } = useFormatter();
  const openRunningFeed = useOpenRunningFeed();
  const timers = useActiveTimers('feed_timer') ?? [];
  return timers
    .filter(({ babyId }) => babyId !== excludedBabyId)
    .map((timer) => (
      <TimerBanner
        key={timer.id}
        icon={FeedIcon}
        tone="feed"
        title={joinDetails([
          babies.length > 1 && babies.find(({ id }) => id === timer.babyId)?.payload.name,
          describeFeedTimer(timer.payload),
        ])}
        detail={`Started ${formatTime(timer.occurredAt)}`}
        getSeconds={(now) => getFeedTimerSeconds(timer.payload, now)}
        onPress={() => openRunningFeed(timer)}
      />
    ));
}
