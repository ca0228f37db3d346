/** The system can empty "cache" while the app is not running. */
export type RootDirectory = 'documents' | 'cache';

/** UTF-8 text files. Each `path` is relative to `root`, with "/" between its segments. */
export interface Files {
  /** Replaces the file, creates its missing parent directories, and resolves to its URI. */
  writeText: (root: RootDirectory, path: string, text: string) => Promise<string>;
  /** Resolves to null for a missing file. */
  readText: (root: RootDirectory, path: string) => Promise<string | null>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory: (root: RootDirectory, path: string) => Promise<void>;
}
