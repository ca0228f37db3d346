import { MINUTE_MS } from '@baby-tracker/domain';

import { TEST_NOW } from '../support/build-entries';
import { TEST_BABY_ID, TWIN_BABY_ID } from '../support/build-record';
import { addTwin, createParent, listServerRecords } from './support/accounts';
import { expect, test } from './support/fixtures';

test('sleep: a timed nap survives a relaunch, and Today then counts the time awake', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });
  await phone.tapButton('More');
  await phone.tapButton(/^Sleep,/);
  await phone.tapButton('Start sleep');
  await phone.getButton('Stop and save').waitFor();

  await phone.advanceClock(48 * MINUTE_MS);
  await phone.relaunchApp();
  await phone.openTab('History');
  await phone.tapButton(/^Mia is asleep/);
  await phone.tapButton('Stop and save');
  await expect(phone.getButton(/^Sleep · 48 min/)).toBeVisible();
  await phone.advanceClock(23 * MINUTE_MS);
  await phone.openTab('Today');

  await expect(phone.getButton('Sleep: Awake 23m, 48m today')).toBeVisible();
  await expect
    .poll(() => listServerRecords(server, account, 'sleep'))
    .toMatchObject([{ occurredAt: TEST_NOW, payload: { durationSeconds: 2880 } }]);
});

test('tandem: twins start together, stop separately and swap sides next time', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.tapButton('Breastfeed');
  await phone.tapButton('Feed two together');

  await phone.tapButton('Start both');
  await phone.getButton('Stop both').waitFor();
  await phone.advanceClock(10 * MINUTE_MS);
  await phone.tapButton('Stop Mia’s feed');
  await phone.getButton('Stop and save').waitFor();
  await phone.advanceClock(5 * MINUTE_MS);
  await phone.tapButton('Stop and save');
  await phone.tapButton('Breastfeed');
  await phone.tapButton('Feed two together');

  await expect(phone.getButton('Leo, Left, Tap to start')).toBeVisible();
  await expect(phone.getButton('Mia, Right, Tap to start')).toBeVisible();
  await expect
    .poll(() => listServerRecords(server, account, 'feed'))
    .toMatchObject([
      { babyId: TEST_BABY_ID, payload: { leftSeconds: 600, rightSeconds: 0 } },
      { babyId: TWIN_BABY_ID, payload: { leftSeconds: 0, rightSeconds: 900 } },
    ]);
});
