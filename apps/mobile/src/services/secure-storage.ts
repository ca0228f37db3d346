export interface SecureStorage {
  /** Resolves to null only for a missing key. It rejects before the phone's first unlock. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}
