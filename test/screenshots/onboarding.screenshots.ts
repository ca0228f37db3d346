import { DAY_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent, requestCode, signIn } from '../e2e/support/accounts';
import { expect, test } from '../e2e/support/fixtures';

test('welcome and code entry', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Send me a code').waitFor();
  await captureScreen(phone, 'welcome', 'default');

  await phone.fillField('E-mail', 'parent@example');
  await phone.tapButton('Send me a code');
  await captureScreen(phone, 'welcome', 'invalid-address');

  await requestCode(phone, 'parent@example.com');
  await phone.fillField('Sign-in code', '482');
  await captureScreen(phone, 'code', 'typing');

  await phone.fillField('Sign-in code', '000 000');
  await phone.getText('Code invalid or expired').waitFor();
  await captureScreen(phone, 'code', 'invalid');

  await phone.setAirplaneMode(true);
  await phone.fillField('Sign-in code', '482913');
  await captureScreen(phone, 'code', 'offline');
});

test('first baby', async ({ server, openPhone }) => {
  const phone = await openPhone();
  await signIn(phone, server, 'parent@example.com');
  await phone.getButton('Start logging').waitFor();
  await captureScreen(phone, 'add-baby', 'default');

  await phone.chooseOption(/Imperial/);
  await phone.tapButton('Start logging');
  await captureScreen(phone, 'add-baby', 'errors');
});

test('restoring on a new phone', async ({ server, openPhone }) => {
  const account = await createParent(server, { sampleDayCount: 150 });
  const phone = await openPhone({ account, devState: { phone: { isAirplaneMode: true } } });
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'restore', 'offline');

  // Only the first page is answered, which holds the progress bar part-way.
  await phone.page.route(
    '**/sync/pull',
    (route) => route.request().postDataJSON().syncVersion === 0 && route.continue(),
  );
  await phone.setAirplaneMode(false);
  await expect(phone.getByRole('progressbar', 'Restoring your entries')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await captureScreen(phone, 'restore', 'progress');
});

test('unknown route and crash', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.getButton('Bottle').waitFor();
  await phone.relaunchApp('/missing');
  await phone.getButton('Back to the app').waitFor();
  await captureScreen(phone, 'not-found', 'default');

  await phone.tapButton('Back to the app');
  await phone.getText('Either side').waitFor();
  await phone.setDevState('phone', { diskFault: 'unreadable' });
  // A new day makes Today read the database again.
  await phone.advanceClock(DAY_MS);
  await phone.getText('Something went wrong').waitFor();
  await captureScreen(phone, 'crash', 'default');

  await phone.relaunchApp();
  await phone.getText('We couldn’t open your log').waitFor();
  await captureScreen(phone, 'crash', 'database');
});
