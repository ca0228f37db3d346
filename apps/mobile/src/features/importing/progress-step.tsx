import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import type { ImportTask } from './use-import-flow';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useOverlays } from '../../ui/feedback/overlays';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';

const TITLES: Record<ImportTask, string> = {
  reading: 'Reading your export',
  saving: 'Adding your entries',
  undoing: 'Undoing the import',
};

export function ProgressStep({
  task,
  fraction,
}: {
  task: ImportTask;
  fraction: number;
}): ReactNode {
  const { showToast } = useOverlays();
  useAnnouncement(TITLES[task]);
  // Other screens could neither read nor write until the transaction ends.
  usePreventRemove(task !== 'reading', () => showToast({ message: 'One moment, nearly there' }));
  return (
    <Screen header={<StackHeader title="Import" />}>
      <EmptyState
        illustration={<StickerHalo name="whale" tone="sleep" />}
        title={TITLES[task]}
        message="Keep the app open for a moment."
      >
        <ProgressBar label={TITLES[task]} fraction={fraction} tone="sleep" />
      </EmptyState>
    </Screen>
  );
}
