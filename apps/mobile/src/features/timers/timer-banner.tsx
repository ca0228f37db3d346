import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stopwatch } from './stopwatch';
import { Touchable, type PressHandler } from '../../ui/controls/touchable';
import { Icon, type Glyph } from '../../ui/icon';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme/theme';
import { RADIUS, SCREEN_PADDING, TOUCH_TARGET, type Activity } from '../../ui/theme/tokens';

/** True above the tab bar, where a banner is one full-width line. */
export const IsBannerDockedContext = createContext(false);

interface TimerBannerProps {
  icon: Glyph;
  tone: Activity;
  title: string;
  detail: string;
  getSeconds: (now: number) => number;
  onPress: PressHandler;
}

/** Shows something that is running, and opens its screen. */
export function TimerBanner({
  icon,
  tone,
  title,
  detail,
  getSeconds,
  onPress,
}: TimerBannerProps): ReactNode {
  const { tint } = useToneColors(tone);
  const isDocked = use(IsBannerDockedContext);
  return (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.banner, !isDocked && styles.card, { backgroundColor: tint }]}
    >
      <Icon glyph={icon} color={tone} />
      <Column flex={1}>
        <Text variant="label" numberOfLines={isDocked ? 1 : undefined}>
          {title}
        </Text>
        {!isDocked && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      <Stopwatch variant="digits" color={tone} getSeconds={getSeconds} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: SCREEN_PADDING,
  },
  card: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADIUS.card },
});
