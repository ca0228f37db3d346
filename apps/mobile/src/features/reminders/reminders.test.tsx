import { randomUUID } from 'node:crypto';

import { HOUR_MS, listLogsEndpoint, pullEndpoint } from '@baby-tracker/domain';
import { Refusal } from '@baby-tracker/test/screens/fake-server';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import {
  buildBaby,
  buildBottle,
  buildFeed,
  buildMedicine,
  buildPumpSession,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { buildRecord, TEST_BABY_ID, TWIN_BABY_ID } from '@baby-tracker/test/support/build-record';
import { screen } from '@testing-library/react-native';

const CONTENTS = [
  buildFeed({ occurredAt: TEST_NOW - HOUR_MS }),
  buildPumpSession(),
  buildMedicine(),
];

async function openReminders(prepareFakes?) {
  const app = await renderApp({ contents: CONTENTS, prepareFakes });
  await pressButton('Settings');
  await pressButton(/^Reminders/);
  return app;
}

async function turnOnFeedReminder(prepareFakes?) {
  const app = await openReminders(prepareFakes);
  await pressControl('switch', /^Mia’s next feed/);
  return app;
}

/** Returns the hours from `TEST_NOW` to each notification. */
function listFireHours({ notifications }) {
  return notifications.getState().reminders.map(({ fireTime }) => (fireTime - TEST_NOW) / HOUR_MS);
}

function pullRecord(app, content, overrides?) {
  app.server.storeRecord(buildRecord(app.profile.id, content, overrides));
  return runAndFlush(app.server.announceChange);
}

function tapNotification({ notifications }, target) {
  return runAndFlush(() => notifications.setState({ unhandledTap: target }));
}

describe('scheduling', () => {
  test('turning a reminder on schedules it at the time that the screen shows', async () => {
    const app = await turnOnFeedReminder();

    expect(listFireHours(app)).toEqual([2]);
    expect(screen.getByText(/^Next: 4:41\sPM$/)).toBeOnTheScreen();
  });

  test('turning a reminder off cancels it', async () => {
    const app = await turnOnFeedReminder();

    await pressControl('switch', /^Mia’s next feed/);

    expect(listFireHours(app)).toEqual([]);
  });

  test('a bottle from another phone moves the feed reminder', async () => {
    const app = await turnOnFeedReminder();

    await pullRecord(app, buildBottle());

    expect(listFireHours(app)).toEqual([3]);
  });

  test('a medicine reminder has no default interval', async () => {
    await openReminders();

    await pressControl('switch', /^Vitamin D for Mia/);

    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
  });

  test('a medicine reminder is scheduled with the selected interval', async () => {
    const app = await openReminders();
    await pressControl('switch', /^Vitamin D for Mia/);

    await pressControl('radio', '24 hours');
    await pressButton('Save reminder');

    expect(listFireHours(app)).toEqual([24]);
  });

  test('a failure to schedule is shown', async () => {
    await turnOnFeedReminder(({ notifications }) =>
      notifications.setState({ refusesScheduling: true }),
    );

    expect(screen.getByText(/Your reminders couldn’t be set/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('opening the screen does not prompt', async () => {
    const app = await openReminders();

    expect(app.notifications.getState().permission).toBe('requestable');
  });

  test('a denial links to the system settings', async () => {
    const app = await turnOnFeedReminder(({ notifications }) =>
      notifications.setState({ promptResult: 'blocked' }),
    );

    await pressButton('Open settings');

    expect(app.services.openSystemSettings).toHaveBeenCalled();
  });

  test('a later revocation is explained', async () => {
    const app = await turnOnFeedReminder();

    await runAndFlush(() => app.notifications.setState({ permission: 'blocked' }));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('a phone with inexact alarms links to their setting', async () => {
    const app = await openReminders(({ notifications }) =>
      notifications.setState({ hasExactAlarmSetting: true }),
    );

    await pressButton(/^Get them on time/);

    expect(app.notifications.getState().allowsExactAlarms).toBe(true);
  });
});

describe('tapping', () => {
  test('the tap that launches the app opens the timer of its baby', async () => {
    const app = await renderApp();
    await pullRecord(app, buildBaby({ name: 'Leo' }), { id: TWIN_BABY_ID });
    app.killApp();

    app.notifications.setState({ unhandledTap: { entryType: 'feed', babyId: TWIN_BABY_ID } });
    await app.launchApp();

    expect(screen.getByText('Offer Leo either side')).toBeOnTheScreen();
  });

  test('a tap asks about the edits of an open form before it opens its screen', async () => {
    const app = await renderApp();
    await pressButton('Bottle');
    await pressButton(/^Increase/);

    await tapNotification(app, { entryType: 'feed', babyId: TEST_BABY_ID });
    await pressButton('Discard');

    expect(screen.getByText('Offer Mia either side')).toBeOnTheScreen();
  });

  test.each([
    [{ entryType: 'pump_session' }, /^Pump/],
    [{ entryType: 'medicine', babyId: TEST_BABY_ID }, /^Medicine/],
  ])('a tap on %j opens the screen titled %s', async (target, expectedTitle) => {
    const app = await renderApp();

    await tapNotification(app, target);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('a tap closes a screen outside the "(parent)" group first', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await pressButton('Privacy');
    await tapNotification(app, { entryType: 'pump_session' });

    await pressButton('Minimize');

    expect(screen).toHavePathname('/settings');
  });

  test('a tap for a missing baby opens nothing', async () => {
    const app = await renderApp();

    await tapNotification(app, { entryType: 'feed', babyId: TWIN_BABY_ID });

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('unmounting the app keeps the reminders', async () => {
    const app = await turnOnFeedReminder();

    await runAndFlush(app.killApp);

    expect(listFireHours(app)).toEqual([2]);
  });

  test('hiding an activity cancels its reminder only', async () => {
    const app = await turnOnFeedReminder();
    await pressControl('switch', /^Your next pump/);
    await pressButton('Back');
    await pressButton(/^What you track/);

    await pressControl('switch', 'Pump');

    expect(listFireHours(app)).toEqual([2]);
  });

  test('signing out cancels the reminders', async () => {
    const app = await turnOnFeedReminder();
    await pressButton('Back');

    await pressButton(/^Sign out/);
    await pressButton('Sign out');

    expect(listFireHours(app)).toEqual([]);
  });

  test('the deletion of the account cancels the reminders', async () => {
    const app = await turnOnFeedReminder();

    app.server.handleEndpoint(listLogsEndpoint, () =>
      Promise.reject(new Refusal(410, 'account_deleted')),
    );
    await runAndFlush(() => app.server.sendMessage({ type: 'account_changed' }));

    expect(listFireHours(app)).toEqual([]);
  });

  test('deleting the last baby cancels the reminders, pumping too', async () => {
    const app = await turnOnFeedReminder();
    await pressControl('switch', /^Your next pump/);
    await pressButton('Back');
    await pressButton(/^Mia/);

    await pressButton(/^Delete this baby/);
    await pressButton('Delete');

    expect(listFireHours(app)).toEqual([]);
  });

  test('losing access to a shared baby cancels the reminders', async () => {
    const ownerId = randomUUID();
    const records = [buildBaby(), buildFeed()].map((content) => buildRecord(ownerId, content));
    const logList = {
      serverTime: TEST_NOW,
      restoreGeneration: randomUUID(),
      logs: [{ ownerId, syncVersion: 1 }],
    };
    const app = await turnOnFeedReminder(({ server }) => {
      server.handleEndpoint(listLogsEndpoint, () => logList);
      server.handleEndpoint(pullEndpoint, () => ({ records, syncVersion: 1, hasMore: false }));
    });
    expect(listFireHours(app)).toEqual([3]);

    logList.logs = [];
    await runAndFlush(app.server.announceChange);

    expect(listFireHours(app)).toEqual([]);
  });
});
