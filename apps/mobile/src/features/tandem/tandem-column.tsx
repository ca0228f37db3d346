import { formatTimeSince, getFeedTimerSeconds } from '@baby-tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TandemFeed } from './use-tandem-feeds';
import { useCurrentMinute } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { BabyAvatar } from '../babies/baby-avatar';
import { SideButton } from '../breastfeeding/side-button';
import { openFeedTimer, useFeedTimerActions } from '../breastfeeding/use-feed-timer';
import { useFormatter } from '../forms/use-formatter';
import { Stopwatch } from '../timers/stopwatch';

/** "1:02:03" has half the screen's width, so it scales only as far as it fits. */
const MAX_DIGITS_FONT_SCALE = 1.1;

/** Opens the baby's own timer, where its start and sides are corrected. */
function BabyReadout({ baby, timer, lastFeed }: TandemFeed): ReactNode {
  const { surface } = useColors();
  const { formatTime } = useFormatter();
  const isCompact = useIsCompact();
  const currentMinute = useCurrentMinute();
  const lastFeedText = lastFeed
    ? `Fed ${formatTimeSince(lastFeed.occurredAt, currentMinute).toLowerCase()}`
    : 'First feed';
  const detail = timer ? `Started ${formatTime(timer.occurredAt)}` : lastFeedText;
  return (
    <Touchable
      label={`${baby.payload.name}, ${detail}. Open the timer`}
      onPress={() => openFeedTimer({ babyId: baby.id })}
      style={[styles.readout, { backgroundColor: surface }]}
    >
      {!isCompact && <BabyAvatar baby={baby} size={56} />}
      <Text variant="heading" numberOfLines={1} style={styles.name}>
        {baby.payload.name}
      </Text>
      <Stopwatch
        variant="timerCompact"
        color={timer ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_DIGITS_FONT_SCALE}
        style={isCompact ? styles.compactDigits : styles.digits}
        getSeconds={(now) => (timer ? getFeedTimerSeconds(timer.payload, now) : 0)}
      />
      <Row gap={4}>
        {timer && <Icon glyph={Pencil} size={12} color="textMuted" />}
        <Text variant="caption" color="textMuted" align="center">
          {detail}
        </Text>
      </Row>
    </Touchable>
  );
}

export function TandemColumn({ feed }: { feed: TandemFeed }): ReactNode {
  const { baby, side, timer } = feed;
  const { startFeed, toggleSide, stopFeeds } = useFeedTimerActions();
  return (
    <Column flex={1} gap={useIsCompact() ? 12 : 20}>
      <BabyReadout {...feed} />
      <Row>
        <SideButton
          side={side}
          babyName={baby.payload.name}
          timerState={timer?.payload}
          isSuggested={false}
          onPress={() => (timer ? toggleSide(timer, side) : startFeed(baby, side))}
        />
      </Row>
      <Button
        label="Stop"
        accessibilityLabel={`Stop ${baby.payload.name}’s feed`}
        variant="tinted"
        size="minimum"
        isDisabled={timer === null}
        onPress={() => timer && stopFeeds([timer])}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  name: { maxWidth: '100%' },
  digits: { fontSize: 40, lineHeight: 48 },
  compactDigits: { fontSize: 30, lineHeight: 34 },
});
