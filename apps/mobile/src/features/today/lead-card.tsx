import type { EntryType } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useBabies } from '../babies/babies-provider';
import { BottleHeroCard } from '../bottles/bottle-cards';
import { FeedCard } from '../breastfeeding/feed-card';
import { useTrackedTypes } from '../entries/use-tracked-types';

/** In order of priority. */
const LEAD_TYPES: EntryType[] = ['feed', 'bottle'];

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
    case 'bottle':
      return <BottleHeroCard />;
    default:
      return null;
  }
}
