import { randomUUID } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { buildBaby, buildFeed, TEST_NOW } from '../support/build-entries';
import { buildRecord } from '../support/build-record';
import { pushRecords } from '../support/server-records';

test('tandem feed of twins', async ({ server, openPhone }) => {
  const account = await createParent(server, {
    contents: [buildFeed({ occurredAt: TEST_NOW - 130 * MINUTE_MS })],
  });
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.tapButton('Breastfeed');
  await captureScreen(phone, 'breastfeed', 'twins');

  await phone.tapButton('Feed two together');
  await phone.getButton('Start both').waitFor();
  await captureScreen(phone, 'tandem', 'ready');

  await phone.tapButton('Start both');
  await phone.getButton('Stop both').waitFor();
  await phone.advanceClock(592 * SECOND_MS);
  await phone.tapButton('Leo, Right, Tap to pause');
  await phone.advanceClock(284 * SECOND_MS);
  await phone.getText('14:36').first().waitFor();
  await captureScreen(phone, 'tandem', 'one-paused');

  await phone.tapButton(/^Mia, Started/);
  await captureScreen(phone, 'breastfeed', 'twins-running');

  await phone.tapButton('Feed two together');
  await phone.getButton('Stop both').waitFor();
  await phone.tapButton('Minimize');
  await captureScreen(phone, 'today', 'tandem');

  await phone.tapButton(/^Leo · Paused/);
  await phone.advanceClock(90 * MINUTE_MS);
  await phone.tapButton('Stop Leo’s feed');
  await phone.getButton('Stop and save').waitFor();
  await captureScreen(phone, 'tandem', 'one-stopped');

  await phone.tapButton('Stop and save');
  await phone.getButton('Save feed').waitFor();
  await captureScreen(phone, 'tandem', 'over-limit');
});

test('tandem feed with triplets', async ({ server, openPhone }) => {
  const account = await createParent(server);
  await addTwin(server, account, { name: 'Maximiliana Josephine Wilhelmina Rosalyn' });
  await pushRecords(server, account, [
    buildRecord(account.id, buildBaby({ name: 'Ava' }), { id: randomUUID() }),
  ]);
  const phone = await openPhone({ account });
  await phone.tapButton('Breastfeed');
  await phone.tapButton('Feed two together');
  await phone.getButton('Start both').waitFor();
  await captureScreen(phone, 'tandem', 'triplets-long-name');
});
