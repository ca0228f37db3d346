import type { Services } from '@baby-tracker/mobile/src/services/services';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeFiles } from './fake-files';

export const NORMAL_SHARING_CONDITIONS = {
  lacksMailAccount: false,
  failsToCompose: false,
  failsToShare: false,
  failsToPrint: false,
};
export type SharingConditions = typeof NORMAL_SHARING_CONDITIONS;

export interface Attachment {
  uri: string;
  fileName: string;
  /** For a PDF, the HTML that a phone would print. */
  text: string;
}

/** What the mail composer or the share sheet was last opened with. */
interface Outbox {
  mail: { subject: string; body: string; attachments: Attachment[] } | null;
  sharedFile: Attachment | null;
}

interface FakeSharing {
  conditions: StoreApi<SharingConditions>;
  outbox: StoreApi<Outbox>;
  services: Pick<Services, 'mailComposer' | 'pdfPrinter' | 'shareSheet'>;
}

export function createFakeSharing(
  files: FakeFiles,
  conditions = createStore(() => NORMAL_SHARING_CONDITIONS),
): FakeSharing {
  const outbox = createStore<Outbox>(() => ({ mail: null, sharedFile: null }));

  function readAttachment(uri: string): Attachment {
    const text = files.getTextByUri(uri);
    if (text === null) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return { uri, fileName: decodeURI(uri.slice(uri.lastIndexOf('/') + 1)), text };
  }

  function rejectIfSet(condition: keyof SharingConditions): Promise<void> {
    return conditions.getState()[condition]
      ? Promise.reject(new Error(`Simulated failure: ${condition} is set`))
      : Promise.resolve();
  }

  return {
    conditions,
    outbox,
    services: {
      mailComposer: {
        isAvailable: () => Promise.resolve(!conditions.getState().lacksMailAccount),
        async composeMail({ attachmentUris, ...draft }) {
          await rejectIfSet('lacksMailAccount');
          await rejectIfSet('failsToCompose');
          const mail = { ...draft, attachments: attachmentUris.map(readAttachment) };
          outbox.setState({ mail, sharedFile: null });
        },
      },
      shareSheet: {
        async shareFile(uri) {
          await rejectIfSet('failsToShare');
          outbox.setState({ mail: null, sharedFile: readAttachment(uri) });
        },
      },
      pdfPrinter: {
        async printToCache(cachePath, html) {
          await rejectIfSet('failsToPrint');
          return files.writeText('cache', cachePath, html);
        },
      },
    },
  };
}
