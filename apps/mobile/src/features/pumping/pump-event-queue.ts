import {
  listOpenPumpSessionIds,
  reducePumpEvent,
  SECOND_MS,
  type PumpEvent,
  type PumpState,
  type PumpTransition,
} from '@baby-tracker/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readPumpState, writePumpState } from './pump-state-storage';
import type { AccountStore } from '../../database/account-store';
import { listRecentPumpSessions } from '../../database/pump-session-queries';
import { selectRecordsByKey } from '../../database/record-rows';
import type { StoreWriter } from '../../database/store-writer';
import type { Services } from '../../services/services';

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
    pumpState: readPumpState(store),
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
    const openSessions = await selectRecordsByKey<'pump_session'>(
      writer.transaction,
      listOpenPumpSessionIds(pumpState).map((id) => ({ ownerId: accountId, id })),
    );
    const recentSessions = await listRecentPumpSessions(writer.transaction, accountId);
    const storedSessions = [...openSessions, ...recentSessions];
    const context = { now: receivedAt, accountId, newSessionId: createId(), storedSessions };
    const transition = reducePumpEvent(pumpState, event, context);
    const storedState = readPumpState(store);
    if (isWriteDue(event, transition, storedState)) {
      await writer.applyChanges(transition.changes);
      await writePumpState(writer, transition.state, storedState);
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
