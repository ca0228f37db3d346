import {
  acceptCallEndpoint,
  CALL_DISCONNECTION_TIMEOUT_MS,
  CALL_JOIN_TIMEOUT_MS,
  CALL_QUEUE_TIMEOUT_MS,
  DAY_MS,
  getHelplineEndpoint,
  getQueueEndpoint,
  leaveCallEndpoint,
  MINUTE_MS,
  reportCallConnectedEndpoint,
  saveCallNoteEndpoint,
} from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import {
  assignRequest,
  createConsultant,
  createSubscriber,
  requestCall,
} from '../e2e/support/calls';
import { expect, test } from '../e2e/support/fixtures';
import { openAuthenticatedSocket } from '../support/test-socket';

const CARE_PLAN =
  'Lean back, with Mia tummy to tummy. Wait for a wide mouth, then bring her on chin first.\n\nIf it still hurts after the first few sucks, break the seal with a finger and start again. Call back in two days if it isn’t easier.';

test('requesting a call', async ({ server, openPhone }) => {
  await openAuthenticatedSocket(server.url, await createConsultant(server));
  await requestCall(server, await createSubscriber(server));
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 10 }) });
  await phone.openTab('Helpline');
  await phone.tapButton(/^Subscribe for/);
  await phone.getText(/^You’re subscribed/).waitFor();
  await phone.relaunchApp('/helpline');
  await phone.getButton('Start video call').waitFor();
  await captureScreen(phone, 'helpline', 'subscribed');

  await phone.getByRole('switch', /^Attach a summary/).click();
  await phone.tapButton('Preview the summary');
  await phone.getText('Daily average').waitFor();
  await captureScreen(phone, 'summary-preview', 'full');

  await phone.tapButton('Done');
  await phone.tapButton('Start video call');
  await phone.getText('You’re 2nd in line').waitFor();
  await phone.advanceClock(MINUTE_MS);
  await captureScreen(phone, 'waiting', 'default');

  await phone.tapButton('Minimize');
  await captureScreen(phone, 'helpline', 'waiting');

  await phone.openTab('Today');
  await captureScreen(phone, 'today', 'waiting-for-call');
});

test('denied devices', async ({ server, openPhone }) => {
  const account = await createSubscriber(server);
  const phone = await openPhone({ account, devState: { call: { isMicrophoneDenied: true } } });
  await phone.openTab('Helpline');
  await phone.tapButton('Start video call');
  await phone.getText('Turn on your microphone').waitFor();
  await captureScreen(phone, 'helpline', 'microphone-denied');

  await phone.tapButton('Not now');
  await phone.setDevState('call', { isMicrophoneDenied: false, isCameraDenied: true });
  await phone.tapButton('Start video call');
  await phone.getButton('Start voice-only call').waitFor();
  await captureScreen(phone, 'helpline', 'camera-denied');

  await phone.tapButton('Start voice-only call');
  await phone.getText('Microphone ready').waitFor();
  await captureScreen(phone, 'waiting', 'voice-only');

  await phone.setAirplaneMode(true);
  await phone.getText('Reconnecting…').waitFor();
  await captureScreen(phone, 'waiting', 'reconnecting');

  // The timeout counts from when the server notices the disconnection.
  const consultant = await createConsultant(server);
  await expect
    .poll(() => server.sendRequest(consultant, getQueueEndpoint))
    .toMatchObject({ body: { waitingCalls: [{ isParentConnected: false }] } });
  server.clock.advanceBy(CALL_DISCONNECTION_TIMEOUT_MS);
  await expect
    .poll(() => server.sendRequest(account, getHelplineEndpoint))
    .toMatchObject({ body: { latestCall: { status: 'cancelled' } } });
  await phone.setAirplaneMode(false);
  await phone.getText('We lost the connection').waitFor();
  await captureScreen(phone, 'waiting', 'disconnected');
});

