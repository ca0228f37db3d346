import { FAKE_SIGN_IN_CODE } from '@baby-tracker/dev/app/fakes/fake-auth-client';
import { pullEndpoint, SECOND_MS } from '@baby-tracker/domain';
import { fillField, pressButton, renderApp } from '@baby-tracker/test/screens/render-app';
import { screen } from '@testing-library/react-native';

import { createHttpAuthClient } from '../../api/http-auth-client';

async function requestCode() {
  await fillField('E-mail', 'parent@example.com');
  await pressButton('Send me a code');
}

test('acceptance 1: a new parent adds Mia and sees an empty Today', async () => {
  await renderApp({ isSignedIn: false, baby: null });

  await requestCode();
  await fillField('Sign-in code', FAKE_SIGN_IN_CODE);
  await fillField('Name', 'Mia');
  await pressButton(/^Birth date/);
  await pressButton('Start logging');

  expect(screen.getByText('No entries yet — tap a button to log the first one.')).toBeOnTheScreen();
  expect(screen.getByText('Either side')).toBeOnTheScreen();
});

test('a pasted code may contain spaces', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Sign-in code', ' 123 456 ');

  expect(screen.getByRole('button', { name: /^Switch baby: Mia/ })).toBeOnTheScreen();
});

test('a refused code shows "Code invalid or expired"', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Sign-in code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent('Code invalid or expired');
});

test('a new code can be requested after 30 seconds', async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode();
  await app.advanceClock(30 * SECOND_MS);

  await pressButton('Send a new code');

  expect(screen.getByText('A new code is on its way')).toBeOnTheScreen();
});

test('an unreachable server is explained beside the address', async () => {
  await renderApp({
    isSignedIn: false,
    prepareFakes: (_fakes, services) =>
      Object.assign(services, { authClient: createHttpAuthClient(services) }),
  });

  await requestCode();

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t connect/);
});

test('a returning parent sees her entries being restored, not Add Baby', async () => {
  await renderApp({
    prepareFakes: ({ server }) =>
      server.handleEndpoint(pullEndpoint, () => new Promise(() => undefined)),
  });

  expect(screen.getByRole('progressbar', { name: 'Restoring your entries' })).toBeOnTheScreen();
});

test('a storage error at launch is not treated as being signed out', async () => {
  await renderApp({
    prepareFakes: (_fakes, { secureStorage }) =>
      Object.assign(secureStorage, { getItem: () => Promise.reject(new Error('locked')) }),
  });

  expect(screen.getByText('We couldn’t open the app')).toBeOnTheScreen();
});

test('a session that cannot be stored still opens the log, with a message', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await requestCode();
  services.secureStorage.setItem = () => Promise.reject(new Error('disk full'));

  await fillField('Sign-in code', FAKE_SIGN_IN_CODE);

  expect(screen.getByRole('button', { name: /^Switch baby: Mia/ })).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t remember this sign-in/)).toBeOnTheScreen();
});
