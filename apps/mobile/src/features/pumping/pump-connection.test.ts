import { createPumpSimulator, SIMULATED_PUMP } from '@baby-tracker/dev/app/pump/pump-simulator';
import {
  INITIAL_PUMP_SIMULATOR_STATE,
  type PumpSimulatorState,
} from '@baby-tracker/dev/app/pump/pump-simulator-state';
import {
  getEntryDurationSeconds,
  MINUTE_MS,
  SECOND_MS,
  standardPumpFrameDecoder,
} from '@baby-tracker/domain';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { createPumpHarness } from '@baby-tracker/test/support/pump-harness';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createPumpConnection } from './pump-connection';

beforeEach(() => {
  vi.useFakeTimers({ now: TEST_NOW });
});

afterEach(() => {
  vi.useRealTimers();
});

function createFixture(controls: Partial<PumpSimulatorState> = {}) {
  const store = createStore(() => ({ ...INITIAL_PUMP_SIMULATOR_STATE, ...controls }));
  const simulator = createPumpSimulator(store, Date.now);
  const harness = createPumpHarness();
  const attemptSeconds: number[] = [];
  const connection = createPumpConnection({
    transport: simulator,
    decoder: standardPumpFrameDecoder,
    onEvent(event) {
      harness.dispatchEvent(event, Date.now());
      if (event.type === 'link_changed' && event.linkStatus === 'connecting') {
        attemptSeconds.push((Date.now() - TEST_NOW) / SECOND_MS);
      }
    },
  });
  return { store, simulator, harness, connection, attemptSeconds };
}

async function createPairedFixture(controls: Partial<PumpSimulatorState> = {}) {
  const fixture = createFixture(controls);
  await fixture.connection.pairPump(SIMULATED_PUMP);
  return fixture;
}

describe.each(['bytes', 'json'] as const)('with frameFormat "%s"', (frameFormat) => {
  test('"on", 5 minutes and "off" save a 5-minute session', async () => {
    const { simulator, harness } = await createPairedFixture({ frameFormat });

    simulator.switchOn();
    await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
    simulator.switchOff();

    expect(harness.listSessions().map(getEntryDurationSeconds)).toEqual([300]);
  });

  test('a repeated "on" saves one session', async () => {
    const { simulator, harness } = await createPairedFixture({ frameFormat });
    simulator.switchOn();

    simulator.repeatLastEvent();

    expect(harness.listSessions()).toHaveLength(1);
  });

  test('a garbled frame changes nothing', async () => {
    const { simulator, harness } = await createPairedFixture({ frameFormat });
    const expectedState = harness.getState();

    simulator.sendGarbledFrame();

    expect(harness.getState()).toEqual(expectedState);
  });
});

describe('pairPump', () => {
  test('stores the pump', async () => {
    const { connection, harness } = createFixture();

    expect(await connection.pairPump(SIMULATED_PUMP)).toBe('paired');
    expect(harness.getState().pairedPump).toMatchObject({ ...SIMULATED_PUMP, pairedAt: TEST_NOW });
  });

  test('logs a pump that is already running from when it was switched on', async () => {
    const { simulator, connection, harness } = createFixture();
    simulator.switchOn();
    await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);

    await connection.pairPump(SIMULATED_PUMP);

    expect(harness.listSessions()).toMatchObject([{ occurredAt: TEST_NOW }]);
  });

  test.each([{ isRefusingConnections: true }, { isInRange: false }])(
    'fails after one attempt with %j',
    async (controls) => {
      const { connection, attemptSeconds } = createFixture(controls);

      const result = connection.pairPump(SIMULATED_PUMP);
      await vi.advanceTimersByTimeAsync(MINUTE_MS);

      expect(await result).toBe('failed');
      expect(attemptSeconds).toEqual([0]);
    },
  );

  test('is cancelled by disconnectPump', async () => {
    const { connection, harness } = createFixture();
    const result = connection.pairPump(SIMULATED_PUMP);

    connection.disconnectPump();

    expect(await result).toBe('cancelled');
    expect(harness.getState().pairedPump).toBeNull();
  });
});

describe('reconnection', () => {
  test('doubles the delay up to 30 seconds', async () => {
    const { store, attemptSeconds } = await createPairedFixture();

    store.setState({ isInRange: false, isRefusingConnections: true });
    await vi.advanceTimersByTimeAsync(100 * SECOND_MS);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test('returns to the initial delay after a connection', async () => {
    const { store, attemptSeconds } = await createPairedFixture();
    store.setState({ isInRange: false });
    store.setState({ isInRange: true });
    await vi.advanceTimersByTimeAsync(10 * SECOND_MS);

    store.setState({ isInRange: false });
    await vi.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(attemptSeconds).toEqual([0, 1, 11]);
  });

  test.each(['bluetooth_off', 'permission_denied'] as const)(
    'pauses during "%s"',
    async (availability) => {
      const { store, attemptSeconds } = await createPairedFixture();
      store.setState({ availability });
      await vi.advanceTimersByTimeAsync(100 * SECOND_MS);

      store.setState({ availability: 'ready' });

      expect(attemptSeconds).toEqual([0, 100]);
    },
  );

  test('connectPump skips the retry delay', async () => {
    const { store, connection, harness } = await createPairedFixture();
    store.setState({ isInRange: false });
    store.setState({ isInRange: true });

    connection.connectPump(SIMULATED_PUMP.deviceId);
    await vi.advanceTimersByTimeAsync(0);

    expect(harness.getState().linkStatus).toBe('connected');
  });

  test('connectPump keeps an open link', async () => {
    const { connection, attemptSeconds } = await createPairedFixture();

    connection.connectPump(SIMULATED_PUMP.deviceId);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(attemptSeconds).toEqual([0]);
  });

  test('disconnectPump cancels the retry', async () => {
    const { store, connection, attemptSeconds } = await createPairedFixture();
    store.setState({ isInRange: false });

    connection.disconnectPump();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(attemptSeconds).toEqual([0]);
  });

  test('delivers the "off" of a pump that was switched off out of range', async () => {
    const { store, simulator, harness } = await createPairedFixture();
    simulator.switchOn();
    store.setState({ isInRange: false });
    await vi.advanceTimersByTimeAsync(18 * MINUTE_MS);
    simulator.switchOff();
    await vi.advanceTimersByTimeAsync(30 * MINUTE_MS);

    store.setState({ isInRange: true });

    expect(harness.listSessions().map(getEntryDurationSeconds)).toEqual([18 * 60]);
  });
});
