import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type PressHandler } from '../../ui/controls/touchable';
import { IconBadge, type Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact, type Tone } from '../../ui/theme/theme';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../ui/theme/tokens';
import { MORE_TYPES, QUICK_TYPES } from '../care/entry-groups';
import { ENTRY_KINDS, startLogging } from '../entries/entry-kinds';
import { useTrackedTypes } from '../entries/use-tracked-types';

function QuickButton({
  label,
  icon,
  tone,
  onPress,
}: {
  label: string;
  icon: Glyph;
  tone: Tone;
  onPress: PressHandler;
}): ReactNode {
  const size = useIsCompact() ? 44 : 52;
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <IconBadge glyph={icon} tone={tone} size={size} borderRadius={size * 0.35} />
      <Text variant="micro" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickButtons(): ReactNode {
  const { surface, shadow } = useColors();
  const trackedTypes = useTrackedTypes();
  return (
    <Row
      gap={0}
      style={[styles.bar, { backgroundColor: surface, boxShadow: `0 -6px 18px ${shadow}` }]}
    >
      {QUICK_TYPES.filter((type) => trackedTypes.includes(type)).map((type) => (
        <QuickButton key={type} {...ENTRY_KINDS[type]} onPress={() => startLogging(type)} />
      ))}
      {MORE_TYPES.some((type) => trackedTypes.includes(type)) && (
        <QuickButton
          label="More"
          icon={Plus}
          tone="neutral"
          onPress={() => router.navigate('/sheets/more')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: 10,
    paddingTop: 14,
    paddingBottom: 10,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  button: { flexGrow: 1, alignItems: 'center', gap: 5 },
});
