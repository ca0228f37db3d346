import {
  INITIAL_PUMP_STATE,
  listOpenPumpSessionIds,
  pumpStateSchema,
  reducePumpEvent,
  SECOND_MS,
  type PumpEvent,
  type PumpState,
  type PumpTransition,
} from '@baby-tracker/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStore } from '../../database/account-store';
import type { LocalValue } from '../../database/local-value';
import { selectRecordsByKey } from '../../database/record-rows';
import type { StoreWriter } from '../../database/store-writer';
import type { Services } from '../../services/services';

const PUMP_STATE: LocalValue<PumpState> = {
  key: 'pumpState',
  schema: pumpStateSchema,
  defaultValue: INITIAL_PUMP_STATE,
};

/** Limits disk flushes if a pump ticks more often than its profile specifies. */
const LAST_SEEN_WRITE_INTERVAL_MS = 20 * SECOND_MS;

export interface PumpStatus {
  /** Its link status and last-seen times can be newer than the stored ones. */
  pumpState: PumpState;
  /** True while events wait for the retry of a failed transaction. */
  hasWriteFailure: boolean;
}

interface QueuedEvent {
  event: PumpEvent;
  receivedAt: number;
}

/** Neither function rejects: an event whose transaction fails stays first in the queue. */
interface PumpEventQueue {
  status: StoreApi<PumpStatus>;
  dispatchEvent: (event: PumpEvent) => Promise<void>;
  flushEvents: () => Promise<void>;
}

/** Without record changes, these events alter only what is approximate or rebuilt at launch. */
function isDeferrableEvent(event: PumpEvent): boolean {
  return event.type === 'frame_received'
    ? event.frame.event === 'tick'
    : ['app_started', 'check_requested', 'link_changed'].includes(event.type);
}

function isWriteDue(
  event: PumpEvent,
  { state, changes }: PumpTransition,
  storedState: PumpState,
): boolean {
  const lastSeenAdvanceMs =
    (state.pairedPump?.lastSeenAt ?? 0) - (storedState.pairedPump?.lastSeenAt ?? 0);
  return (
    changes.length > 0 ||
    !isDeferrableEvent(event) ||
    Math.abs(lastSeenAdvanceMs) >= LAST_SEEN_WRITE_INTERVAL_MS
  );
}

/** Applies events one at a time, each with its state and record changes in one transaction. */
export function createPumpEventQueue(
  store: AccountStore,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): PumpEventQueue {
  const status = createStore<PumpStatus>(() => ({
    pumpState: store.getValue(PUMP_STATE),
    hasWriteFailure: false,
  }));
  const queuedEvents: QueuedEvent[] = [];
  const mutex = new Mutex();

  async function applyEvent(
    writer: StoreWriter,
    { event, receivedAt }: QueuedEvent,
  ): Promise<PumpState> {
    const { accountId } = store;
    const { pumpState } = status.getState();
    const storedSessions = await selectRecordsByKey<'pump_session'>(
      writer.transaction,
      listOpenPumpSessionIds(pumpState).map((id) => ({ ownerId: accountId, id })),
    );
    const context = { now: receivedAt, accountId, newSessionId: createId(), storedSessions };
    const transition = reducePumpEvent(pumpState, event, context);
    if (isWriteDue(event, transition, store.getValue(PUMP_STATE))) {
      await writer.applyChanges(transition.changes);
      await writer.setValue(PUMP_STATE, transition.state);
    }
    return transition.state;
  }

  async function applyQueuedEvents(): Promise<void> {
    for (const queuedEvent of [...queuedEvents]) {
      const pumpState = await store.runTransaction((writer) => applyEvent(writer, queuedEvent));
      queuedEvents.shift();
      status.setState({ pumpState, hasWriteFailure: false });
    }
  }

  function flushEvents(): Promise<void> {
    return mutex
      .runExclusive(applyQueuedEvents)
      .catch(() => status.setState({ hasWriteFailure: true }));
  }

  function dispatchEvent(event: PumpEvent): Promise<void> {
    queuedEvents.push({ event, receivedAt: clock.getNow() });
    return flushEvents();
  }

  return { status, dispatchEvent, flushEvents };
}
