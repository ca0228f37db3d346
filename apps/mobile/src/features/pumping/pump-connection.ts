import {
  SECOND_MS,
  type PumpEvent,
  type PumpFrameDecoder,
  type PumpState,
} from '@baby-tracker/domain';

import type { DiscoveredPump, PumpTransport } from '../../services/pump-transport';

const PAIRING_TIMEOUT_MS = 15 * SECOND_MS;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

type PairingResult = 'paired' | 'failed' | 'cancelled';

interface PumpConnectionOptions {
  transport: PumpTransport;
  decoder: PumpFrameDecoder;
  /** Receives the events for `reducePumpEvent`, which must be applied in this order. */
  onEvent: (event: PumpEvent) => void;
}

export interface PumpConnection {
  /** Makes one attempt. On success it emits "pump_paired" and stays connected. */
  pairPump: (pump: DiscoveredPump) => Promise<PairingResult>;
  /** Keeps a paired pump connected. Call it at launch, and on resume to skip the retry delay. */
  connectPump: (deviceId: string) => void;
  /** Cancels a pairing, closes the link and stops reconnecting. */
  disconnectPump: () => void;
}

export function createPumpConnection({
  transport,
  decoder,
  onEvent,
}: PumpConnectionOptions): PumpConnection {
  let link: { deviceId: string; close: () => void } | null = null;
  let pairing: { name: string; resolve: (result: PairingResult) => void } | null = null;
  let stopWatching: (() => void) | null = null;
  let pairingTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function emitLinkStatus(linkStatus: PumpState['linkStatus']): void {
    onEvent({ type: 'link_changed', linkStatus });
  }

  function emitFrame(bytes: Uint8Array): void {
    const frame = decoder.decodeFrame(bytes);
    if (frame !== null) {
      onEvent({ type: 'frame_received', frame });
    }
  }

  function openLink(deviceId: string): void {
    clearTimeout(retryTimer);
    const close = transport.openLink(deviceId, {
      onConnected: () => handleConnected(deviceId),
      onBytes: emitFrame,
      onDisconnected: () => handleDisconnected(deviceId),
    });
    link = { deviceId, close };
    emitLinkStatus('connecting');
  }

  function closeLink(): void {
    clearTimeout(retryTimer);
    if (link !== null) {
      link.close();
      link = null;
      emitLinkStatus('disconnected');
    }
  }

  function finishPairing(result: PairingResult): void {
    clearTimeout(pairingTimer);
    pairing?.resolve(result);
    pairing = null;
  }

  function connectWhileAvailable(deviceId: string): void {
    stopWatching = transport.watchAvailability((availability) => {
      if (availability !== 'ready') {
        closeLink();
      } else if (link === null) {
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
        openLink(deviceId);
      }
    });
  }

  function handleConnected(deviceId: string): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    if (pairing !== null) {
      onEvent({ type: 'pump_paired', deviceId, name: pairing.name });
      finishPairing('paired');
      connectWhileAvailable(deviceId);
    }
    emitLinkStatus('connected');
  }

  function handleDisconnected(deviceId: string): void {
    closeLink();
    if (pairing !== null) {
      finishPairing('failed');
      return;
    }
    retryTimer = setTimeout(() => openLink(deviceId), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function disconnectPump(): void {
    finishPairing('cancelled');
    stopWatching?.();
    stopWatching = null;
    closeLink();
  }

  function connectPump(deviceId: string): void {
    if (link?.deviceId !== deviceId) {
      disconnectPump();
      connectWhileAvailable(deviceId);
    }
  }

  function pairPump({ deviceId, name }: DiscoveredPump): Promise<PairingResult> {
    disconnectPump();
    return new Promise((resolve) => {
      pairing = { name, resolve };
      pairingTimer = setTimeout(() => handleDisconnected(deviceId), PAIRING_TIMEOUT_MS);
      openLink(deviceId);
    });
  }

  return { pairPump, connectPump, disconnectPump };
}
