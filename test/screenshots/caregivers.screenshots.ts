import { createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { createCaregiver, inviteCaregiver } from '../support/caregivers';
import { captureScreen } from './capture-screen';

test('caregivers of an owner', async ({ server, openPhone }) => {
  const owner = await createParent(server);
  const phone = await openPhone({ account: owner });
  await phone.getText('Either side').waitFor();
  await phone.setAirplaneMode(true);
  await phone.relaunchApp('/caregivers');
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'caregivers', 'offline');

  await phone.setAirplaneMode(false);
  await phone.getButton('Retry').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'caregivers', 'empty');

  await phone.tapButton('Invite a caregiver');
  await phone.fillField('Their e-mail', owner.email);
  await phone.tapButton('Send invitation');
  await phone.getByRole('alert').waitFor();
  await captureScreen(phone, 'invite', 'error');

  await phone.fillField('Their e-mail', 'grandma@example.com');
  await phone.tapButton('Send invitation');
  await createCaregiver(server, owner, { email: 'dad@example.com', displayName: 'Dad' });
  await phone.getButton('Remove Dad').waitFor();
  await captureScreen(phone, 'caregivers', 'list');

  await phone.tapButton('Remove Dad');
  await captureScreen(phone, 'caregivers', 'remove');
});

test('invitation', async ({ server, openPhone }) => {
  const owner = await server.createAccount({ email: 'mom@example.com', displayName: 'Mom' });
  const invitee = await server.createAccount();
  await inviteCaregiver(server, owner, invitee.email);
  const phone = await openPhone({ account: invitee });
  await phone.getButton('Accept').waitFor();
  await captureScreen(phone, 'invitation', 'before-add-baby');

  await createParent(server, { email: invitee.email });
  await phone.tapButton('View');
  await captureScreen(phone, 'invitation', 'with-own-baby');
});
