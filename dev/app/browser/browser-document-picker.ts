import type {
  DocumentPicker,
  PickedDocument,
} from '@baby-tracker/mobile/src/services/document-picker';

function createPickedDocument(file: File): PickedDocument {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser reads the original, so there is no copy.
    deleteCopy: () => undefined,
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickDocuments: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', multiple: true, hidden: true });

      function finishPicking(): void {
        resolve(Array.from(input.files ?? [], createPickedDocument));
        input.remove();
      }

      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      document.body.append(input);
      input.click();
    }),
};
