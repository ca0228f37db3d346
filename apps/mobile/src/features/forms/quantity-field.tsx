import {
  editQuantityText,
  stepQuantityInput,
  type Limits,
  type QuantityInput,
  type Unit,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { AmountField, type AmountFieldProps } from '../../ui/fields/amount-field';
import type { FieldBinding } from '../../ui/fields/form-field';

const STEPS_BY_UNIT: Partial<Record<Unit, number>> = { ml: 5, oz: 0.5, min: 1 };
const DEFAULT_STEP = 0.1;

type QuantityFieldProps = FieldBinding<QuantityInput> &
  Pick<AmountFieldProps, 'label' | 'tone' | 'illustration' | 'unitControl'> & {
    limits: Limits;
    firstStepValue?: number | null;
  };

/** An `AmountField` for a `QuantityInput`, whose steppers stay within `limits`. */
export function QuantityField({
  value,
  onChange,
  limits,
  firstStepValue,
  ...props
}: QuantityFieldProps): ReactNode {
  const stepSize = STEPS_BY_UNIT[value.unit] ?? DEFAULT_STEP;
  return (
    <AmountField
      {...props}
      unit={value.unit}
      text={value.text}
      onChangeText={(text) => onChange(editQuantityText(value, text))}
      onStep={(direction) =>
        onChange(stepQuantityInput(value, { step: direction * stepSize, limits, firstStepValue }))
      }
    />
  );
}
