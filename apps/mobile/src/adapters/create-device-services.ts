import { ARTICLES } from '@baby-tracker/articles';
import { standardPumpFrameDecoder } from '@baby-tracker/domain';
import { randomUUID } from 'expo-crypto';
import * as iap from 'expo-iap';
import { Linking, Platform } from 'react-native';

import { createDevicePumpTransport } from './ble-device-transport';
import { createDeviceCallClient } from './device-call-client';
import { createDeviceClock } from './device-clock';
import { DeviceDateTimePicker } from './device-date-time-picker';
import { deviceDocumentPicker } from './device-document-picker';
import { deviceFiles } from './device-files';
import { createDeviceNetworkStatus, createServerTransport } from './device-network';
import { createDeviceNotifications } from './device-notifications';
import { deviceSecureStorage } from './device-secure-storage';
import { deviceMailComposer, devicePdfPrinter, deviceShareSheet } from './device-sharing';
import { deviceSqlite } from './device-sqlite';
import { createIapBillingClient } from './iap-billing-client';
import { createLiveActivityLockScreen } from './live-activity-lock-screen';
import { createNotificationLockScreen } from './notification-lock-screen';
import { createHttpAuthClient } from '../api/http-auth-client';
import type { Services } from '../services/services';

export function createDeviceServices(serverUrl: string): Services {
  const server = createServerTransport(serverUrl);
  const networkStatus = createDeviceNetworkStatus();
  return {
    authClient: createHttpAuthClient({ server, networkStatus }),
    billingClient: createIapBillingClient(iap, Platform.OS === 'ios' ? 'app_store' : 'google_play'),
    bundledArticles: ARTICLES,
    callClient: createDeviceCallClient(),
    clock: createDeviceClock(),
    createId: () => randomUUID().toLowerCase(),
    DateTimePicker: DeviceDateTimePicker,
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    mailComposer: deviceMailComposer,
    lockScreen:
      Platform.OS === 'ios' ? createLiveActivityLockScreen() : createNotificationLockScreen(),
    networkStatus,
    notifications: createDeviceNotifications(),
    openSystemSettings: () => Linking.openSettings(),
    pdfPrinter: devicePdfPrinter,
    pumpFrameDecoder: standardPumpFrameDecoder,
    pumpTransport: createDevicePumpTransport(),
    secureStorage: deviceSecureStorage,
    server,
    shareSheet: deviceShareSheet,
    sqlite: deviceSqlite,
  };
}
