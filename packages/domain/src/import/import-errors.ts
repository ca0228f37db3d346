import type { DateOrderQuestion, ImportRefusal, SkipCause } from './import-result';

// Neither error leaves this directory: `parseImportFiles` converts each to a part of its result.

/** Ends the reading of one row. `message` becomes the reason that the parent sees. */
export class RowError extends Error {
  readonly skipCause: SkipCause;

  constructor(skipCause: SkipCause, reason: string) {
    super(reason);
    this.skipCause = skipCause;
  }
}

/** Ends the whole import with `result`. */
export class ImportAbortError extends Error {
  readonly result: ImportRefusal | DateOrderQuestion;

  constructor(result: ImportRefusal | DateOrderQuestion) {
    super(`Import aborted with status ${result.status}`);
    this.result = result;
  }
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

/** `noun` is what the cell should hold, as in "the amount". */
export function createCellError(text: string, noun: string): RowError {
  return text === ''
    ? new RowError('incomplete', `This row is missing ${noun}.`)
    : new RowError('unreadable', `${quoteCell(text)} can’t be read as ${noun}.`);
}

export function createUnsupportedTypeError(typeText: string): RowError {
  return typeText === ''
    ? createCellError(typeText, 'the type of entry')
    : new RowError('unsupported_type', `${quoteCell(typeText)} entries can’t be imported.`);
}

export function buildRefusal(cause: ImportRefusal['cause'], message: string): ImportRefusal {
  return { status: 'refused', cause, message };
}
