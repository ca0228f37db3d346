import { FAKE_SIGN_IN } from '@baby-tracker/dev/dev-accounts';
import type { Payload, Profile, RecordContent, RegionSettings } from '@baby-tracker/domain';
import { AppProviders } from '@baby-tracker/mobile/src/features/navigation/app-providers';
import { SESSION_STORAGE_KEY } from '@baby-tracker/mobile/src/features/session/session-store';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createTestServices } from './test-services';
import { buildBaby, TEST_REGION } from '../support/build-entries';
import { buildRecord } from '../support/build-record';

const APP_DIRECTORY = 'apps/mobile/src/app';
const FLUSH_STEP_COUNT = 10;

type TestServices = ReturnType<typeof createTestServices>;

interface AppOptions {
  isSignedIn?: boolean;
  profile?: Partial<Profile>;
  region?: Partial<RegionSettings>;
  /** Null for an account without a baby. */
  baby?: Partial<Payload<'baby'>> | null;
  /** The entries and timers of the baby, which the first sync brings to the phone. */
  contents?: RecordContent[];
  /** Sets up fakes before the app starts. */
  prepareFakes?: (fakes: TestServices['fakes'], services: TestServices['services']) => void;
}

const createdServices: TestServices['services'][] = [];
afterAll(() => createdServices.forEach(({ sqlite }) => sqlite.deleteDirectory()));

/** Runs one second of fake timers in steps, so that queries, renders and navigation all finish. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000 / FLUSH_STEP_COUNT));
  }
}

/** Runs something that the app reacts to, such as a fake's event, and waits for the reaction. */
export async function runAndFlush(runAction: () => unknown) {
  await act(async () => void runAction());
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Starts the whole app on real SQLite, signed in with a baby named Mia unless `options` say otherwise. */
export async function renderApp({
  isSignedIn = true,
  baby = {},
  contents = [],
  ...options
}: AppOptions = {}) {
  const profile = { ...FAKE_SIGN_IN.profile, ...options.profile };
  const { services, fakes } = createTestServices(profile, { ...TEST_REGION, ...options.region });
  createdServices.push(services);
  for (const content of baby === null ? contents : [buildBaby(baby), ...contents]) {
    fakes.server.storeRecord(buildRecord(profile.id, content));
  }
  if (isSignedIn) {
    await services.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify({ ...FAKE_SIGN_IN, profile }),
    );
  }
  options.prepareFakes?.(fakes, services);

  async function launchApp() {
    renderRouter(APP_DIRECTORY, {
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await flushUpdates();
    await flushUpdates();
  }

  await launchApp();
  return {
    ...fakes,
    services,
    profile,
    /** The phone's clock stands still except for this. */
    advanceClock: (durationMs: number) =>
      runAndFlush(() =>
        fakes.phone.setState(({ clockOffsetMs }) => ({
          clockOffsetMs: clockOffsetMs + durationMs,
        })),
      ),
    setAirplaneMode: (isAirplaneMode: boolean) =>
      runAndFlush(() => fakes.phone.setState({ isAirplaneMode })),
    killApp: () => screen.unmount(),
    launchApp,
  };
}
