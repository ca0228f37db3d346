import type { EntryContent, Sex } from '../records';
import type { LocalDate } from '../time';

export interface ImportFile {
  fileName: string;
  csvText: string;
}

export type DateOrder = 'day_first' | 'month_first';

export interface ImportOptions {
  /** The zone of every time for which the file gives neither a zone nor an offset. */
  timeZone: string;
  /** Applies only to files whose own dates do not determine the order. */
  dateOrder?: DateOrder;
  /** Epoch milliseconds. If given, a row dated in the future is skipped. */
  now?: number;
}

export type ImportedEntry = EntryContent & {
  /** Null in a pump session, and where the file names no child. */
  childName: string | null;
  fileIndex: number;
  /** The start as the file states it. Unlike `occurredAt`, it is the same in every `timeZone`. */
  sourceTime: number;
};

export interface ChildProfile {
  name: string | null;
  birthDate: LocalDate | null;
  sex: Sex | null;
}

export type SkipCause =
  'unsupported_type' | 'over_limit' | 'incomplete' | 'dry_diaper' | 'unreadable';

export interface SkippedRow {
  fileName: string;
  /** The 1-based line of the file on which the row begins. */
  lineNumber: number;
  cause: SkipCause;
  /** A sentence for the parent. */
  reason: string;
}

export interface ParsedImport {
  status: 'success';
  entries: ImportedEntry[];
  skippedRows: SkippedRow[];
  childProfiles: ChildProfile[];
  /** The apps that wrote the files. */
  appNames: string[];
  /** Null if every time came with its own zone or offset. */
  assumedTimeZone: string | null;
}

export interface DateOrderQuestion {
  status: 'needs_date_order';
  /** A date as the file spells it, and what it means in each order. */
  dateText: string;
  datesByOrder: Record<DateOrder, LocalDate>;
}

export interface ImportRefusal {
  status: 'refused';
  cause: 'too_large' | 'not_text' | 'unknown_format' | 'damaged' | 'empty' | 'mixed_date_order';
  /** Names the cause and the remedy for the parent. */
  message: string;
}

export type ImportResult = ParsedImport | DateOrderQuestion | ImportRefusal;
