import { Directory, File, Paths } from 'expo-file-system';

import type { Files, RootDirectory } from '../services/files';

function getRootDirectory(root: RootDirectory): Directory {
  return root === 'documents' ? Paths.document : Paths.cache;
}

// expo-file-system writes and deletes synchronously. A promise executor turns what it throws into
// a rejection.
export const deviceFiles: Files = {
  writeText: (root, path, text) =>
    new Promise((resolve) => {
      const file = new File(getRootDirectory(root), path);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      resolve(file.uri);
    }),
  async readText(root, path) {
    const file = new File(getRootDirectory(root), path);
    return file.exists ? await file.text() : null;
  },
  deleteDirectory: (root, path) =>
    new Promise((resolve) => {
      const directory = new Directory(getRootDirectory(root), path);
      if (directory.exists) {
        directory.delete();
      }
      resolve();
    }),
};
