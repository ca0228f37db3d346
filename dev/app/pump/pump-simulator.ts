import {
  PUMP_BYTE_FRAME,
  PUMP_TICK_INTERVAL_MS,
  SECOND_MS,
  type PumpFrame,
} from '@baby-tracker/domain';
import type {
  DiscoveredPump,
  PumpLinkListener,
  PumpScanListener,
  PumpTransport,
} from '@baby-tracker/mobile/src/services/pump-transport';
import type { StoreApi } from 'zustand/vanilla';

import { corruptFrame, encodePumpFrame } from './encode-pump-frame';
import type { PumpSimulatorState } from './pump-simulator-state';

export const SIMULATED_PUMP: DiscoveredPump = {
  deviceId: 'simulated-pump',
  name: 'Simulated pump',
};

export interface PumpSimulator extends PumpTransport {
  switchOn: () => void;
  switchOff: () => void;
  /** Sends a "tick" ahead of the interval, as is useful after the clock was moved. */
  sendTick: () => void;
  /** Sends the latest "on" or "off" again, unchanged. */
  repeatLastEvent: () => void;
  /** Sends a corrupted frame that would start or end a session if it were accepted. */
  sendGarbledFrame: () => void;
}

function isReachable({ availability, isInRange }: PumpSimulatorState): boolean {
  return availability === 'ready' && isInRange;
}

function getScanResult(state: PumpSimulatorState): 'found' | 'not_found' | 'failed' {
  if (state.isScanFailing) {
    return 'failed';
  }
  return isReachable(state) && state.isDiscoverable ? 'found' : 'not_found';
}

/** Reports the selected value asynchronously, as a native module does, and then each change. */
function watchValue<Value>(
  store: StoreApi<PumpSimulatorState>,
  selectValue: (state: PumpSimulatorState) => Value,
  listener: (value: Value) => void,
): () => void {
  let isWatching = true;
  let reportedValue: Value | undefined;

  function reportChange(): void {
    const value = selectValue(store.getState());
    if (isWatching && value !== reportedValue) {
      reportedValue = value;
      listener(value);
    }
  }

  const unsubscribe = store.subscribe(reportChange);
  void Promise.resolve().then(reportChange);
  return () => {
    isWatching = false;
    unsubscribe();
  };
}

/** Simulates the phone's Bluetooth and one pump that follows docs/pump-protocol.md. */
export function createPumpSimulator(
  store: StoreApi<PumpSimulatorState>,
  getNow: () => number,
): PumpSimulator {
  const subscribers = new Set<PumpLinkListener>();

  function isSwitchedOn(): boolean {
    return store.getState().lastSwitchFrame?.event === 'on';
  }

  function buildFrame(event: PumpFrame['event']): PumpFrame {
    const lastSessionNo = store.getState().lastSwitchFrame?.sessionNo ?? 0;
    const sessionNo = event === 'on' ? lastSessionNo + 1 : lastSessionNo;
    return { event, sessionNo, ts: Math.floor(getNow() / SECOND_MS) };
  }

  function encodeFrame(frame: PumpFrame): Uint8Array {
    return encodePumpFrame(frame, store.getState().frameFormat);
  }

  function sendBytes(bytes: Uint8Array): void {
    subscribers.forEach((subscriber) => subscriber.onBytes(bytes));
  }

  function sendLastSwitchFrame(): void {
    const { lastSwitchFrame } = store.getState();
    if (lastSwitchFrame !== null) {
      sendBytes(encodeFrame(lastSwitchFrame));
    }
  }

  function sendTick(): void {
    if (isSwitchedOn()) {
      sendBytes(encodeFrame(buildFrame('tick')));
    }
  }

  function sendGarbledFrame(): void {
    const bytes = encodeFrame(buildFrame(isSwitchedOn() ? 'off' : 'on'));
    sendBytes(corruptFrame(bytes, PUMP_BYTE_FRAME.tsOffset));
  }

  function setSwitchedOn(isOn: boolean): void {
    if (isOn !== isSwitchedOn()) {
      store.setState({ lastSwitchFrame: buildFrame(isOn ? 'on' : 'off') });
      sendLastSwitchFrame();
    }
  }

  function startScan(listener: PumpScanListener): () => void {
    return watchValue(store, getScanResult, (result) => {
      if (result === 'found') {
        listener.onPumpFound(SIMULATED_PUMP);
      } else if (result === 'failed') {
        listener.onScanFailed();
      }
    });
  }

  function openLink(deviceId: string, listener: PumpLinkListener): () => void {
    let tickTimer: ReturnType<typeof setInterval> | undefined;
    const stopWatching = watchValue(store, isReachable, handleReachability);

    function closeLink(): void {
      stopWatching();
      clearInterval(tickTimer);
      subscribers.delete(listener);
    }

    function acceptLink(): void {
      subscribers.add(listener);
      tickTimer = setInterval(sendTick, PUMP_TICK_INTERVAL_MS);
      listener.onConnected();
      sendLastSwitchFrame();
      sendTick();
    }

    function handleReachability(isPumpReachable: boolean): void {
      const isRefused =
        store.getState().isRefusingConnections || deviceId !== SIMULATED_PUMP.deviceId;
      const hasDropped = !isPumpReachable && subscribers.has(listener);
      if (isRefused || hasDropped) {
        closeLink();
        listener.onDisconnected();
      } else if (isPumpReachable) {
        acceptLink();
      }
    }

    return closeLink;
  }

  return {
    // The `availability` control decides the answer, so there is no prompt to show.
    requestPermission: () => Promise.resolve(),
    watchAvailability: (listener) => watchValue(store, (state) => state.availability, listener),
    startScan,
    openLink,
    switchOn: () => setSwitchedOn(true),
    switchOff: () => setSwitchedOn(false),
    sendTick,
    repeatLastEvent: sendLastSwitchFrame,
    sendGarbledFrame,
  };
}
