import { buildDeleteChange, type Baby } from '@baby-tracker/domain';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useBabies } from './babies-provider';
import { BabyFields } from './baby-fields';
import { useBabyForm } from './use-baby-form';
import { listBabyRecordKeys } from '../../database/record-queries';
import { Button } from '../../ui/controls/button';
import { useOverlays } from '../../ui/feedback/overlays';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { useAccount } from '../account/use-account';
import { useWrites } from '../account/use-writes';

function DeleteBabyButton({ baby, onDeleted }: { baby: Baby; onDeleted: () => void }): ReactNode {
  const { askConfirmation } = useOverlays();
  const { runWrite } = useWrites();
  const { name } = baby.payload;

  async function deleteBaby(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}’s log?`,
      message: `Every entry for ${name} will be removed from all phones. Your pumping sessions stay.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) {
      return;
    }
    const result = await runWrite(async (writer) => {
      const keys = await listBabyRecordKeys(writer.transaction, baby);
      return writer.applyChanges(keys.map(buildDeleteChange));
    });
    if (result !== null) {
      onDeleted();
    }
  }

  return (
    <Button
      label="Delete this baby’s log"
      icon={Trash}
      variant="plain"
      tone="danger"
      onPress={deleteBaby}
    />
  );
}

/** Edits the baby with the `id` parameter, or adds one without it. */
export function BabyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { profile } = useAccount();
  const baby = useBabies().babies.find((candidate) => candidate.id === id);
  const { form, saveBaby } = useBabyForm(baby);
  const closeAfterSave = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (payload) => {
    if (await saveBaby(payload)) {
      closeAfterSave();
    }
  });

  return (
    <Screen
      header={<StackHeader title={baby ? 'Edit baby' : 'Add a baby'} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <BabyFields form={form} />
      {baby?.ownerId === profile.id && <DeleteBabyButton baby={baby} onDeleted={closeAfterSave} />}
    </Screen>
  );
}
