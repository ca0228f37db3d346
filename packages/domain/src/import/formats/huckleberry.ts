import { getElapsedSeconds } from '../../time';
import { getCell, hasColumns, type CsvRow } from '../csv-table';
import {
  appendDetails,
  buildBottleDraft,
  buildDiaperDraft,
  buildFeedDraft,
  buildMedicineDraft,
  buildPumpDraft,
  buildSleepDraft,
  buildTemperatureDraft,
  parseBottleContent,
} from '../entry-drafts';
import { readGrowthRow } from '../growth-row';
import { createCellError, createUnsupportedTypeError } from '../import-errors';
import type { EntryDraft, ImportFormat } from '../import-format';
import { readQuantity } from '../number-cells';
import type { TimeReader } from '../time-reader';

// What these three columns and "Duration" hold depends on the row's type.
const START_CONDITION = 'start condition';
const START_LOCATION = 'start location';
const END_CONDITION = 'end condition';

const HOURS_AND_MINUTES_PATTERN = /^(\d+):([0-5]\d)(?::00)?\s*[lr]?$/i;
const UNUSED_SIDE_PATTERN = /^null [lr]$/i;
const DIAPER_SIZE_PATTERN = /[,:].*/;
const MAX_ROUNDING_SECONDS = 60;

/** Returns the seconds of "00:34" or "00:14R", or null for any other text. */
function parseHoursAndMinutes(text: string): number | null {
  const match = HOURS_AND_MINUTES_PATTERN.exec(text);
  return match === null ? null : Number(match[1]) * 3600 + Number(match[2]) * 60;
}

/** Returns seconds, and 0 for an empty cell or an unused side. */
function readHoursAndMinutes(row: CsvRow, columnName: string): number {
  const text = getCell(row, columnName);
  if (text === '' || UNUSED_SIDE_PATTERN.test(text)) {
    return 0;
  }
  const seconds = parseHoursAndMinutes(text);
  if (seconds === null) {
    throw createCellError(text, 'hours and minutes');
  }
  return seconds;
}

/**
 * Prefers the time from "Start" to "End", since "Duration" is rounded down. Those two have no UTC
 * offset, so "Duration" decides where a clock change makes them disagree by more than that rounding.
 */
function readElapsedSeconds(row: CsvRow, occurredAt: number, timeReader: TimeReader): number {
  const endText = getCell(row, 'end');
  const endedAt = endText === '' ? occurredAt : timeReader.readTime(endText).occurredAt;
  const elapsedSeconds = getElapsedSeconds(occurredAt, endedAt);
  const statedSeconds = parseHoursAndMinutes(getCell(row, 'duration')) ?? elapsedSeconds;
  return elapsedSeconds > 0 && Math.abs(elapsedSeconds - statedSeconds) <= MAX_ROUNDING_SECONDS
    ? elapsedSeconds
    : readHoursAndMinutes(row, 'duration');
}

function readFeed(row: CsvRow, note: string): EntryDraft {
  const method = getCell(row, START_LOCATION);
  switch (method.toLowerCase()) {
    case 'breast':
      return buildFeedDraft({
        leftSeconds: readHoursAndMinutes(row, END_CONDITION),
        rightSeconds: readHoursAndMinutes(row, START_CONDITION),
        lastSide: null,
        note,
      });
    case 'bottle': {
      const amountMl = readQuantity(row, END_CONDITION, 'volume');
      const contentText = getCell(row, START_CONDITION);
      const content = parseBottleContent(contentText);
      return buildBottleDraft(
        amountMl,
        content,
        content === 'other' ? appendDetails(note, [contentText]) : note,
      );
    }
    default:
      throw createCellError(method, 'the kind of feed');
  }
}

function readPumpSession(row: CsvRow, occurredAt: number, timeReader: TimeReader): EntryDraft {
  const firstMl = readQuantity(row, START_CONDITION, 'volume');
  const rightMl = readQuantity(row, END_CONDITION, 'volume');
  return buildPumpDraft({
    occurredAt,
    durationSeconds: readElapsedSeconds(row, occurredAt, timeReader),
    // An unused side is written as 0, so a single amount is a total.
    leftMl: rightMl === null ? null : firstMl,
    rightMl,
    totalMl: firstMl,
    note: getCell(row, 'notes'),
  });
}

function readDiaper(row: CsvRow, note: string): EntryDraft {
  const contents = getCell(row, END_CONDITION);
  const kindText = contents.replace(DIAPER_SIZE_PATTERN, '');
  const details = [
    kindText === contents ? '' : contents,
    getCell(row, START_CONDITION),
    getCell(row, START_LOCATION),
  ];
  return buildDiaperDraft(kindText, getCell(row, 'duration'), appendDetails(note, details));
}

function readDraft(row: CsvRow, occurredAt: number, timeReader: TimeReader): EntryDraft {
  const typeText = getCell(row, 'type');
  const note = getCell(row, 'notes');
  switch (typeText.toLowerCase()) {
    case 'feed':
      return readFeed(row, note);
    case 'pump':
      return readPumpSession(row, occurredAt, timeReader);
    case 'diaper':
      return readDiaper(row, note);
    case 'sleep': {
      const details = [START_CONDITION, START_LOCATION, END_CONDITION].map((name) =>
        getCell(row, name),
      );
      return buildSleepDraft(
        readElapsedSeconds(row, occurredAt, timeReader),
        appendDetails(note, details),
      );
    }
    case 'meds':
      return buildMedicineDraft(getCell(row, START_LOCATION), getCell(row, START_CONDITION), note);
    case 'temp':
      return buildTemperatureDraft(readQuantity(row, START_CONDITION, 'temperature'), note);
    case 'solids':
      return {
        type: 'solids',
        payload: {
          food: getCell(row, START_CONDITION),
          note: appendDetails(note, [getCell(row, END_CONDITION)]),
        },
      };
    default:
      throw createUnsupportedTypeError(typeText);
  }
}

const GROWTH_COLUMNS = {
  date: 'start',
  weight: START_CONDITION,
  height: START_LOCATION,
  head: END_CONDITION,
  note: 'notes',
};

export const HUCKLEBERRY_FORMAT: ImportFormat = {
  appName: 'Huckleberry',
  timeColumn: 'start',
  childColumn: null,
  matchesHeader: (columns) =>
    hasColumns(columns, [
      'type',
      'start',
      'end',
      'duration',
      START_CONDITION,
      START_LOCATION,
      END_CONDITION,
    ]),
  createRowReader: (timeReader) => (row) => {
    if (getCell(row, 'type').toLowerCase() === 'growth') {
      return readGrowthRow(row, GROWTH_COLUMNS, timeReader);
    }
    const start = timeReader.readTime(getCell(row, 'start'));
    return { start, drafts: [readDraft(row, start.occurredAt, timeReader)] };
  },
};
