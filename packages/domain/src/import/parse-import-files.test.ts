import {
  buildHuckleberryFile,
  buildImportFile,
  HUCKLEBERRY_HEADER,
  IMPORT_OPTIONS,
  parseValidFiles,
} from '@baby-tracker/test/support/import-fixtures';
import { expect, test } from 'vitest';

import { parseImportFiles, parseImportFilesInSteps } from './parse-import-files';
import { MAX_IMPORT_BYTES } from './size-limit';

const BOTTLE_ROW = 'Feed,2027-01-15 14:05,,,Formula,Bottle,2.5oz,';
const CSV_TEXT = `${HUCKLEBERRY_HEADER}\n${BOTTLE_ROW}\n`;

test.each([
  ['semicolons and decimal commas', CSV_TEXT.replaceAll(',', ';').replace('.', ',')],
  ['tabs', CSV_TEXT.replaceAll(',', '\t')],
  ['uppercase letters', CSV_TEXT.toUpperCase()],
  ['spaces around cells', CSV_TEXT.replaceAll(',', ' , ')],
  ['CRLF line ends', CSV_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', CSV_TEXT.replaceAll('\n', '\r')],
  ['a byte order mark', `\uFEFF${CSV_TEXT}`],
  ['empty rows', CSV_TEXT.replaceAll('\n', '\n\n,,,,,,,\n')],
  ['a title above the header', `Feeds; January\n\n${CSV_TEXT}`],
  ['a repeated header', CSV_TEXT + HUCKLEBERRY_HEADER],
])('parseImportFiles gives the same result for a file with %s', (_, csvText) => {
  const expectedResult = parseValidFiles([buildHuckleberryFile(BOTTLE_ROW)]);

  expect(parseValidFiles([buildImportFile([csvText])])).toEqual(expectedResult);
});

test('parseImportFiles counts titles, blank lines and line breaks in cells in a line number', () => {
  const file = buildImportFile([
    'January',
    HUCKLEBERRY_HEADER,
    `${BOTTLE_ROW}"One`,
    'Two"',
    '',
    'Bath,2027-01-15 18:00',
  ]);

  expect(parseValidFiles([file]).skippedRows).toMatchObject([
    { fileName: 'export.csv', lineNumber: 6 },
  ]);
});

test('parseImportFiles lists a row with more cells than the header instead of cutting it', () => {
  const result = parseValidFiles([buildHuckleberryFile(`${BOTTLE_ROW}Slow, then fast`)]);

  expect(result).toMatchObject({ entries: [], skippedRows: [{ cause: 'unreadable' }] });
});

test.each([
  [
    'another kind of CSV',
    buildImportFile(['Date,Payee,Amount'], 'bank.csv'),
    'unknown_format',
    '“bank.csv”',
  ],
  ['an empty file', buildImportFile([]), 'empty', 'is empty'],
  ['a header without rows', buildHuckleberryFile(), 'empty', 'no entries'],
  [
    'an unclosed quote',
    buildHuckleberryFile(BOTTLE_ROW, `${BOTTLE_ROW}"Slow`, BOTTLE_ROW),
    'damaged',
    'line 3',
  ],
  [
    'text over the size limit',
    buildImportFile(['x'.repeat(MAX_IMPORT_BYTES + 1)]),
    'too_large',
    '20 MB',
  ],
])('parseImportFiles refuses %s', (_, file, cause, messagePart) => {
  expect(parseImportFiles([file], IMPORT_OPTIONS)).toEqual({
    status: 'refused',
    cause,
    message: expect.stringContaining(messagePart),
  });
});

test('parseImportFilesInSteps yields its progress between batches of rows', () => {
  const file = buildHuckleberryFile(...Array<string>(2000).fill(BOTTLE_ROW));

  expect([...parseImportFilesInSteps([file], IMPORT_OPTIONS)]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});
