import { DAY_MS, MINUTE_MS } from '@baby-tracker/domain';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import { buildBottle, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { fireEvent, screen } from '@testing-library/react-native';

async function openBottleSheet(options) {
  const app = await renderApp(options);
  await pressButton('Bottle');
  return app;
}

/** Opens a stored bottle, and then receives a version of it with `fields` from another phone. */
async function openBottleChangedElsewhere(fields) {
  const { server } = await renderApp({ contents: [buildBottle()] });
  await pressButton(/^Last feed/);
  server.storeRecord({ ...server.listRecords('bottle')[0], updatedAt: TEST_NOW, ...fields });
  await runAndFlush(server.announceChange);
  return server;
}

test('acceptance 4: a 4 oz bottle is stored as 118.29 ml and shown as 4 oz', async () => {
  const { server } = await openBottleSheet({ baby: { units: 'imperial' } });

  await fillField('Amount (oz)', '4');
  await pressButton('Save bottle');

  expect(server.listRecords('bottle')).toMatchObject([{ payload: { amountMl: 118.29 } }]);
  expect(screen.getByText('Bottle · 4 oz · Breast milk')).toBeOnTheScreen();
});

test('a bottle opens with the last amount and content', async () => {
  await openBottleSheet({ contents: [buildBottle({ amountMl: 110, content: 'formula' })] });

  expect(screen.getByLabelText('Amount (ml)')).toHaveDisplayValue('110');
  expect(screen.getByRole('radio', { name: 'Formula' })).toBeChecked();
});

test('three quick taps on Save store one bottle', async () => {
  const { server } = await openBottleSheet();
  const saveButton = screen.getByRole('button', { name: 'Save bottle' });

  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    fireEvent.press(saveButton);
  }
  await flushUpdates();

  expect(server.listRecords('bottle')).toHaveLength(1);
});

test('the limit is stated in the unit shown', async () => {
  await openBottleSheet({ baby: { units: 'imperial' } });

  await fillField('Amount (oz)', '20');
  await pressButton('Save bottle');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount up to 16.9 oz');
});

test('editing only the time of a bottle shown in ounces keeps its stored amount', async () => {
  const { server } = await renderApp({
    baby: { units: 'imperial' },
    contents: [buildBottle({ amountMl: 120 })],
  });
  await pressButton(/^Last feed/);

  await pressButton('Time: Now');
  await pressButton('15 min ago');
  await pressButton('Save bottle');

  expect(server.listRecords('bottle')).toMatchObject([
    { occurredAt: TEST_NOW - 15 * MINUTE_MS, payload: { amountMl: 120 } },
  ]);
});

test('a time more than 5 minutes ahead is refused', async () => {
  await openBottleSheet();
  await pressButton('Time: Now');
  await pressButton('Another time');

  await fillField('Date and time', '2027-01-08T14:47');
  await pressButton('Save bottle');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that is not in the future');
});

test('Undo removes a saved bottle', async () => {
  const { server } = await openBottleSheet();
  await pressButton('Save bottle');

  await pressButton('Undo');

  expect(server.listRecords('bottle')).toEqual([]);
});

test('a failed write says so and keeps the values', async () => {
  const { phone } = await openBottleSheet();
  await fillField('Amount (ml)', '75');
  phone.setState({ diskFault: 'full' });

  await pressButton('Save bottle');

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount (ml)')).toHaveDisplayValue('75');
});

test('an open form keeps its values over midnight', async () => {
  const app = await openBottleSheet();
  await fillField('Amount (ml)', '75');

  await app.advanceClock(DAY_MS);

  expect(screen.getByLabelText('Amount (ml)')).toHaveDisplayValue('75');
});

test('closing an edited form asks first', async () => {
  await openBottleSheet();
  await fillField('Amount (ml)', '75');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit from another phone is kept if overwriting it is declined', async () => {
  const server = await openBottleChangedElsewhere(buildBottle({ amountMl: 150 }));
  await pressButton('Save bottle');

  await pressButton('Cancel');

  expect(server.listRecords('bottle')).toMatchObject([{ payload: { amountMl: 150 } }]);
});

test('a bottle deleted on another phone returns after a confirmation', async () => {
  const server = await openBottleChangedElsewhere({ deletedAt: TEST_NOW });
  await pressButton('Save bottle');

  await pressButton('Save it anyway');

  expect(server.listRecords('bottle')).toHaveLength(1);
});
