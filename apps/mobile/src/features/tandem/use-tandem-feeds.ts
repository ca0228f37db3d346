import { getTandemSides, type Baby, type Entry, type Side } from '@baby-tracker/domain';

import { useLocalValue } from '../account/use-local-value';
import { useFeedTimer, type FeedTimer } from '../breastfeeding/use-feed-timer';
import { SUGGESTS_LAST_SIDE } from '../breastfeeding/use-next-side';
import { useLatestEntry } from '../entries/use-entries';

/** One baby's part of a tandem feed. */
export interface TandemFeed {
  baby: Baby;
  side: Side;
  timer: FeedTimer | null;
  lastFeed: Entry<'feed'> | null;
}

function useFeedState(baby: Baby): Omit<TandemFeed, 'side'> | undefined {
  const timer = useFeedTimer(baby);
  const lastFeed = useLatestEntry(['feed'], baby);
  return timer === undefined || lastFeed === undefined ? undefined : { baby, timer, lastFeed };
}

/** Returns the feeds of `pair`, with the baby on the left side first. */
export function useTandemFeeds(pair: [Baby, Baby], isSwapped: boolean): TandemFeed[] | undefined {
  const [suggestsLastSide] = useLocalValue(SUGGESTS_LAST_SIDE);
  const first = useFeedState(pair[0]);
  const second = useFeedState(pair[1]);
  if (first === undefined || second === undefined) {
    return undefined;
  }
  const [firstSide, secondSide] = getTandemSides([first, second], { isSwapped, suggestsLastSide });
  const feeds = [
    { ...first, side: firstSide },
    { ...second, side: secondSide },
  ];
  return firstSide === 'left' ? feeds : feeds.reverse();
}
