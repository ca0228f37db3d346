import { DAY_MS, HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildDiaper, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

async function logWetDiaper() {
  await pressButton('Diaper');
  await pressControl('radio', 'Wet');
}

test('acceptance 8: diapers logged offline appear at once and sync after reconnecting', async () => {
  const app = await renderApp({ contents: [buildDiaper({ occurredAt: TEST_NOW - DAY_MS })] });
  await app.setAirplaneMode(true);

  await logWetDiaper();
  for (const kind of ['Dirty', 'Both']) {
    await pressButton('Add another');
    await pressControl('radio', kind);
  }
  expect(screen.getByText('3 today · 2 wet, 2 dirty')).toBeOnTheScreen();
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  expect(app.server.listRecords('diaper')).toHaveLength(1);

  await app.setAirplaneMode(false);
  expect(app.server.listRecords('diaper')).toHaveLength(4);
});

test('another kind corrects the same diaper and says so', async () => {
  const { server } = await renderApp();
  await logWetDiaper();

  await pressControl('radio', 'Dirty');

  expect(server.listRecords('diaper')).toMatchObject([{ payload: { kind: 'dirty' } }]);
  expect(screen.getByText('Changed to Dirty')).toBeOnTheScreen();
});

test('a color is added to the saved diaper', async () => {
  const { server } = await renderApp();
  await logWetDiaper();

  await pressButton('Add a color or note');
  await pressControl('radio', 'Green');
  await pressButton('Save changes');

  expect(server.listRecords('diaper')).toMatchObject([{ payload: { color: 'green' } }]);
});

test('a diaper is saved at the earlier time chosen before its kind', async () => {
  const { server } = await renderApp();
  await pressButton('Diaper');
  await pressButton('It was earlier');
  await pressButton('30 min ago');

  await pressControl('radio', 'Wet');

  expect(server.listRecords('diaper')).toMatchObject([{ occurredAt: TEST_NOW - 30 * MINUTE_MS }]);
});

test('Undo removes a diaper even after a correction', async () => {
  const { server } = await renderApp();
  await logWetDiaper();
  await pressControl('radio', 'Both');

  await pressButton('Undo');

  expect(server.listRecords('diaper')).toEqual([]);
});

test('the sheet closes 5 minutes after a save, so the next tap cannot correct the old diaper', async () => {
  const app = await renderApp();
  await logWetDiaper();

  await app.advanceClock(5 * MINUTE_MS);

  expect(screen.queryByRole('radio', { name: 'Wet' })).toBeNull();
});

test('the sheet stays open with an unsaved note', async () => {
  const app = await renderApp();
  await logWetDiaper();
  await pressButton('Add a color or note');
  await fillField('Add a note', 'Slight rash');

  await app.advanceClock(HOUR_MS);

  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Slight rash');
});

test('the count on Today returns to 0 at midnight', async () => {
  const app = await renderApp({ contents: Array.from({ length: 7 }, () => buildDiaper()) });

  await app.advanceClock(10 * HOUR_MS);

  expect(screen.getByRole('button', { name: /^Diapers: 0 today/ })).toBeOnTheScreen();
});
