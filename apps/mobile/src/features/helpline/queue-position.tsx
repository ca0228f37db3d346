import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Halo } from '../../ui/art/halo';
import { Text } from '../../ui/text';
import { useIsCompact, useToneColors, type Tone } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

const PULSE_DURATION_MS = 2600;
const PULSE_SCALE = 1.08;
const DISC_SCALE = 0.54;

/** Decorative: the heading below it states the position. */
export function QueuePosition({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { strong } = useToneColors(tone);
  const isCompact = useIsCompact();
  const size = isCompact ? 136 : 228;
  const discSize = size * DISC_SCALE;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(
    () => scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true)),
    [scale],
  );

  return (
    <View aria-hidden style={styles.centered}>
      <Animated.View style={pulseStyle}>
        <Halo tone={tone} size={size}>
          {null}
        </Halo>
      </Animated.View>
      <View
        style={[
          styles.centered,
          styles.disc,
          { width: discSize, height: discSize, backgroundColor: strong },
        ]}
      >
        <Text variant={isCompact ? 'title' : 'display'} color="onPrimary" allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: RADIUS.pill },
});
