import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, startSleepTimer } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildSleep, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

function renderSleepingBaby(durationMs) {
  return renderApp({ contents: [startSleepTimer(randomUUID(), TEST_NOW - durationMs)] });
}

test('Today shows the time awake and the day’s total', async () => {
  await renderApp({
    contents: [buildSleep({ occurredAt: TEST_NOW - 83 * MINUTE_MS, durationSeconds: 3600 })],
  });

  expect(screen.getByRole('button', { name: 'Sleep: Awake 23m, 1h today' })).toBeOnTheScreen();
});

test('a corrected start lengthens the saved sleep', async () => {
  const { server } = await renderSleepingBaby(MINUTE_MS);
  await pressButton(/^Mia is asleep/);

  await pressButton(/^Started/);
  await pressButton('30 min ago');
  await pressButton('Stop and save');

  expect(server.listRecords('sleep')).toMatchObject([{ payload: { durationSeconds: 1800 } }]);
});

test('a discarded timer saves no sleep', async () => {
  const { server } = await renderSleepingBaby(MINUTE_MS);
  await pressButton(/^Mia is asleep/);

  await pressButton('Discard');

  expect([...server.listRecords('sleep_timer'), ...server.listRecords('sleep')]).toEqual([]);
});

test('a timer stopped at 0 seconds saves no sleep', async () => {
  const { server } = await renderSleepingBaby(0);
  await pressButton(/^Mia is asleep/);

  await pressButton('Stop and save');

  expect([...server.listRecords('sleep_timer'), ...server.listRecords('sleep')]).toEqual([]);
});

test('an answered 3-hour prompt does not return at the next launch', async () => {
  const app = await renderSleepingBaby(3 * HOUR_MS);
  await pressButton('Still asleep');
  app.killApp();

  await app.launchApp();

  expect(screen.queryByText('Is Mia still asleep?')).toBeNull();
  expect(screen.getByRole('button', { name: /^Mia is asleep/ })).toBeOnTheScreen();
});

test('the 3-hour prompt can save the sleep', async () => {
  const { server } = await renderSleepingBaby(4 * HOUR_MS);

  await pressButton('Just woke up');

  expect(server.listRecords('sleep')).toMatchObject([{ payload: { durationSeconds: 14_400 } }]);
});

test('a timer over 24 hours is saved with the end entered in the form', async () => {
  const { server } = await renderSleepingBaby(25 * HOUR_MS);
  await pressButton('Just woke up');

  await pressButton('Woke up: Choose');
  await pressButton('Another time');
  await fillField('Date and time', '2027-01-07T15:11');
  await pressButton('Save sleep');

  expect(server.listRecords('sleep')).toMatchObject([
    { occurredAt: TEST_NOW - 25 * HOUR_MS, payload: { durationSeconds: 5400 } },
  ]);
});

test('closing the form of a timer over 24 hours leaves it running', async () => {
  await renderSleepingBaby(25 * HOUR_MS);
  await pressButton('Just woke up');

  await pressButton('Close');

  expect(screen.getByText('25:00:00')).toBeOnTheScreen();
});

test('a manual sleep of a chosen length has just ended', async () => {
  const { server } = await renderApp();
  await pressButton('More');
  await pressButton(/^Sleep/);
  await pressButton('Manual');

  await pressButton('45m');
  await pressButton('Save sleep');

  expect(server.listRecords('sleep')).toMatchObject([
    { occurredAt: TEST_NOW - 45 * MINUTE_MS, payload: { durationSeconds: 2700 } },
  ]);
});

test('editing the start of a sleep keeps its end', async () => {
  const { server } = await renderApp({
    contents: [buildSleep({ occurredAt: TEST_NOW - HOUR_MS, durationSeconds: 3000 })],
  });
  await pressControl('tab', 'History');
  await pressButton(/^Sleep · 50 min/);

  await pressButton(/^Fell asleep/);
  await pressButton('30 min ago');
  await pressButton('Save sleep');

  expect(server.listRecords('sleep')).toMatchObject([
    { occurredAt: TEST_NOW - 30 * MINUTE_MS, payload: { durationSeconds: 1200 } },
  ]);
});
