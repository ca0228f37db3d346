import type { WeightInput } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import type { FieldBinding } from '../../ui/fields/form-field';
import { TextField } from '../../ui/fields/text-field';
import { Column, Row } from '../../ui/layout/stacks';
import { useTextScaledSize } from '../../ui/theme/theme';

/** One field for kilograms, or two for pounds and ounces. */
export function WeightField({
  label,
  value,
  onChange,
  error,
}: FieldBinding<WeightInput> & { label: string }): ReactNode {
  const minWidth = useTextScaledSize(112);
  return (
    <Row wraps align="flex-start">
      <Column flex={2} style={{ minWidth }}>
        <TextField
          label={label}
          suffix={value.unit}
          inputMode="decimal"
          value={value.text}
          error={error}
          onChange={(text) => onChange({ ...value, text, storedKg: null })}
        />
      </Column>
      {value.unit === 'lb' && (
        <Column flex={1} style={{ minWidth }}>
          <TextField
            label="Ounces"
            suffix="oz"
            inputMode="decimal"
            value={value.ouncesText}
            onChange={(ouncesText) => onChange({ ...value, ouncesText, storedKg: null })}
          />
        </Column>
      )}
    </Row>
  );
}
