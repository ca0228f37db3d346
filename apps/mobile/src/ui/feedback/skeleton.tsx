import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const PULSE_DURATION_MS = 900;

/** One pulsing block of a layout whose server data is loading. */
export function Skeleton({
  height,
  width = '100%',
}: {
  height: number;
  width?: DimensionValue;
}): ReactNode {
  const { surfaceMuted } = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      style={[
        { width, height, flexShrink: 1, borderRadius: RADIUS.card, backgroundColor: surfaceMuted },
        pulseStyle,
      ]}
    />
  );
}
