import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '../../ui/layout/stacks';
import { getMaxFontScale, Text } from '../../ui/text';
import { getToneForeground, useToneColors, type Tone } from '../../ui/theme/theme';
import { RADIUS, TYPOGRAPHY, type TextVariant } from '../../ui/theme/tokens';

interface ListItemProps {
  tone: Tone;
  /** The variant of the text in `children`. The marker is centered on its first line. */
  textVariant: TextVariant;
  /** Without a number the marker is a bullet. */
  number?: number;
  children: ReactNode;
}

/** One bulleted or numbered item of running text. Its parent has the role "list". */
export function ListItem({ tone, textVariant, number, children }: ListItemProps): ReactNode {
  const { tint, strong } = useToneColors(tone);
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(textVariant));
  const height = TYPOGRAPHY[textVariant].lineHeight * fontScale;
  return (
    <Row role="listitem" gap={12} align="flex-start">
      {number === undefined ? (
        <Column justify="center" style={{ height }}>
          <View style={[styles.bullet, { backgroundColor: strong }]} />
        </Column>
      ) : (
        <View style={[styles.badge, { height, minWidth: height, backgroundColor: tint }]}>
          <Text variant="labelSmall" color={getToneForeground(tone)}>
            {number}
          </Text>
        </View>
      )}
      <Column flex={1} gap={8}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bullet: { width: 6, height: 6, marginLeft: 4, borderRadius: RADIUS.pill },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
