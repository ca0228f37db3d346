import { pressButton, renderApp, runAndFlush } from '@baby-tracker/test/screens/render-app';
import { buildBaby, buildFeed } from '@baby-tracker/test/support/build-entries';
import { buildRecord, TWIN_BABY_ID } from '@baby-tracker/test/support/build-record';
import { buildFeedTimer, buildTimer } from '@baby-tracker/test/support/build-timers';
import { screen } from '@testing-library/react-native';

function listTitles({ lockScreen }) {
  return lockScreen.getState().timers.map(({ title }) => title);
}

function requirePermission({ lockScreen }) {
  lockScreen.setState({ requiresNotificationPermission: true });
}

test('every timer shows, with one feed for each twin', async () => {
  const app = await renderApp({
    contents: [buildFeedTimer(), buildTimer('pump_timer'), buildTimer('sleep_timer')],
  });
  const ownerId = app.profile.id;
  app.server.storeRecord(buildRecord(ownerId, buildBaby({ name: 'Leo' }), { id: TWIN_BABY_ID }));
  app.server.storeRecord(
    buildRecord(ownerId, buildFeedTimer({ side: 'right' }), { babyId: TWIN_BABY_ID }),
  );

  await runAndFlush(app.server.announceChange);

  expect(listTitles(app).sort()).toEqual([
    'Feeding on the left',
    'Feeding on the right',
    'Pumping',
    'Sleeping',
  ]);
});

test('pausing a feed updates the lock screen', async () => {
  const app = await renderApp({ contents: [buildFeedTimer()] });

  await pressButton('Pause');

  expect(listTitles(app)).toEqual(['Paused on the left']);
});

test('stopping a feed clears the lock screen', async () => {
  const app = await renderApp({ contents: [buildFeedTimer({ leftMs: 60_000 })] });

  await pressButton('Stop');

  expect(listTitles(app)).toEqual([]);
});

test('a relaunch never clears a running timer', async () => {
  const app = await renderApp({ contents: [buildFeedTimer()] });
  const timerCounts = new Set();
  app.lockScreen.subscribe(({ timers }) => timerCounts.add(timers.length));

  app.killApp();
  await app.launchApp();

  expect([...timerCounts]).toEqual([1]);
});

test('signing out clears the lock screen', async () => {
  const app = await renderApp({ contents: [buildFeedTimer()] });
  await pressButton('Settings');

  await pressButton(/^Sign out/);
  await pressButton('Sign out');

  expect(listTitles(app)).toEqual([]);
});

test('a feed runs while Live Activities are turned off', async () => {
  await renderApp({
    contents: [buildFeed()],
    prepareFakes: ({ lockScreen }) => lockScreen.setState({ isDisabled: true }),
  });

  await pressButton(/^Start:/);

  expect(screen.getByText('Feeding on the left')).toBeOnTheScreen();
});

describe('where timers need the notification permission', () => {
  test('starting a feed does not prompt', async () => {
    const app = await renderApp({ contents: [buildFeed()], prepareFakes: requirePermission });

    await pressButton(/^Start:/);

    expect(app.notifications.getState().permission).toBe('requestable');
  });

  test('accepting the offer shows the running timer', async () => {
    const app = await renderApp({ contents: [buildFeedTimer()], prepareFakes: requirePermission });

    await pressButton('Turn on');

    expect(listTitles(app)).toEqual(['Feeding on the left']);
  });

  test('the offer ends after a denial, although the system could prompt again', async () => {
    const app = await renderApp({ contents: [buildFeedTimer()], prepareFakes: requirePermission });
    app.notifications.setState({ promptResult: 'requestable' });

    await pressButton('Turn on');

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });
});
