import { randomUUID } from 'node:crypto';

import { FAKE_SIGN_IN_CODE } from '@baby-tracker/dev/app/fakes/fake-auth-client';
import { FAKE_SIGN_IN } from '@baby-tracker/dev/dev-accounts';
import { getProfileEndpoint, listLogsEndpoint, signOutEndpoint } from '@baby-tracker/domain';
import { Refusal } from '@baby-tracker/test/screens/fake-server';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import { screen } from '@testing-library/react-native';

async function renderLostAccount() {
  const app = await renderApp({ profile: { id: randomUUID() } });
  for (const endpoint of [listLogsEndpoint, signOutEndpoint]) {
    app.server.handleEndpoint(endpoint, () => Promise.reject(new Refusal(401, 'unauthorized')));
  }
  await runAndFlush(() => app.server.sendMessage({ type: 'account_changed' }));
  return app;
}

async function signInToNewAccount({ server, services }) {
  const { profile } = FAKE_SIGN_IN;
  const restoreGeneration = randomUUID();
  server.handleEndpoint(getProfileEndpoint, () => profile);
  server.handleEndpoint(listLogsEndpoint, () => ({
    serverTime: services.clock.getNow(),
    restoreGeneration,
    logs: [{ ownerId: profile.id, syncVersion: 0 }],
  }));
  await fillField('E-mail', profile.email);
  await pressButton('Send me a code');
  await fillField('Sign-in code', FAKE_SIGN_IN_CODE);
  await flushUpdates();
}

test('a parent whose account was lost in a restore signs in again and sees her baby', async () => {
  const app = await renderLostAccount();
  await pressButton('Sign in');

  await signInToNewAccount(app);

  expect(screen.getByRole('button', { name: /^Switch baby: Mia/ })).toBeOnTheScreen();
});

test('signing out of a lost account first loses nothing', async () => {
  const app = await renderLostAccount();
  await pressButton('Settings');
  await pressButton(/^Sign out/);
  await pressButton('Sign out');

  await signInToNewAccount(app);

  expect(screen.getByRole('button', { name: /^Switch baby: Mia/ })).toBeOnTheScreen();
});
