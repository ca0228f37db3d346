import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../services/document-picker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    // No type filter: Android's providers disagree on the MIME type of a CSV file.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const copy = new File(uri);
      return {
        fileName: name,
        // On Android the asset's own size can be null.
        byteCount: copy.size,
        readBytes: () => copy.bytes(),
        deleteCopy: () => copy.delete(),
      };
    });
  },
};
