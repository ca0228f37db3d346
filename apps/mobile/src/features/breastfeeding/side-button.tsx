import {
  getRunningSide,
  getSideSeconds,
  SIDE_LABELS,
  type FeedTimerState,
  type Side,
} from '@baby-tracker/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type PressHandler } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { Stopwatch } from '../timers/stopwatch';

/** The circle cannot grow, so its text scales only as far as it fits. */
const MAX_FONT_SCALE = 1.4;

interface SideButtonProps {
  side: Side;
  /** Undefined before the feed starts. */
  timerState: FeedTimerState | undefined;
  isSuggested: boolean;
  /** Leads the accessible name on a screen that has two babies. */
  babyName?: string;
  onPress: PressHandler;
}

function getHint({ side, timerState, isSuggested }: SideButtonProps): string {
  if (timerState === undefined) {
    return isSuggested ? 'Suggested side' : 'Tap to start';
  }
  if (timerState.side !== side) {
    return 'Tap to switch';
  }
  return getRunningSide(timerState) === null ? 'Tap to resume' : 'Tap to pause';
}

export function SideButton(props: SideButtonProps): ReactNode {
  const { side, timerState, isSuggested, babyName, onPress } = props;
  const { feed } = useColors();
  const isRunning = timerState !== undefined && getRunningSide(timerState) === side;
  const isHighlighted = timerState === undefined ? isSuggested : isRunning;
  const color = isHighlighted ? 'onPrimary' : 'feed';
  const hint = getHint(props);
  return (
    <Column flex={1} gap={12}>
      <Touchable
        label={[babyName, SIDE_LABELS[side], hint].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[
          styles.circle,
          isHighlighted
            ? { backgroundColor: feed.strong, boxShadow: `0 0 0 7px ${feed.tint}` }
            : { backgroundColor: feed.tint },
        ]}
      >
        <Icon glyph={isRunning ? Pause : Play} size={24} color={color} isFilled />
        <Text variant="title" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {SIDE_LABELS[side]}
        </Text>
        {timerState && (
          <Stopwatch
            variant="label"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.digits}
            getSeconds={(now) => getSideSeconds(timerState, now)[side]}
          />
        )}
      </Touchable>
      <Text variant="caption" color="textMuted" align="center" aria-hidden>
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
