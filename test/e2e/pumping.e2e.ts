import { MINUTE_MS } from '@baby-tracker/domain';

import { TEST_NOW } from '../support/build-entries';
import { createParent, listServerRecords } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pairPump, switchPumpOn } from './support/pump';

test('acceptance 5: 600 ml on one side blocks saving, with an error on that field', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });
  await phone.tapButton('Pump');
  await phone.tapButton('Manual');

  await phone.fillField('Left (ml)', '600');
  await phone.tapButton('Save session');

  const leftField = phone.getByRole('textbox', 'Left (ml)').locator('..');
  await expect(leftField.getByRole('alert')).toHaveText('Enter an amount up to 500 ml');
  expect(await listServerRecords(server, account, 'pump_session')).toEqual([]);
});

test('acceptance 6: "on", 5 minutes and "off" save a session whose skipped volume is missing', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });
  await pairPump(phone);

  await switchPumpOn(phone);
  await phone.advanceClock(5 * MINUTE_MS);
  await phone.callDevControl('pumpSimulator', 'switchOff');
  await expect(phone.getByRole('heading', 'How much?')).toBeVisible();
  await phone.tapButton('Skip');

  await phone.openTab('History');
  await expect(phone.getButton(/^Pump · 5 min, Volume missing/)).toBeVisible();
  await expect
    .poll(() => listServerRecords(server, account, 'pump_session'))
    .toMatchObject([
      {
        occurredAt: TEST_NOW,
        payload: { endedAt: TEST_NOW + 5 * MINUTE_MS, source: 'device', volumeMissing: true },
      },
    ]);
});

test('acceptance 7: the same "on" event twice makes one session', async ({ server, openPhone }) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });
  await pairPump(phone);
  await switchPumpOn(phone);

  await phone.callDevControl('pumpSimulator', 'repeatLastEvent');

  // Events apply in order, so the prompt for this "off" shows that the repeat has been handled.
  await phone.callDevControl('pumpSimulator', 'switchOff');
  await phone.tapButton('Skip');
  await phone.openTab('History');
  await expect(phone.getButton(/^Pump[, ]/)).toHaveCount(1);
  await expect.poll(() => listServerRecords(server, account, 'pump_session')).toHaveLength(1);
});
