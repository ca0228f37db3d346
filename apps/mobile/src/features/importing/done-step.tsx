import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SkippedRowsLink } from './skipped-rows';
import type { ImportDraft } from './use-import-flow';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Entrance } from '../../ui/feedback/entrance';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { useLocalValue } from '../account/use-local-value';
import { ACTIVE_BABY_ID, useBabies } from '../babies/babies-provider';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

interface DoneStepProps {
  draft: ImportDraft;
  entryCount: number;
  onUndo: PressHandler;
  onShowSkippedRows: () => void;
}

export function DoneStep({
  draft,
  entryCount,
  onUndo,
  onShowSkippedRows,
}: DoneStepProps): ReactNode {
  const { activeBaby } = useBabies();
  const [, setActiveBabyId] = useLocalValue(ACTIVE_BABY_ID);
  const message = `${formatEntryCount(entryCount, useFormatter())} added to your log.`;
  useAnnouncement(message);

  async function openTrends(): Promise<void> {
    const babyIds = draft.assignments.flatMap(({ babyKey }) => babyKey?.id ?? []);
    if (!babyIds.includes(activeBaby.id)) {
      await setActiveBabyId(babyIds[0] ?? activeBaby.id);
    }
    router.dismissTo('/trends');
  }

  return (
    <Screen
      header={<StackHeader title="Import" />}
      footer={
        <>
          {entryCount > 0 && <Button label="Undo import" variant="plain" onPress={onUndo} />}
          <Button label="See your trends" onPress={openTrends} />
        </>
      }
    >
      <EmptyState
        illustration={
          <Entrance>
            <StickerHalo name="star" tone="diaper" />
          </Entrance>
        }
        title="Your history is here"
        message={message}
      />
      <ListGroup>
        <SkippedRowsLink
          rowCount={draft.parsedImport.skippedRows.length}
          onPress={onShowSkippedRows}
        />
      </ListGroup>
    </Screen>
  );
}
