import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColors, type Tone } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const RING_SCALES = [1, 0.76, 0.52];

/** Concentric tinted rings around a sticker, an icon or a figure. */
export function Halo({
  tone,
  size = 180,
  children,
}: {
  tone: Tone;
  size?: number;
  children: ReactNode;
}): ReactNode {
  const { accent } = useToneColors(tone);
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[
            styles.ring,
            { width: size * scale, height: size * scale, backgroundColor: accent },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.13 },
});
