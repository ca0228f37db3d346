import { MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function openPairing(conditions = {}) {
  const app = await renderApp({
    prepareFakes: ({ pumpConditions }) => pumpConditions.setState(conditions),
  });
  await runAndFlush(() => router.navigate('/pump-pairing'));
  return app;
}

async function pairPump() {
  const app = await openPairing();
  await pressButton(/^Simulated pump/);
  await pressButton('Done');
  return app;
}

async function runPairedPump(durationMs) {
  const app = await pairPump();
  await runAndFlush(app.pump.switchOn);
  await app.advanceClock(durationMs);
  await runAndFlush(app.pump.sendTick);
  return app;
}

function queryVolumePrompt() {
  return screen.queryByRole('heading', { name: 'How much?' });
}

describe('pairing', () => {
  test('Bluetooth is untouched without a paired pump', async () => {
    const transportSpy = jest.fn();
    await renderApp({
      prepareFakes: (_fakes, services) => {
        services.pumpTransport = {
          requestPermission: transportSpy,
          watchAvailability: transportSpy,
          startScan: transportSpy,
          openLink: transportSpy,
        };
      },
    });

    await pressButton('Pump');

    expect(transportSpy).not.toHaveBeenCalled();
  });

  test.each(['bluetooth_off', 'permission_denied'])(
    '"%s" links to the system settings',
    async (availability) => {
      const { services } = await openPairing({ availability });

      await pressButton('Open settings');

      expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('a denied permission offers manual logging', async () => {
    await openPairing({ availability: 'permission_denied' });

    await pressButton('Log a session by hand');

    expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  });

  test('a scan without results times out', async () => {
    await openPairing({ isDiscoverable: false });

    await runAndFlush(() => jest.advanceTimersByTime(12 * SECOND_MS));

    expect(screen.getByText('No pump found')).toBeOnTheScreen();
  });

  test('a failed scan is explained', async () => {
    await openPairing({ isScanFailing: true });

    expect(screen.getByText('We couldn’t search')).toBeOnTheScreen();
  });

  test('a failed scan can be repeated', async () => {
    const { pumpConditions } = await openPairing({ isScanFailing: true });
    pumpConditions.setState({ isScanFailing: false });

    await pressButton('Search again');

    expect(screen.getByText('1 pump nearby')).toBeOnTheScreen();
  });

  test('a pump that is found twice is listed once', async () => {
    const { pumpConditions } = await openPairing();

    await runAndFlush(() => {
      pumpConditions.setState({ isDiscoverable: false });
      pumpConditions.setState({ isDiscoverable: true });
    });

    expect(screen.getAllByRole('button', { name: /^Simulated pump/ })).toHaveLength(1);
  });

  test('a failed attempt can be retried', async () => {
    const { pumpConditions } = await openPairing({ isRefusingConnections: true });
    await pressButton(/^Simulated pump/);
    pumpConditions.setState({ isRefusingConnections: false });

    await pressButton('Try again');

    expect(screen.getByText('Connected · last seen just now')).toBeOnTheScreen();
  });

  test('a forgotten pump logs nothing', async () => {
    const { pump, server } = await openPairing();
    await pressButton(/^Simulated pump/);
    await pressButton('Forget this pump');
    await pressButton('Forget pump');

    await runAndFlush(pump.switchOn);

    expect(server.listRecords('pump_session')).toEqual([]);
  });
});

test.each([
  ['is connected', true],
  ['has just disconnected', false],
])('manual logging works while the paired pump %s', async (_, isInRange) => {
  const { pumpConditions, server } = await pairPump();
  await runAndFlush(() => pumpConditions.setState({ isInRange }));

  await pressButton('Pump');
  await pressButton('Manual');
  await fillField('Left (ml)', '60');
  await pressButton('Save 60 ml');

  expect(server.listRecords('pump_session')).toMatchObject([
    { payload: { source: 'manual', totalMl: 60, endedAt: TEST_NOW } },
  ]);
});

test('a timer that duplicates the pump’s session can be discarded from its notice', async () => {
  const { pump, server } = await pairPump();
  await pressButton('Pump');
  await pressButton('Start timer');
  await runAndFlush(pump.switchOn);

  await pressButton('Discard timer');

  expect(server.listRecords('pump_timer')).toEqual([]);
  expect(server.listRecords('pump_session')).toMatchObject([{ payload: { endedAt: null } }]);
});

test('the banner on other tabs keeps timing during a link loss', async () => {
  const app = await runPairedPump(2 * MINUTE_MS);
  await pressControl('tab', 'History');
  await runAndFlush(() => app.pumpConditions.setState({ isInRange: false }));

  await app.advanceClock(MINUTE_MS);

  expect(screen.getByRole('button', { name: /^Pumping · reconnecting/ })).toHaveTextContent(
    /03:00/,
  );
});

test('a session continues after the app is killed', async () => {
  const app = await runPairedPump(2 * MINUTE_MS);
  app.killApp();
  await app.advanceClock(3 * MINUTE_MS);

  await app.launchApp();

  expect(screen.getByRole('button', { name: /^Pump is running/ })).toHaveTextContent(/05:00/);
});

test('the lock screen shows the running session', async () => {
  const { lockScreen } = await runPairedPump(2 * MINUTE_MS);

  expect(lockScreen.getState().timers).toMatchObject([
    { title: 'Pumping', stopwatch: { status: 'running', zeroTime: TEST_NOW } },
  ]);
});

test('switching the pump off clears the lock screen', async () => {
  const { lockScreen, pump } = await runPairedPump(2 * MINUTE_MS);

  await runAndFlush(pump.switchOff);

  expect(lockScreen.getState().timers).toEqual([]);
});

test('the volume of a session can be saved after the app is killed during its prompt', async () => {
  const app = await runPairedPump(5 * MINUTE_MS);
  await runAndFlush(app.pump.switchOff);
  app.killApp();
  await app.launchApp();

  await fillField('Left (ml)', '65');
  await fillField('Right (ml)', '55');
  await pressButton('Save 120 ml');

  expect(app.server.listRecords('pump_session')).toMatchObject([
    { payload: { source: 'device', totalMl: 120, volumeMissing: false } },
  ]);
});

test('a skipped volume prompt does not return after a relaunch', async () => {
  const app = await runPairedPump(5 * MINUTE_MS);
  await runAndFlush(app.pump.switchOff);
  await pressButton('Skip');
  app.killApp();

  await app.launchApp();

  expect(queryVolumePrompt()).toBeNull();
});

test('the volume prompt waits until an open form has closed', async () => {
  const { pump } = await runPairedPump(5 * MINUTE_MS);
  await pressButton('Bottle');

  await runAndFlush(pump.switchOff);
  expect(queryVolumePrompt()).toBeNull();

  await pressButton('Save bottle');
  expect(queryVolumePrompt()).toBeOnTheScreen();
});

test('a link loss of over 10 minutes shows a notice with the saved end', async () => {
  const app = await runPairedPump(6 * MINUTE_MS);
  await runAndFlush(() => app.pumpConditions.setState({ isInRange: false }));

  await app.advanceClock(11 * MINUTE_MS);
  await runAndFlush(() => jest.advanceTimersByTime(10 * SECOND_MS));

  expect(screen.getByText(/lost the connection.* saved up to 2:47/)).toBeOnTheScreen();
});
