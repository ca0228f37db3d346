import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';

let phone;

test.beforeEach(async ({ server, openPhone }) => {
  phone = await openPhone({
    account: await createParent(server, {
      baby: { sex: 'female', birthWeightKg: 3.3, dueDate: '2026-11-29' },
    }),
  });
  await phone.getText('Either side').waitFor();
  await phone.tapButton('Settings');
});

test('settings', async () => {
  await phone.getText('Everything is backed up').waitFor();
  await captureScreen(phone, 'settings', 'top');
  await captureScreen(phone, 'settings', 'bottom', phone.getButton('Delete account'));

  await phone.tapButton(/^Sign out/);
  await phone.getText('Sign out?').waitFor();
  await captureScreen(phone, 'settings', 'sign-out');

  await phone.tapButton('Stay signed in');
  await phone.setAirplaneMode(true);
  await phone.chooseOption(/Imperial/);
  await captureScreen(phone, 'settings', 'offline', phone.getText(/saved on this phone/));

  await phone.tapButton(/^Sign out/);
  await phone.getButton('Stay signed in').waitFor();
  await captureScreen(phone, 'settings', 'sign-out-unsynced');

  await phone.tapButton('Stay signed in');
  await phone.tapButton(/^Your name/);
  await phone.fillField('Name', 'Mom');
  await phone.tapButton('Save');
  await captureScreen(phone, 'display-name', 'offline');
});

test('edit baby', async () => {
  await phone.tapButton(/^Mia/);
  await captureScreen(phone, 'edit-baby', 'default');

  await phone.tapButton(/^Delete this baby/);
  await captureScreen(phone, 'edit-baby', 'delete');
});

test('delete account', async () => {
  await phone.tapButton('Delete account');
  await captureScreen(phone, 'delete-account', 'default');
});
