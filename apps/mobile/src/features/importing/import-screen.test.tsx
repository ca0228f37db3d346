import { MAX_IMPORT_BYTES, type ImportFile } from '@baby-tracker/domain';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildBaby, buildBottle } from '@baby-tracker/test/support/build-entries';
import { buildRecord, TEST_BABY_ID, TWIN_BABY_ID } from '@baby-tracker/test/support/build-record';
import { buildHuckleberryFile, buildImportFile } from '@baby-tracker/test/support/import-fixtures';
import { screen } from '@testing-library/react-native';

const HUCKLEBERRY_FILE = buildHuckleberryFile(
  'Feed,2027-01-05 08:00,,,Formula,Bottle,80ml,',
  'Bath,2027-01-05 18:00,,,,,,',
  'Diaper,2027-01-06 09:00,,,,,Pee,',
);

function buildDiaperFile(row: string) {
  return buildImportFile(['Baby,Time,Status,Note', row], 'diaper.csv');
}

function buildDocument({ fileName, csvText }: ImportFile) {
  const bytes = new TextEncoder().encode(csvText);
  return {
    fileName,
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
  };
}

function buildUnreadableDocument() {
  const document = buildDocument(HUCKLEBERRY_FILE);
  document.readBytes.mockRejectedValue(new Error('Read failed'));
  return document;
}

async function pickDocuments(documents, appOptions?) {
  const app = await renderApp(appOptions);
  app.documentPicker.selectDocuments(documents);
  await pressButton('Settings');
  await pressButton('Import from another app');
  await pressButton('Choose files');
  return app;
}

function pickFile(file: ImportFile, appOptions?) {
  return pickDocuments([buildDocument(file)], appOptions);
}

