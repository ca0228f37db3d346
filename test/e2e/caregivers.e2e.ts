import { MINUTE_MS } from '@baby-tracker/domain';

import { createCaregiver } from '../support/caregivers';
import { createParent, listServerRecords, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';

async function openCaregivers(phone) {
  await phone.getButton(/^Switch baby/).waitFor();
  await phone.tapButton('Settings');
  await phone.tapButton(/^Caregivers/);
}

async function openFamilyPhones(server, openPhone) {
  const owner = await createParent(server);
  const caregiver = await createCaregiver(server, owner, { displayName: 'Dad' });
  const [ownerPhone, caregiverPhone] = await Promise.all([
    openPhone({ account: owner }),
    openPhone({ account: caregiver }),
  ]);
  await caregiverPhone.getText('Either side').waitFor();
  return { ownerPhone, caregiverPhone };
}

test('caregiver: an invitee sees the invitation before Add Baby, and joins the log', async ({
  server,
  openPhone,
}) => {
  const [ownerPhone, caregiverPhone] = await Promise.all([
    openPhone({ account: await createParent(server) }),
    openPhone(),
  ]);
  await openCaregivers(ownerPhone);
  await ownerPhone.tapButton('Invite a caregiver');
  await ownerPhone.fillField('Their e-mail', 'Dad@Example.com');
  await ownerPhone.tapButton('Send invitation');
  await ownerPhone.getButton('Remove dad').waitFor();

  await signIn(caregiverPhone, server, 'dad@example.com');
  await caregiverPhone.tapButton('Accept');

  await expect(caregiverPhone.getButton(/^Switch baby: Mia/)).toBeVisible();
});

test('caregiver: a timer started by the owner is stopped by the caregiver', async ({
  server,
  openPhone,
}) => {
  const { ownerPhone, caregiverPhone } = await openFamilyPhones(server, openPhone);

  await ownerPhone.tapButton('Left');
  await caregiverPhone.advanceClock(10 * MINUTE_MS);
  await caregiverPhone.tapButton('Stop');

  await ownerPhone.openTab('History');
  await expect(ownerPhone.getButton(/^Breastfeed · 10 min, Left 10 min · by Dad/)).toBeVisible();
});

test('caregiver: removal clears the log from their phone at once', async ({
  server,
  openPhone,
}) => {
  const { ownerPhone, caregiverPhone } = await openFamilyPhones(server, openPhone);
  await openCaregivers(ownerPhone);

  await ownerPhone.tapButton('Remove Dad');
  await ownerPhone.tapButton('Remove');

  await expect(caregiverPhone.getByRole('heading', 'Add your baby')).toBeVisible();
});

test('caregiver: leaving first syncs an entry that was still pending', async ({
  server,
  openPhone,
}) => {
  const owner = await createParent(server);
  const phone = await openPhone({ account: await createCaregiver(server, owner) });
  await phone.page.route('**/sync/push', (route) => route.abort());
  await phone.tapButton('Bottle');
  await phone.tapButton('Save bottle');
  await openCaregivers(phone);
  await phone.tapButton('Leave parent');
  await phone.getText(/^Connect to the internet first/).waitFor();
  await phone.page.unrouteAll();

  await phone.tapButton('Leave parent');
  await phone.tapButton('Leave');

  await expect(phone.getByRole('heading', 'Add your baby')).toBeVisible();
  expect(await listServerRecords(server, owner, 'bottle')).toHaveLength(1);
});

test('caregiver: a baby added to the shared log reaches the owner', async ({
  server,
  openPhone,
}) => {
  const owner = await createParent(server);
  const phone = await openPhone({ account: await createCaregiver(server, owner) });
  await openCaregivers(phone);
  await phone.getButton('Leave parent').waitFor();
  await phone.tapButton('Back');
  await phone.tapButton(/^Add a baby/);
  await phone.fillField('Name', 'Leo');
  await phone.pickDate('Birth date', '2026-11-25');

  await phone.tapButton('Save');
  await phone.tapButton('Add to parent’s log');

  await expect.poll(() => listServerRecords(server, owner, 'baby')).toHaveLength(2);
});
