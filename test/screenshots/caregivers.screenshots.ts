import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { createCaregiver, inviteCaregiver } from '../support/caregivers';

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

  await phone.fillField('Their e-mail', 'grandmother.with.a.long.address@example.com');
  await phone.tapButton('Send invitation');
  await createCaregiver(server, owner, { email: 'dad@example.com', displayName: 'Dad' });
  await phone.getButton('Remove Dad').waitFor();
  await captureScreen(phone, 'caregivers', 'list', phone.getButton('Remove Dad'));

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

test('caregivers while loading', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.getText('Either side').waitFor();
  // The page has the same path as the endpoint, whose request stays unanswered.
  await phone.page.route('**/caregivers', async (route) => {
    if (route.request().isNavigationRequest()) {
      await route.fallback();
    }
  });
  await phone.relaunchApp('/caregivers');
  await phone.getByRole('progressbar', 'Loading caregivers').waitFor();
  await captureScreen(phone, 'caregivers', 'loading');
});

test('a shared log', async ({ server, openPhone }) => {
  const owner = await createParent(server);
  const phone = await openPhone({ account: await createCaregiver(server, owner) });
  await phone.getText('Either side').waitFor();
  await phone.relaunchApp('/caregivers');
  await phone.getButton('Leave parent').waitFor();
  await captureScreen(phone, 'caregivers', 'shared-with-you');

  await phone.tapButton('Leave parent');
  await phone.getButton('Leave').waitFor();
  await captureScreen(phone, 'caregivers', 'leave');

  await phone.relaunchApp('/baby');
  await phone.fillField('Name', 'Leo');
  await phone.pickDate('Birth date', '2026-11-25');
  await phone.tapButton('Save');
  await phone.getButton('Add to my own log').waitFor();
  await captureScreen(phone, 'caregivers', 'add-baby');
});
