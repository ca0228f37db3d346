import { DAY_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildBaby, buildBottle, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { buildRecord, TWIN_BABY_ID } from '@baby-tracker/test/support/build-record';
import { parseCsvRows } from '@baby-tracker/test/support/parse-csv-rows';
import { screen } from '@testing-library/react-native';

const BOTTLES = [buildBottle(), buildBottle({ occurredAt: TEST_NOW - 10 * DAY_MS, amountMl: 60 })];

async function openShare(appOptions = {}) {
  const app = await renderApp({ contents: BOTTLES, ...appOptions });
  await pressButton('Share');
  return app;
}

function parseAttachedCsv({ outbox }) {
  return parseCsvRows(outbox.getState().mail.attachments[1].text);
}

test('the composer opens with the summary, a PDF and a CSV file', async () => {
  const { sharing } = await openShare();

  await pressButton('Write e-mail');

  expect(sharing.outbox.getState().mail).toMatchObject({
    subject: 'Mia’s log, Jan 2 to Jan 8, 2027',
    body: expect.stringContaining('bottled breast milk 90 ml'),
    attachments: [
      { fileName: 'Mia-log-2027-01-02-to-2027-01-08.pdf' },
      { fileName: 'Mia-log-2027-01-02-to-2027-01-08.csv' },
    ],
  });
});

test('opening the composer does not claim that the e-mail was sent', async () => {
  await openShare();

  await pressButton('Write e-mail');

  expect(screen.queryByText(/sent/i)).toBeNull();
});

test('the count follows the dates', async () => {
  await openShare();

  await pressControl('radio', '30 days');

  expect(screen.getByText(/^2 entries for Mia/)).toBeOnTheScreen();
});

test('a custom end before the start selects that one day', async () => {
  const { sharing } = await openShare();

  await pressControl('radio', 'Custom');
  await pressButton(/^To: /);
  await fillField('To', '2026-12-29');
  await pressButton('Write e-mail');

  expect(parseAttachedCsv(sharing)).toMatchObject([{ 'Amount (ml)': '60' }]);
});

test('an empty selection says so and cannot be shared', async () => {
  await openShare();

  await pressControl('checkbox', 'Bottles 1');

  expect(screen.getByText('No entries selected.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write e-mail' })).toBeDisabled();
});

test('another baby’s export has only that baby’s entries, in that baby’s units', async () => {
  const { sharing } = await openShare({
    prepareFakes({ server }) {
      const [{ ownerId }] = server.listRecords('baby');
      server.storeRecord(
        buildRecord(ownerId, buildBaby({ name: 'Leo', units: 'imperial' }), { id: TWIN_BABY_ID }),
      );
      server.storeRecord(
        buildRecord(ownerId, buildBottle({ amountMl: 59.15 }), { babyId: TWIN_BABY_ID }),
      );
    },
  });

  await pressControl('radio', 'Leo');
  await pressButton('Write e-mail');

  expect(parseAttachedCsv(sharing)).toMatchObject([{ Baby: 'Leo', 'Amount (oz)': '2' }]);
});

test('without a mail account, the chosen file goes to the share sheet', async () => {
  const { sharing } = await openShare();
  sharing.conditions.setState({ lacksMailAccount: true });

  await pressButton('Write e-mail');
  await pressButton('CSV of every entry');

  expect(sharing.outbox.getState().sharedFile.fileName).toMatch(/\.csv$/);
});

test('the share sheet is also offered with a mail account', async () => {
  const { sharing } = await openShare();

  await pressButton('Share another way');
  await pressButton('PDF summary');

  expect(sharing.outbox.getState().sharedFile.fileName).toMatch(/\.pdf$/);
});

test.each([
  ['failsToPrint', /^The files couldn’t be made/],
  ['failsToCompose', /^Something went wrong with your mail app/],
])('%s shows its cause and allows another try', async (condition, expectedMessage) => {
  const { sharing } = await openShare();
  sharing.conditions.setState({ [condition]: true });

  await pressButton('Write e-mail');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write e-mail' })).toBeEnabled();
});

test('exported files stay until the next launch', async () => {
  const app = await openShare();
  await pressButton('Write e-mail');
  const [{ uri }] = app.sharing.outbox.getState().mail.attachments;
  app.killApp();
  expect(app.files.getTextByUri(uri)).not.toBeNull();

  await app.launchApp();

  expect(app.files.getTextByUri(uri)).toBeNull();
});
