import { createHttpAuthClient } from '@baby-tracker/mobile/src/api/http-auth-client';
import type { AuthClient } from '@baby-tracker/mobile/src/services/auth-client';
import type { Services } from '@baby-tracker/mobile/src/services/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_SERVER_PORT } from '../dev-accounts';
import { sandboxBilling } from './billing/billing-store';
import { createSandboxBillingClient } from './billing/sandbox-billing-client';
import type { PlatformServices } from './browser/create-browser-services';
import { callConditions } from './call/call-conditions';
import { createDevCallClient } from './call/dev-call-client';
import { createDevStore } from './dev-stores';
import { fakeAuthClient } from './fakes/fake-auth-client';
import { getSimulatedTime, NORMAL_CONDITIONS, simulatePhone } from './fakes/simulated-phone';
import { createDevPump } from './pump/dev-pump';

export const phoneConditions = createDevStore('phone', NORMAL_CONDITIONS);

export const devSettings = createDevStore('settings', {
  serverPort: Number(process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_SERVER_PORT),
  usesFakeAuth: false,
  showsPanel: true,
  hasBundledArticles: true,
});

/** The dev server runs on the machine that serves the bundle. */
function getServerUrl(): string {
  const metroHost =
    Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  return `http://${metroHost.replace(/:\d+$/, '')}:${devSettings.getState().serverPort}`;
}

/** Device adapters touch native modules on import, so each platform imports only its own set. */
async function loadPlatformServices(serverUrl: string): Promise<PlatformServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/create-browser-services');
    return createBrowserServices(serverUrl, () =>
      getSimulatedTime(phoneConditions.getState(), Date.now()),
    );
  } else {
    const { createDeviceServices } =
      await import('@baby-tracker/mobile/src/adapters/create-device-services');
    return createDeviceServices(serverUrl);
  }
}

function createSwitchableAuthClient(httpAuthClient: AuthClient): AuthClient {
  function getAuthClient(): AuthClient {
    return devSettings.getState().usesFakeAuth ? fakeAuthClient : httpAuthClient;
  }
  return {
    requestCode: (email) => getAuthClient().requestCode(email),
    verifyCode: (email, code) => getAuthClient().verifyCode(email, code),
  };
}

/** The platform's services, with the fakes that the dev panel operates on both phone and browser. */
export async function createDevServices(): Promise<Services> {
  const platformServices = await loadPlatformServices(getServerUrl());
  const services = { ...platformServices, ...simulatePhone(platformServices, phoneConditions) };
  return {
    ...services,
    authClient: createSwitchableAuthClient(createHttpAuthClient(services)),
    pumpTransport: createDevPump(services.clock, phoneConditions),
    billingClient: createSandboxBillingClient(services, sandboxBilling),
    bundledArticles: devSettings.getState().hasBundledArticles ? services.bundledArticles : [],
    callClient: createDevCallClient(callConditions, services.callClient),
  };
}
