import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable, type PressHandler } from '../controls/touchable';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { Row } from './stacks';
import {
  getToneForeground,
  useColors,
  useTextScaledSize,
  useToneColors,
  type Tone,
} from '../theme/theme';
import { RADIUS, type Spacing } from '../theme/tokens';

const RING_DIAMETERS = [184, 124, 64];
const RING_CENTER = { top: 41, right: 51 };

export function Card({
  gap = 12,
  style,
  children,
}: {
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { surface } = useColors();
  return <View style={[styles.card, { gap, backgroundColor: surface }, style]}>{children}</View>;
}

/** The colored icon and name at the top of a card. */
export function CardLabel({
  icon,
  tone,
  label,
}: {
  icon: Glyph;
  tone: Tone;
  label: string;
}): ReactNode {
  const color = getToneForeground(tone);
  return (
    <Row gap={4}>
      <Icon glyph={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** The tinted card with rings that holds a screen's one large answer. */
export function HeroCard({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const { tint, accent } = useToneColors(tone);
  return (
    <View style={[styles.card, styles.hero, { backgroundColor: tint }]}>
      {RING_DIAMETERS.map((diameter) => (
        <View
          key={diameter}
          style={[
            styles.ring,
            {
              width: diameter,
              height: diameter,
              top: RING_CENTER.top - diameter / 2,
              right: RING_CENTER.right - diameter / 2,
              backgroundColor: accent,
            },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

interface StatCardProps {
  icon: Glyph;
  tone: Tone;
  label: string;
  value: string;
  detail: string;
  onPress: PressHandler;
}

/** One figure. Two fit side by side in a `StatGrid`. */
export function StatCard({ icon, tone, label, value, detail, onPress }: StatCardProps): ReactNode {
  const { surface } = useColors();
  const minWidth = useTextScaledSize(120);
  return (
    <Touchable
      label={`${label}: ${value}, ${detail}`}
      onPress={onPress}
      style={[styles.card, styles.stat, { backgroundColor: surface, minWidth }]}
    >
      <CardLabel icon={icon} tone={tone} label={label} />
      <Text variant="heading" style={styles.statValue}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Touchable>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps gap={12} align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.card },
  label: { marginLeft: 2 },
  hero: { gap: 8, padding: 18, overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.15 },
  stat: { flexGrow: 1, flexBasis: '40%', paddingVertical: 14 },
  statValue: { marginTop: 8, marginBottom: 1 },
});
