import { ENTRY_TYPES, type EntryType } from '@baby-tracker/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EntryCounts } from './use-export-content';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { getToneForeground, useColors, useToneColors } from '../../ui/theme/theme';
import { RADIUS, TOUCH_TARGET } from '../../ui/theme/tokens';
import { QUICK_TYPES } from '../care/entry-groups';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

interface TypeChipProps {
  type: EntryType;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function TypeChip({ type, count, isSelected, onPress }: TypeChipProps): ReactNode {
  const { groupLabel, tone } = ENTRY_KINDS[type];
  const { surface } = useColors();
  const { tint } = useToneColors(tone);
  const label = `${groupLabel} ${useFormatter().formatNumber(count)}`;
  const color = isSelected ? getToneForeground(tone) : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? tint : surface }]}
    >
      <Icon glyph={isSelected ? Check : Plus} size={16} color={color} />
      <Text variant="labelSmall" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TypeChooserProps {
  types: EntryType[];
  countsByType: EntryCounts;
  onChange: (types: EntryType[]) => void;
}

export function TypeChooser({ types, countsByType, onChange }: TypeChooserProps): ReactNode {
  const listedTypes = ENTRY_TYPES.filter(
    (type) => QUICK_TYPES.includes(type) || type in countsByType,
  );

  function toggleType(type: EntryType): void {
    onChange(types.includes(type) ? types.filter((other) => other !== type) : [...types, type]);
  }

  return (
    <Row wraps>
      {listedTypes.map((type) => (
        <TypeChip
          key={type}
          type={type}
          count={countsByType[type] ?? 0}
          isSelected={types.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET.minimum,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
