import { browserFiles } from './browser-files';
import { createDevStore, exposeDevControl } from '../dev-stores';
import {
  createFakeSharing,
  NORMAL_SHARING_CONDITIONS,
  type Attachment,
} from '../fakes/fake-sharing';

export const browserSharing = createFakeSharing(
  browserFiles,
  createDevStore('sharing', NORMAL_SHARING_CONDITIONS),
);
exposeDevControl('outbox', browserSharing.outbox);

export function isPdf({ fileName }: Attachment): boolean {
  return fileName.endsWith('.pdf');
}

/** A PDF downloads as the HTML that a phone prints. */
export function getDownloadName(attachment: Attachment): string {
  return attachment.fileName.replace(/\.pdf$/, '.html');
}

export function downloadAttachment(attachment: Attachment): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([attachment.text]));
  link.download = getDownloadName(attachment);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the browser's print dialog, which can save a PDF. */
export function printAttachment({ text }: Attachment): void {
  const printWindow = window.open(URL.createObjectURL(new Blob([text], { type: 'text/html' })));
  printWindow?.addEventListener('load', () => printWindow.print());
}
