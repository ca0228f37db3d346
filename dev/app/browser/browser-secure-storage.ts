import type { SecureStorage } from '@baby-tracker/mobile/src/services/secure-storage';

export const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
};
