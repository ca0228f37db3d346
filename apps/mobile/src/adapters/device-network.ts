import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkStatus, ServerTransport } from '../services/network';

export function createDeviceNetworkStatus(): NetworkStatus {
  const isOnlineStore = createStore(() => true);

  // An unknown state counts as online, so that requests are still attempted. `isConnected` would not
  // do: Android reports false for a transport that expo-network does not list, such as USB.
  function applyState({ type }: NetworkState): void {
    isOnlineStore.setState(type !== NetworkStateType.NONE);
  }

  function refreshState(): void {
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
