import {
  buildEntriesCsv,
  getExportFileName,
  renderSummaryHtml,
  type DateRange,
  type EntriesCsvOptions,
  type EntryContent,
  type Summary,
} from '@baby-tracker/domain';

import type { Services } from '../../services/services';

export const EXPORT_DIRECTORY = 'exports';

export interface ExportContent extends EntriesCsvOptions {
  dateRange: DateRange;
  /** Exactly the selected entries, oldest first. */
  entries: EntryContent[];
  summary: Summary;
}

/** Each file gets its own directory, because an Android draft may still refer to an earlier one. */
function createFilePath(services: Services, content: ExportContent, extension: string): string {
  const fileName = getExportFileName(content.babyName, content.dateRange);
  return `${EXPORT_DIRECTORY}/${services.createId()}/${fileName}.${extension}`;
}

/** Resolves to the file's URI. */
export function writePdfFile(services: Services, content: ExportContent): Promise<string> {
  const path = createFilePath(services, content, 'pdf');
  return services.pdfPrinter.printToCache(path, renderSummaryHtml(content.summary));
}

/** Resolves to the file's URI. */
export function writeCsvFile(services: Services, content: ExportContent): Promise<string> {
  const path = createFilePath(services, content, 'csv');
  return services.files.writeText('cache', path, buildEntriesCsv(content.entries, content));
}
