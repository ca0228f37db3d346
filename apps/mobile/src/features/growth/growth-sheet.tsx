import {
  createGrowthFormSchema,
  createQuantityInput,
  createWeightInput,
  DISPLAY_UNITS,
  editQuantityText,
  getGrowthOccurredAt,
  type Entry,
  type QuantityInput,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useToday } from '../../services/use-clock';
import { FormField, type FieldBinding } from '../../ui/fields/form-field';
import { NoteField, TextField } from '../../ui/fields/text-field';
import { EntryForm } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';
import { DateField } from '../forms/date-field';
import { useFormatter } from '../forms/use-formatter';
import { WeightField } from '../forms/weight-field';

const LENGTH_FIELDS = [
  { name: 'heightCm', label: 'Height' },
  { name: 'headCm', label: 'Head size' },
] as const;

function LengthField({
  value,
  onChange,
  ...props
}: FieldBinding<QuantityInput> & { label: string }): ReactNode {
  return (
    <TextField
      {...props}
      suffix={value.unit}
      inputMode="decimal"
      value={value.text}
      onChange={(text) => onChange(editQuantityText(value, text))}
    />
  );
}

function GrowthForm({ entry }: { entry: Entry<'growth'> | null }): ReactNode {
  const { units, decimalSeparator, timeZone } = useFormatter();
  const today = useToday();
  const { weight: weightUnit, length: lengthUnit } = DISPLAY_UNITS[units];
  const payload = entry?.payload ?? {
    date: today,
    weightKg: null,
    heightCm: null,
    headCm: null,
    note: '',
  };
  // The editor needs the date, and the form's schema needs the editor's baby, so the date is also state.
  const [date, setDate] = useState(payload.date);
  const editor = useEntryEditor({
    type: 'growth',
    entry,
    deriveStartTime: (now) =>
      date === entry?.payload.date ? entry.occurredAt : getGrowthOccurredAt(date, timeZone, now),
  });
  const { birthDate } = editor.baby.payload;
  const form = useForm({
    resolver: valibotResolver(createGrowthFormSchema(birthDate, () => today)),
    defaultValues: {
      ...payload,
      weightKg: createWeightInput(payload.weightKg, weightUnit, decimalSeparator),
      heightCm: createQuantityInput(payload.heightCm, lengthUnit, decimalSeparator),
      headCm: createQuantityInput(payload.headCm, lengthUnit, decimalSeparator),
    },
  });

  /** The error of a form without any value is on `weightKg`, and a length also resolves it. */
  function revalidateWeight(): void {
    if (form.getFieldState('weightKg').invalid) {
      void form.trigger('weightKg');
    }
  }

  return (
    <EntryForm
      editor={editor}
      form={form}
      showsTime={false}
      buildPayload={(output) => output}
      saveLabel="Save measurement"
    >
      <FormField control={form.control} name="date">
        {(field) => (
          <DateField
            {...field}
            label="Date"
            minimumDate={birthDate}
            maximumDate={today}
            onChange={(newDate) => {
              setDate(newDate);
              field.onChange(newDate);
            }}
          />
        )}
      </FormField>
      <FormField control={form.control} name="weightKg">
        {(field) => <WeightField {...field} label="Weight" />}
      </FormField>
      {LENGTH_FIELDS.map(({ name, label }) => (
        <FormField key={name} control={form.control} name={name}>
          {(field) => (
            <LengthField
              {...field}
              label={label}
              onChange={(input) => {
                field.onChange(input);
                revalidateWeight();
              }}
            />
          )}
        </FormField>
      ))}
      <FormField control={form.control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

export function GrowthSheet(): ReactNode {
  const entry = useRouteRecord('growth');
  return entry !== undefined && <GrowthForm entry={entry} />;
}
