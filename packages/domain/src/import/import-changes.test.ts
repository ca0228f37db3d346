import { randomUUID } from 'node:crypto';

import {
  buildBottle,
  buildFeed,
  buildGrowth,
  buildPumpSession,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import {
  buildHuckleberryFile,
  IMPORT_OPTIONS,
  parseValidFiles,
} from '@baby-tracker/test/support/import-fixtures';
import { validate as isUuid } from 'uuid';
import { expect, test } from 'vitest';

import { buildEntriesCsv } from '../export';
import { getRecordScope, type EntryContent } from '../records';
import { buildImportChanges, excludeDuplicates, type ImportChange } from './import-changes';
import type { ImportFile } from './import-result';

const ACCOUNT_ID = randomUUID();
const BABY = { ownerId: randomUUID(), id: '00000000-0000-4000-8000-0000000000b1' };
const BOTTLE_ROW = 'Feed,2027-01-05 08:00,,,Formula,Bottle,60ml,';
const DIAPER_ROW = 'Diaper,2027-01-06 09:00,,,,,Pee,';
const PUMP_ROW = 'Pump,2027-01-06 10:00,,,90ml,,,';
const BOTTLE_FILE = buildHuckleberryFile(BOTTLE_ROW);

function buildChanges(
  files: ImportFile[],
  { baby = BABY, timeZone = IMPORT_OPTIONS.timeZone } = {},
) {
  return buildImportChanges(parseValidFiles(files, { timeZone }).entries, {
    accountId: ACCOUNT_ID,
    babiesByChildName: new Map([
      [null, baby],
      ['Mia', baby],
    ]),
  });
}

function applyChanges(changes: ImportChange[]) {
  return changes.map(({ key, babyId, content }) => ({ ...content, id: key.id, babyId }));
}

function logEntry(content: EntryContent) {
  return { ...content, ...getRecordScope(content.type, BABY, ACCOUNT_ID), id: randomUUID() };
}

function exportEntries(entries: EntryContent[]): ImportFile {
  const csvText = buildEntriesCsv(entries, { babyName: 'Mia', units: 'imperial', timeZone: 'UTC' });
  return { fileName: 'export.csv', csvText };
}

test('buildImportChanges derives a valid UUID', () => {
  expect(buildChanges([BOTTLE_FILE])[0]?.key.id).toSatisfy(isUuid);
});

// A changed derivation would no longer recognize entries that were imported and then edited.
test('buildImportChanges derives the ID that earlier releases derived', () => {
  expect(buildChanges([BOTTLE_FILE])[0]?.key.id).toMatchInlineSnapshot(
    `"01a2e4dc-b800-8000-8000-0000f38abad8"`,
  );
});

test('buildImportChanges derives the same ID on phones in different time zones', () => {
  const [change] = buildChanges([BOTTLE_FILE], { timeZone: 'Asia/Tokyo' });

  expect(buildChanges([BOTTLE_FILE])).toMatchObject([{ key: change?.key }]);
});

test('buildImportChanges keeps equal rows of one file', () => {
  expect(buildChanges([buildHuckleberryFile(BOTTLE_ROW, BOTTLE_ROW)])).toHaveLength(2);
});

test('buildImportChanges merges equal rows of two files', () => {
  expect(buildChanges([BOTTLE_FILE, buildHuckleberryFile(DIAPER_ROW, BOTTLE_ROW)])).toHaveLength(2);
});

test('buildImportChanges puts a pump session in the log of the importing account', () => {
  expect(buildChanges([buildHuckleberryFile(PUMP_ROW)])).toMatchObject([
    { key: { ownerId: ACCOUNT_ID }, babyId: null },
  ]);
});

test('buildImportChanges leaves out a child that has no baby', () => {
  const { entries } = parseValidFiles([buildHuckleberryFile(BOTTLE_ROW, PUMP_ROW)]);

  const changes = buildImportChanges(entries, {
    accountId: ACCOUNT_ID,
    babiesByChildName: new Map(),
  });

  expect(changes).toMatchObject([{ content: { type: 'pump_session' } }]);
});

test('excludeDuplicates removes every row of a file that was imported before', () => {
  const existingEntries = applyChanges(buildChanges([BOTTLE_FILE]));

  expect(excludeDuplicates(buildChanges([BOTTLE_FILE]), existingEntries)).toEqual([]);
});

test('excludeDuplicates keeps only the new rows of an overlapping export', () => {
  const existingEntries = applyChanges(buildChanges([BOTTLE_FILE]));
  const changes = buildChanges([buildHuckleberryFile(DIAPER_ROW, BOTTLE_ROW)]);

  expect(excludeDuplicates(changes, existingEntries)).toMatchObject([
    { content: { type: 'diaper' } },
  ]);
});

test('excludeDuplicates keeps a second bottle that a later export adds in the same minute', () => {
  const existingEntries = applyChanges(buildChanges([BOTTLE_FILE]));
  const changes = buildChanges([
    buildHuckleberryFile(BOTTLE_ROW.replace('60ml', '20ml'), BOTTLE_ROW),
  ]);

  expect(excludeDuplicates(changes, existingEntries)).toMatchObject([
    { content: { payload: { amountMl: 20 } } },
  ]);
});

test('excludeDuplicates keeps a bottle of other content at the same time', () => {
  const existingEntries = applyChanges(buildChanges([BOTTLE_FILE]));
  const changes = buildChanges([
    buildHuckleberryFile(BOTTLE_ROW.replace('Formula', 'Breast Milk')),
  ]);

  expect(excludeDuplicates(changes, existingEntries)).toHaveLength(1);
});

test('excludeDuplicates keeps the same rows for another baby', () => {
  const existingEntries = applyChanges(buildChanges([BOTTLE_FILE]));
  const changes = buildChanges([BOTTLE_FILE], { baby: { ...BABY, id: randomUUID() } });

  expect(excludeDuplicates(changes, existingEntries)).toHaveLength(1);
});

test('excludeDuplicates recognizes an imported entry whose time and amount were edited', () => {
  const editedEntries = applyChanges(buildChanges([BOTTLE_FILE])).map((entry) => ({
    ...entry,
    ...buildBottle({ amountMl: 75 }),
  }));

  expect(excludeDuplicates(buildChanges([BOTTLE_FILE]), editedEntries)).toEqual([]);
});

test('excludeDuplicates recognizes a row whose amount was corrected in the other app', () => {
  const existingEntries = applyChanges(buildChanges([BOTTLE_FILE]));
  const changes = buildChanges([buildHuckleberryFile(BOTTLE_ROW.replace('60ml', '65ml'))]);

  expect(excludeDuplicates(changes, existingEntries)).toEqual([]);
});

test('excludeDuplicates removes every row of our own export of the same log', () => {
  const existingEntries = [
    buildFeed({ occurredAt: TEST_NOW + 789 }),
    buildBottle(),
    buildGrowth(),
    buildPumpSession({ source: 'device', deviceId: 'pump' }),
  ].map(logEntry);

  expect(
    excludeDuplicates(buildChanges([exportEntries(existingEntries)]), existingEntries),
  ).toEqual([]);
});

test('excludeDuplicates lets one existing entry account for only one of two equal rows', () => {
  const changes = buildChanges([exportEntries([buildBottle(), buildBottle()])]);

  expect(excludeDuplicates(changes, [logEntry(buildBottle())])).toHaveLength(1);
});

test('excludeDuplicates keeps the rows of an import that was undone', () => {
  const changes = buildChanges([BOTTLE_FILE]);
  const deletedEntries = applyChanges(changes).map((entry) => ({ ...entry, deletedAt: TEST_NOW }));

  expect(excludeDuplicates(changes, deletedEntries)).toEqual(changes);
});
