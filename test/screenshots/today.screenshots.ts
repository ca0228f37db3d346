import { DAY_MS, SECOND_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';

test('today without entries', async ({ server, openPhone }) => {
  const phone = await openPhone({
    account: await createParent(server, { baby: { birthDate: '2027-01-06' } }),
  });
  await phone.getText('Either side').waitFor();
  await captureScreen(phone, 'today', 'empty');

  await phone.openTab('History');
  await phone.getButton('Log the first one').waitFor();
  await captureScreen(phone, 'history', 'empty');

  await phone.tapButton('Log the first one');
  await phone.tapButton('Left');
  await phone.getButton(/^Diapers:/).waitFor();
  await captureScreen(phone, 'today', 'first-timer');
});

test('today in the first week', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 3 }) });
  await phone.getText('Is Mia getting enough?').waitFor();
  await captureScreen(phone, 'today', 'first-week');
});

test('today with six weeks of entries', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await phone.getButton(/^Diapers:/).waitFor();
  await captureScreen(phone, 'today', 'full');

  await phone.tapButton(/^Start:/);
  await phone.getButton('Stop').waitFor();
  await phone.advanceClock(504 * SECOND_MS);
  await phone.setAirplaneMode(true);
  await phone.getText('08:24').waitFor();
  await captureScreen(phone, 'today', 'feeding-offline');

  await phone.tapButton('Stop');
  await phone.getButton('Undo').waitFor();
  await captureScreen(phone, 'today', 'saved');

  server.clock.advanceBy(100 * DAY_MS);
  await phone.setAirplaneMode(false);
  await phone.getButton('Sign in').waitFor();
  await phone.getButton('Undo').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'today', 'session-expired');

  await phone.tapButton('Sign in');
  await captureScreen(phone, 'welcome', 'session-expired');
});

test('a long name and the baby switcher', async ({ server, openPhone }) => {
  const account = await createParent(server, {
    sampleDayCount: 60,
    baby: { name: 'Maximiliana Josephine Wilhelmina Rosalyn', units: 'imperial' },
  });
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.getButton(/^Diapers:/).waitFor();
  await captureScreen(phone, 'today', 'long-name');
  await phone.openTab('History');
  await phone
    .getButton(/^Breastfeed · /)
    .first()
    .waitFor();
  await captureScreen(phone, 'history', 'several-babies');
  await phone.openTab('Today');

  await phone.tapButton(/^Switch baby/);
  await captureScreen(phone, 'baby-switcher', 'long-name');

  await phone.chooseOption(/^Leo/);
  await phone.tapButton('Bottle');
  await phone.getButton('Save bottle').waitFor();
  await captureScreen(phone, 'bottle', 'several-babies');
});
