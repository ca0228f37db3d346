import Papa from 'papaparse';

/** Returns each row's cells by their header. */
export function parseCsvRows(csvText: string): Record<string, string>[] {
  return Papa.parse(csvText, { header: true }).data;
}
