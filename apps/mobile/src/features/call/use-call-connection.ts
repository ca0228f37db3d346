import { issueCallCredentialsEndpoint, SECOND_MS, type Call } from '@baby-tracker/domain';
import { useEffect, useReducer } from 'react';

import type { CallClientEvent, MediaAccess, MediaState } from '../../services/call-client';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';

/** Short enough for a retry within the server's join timeout. */
const CREDENTIALS_TIMEOUT_MS = 8 * SECOND_MS;

export interface CallConnection {
  /** Null while the devices are opening. */
  access: MediaAccess | null;
  isConnected: boolean;
  isReplaced: boolean;
  remoteMedia: MediaState;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

type ConnectionEvent =
  | CallClientEvent
  | { type: 'devices-opened'; access: MediaAccess }
  | { type: 'clock-compared'; clockOffsetMs: number };

const INITIAL_CONNECTION: CallConnection = {
  access: null,
  isConnected: false,
  isReplaced: false,
  remoteMedia: { isMicrophoneOn: true, isCameraOn: true },
  clockOffsetMs: 0,
};

function applyConnectionEvent(connection: CallConnection, event: ConnectionEvent): CallConnection {
  switch (event.type) {
    case 'devices-opened':
      return { ...connection, access: event.access };
    case 'clock-compared':
      return { ...connection, clockOffsetMs: event.clockOffsetMs };
    case 'user-joined':
      return { ...connection, isConnected: true };
    case 'user-offline':
      return { ...connection, isConnected: false };
    case 'user-media-changed':
      return { ...connection, remoteMedia: event.mediaState };
    case 'replaced':
      return { ...connection, isConnected: false, isReplaced: true };
  }
}

/** Joins the call on mount, and leaves it on unmount, which releases the camera and microphone. */
export function useCallConnection({ id: callId, isVoiceOnly }: Call): CallConnection {
  const { callClient, clock } = useServices();
  const { api, socket } = useAccount();
  const [connection, dispatchEvent] = useReducer(applyConnectionEvent, INITIAL_CONNECTION);

  useEffect(() => {
    void callClient
      .join({
        callId,
        isVoiceOnly,
        onEvent: dispatchEvent,
        signaling: {
          async fetchCredentials() {
            const result = await api.sendRequest(
              issueCallCredentialsEndpoint,
              { callId },
              CREDENTIALS_TIMEOUT_MS,
            );
            if (result.status !== 'ok') {
              return null;
            }
            const clockOffsetMs = result.data.serverTime - clock.getNow();
            dispatchEvent({ type: 'clock-compared', clockOffsetMs });
            return result.data;
          },
          sendMessage: (message) => socket.sendMessage(message),
          subscribe: (listener) => socket.subscribe(listener),
        },
      })
      .then((access) => dispatchEvent({ type: 'devices-opened', access }));
    return callClient.leave;
  }, [api, callClient, callId, clock, isVoiceOnly, socket]);

  return connection;
}
