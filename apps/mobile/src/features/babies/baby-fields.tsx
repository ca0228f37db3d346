import {
  createWeightInput,
  DISPLAY_UNITS,
  getWeightKg,
  type BabyFormValues,
  type Payload,
  type Sex,
  type UnitSystem,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useToday } from '../../services/use-clock';
import { SegmentedControl, type SegmentOption } from '../../ui/controls/segmented-control';
import { FormField } from '../../ui/fields/form-field';
import { TextField } from '../../ui/fields/text-field';
import { Section } from '../../ui/layout/list';
import { Text } from '../../ui/text';
import { DateField } from '../forms/date-field';
import { useFormatter } from '../forms/use-formatter';
import { WeightField } from '../forms/weight-field';

export const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric (ml, kg)' },
  { value: 'imperial', label: 'Imperial (oz, lb)' },
];

const SEX_OPTIONS: SegmentOption<Sex | null>[] = [
  { value: 'female', label: 'Girl' },
  { value: 'male', label: 'Boy' },
  { value: null, label: 'Not set' },
];

export function BabyFields({
  form,
}: {
  form: UseFormReturn<BabyFormValues, unknown, Payload<'baby'>>;
}): ReactNode {
  const { control } = form;
  const { decimalSeparator } = useFormatter();
  const today = useToday();
  const [units, birthDate] = useWatch({ control, name: ['units', 'birthDate'] });

  function changeUnits(newUnits: UnitSystem): void {
    const birthWeightKg = getWeightKg(form.getValues('birthWeightKg'));
    form.setValue(
      'birthWeightKg',
      createWeightInput(birthWeightKg, DISPLAY_UNITS[newUnits].weight, decimalSeparator),
    );
    form.setValue('units', newUnits, { shouldDirty: true });
  }

  return (
    <>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
      </FormField>
      <FormField control={control} name="birthDate">
        {(field) => <DateField {...field} label="Birth date" maximumDate={today} />}
      </FormField>
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={changeUnits} />
      <Section title="For growth charts">
        <Text variant="caption" color="textMuted">
          Optional. You can add these later.
        </Text>
      </Section>
      <FormField control={control} name="sex">
        {(field) => <SegmentedControl {...field} label="Sex" options={SEX_OPTIONS} />}
      </FormField>
      <FormField control={control} name="birthWeightKg">
        {(field) => <WeightField {...field} label="Birth weight" />}
      </FormField>
      <FormField control={control} name="dueDate">
        {(field) => (
          <DateField
            {...field}
            label="Due date"
            suggestedDate={birthDate}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
    </>
  );
}
