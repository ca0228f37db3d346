import { randomUUID } from 'node:crypto';

import { NORMAL_CONDITIONS, simulatePhone } from '@baby-tracker/dev/app/fakes/simulated-phone';
import { createPumpSimulator, SIMULATED_PUMP } from '@baby-tracker/dev/app/pump/pump-simulator';
import { INITIAL_PUMP_SIMULATOR_STATE } from '@baby-tracker/dev/app/pump/pump-simulator-state';
import {
  buildDeleteChange,
  getEntryDurationSeconds,
  getPumpConnectionState,
  HOUR_MS,
  INITIAL_PUMP_STATE,
  MINUTE_MS,
  SECOND_MS,
  standardPumpFrameDecoder,
} from '@baby-tracker/domain';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { createNodeSqlite } from '@baby-tracker/test/support/node-sqlite';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createPumpController } from './pump-controller';
import { readPumpState, writePumpState } from './pump-state-storage';
import { AccountStore } from '../../database/account-store';
import { selectRecords } from '../../database/record-rows';

/** Starts with a paired pump that has run for 5 minutes. */
async function createRunningFixture() {
  vi.useFakeTimers({ now: TEST_NOW });
  const sqlite = createNodeSqlite();
  onTestFinished(() => {
    vi.useRealTimers();
    sqlite.deleteDirectory();
  });
  const phone = createStore(() => NORMAL_CONDITIONS);
  const pumpConditions = createStore(() => INITIAL_PUMP_SIMULATOR_STATE);
  const pump = createPumpSimulator(pumpConditions, Date.now);
  const services = {
    ...simulatePhone({ clock: { getNow: Date.now }, sqlite }, phone),
    createId: randomUUID,
    pumpFrameDecoder: standardPumpFrameDecoder,
    pumpTransport: pump,
  };
  const store = await AccountStore.open(services, randomUUID());
  const controller = createPumpController(store, services);
  const stopController = controller.startController();
  await controller.pairPump(SIMULATED_PUMP);
  pump.switchOn();
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);

  function listSessions() {
    return selectRecords(store.reader, sql`WHERE type = 'pump_session'`);
  }

  async function listDurationSeconds() {
    await vi.advanceTimersByTimeAsync(0);
    return (await listSessions()).map(getEntryDurationSeconds);
  }

  return {
    phone,
    pumpConditions,
    pump,
    services,
    store,
    controller,
    stopController,
    listSessions,
    listDurationSeconds,
  };
}

test('a minute of ticks at 1 Hz makes three writes, none of them to a record', async () => {
  const { pump, store } = await createRunningFixture();
  const topics = [];
  store.subscribe((topic) => topics.push(topic));

  setInterval(pump.sendTick, SECOND_MS);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(topics).toEqual(['values', 'values', 'values']);
});

test('a link loss ends the session at its last frame without a further event', async () => {
  const { pumpConditions, listDurationSeconds } = await createRunningFixture();

  pumpConditions.setState({ isInRange: false });
  await vi.advanceTimersByTimeAsync(11 * MINUTE_MS);

  expect(await listDurationSeconds()).toEqual([300]);
});

test('resuming applies the link-loss timeout that passed while timers were suspended', async () => {
  const { controller, listDurationSeconds } = await createRunningFixture();
  vi.setSystemTime(TEST_NOW + HOUR_MS);

  controller.resumeController();

  expect(await listDurationSeconds()).toEqual([300]);
});

test('a launch an hour after a kill ends the session at its last stored frame', async () => {
  const { pumpConditions, services, store, stopController, listDurationSeconds } =
    await createRunningFixture();
  stopController();
  pumpConditions.setState({ isInRange: false });
  vi.setSystemTime(TEST_NOW + HOUR_MS);

  createPumpController(
    await AccountStore.open(services, store.accountId),
    services,
  ).startController();

  expect(await listDurationSeconds()).toEqual([300]);
});

test('a repeated "on" of a finished session is ignored after a relaunch', async () => {
  const { pump, pumpConditions, services, store, stopController, listDurationSeconds } =
    await createRunningFixture();
  const onFrame = pumpConditions.getState().lastSwitchFrame;
  pump.switchOff();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  stopController();
  const controller = createPumpController(
    await AccountStore.open(services, store.accountId),
    services,
  );

  await controller.dispatchEvent({ type: 'frame_received', frame: onFrame });

  expect(await listDurationSeconds()).toEqual([300]);
});

test('pairing again without the stored state continues the running record', async () => {
  const { pump, services, store, stopController, listDurationSeconds } =
    await createRunningFixture();
  stopController();
  await store.runTransaction((writer) =>
    writePumpState(writer, INITIAL_PUMP_STATE, readPumpState(store)),
  );
  const controller = createPumpController(store, services);
  controller.startController();

  await controller.pairPump(SIMULATED_PUMP);
  pump.switchOff();

  expect(await listDurationSeconds()).toEqual([300]);
});

test('an "off" that a full disk refused is saved once there is space', async () => {
  const { phone, pump, listDurationSeconds } = await createRunningFixture();
  phone.setState({ diskFault: 'full' });
  pump.switchOff();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  phone.setState({ diskFault: null });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await listDurationSeconds()).toEqual([300]);
});

test('deleting the running record ends the session at once', async () => {
  const { store, controller, listSessions } = await createRunningFixture();

  await store.applyChanges((await listSessions()).map(buildDeleteChange));
  await vi.advanceTimersByTimeAsync(0);

  expect(getPumpConnectionState(controller.status.getState().pumpState)).toBe('connected');
});

test('"off" ends a session whose deletion was undone', async () => {
  const { pump, store, listSessions, listDurationSeconds } = await createRunningFixture();
  const undoChanges = await store.applyChanges((await listSessions()).map(buildDeleteChange));
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  await store.applyChanges(undoChanges);

  pump.switchOff();

  expect(await listDurationSeconds()).toEqual([360]);
});
