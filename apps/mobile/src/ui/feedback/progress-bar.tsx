import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColors, type Tone } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

export function ProgressBar({
  label,
  fraction,
  tone = 'feed',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactNode {
  const { tint, strong } = useToneColors(tone);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: strong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 220, borderRadius: RADIUS.pill },
  bar: { height: 10, minWidth: 10, borderRadius: RADIUS.pill },
});
