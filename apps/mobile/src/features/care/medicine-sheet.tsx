import {
  isSameLabel,
  medicineFormSchema,
  selectLatestByLabel,
  type Entry,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RecentMedicines } from './recent-medicines';
import { useLastDoseText } from './use-last-dose-text';
import { Notice } from '../../ui/feedback/notice';
import { FormField } from '../../ui/fields/form-field';
import { NoteField, TextField } from '../../ui/fields/text-field';
import { EntryForm } from '../entries/entry-form';
import { useEntries, useRouteRecord } from '../entries/use-entries';
import { useEntryEditor, type EntryEditor } from '../entries/use-entry-editor';

const RECENT_DOSE_COUNT = 100;

function LastDoseNotice({ dose }: { dose: Entry<'medicine'> }): ReactNode {
  return <Notice icon={Clock} message={useLastDoseText(dose)} />;
}

function MedicineForm({
  editor,
  lastDoses,
}: {
  editor: EntryEditor<'medicine'>;
  lastDoses: Entry<'medicine'>[];
}): ReactNode {
  const form = useForm({
    resolver: valibotResolver(medicineFormSchema),
    defaultValues: editor.entry?.payload ?? { name: '', dose: '', note: '' },
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const lastDose = lastDoses.find(({ payload }) => isSameLabel(payload.name, name));
  return (
    <EntryForm
      editor={editor}
      form={form}
      buildPayload={(payload) => payload}
      saveLabel="Save medicine"
    >
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label="Medicine or vitamin" autoCorrect={false} />}
      </FormField>
      {editor.entry === null && lastDose && <LastDoseNotice dose={lastDose} />}
      <FormField control={control} name="dose">
        {(field) => (
          <TextField
            {...field}
            label="Dose given (optional)"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

function MedicineEditor({ entry }: { entry: Entry<'medicine'> | null }): ReactNode {
  const editor = useEntryEditor({ type: 'medicine', entry });
  const doses = useEntries({ types: ['medicine'], limit: RECENT_DOSE_COUNT }, editor.baby);
  const [isFormOpen, setIsFormOpen] = useState(entry !== null);
  if (doses === undefined) {
    return null;
  }
  // Without the editor's own entry, the rows keep their order while the sheet closes after a save.
  const lastDoses = selectLatestByLabel(
    doses.filter(({ id }) => id !== editor.id),
    ({ payload }) => payload.name,
  );
  // The form then stays open, so that choosing a baby who has recent medicines loses no text.
  if (lastDoses.length === 0 && !isFormOpen) {
    setIsFormOpen(true);
  }
  return isFormOpen ? (
    <MedicineForm editor={editor} lastDoses={lastDoses} />
  ) : (
    <RecentMedicines editor={editor} lastDoses={lastDoses} onOpenForm={() => setIsFormOpen(true)} />
  );
}

export function MedicineSheet(): ReactNode {
  const entry = useRouteRecord('medicine');
  return entry !== undefined && <MedicineEditor entry={entry} />;
}
