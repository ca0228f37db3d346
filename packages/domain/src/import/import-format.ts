import type { EntryType, Payload } from '../records';
import type { Columns, CsvRow, CsvTable } from './csv-table';
import type { ChildProfile } from './import-result';
import type { RowTime, TimeReader } from './time-reader';

/** An entry without its start, before its payload is validated. */
export type EntryDraft = { [Type in EntryType]: { type: Type; payload: Payload<Type> } }[EntryType];

export type RowContent = { start: RowTime; drafts: EntryDraft[] } | { profile: ChildProfile };

/** Throws a `RowError` for a row that cannot be imported. */
type RowReader = (row: CsvRow) => RowContent;

export interface ImportFormat {
  appName: string;
  timeColumn: string;
  /** Null in a format that does not name the child. */
  childColumn: string | null;
  matchesHeader: (columns: Columns) => boolean;
  createRowReader: (timeReader: TimeReader, table: CsvTable) => RowReader;
}
