import {
  describeFeedTimer,
  getFeedTimerSeconds,
  getOppositeSide,
  getRunningSide,
  SIDE_LABELS,
  SIDES,
  type Baby,
  type Side,
} from '@baby-tracker/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { LastFeed } from './last-feed';
import {
  useFeedTimer,
  useFeedTimerActions,
  useOpenRunningFeed,
  type FeedTimer,
} from './use-feed-timer';
import { useNextSide } from './use-next-side';
import { FeedIcon } from '../../ui/art/activity-icons';
import { Button, IconButton } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { Touchable } from '../../ui/controls/touchable';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useLatestEntry } from '../entries/use-entries';
import { Stopwatch } from '../timers/stopwatch';

function RunningFeed({ timer }: { timer: FeedTimer }): ReactNode {
  const { toggleSide, stopFeeds } = useFeedTimerActions();
  const openRunningFeed = useOpenRunningFeed();
  const isCompact = useIsCompact();
  const { side } = timer.payload;
  const isPaused = getRunningSide(timer.payload) === null;
  const status = describeFeedTimer(timer.payload);
  return (
    <>
      <Touchable
        label={`${status}. Open the timer`}
        onPress={() => openRunningFeed(timer)}
        style={{ gap: 4 }}
      >
        <CardLabel icon={FeedIcon} tone="feed" label={status} />
        <Stopwatch
          variant="timerCompact"
          getSeconds={(now) => getFeedTimerSeconds(timer.payload, now)}
        />
      </Touchable>
      <Row wraps>
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          isIconFilled
          variant="surface"
          size="primary"
          tone="feed"
          onPress={() => toggleSide(timer, side)}
        />
        <Button
          label="Switch"
          icon={isCompact ? undefined : ArrowLeftRight}
          variant="surface"
          tone="feed"
          onPress={() => toggleSide(timer, getOppositeSide(side))}
        />
        <Button grows label="Stop" tone="feed" onPress={() => stopFeeds([timer])} />
      </Row>
    </>
  );
}

function StartButtons({ baby, nextSide }: { baby: Baby; nextSide: Side | null }): ReactNode {
  const { startFeed } = useFeedTimerActions();
  return (
    <Row wraps style={{ marginTop: 8 }}>
      {SIDES.map((side) => {
        const isProminent = nextSide === null || nextSide === side;
        return (
          <Button
            key={side}
            label={nextSide === side ? `Start: ${SIDE_LABELS[side]}` : SIDE_LABELS[side]}
            icon={isProminent ? Play : undefined}
            isIconFilled
            grows={isProminent}
            variant={isProminent ? 'filled' : 'surface'}
            tone="feed"
            onPress={() => startFeed(baby, side)}
          />
        );
      })}
    </Row>
  );
}

/** Today's main card: the last feed and the next side, or the running timer. */
export function FeedCard({ baby }: { baby: Baby }): ReactNode {
  const timer = useFeedTimer(baby);
  const lastFeed = useLatestEntry(['feed', 'bottle'], baby);
  const nextSide = useNextSide(baby);
  if (timer === undefined || lastFeed === undefined || nextSide === undefined) {
    return null;
  }
  return (
    <DoubleTapGuard state={timer === null}>
      <HeroCard tone="feed">
        {timer ? (
          <RunningFeed timer={timer} />
        ) : (
          <>
            {lastFeed ? (
              <LastFeed feed={lastFeed} cardType="feed" />
            ) : (
              <CardLabel icon={FeedIcon} tone="feed" label="First feed" />
            )}
            {nextSide === null && <Text variant={lastFeed ? 'label' : 'display'}>Either side</Text>}
            <StartButtons baby={baby} nextSide={nextSide} />
          </>
        )}
      </HeroCard>
    </DoubleTapGuard>
  );
}
