import { setImmediate as flushPromises } from 'node:timers/promises';

import { PUMP_EVENT_CHARACTERISTIC_UUID, PUMP_SERVICE_UUID } from '@baby-tracker/domain';
import type { BleError, Characteristic, Device, State } from 'react-native-ble-plx';
import { describe, expect, test, vi } from 'vitest';

import { createBlePumpTransport, type PumpBleManager } from './ble-pump-transport';

const DEVICE = { id: 'AA:BB', name: null, localName: 'Pump 42', mtu: 185 } as Device;
const CHARACTERISTIC = { uuid: PUMP_EVENT_CHARACTERISTIC_UUID, value: 'sQD/' } as Characteristic;
const BLE_ERROR = new Error('Operation failed') as BleError;

function createFakeManager() {
  return vi.mockObject<PumpBleManager>(
    {
      state: async () => 'PoweredOn' as State,
      onStateChange: () => ({ remove: vi.fn() }),
      startDeviceScan: async () => undefined,
      stopDeviceScan: async () => undefined,
      isDeviceConnected: async () => false,
      connectToDevice: async () => DEVICE,
      requestMTUForDevice: async () => DEVICE,
      discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
      characteristicsForDevice: async () => [CHARACTERISTIC],
      // As in the library, removing a monitor reports a cancellation error to its listener.
      monitorCharacteristicForDevice: (_deviceId, _serviceUuid, _uuid, listener) => ({
        remove: () => listener(BLE_ERROR, null),
      }),
      onDeviceDisconnected: () => ({ remove: vi.fn() }),
      cancelDeviceConnection: () => Promise.reject(BLE_ERROR),
    },
    { spy: true },
  );
}

function createFixture({ isGranted = true } = {}) {
  const manager = createFakeManager();
  const createManager = vi.fn(() => manager);
  const permissions = { checkGranted: vi.fn(async () => isGranted), requestMissing: vi.fn() };
  const transport = createBlePumpTransport(createManager, permissions);
  const linkListener = { onConnected: vi.fn(), onBytes: vi.fn(), onDisconnected: vi.fn() };
  const scanListener = { onPumpFound: vi.fn(), onScanFailed: vi.fn() };

  async function openLink() {
    const closeLink = transport.openLink(DEVICE.id, linkListener);
    await flushPromises();
    return closeLink;
  }

  async function collectAvailabilities() {
    const availabilities: string[] = [];
    transport.watchAvailability((availability) => availabilities.push(availability));
    await flushPromises();
    return availabilities;
  }

  return {
    manager,
    createManager,
    permissions,
    transport,
    linkListener,
    scanListener,
    openLink,
    collectAvailabilities,
  };
}

test('creating the transport touches neither Bluetooth nor permissions', () => {
  const { createManager, permissions } = createFixture();

  expect(createManager).not.toHaveBeenCalled();
  expect(permissions.requestMissing).not.toHaveBeenCalled();
});

test('the manager is created once, with iOS state restoration', async () => {
  const { createManager, openLink, collectAvailabilities } = createFixture();

  await collectAvailabilities();
  await openLink();

  expect(createManager).toHaveBeenCalledExactlyOnceWith({
    restoreStateIdentifier: expect.any(String),
    restoreStateFunction: expect.any(Function),
  });
});

describe('watchAvailability', () => {
  test.each([
    ['PoweredOn', true, 'ready'],
    ['PoweredOn', false, 'permission_denied'],
    ['PoweredOff', true, 'bluetooth_off'],
    ['Unauthorized', true, 'permission_denied'],
    ['Unsupported', false, 'unsupported'],
  ])('reports %s with isGranted %s as "%s"', async (state, isGranted, expected) => {
    const { manager, collectAvailabilities } = createFixture({ isGranted });
    manager.state.mockResolvedValue(state as State);

    expect(await collectAvailabilities()).toEqual([expected]);
  });

  test('skips the state Unknown and reports the next one', async () => {
    const { manager, collectAvailabilities } = createFixture();
    manager.state.mockResolvedValueOnce('Unknown' as State);
    const availabilities = await collectAvailabilities();
    const [emitState] = manager.onStateChange.mock.calls[0];

    emitState('PoweredOn' as State);
    await flushPromises();

    expect(availabilities).toEqual(['ready']);
  });

  test('reports "unsupported" when the state cannot be read', async () => {
    const { manager, collectAvailabilities } = createFixture();
    manager.state.mockRejectedValue(BLE_ERROR);

    expect(await collectAvailabilities()).toEqual(['unsupported']);
  });
});

