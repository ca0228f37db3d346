import { createDevStore } from '../dev-stores';
import { createFakeFiles } from '../fakes/fake-files';

export const browserFiles = createFakeFiles(createDevStore('documents', { textsByUri: {} }));
