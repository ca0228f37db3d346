import {
  correctFeedTimerStart,
  getFeedTimerSeconds,
  getRunningSide,
  getSideSeconds,
  SIDES,
  swapFeedTimerSides,
  type Side,
} from '@baby-tracker/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeedTimerActions, type FeedTimer } from './use-feed-timer';
import { useClockValue, useCurrentMinute } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { TimeChooser } from '../forms/time-chooser';
import { useFormatter } from '../forms/use-formatter';
import { Stopwatch } from '../timers/stopwatch';

function SideShare({ timer, side }: { timer: FeedTimer; side: Side }): ReactNode {
  const { feed } = useColors();
  const isCurrent = timer.payload.side === side;
  const percent = useClockValue((now) =>
    Math.ceil(
      (100 * getSideSeconds(timer.payload, now)[side]) /
        Math.max(1, getFeedTimerSeconds(timer.payload, now)),
    ),
  );
  return (
    (percent > 0 || isCurrent) && (
      <View
        style={[
          styles.share,
          {
            flexGrow: Math.max(1, percent),
            backgroundColor: isCurrent ? feed.strong : feed.accent,
          },
        ]}
      />
    )
  );
}

/** The elapsed time of a feed, with the controls that correct its start and its sides. */
export function TimerReadout({
  timer,
  babyName,
}: {
  timer: FeedTimer;
  babyName: string;
}): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const { updateFeedTimers } = useFeedTimerActions();
  const isCompact = useIsCompact();
  const startText = formatRelativeTime(timer.occurredAt, useCurrentMinute());
  const [isChoosingStart, setIsChoosingStart] = useState(false);
  const runningSide = getRunningSide(timer.payload);
  return (
    <>
      <Text variant="label" color="feed" align="center">
        {runningSide === null
          ? `${babyName} is taking a break`
          : `${babyName} is on the ${runningSide}`}
      </Text>
      <Stopwatch
        variant={isCompact ? 'timerCompact' : 'timer'}
        getSeconds={(now) => getFeedTimerSeconds(timer.payload, now)}
      />
      <Row gap={4} style={styles.shares}>
        {SIDES.map((side) => (
          <SideShare key={side} timer={timer} side={side} />
        ))}
      </Row>
      <Row wraps justify="center">
        <Chip
          icon={Pencil}
          label={`Started ${startText}`}
          isSelected={isChoosingStart}
          onPress={() => setIsChoosingStart(!isChoosingStart)}
        />
        <Chip
          icon={ArrowLeftRight}
          label={isCompact ? 'Swap' : 'Swap sides'}
          accessibilityLabel="Swap sides"
          onPress={() => updateFeedTimers([timer], swapFeedTimerSides)}
        />
      </Row>
      {isChoosingStart && (
        <TimeChooser
          time={timer.occurredAt}
          onChange={(time) =>
            void updateFeedTimers([timer], (storedTimer, now) =>
              correctFeedTimerStart(storedTimer, time, now),
            )
          }
          onClose={() => setIsChoosingStart(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shares: { width: 224, marginBottom: 10 },
  share: { height: 10, minWidth: 10, borderRadius: RADIUS.pill },
});