test('the preview describes the file before anything is saved', async () => {
  const { server } = await pickFile(HUCKLEBERRY_FILE);

  expect(screen.getByText('From Huckleberry')).toBeOnTheScreen();
  expect(screen.getByText('Jan 5 to Jan 6, 2027')).toBeOnTheScreen();
  expect(screen.getByText('America/New York time')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mia' })).toBeChecked();
  expect(server.listRecords('bottle')).toEqual([]);
});

test('the preview counts the entries that are already here', async () => {
  await pickFile(HUCKLEBERRY_FILE, {
    contents: [buildBottle({ occurredAt: '2027-01-05T08:00-05:00', content: 'formula' })],
  });

  expect(screen.getByText('1 entry already here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
});

test('a skipped row is listed with its line and reason', async () => {
  await pickFile(HUCKLEBERRY_FILE);

  await pressButton(/^1 row skipped/);

  expect(screen.getByText('“Bath” entries can’t be imported.')).toBeOnTheScreen();
  expect(screen.getByText('Line 3 · export.csv')).toBeOnTheScreen();
});

test('a row dated in the future is skipped', async () => {
  await pickFile(buildHuckleberryFile('Diaper,2027-01-09 09:00,,,,,Pee,'));

  await pressButton(/^1 row skipped/);

  expect(screen.getByText('This entry is dated in the future.')).toBeOnTheScreen();
});

test('Back from the skipped rows returns to the preview', async () => {
  await pickFile(HUCKLEBERRY_FILE);
  await pressButton(/^1 row skipped/);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeEnabled();
});

test('the answer about day and month decides the dates', async () => {
  await pickFile(buildDiaperFile('Mia,"1/12/26, 8:05 AM",Wet,'));

  await pressButton(/The day comes first/);

  expect(screen.getByText('Dec 1, 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
});

test('a new baby needs a birth date', async () => {
  await pickFile(buildDiaperFile('Leo,"12/20/26, 8:05 AM",Wet,'));

  await pressButton('Import 1 entry');

  expect(screen.getByText('Choose the birth date')).toBeOnTheScreen();
});

test('an unknown child becomes a new baby', async () => {
  const { server } = await pickFile(buildDiaperFile('Leo,"12/20/26, 8:05 AM",Wet,'));
  await pressButton(/^Birth date/);
  await fillField('Birth date', '2026-11-25');

  await pressButton('Import 1 entry');
  await flushUpdates();

  const leo = server.listRecords('baby').find(({ payload }) => payload.name === 'Leo');
  expect(server.listRecords('diaper')).toMatchObject([{ babyId: leo.id }]);
});

test('an unknown child can become an existing baby', async () => {
  const { server } = await pickFile(buildDiaperFile('Peanut,"12/20/26, 8:05 AM",Wet,'));

  await pressControl('radio', 'Mia');
  await pressButton('Import 1 entry');
  await flushUpdates();

  expect(server.listRecords('diaper')).toMatchObject([{ babyId: TEST_BABY_ID }]);
});

describe('with twins', () => {
  function addTwin({ server }) {
    const [{ ownerId }] = server.listRecords('baby');
    server.storeRecord(buildRecord(ownerId, buildBaby({ name: 'Leo' }), { id: TWIN_BABY_ID }));
  }

  test('a file that names no child cannot be imported until a baby is chosen', async () => {
    await pickFile(HUCKLEBERRY_FILE, { prepareFakes: addTwin });

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a baby first' })).toBeDisabled();
  });

  test('a file that names no child is saved for the chosen baby', async () => {
    const { server } = await pickFile(HUCKLEBERRY_FILE, { prepareFakes: addTwin });

    await pressControl('radio', 'Leo');
    await pressButton('Import 2 entries');
    await flushUpdates();

    expect(server.listRecords('bottle')).toMatchObject([{ babyId: TWIN_BABY_ID }]);
  });

  test('two files that name no child are refused instead of merged', async () => {
    const documents = [buildDocument(HUCKLEBERRY_FILE), buildDocument(HUCKLEBERRY_FILE)];

    await pickDocuments(documents, { prepareFakes: addTwin });

    expect(screen.getByText(/Import them one at a time/)).toBeOnTheScreen();
  });
});

test('an import can be undone after a relaunch', async () => {
  const app = await pickFile(HUCKLEBERRY_FILE);
  await pressButton('Import 2 entries');
  app.killApp();
  await app.launchApp();
  expect(app.server.listRecords('bottle')).toHaveLength(1);

  await pressButton('Settings');
  await pressButton('Import from another app');
  await pressButton('Undo import');
  await pressButton('Remove them');
  await flushUpdates();

  expect(app.server.listRecords('bottle')).toEqual([]);
});

test('a failed write says that nothing was imported', async () => {
  const { phone } = await pickFile(HUCKLEBERRY_FILE);
  phone.setState({ diskFault: 'full' });

  await pressButton('Import 2 entries');

  expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
});

test('a failed write can be retried from the preview', async () => {
  const { phone } = await pickFile(HUCKLEBERRY_FILE);
  phone.setState({ diskFault: 'full' });
  await pressButton('Import 2 entries');
  phone.setState({ diskFault: null });

  await pressButton('Import 2 entries');

  expect(screen.getByText('2 entries added to your log.')).toBeOnTheScreen();
});

test('a file over the limit is refused without being read', async () => {
  const document = { ...buildDocument(HUCKLEBERRY_FILE), byteCount: MAX_IMPORT_BYTES + 1 };

  await pickDocuments([document]);

  expect(screen.getByText(/up to 20 MB/)).toBeOnTheScreen();
  expect(document.readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  await pickDocuments([buildUnreadableDocument()]);

  expect(screen.getByText(/^The file couldn’t be opened/)).toBeOnTheScreen();
});

test('the copy of a file that cannot be read is deleted', async () => {
  const document = buildUnreadableDocument();

  await pickDocuments([document]);

  expect(document.deleteCopy).toHaveBeenCalled();
});

test('a cancelled picker leaves the start screen', async () => {
  await pickDocuments([]);

  expect(screen.getByText('Bring your history with you')).toBeOnTheScreen();
});
