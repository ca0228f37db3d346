import { HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildPumpSession, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

async function runTimer(durationMs) {
  const app = await renderApp();
  await pressButton('Pump');
  await pressButton('Start timer');
  await app.advanceClock(durationMs);
  return app;
}

async function stopUntrackedSession(occurredAt) {
  const app = await renderApp({
    contents: [
      buildPumpSession({ occurredAt, source: 'device', totalMl: null, volumeMissing: true }),
    ],
  });
  await pressButton(/^Pump session in progress/);
  await pressButton('Stop and save');
  return app;
}

test('stopping the timer saves the session before asking for its volume', async () => {
  const { server } = await runTimer(18 * MINUTE_MS);

  await pressButton('Stop and save');

  expect(screen.getByRole('heading', { name: 'How much?' })).toBeOnTheScreen();
  expect(server.listRecords('pump_session')).toMatchObject([
    { payload: { endedAt: TEST_NOW + 18 * MINUTE_MS, volumeMissing: true } },
  ]);
});

test('the first step of a blank volume gives that of the last session', async () => {
  await renderApp({ contents: [buildPumpSession({ leftMl: 65, rightMl: 55 })] });
  await pressButton('Pump');
  await pressButton('Manual');

  await pressButton('Increase left');

  expect(screen.getByLabelText('Left (ml)')).toHaveDisplayValue('65');
});

test('a skipped volume can be added from the card on Today', async () => {
  await runTimer(18 * MINUTE_MS);
  await pressButton('Stop and save');
  await pressButton('Skip');

  await pressButton(/^Last pump: .*Volume missing/);
  await pressControl('radio', 'Total only');
  await fillField('Total (ml)', '140');
  await pressButton('Save 140 ml');

  expect(screen.getByRole('button', { name: 'Last pump: 140 ml, 18m ago' })).toBeOnTheScreen();
});

test('the start of the timer can be corrected', async () => {
  await runTimer(0);

  await pressButton(/^Started/);
  await pressButton('15 min ago');

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('stopping from the 3-hour prompt saves the duration entered in the form', async () => {
  const { server } = await runTimer(3 * HOUR_MS);

  await pressButton('Stop it');
  await fillField('Duration (min)', '25');
  await pressButton('Save session');

  expect(server.listRecords('pump_session')).toMatchObject([
    { occurredAt: TEST_NOW, payload: { endedAt: TEST_NOW + 25 * MINUTE_MS } },
  ]);
});

test('a manual session that would end in the future is refused', async () => {
  await renderApp();
  await pressButton('Pump');
  await pressButton('Manual');
  await pressButton(/^Time:/);
  await pressButton('Now');

  await pressButton('Save session');

  expect(screen.getByRole('alert')).toHaveTextContent(/would end in the future/);
});

test('a running session from another phone can be stopped', async () => {
  const { server } = await stopUntrackedSession(TEST_NOW - 9 * MINUTE_MS);

  expect(server.listRecords('pump_session')).toMatchObject([{ payload: { endedAt: TEST_NOW } }]);
});

test('a session left running for hours ends with the duration entered in the form', async () => {
  const occurredAt = TEST_NOW - 20 * HOUR_MS;
  const { server } = await stopUntrackedSession(occurredAt);

  await fillField('Duration (min)', '20');
  await pressButton('Save session');

  expect(server.listRecords('pump_session')).toMatchObject([
    { payload: { endedAt: occurredAt + 20 * MINUTE_MS } },
  ]);
});

test('the main pump card has no bottle button while bottles are hidden', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^What you track/);
  await pressControl('switch', 'Breastfeed');
  await pressControl('switch', 'Bottle');

  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Start pumping' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log a bottle' })).toBeNull();
});
