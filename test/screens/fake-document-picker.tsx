import type { PickedDocument } from '@baby-tracker/mobile/src/services/document-picker';

/** Without `selectDocuments`, the picker acts as if it was cancelled. */
export function createFakeDocumentPicker() {
  let documents: PickedDocument[] = [];
  return {
    pickDocuments: async () => documents,
    selectDocuments(selectedDocuments: PickedDocument[]) {
      documents = selectedDocuments;
    },
  };
}
