import { readdirSync } from 'node:fs';

import { deleteAccountEndpoint, listLogsEndpoint } from '@baby-tracker/domain';
import { Refusal } from '@baby-tracker/test/screens/fake-server';
import { pressButton, renderApp, runAndFlush } from '@baby-tracker/test/screens/render-app';
import { screen } from '@testing-library/react-native';

async function logBottle() {
  await pressButton('Bottle');
  await pressButton('Save bottle');
}

async function refuseSync({ server }, statusCode, code) {
  server.handleEndpoint(listLogsEndpoint, () => Promise.reject(new Refusal(statusCode, code)));
  await runAndFlush(() => server.sendMessage({ type: 'account_changed' }));
}

function listDatabaseFiles({ services }) {
  return readdirSync(services.sqlite.directory).filter((fileName) => fileName.endsWith('.db'));
}

test('logging goes on after the session expires', async () => {
  await refuseSync(await renderApp(), 401, 'unauthorized');

  await logBottle();

  expect(screen.getByText('Bottle · 60 ml · Breast milk')).toBeOnTheScreen();
  expect(screen.getByText(/Sign in again to back up/)).toBeOnTheScreen();
});

test('an account deleted on another phone is cleared from this one', async () => {
  const app = await renderApp();

  await refuseSync(app, 410, 'account_deleted');

  expect(listDatabaseFiles(app)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('signing out with everything synced removes the database', async () => {
  const app = await renderApp();
  await pressButton('Settings');

  await pressButton(/^Sign out/);
  await pressButton('Sign out');

  expect(listDatabaseFiles(app)).toEqual([]);
});

async function startSignOutWithUnsyncedEntry() {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await logBottle();
  await pressButton('Settings');
  await pressButton(/^Sign out/);
  return app;
}

test('the sign-out confirmation names the number of unsynced changes', async () => {
  await startSignOutWithUnsyncedEntry();

  expect(screen.getByText('1 change isn’t backed up')).toBeOnTheScreen();
});

test('signing out with an unsynced entry keeps the database', async () => {
  const app = await startSignOutWithUnsyncedEntry();

  await pressButton('Sign out anyway');

  expect(listDatabaseFiles(app)).toHaveLength(1);
});

test('declining the sign-out confirmation keeps the session', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^Sign out/);

  await pressButton('Stay signed in');

  expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
});

test('signing out does not wait for a sync that gets no response', async () => {
  const { server } = await renderApp();
  server.handleEndpoint(listLogsEndpoint, () => new Promise(() => undefined));
  await pressButton('Settings');

  await pressButton(/^Sign out/);

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

test('deleting the account removes the database', async () => {
  const app = await renderApp({
    prepareFakes: ({ server }) => server.handleEndpoint(deleteAccountEndpoint, () => ({})),
  });
  await pressButton('Settings');
  await pressButton('Delete account');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(listDatabaseFiles(app)).toEqual([]);
});
