import {
  changeTemperatureUnit,
  createQuantityInput,
  DISPLAY_UNITS,
  editQuantityText,
  getFeverAdvice,
  getLocalDate,
  getQuantityValue,
  isWithinLimits,
  stepTemperatureInput,
  TEMPERATURE_LIMITS_CELSIUS,
  temperatureFormSchema,
  type Entry,
  type QuantityInput,
  type Unit,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ThermometerIllustration } from './thermometer-illustration';
import { useCurrentMinute } from '../../services/use-clock';
import { SegmentedControl, type SegmentOption } from '../../ui/controls/segmented-control';
import { useOverlays } from '../../ui/feedback/overlays';
import { AmountField } from '../../ui/fields/amount-field';
import { FormField, type FieldBinding } from '../../ui/fields/form-field';
import { NoteField } from '../../ui/fields/text-field';
import { EntryForm } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';
import { useFormatter } from '../forms/use-formatter';
import { AdviceNotice } from '../guidance/advice-notice';

const UNIT_OPTIONS: SegmentOption<Unit>[] = [
  { value: '°C', label: '°C' },
  { value: '°F', label: '°F' },
];

function ReadingField({ value, onChange, error }: FieldBinding<QuantityInput>): ReactNode {
  return (
    <AmountField
      label="Reading"
      tone="neutral"
      unit={value.unit}
      text={value.text}
      error={error}
      onChangeText={(text) => onChange(editQuantityText(value, text))}
      onStep={(direction) => onChange(stepTemperatureInput(value, direction))}
      illustration={<ThermometerIllustration celsius={getQuantityValue(value)} />}
      unitControl={
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={value.unit}
          onChange={(unit) => onChange(changeTemperatureUnit(value, unit))}
        />
      }
    />
  );
}

function TemperatureForm({ entry }: { entry: Entry<'temperature'> | null }): ReactNode {
  const { units, decimalSeparator, timeZone } = useFormatter();
  const { askChoice } = useOverlays();
  const editor = useEntryEditor({ type: 'temperature', entry });
  const storedCelsius = entry?.payload.celsius ?? null;
  const form = useForm({
    resolver: valibotResolver(temperatureFormSchema),
    defaultValues: {
      celsius: createQuantityInput(
        storedCelsius,
        DISPLAY_UNITS[units].temperature,
        decimalSeparator,
      ),
      note: entry?.payload.note ?? '',
    },
  });
  const celsius = getQuantityValue(useWatch({ control: form.control, name: 'celsius' }));
  const date = getLocalDate(editor.getStartTime(useCurrentMinute()), timeZone);
  const advice =
    celsius !== null && isWithinLimits(celsius, TEMPERATURE_LIMITS_CELSIUS)
      ? getFeverAdvice(celsius, editor.baby.payload.birthDate, date)
      : null;

  /** The keyboard can push the notice out of view, so a new reading repeats it in a dialog. */
  function showAdviceDialog(): void {
    if (advice !== null && celsius !== storedCelsius) {
      const { title, message } = advice;
      void askChoice({ title, message, choices: [], cancelLabel: 'I understand' });
    }
  }

  return (
    <EntryForm
      editor={editor}
      form={form}
      buildPayload={(payload) => payload}
      saveLabel="Save temperature"
      onSaved={showAdviceDialog}
    >
      <FormField control={form.control} name="celsius">
        {(field) => <ReadingField {...field} />}
      </FormField>
      {advice && <AdviceNotice {...advice} />}
      <FormField control={form.control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

export function TemperatureSheet(): ReactNode {
  const entry = useRouteRecord('temperature');
  return entry !== undefined && <TemperatureForm entry={entry} />;
}
