import {
  buildImportTarget,
  listNewBabies,
  type ChildAssignment,
  type NewBaby,
} from '@baby-tracker/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Globe from 'lucide-react-native/icons/globe';
import { useId, useState, type ReactNode } from 'react';

import { ChildSection } from './child-section';
import { ImportOverview } from './import-overview';
import { planImport } from './plan-import';
import { PreviewFooter } from './preview-footer';
import { SkippedRowsLink } from './skipped-rows';
import type { ImportDraft } from './use-import-flow';
import { useToday } from '../../services/use-clock';
import type { PressHandler } from '../../ui/controls/touchable';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { waitForRender } from '../../ui/wait-for-render';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

/** Returns undefined until the counts are those of the current `assignments`. */
function usePlanCounts({
  parsedImport,
  assignments,
}: ImportDraft): { newCount: number; duplicateCount: number } | undefined {
  const { store } = useAccount();
  // Other files mount another preview, so its ID stands for the entries in the query's key.
  const previewId = useId();
  const targetKey = assignments.map(({ babyKey }) => babyKey?.id).join();
  const counts = useLocalQuery(['import-plan', previewId, targetKey], async () => {
    const target = buildImportTarget(assignments, store.accountId);
    const source = { entries: parsedImport.entries, target };
    const { newChanges, duplicateCount } = await planImport(store.reader, source, waitForRender);
    return { targetKey, newCount: newChanges.length, duplicateCount };
  });
  return counts?.targetKey === targetKey ? counts : undefined;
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

  const footer = (
    <PreviewFooter
      needsBaby={draft.assignments.some(({ babyKey }) => babyKey === undefined)}
      newCount={counts?.newCount}
      hasSaveFailed={hasSaveFailed}
      onImport={submitDraft}
      onPickFiles={onPickFiles}
    />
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