test('a subscription that ends in the queue', async ({ server, openPhone }) => {
  const account = await createSubscriber(server, {
    outcome: 'expiring',
    purchasedAt: server.clock.getNow() - 30 * DAY_MS + 5 * MINUTE_MS,
  });
  const callId = await requestCall(server, account);
  const phone = await openPhone({ account });
  await phone.tapButton(/^Helpline · 1st in line/);
  await phone.getButton(/^Use this phone/).waitFor();
  await captureScreen(phone, 'waiting', 'other-phone');

  await phone.tapButton(/^Use this phone/);
  await phone.getText('Camera and microphone ready').waitFor();
  server.clock.advanceBy(5 * MINUTE_MS);
  await server.sendRequest(await createConsultant(server), acceptCallEndpoint, { callId });
  await phone.getButton('Renew and call').waitFor();
  await captureScreen(phone, 'waiting', 'subscription-ended');

  await phone.tapButton('Not now');
  await phone.openTab('Helpline');
  await phone.getButton(/^Subscribe for/).waitFor();
  await captureScreen(phone, 'helpline', 'subscription-ended');
});

test.describe('after an acceptance', () => {
  let phone;
  let consultant;
  let callId;

  test.beforeEach(async ({ server, openPhone }) => {
    const account = await createSubscriber(server);
    consultant = await createConsultant(server);
    await Promise.all(
      [account, consultant].map((caller) => openAuthenticatedSocket(server.url, caller)),
    );
    phone = await openPhone({ account });
    await phone.openTab('Helpline');
    callId = await requestCall(server, account);
    await assignRequest(phone);
    await server.sendRequest(consultant, acceptCallEndpoint, { callId });
    await phone.getButton('Hang up').waitFor();
  });

  test('failed join and expiry', async ({ server }) => {
    server.clock.advanceBy(CALL_JOIN_TIMEOUT_MS);
    await phone.getText('Connection problem — retry').waitFor();
    await captureScreen(phone, 'waiting', 'join-failed');

    server.clock.advanceBy(CALL_QUEUE_TIMEOUT_MS);
    await phone.getText('No one was free in time').waitFor();
    await captureScreen(phone, 'waiting', 'expired');
  });

  test('rating and care plan', async ({ server }) => {
    await server.sendRequest(consultant, reportCallConnectedEndpoint, { callId });
    server.clock.advanceBy(MINUTE_MS);
    await server.sendRequest(consultant, leaveCallEndpoint, { callId });
    await phone.chooseOption('4 stars');
    await captureScreen(phone, 'rating', 'chosen');

    await phone.tapButton('Not now');
    await phone.tapButton(/^Your calls/);
    await phone.getButton('Rate this call').waitFor();
    await captureScreen(phone, 'your-calls', 'without-note');

    await phone.tapButton('Rate this call');
    await phone.chooseOption('5 stars');
    await phone.tapButton('Send rating');
    await server.sendRequest(consultant, saveCallNoteEndpoint, {
      callId,
      consultantNote: CARE_PLAN,
    });
    await phone.getText('Your care plan').waitFor();
    await captureScreen(phone, 'your-calls', 'care-plan');

    await phone.setAirplaneMode(true);
    await phone.relaunchApp('/your-calls');
    await phone.getButton('Refresh').waitFor();
    await captureScreen(phone, 'your-calls', 'offline');
  });
});

test('call history without calls', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  const heldRoutes = [];
  await phone.page.route('**/calls/history', (route) => heldRoutes.push(route));
  await phone.openTab('Helpline');
  await phone.tapButton(/^Your calls/);
  await captureScreen(phone, 'your-calls', 'loading');

  await heldRoutes.at(-1).abort();
  await phone.getButton('Try again').waitFor();
  await phone.page.unroute('**/calls/history');
  await captureScreen(phone, 'your-calls', 'error');

  await phone.tapButton('Try again');
  await phone.getText('No calls yet').waitFor();
  await captureScreen(phone, 'your-calls', 'empty');
});
