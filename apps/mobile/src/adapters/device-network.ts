import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkStatus, ServerTransport } from '../services/network';

export function createDeviceNetworkStatus(): NetworkStatus {
  const isOnlineStore = createStore(() => true);

  function applyState({ isConnected }: NetworkState): void {
    isOnlineStore.setState(isConnected !== false);
  }

  function refreshState(): void {
    // An unknown state counts as online, so that requests are still attempted.
    getNetworkStateAsync().then(applyState, () => applyState({}));
  }

  addNetworkStateListener(applyState);
  // A change that happens while the app is suspended emits no event.
  AppState.addEventListener('change', refreshState);
  refreshState();
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}

export function createServerTransport(url: string): ServerTransport {
  return {
    url,
    fetch: (requestUrl, init) => fetch(requestUrl, init),
    openSocket: (socketUrl) => new WebSocket(socketUrl),
  };
}
