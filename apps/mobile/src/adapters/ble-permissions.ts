import type { Permission, PermissionsAndroid } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

export interface BlePermissions {
  checkGranted: () => Promise<boolean>;
  requestMissing: () => Promise<void>;
}

/** iOS prompts when the manager is created, and reports a refusal as the state "Unauthorized". */
export const IOS_BLE_PERMISSIONS: BlePermissions = {
  checkGranted: () => Promise.resolve(true),
  requestMissing: () => Promise.resolve(),
};

export function createAndroidBlePermissions(
  permissionsApi: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
  apiLevel: number,
): BlePermissions {
  // Scanning without the location permission needs the config plugin's `neverForLocation` option.
  const permissions: Permission[] =
    apiLevel >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];

  return {
    async checkGranted() {
      const results = await Promise.all(permissions.map((name) => permissionsApi.check(name)));
      return results.every((isGranted) => isGranted);
    },
    async requestMissing() {
      await permissionsApi.requestMultiple(permissions);
    },
  };
}
