import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildDiaper, buildPumpSession } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

async function openBabyScreen(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Mia/);
  return app;
}

test('a second baby becomes the active one, with a log of its own', async () => {
  await renderApp({ contents: [buildDiaper()] });
  await pressButton(/^Switch baby/);
  await pressButton('Add a baby');

  await fillField('Name', 'Leo');
  await pressButton(/^Birth date/);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Switch baby: Leo, Born today' })).toBeOnTheScreen();
  expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
});

test('the first baby starts with imperial units on a US phone', async () => {
  await renderApp({ baby: null, region: { usesImperialUnits: true } });

  expect(screen.getByRole('radio', { name: /^Imperial/ })).toBeChecked();
});

test('a name of 41 characters is refused', async () => {
  await openBabyScreen();

  await fillField('Name', 'a'.repeat(41));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer');
});

test('a birth date in the future is refused', async () => {
  await openBabyScreen();

  await pressButton(/^Birth date/);
  await fillField('Birth date', '2027-01-09');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date that is not in the future');
});

test('changing the units keeps the stored birth weight', async () => {
  const { server } = await openBabyScreen({ baby: { birthWeightKg: 3.333 } });

  await pressControl('radio', /^Imperial/);
  await pressButton('Save');

  expect(server.listRecords('baby')).toMatchObject([
    { payload: { units: 'imperial', birthWeightKg: 3.333 } },
  ]);
});

test('deleting a baby deletes its entries and keeps pump sessions', async () => {
  const { server } = await openBabyScreen({ contents: [buildDiaper(), buildPumpSession()] });

  await pressButton(/^Delete this baby/);
  await pressButton('Delete');

  expect(['baby', 'diaper', 'pump_session'].flatMap(server.listRecords)).toMatchObject([
    { type: 'pump_session' },
  ]);
});
