import type { Files, RootDirectory } from '@baby-tracker/mobile/src/services/files';
import { createStore, type StoreApi } from 'zustand/vanilla';

type DirectoryStore = StoreApi<{ textsByUri: Record<string, string> }>;

export interface FakeFiles extends Files {
  /** Returns null for a URI that `writeText` did not return, or whose file is deleted. */
  getTextByUri: (uri: string) => string | null;
}

function createDirectoryStore(): DirectoryStore {
  return createStore(() => ({ textsByUri: {} }));
}

function getUri(root: RootDirectory, path: string): string {
  return encodeURI(`file:///${root}/${path}`);
}

/** The cache is always in memory, because a long export would exceed the browser's storage quota. */
export function createFakeFiles(documents = createDirectoryStore()): FakeFiles {
  const stores = { documents, cache: createDirectoryStore() };

  function getTextByUri(uri: string): string | null {
    return documents.getState().textsByUri[uri] ?? stores.cache.getState().textsByUri[uri] ?? null;
  }

  return {
    getTextByUri,
    writeText(root, path, text) {
      const uri = getUri(root, path);
      stores[root].setState(({ textsByUri }) => ({ textsByUri: { ...textsByUri, [uri]: text } }));
      return Promise.resolve(uri);
    },
    readText: (root, path) => Promise.resolve(getTextByUri(getUri(root, path))),
    deleteDirectory(root, path) {
      const remainingFiles = Object.entries(stores[root].getState().textsByUri).filter(
        ([uri]) => !uri.startsWith(`${getUri(root, path)}/`),
      );
      stores[root].setState({ textsByUri: Object.fromEntries(remainingFiles) });
      return Promise.resolve();
    },
  };
}
