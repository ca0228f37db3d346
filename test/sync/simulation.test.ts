import { countUnsyncedRecords } from '@baby-tracker/mobile/src/database/sync-repository';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { syncPhone } from './faults';
import { createBaby, editRecord, OPERATIONS } from './operations';
import { normalizeRecords } from './phone';
import { Simulation } from './simulation';
import { historyArbitrary, runSteps } from './steps';
import { TEST_WRITE_TIME } from '../support/build-record';
import { createCaregiver } from '../support/caregivers';
import { startServerForFile } from '../support/server-fixture';
import { pullRecords } from '../support/server-records';

function readPositiveInteger(variableName: string, defaultValue: number) {
  const value = Number(process.env[variableName] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new RangeError(
      `${variableName} must be a positive integer, received ${process.env[variableName]}`,
    );
  }
  return value;
}

const RUN_COUNT = readPositiveInteger('SYNC_RUN_COUNT', 20);
const SEED = readPositiveInteger('SYNC_SEED', 1);
/** Leaves time to shrink a failing history. */
const TIMEOUT_MS = 300_000 + RUN_COUNT * 5000;

const clock = { now: TEST_WRITE_TIME, getNow: () => clock.now };
const server = await startServerForFile({ clock, environment: { REQUESTS_PER_MINUTE: '1000000' } });
const owner = await server.createAccount({ id: '00000000-0000-4000-8000-0000000000a1' });
const caregiver = await createCaregiver(server, owner, {
  id: '00000000-0000-4000-8000-0000000000a2',
});

async function syncEveryPhone(simulation: Simulation) {
  for (const phone of simulation.phones) {
    await syncPhone(simulation, phone);
  }
}

/** The first round pushes every write, and the second pulls it to every phone. */
async function syncTwoRounds(simulation: Simulation) {
  await syncEveryPhone(simulation);
  await syncEveryPhone(simulation);
}

async function shareFirstRecords(simulation: Simulation) {
  const context = { simulation, phone: simulation.phones[0], targetIndex: 0 };
  await createBaby(context);
  await OPERATIONS.createBottle(context);
  await OPERATIONS.startTimer(context);
  await syncEveryPhone(simulation);
}

/** Each invalid record must still be on its author's phone as rejected, where it is then corrected. */
async function correctInvalidRecords(simulation: Simulation) {
  for (const record of simulation.model.listInvalidRecords()) {
    const phone = simulation.phones.find(({ clientId }) => clientId === record.updatedByClientId);
    expect(await phone.listRecords()).toContainEqual(record);
    expect(await countUnsyncedRecords(phone.store.reader)).not.toMatchObject({ rejectedCount: 0 });
    await editRecord({ simulation, phone }, record, { payload: { amountMl: 60 } });
  }
}

async function expectReplicasToEqualModel({ model, phones }: Simulation) {
  const expectedRecords = model.listRecords();
  const serverRecords = [
    ...(await pullRecords(server, owner)),
    ...(await pullRecords(server, caregiver)),
  ];
  expect(normalizeRecords(serverRecords), 'server').toEqual(expectedRecords);

  for (const [phoneIndex, phone] of phones.entries()) {
    expect(await phone.listRecords(), `phone ${phoneIndex}`).toEqual(
      expectedRecords.filter(
        ({ ownerId, babyId }) => ownerId === phone.accountId || babyId !== null,
      ),
    );
    expect(await countUnsyncedRecords(phone.store.reader), `phone ${phoneIndex}`).toEqual({
      pendingCount: 0,
      rejectedCount: 0,
    });
  }
}

async function runHistory(steps) {
  const simulation = new Simulation({ server, clock, owner, caregiver });
  await simulation.start();
  try {
    await shareFirstRecords(simulation);

    await runSteps(simulation, steps);
    await simulation.deliverDelayedRequests();
    await syncTwoRounds(simulation);
    if (simulation.model.listInvalidRecords().length > 0) {
      await correctInvalidRecords(simulation);
      await syncTwoRounds(simulation);
    }

    await expectReplicasToEqualModel(simulation);
  } finally {
    await simulation.stop();
  }
}

test(
  `once faults stop, every replica equals the model (${RUN_COUNT} histories, seed ${SEED})`,
  { timeout: TIMEOUT_MS },
  () =>
    fc.assert(fc.asyncProperty(historyArbitrary, runHistory), { numRuns: RUN_COUNT, seed: SEED }),
);
