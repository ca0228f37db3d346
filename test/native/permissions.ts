import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Every permission that the app may ask for, with the package that uses it. */
const PACKAGES_BY_PERMISSION = {
  'android.permission.INTERNET': 'react-native',
  'android.permission.VIBRATE': 'expo-haptics',
  'android.permission.ACCESS_NETWORK_STATE': 'expo-network',
  'android.permission.ACCESS_WIFI_STATE': 'expo-network',
  'android.permission.POST_NOTIFICATIONS': 'expo-notifications',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'expo-notifications',
  'android.permission.SCHEDULE_EXACT_ALARM': 'expo-notifications',
  'com.android.vending.BILLING': 'expo-iap',

  'android.permission.BLUETOOTH': 'react-native-ble-plx',
  'android.permission.BLUETOOTH_ADMIN': 'react-native-ble-plx',
  'android.permission.BLUETOOTH_CONNECT': 'react-native-ble-plx',
  'android.permission.BLUETOOTH_SCAN': 'react-native-ble-plx',
  // Scanning needs location up to Android 11.
  'android.permission.ACCESS_COARSE_LOCATION': 'react-native-ble-plx',
  'android.permission.ACCESS_FINE_LOCATION': 'react-native-ble-plx',
  NSBluetoothAlwaysUsageDescription: 'react-native-ble-plx',
  'UIBackgroundModes.bluetooth-central': 'react-native-ble-plx',

  'android.permission.CAMERA': 'react-native-webrtc',
  'android.permission.RECORD_AUDIO': 'react-native-webrtc',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'react-native-incall-manager',
  'android.permission.WAKE_LOCK': 'react-native-incall-manager',
  NSCameraUsageDescription: 'react-native-webrtc',
  NSMicrophoneUsageDescription: 'react-native-webrtc',
  NSLocalNetworkUsageDescription: 'react-native-webrtc',
  'UIBackgroundModes.audio': 'react-native-webrtc',

  'com.apple.security.application-groups': 'expo-widgets',
};

/** Gradle merges the permissions of each linked library's manifest into the app's. */
function listLibraryPermissions(packageDirectory: string) {
  const manifestPath = join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    (match) => match[1],
  );
}

/** `modResults` is the native configuration that `expo config --type introspect` prints. */
export function listRequestedPermissions({ android, ios }, packageDirectories: string[]): string[] {
  const { manifest } = android.manifest;
  const declarations = [
    ...manifest['uses-permission'],
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map((element) => element.$);
  const blockedNames = declarations
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const names = [
    ...declarations.map((attributes) => attributes['android:name']),
    ...packageDirectories.flatMap(listLibraryPermissions),
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...ios.infoPlist.UIBackgroundModes.map((mode) => `UIBackgroundModes.${mode}`),
    ...Object.keys(ios.entitlements),
  ];
  return [...new Set(names)].filter((name) => !blockedNames.includes(name));
}

export function isPermissionUsed(permission: string, bundledSources: string[]) {
  return bundledSources.some((source) =>
    source.includes(`node_modules/${PACKAGES_BY_PERMISSION[permission]}/`),
  );
}
