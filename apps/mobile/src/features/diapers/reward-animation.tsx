import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { Sticker } from '../../ui/art/sticker';
import type { StickerName } from '../../ui/art/sticker-drawings';
import { useColors } from '../../ui/theme/theme';
import { RADIUS, type Activity } from '../../ui/theme/tokens';

const BOUNCY_SPRING = { duration: 300, dampingRatio: 0.4 };

/** `x` and `y` are the resting offsets from the sticker's center, in sticker sizes. */
interface ConfettiPiece {
  x: number;
  y: number;
  length: number;
  degrees: number;
  activity: Activity;
}

const CONFETTI: ConfettiPiece[] = [
  { x: -1, y: -0.36, length: 14, degrees: 0, activity: 'feed' },
  { x: -0.6, y: -0.46, length: 14, degrees: 100, activity: 'diaper' },
  { x: -0.76, y: 0.08, length: 7, degrees: 0, activity: 'bottle' },
  { x: -1.14, y: 0.36, length: 14, degrees: 95, activity: 'pump' },
  { x: 0.64, y: -0.44, length: 7, degrees: 0, activity: 'bottle' },
  { x: 0.96, y: -0.32, length: 7, degrees: 0, activity: 'growth' },
  { x: 0.74, y: 0.08, length: 14, degrees: 15, activity: 'sleep' },
  { x: 1.12, y: 0.32, length: 7, degrees: 0, activity: 'feed' },
];

function Confetti({
  piece,
  size,
  progress,
}: {
  piece: ConfettiPiece;
  size: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { accent } = useColors()[piece.activity];
  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: piece.x * size * progress.get() },
      { translateY: piece.y * size * progress.get() },
      { rotate: `${piece.degrees + 180 * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.confetti, { width: piece.length, backgroundColor: accent }, burstStyle]}
    />
  );
}

/** A sticker that pops in with a wobble and a burst of confetti. */
export function RewardAnimation({ name, size }: { name: StickerName; size: number }): ReactNode {
  const progress = useSharedValue(0);
  const popStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 50 - 4}deg` }],
  }));

  useEffect(() => progress.set(withSpring(1, BOUNCY_SPRING)), [progress]);

  return (
    <View style={styles.container}>
      {CONFETTI.map((piece) => (
        <Confetti key={piece.x} piece={piece} size={size} progress={progress} />
      ))}
      <Animated.View style={popStyle}>
        <Sticker name={name} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', height: 7, borderRadius: RADIUS.pill },
});
