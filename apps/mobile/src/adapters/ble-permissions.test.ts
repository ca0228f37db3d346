import { expect, test, vi } from 'vitest';

import { createAndroidBlePermissions } from './ble-permissions';

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
  const permissionsApi = { check: vi.fn(), requestMultiple: vi.fn() };

  await createAndroidBlePermissions(permissionsApi, apiLevel).requestMissing();

  expect(permissionsApi.requestMultiple).toHaveBeenCalledExactlyOnceWith(expectedPermissions);
});

test('checkGranted is false when one of two permissions is missing', async () => {
  const permissionsApi = {
    check: async (name: string) => name.endsWith('SCAN'),
    requestMultiple: vi.fn(),
  };

  expect(await createAndroidBlePermissions(permissionsApi, 31).checkGranted()).toBe(false);
});
