import { getHelplineEndpoint } from '@baby-tracker/domain';

import { createParent } from './support/accounts';
import { expect, test } from './support/fixtures';

test('acceptance 9: Start video call opens the paywall, and a sandbox purchase joins the queue', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });
  await phone.openTab('Helpline');
  await phone.chooseOption('Low supply');

  await phone.tapButton('Start video call');
  await expect(phone.getText('Any hour, from your sofa')).toBeVisible();
  await phone.tapButton('Subscribe for $19.99 a month');

  await expect(phone.getText('You’re 1st in line')).toBeVisible();
  const { body } = await server.sendRequest(account, getHelplineEndpoint);
  expect(body.latestCall).toMatchObject({ status: 'waiting', topic: 'low_supply' });
});
