import { PUMP_SERVICE_UUID } from '@baby-tracker/domain';
import type { BleManager, BleManagerOptions, State } from 'react-native-ble-plx';

import { openBleLink, type BleLinkManager } from './ble-link';
import type { BlePermissions } from './ble-permissions';
import type { PumpAvailability, PumpScanListener, PumpTransport } from '../services/pump-transport';

export type PumpBleManager = BleLinkManager &
  Pick<BleManager, 'state' | 'onStateChange' | 'startDeviceScan' | 'stopDeviceScan'>;

const UNNAMED_PUMP_NAME = 'Breast pump';

const MANAGER_OPTIONS: BleManagerOptions = {
  restoreStateIdentifier: 'pump-central',
  // The library requires both options. `openBleLink` finds a restored connection by its device ID.
  restoreStateFunction: () => undefined,
};

/** Null marks a transient state, which another state change follows. */
const AVAILABILITY_BY_STATE: Record<`${State}`, PumpAvailability | null> = {
  Unknown: null,
  Resetting: null,
  Unsupported: 'unsupported',
  Unauthorized: 'permission_denied',
  PoweredOff: 'bluetooth_off',
  PoweredOn: 'ready',
};

function startBleScan(manager: PumpBleManager, listener: PumpScanListener): () => void {
  let isScanning = true;

  function reportFailure(): void {
    if (isScanning) {
      listener.onScanFailed();
    }
  }

  manager
    .startDeviceScan([PUMP_SERVICE_UUID], { allowDuplicates: false }, (error, device) => {
      if (error !== null || device === null) {
        reportFailure();
        return;
      }
      const name = device.localName ?? device.name ?? UNNAMED_PUMP_NAME;
      listener.onPumpFound({ deviceId: device.id, name });
    })
    .catch(reportFailure);

  return () => {
    isScanning = false;
    // The library removes the scan listener first, so a rejection leaves nothing to clean up.
    manager.stopDeviceScan().catch(() => undefined);
  };
}

export function createBlePumpTransport(
  createManager: (options: BleManagerOptions) => PumpBleManager,
  permissions: BlePermissions,
): PumpTransport {
  let manager: PumpBleManager | undefined;

  /** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): PumpBleManager {
    manager ??= createManager(MANAGER_OPTIONS);
    return manager;
  }

  async function readAvailability(): Promise<PumpAvailability | null> {
    const isGranted = await permissions.checkGranted();
    const availability = AVAILABILITY_BY_STATE[await getManager().state()];
    return isGranted || availability === 'unsupported' ? availability : 'permission_denied';
  }

  function watchAvailability(listener: (availability: PumpAvailability) => void): () => void {
    let isWatching = true;

    async function reportAvailability(): Promise<void> {
      const availability = await readAvailability().catch(() => 'unsupported' as const);
      if (isWatching && availability !== null) {
        listener(availability);
      }
    }

    // In 3.5.1, the `emitCurrentState` parameter leaves a rejection of `state()` unhandled.
    const subscription = getManager().onStateChange(() => void reportAvailability());
    void reportAvailability();
    return () => {
      isWatching = false;
      subscription.remove();
    };
  }

  return {
    requestPermission: permissions.requestMissing,
    watchAvailability,
    startScan: (listener) => startBleScan(getManager(), listener),
    openLink: (deviceId, listener) => openBleLink(getManager(), deviceId, listener),
  };
}
