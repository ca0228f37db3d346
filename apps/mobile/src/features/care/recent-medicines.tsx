import { joinDetails, type Entry } from '@baby-tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';

import { useLastDoseText } from './use-last-dose-text';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useWrites } from '../account/use-writes';
import { EditorSheet } from '../entries/editor-sheet';
import type { EntryEditor } from '../entries/use-entry-editor';

const MAX_ROW_COUNT = 6;

function LastDoseRow({ dose, onLog }: { dose: Entry<'medicine'>; onLog: PressHandler }): ReactNode {
  const title = joinDetails([dose.payload.name, dose.payload.dose]);
  return (
    <ListRow
      title={title}
      detail={useLastDoseText(dose)}
      trailing={
        <Button label="Log" accessibilityLabel={`Log ${title}`} size="minimum" onPress={onLog} />
      }
    />
  );
}

interface RecentMedicinesProps {
  editor: EntryEditor<'medicine'>;
  /** The last dose of each medicine, newest first. */
  lastDoses: Entry<'medicine'>[];
  onOpenForm: () => void;
}

/** Logs another dose of a recent medicine in one tap, for the editor's baby and time. */
export function RecentMedicines({
  editor,
  lastDoses,
  onOpenForm,
}: RecentMedicinesProps): ReactNode {
  const { offerUndo } = useWrites();
  const closeScreen = useCloseScreen();
  const isSavingRef = useRef(false);

  async function repeatDose({ payload: { name, dose } }: Entry<'medicine'>): Promise<void> {
    // The editor has one entry ID, so a tap on a second row while the sheet closes would overwrite it.
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const undoChanges = await editor.saveEntry(() => ({ name, dose, note: '' }));
    if (undoChanges === null) {
      isSavingRef.current = false;
      return;
    }
    offerUndo(`${name} saved`, undoChanges);
    closeScreen();
  }

  return (
    <EditorSheet
      editor={editor}
      footer={
        <Button
          label="Another medicine or dose"
          icon={Plus}
          variant="tinted"
          onPress={onOpenForm}
        />
      }
    >
      <ListGroup>
        {lastDoses.slice(0, MAX_ROW_COUNT).map((dose) => (
          <LastDoseRow key={dose.id} dose={dose} onLog={() => repeatDose(dose)} />
        ))}
      </ListGroup>
    </EditorSheet>
  );
}
