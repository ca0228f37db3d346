import { STOOL_COLORS, type StoolColorId } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/controls/chip';
import { Field } from '../../ui/fields/field';
import type { FieldBinding } from '../../ui/fields/form-field';
import { Row } from '../../ui/layout/stacks';
import { useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

/** The same in both themes, because they are compared with the real thing. */
const SWATCHES: Record<StoolColorId, string> = {
  yellow: '#DDAA2B',
  orange: '#DB8434',
  green: '#6F8436',
  brown: '#7B5230',
  black: '#1E1B18',
  red: '#B5302A',
  pale: '#E9E4D6',
};

/** Choosing the selected color again clears it. `children` shows below the swatches. */
export function StoolColorField({
  value,
  onChange,
  children,
}: FieldBinding<string | null> & { children?: ReactNode }): ReactNode {
  const { textMuted } = useColors();
  return (
    <Field isActive>
      <Row wraps role="radiogroup" aria-label="Color">
        {STOOL_COLORS.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            tone="diaper"
            isSelected={id === value}
            leading={
              <View
                style={[styles.swatch, { backgroundColor: SWATCHES[id], borderColor: textMuted }]}
              />
            }
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
      </Row>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 20, height: 20, marginLeft: -4, borderWidth: 1, borderRadius: RADIUS.pill },
});
