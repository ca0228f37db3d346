import { DAY_MS, HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildFeed, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

async function runLeftTimer(durationMs) {
  const app = await renderApp();
  await pressButton('Left');
  await app.advanceClock(durationMs);
  return app;
}

test('acceptance 2: after a feed that ended on the left, the timer suggests Right', async () => {
  await renderApp({ contents: [buildFeed({ lastSide: 'left' })] });

  await pressButton('Breastfeed');

  expect(screen.getByRole('button', { name: 'Right, Suggested side' })).toBeOnTheScreen();
});

test('acceptance 3: 2 minutes left and 3 right make one feed, and Left is next', async () => {
  const app = await runLeftTimer(2 * MINUTE_MS);

  await pressButton('Switch');
  await app.advanceClock(3 * MINUTE_MS);
  await pressButton('Stop');

  expect(app.server.listRecords('feed')).toMatchObject([
    { payload: { leftSeconds: 120, rightSeconds: 180 } },
  ]);
  expect(screen.getByRole('button', { name: 'Start: Left' })).toBeOnTheScreen();
});

test('a timer resumes on its side after the app is killed', async () => {
  const app = await runLeftTimer(0);
  app.killApp();
  await app.advanceClock(12 * MINUTE_MS);

  await app.launchApp();

  expect(screen.getByRole('button', { name: /^Feeding on the left/ })).toHaveTextContent(/12:00/);
});

test('a timer stopped at 0 seconds saves no feed', async () => {
  const { server } = await runLeftTimer(0);

  await pressButton('Stop');

  expect([...server.listRecords('feed_timer'), ...server.listRecords('feed')]).toEqual([]);
});

test('the first timer replaces "No entries yet"', async () => {
  await runLeftTimer(MINUTE_MS);

  expect(screen.queryByText(/^No entries yet/)).toBeNull();
});

test('a running timer shows on other tabs', async () => {
  await runLeftTimer(MINUTE_MS);

  await pressControl('tab', 'History');

  expect(screen.getByRole('button', { name: /^Feeding on the left, Started/ })).toBeOnTheScreen();
});

test('a side over 90 minutes is saved with the length entered in the form', async () => {
  const { server } = await runLeftTimer(110 * MINUTE_MS);

  await pressButton('Stop');
  await fillField('Left (min)', '20');
  await pressButton('Save feed');

  expect(server.listRecords('feed')).toMatchObject([
    { occurredAt: TEST_NOW, payload: { leftSeconds: 1200 } },
  ]);
});

test('closing the form for an overlong feed leaves the timer running', async () => {
  await runLeftTimer(110 * MINUTE_MS);
  await pressButton('Stop');

  await pressButton('Close');

  expect(screen.getByText('1:50:00')).toBeOnTheScreen();
});

test('the 3-hour prompt can discard the timer', async () => {
  const { server } = await runLeftTimer(3 * HOUR_MS);

  await pressButton('Discard it');

  expect([...server.listRecords('feed_timer'), ...server.listRecords('feed')]).toEqual([]);
});

test('Undo after Stop brings the running timer back', async () => {
  await runLeftTimer(5 * MINUTE_MS);
  await pressButton('Stop');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Feeding on the left/ })).toHaveTextContent(/05:00/);
});

test('a manual feed without a chosen time has just ended', async () => {
  const { server } = await renderApp();
  await pressButton('Breastfeed');
  await pressButton('Manual');

  await fillField('Left (min)', '12');
  await fillField('Right (min)', '8');
  await pressButton('Save feed');

  expect(server.listRecords('feed')).toMatchObject([{ occurredAt: TEST_NOW - 20 * MINUTE_MS }]);
});

test('a feed added later for an earlier day changes neither the last feed nor the next side', async () => {
  await renderApp({
    contents: [
      buildFeed({ occurredAt: TEST_NOW - HOUR_MS, lastSide: 'right' }),
      buildFeed({ occurredAt: TEST_NOW - 2 * DAY_MS, lastSide: 'left' }),
    ],
  });

  expect(screen.getByText('1h ago')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start: Left' })).toBeOnTheScreen();
});
