import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { MAX_IMPORT_BYTES } from './size-limit';
import { unpackImportFiles } from './unpack-files';

const CSV_TEXT = 'Baby,Time,Status,Note\nZoë,1/15/27 08:00,Wet,🙂';

function unpackBytes(bytes: Uint8Array) {
  return unpackImportFiles([{ fileName: 'export', bytes }]);
}

/** Overwrites the unpacked size in the local header and the directory of a zip with one file. */
function setDeclaredSize(zipBytes: Uint8Array, byteCount: number) {
  const buffer = Buffer.from(zipBytes);
  buffer.writeUInt32LE(byteCount, 22);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

test('unpackImportFiles decodes a CSV file as UTF-8', () => {
  expect(unpackBytes(strToU8(CSV_TEXT))).toEqual({
    status: 'success',
    files: [{ fileName: 'export', csvText: CSV_TEXT }],
  });
});

test('unpackImportFiles returns only the visible CSV files of a zip', () => {
  const zipBytes = zipSync({
    'csv/photo.jpg': new Uint8Array([0xff, 0xd8]),
    'csv/Zoë_diaper.csv': strToU8(CSV_TEXT),
    '__MACOSX/csv/._Zoë_diaper.csv': new Uint8Array([0, 5]),
  });

  expect(unpackBytes(zipBytes)).toMatchObject({
    files: [{ fileName: 'Zoë_diaper.csv', csvText: CSV_TEXT }],
  });
});

test('unpackImportFiles keeps a character that spans two chunks of a zip', () => {
  const csvText = 'a🙂'.repeat(5000);

  expect(unpackBytes(zipSync({ 'a.csv': strToU8(csvText) }, { level: 0 }))).toMatchObject({
    files: [{ csvText }],
  });
});

test('unpackImportFiles limits a zip by its real size when its header understates it', () => {
  const zipBytes = zipSync({ 'a.csv': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 });

  expect(unpackBytes(setDeclaredSize(zipBytes, 100))).toMatchObject({ cause: 'too_large' });
});

test('unpackImportFiles applies the size limit to all files together', () => {
  const file = { fileName: 'a.csv', bytes: new Uint8Array(MAX_IMPORT_BYTES / 2 + 1) };

  expect(unpackImportFiles([file, file])).toMatchObject({ cause: 'too_large' });
});

test.each([
  ['a truncated zip', zipSync({ 'a.csv': strToU8(CSV_TEXT) }).slice(0, -30), 'damaged'],
  ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'unknown_format'],
  ['text that is not UTF-8', Buffer.from('Zoë,Wet', 'latin1'), 'not_text'],
])('unpackImportFiles refuses %s', (_, bytes, cause) => {
  expect(unpackBytes(bytes)).toMatchObject({ status: 'refused', cause });
});
