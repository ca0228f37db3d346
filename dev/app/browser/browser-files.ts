import { createDevStore } from '../dev-stores';
import { createFakeFiles, type FakeFiles } from '../fakes/fake-files';

export const browserFiles = createFakeFiles(
  createDevStore('documents', { textsByUri: {} }),
);
