import type { ReactNode } from 'react';

import { FeedTimerBanners } from '../breastfeeding/feed-timer-banners';
import { PumpBanners } from '../pumping/pump-banners';

/** Everything that is running. It shows on every tab. */
export function LiveBanners({
  feedCardBabyId,
  hasPumpHeroCard,
}: {
  feedCardBabyId?: string;
  hasPumpHeroCard?: boolean;
}): ReactNode {
  return (
    <>
      <FeedTimerBanners excludedBabyId={feedCardBabyId} />
      <PumpBanners hasHeroCard={hasPumpHeroCard} />
    </>
  );
}
