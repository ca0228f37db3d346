import { ARTICLES } from '@baby-tracker/articles';
import { standardPumpFrameDecoder } from '@baby-tracker/domain';
import { createDeviceClock } from '@baby-tracker/mobile/src/adapters/device-clock';
import {
  createDeviceNetworkStatus,
  createServerTransport,
} from '@baby-tracker/mobile/src/adapters/device-network';
import { deviceSqlite } from '@baby-tracker/mobile/src/adapters/device-sqlite';
import type { Services } from '@baby-tracker/mobile/src/services/services';

import { createBrowserCallClient } from './browser-call-client';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserDocumentPicker } from './browser-document-picker';
import { browserFiles } from './browser-files';
import { browserSecureStorage } from './browser-secure-storage';
import { browserSharing } from './browser-sharing';
import { lockScreenStore, notificationsStore } from './notification-stores';
import { createFakeLockScreen } from '../fakes/fake-lock-screen';
import { createFakeNotifications } from '../fakes/fake-notifications';

/** The services that `createDevServices` does not supply itself. */
export type PlatformServices = Omit<Services, 'authClient' | 'billingClient' | 'pumpTransport'>;

/** The device adapters that also run in a browser, and browser versions of the others. */
export function createBrowserServices(
  serverUrl: string,
  getSimulatedNow: () => number,
): PlatformServices {
  return {
    ...browserSharing.services,
    bundledArticles: ARTICLES,
    callClient: createBrowserCallClient(),
    clock: createDeviceClock(),
    createId: () => crypto.randomUUID(),
    DateTimePicker: BrowserDateTimePicker,
    documentPicker: browserDocumentPicker,
    files: browserFiles,
    lockScreen: createFakeLockScreen(lockScreenStore),
    networkStatus: createDeviceNetworkStatus(),
    notifications: createFakeNotifications(notificationsStore, getSimulatedNow),
    openSystemSettings() {
      alert('On a phone, this opens the system settings. Here, use the dev panel.');
      return Promise.resolve();
    },
    pumpFrameDecoder: standardPumpFrameDecoder,
    secureStorage: browserSecureStorage,
    server: createServerTransport(serverUrl),
    sqlite: deviceSqlite,
  };
}
