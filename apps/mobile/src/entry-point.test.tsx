import { join } from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

// jest-expo replaces the native side of most Expo modules. These are the ones that it lacks, or
// for which it returns no data.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { serverUrl: 'https://server.invalid' } } },
}));
jest.mock('expo-iap', () => ({
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ type: 'WIFI' }),
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: () => ({ getInstances: () => [] }) }));
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('react-native-webrtc', () => ({}));

/** Runs the entry point, and returns the component that it registers for the native side. */
function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Only Metro has `require.context`. Jest gives each module its own `require` function, so the
  // replacement goes on the prototype that they share.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = (path: string) => getMockContext(join('apps/mobile/src', path));
  try {
    jest.requireActual('../index');
  } finally {
    delete requirePrototype.context;
  }
  const [, getComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  return getComponent();
}

const RootComponent = loadRootComponent();

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

function findWelcomeButton() {
  return screen.findByRole('button', { name: 'Send me a code' });
}

test('a first launch shows the Welcome screen', async () => {
  render(<RootComponent />);

  expect(await findWelcomeButton()).toBeOnTheScreen();
});

test('the splash screen stays until the first screen is shown', async () => {
  render(<RootComponent />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await findWelcomeButton();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a first launch creates no BleManager, which would show the Bluetooth prompt', async () => {
  render(<RootComponent />);

  await findWelcomeButton();

  expect(BleManager).not.toHaveBeenCalled();
});

test('a launch with unreadable secure storage offers a retry', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('The keychain is locked'));

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
