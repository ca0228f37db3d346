import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { Touchable, type PressHandler } from './touchable';
import { useColors, useToneColors, type Tone } from '../theme/theme';
import { RADIUS, SCREEN_PADDING, TOUCH_TARGET } from '../theme/tokens';

const CHIP_HEIGHT = 40;
const CHIP_HIT_SLOP = (TOUCH_TARGET.minimum - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: PressHandler;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  tone?: Tone;
  icon?: Glyph;
  /** Shown before the label, such as a color swatch. */
  leading?: ReactNode;
  /** Limits the label to this many lines. */
  labelLineCount?: number;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  tone = 'neutral',
  icon,
  leading,
  labelLineCount,
}: ChipProps): ReactNode {
  const { surface } = useColors();
  const { strong } = useToneColors(tone);
  const foreground = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? strong : surface }]}
    >
      {leading}
      {icon && <Icon glyph={icon} size={16} color={foreground} />}
      <Text variant="labelSmall" color={foreground} align="center" numberOfLines={labelLineCount}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of radio chips that scrolls sideways, out to the edges of the screen. */
export function ChipScroller({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET.minimum,
    maxWidth: '100%',
    paddingHorizontal: 15,
    paddingVertical: 4,
    // A pill's corners would cut a label of several lines.
    borderRadius: RADIUS.card,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -CHIP_HIT_SLOP,
  },
  scrollerContent: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: CHIP_HIT_SLOP },
});
