import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAvailabilityPolling } from './use-availability-polling';
import { useHelpline } from './use-helpline';
import { useIsOnline } from '../../services/use-is-online';
import { MotherAndBaby } from '../../ui/art/mother-and-baby';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { ColorSchemeContext, useAppColorScheme, useIsCompact } from '../../ui/theme/theme';
import { COLORS, RADIUS } from '../../ui/theme/tokens';

const BACKGROUND_COLORS = { light: COLORS.light.primary, dark: COLORS.dark.pump.tint };
/** The screen width that the text and paddings need. The illustration gets the rest. */
const RESERVED_WIDTH = { regular: 230, compact: 196 };
const ILLUSTRATION_SIZE = { min: 96, max: 160 };

/** Falls back to the feature's name while the availability is unknown. */
function AvailabilityLabel(): ReactNode {
  const { data, isSuccess } = useHelpline();
  const isOnline = useIsOnline();
  useAvailabilityPolling();
  if (!isSuccess || !isOnline) {
    return (
      <Text variant="captionStrong" color="bottle">
        Helpline
      </Text>
    );
  }
  const color = data.isConsultantOnline ? 'diaper' : 'bottle';
  return (
    <Row>
      <View style={[styles.dot, { backgroundColor: COLORS.dark[color].strong }]} />
      <Text variant="captionStrong" color={color}>
        {data.isConsultantOnline ? 'A consultant is online' : 'No consultant is online right now'}
      </Text>
    </Row>
  );
}

export function HelplineHero({ isSubscribed }: { isSubscribed: boolean }): ReactNode {
  const backgroundColor = BACKGROUND_COLORS[useAppColorScheme()];
  const isCompact = useIsCompact();
  const { width, fontScale } = useWindowDimensions();
  const freeWidth = width - RESERVED_WIDTH[isCompact ? 'compact' : 'regular'] * fontScale;
  const hasIllustration = freeWidth >= ILLUSTRATION_SIZE.min;
  return (
    <View style={[styles.hero, { backgroundColor }]}>
      {hasIllustration && (
        <View style={styles.illustration}>
          <MotherAndBaby size={Math.min(freeWidth, ILLUSTRATION_SIZE.max)} />
        </View>
      )}
      <ColorSchemeContext value="dark">
        <AvailabilityLabel />
        <Text variant={isCompact ? 'heading' : 'title'} role="heading">
          {isSubscribed ? 'We’re here\nfor you both' : 'Real help,\neven at 3 a.m.'}
        </Text>
        <Text variant="caption" style={hasIllustration && styles.narrowText}>
          Video calls with board-certified lactation consultants.
        </Text>
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 8, padding: 20, borderRadius: RADIUS.card, overflow: 'hidden' },
  illustration: { position: 'absolute', right: -12, bottom: -16 },
  narrowText: { maxWidth: '58%' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
