import { ARTICLES } from '@baby-tracker/articles';
import { standardPumpFrameDecoder } from '@baby-tracker/domain';
import { randomUUID } from 'expo-crypto';
import * as iap from 'expo-iap';
import { Linking, Platform } from 'react-native';

import { createDeviceCallClient } from './device-call-client';
import { createDevicePumpTransport } from './ble-device-transport';
import { createDeviceClock } from './device-clock';
import { DeviceDateTimePicker } from './device-date-time-picker';
import { deviceFiles } from './device-files';
import { createDeviceNetworkStatus, createServerTransport } from './device-network';
import { deviceSecureStorage } from './device-secure-storage';
import { deviceSqlite } from './device-sqlite';
import { createIapBillingClient } from './iap-billing-client';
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
    files: deviceFiles,
    networkStatus,
    openSystemSettings: () => Linking.openSettings(),
    pumpFrameDecoder: standardPumpFrameDecoder,
    pumpTransport: createDevicePumpTransport(),
    secureStorage: deviceSecureStorage,
    server,
    sqlite: deviceSqlite,
  };
}
