import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { runExpo } from '../../support/run-expo';

const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev', import.meta.url));
export const PREVIEW_DIRECTORY = join(DEV_DIRECTORY, 'build/preview');

/** Exports the browser preview. `REUSE_PREVIEW=1` skips this, for when only tests have changed. */
export default function exportPreview() {
  if (!process.env.REUSE_PREVIEW) {
    runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY]);
  }
}
