import { useEffect } from 'react';

import { EXPORT_DIRECTORY } from './export-files';
import { useServices } from '../../services/services';

/**
 * Deletes the exports of earlier launches. They cannot be deleted after sharing, because Android
 * hands the other app a reference that it reads later.
 */
export function useExportCleanup(): void {
  const { files } = useServices();
  useEffect(() => {
    // The next launch retries a failed deletion.
    files.deleteDirectory('cache', EXPORT_DIRECTORY).catch(() => undefined);
  }, [files]);
}
