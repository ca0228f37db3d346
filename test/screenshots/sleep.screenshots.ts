import { DAY_MS, HOUR_MS, SECOND_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';

test('sleep timer', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await phone.tapButton(/^(Sleep|Awake for):/);
  await phone.getButton('Start sleep').waitFor();
  await captureScreen(phone, 'sleep', 'awake');

  await phone.tapButton('Start sleep');
  await phone.getButton('Stop and save').waitFor();
  await phone.advanceClock(2537 * SECOND_MS);
  await phone.getText('42:17').waitFor();
  await captureScreen(phone, 'sleep', 'asleep');

  await phone.tapButton(/^Started/);
  await captureScreen(phone, 'sleep', 'correcting-start', phone.getButton('Another time'));

  await phone.tapButton('Minimize');
  await captureScreen(phone, 'today', 'asleep');

  await phone.advanceClock(3 * HOUR_MS);
  await phone.getButton('Still asleep').waitFor();
  await captureScreen(phone, 'sleep', 'three-hour-prompt');

  await phone.advanceClock(DAY_MS);
  await phone.tapButton('Just woke up');
  await phone.tapButton('Save sleep');
  await captureScreen(phone, 'sleep-form', 'over-limit');
});

test('first sleep', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('More');
  await phone.tapButton(/^Sleep,/);
  await phone.getButton('Start sleep').waitFor();
  await captureScreen(phone, 'sleep', 'empty');

  await phone.tapButton('Manual');
  await phone.getButton('Save sleep').waitFor();
  await captureScreen(phone, 'sleep-form', 'empty');

  await phone.tapButton('45m');
  await captureScreen(phone, 'sleep-form', 'filled');
});

test('sleep of twins', async ({ server, openPhone }) => {
  const account = await createParent(server, { sampleDayCount: 3 });
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.tapButton('More');
  await phone.tapButton(/^Sleep,/);
  await phone.tapButton('Start sleep');
  await phone.getButton('Stop and save').waitFor();
  await captureScreen(phone, 'sleep', 'twins');
});
