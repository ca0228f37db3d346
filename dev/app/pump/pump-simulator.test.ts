import { PUMP_TICK_INTERVAL_MS, standardPumpFrameDecoder } from '@baby-tracker/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createPumpSimulator, SIMULATED_PUMP, type PumpSimulator } from './pump-simulator';
import { INITIAL_PUMP_SIMULATOR_STATE, type PumpSimulatorState } from './pump-simulator-state';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

function createFixture(state: Partial<PumpSimulatorState> = {}) {
  const store = createStore(() => ({ ...INITIAL_PUMP_SIMULATOR_STATE, ...state }));
  return { store, simulator: createPumpSimulator(store, Date.now) };
}

async function collectEvents(simulator: PumpSimulator) {
  const events: (string | undefined)[] = [];
  simulator.openLink(SIMULATED_PUMP.deviceId, {
    onConnected: vi.fn(),
    onBytes: (bytes) => events.push(standardPumpFrameDecoder.decodeFrame(bytes)?.event),
    onDisconnected: vi.fn(),
  });
  await vi.advanceTimersByTimeAsync(0);
  return events;
}

test.each([
  [{}, 1],
  [{ isDiscoverable: false }, 0],
  [{ isInRange: false }, 0],
])('a scan with %j finds %i pumps', async (controls, expectedCount) => {
  const onPumpFound = vi.fn();

  createFixture(controls).simulator.startScan({ onPumpFound, onScanFailed: vi.fn() });
  await vi.advanceTimersByTimeAsync(0);

  expect(onPumpFound).toHaveBeenCalledTimes(expectedCount);
});

test('the pump ticks only while it is switched on', async () => {
  const { simulator } = createFixture();
  const events = await collectEvents(simulator);

  simulator.switchOn();
  vi.advanceTimersByTime(2 * PUMP_TICK_INTERVAL_MS);
  simulator.switchOff();
  vi.advanceTimersByTime(2 * PUMP_TICK_INTERVAL_MS);

  expect(events).toEqual(['on', 'tick', 'tick', 'off']);
});

test('repeatLastEvent sends the latest switch event again', async () => {
  const { simulator } = createFixture();
  const events = await collectEvents(simulator);
  simulator.switchOn();

  simulator.repeatLastEvent();

  expect(events).toEqual(['on', 'on']);
});

test('a simulator restored from JSON continues its session', async () => {
  const { store, simulator } = createFixture();
  simulator.switchOn();

  const restored = createFixture(JSON.parse(JSON.stringify(store.getState())));

  expect(await collectEvents(restored.simulator)).toEqual(['on', 'tick']);
});
