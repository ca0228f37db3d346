import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../services/secure-storage';

// iOS relaunches the app for a Bluetooth event while the phone is locked, so the default of
// WHEN_UNLOCKED would make the session unreadable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
