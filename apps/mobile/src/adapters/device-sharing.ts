import { File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { MailComposer, PdfPrinter, ShareSheet } from '../services/sharing';

/** In points. Only iOS reads them: Android follows the page's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const deviceMailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeMail({ subject, body, attachmentUris }) {
    await composeAsync({ subject, body, attachments: attachmentUris });
  },
};

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

export const devicePdfPrinter: PdfPrinter = {
  async printToCache(cachePath, html) {
    // expo-print gives its file a random name, which the recipient would see.
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const destination = new File(Paths.cache, cachePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination);
    return destination.uri;
  },
};
