import { randomUUID } from 'node:crypto';

import {
  applyRecordChange,
  INITIAL_PUMP_STATE,
  parseJsonAs,
  pumpStateSchema,
  reducePumpEvent,
  type Entry,
  type PumpEvent,
  type RecordChange,
} from '@baby-tracker/domain';

/** Runs the pump state machine, parsing its state from JSON for each event as after a restart. */
export function createPumpHarness() {
  const accountId = randomUUID();
  const clientId = randomUUID();
  const sessionsById = new Map<string, Entry<'pump_session'>>();
  let stateJson = JSON.stringify(INITIAL_PUMP_STATE);

  function getState() {
    const state = parseJsonAs(pumpStateSchema, stateJson);
    if (state === null) {
      throw new Error(`stateJson does not match pumpStateSchema: ${stateJson}`);
    }
    return state;
  }

  /** Keeps the records, as a sign-out and a sign-in do. */
  function resetState() {
    stateJson = JSON.stringify(INITIAL_PUMP_STATE);
  }

  function listSessions() {
    return [...sessionsById.values()];
  }

  function applyChange(change: RecordChange) {
    const stamp = { accountId, clientId, time: 1 };
    const record = applyRecordChange(sessionsById.get(change.key.id), change, stamp);
    if (record === null) {
      throw new Error(`change.key.id ${change.key.id} is not a stored session`);
    }
    sessionsById.set(record.id, record as Entry<'pump_session'>);
  }

  function dispatchEvent(event: PumpEvent, now: number) {
    const context = { now, accountId, newSessionId: randomUUID(), storedSessions: listSessions() };
    const transition = reducePumpEvent(getState(), event, context);
    transition.changes.forEach(applyChange);
    stateJson = JSON.stringify(transition.state);
    return transition.changes;
  }

  return { accountId, getState, resetState, listSessions, applyChange, dispatchEvent };
}
