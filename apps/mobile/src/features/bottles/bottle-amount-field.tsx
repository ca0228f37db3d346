import {
  BOTTLE_LIMITS_ML,
  createQuantityInput,
  getQuantityValue,
  selectRecentAmounts,
  type QuantityInput,
  type Unit,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { BottleIllustration } from './bottle-illustration';
import { Chip } from '../../ui/controls/chip';
import { SegmentedControl, type SegmentOption } from '../../ui/controls/segmented-control';
import type { FieldBinding } from '../../ui/fields/form-field';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { QuantityField } from '../forms/quantity-field';
import { useFormatter } from '../forms/use-formatter';

const UNIT_OPTIONS: SegmentOption<Unit>[] = [
  { value: 'ml', label: 'ml' },
  { value: 'oz', label: 'oz' },
];

/** `previousAmountsMl` is newest first. */
export function BottleAmountField({
  previousAmountsMl,
  ...field
}: FieldBinding<QuantityInput> & { previousAmountsMl: number[] }): ReactNode {
  const { decimalSeparator, formatQuantity } = useFormatter();
  const { unit } = field.value;
  const amountMl = getQuantityValue(field.value);
  const recentAmountsMl = selectRecentAmounts(previousAmountsMl, unit);

  function setAmount(newAmountMl: number | null, newUnit: Unit): void {
    field.onChange(createQuantityInput(newAmountMl, newUnit, decimalSeparator));
  }

  return (
    <>
      <QuantityField
        {...field}
        label="Amount"
        tone="bottle"
        limits={BOTTLE_LIMITS_ML}
        illustration={<BottleIllustration amountMl={amountMl ?? 0} />}
        unitControl={
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(newUnit) => setAmount(amountMl, newUnit)}
          />
        }
      />
      {recentAmountsMl.length > 1 && (
        <Row wraps justify="flex-end">
          <Text variant="caption" color="textMuted" style={{ flexGrow: 1 }}>
            Recent
          </Text>
          {recentAmountsMl.map((recentMl) => (
            <Chip
              key={recentMl}
              label={formatQuantity(recentMl, unit)}
              tone="bottle"
              isSelected={recentMl === amountMl}
              onPress={() => setAmount(recentMl, unit)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
