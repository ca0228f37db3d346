import { renderSummaryText } from '@baby-tracker/domain';
import { useState } from 'react';

import { writeCsvFile, writePdfFile, type ExportContent } from './export-files';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/feedback/overlays';
import { waitForRender } from '../../ui/wait-for-render';

const FILE_CHOICES = [
  { label: 'PDF summary', value: { mimeType: 'application/pdf', writeFile: writePdfFile } },
  { label: 'CSV of every entry', value: { mimeType: 'text/csv', writeFile: writeCsvFile } },
];

const FAILURE_MESSAGES = {
  files: 'The files couldn’t be made. Your phone may be out of space. Free some up and try again.',
  mail: 'Something went wrong with your mail app. Try again, or share another way.',
  sheet: 'Sharing didn’t open. Try again, or write an e-mail.',
};

/** `stage` is the step that runs, or the one that failed. */
interface ActionState {
  status: 'idle' | 'running' | 'failed';
  stage: keyof typeof FAILURE_MESSAGES;
}

interface ExportActions {
  isRunning: boolean;
  failureMessage: string | undefined;
  writeMail: () => Promise<void>;
  shareFile: () => Promise<void>;
}

export function useExportActions(content: ExportContent): ExportActions {
  const services = useServices();
  const { askChoice } = useOverlays();
  const [state, setState] = useState<ActionState>({ status: 'idle', stage: 'files' });

  function startStage(stage: ActionState['stage']): Promise<void> {
    setState({ status: 'running', stage });
    return waitForRender();
  }

  async function runAction(action: () => Promise<void>): Promise<void> {
    try {
      await action();
      setState(({ stage }) => ({ status: 'idle', stage }));
    } catch {
      setState(({ stage }) => ({ status: 'failed', stage }));
    }
  }

  /** The share sheet takes one file at a time. */
  async function openShareSheet(title: string, message: string): Promise<void> {
    const file = await askChoice({ title, message, choices: FILE_CHOICES, cancelLabel: 'Cancel' });
    if (file !== null) {
      await startStage('files');
      const uri = await file.writeFile(services, content);
      await startStage('sheet');
      await services.shareSheet.shareFile(uri, file.mimeType);
    }
  }

  async function openMailComposer(): Promise<void> {
    await startStage('mail');
    if (!(await services.mailComposer.isAvailable())) {
      return openShareSheet(
        'Mail isn’t set up on this phone',
        'Choose a file to send with another app.',
      );
    }
    await startStage('files');
    const attachmentUris = [
      await writePdfFile(services, content),
      await writeCsvFile(services, content),
    ];
    await startStage('mail');
    return services.mailComposer.composeMail({
      subject: `${content.babyName}’s log, ${content.summary.dateRangeText}`,
      body: renderSummaryText(content.summary),
      attachmentUris,
    });
  }

  return {
    isRunning: state.status === 'running',
    failureMessage: state.status === 'failed' ? FAILURE_MESSAGES[state.stage] : undefined,
    writeMail: () => runAction(openMailComposer),
    shareFile: () =>
      runAction(() => openShareSheet('Share another way', 'Choose a file to send, save or print.')),
  };
}