describe('startScan', () => {
  test('filters by the pump service', () => {
    const { manager, transport, scanListener } = createFixture();

    transport.startScan(scanListener);

    expect(manager.startDeviceScan.mock.calls[0][0]).toEqual([PUMP_SERVICE_UUID]);
  });

  test('reports a device by its advertised name', () => {
    const { manager, transport, scanListener } = createFixture();
    transport.startScan(scanListener);
    const [, , emitResult] = manager.startDeviceScan.mock.calls[0];

    emitResult(null, DEVICE);

    expect(scanListener.onPumpFound).toHaveBeenCalledWith({ deviceId: 'AA:BB', name: 'Pump 42' });
  });

  test('reports a scan that cannot start', async () => {
    const { manager, transport, scanListener } = createFixture();
    manager.startDeviceScan.mockRejectedValue(BLE_ERROR);

    transport.startScan(scanListener);
    await flushPromises();

    expect(scanListener.onScanFailed).toHaveBeenCalledOnce();
  });
});

describe('openLink', () => {
  test('delivers a base64 notification as bytes', async () => {
    const { manager, linkListener, openLink } = createFixture();
    await openLink();
    const [, , , emitNotification] = manager.monitorCharacteristicForDevice.mock.calls[0];

    emitNotification(null, CHARACTERISTIC);

    expect(linkListener.onBytes).toHaveBeenCalledExactlyOnceWith(Uint8Array.of(0xb1, 0x00, 0xff));
  });

  test('connects although the MTU request is refused', async () => {
    const { manager, linkListener, openLink } = createFixture();
    manager.requestMTUForDevice.mockRejectedValue(BLE_ERROR);

    await openLink();

    expect(linkListener.onConnected).toHaveBeenCalledOnce();
  });

  test.each([
    [23, 'onConnected'],
    [14, 'onDisconnected'],
  ])('with a negotiated MTU of %i calls %s', async (mtu, expectedCallbackName) => {
    const { manager, linkListener, openLink } = createFixture();
    manager.requestMTUForDevice.mockResolvedValue({ ...DEVICE, mtu } as Device);

    await openLink();

    expect(linkListener[expectedCallbackName]).toHaveBeenCalledOnce();
  });

  test('subscribes on a restored connection without connecting again', async () => {
    const { manager, openLink } = createFixture();
    manager.isDeviceConnected.mockResolvedValue(true);

    await openLink();

    expect(manager.connectToDevice).not.toHaveBeenCalled();
    expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledOnce();
  });

  test('repeats the MTU request, discovery and subscription for each link', async () => {
    const { manager, openLink } = createFixture();
    const closeLink = await openLink();
    closeLink();

    await openLink();

    expect(manager.requestMTUForDevice).toHaveBeenCalledTimes(2);
    expect(manager.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(2);
    expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledTimes(2);
  });

  test('reports a disconnection once, although the monitor fails too', async () => {
    const { manager, linkListener, openLink } = createFixture();
    await openLink();
    const [, emitDisconnection] = manager.onDeviceDisconnected.mock.calls[0];

    emitDisconnection(null, DEVICE);

    expect(linkListener.onDisconnected).toHaveBeenCalledOnce();
  });

  test('fails for a device without the event characteristic', async () => {
    const { manager, linkListener, openLink } = createFixture();
    manager.characteristicsForDevice.mockResolvedValue([]);

    await openLink();

    expect(linkListener.onConnected).not.toHaveBeenCalled();
    expect(linkListener.onDisconnected).toHaveBeenCalledOnce();
  });

  test('closing cancels the connection without reporting a disconnection', async () => {
    const { manager, linkListener, openLink } = createFixture();
    const closeLink = await openLink();

    closeLink();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledExactlyOnceWith(DEVICE.id);
    expect(linkListener.onDisconnected).not.toHaveBeenCalled();
  });

  test('closing at once prevents the connection attempt', async () => {
    const { manager, transport, linkListener } = createFixture();
    const closeLink = transport.openLink(DEVICE.id, linkListener);

    closeLink();
    await flushPromises();

    expect(manager.connectToDevice).not.toHaveBeenCalled();
  });
});
