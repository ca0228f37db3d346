import { describeFeedSides, SIDES, type Baby } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { SideButton } from './side-button';
import { TimerReadout } from './timer-readout';
import { useFeedTimer, useFeedTimerActions } from './use-feed-timer';
import { useNextSide } from './use-next-side';
import { useCurrentMinute } from '../../services/use-clock';
import { FeedIcon } from '../../ui/art/activity-icons';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useBabies } from '../babies/babies-provider';
import { useRouteBaby } from '../babies/use-route-baby';
import { useLatestEntry } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';
import { TimerHeader } from '../timers/timer-header';
import { useCloseAfterTimer } from '../timers/use-close-after-timer';
import { useTimerActions } from '../timers/use-timers';

function PreviousFeed({ baby }: { baby: Baby }): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const feed = useLatestEntry(['feed'], baby);
  return (
    feed && (
      <ListGroup>
        <ListRow
          icon={FeedIcon}
          tone="feed"
          title={`Previous feed, ${formatRelativeTime(feed.occurredAt, now)}`}
          detail={describeFeedSides(feed.payload)}
        />
      </ListGroup>
    )
  );
}

function TandemLink({ baby }: { baby: Baby }): ReactNode {
  const { babies } = useBabies();
  return (
    babies.length > 1 && (
      <Chip
        icon={Users}
        label="Feed two together"
        // `dismissTo` returns to a tandem screen below this one, and otherwise replaces this one.
        onPress={() => router.dismissTo({ pathname: '/tandem', params: { babyId: baby.id } })}
      />
    )
  );
}

export function BreastfeedScreen(): ReactNode {
  const baby = useRouteBaby();
  const timer = useFeedTimer(baby);
  const nextSide = useNextSide(baby);
  const isCompact = useIsCompact();
  const { startFeed, toggleSide, stopFeeds } = useFeedTimerActions();
  const { discardTimer } = useTimerActions();
  useCloseAfterTimer(Boolean(timer));

  return (
    <Screen
      header={<TimerHeader type="feed" baby={baby} />}
      footer={
        <Row wraps>
          <Button
            label="Discard"
            variant="tinted"
            isDisabled={!timer}
            onPress={() => timer && discardTimer(timer)}
          />
          <Button
            grows
            label="Stop and save"
            icon={Check}
            isDisabled={!timer}
            onPress={() => timer && stopFeeds([timer])}
          />
        </Row>
      }
    >
      <Centered gap={8}>
        {timer ? (
          <TimerReadout timer={timer} babyName={baby.payload.name} />
        ) : (
          <>
            <Text variant="label" color="feed" align="center">
              {nextSide
                ? `Offer ${baby.payload.name} the ${nextSide} side`
                : `Offer ${baby.payload.name} either side`}
            </Text>
            <Text variant={isCompact ? 'timerCompact' : 'timer'} color="textMuted">
              00:00
            </Text>
          </>
        )}
        <TandemLink baby={baby} />
      </Centered>
      {!(isCompact && timer) && <PreviousFeed baby={baby} />}
      <Row gap={16} align="flex-start" style={{ marginTop: isCompact ? 0 : 16 }}>
        {SIDES.map((side) => (
          <SideButton
            key={side}
            side={side}
            timerState={timer?.payload}
            isSuggested={side === nextSide}
            onPress={() => (timer ? toggleSide(timer, side) : startFeed(baby, side))}
          />
        ))}
      </Row>
    </Screen>
  );
}
