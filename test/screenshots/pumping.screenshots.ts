import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { openPairing, pairPump, switchPumpOn } from '../e2e/support/pump';
import { buildPumpSession, TEST_NOW } from '../support/build-entries';

test('the pump timer', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await phone.tapButton('Pump');
  await phone.getButton(/^Last pump · /).waitFor();
  await captureScreen(phone, 'pump', 'idle');

  await phone.tapButton('Start timer');
  await phone.getButton('Stop and save').waitFor();
  await phone.advanceClock(504 * SECOND_MS);
  await phone.getText('08:24').waitFor();
  await captureScreen(phone, 'pump', 'running');

  await phone.advanceClock(3 * HOUR_MS);
  await phone.getButton('Stop it').waitFor();
  await captureScreen(phone, 'pump', 'overdue');

  await phone.tapButton('Stop it');
  await phone.getButton('Save session').waitFor();
  await captureScreen(phone, 'pump-session', 'overdue-timer');
});

test('the pump as the main card, offline', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.getButton('Pump').waitFor();
  await phone.relaunchApp('/tracking');
  await phone.getByRole('switch', /^Breastfeed/).click();
  await phone.tapButton('Back');
  await phone.getButton('Start pumping').waitFor();
  await captureScreen(phone, 'today', 'pump-card-empty');

  await phone.setAirplaneMode(true);
  await phone.tapButton('Start pumping');
  await phone.getButton('Stop pumping').waitFor();
  await phone.advanceClock(17 * MINUTE_MS);
  await phone.getText('17:00').waitFor();
  await captureScreen(phone, 'today', 'pump-card-running');

  await phone.tapButton('Stop pumping');
  await phone.getButton('Skip').waitFor();
  await captureScreen(phone, 'pump-volume', 'after-timer');

  await phone.fillField('Left (ml)', '80');
  await phone.tapButton('Save 80 ml');
  await phone.getButton(/80 ml today/).waitFor();
  await captureScreen(phone, 'today', 'pump-card-saved');
});

test('a manual pump session', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('Pump');
  await phone.getButton('Start timer').waitFor();
  await captureScreen(phone, 'pump', 'empty');

  await phone.tapButton('Manual');
  await phone.getButton('Save session').waitFor();
  await captureScreen(phone, 'pump-session', 'default');

  await phone.fillField('Left (ml)', '600');
  await phone.fillField('Right (ml)', '55');
  await phone.tapButton('Save session');
  await captureScreen(phone, 'pump-session', 'over-limit');

  await phone.chooseOption('Total only');
  await phone.fillField('Total (ml)', '140');
  await phone.fillField(
    'Add a note',
    'At work, with the smaller flange. Much more comfortable than yesterday.',
  );
  await phone.tapButton('Save 140 ml');
  await phone.tapButton(/^Last pump: 140 ml/);
  await phone.getButton('Delete entry').waitFor();
  await captureScreen(phone, 'pump-session', 'edit-total');
});

test('a session of a paired pump', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await pairPump(phone);
  await phone.tapButton('Pump');
  await phone.getText(/starts by itself/).waitFor();
  await captureScreen(phone, 'pump', 'paired-idle');

  await phone.tapButton('Minimize');
  await switchPumpOn(phone);
  await phone.advanceClock(18 * MINUTE_MS);
  await phone.getText('18:00').waitFor();
  await captureScreen(phone, 'today', 'pump-running');

  await phone.tapButton(/^Pump is running/);
  await phone.getButton('Stop and save').waitFor();
  await captureScreen(phone, 'pump', 'paired');

  await phone.callDevControl('pumpSimulator', 'switchOff');
  await phone.fillField('Left (ml)', '65');
  await phone.fillField('Right (ml)', '55');
  await captureScreen(phone, 'pump-volume', 'filled');

  await phone.tapButton('Skip');
  await phone.tapButton('Discard');
  await captureScreen(phone, 'today', 'volume-missing', phone.getButton(/^Last pump:/));
});

