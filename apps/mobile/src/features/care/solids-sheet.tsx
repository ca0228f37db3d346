import {
  isSameLabel,
  selectLatestByLabel,
  solidsFormSchema,
  type Baby,
  type Entry,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Chip } from '../../ui/controls/chip';
import { FormField, type FieldBinding } from '../../ui/fields/form-field';
import { NoteField, TextField } from '../../ui/fields/text-field';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { EntryForm } from '../entries/entry-form';
import { useEntries, useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';

const RECENT_MEAL_COUNT = 50;
const MAX_CHIP_COUNT = 6;

function FoodField({ baby, ...field }: FieldBinding<string> & { baby: Baby }): ReactNode {
  const meals = useEntries({ types: ['solids'], limit: RECENT_MEAL_COUNT }, baby) ?? [];
  const recentMeals = selectLatestByLabel(meals, ({ payload }) => payload.food);
  return (
    <>
      <TextField {...field} label="Food" />
      {recentMeals.length > 0 && (
        <Row wraps>
          <Text variant="caption" color="textMuted">
            Recent
          </Text>
          {recentMeals.slice(0, MAX_CHIP_COUNT).map(({ payload: { food } }) => (
            <Chip
              key={food}
              label={food}
              isSelected={isSameLabel(food, field.value)}
              onPress={() => field.onChange(food)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

function SolidsForm({ entry }: { entry: Entry<'solids'> | null }): ReactNode {
  const editor = useEntryEditor({ type: 'solids', entry });
  const form = useForm({
    resolver: valibotResolver(solidsFormSchema),
    defaultValues: entry?.payload ?? { food: '', note: '' },
  });
  return (
    <EntryForm
      editor={editor}
      form={form}
      buildPayload={(payload) => payload}
      saveLabel="Save solids"
    >
      <FormField control={form.control} name="food">
        {(field) => <FoodField {...field} baby={editor.baby} />}
      </FormField>
      <FormField control={form.control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

export function SolidsSheet(): ReactNode {
  const entry = useRouteRecord('solids');
  return entry !== undefined && <SolidsForm entry={entry} />;
}
