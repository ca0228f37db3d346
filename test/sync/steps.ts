import {
  DAY_MS,
  listLogsEndpoint,
  MINUTE_MS,
  pullEndpoint,
  pushEndpoint,
  SECOND_MS,
} from '@baby-tracker/domain';
import { ApiError } from '@baby-tracker/mobile/src/api/api-client';
import fc from 'fast-check';

import { killDuringSync, NETWORK_FAULTS, syncPhone } from './faults';
import { OPERATIONS } from './operations';
import { PHONE_COUNT, type Simulation } from './simulation';

const MAX_STEP_COUNT = 50;
/** Few targets make phones edit the same records. */
const MAX_TARGET_INDEX = 4;
/** About the number of SQLite calls in a sync that pushes and pulls. */
const MAX_CALLS_BEFORE_KILL = 22;
/** These lie on both sides of the server's limit of one minute. */
const DURATIONS_MS = [SECOND_MS, 50 * SECOND_MS, 90 * SECOND_MS, 7 * MINUTE_MS, DAY_MS];

function buildStep(weight: number, kind: string, fields = {}) {
  const arbitrary = fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary };
}

const phoneIndex = fc.nat(PHONE_COUNT - 1);
const path = fc.constantFrom(pushEndpoint.path, pullEndpoint.path, listLogsEndpoint.path);
const fault = fc.constantFrom(...Object.keys(NETWORK_FAULTS));
const clockErrorMs = fc.constantFrom(0, ...DURATIONS_MS, ...DURATIONS_MS.map((value) => -value));
const writeFields = {
  phoneIndex,
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  targetIndex: fc.nat(MAX_TARGET_INDEX),
};

const SIMPLE_STEPS = [
  buildStep(16, 'write', writeFields),
  buildStep(4, 'sync', { phoneIndex }),
  buildStep(4, 'setClock', { phoneIndex, clockErrorMs }),
  buildStep(2, 'advanceTime', { durationMs: fc.constantFrom(...DURATIONS_MS) }),
  buildStep(1, 'deliverDelayedRequests'),
  buildStep(1, 'takeBackup'),
  buildStep(1, 'restoreBackup'),
];

const concurrentSteps = fc.array(fc.oneof(...SIMPLE_STEPS), { minLength: 1, maxLength: 4 });

export const historyArbitrary = fc.array(
  fc.oneof(
    ...SIMPLE_STEPS,
    buildStep(3, 'syncWithNetworkFault', {
      phoneIndex,
      fault,
      path: fc.constant(pushEndpoint.path),
    }),
    buildStep(2, 'syncWithNetworkFault', { phoneIndex, fault, path }),
    buildStep(2, 'syncWithConcurrentSteps', { phoneIndex, path, concurrentSteps }),
    buildStep(2, 'writeDuringPush', writeFields),
    buildStep(3, 'killDuringSync', {
      phoneIndex,
      callCount: fc.noBias(fc.nat(MAX_CALLS_BEFORE_KILL)),
    }),
  ),
  { maxLength: MAX_STEP_COUNT, size: 'max' },
);

/** A fault may make a request fail. Any other error of a sync fails the history. */
function ignoreApiError(error: unknown) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Runs `step.concurrentSteps` between the server's answer to `step.path` and its arrival. */
async function syncWithConcurrentSteps(simulation: Simulation, step) {
  // A phone runs one sync at a time.
  const steps = step.concurrentSteps.filter(
    (other) => other.kind !== 'sync' || other.phoneIndex !== step.phoneIndex,
  );
  let concurrentRun = Promise.resolve();
  await syncPhone(simulation, simulation.phones[step.phoneIndex], {
    path: step.path,
    async handleRequest(deliverRequest) {
      const response = await deliverRequest();
      concurrentRun = runSteps(simulation, steps);
      await concurrentRun;
      return response;
    },
  }).catch(ignoreApiError);
  // The API client turns an error of these steps into a failed request, so it is rethrown here.
  await concurrentRun;
}

async function runStep(simulation: Simulation, step) {
  const phone = simulation.phones[step.phoneIndex];
  switch (step.kind) {
    case 'write':
      return OPERATIONS[step.operation]({ simulation, phone, targetIndex: step.targetIndex });
    case 'sync':
      return syncPhone(simulation, phone);
    case 'setClock':
      phone.clockErrorMs = step.clockErrorMs;
      return;
    case 'advanceTime':
      return simulation.advanceTime(step.durationMs);
    case 'deliverDelayedRequests':
      return simulation.deliverDelayedRequests();
    case 'takeBackup':
      return simulation.takeBackup();
    case 'restoreBackup':
      return simulation.restoreBackup();
    case 'syncWithNetworkFault': {
      const interception = { path: step.path, handleRequest: NETWORK_FAULTS[step.fault] };
      return syncPhone(simulation, phone, interception).catch(ignoreApiError);
    }
    case 'syncWithConcurrentSteps':
      return syncWithConcurrentSteps(simulation, step);
    case 'writeDuringPush': {
      // The first edit puts the target into the push.
      const write = { ...step, kind: 'write' };
      await runStep(simulation, { ...write, operation: 'editTime' });
      return syncWithConcurrentSteps(simulation, {
        ...step,
        path: pushEndpoint.path,
        concurrentSteps: [write],
      });
    }
    case 'killDuringSync':
      return killDuringSync(simulation, phone, step.callCount);
    default:
      throw new Error(`Unknown step.kind: ${step.kind}`);
  }
}

export async function runSteps(simulation: Simulation, steps) {
  for (const step of steps) {
    simulation.advanceTime(1);
    await runStep(simulation, step);
  }
}
