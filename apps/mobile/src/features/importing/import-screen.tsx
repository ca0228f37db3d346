import { useState, type ReactNode } from 'react';

import { DateOrderStep } from './date-order-step';
import { DoneStep } from './done-step';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { RefusalStep } from './refusal-step';
import { SkippedRowList } from './skipped-rows';
import { StartStep } from './start-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactNode {
  const { step, pickFiles, parseFiles, showDraft, saveDraft, undoImport } = useImportFlow();
  const [showsSkippedRows, setShowsSkippedRows] = useState(false);

  if (showsSkippedRows && 'draft' in step) {
    return (
      <SkippedRowList
        rows={step.draft.parsedImport.skippedRows}
        onClose={() => setShowsSkippedRows(false)}
      />
    );
  }
  switch (step.name) {
    case 'start':
      return <StartStep onPickFiles={pickFiles} onUndo={undoImport} />;
    case 'progress':
      return <ProgressStep task={step.task} fraction={step.fraction} />;
    case 'date_order':
      return (
        <DateOrderStep
          question={step.question}
          onAnswer={(order) => parseFiles(step.files, order)}
        />
      );
    case 'refused':
      return <RefusalStep message={step.message} onPickFiles={pickFiles} />;
    case 'preview':
      return (
        <PreviewStep
          draft={step.draft}
          hasSaveFailed={step.hasSaveFailed}
          onChange={showDraft}
          onSave={(newBabies) => saveDraft(step.draft, newBabies)}
          onPickFiles={pickFiles}
          onShowSkippedRows={() => setShowsSkippedRows(true)}
        />
      );
    case 'done':
      return (
        <DoneStep
          draft={step.draft}
          entryCount={step.entryCount}
          onUndo={undoImport}
          onShowSkippedRows={() => setShowsSkippedRows(true)}
        />
      );
  }
}
