import {
  buildCreateChange,
  buildUpdateChange,
  MINUTE_MS,
  validateRecord,
} from '@baby-tracker/domain';
import {
  buildBaby,
  buildBottle,
  buildDiaper,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { TWIN_BABY_ID } from '@baby-tracker/test/support/build-record';
import { buildHuckleberryFile, parseValidFiles } from '@baby-tracker/test/support/import-fixtures';
import { openTestStore } from '@baby-tracker/test/support/sync-device';
import { expect, test } from 'vitest';

import { saveImport, undoLastImport } from './save-import';
import { listBabies } from '../../database/record-queries';

const BOTTLE_ROW = 'Feed,2027-01-05 08:00,,,Formula,Bottle,80ml,';
/** Three batches, and three pages of existing entries. */
const DIAPER_ROWS = Array.from({ length: 1100 }, (_, index) => {
  const timeText = new Date(TEST_NOW - index * MINUTE_MS).toISOString().slice(0, 16);
  return `Diaper,${timeText.replace('T', ' ')},,,,,Pee,`;
});

async function ignoreProgress() {}

async function openImportStore() {
  const testStore = await openTestStore();
  const { store, source } = testStore;
  const newBaby = {
    key: { ownerId: store.accountId, id: TWIN_BABY_ID },
    payload: buildBaby({ name: 'Leo' }).payload,
  };

  function importRows(rows: string[], { newBabies = [], onProgress = ignoreProgress } = {}) {
    const { entries } = parseValidFiles([buildHuckleberryFile(...rows)]);
    const babiesByChildName = new Map([[null, newBabies[0]?.key ?? source.baby]]);
    const target = { accountId: store.accountId, babiesByChildName };
    return saveImport(store, { entries, target, newBabies }, onProgress);
  }

  return {
    ...testStore,
    newBaby,
    importRows,
    undoImport: () => undoLastImport(store, ignoreProgress),
  };
}

test('an imported entry is a valid record that waits for sync', async () => {
  const { importRows, listAllEntries } = await openImportStore();

  await importRows([BOTTLE_ROW]);

  const [entry] = await listAllEntries();
  expect(entry).toMatchObject({ syncState: 'pending', payload: { amountMl: 80 } });
  expect(validateRecord(entry).status).toBe('valid');
});

test('a later export adds only its new rows', async () => {
  const { importRows, listAllEntries } = await openImportStore();
  await importRows(DIAPER_ROWS);

  expect(await importRows([...DIAPER_ROWS, BOTTLE_ROW])).toBe(1);
  expect(await listAllEntries()).toHaveLength(1101);
});

test('a row that was also logged here is not added', async () => {
  const { importRows, createRecords } = await openImportStore();
  await createRecords(buildBottle({ occurredAt: '2027-01-05T08:00-05:00', content: 'formula' }));

  expect(await importRows([BOTTLE_ROW])).toBe(0);
});

test.each([
  ['amount', { payload: { amountMl: 95 } }],
  ['time', { occurredAt: Date.UTC(2026, 11, 1) }],
  ['baby', { babyId: TWIN_BABY_ID }],
])('importing again leaves an entry whose %s was edited', async (_field, fields) => {
  const { store, importRows, listAllEntries } = await openImportStore();
  await importRows([BOTTLE_ROW]);
  const [entry] = await listAllEntries();
  await store.applyChanges([buildUpdateChange(entry, fields)]);
  const editedEntries = await listAllEntries();

  await importRows([BOTTLE_ROW]);

  expect(await listAllEntries()).toEqual(editedEntries);
});

test('progress is reported after each batch', async () => {
  const { importRows } = await openImportStore();
  const fractions = [];

  await importRows(DIAPER_ROWS, { onProgress: async (fraction) => fractions.push(fraction) });

  expect(fractions.slice(-4)).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a failure after some batches saves nothing', async () => {
  const { importRows, listAllEntries } = await openImportStore();
  async function failAfterSecondBatch(fraction) {
    if (fraction > 0.5) {
      throw new Error('Interrupted');
    }
  }

  await expect(importRows(DIAPER_ROWS, { onProgress: failAfterSecondBatch })).rejects.toThrow(
    'Interrupted',
  );

  expect(await listAllEntries()).toEqual([]);
});

test('undo removes only the last import', async () => {
  const { importRows, undoImport, listAllEntries } = await openImportStore();
  await importRows([BOTTLE_ROW]);
  await importRows([BOTTLE_ROW, ...DIAPER_ROWS]);

  await undoImport();

  expect(await listAllEntries()).toMatchObject([{ type: 'bottle' }]);
});

test('an undone import can be imported again', async () => {
  const { importRows, undoImport, listAllEntries } = await openImportStore();
  await importRows([BOTTLE_ROW]);
  await undoImport();

  await importRows([BOTTLE_ROW, DIAPER_ROWS[0]]);

  expect(await listAllEntries()).toHaveLength(2);
});

test('undo removes a baby that the import added', async () => {
  const { store, newBaby, importRows, undoImport } = await openImportStore();
  await importRows([BOTTLE_ROW], { newBabies: [newBaby] });

  await undoImport();

  expect(await listBabies(store.reader)).toEqual([]);
});

test('undo keeps an added baby that has other entries', async () => {
  const { store, newBaby, importRows, undoImport } = await openImportStore();
  await importRows([BOTTLE_ROW], { newBabies: [newBaby] });
  const scope = { ownerId: store.accountId, babyId: TWIN_BABY_ID };
  await store.applyChanges([buildCreateChange(crypto.randomUUID(), scope, buildDiaper())]);

  await undoImport();

  expect(await listBabies(store.reader)).toMatchObject([{ payload: { name: 'Leo' } }]);
});
