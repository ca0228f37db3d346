import type { EntryType } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useBabies } from '../babies/babies-provider';
import { BottleCard, BottleHeroCard } from '../bottles/bottle-cards';
import { FeedCard } from '../breastfeeding/feed-card';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { PumpCard } from '../pumping/pump-card';
import { PumpHeroCard } from '../pumping/pump-hero-card';

/** In order of priority. */
const LEAD_TYPES: EntryType[] = ['feed', 'pump_session', 'bottle'];

/** Returns the type of Today's main card, or undefined if no kind of feeding is tracked. */
export function useLeadType(): EntryType | undefined {
  const trackedTypes = useTrackedTypes();
  return LEAD_TYPES.find((type) => trackedTypes.includes(type));
}

export function LeadCard(): ReactNode {
  const { activeBaby } = useBabies();
  switch (useLeadType()) {
    case 'feed':
      return <FeedCard key={activeBaby.id} baby={activeBaby} />;
    case 'pump_session':
      return <PumpHeroCard />;
    case 'bottle':
      return <BottleHeroCard />;
    default:
      return null;
  }
}

/** The first small card: the last pump, or the last bottle when the main card shows the pump. */
export function SecondaryFeedingCard(): ReactNode {
  const trackedTypes = useTrackedTypes();
  if (useLeadType() === 'pump_session') {
    return trackedTypes.includes('bottle') && <BottleCard />;
  }
  return trackedTypes.includes('pump_session') && <PumpCard />;
}
