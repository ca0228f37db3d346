import { getProfileEndpoint, type Profile, type Role } from '@baby-tracker/domain';
import { AppState } from 'react-native';

import { createApiClient, type ApiClient, type ApiSession } from '../../api/api-client';
import { SocketClient } from '../../api/socket-client';
import type { AccountStore } from '../../database/account-store';
import type { Services } from '../../services/services';
import { SyncClient } from '../../sync/sync-client';
import type { SyncContext } from '../../sync/sync-logs';

interface ConnectionOptions extends ApiSession, Pick<SyncContext, 'recoverRecords'> {
  services: Services;
  store: AccountStore;
  onProfile: (profile: Profile) => void;
}

export interface AccountConnection {
  api: ApiClient;
  socket: SocketClient;
  sync: SyncClient;
  /** Returns the function that stops the socket and the sync. */
  startConnection: (role: Role) => () => void;
}

/** Joins the HTTP client, the socket and the sync client of one session token. */
export function createAccountConnection({
  services,
  store,
  token,
  onSessionEnd,
  onProfile,
  recoverRecords,
}: ConnectionOptions): AccountConnection {
  const { server, networkStatus, clock } = services;
  const api = createApiClient(services, { token, onSessionEnd });
  const sync = new SyncClient({ store, api, getNow: clock.getNow, recoverRecords });
  // A refused socket does not say why. The profile request tells an expiry from a deletion.
  const socket = new SocketClient({
    server,
    networkStatus,
    token,
    onUnauthorized: () => void refreshProfile(),
  });

  async function refreshProfile(): Promise<void> {
    const result = await api.sendRequest(getProfileEndpoint, {});
    if (result.status === 'ok') {
      onProfile(result.data);
    }
  }

  function resumeConnection(): void {
    if (!socket.status.getState().isConnected || !networkStatus.isOnline()) {
      socket.connect();
    }
    void sync.requestSync();
  }

  socket.subscribe((message) => {
    if (message.type === 'authenticated' || message.type === 'account_changed') {
      void refreshProfile();
    }
    sync.handleMessage(message);
  });

  function startConnection(role: Role): () => void {
    const stopSync = role === 'parent' ? sync.start() : null;
    const unsubscribeFromNetwork = networkStatus.subscribe(resumeConnection);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        resumeConnection();
      }
    });
    socket.connect();
    return () => {
      stopSync?.();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      socket.disconnect();
    };
  }

  return { api, socket, sync, startConnection };
}
