import type { ReactNode } from 'react';

import { FeedTimerBanners } from '../breastfeeding/feed-timer-banners';

/** Everything that is running. It shows on every tab. */
export function LiveBanners({ feedCardBabyId }: { feedCardBabyId?: string }): ReactNode {
  return (
    <>
      <FeedTimerBanners excludedBabyId={feedCardBabyId} />
    </>
  );
}
