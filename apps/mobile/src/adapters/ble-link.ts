import {
  PUMP_BYTE_FRAME,
  PUMP_EVENT_CHARACTERISTIC_UUID,
  PUMP_REQUESTED_MTU,
  PUMP_SERVICE_UUID,
} from '@baby-tracker/domain';
import type { BleError, BleManager, Characteristic, Subscription } from 'react-native-ble-plx';

import type { PumpLinkListener } from '../services/pump-transport';

const DEFAULT_MTU = 23;
const NOTIFICATION_HEADER_LENGTH = 3;

export type BleLinkManager = Pick<
  BleManager,
  | 'isDeviceConnected'
  | 'connectToDevice'
  | 'requestMTUForDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'characteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'onDeviceDisconnected'
  | 'cancelDeviceConnection'
>;

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Less than the requested MTU is usable: a pump sends byte frames where JSON does not fit. */
async function negotiateMtu(manager: BleLinkManager, deviceId: string): Promise<void> {
  const { mtu } = await manager
    .requestMTUForDevice(deviceId, PUMP_REQUESTED_MTU)
    .catch(() => ({ mtu: DEFAULT_MTU }));
  if (mtu - NOTIFICATION_HEADER_LENGTH < PUMP_BYTE_FRAME.length) {
    throw new Error(`MTU ${mtu} of device ${deviceId} cannot carry a byte frame`);
  }
}

async function discoverProfile(manager: BleLinkManager, deviceId: string): Promise<void> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const characteristics = await manager.characteristicsForDevice(deviceId, PUMP_SERVICE_UUID);
  if (!characteristics.some(({ uuid }) => uuid === PUMP_EVENT_CHARACTERISTIC_UUID)) {
    throw new Error(`Device ${deviceId} lacks characteristic ${PUMP_EVENT_CHARACTERISTIC_UUID}`);
  }
}

/** Implements `PumpTransport.openLink`. Discovery and subscriptions last for one connection. */
export function openBleLink(
  manager: BleLinkManager,
  deviceId: string,
  listener: PumpLinkListener,
): () => void {
  let isClosed = false;
  const subscriptions: Subscription[] = [];

  function closeLink(): void {
    if (isClosed) {
      return;
    }
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    // This rejects if the device is already disconnected.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  function handleFailure(): void {
    if (!isClosed) {
      closeLink();
      listener.onDisconnected();
    }
  }

  function handleNotification(error: BleError | null, characteristic: Characteristic | null): void {
    if (error !== null) {
      handleFailure();
    } else if (!isClosed && typeof characteristic?.value === 'string') {
      listener.onBytes(decodeBase64(characteristic.value));
    }
  }

  async function connectDevice(): Promise<void> {
    // After iOS state restoration the device is already connected.
    const isConnected = await manager.isDeviceConnected(deviceId);
    if (isClosed) {
      return;
    }
    if (!isConnected) {
      // There is no `timeout` option, because iOS relaunches the app only for a pending attempt.
      await manager.connectToDevice(deviceId, {});
    }
    await negotiateMtu(manager, deviceId);
    await discoverProfile(manager, deviceId);
  }

  function subscribeToDevice(): void {
    if (isClosed) {
      return;
    }
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, handleFailure),
      manager.monitorCharacteristicForDevice(
        deviceId,
        PUMP_SERVICE_UUID,
        PUMP_EVENT_CHARACTERISTIC_UUID,
        handleNotification,
      ),
    );
    listener.onConnected();
  }

  connectDevice().then(subscribeToDevice).catch(handleFailure);
  return closeLink;
}
