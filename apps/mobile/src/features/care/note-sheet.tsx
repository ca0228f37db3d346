import { noteFormSchema, type Entry } from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '../../ui/fields/form-field';
import { TextField } from '../../ui/fields/text-field';
import { EntryForm } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';

function NoteForm({ entry }: { entry: Entry<'note'> | null }): ReactNode {
  const editor = useEntryEditor({ type: 'note', entry });
  const form = useForm({
    resolver: valibotResolver(noteFormSchema),
    defaultValues: entry?.payload ?? { note: '' },
  });
  return (
    <EntryForm
      editor={editor}
      form={form}
      buildPayload={(payload) => payload}
      saveLabel="Save note"
    >
      <FormField control={form.control} name="note">
        {(field) => (
          <TextField
            {...field}
            multiline
            numberOfLines={6}
            autoFocus={entry === null}
            label="Your note"
            placeholder="A first smile, a question for the doctor…"
          />
        )}
      </FormField>
    </EntryForm>
  );
}

export function NoteSheet(): ReactNode {
  const entry = useRouteRecord('note');
  return entry !== undefined && <NoteForm entry={entry} />;
}
