import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createAndroidBlePermissions, IOS_BLE_PERMISSIONS } from './ble-permissions';
import { createBlePumpTransport } from './ble-pump-transport';
import type { PumpTransport } from '../services/pump-transport';

export function createDevicePumpTransport(): PumpTransport {
  const permissions =
    Platform.OS === 'android'
      ? createAndroidBlePermissions(PermissionsAndroid, Platform.Version)
      : IOS_BLE_PERMISSIONS;
  return createBlePumpTransport((options) => new BleManager(options), permissions);
}
