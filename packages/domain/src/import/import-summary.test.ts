import {
  buildHuckleberryFile,
  buildImportFile,
  IMPORT_OPTIONS,
  parseValidFiles,
} from '@baby-tracker/test/support/import-fixtures';
import { expect, test } from 'vitest';

import type { ImportFile } from './import-result';
import { summarizeImport } from './import-summary';

const FILE = buildHuckleberryFile(
  'Diaper,2027-01-06 23:30,,,,,Pee,',
  'Pump,2027-01-02 08:00,,,90ml,,,',
  'Diaper,2027-01-04 08:00,,,,,Poo,',
);

function summarizeFile(file: ImportFile) {
  return summarizeImport(parseValidFiles([file]), IMPORT_OPTIONS.timeZone);
}

test('summarizeImport counts entries by type', () => {
  expect(summarizeFile(FILE).countsByType).toEqual({ diaper: 2, pump_session: 1 });
});

test('summarizeImport spans the first to the last local date', () => {
  expect(summarizeFile(FILE).dateRange).toEqual({
    firstDate: '2027-01-02',
    lastDate: '2027-01-06',
  });
});

test('summarizeImport has no date range when every row is skipped', () => {
  expect(summarizeFile(buildHuckleberryFile('Bath,2027-01-06 18:00')).dateRange).toBeNull();
});

test('summarizeImport names the zone assumed for wall-clock times', () => {
  expect(summarizeFile(FILE).assumedTimeZone).toBe('America/New_York');
});

test('summarizeImport counts no pump session for the unnamed child', () => {
  expect(summarizeFile(FILE).children).toMatchObject([{ name: null, entryCount: 2 }]);
});

test('summarizeImport gives each child the birth date and sex of its own profile', () => {
  const file = buildImportFile([
    'Type,Profile Name,Start Date/time,[Diaper] Type,[Profile] Birth Date,[Profile] Sex',
    'Diaper,Mia,2027-01-04 08:00:00,Wet',
    'Diaper,Leo,2027-01-04 08:05:00,Wet',
    'Profile,Leo,,,2026-11-25,MALE',
  ]);

  expect(summarizeFile(file).children).toEqual([
    { name: 'Mia', entryCount: 1, birthDate: null, sex: null },
    { name: 'Leo', entryCount: 1, birthDate: '2026-11-25', sex: 'male' },
  ]);
});
