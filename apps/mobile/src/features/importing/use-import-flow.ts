import {
  buildImportTarget,
  parseImportFilesInSteps,
  runSteps,
  suggestAssignment,
  summarizeImport,
  type ChildAssignment,
  type DateOrder,
  type DateOrderQuestion,
  type ImportFile,
  type ImportSummary,
  type NewBaby,
  type ParsedImport,
  type ProgressListener,
} from '@baby-tracker/domain';
import { useState } from 'react';

import { readDocuments } from './read-documents';
import { saveImport, undoLastImport } from './save-import';
import { hasSeveralUnnamedFiles, UNNAMED_FILES_MESSAGE } from './unnamed-files';
import { useServices } from '../../services/services';
import { useRegionSettings } from '../../services/use-clock';
import { useOverlays } from '../../ui/feedback/overlays';
import { playSuccessHaptic } from '../../ui/haptics';
import { waitForRender } from '../../ui/wait-for-render';
import { useAccount } from '../account/use-account';
import { useBabies } from '../babies/babies-provider';

const READ_FAILURE_MESSAGE =
  'The file couldn’t be opened. If it is in a cloud drive, download it to your phone and try again.';
const UNDO_FAILURE_MESSAGE =
  'The import wasn’t undone. Your phone may be out of space. Free some up and try again.';

export type ImportTask = 'reading' | 'saving' | 'undoing';

export interface ImportDraft {
  parsedImport: ParsedImport;
  summary: ImportSummary;
  assignments: ChildAssignment[];
}

type ImportStep =
  | { name: 'start' }
  | { name: 'progress'; task: ImportTask; fraction: number }
  | { name: 'date_order'; question: DateOrderQuestion; files: ImportFile[] }
  | { name: 'refused'; message: string }
  | { name: 'preview'; draft: ImportDraft; hasSaveFailed: boolean }
  | { name: 'done'; draft: ImportDraft; entryCount: number };

interface ImportFlow {
  step: ImportStep;
  pickFiles: () => Promise<void>;
  parseFiles: (files: ImportFile[], dateOrder?: DateOrder) => Promise<void>;
  showDraft: (draft: ImportDraft) => void;
  saveDraft: (draft: ImportDraft, newBabies: NewBaby[]) => Promise<void>;
  undoImport: () => Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const { clock, createId, documentPicker } = useServices();
  const { store } = useAccount();
  const { timeZone } = useRegionSettings();
  const { askConfirmation, showToast } = useOverlays();
  const assignmentContext = { ...useBabies(), accountId: store.accountId, createId };
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  function startTask(task: ImportTask): ProgressListener {
    setStep({ name: 'progress', task, fraction: 0 });
    return (fraction) => {
      setStep({ name: 'progress', task, fraction });
      return waitForRender();
    };
  }

  function showDraft(draft: ImportDraft): void {
    setStep({ name: 'preview', draft, hasSaveFailed: false });
  }

  async function parseFiles(files: ImportFile[], dateOrder?: DateOrder): Promise<void> {
    const steps = parseImportFilesInSteps(files, { timeZone, dateOrder, now: clock.getNow() });
    const result = await runSteps(steps, startTask('reading'));
    if (result.status === 'refused') {
      setStep({ name: 'refused', message: result.message });
    } else if (result.status === 'needs_date_order') {
      setStep({ name: 'date_order', question: result, files });
    } else if (hasSeveralUnnamedFiles(result.entries)) {
      setStep({ name: 'refused', message: UNNAMED_FILES_MESSAGE });
    } else {
      const summary = summarizeImport(result, timeZone);
      const assignments = summary.children.map((child) =>
        suggestAssignment(child, assignmentContext),
      );
      showDraft({ parsedImport: result, summary, assignments });
    }
  }

  async function pickFiles(): Promise<void> {
    try {
      const documents = await documentPicker.pickDocuments();
      if (documents.length === 0) {
        return;
      }
      startTask('reading');
      const result = await readDocuments(documents);
      if (result.status === 'refused') {
        setStep({ name: 'refused', message: result.message });
      } else {
        await parseFiles(result.files);
      }
    } catch {
      setStep({ name: 'refused', message: READ_FAILURE_MESSAGE });
    }
  }

  async function saveDraft(draft: ImportDraft, newBabies: NewBaby[]): Promise<void> {
    const target = buildImportTarget(draft.assignments, store.accountId);
    const request = { entries: draft.parsedImport.entries, target, newBabies };
    try {
      const entryCount = await saveImport(store, request, startTask('saving'));
      playSuccessHaptic();
      setStep({ name: 'done', draft, entryCount });
    } catch {
      setStep({ name: 'preview', draft, hasSaveFailed: true });
    }
  }

  async function undoImport(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Undo this import?',
      message:
        'The entries it added are removed, even if you’ve edited them. Everything else stays.',
      confirmLabel: 'Remove them',
      cancelLabel: 'Keep them',
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await undoLastImport(store, startTask('undoing'));
      setStep({ name: 'start' });
      showToast({ message: 'Import undone' });
    } catch {
      setStep(step);
      showToast({ message: UNDO_FAILURE_MESSAGE, isError: true });
    }
  }

  return { step, pickFiles, parseFiles, showDraft, saveDraft, undoImport };
}
