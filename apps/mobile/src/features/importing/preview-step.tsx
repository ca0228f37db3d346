import {
  buildImportTarget,
  listNewBabies,
  type ChildAssignment,
  type NewBaby,
} from '@baby-tracker/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import { useId, useState, type ReactNode } from 'react';

import { ChildSection } from './child-section';
import { ImportOverview } from './import-overview';
import { planImport } from './plan-import';
import { SkippedRowsLink } from './skipped-rows';
import type { ImportDraft } from './use-import-flow';
import { useToday } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { Notice } from '../../ui/feedback/notice';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { waitForRender } from '../../ui/wait-for-render';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

const SAVE_FAILURE_MESSAGE =
  'Nothing was imported. Your phone may be out of space. Free some up and try again.';

function usePlanCounts({
  parsedImport,
  assignments,
}: ImportDraft): { newCount: number; duplicateCount: number } | undefined {
  const { store } = useAccount();
  // Other files mount another preview, so its ID stands for the entries in the query's key.
  const previewId = useId();
  const babyIds = assignments.map(({ babyKey }) => babyKey?.id);
  return useLocalQuery(['import-plan', previewId, babyIds], async () => {
    const target = buildImportTarget(assignments, store.accountId);
    const source = { entries: parsedImport.entries, target };
    const { newChanges, duplicateCount } = await planImport(store.reader, source, waitForRender);
    return { newCount: newChanges.length, duplicateCount };
  });
}

interface PreviewStepProps {
  draft: ImportDraft;
  hasSaveFailed: boolean;
  onChange: (draft: ImportDraft) => void;
  onSave: (newBabies: NewBaby[]) => Promise<void>;
  onPickFiles: PressHandler;
  onShowSkippedRows: () => void;
}

export function PreviewStep({
  draft,
  hasSaveFailed,
  onChange,
  onSave,
  onPickFiles,
  onShowSkippedRows,
}: PreviewStepProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const counts = usePlanCounts(draft);
  const [showsErrors, setShowsErrors] = useState(false);
  const { assumedTimeZone, skippedRows } = draft.parsedImport;

  function changeAssignment(changedAssignment: ChildAssignment): void {
    const assignments = draft.assignments.map((assignment) =>
      assignment.child === changedAssignment.child ? changedAssignment : assignment,
    );
    onChange({ ...draft, assignments });
  }

  async function submitDraft(): Promise<void> {
    const newBabies = listNewBabies(draft.assignments, today);
    if (newBabies === null) {
      setShowsErrors(true);
    } else {
      await onSave(newBabies);
    }
  }

  const footer =
    counts?.newCount === 0 ? (
      <>
        <Text variant="caption" color="textMuted" align="center">
          There is nothing new to import.
        </Text>
        <Button label="Choose other files" icon={FolderOpen} onPress={onPickFiles} />
      </>
    ) : (
      <>
        {hasSaveFailed && <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />}
        <Button
          label={
            counts ? `Import ${formatEntryCount(counts.newCount, formatter)}` : 'Checking your log'
          }
          isLoading={counts === undefined}
          onPress={submitDraft}
        />
      </>
    );

  return (
    <Screen header={<StackHeader title="Import" />} footer={footer}>
      <ImportOverview {...draft} />
      {draft.assignments.map((assignment) => (
        <ChildSection
          key={assignment.newBaby.key.id}
          assignment={assignment}
          showsErrors={showsErrors}
          onChange={changeAssignment}
        />
      ))}
      <ListGroup>
        {counts !== undefined && counts.duplicateCount > 0 && (
          <ListRow
            icon={CheckCheck}
            tone="diaper"
            title={`${formatEntryCount(counts.duplicateCount, formatter)} already here`}
            detail="Nothing is added twice"
          />
        )}
        <SkippedRowsLink rowCount={skippedRows.length} onPress={onShowSkippedRows} />
        {assumedTimeZone !== null && (
          <ListRow
            icon={Globe}
            tone="sleep"
            title={`${assumedTimeZone.replaceAll('_', ' ')} time`}
            detail="Assumed, as the file names no zone"
          />
        )}
      </ListGroup>
    </Screen>
  );
}
