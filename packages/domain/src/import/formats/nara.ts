import { SEXES } from '../../records';
import { getUtcOffsetMs } from '../../time';
import { roundToDecimals } from '../../units';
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
  parseSide,
} from '../entry-drafts';
import { readGrowthRow } from '../growth-row';
import { createCellError, createUnsupportedTypeError, RowError } from '../import-errors';
import type { EntryDraft, ImportFormat, RowContent } from '../import-format';
import { readDuration, readQuantity } from '../number-cells';
import type { RowTime, TimeReader } from '../time-reader';

const START = 'start date/time';
const PROFILE_NAME = 'profile name';

/** A spreadsheet saves an epoch with six significant digits, as 1.79083E+12 or 1790830000000. */
const INTACT_EPOCH_PATTERN = /^\d{6}(?!0{7})\d{7}$/;
/** "Name, 3.75 (ML)". */
const MEDICATION_PATTERN = /^(.+), ([\d.,]+) \((.+)\)$/;

function readTimeZone(row: CsvRow): string | undefined {
  const timeZone = getCell(row, 'time zone');
  if (timeZone === '') {
    return undefined;
  }
  try {
    getUtcOffsetMs(0, timeZone);
  } catch {
    throw createCellError(timeZone, 'a time zone');
  }
  return timeZone;
}

function readStart(row: CsvRow, timeReader: TimeReader): RowTime {
  const epochText = getCell(row, 'start date/time (epoch)');
  if (!INTACT_EPOCH_PATTERN.test(epochText)) {
    return timeReader.readTime(getCell(row, START), readTimeZone(row));
  }
  const occurredAt = Number(epochText);
  return { occurredAt, sourceTime: occurredAt, isZoneAssumed: false };
}

/** Nara writes a negative duration when the end was set before the start. That reads as 0. */
function readElapsedSeconds(row: CsvRow, columnName: string): number {
  return getCell(row, columnName).startsWith('-')
    ? 0
    : (readDuration(row, columnName, 'seconds') ?? 0);
}

function readFeed(row: CsvRow, group: string, note: string): EntryDraft {
  return buildFeedDraft({
    leftSeconds: readDuration(row, `${group} left duration`, 'seconds'),
    rightSeconds: readDuration(row, `${group} right duration`, 'seconds'),
    lastSide: parseSide(getCell(row, `${group} end side`)),
    note,
  });
}

function readBottle(row: CsvRow, group: string, rowNote: string): EntryDraft {
  const breastMilkMl = readQuantity(row, `${group} breast milk volume`, 'volume') ?? 0;
  const formulaMl = readQuantity(row, `${group} formula volume`, 'volume') ?? 0;
  const note = appendDetails(rowNote, [getCell(row, `${group} formula name`)]);
  if (breastMilkMl > 0 && formulaMl > 0) {
    // Two entries would count one bottle as two feeds.
    const amounts = [`Breast milk ${breastMilkMl} ml`, `Formula ${formulaMl} ml`];
    return buildBottleDraft(
      roundToDecimals(breastMilkMl + formulaMl, 2),
      'other',
      appendDetails(note, amounts),
    );
  }
  if (breastMilkMl > 0) {
    return buildBottleDraft(breastMilkMl, 'breast_milk', note);
  }
  if (formulaMl > 0) {
    return buildBottleDraft(formulaMl, 'formula', note);
  }
  const content = parseBottleContent(getCell(row, `${group} type`));
  return buildBottleDraft(readQuantity(row, `${group} volume`, 'volume'), content, note);
}

/** Returns null instead of throwing when `readDraft` finds a required value missing. */
function readOptionalDraft(readDraft: () => EntryDraft): EntryDraft | null {
  try {
    return readDraft();
  } catch (error) {
    if (error instanceof RowError && error.skipCause === 'incomplete') {
      return null;
    }
    throw error;
  }
}

