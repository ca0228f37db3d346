/** A draft has no recipient: the parent types one in the composer. */
export interface MailDraft {
  subject: string;
  body: string;
  attachmentUris: string[];
}

export interface MailComposer {
  /** iOS checks for a mail account. Android only checks for a mail app. */
  isAvailable: () => Promise<boolean>;
  /** Resolves when the composer closes. It has no result, because Android always reports "sent". */
  composeMail: (draft: MailDraft) => Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the file was shared. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export interface PdfPrinter {
  /** Prints `html` to a new file at `cachePath`, and resolves to its URI. */
  printToCache: (cachePath: string, html: string) => Promise<string>;
}
