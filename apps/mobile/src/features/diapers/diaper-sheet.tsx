import {
  DIAPER_KIND_LABELS,
  getLocalDate,
  PAYLOAD_SCHEMAS,
  type DiaperKind,
  type Entry,
  type RecordChange,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { KindButtons } from './kind-buttons';
import { StickerBoard } from './sticker-board';
import { StoolColorField } from './stool-color-field';
import { useCloseWhenIdle } from './use-close-when-idle';
import { useServices } from '../../services/services';
import { useCurrentMinute, useRegionSettings } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { FormField } from '../../ui/fields/form-field';
import { NoteField } from '../../ui/fields/text-field';
import { playSuccessHaptic } from '../../ui/haptics';
import { Column, Row } from '../../ui/layout/stacks';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { useIsCompact } from '../../ui/theme/theme';
import { useWrites } from '../account/use-writes';
import { EditorSheet } from '../entries/editor-sheet';
import { DeleteEntryButton } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';
import { TimeChooser } from '../forms/time-chooser';
import { StoolColorAdvice } from '../guidance/stool-color-advice';

const detailsSchema = v.omit(PAYLOAD_SCHEMAS.diaper, ['kind']);

/** Choosing a kind saves at once, and choosing another corrects the same entry. */
function DiaperForm({
  entry,
  onRestart,
}: {
  entry: Entry<'diaper'> | null;
  onRestart: () => void;
}): ReactNode {
  const { clock } = useServices();
  const { saveChanges } = useWrites();
  const editor = useEntryEditor({ type: 'diaper', entry });
  const isCompact = useIsCompact();
  const time = editor.getStartTime(useCurrentMinute());
  const date = getLocalDate(time, useRegionSettings().timeZone);
  const form = useForm({
    resolver: valibotResolver(detailsSchema),
    defaultValues: { color: entry?.payload.color ?? null, note: entry?.payload.note ?? '' },
  });
  const [savedKind, setSavedKind] = useState(entry?.payload.kind);
  const [savedAt, setSavedAt] = useState<number | null>(null);
  const [status, setStatus] = useState<string>();
  const [firstUndoChanges, setFirstUndoChanges] = useState<RecordChange[] | null>(null);
  const [showsDetails, setShowsDetails] = useState(entry !== null);
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const isDirty = form.formState.isDirty || editor.isDirty;
  const closeScreen = useCloseScreen();
  const closeAfterSave = useDiscardGuard(isDirty);
  useAnnouncement(status ?? (firstUndoChanges ? 'Diaper saved' : undefined));
  // In a sheet left open until the next change, a tap would correct this diaper instead of adding one.
  useCloseWhenIdle(isDirty ? null : savedAt);

  function saveDiaper(kind: DiaperKind, onSaved?: () => void): Promise<void> {
    return form.handleSubmit(async (details) => {
      const undoChanges = await editor.saveEntry(() => ({ ...details, kind }));
      if (undoChanges === null) {
        return;
      }
      playSuccessHaptic();
      form.reset(details);
      setFirstUndoChanges((changes) => changes ?? undoChanges);
      setSavedKind(kind);
      setSavedAt(clock.getNow());
      setIsChoosingTime(false);
      if (savedKind !== undefined && savedKind !== kind) {
        setStatus(`Changed to ${DIAPER_KIND_LABELS[kind]}`);
      }
      onSaved?.();
    })();
  }

  async function undoSaves(undoChanges: RecordChange[]): Promise<void> {
    if ((await saveChanges(undoChanges)) === null) {
      return;
    }
    if (entry === null) {
      onRestart();
    } else {
      closeAfterSave();
    }
  }

  return (
    <EditorSheet
      editor={editor}
      footer={
        <Row>
          {entry && <DeleteEntryButton entry={entry} onDeleted={closeAfterSave} />}
          {firstUndoChanges && (
            <Button label="Undo" variant="tinted" onPress={() => undoSaves(firstUndoChanges)} />
          )}
          {!savedKind && <Button grows label="Cancel" variant="tinted" onPress={closeScreen} />}
          {savedKind && isDirty && (
            <Button
              grows
              label="Save changes"
              onPress={() => saveDiaper(savedKind, closeAfterSave)}
            />
          )}
          {savedKind && !isDirty && (
            <Button
              grows
              label="Saved"
              accessibilityLabel="Saved. Close"
              icon={Check}
              onPress={closeScreen}
            />
          )}
        </Row>
      }
    >
      {isChoosingTime ? (
        <TimeChooser
          time={time}
          onChange={editor.setStartTime}
          onClose={() => setIsChoosingTime(false)}
        />
      ) : (
        <StickerBoard baby={editor.baby} date={date} diaperId={editor.id} status={status} />
      )}
      <KindButtons selectedKind={savedKind} onSelect={saveDiaper} />
      {showsDetails && (
        <>
          <FormField control={form.control} name="color">
            {(field) => (
              <StoolColorField {...field}>
                <StoolColorAdvice
                  color={field.value}
                  birthDate={editor.baby.payload.birthDate}
                  date={date}
                />
              </StoolColorField>
            )}
          </FormField>
          <FormField control={form.control} name="note">
            {(field) => <NoteField {...field} />}
          </FormField>
        </>
      )}
      {entry === null && (
        // A save replaces one button with another of the same size, so the kind buttons do not move.
        <Row justify="center">
          {!showsDetails && (
            <Column flex={1}>
              <Chip
                label="Color or note"
                accessibilityLabel="Add a color or note"
                icon={isCompact ? undefined : Pencil}
                onPress={() => setShowsDetails(true)}
              />
            </Column>
          )}
          <Column flex={1}>
            {savedKind ? (
              <Chip
                label="Add another"
                icon={isCompact ? undefined : Plus}
                onPress={() => (isDirty ? saveDiaper(savedKind, onRestart) : onRestart())}
              />
            ) : (
              <Chip
                label="It was earlier"
                icon={isCompact ? undefined : Clock}
                isSelected={isChoosingTime}
                onPress={() => setIsChoosingTime(!isChoosingTime)}
              />
            )}
          </Column>
        </Row>
      )}
    </EditorSheet>
  );
}

export function DiaperSheet(): ReactNode {
  const entry = useRouteRecord('diaper');
  const [formIndex, setFormIndex] = useState(0);
  return (
    entry !== undefined && (
      <DiaperForm key={formIndex} entry={entry} onRestart={() => setFormIndex(formIndex + 1)} />
    )
  );
}