/** A half without its time or amount is named in the note of the other half. */
function readComboDrafts(row: CsvRow, note: string): EntryDraft[] {
  const group = '[combo feed]';
  const bottle = readOptionalDraft(() => readBottle(row, group, ''));
  if (bottle === null) {
    return [readFeed(row, group, appendDetails(note, ['With a bottle, amount not recorded']))];
  }
  const feed = readOptionalDraft(() => readFeed(row, group, note));
  if (feed === null) {
    return [readBottle(row, group, appendDetails(note, ['With a breastfeed, time not recorded']))];
  }
  return [feed, bottle];
}

function readMedicine(medication: string, note: string): EntryDraft {
  const [, name = medication, amount = '', unit = ''] = MEDICATION_PATTERN.exec(medication) ?? [];
  return buildMedicineDraft(name, `${amount} ${unit.toLowerCase()}`, note);
}

function readMedicalDrafts(row: CsvRow, note: string): EntryDraft[] {
  const medications = getCell(row, '[medical] medication').split('\n').filter(Boolean);
  const drafts = medications.map((medication) => readMedicine(medication, note));
  const celsius = readQuantity(row, '[medical] temperature', 'temperature');
  if (celsius !== null) {
    drafts.push(buildTemperatureDraft(celsius, note));
  }
  if (drafts.length === 0) {
    throw new RowError('incomplete', 'This medical entry has no medicine or temperature.');
  }
  return drafts;
}

function readDrafts(row: CsvRow, occurredAt: number): EntryDraft[] {
  const typeText = getCell(row, 'type');
  const note = getCell(row, 'note');
  switch (typeText.toLowerCase()) {
    case 'breastfeed':
      return [readFeed(row, '[breastfeed]', note)];
    case 'bottle feed':
      return [readBottle(row, '[bottle feed]', note)];
    case 'combo feed':
      return readComboDrafts(row, note);
    case 'pump':
      return [
        buildPumpDraft({
          occurredAt,
          durationSeconds: readElapsedSeconds(row, '[pump] duration'),
          leftMl: readQuantity(row, '[pump] left volume', 'volume'),
          rightMl: readQuantity(row, '[pump] right volume', 'volume'),
          totalMl: readQuantity(row, '[pump] total volume', 'volume'),
          note,
        }),
      ];
    case 'diaper': {
      const details = [getCell(row, '[diaper] detail'), getCell(row, '[diaper] dirty texture')];
      return [
        buildDiaperDraft(
          getCell(row, '[diaper] type'),
          getCell(row, '[diaper] dirty color'),
          appendDetails(note, details),
        ),
      ];
    }
    case 'sleep':
      return [buildSleepDraft(readElapsedSeconds(row, '[sleep] duration'), note)];
    case 'medical':
      return readMedicalDrafts(row, note);
    default:
      throw createUnsupportedTypeError(typeText);
  }
}

const GROWTH_COLUMNS = {
  date: START,
  weight: '[growth] weight',
  height: '[growth] height',
  head: '[growth] head size',
  note: 'note',
};

function readProfileRow(row: CsvRow, timeReader: TimeReader): RowContent {
  const birthDateText = getCell(row, '[profile] birth date');
  const sexText = getCell(row, '[profile] sex').toLowerCase();
  return {
    profile: {
      name: getCell(row, PROFILE_NAME) || null,
      birthDate: birthDateText === '' ? null : timeReader.readDate(birthDateText).date,
      sex: SEXES.find((sex) => sex === sexText) ?? null,
    },
  };
}

export const NARA_FORMAT: ImportFormat = {
  appName: 'Nara Baby',
  timeColumn: START,
  childColumn: PROFILE_NAME,
  matchesHeader: (columns) => hasColumns(columns, ['type', PROFILE_NAME, START]),
  createRowReader: (timeReader) => (row) => {
    switch (getCell(row, 'type').toLowerCase()) {
      case 'profile':
        return readProfileRow(row, timeReader);
      case 'growth':
        return readGrowthRow(row, GROWTH_COLUMNS, timeReader);
      default: {
        const start = readStart(row, timeReader);
        return { start, drafts: readDrafts(row, start.occurredAt) };
      }
    }
  },
};
