import { HOUR_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { buildFeed, buildMedicine, buildPumpSession, TEST_NOW } from '../support/build-entries';
import { buildFeedTimer } from '../support/build-timers';

const CONTENTS = [
  buildFeed({ occurredAt: TEST_NOW - 1.7 * HOUR_MS }),
  buildPumpSession({ occurredAt: TEST_NOW - 4 * HOUR_MS }),
  buildMedicine({ occurredAt: TEST_NOW - 6 * HOUR_MS }),
];

async function openReminders(phone) {
  await phone.tapButton('Settings');
  await phone.tapButton(/^Reminders/);
  await phone.getText('None set').waitFor();
}

async function turnOnReminder(phone, name: RegExp) {
  await phone.getByRole('switch', name).click();
  await phone.page.getByRole('switch', { name, checked: true }).waitFor();
}

test('reminders', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { contents: CONTENTS }) });
  await phone.getButton(/^Start:/).waitFor();
  await openReminders(phone);
  await captureScreen(phone, 'reminders', 'off');

  await turnOnReminder(phone, /^Mia’s next feed/);
  await phone.tapButton(/^After 3 hours/);
  await phone.chooseOption('2½ hours');
  await captureScreen(phone, 'reminder-interval', 'feed');

  await phone.tapButton('Save reminder');
  await phone.getByRole('switch', /^Vitamin D/).click();
  await phone.getButton('Save reminder').waitFor();
  await captureScreen(phone, 'reminder-interval', 'medicine');

  await phone.chooseOption('24 hours');
  await phone.tapButton('Save reminder');
  await captureScreen(phone, 'reminders', 'on', phone.getText('Next reminder'));

  await phone.setDevState('notifications', { permission: 'blocked' });
  await captureScreen(phone, 'reminders', 'permission-blocked', phone.getButton('Open settings'));

  await phone.setDevState('notifications', { permission: 'granted', refusesScheduling: true });
  await phone.getText(/couldn’t be set/).waitFor();
  await captureScreen(phone, 'reminders', 'error');
});

test('reminders for twins with Android’s permissions', async ({ server, openPhone }) => {
  const account = await createParent(server, {
    baby: { name: 'Maximiliana Josephine Wilhelmina Rosalyn' },
    contents: [...CONTENTS, buildFeedTimer({ leftMs: 504_000 })],
  });
  await addTwin(server, account);
  const phone = await openPhone({
    account,
    devState: {
      lockScreen: { requiresNotificationPermission: true },
      notifications: { hasExactAlarmSetting: true, promptResult: 'requestable' },
    },
  });
  await phone.getButton('Turn on').waitFor();
  await phone.getButton(/^Last pump/).waitFor();
  await captureScreen(phone, 'today', 'lock-screen-offer');

  await openReminders(phone);
  await turnOnReminder(phone, /^Maximiliana/);
  await captureScreen(phone, 'reminders', 'permission-denied');

  await phone.setDevState('notifications', { permission: 'granted' });
  await turnOnReminder(phone, /^Leo/);
  await turnOnReminder(phone, /^Your next pump/);
  await captureScreen(phone, 'reminders', 'waiting', phone.getText('Next reminder'));
  await captureScreen(phone, 'reminders', 'exact-alarms', phone.getText(/for this phone only/));

  await phone.relaunchApp('/sheets/reminder?subjectId=deleted');
  await phone.getText(/no longer in your log/).waitFor();
  await captureScreen(phone, 'reminder-interval', 'missing');
});
