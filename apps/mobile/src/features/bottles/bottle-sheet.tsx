import {
  bottleFormSchema,
  BOTTLE_CONTENT_LABELS,
  BOTTLE_CONTENTS,
  createQuantityInput,
  DISPLAY_UNITS,
  FIRST_BOTTLE_AMOUNTS_ML,
  type Entry,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BottleAmountField } from './bottle-amount-field';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { FormField } from '../../ui/fields/form-field';
import { NoteField } from '../../ui/fields/text-field';
import { EntryForm } from '../entries/entry-form';
import { useEntries, useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';
import { useFormatter } from '../forms/use-formatter';

const RECENT_BOTTLE_COUNT = 20;
const CONTENT_OPTIONS = BOTTLE_CONTENTS.map((value) => ({
  value,
  label: BOTTLE_CONTENT_LABELS[value],
}));

function BottleForm({
  entry,
  recentBottles,
}: {
  entry: Entry<'bottle'> | null;
  recentBottles: Entry<'bottle'>[];
}): ReactNode {
  const { units, decimalSeparator } = useFormatter();
  const unit = DISPLAY_UNITS[units].volume;
  const template = (entry ?? recentBottles[0])?.payload;
  const editor = useEntryEditor({ type: 'bottle', entry });
  const form = useForm({
    resolver: valibotResolver(bottleFormSchema),
    defaultValues: {
      amountMl: createQuantityInput(
        template?.amountMl ?? FIRST_BOTTLE_AMOUNTS_ML[unit],
        unit,
        decimalSeparator,
      ),
      content: template?.content ?? 'breast_milk',
      note: entry?.payload.note ?? '',
    },
  });

  return (
    <EntryForm
      editor={editor}
      form={form}
      buildPayload={(payload) => payload}
      saveLabel="Save bottle"
    >
      <FormField control={form.control} name="content">
        {(field) => <SegmentedControl {...field} label="Content" options={CONTENT_OPTIONS} />}
      </FormField>
      <FormField control={form.control} name="amountMl">
        {(field) => (
          <BottleAmountField
            {...field}
            previousAmountsMl={recentBottles.map(({ payload }) => payload.amountMl)}
          />
        )}
      </FormField>
      <FormField control={form.control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

export function BottleSheet(): ReactNode {
  const entry = useRouteRecord('bottle');
  const recentBottles = useEntries({ types: ['bottle'], limit: RECENT_BOTTLE_COUNT });
  return (
    entry !== undefined &&
    recentBottles !== undefined && <BottleForm entry={entry} recentBottles={recentBottles} />
  );
}