test('a timer beside a paired pump', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await pairPump(phone);
  await phone.tapButton('Pump');
  await phone.tapButton('Start timer');
  await phone.callDevControl('pumpSimulator', 'switchOn');
  await phone.getButton('Discard timer').waitFor();
  await captureScreen(phone, 'pump', 'duplicate-timer');
});

test('a paired pump that fails mid-session', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await pairPump(phone);
  await switchPumpOn(phone);
  await phone.advanceClock(6 * MINUTE_MS);
  await phone.setDevState('pump', { isInRange: false });
  await phone.openTab('History');
  await phone.getButton(/^Pumping · reconnecting/).waitFor();
  await captureScreen(phone, 'history', 'pump-reconnecting');

  await phone.advanceClock(11 * MINUTE_MS);
  await phone.relaunchApp();
  await phone.getButton('Review').waitFor();
  await captureScreen(phone, 'today', 'pump-link-lost');

  await phone.setDevState('phone', { diskFault: 'full' });
  await phone.setDevState('pump', { isInRange: true });
  await phone.openTab('History');
  await phone.getText(/^Your pumping isn’t saved/).waitFor();
  await captureScreen(phone, 'history', 'pump-not-saved');
});

test('a running session from another phone', async ({ server, openPhone }) => {
  const session = buildPumpSession({
    occurredAt: TEST_NOW - 9 * MINUTE_MS,
    source: 'device',
    totalMl: null,
    volumeMissing: true,
  });
  const phone = await openPhone({
    account: await createParent(server, { baby: { units: 'imperial' }, contents: [session] }),
  });
  await phone.tapButton(/^Pump session in progress/);
  await phone.getButton('Stop and save').waitFor();
  await captureScreen(phone, 'pump', 'other-phone');

  await phone.tapButton('Stop and save');
  await phone.tapButton('Duration: 9 min');
  await captureScreen(phone, 'pump-volume', 'edit-duration');
});

test('pairing without Bluetooth or a pump', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await openPairing(phone);
  for (const availability of ['bluetooth_off', 'permission_denied', 'unsupported']) {
    await phone.setDevState('pump', { availability });
    await captureScreen(phone, 'pump-pairing', availability.replace('_', '-'));
  }

  await phone.setDevState('pump', { availability: 'ready', isDiscoverable: false });
  await captureScreen(phone, 'pump-pairing', 'scanning');

  await phone.getText('No pump found').waitFor({ timeout: 20 * SECOND_MS });
  await captureScreen(phone, 'pump-pairing', 'nothing-found');

  await phone.setDevState('pump', { isScanFailing: true });
  await phone.tapButton('Search again');
  await phone.getText('We couldn’t search').waitFor();
  await captureScreen(phone, 'pump-pairing', 'scan-failed');
});

test('pairing a pump', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await openPairing(phone);
  await phone.getButton(/^Simulated pump/).waitFor();
  await captureScreen(phone, 'pump-pairing', 'list');

  await phone.setDevState('pump', { isRefusingConnections: true });
  await phone.tapButton(/^Simulated pump/);
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'pump-pairing', 'failed');

  await phone.setDevState('pump', { isRefusingConnections: false, isInRange: false });
  await phone.tapButton('Try again');
  await captureScreen(phone, 'pump-pairing', 'connecting');
});

test('a paired pump', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await openPairing(phone);
  await phone.tapButton(/^Simulated pump/);
  await phone.getText('Your pump is connected').waitFor();
  await captureScreen(phone, 'pump-pairing', 'connected');

  await phone.setDevState('pump', { isInRange: false });
  await phone.advanceClock(2 * HOUR_MS);
  await phone.getText(/last seen 2h ago/).waitFor();
  await captureScreen(phone, 'pump-pairing', 'out-of-range');

  await phone.setDevState('pump', { availability: 'bluetooth_off' });
  await captureScreen(phone, 'pump-pairing', 'paired-bluetooth-off');

  await phone.tapButton('Forget this pump');
  await captureScreen(phone, 'pump-pairing', 'forget');
});
