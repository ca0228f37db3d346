import { getRunningPumpSession, SECOND_MS, type PumpEvent } from '@baby-tracker/domain';
import type { StoreApi } from 'zustand/vanilla';

import { createPumpConnection, type PumpConnection } from './pump-connection';
import { createPumpEventQueue, type PumpStatus } from './pump-event-queue';
import type { AccountStore } from '../../database/account-store';
import type { Services } from '../../services/services';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;

export interface PumpController extends Pick<PumpConnection, 'pairPump'> {
  status: StoreApi<PumpStatus>;
  /** Never rejects. A failed write shows in `status`, and is retried. */
  dispatchEvent: (event: PumpEvent) => Promise<void>;
  /** Uses Bluetooth only if a pump is paired. Returns the function that stops the controller. */
  startController: () => () => void;
  /** Call it when the app returns to the foreground. */
  resumeController: () => void;
  cancelPairing: () => void;
  forgetPump: () => Promise<void>;
}

/** Joins one account's pump connection, state machine and database. */
export function createPumpController(
  store: AccountStore,
  services: Pick<Services, 'clock' | 'createId' | 'pumpFrameDecoder' | 'pumpTransport'>,
): PumpController {
  const { status, dispatchEvent, flushEvents } = createPumpEventQueue(store, services);
  let isStarted = false;
  const connection = createPumpConnection({
    transport: services.pumpTransport,
    decoder: services.pumpFrameDecoder,
    onEvent(event) {
      // After a sign-out, the database is closed by the time that the link closes.
      if (isStarted) {
        void dispatchEvent(event);
      }
    },
  });

  function connectPairedPump(): void {
    const { pairedPump } = status.getState().pumpState;
    if (pairedPump !== null) {
      connection.connectPump(pairedPump.deviceId);
    }
  }

  function requestCheck(): void {
    const { pumpState, hasWriteFailure } = status.getState();
    if (hasWriteFailure) {
      void flushEvents();
    } else if (getRunningPumpSession(pumpState, services.clock.getNow()) !== null) {
      void dispatchEvent({ type: 'check_requested' });
    }
  }

  function startController(): () => void {
    isStarted = true;
    void dispatchEvent({ type: 'app_started' });
    connectPairedPump();
    const checkTimer = setInterval(requestCheck, CHECK_INTERVAL_MS);
    const unsubscribe = store.subscribe((topic) => {
      if (topic === 'records') {
        requestCheck();
      }
    });
    return () => {
      isStarted = false;
      clearInterval(checkTimer);
      unsubscribe();
      connection.disconnectPump();
    };
  }

  return {
    status,
    dispatchEvent,
    startController,
    resumeController() {
      requestCheck();
      connectPairedPump();
    },
    pairPump: connection.pairPump,
    cancelPairing: connection.disconnectPump,
    forgetPump() {
      connection.disconnectPump();
      return dispatchEvent({ type: 'pump_forgotten' });
    },
  };
}
