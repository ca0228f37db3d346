import {
  editQuantityText,
  PUMP_DURATION_LIMITS_SECONDS,
  PUMP_SIDE_LIMITS_ML,
  PUMP_TOTAL_LIMITS_ML,
  SIDE_LABELS,
  SIDES,
  stepQuantityInput,
  type PumpFormOutput,
  type PumpFormValues,
  type QuantityInput,
} from '@baby-tracker/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useRecentPumpSessions } from './use-pump-sessions';
import { IconButton } from '../../ui/controls/button';
import { SegmentedControl, type SegmentOption } from '../../ui/controls/segmented-control';
import { FormField, type FieldBinding } from '../../ui/fields/form-field';
import { NoteField, TextField } from '../../ui/fields/text-field';
import { playTapHaptic } from '../../ui/haptics';
import { Column, Row } from '../../ui/layout/stacks';
import { useTextScaledSize } from '../../ui/theme/theme';
import { QuantityField } from '../forms/quantity-field';

const DURATION_STEPPERS = [
  { label: 'Decrease duration', icon: Minus, stepMinutes: -5 },
  { label: 'Increase duration', icon: Plus, stepMinutes: 5 },
];

const VOLUME_MODE_OPTIONS: SegmentOption<PumpFormValues['volumeMode']>[] = [
  { value: 'sides', label: 'Each side' },
  { value: 'total', label: 'Total only' },
];

export function DurationField({ value, onChange, error }: FieldBinding<QuantityInput>): ReactNode {
  const minWidth = useTextScaledSize(120);

  function stepDuration(step: number): void {
    playTapHaptic();
    onChange(stepQuantityInput(value, { step, limits: PUMP_DURATION_LIMITS_SECONDS }));
  }

  return (
    <Row wraps align="flex-start" justify="flex-end">
      <Column flex={1} style={{ minWidth }}>
        <TextField
          label="Duration"
          suffix="min"
          inputMode="decimal"
          selectTextOnFocus
          value={value.text}
          error={error}
          onChange={(text) => onChange(editQuantityText(value, text))}
        />
      </Column>
      {DURATION_STEPPERS.map(({ label, icon, stepMinutes }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          size="primary"
          tone="pump"
          onPress={() => stepDuration(stepMinutes)}
        />
      ))}
    </Row>
  );
}

/** The volume, by side or as a total, and the note. A blank volume steps to the last session's. */
export function VolumeFields({
  control,
}: {
  control: Control<PumpFormValues, unknown, PumpFormOutput>;
}): ReactNode {
  const volumeMode = useWatch({ control, name: 'volumeMode' });
  const lastVolumes = useRecentPumpSessions()?.find(
    ({ payload }) => !payload.volumeMissing,
  )?.payload;
  return (
    <>
      {volumeMode === 'sides' ? (
        <Row gap={12} align="stretch">
          {SIDES.map((side) => (
            <Column key={side} flex={1}>
              <FormField control={control} name={`${side}Ml`}>
                {(field) => (
                  <QuantityField
                    {...field}
                    label={SIDE_LABELS[side]}
                    tone="pump"
                    limits={PUMP_SIDE_LIMITS_ML}
                    firstStepValue={lastVolumes?.[`${side}Ml`]}
                  />
                )}
              </FormField>
            </Column>
          ))}
        </Row>
      ) : (
        <FormField control={control} name="totalMl">
          {(field) => (
            <QuantityField
              {...field}
              label="Total"
              tone="pump"
              limits={PUMP_TOTAL_LIMITS_ML}
              firstStepValue={lastVolumes?.totalMl}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="volumeMode">
        {(field) => <SegmentedControl {...field} label="Volume" options={VOLUME_MODE_OPTIONS} />}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </>
  );
}
