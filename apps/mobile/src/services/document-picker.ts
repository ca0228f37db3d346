export interface PickedDocument {
  fileName: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The original is untouched. */
  deleteCopy: () => void;
}

export interface DocumentPicker {
  /** Resolves to no documents if the picker is cancelled. */
  pickDocuments: () => Promise<PickedDocument[]>;
}
