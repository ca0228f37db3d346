import type { EntryType } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type PressHandler } from '../../ui/controls/touchable';
import { IconBadge, type Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact, type Tone } from '../../ui/theme/theme';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../ui/theme/tokens';
import { ENTRY_KINDS, startLogging } from '../entries/entry-kinds';

const QUICK_TYPES: EntryType[] = ['feed', 'bottle', 'pump_session', 'diaper', 'growth'];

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
  return (
    <Row
      gap={0}
      style={[styles.bar, { backgroundColor: surface, boxShadow: `0 -6px 18px ${shadow}` }]}
    >
      {QUICK_TYPES.map((type) => (
        <QuickButton key={type} {...ENTRY_KINDS[type]} onPress={() => startLogging(type)} />
      ))}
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
