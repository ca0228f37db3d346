import { randomUUID } from 'node:crypto';

import { ARTICLES } from '@baby-tracker/articles';
import {
  createSandboxBillingClient,
  INITIAL_BILLING_STATE,
} from '@baby-tracker/dev/app/billing/sandbox-billing-client';
import {
  createDevCallClient,
  DEFAULT_CALL_CONDITIONS,
} from '@baby-tracker/dev/app/call/dev-call-client';
import { fakeAuthClient } from '@baby-tracker/dev/app/fakes/fake-auth-client';
import { createFakeFiles } from '@baby-tracker/dev/app/fakes/fake-files';
import {
  createFakeLockScreen,
  INITIAL_LOCK_SCREEN_STATE,
} from '@baby-tracker/dev/app/fakes/fake-lock-screen';
import {
  createFakeNotifications,
  INITIAL_NOTIFICATIONS_STATE,
} from '@baby-tracker/dev/app/fakes/fake-notifications';
import { createFakeSharing } from '@baby-tracker/dev/app/fakes/fake-sharing';
import { formatPickerText, parsePickerText } from '@baby-tracker/dev/app/fakes/picker-text';
import { NORMAL_CONDITIONS, simulatePhone } from '@baby-tracker/dev/app/fakes/simulated-phone';
import { createPumpSimulator } from '@baby-tracker/dev/app/pump/pump-simulator';
import { INITIAL_PUMP_SIMULATOR_STATE } from '@baby-tracker/dev/app/pump/pump-simulator-state';
import { standardPumpFrameDecoder, type Profile, type RegionSettings } from '@baby-tracker/domain';
import { TextInput } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createFakeDocumentPicker } from './fake-document-picker';
import { createFakeServer } from './fake-server';
import { TEST_NOW } from '../support/build-entries';
import { createNodeSqlite } from '../support/node-sqlite';

function FakeDateTimePicker(props) {
  return (
    <TextInput
      aria-label={props.label}
      value={formatPickerText(props)}
      onChangeText={(text) => props.onChange(parsePickerText(text, props.timeZone))}
    />
  );
}

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

/** Returns the `services` of a screen test, and the `fakes` through which the test operates them. */
export function createTestServices(profile: Profile, region: RegionSettings) {
  const phone = createStore(() => ({ ...NORMAL_CONDITIONS, frozenTime: TEST_NOW }));
  const phoneServices = simulatePhone(
    {
      clock: { getNow: Date.now, getRegionSettings: () => region },
      networkStatus: { isOnline: () => true, subscribe: () => () => undefined },
      sqlite: createNodeSqlite(),
    },
    phone,
  );
  const { getNow } = phoneServices.clock;
  const pumpConditions = createStore(() => INITIAL_PUMP_SIMULATOR_STATE);
  const files = createFakeFiles();
  const fakes = {
    lockScreen: createStore(() => INITIAL_LOCK_SCREEN_STATE),
    notifications: createStore(() => INITIAL_NOTIFICATIONS_STATE),
    billing: createStore(() => INITIAL_BILLING_STATE),
    documentPicker: createFakeDocumentPicker(),
    files,
    call: createStore(() => DEFAULT_CALL_CONDITIONS),
    phone,
    pump: createPumpSimulator(pumpConditions, getNow),
    pumpConditions,
    server: createFakeServer(profile, getNow),
    sharing: createFakeSharing(files),
  };
  const services = {
    ...phoneServices,
    ...fakes.sharing.services,
    authClient: fakeAuthClient,
    billingClient: createSandboxBillingClient(phoneServices, fakes.billing),
    bundledArticles: ARTICLES,
    callClient: createDevCallClient(fakes.call),
    createId: () => randomUUID(),
    DateTimePicker: FakeDateTimePicker,
    documentPicker: fakes.documentPicker,
    files,
    lockScreen: createFakeLockScreen(fakes.lockScreen),
    notifications: createFakeNotifications(fakes.notifications, getNow),
    openSystemSettings: jest.fn(async () => undefined),
    pumpFrameDecoder: standardPumpFrameDecoder,
    pumpTransport: fakes.pump,
    secureStorage: createMemoryStorage(),
    server: fakes.server.transport,
  };
  return { services, fakes };
}
