import type { ReactNode } from 'react';

import { FeedTimerBanners } from '../breastfeeding/feed-timer-banners';
import { CallBanner } from '../helpline/call-banner';
import { PumpBanners } from '../pumping/pump-banners';
import { SleepTimerBanners } from '../sleep/sleep-timer-banners';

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
      <CallBanner />
      <FeedTimerBanners excludedBabyId={feedCardBabyId} />
      <PumpBanners hasHeroCard={hasPumpHeroCard} />
      <SleepTimerBanners />
    </>
  );
}
