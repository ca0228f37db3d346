import { DAY_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { createConsultant, createSubscriber } from '../e2e/support/calls';
import { test } from '../e2e/support/fixtures';
import { openAuthenticatedSocket } from '../support/test-socket';

const PAYMENT_MESSAGES = {
  cancelled: /^Purchase cancelled/,
  declined: /was declined/,
  unverifiable: /couldn’t confirm this purchase/,
  pending: /payment is pending/,
};

test('paywall', async ({ server, openPhone }) => {
  await openAuthenticatedSocket(server.url, await createConsultant(server));
  const phone = await openPhone({ account: await createParent(server) });
  await phone.openTab('Helpline');
  await phone.getButton(/^Subscribe for/).waitFor();
  await captureScreen(phone, 'helpline', 'not-subscribed');
  await captureScreen(
    phone,
    'helpline',
    'not-subscribed-bottom',
    phone.getButton(/^Warning signs/),
  );

  await phone.tapButton('Start video call');
  await phone.getText('Private').waitFor();
  await captureScreen(phone, 'paywall', 'default');

  await phone.tapButton('Restore purchase');
  await phone.getText(/no subscription to restore/).waitFor();
  await captureScreen(phone, 'paywall', 'nothing-to-restore');

  await phone.setDevState('call', { isMicrophoneDenied: true });
  await phone.tapButton(/^Subscribe for/);
  await phone.tapButton('Not now');
  await captureScreen(phone, 'paywall', 'subscribed');
});

test('incomplete payments', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.openTab('Helpline');
  await phone.chooseOption(/^3 months/);
  await phone.tapButton('Start video call');
  await phone.getText('Private').waitFor();
  for (const [nextPayment, message] of Object.entries(PAYMENT_MESSAGES)) {
    await phone.setDevState('billing', { nextPayment });
    await phone.tapButton(/^Subscribe for/);
    await phone.getText(message).waitFor();
    await captureScreen(phone, 'paywall', nextPayment);
  }

  await phone.setDevState('billing', { nextPayment: 'paid', transaction: null });
  await phone.page.route('**/subscriptions/purchase', (route) => route.abort());
  await phone.tapButton(/^Subscribe for/);
  await phone.getText(/^Your purchase is safe/).waitFor();
  await captureScreen(phone, 'paywall', 'unconfirmed');
});

test('slow server and unreachable store', async ({ server, openPhone }) => {
  const phone = await openPhone({
    account: await createParent(server),
    devState: { billing: { isStoreDown: true } },
  });
  await phone.openTab('Helpline');
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'helpline', 'prices-failed');

  await phone.page.route(/\/(entitlement|plans)$/, () => undefined);
  await phone.relaunchApp('/helpline');
  await phone.getText('Checking your subscription…').waitFor();
  await captureScreen(phone, 'helpline', 'checking');

  await phone.getButton('Check again').waitFor();
  await captureScreen(phone, 'helpline', 'check-timed-out');
});

test('subscriber', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createSubscriber(server) });
  await phone.tapButton('Settings');
  await phone.getText(/Renews/).waitFor();
  await captureScreen(phone, 'settings', 'subscribed', phone.getButton('Delete account'));

  await phone.setAirplaneMode(true);
  await phone.relaunchApp('/helpline');
  await phone.getText(/^You’re offline/).waitFor();
  await captureScreen(phone, 'helpline', 'offline-valid-cache');

  await phone.advanceClock(31 * DAY_MS);
  await phone.getText(/has renewed/).waitFor();
  await captureScreen(phone, 'helpline', 'offline-expired-cache');
});

test('terms and privacy', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Terms');
  await captureScreen(phone, 'terms', 'default');

  await phone.tapButton('Back');
  await phone.tapButton('Privacy');
  await captureScreen(phone, 'privacy', 'default');
});
