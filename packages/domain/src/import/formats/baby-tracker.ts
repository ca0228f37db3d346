import { getOppositeSide } from '../../feeding';
import type { BottleContent } from '../../records';
import { getCell, hasColumns, type Columns, type CsvRow, type CsvTable } from '../csv-table';
import {
  appendDetails,
  buildBottleDraft,
  buildDiaperDraft,
  buildFeedDraft,
  buildMedicineDraft,
  buildPumpDraft,
  buildSleepDraft,
  buildTemperatureDraft,
  parseSide,
} from '../entry-drafts';
import { readGrowthRow } from '../growth-row';
import { createUnsupportedTypeError, RowError } from '../import-errors';
import type { EntryDraft, ImportFormat } from '../import-format';
import { readDuration, readQuantity } from '../number-cells';

type DraftReader = (row: CsvRow, note: string, occurredAt: number) => EntryDraft;

/** The columns that do not tell which type of entry a file holds. */
const GENERIC_COLUMN_PATTERN = /^(?:baby|time|note|amount|duration)\b|^$/;
/** Finds the last type in a file name, since the child's name comes first. */
const FILE_TYPE_PATTERN = /.*(formula|expressed|pumped|pump|sleep)(?![a-z])/;

const BOTTLE_CONTENTS_BY_FILE_TYPE = new Map<string, BottleContent>([
  ['formula', 'formula'],
  ['expressed', 'breast_milk'],
  ['pumped', 'breast_milk'],
]);

function readFeed(row: CsvRow, note: string): EntryDraft {
  const startSide = parseSide(getCell(row, 'start side'));
  return buildFeedDraft({
    leftSeconds: readDuration(row, 'left duration', 'minutes'),
    rightSeconds: readDuration(row, 'right duration', 'minutes'),
    lastSide: startSide === null ? null : getOppositeSide(startSide),
    note,
  });
}

function readPumpSession(row: CsvRow, note: string, occurredAt: number): EntryDraft {
  const totalSeconds = readDuration(row, 'total duration', 'minutes') ?? 0;
  const leftSeconds = readDuration(row, 'left duration', 'minutes') ?? 0;
  const rightSeconds = readDuration(row, 'right duration', 'minutes') ?? 0;
  return buildPumpDraft({
    occurredAt,
    durationSeconds: totalSeconds || leftSeconds + rightSeconds,
    leftMl: readQuantity(row, 'left amount', 'volume'),
    rightMl: readQuantity(row, 'right amount', 'volume'),
    totalMl: readQuantity(row, 'total amount', 'volume') ?? readQuantity(row, 'amount', 'volume'),
    note,
  });
}

function readMedicine(row: CsvRow, note: string): EntryDraft {
  // The column that holds the dose's unit has no title.
  const dose = `${getCell(row, 'amount')} ${getCell(row, '')}`;
  const name = getCell(row, 'medication name') || getCell(row, 'medication');
  return buildMedicineDraft(name, dose, appendDetails(note, [getCell(row, 'description')]));
}

function createFailingReader(error: RowError): DraftReader {
  return () => {
    throw error;
  };
}

/** Returns the title of the first column that is specific to one type of entry. */
function findTypeTitle(columns: Columns): string | undefined {
  return [...columns].find(([name]) => !GENERIC_COLUMN_PATTERN.test(name))?.[1].title;
}

/** Supplements also have "Amount" and activities "Duration", but beside a column of their own. */
function selectBottleOrSleepReader(columns: Columns, fileType: string): DraftReader {
  const content = BOTTLE_CONTENTS_BY_FILE_TYPE.get(fileType);
  const typeTitle = findTypeTitle(columns);
  if (columns.has('amount') && content !== undefined) {
    return (row, note) => buildBottleDraft(readQuantity(row, 'amount', 'volume'), content, note);
  }
  if (columns.has('duration') && (fileType === 'sleep' || typeTitle === undefined)) {
    return (row, note) => buildSleepDraft(readDuration(row, 'duration', 'minutes'), note);
  }
  if (columns.has('amount') && typeTitle === undefined) {
    const reason =
      'Only the file’s name says what this amount is. Give the file its exported name, which ends in “formula.csv”, “expressed.csv” or “pump.csv”.';
    return createFailingReader(new RowError('incomplete', reason));
  }
  return createFailingReader(createUnsupportedTypeError(typeTitle ?? ''));
}

function selectDraftReader({ fileName, columns }: CsvTable): DraftReader {
  const fileType = FILE_TYPE_PATTERN.exec(fileName.toLowerCase())?.[1] ?? '';
  if (columns.has('total amount') || (fileType === 'pump' && !columns.has('baby'))) {
    return readPumpSession;
  }
  if (hasColumns(columns, ['left duration', 'right duration'])) {
    return readFeed;
  }
  if (columns.has('status')) {
    return (row, note) => buildDiaperDraft(getCell(row, 'status'), '', note);
  }
  if (columns.has('medication') || columns.has('medication name')) {
    return readMedicine;
  }
  if (columns.has('temperature')) {
    return (row, note) =>
      buildTemperatureDraft(readQuantity(row, 'temperature', 'temperature'), note);
  }
  return selectBottleOrSleepReader(columns, fileType);
}

function matchesHeader(columns: Columns): boolean {
  // The pump file of 2017 has no column but "Time", "Amount" and "Note".
  const hasOnlyAmount =
    hasColumns(columns, ['amount', 'note']) && findTypeTitle(columns) === undefined;
  return (
    columns.has('time') && (columns.has('baby') || columns.has('total amount') || hasOnlyAmount)
  );
}

const GROWTH_COLUMNS = {
  date: 'time',
  weight: 'weight',
  height: 'length',
  head: 'head size',
  note: 'note',
};

/** Baby Tracker by Nighp writes one file for each child and type. Its pump file names no child. */
export const BABY_TRACKER_FORMAT: ImportFormat = {
  appName: 'Baby Tracker',
  timeColumn: 'time',
  childColumn: 'baby',
  matchesHeader,
  createRowReader: (timeReader, table) => {
    if (table.columns.has('weight')) {
      return (row) => readGrowthRow(row, GROWTH_COLUMNS, timeReader);
    }
    const readDraft = selectDraftReader(table);
    return (row) => {
      const start = timeReader.readTime(getCell(row, 'time'));
      return { start, drafts: [readDraft(row, getCell(row, 'note'), start.occurredAt)] };
    };
  },
};
