import { File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { MailComposer, PdfPrinter, ShareSheet } from '../services/sharing';

const MARGIN_PT = 36;

/** Each platform gets the margins in one form, so that they cannot be applied twice. */
function buildPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      html,
      margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
    };
  }
  // Without `textZoom`, Android scales the document's text by the system font size.
  return { html: `${html}<style>@page { margin: ${MARGIN_PT}pt; }</style>`, textZoom: 100 };
}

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
    const { uri } = await printToFileAsync(buildPrintOptions(html));
    const destination = new File(Paths.cache, cachePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
