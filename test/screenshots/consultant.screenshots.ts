import {
  acceptCallEndpoint,
  leaveCallEndpoint,
  MINUTE_MS,
  reportCallConnectedEndpoint,
  SECOND_MS,
  signOutEndpoint,
} from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createConsultant, createSubscriber, requestCall } from '../e2e/support/calls';
import { test } from '../e2e/support/fixtures';
import { openAuthenticatedSocket } from '../support/test-socket';

const CARE_PLAN =
  'Wait for a wide, yawning mouth, then bring her on chin first. Try the laid-back hold for the next few feeds.\n\nIf it still hurts after two days, or you get a fever, call your doctor.';

async function addWaitingParent(server, request) {
  const account = await createSubscriber(server);
  const { socket } = await openAuthenticatedSocket(server.url, account);
  return { socket, callId: await requestCall(server, account, request) };
}

async function addEndedCall(server, consultant, { topic, ageMinutes, durationMinutes }) {
  const { callId } = await addWaitingParent(server, { topic });
  server.clock.advanceBy(-ageMinutes * MINUTE_MS);
  await server.sendRequest(consultant, acceptCallEndpoint, { callId });
  await server.sendRequest(consultant, reportCallConnectedEndpoint, { callId });
  await server.sendRequest(consultant, leaveCallEndpoint, { callId });
  server.clock.advanceBy(ageMinutes * MINUTE_MS);
  await server.database.$client.query(
    'UPDATE call_requests SET ended_at = connected_at + $2 WHERE id = $1',
    [callId, durationMinutes * MINUTE_MS],
  );
}

test('queue without requests', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createConsultant(server) });
  await phone.getText('No one is waiting').waitFor();
  await captureScreen(phone, 'queue', 'empty');

  await phone.page.route(`${server.url}/queue`, () => undefined);
  await phone.relaunchApp();
  await phone.getByRole('progressbar', 'Loading the queue').waitFor();
  await captureScreen(phone, 'queue', 'loading');

  await phone.setAirplaneMode(true);
  await phone.relaunchApp();
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'queue', 'offline-at-launch');
});

test('queue with requests and past calls', async ({ server, openPhone }) => {
  const account = await createConsultant(server);
  await addEndedCall(server, account, {
    topic: 'latch_pain',
    ageMinutes: 190,
    durationMinutes: 22,
  });
  await addEndedCall(server, account, { topic: 'pumping', ageMinutes: 45, durationMinutes: 14 });
  const phone = await openPhone({ account });

  await phone.tapButton(/^Latch pain · 22 min/);
  await phone.getButton('Send note').waitFor();
  await captureScreen(phone, 'call-note', 'empty');
  await phone.tapButton('Send note');
  await captureScreen(phone, 'call-note', 'invalid');
  await phone.fillField('Care plan', CARE_PLAN);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Send note');
  await captureScreen(phone, 'call-note', 'offline');
  await phone.setAirplaneMode(false);
  await phone.tapButton('Send note');
  await phone.getButton(/note written/).waitFor();
  await captureScreen(phone, 'queue', 'past-calls');

  await addWaitingParent(server, { topic: 'latch_pain', summary: 'Breastfeeds: 9 a day' });
  await addWaitingParent(server, { topic: 'low_supply' });
  await addWaitingParent(server, { topic: 'pumping', isVoiceOnly: true });
  await phone.relaunchApp();
  await phone.getButton('Accept: Pumping').waitFor();
  await phone.advanceClock(80 * SECOND_MS);
  await captureScreen(phone, 'queue', 'full');

  await phone.tapButton(/note written/);
  await phone.getButton('Update note').waitFor();
  await captureScreen(phone, 'call-note', 'parents-waiting');
  await phone.tapButton('Close');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'queue', 'offline');

  await phone.tapButton(/note missing/);
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'call-note', 'unreachable');
  await phone.tapButton('Close');

  await server.sendRequest(account, signOutEndpoint);
  await phone.setAirplaneMode(false);
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'queue', 'session-expired');
});

test('a request that cannot be accepted', async ({ server, openPhone }) => {
  const phone = await openPhone({
    account: await createConsultant(server),
    devState: { call: { isCameraDenied: true } },
  });
  await phone.getText('No one is waiting').waitFor();
  const { socket } = await addWaitingParent(server, { topic: 'low_supply' });

  await phone.tapButton(/^Accept/);
  await phone.getButton('Accept without camera').waitFor();
  await captureScreen(phone, 'queue', 'camera-denied');
  await phone.tapButton('Not now');

  await phone.setDevState('call', { isMicrophoneDenied: true });
  await phone.tapButton(/^Accept/);
  await captureScreen(phone, 'queue', 'microphone-denied');
  await phone.tapButton('Not now');

  socket.close();
  await phone.getText(/once this parent reconnects/).waitFor();
  await captureScreen(phone, 'queue', 'parent-disconnected');
});

test('a lost accept race', async ({ server, openPhone }) => {
  const phone = await openPhone({
    account: await createConsultant(server),
    devState: { call: { isCameraDenied: true } },
  });
  const { callId } = await addWaitingParent(server, { topic: 'other' });
  await phone.tapButton(/^Accept/);
  await server.sendRequest(await createConsultant(server), acceptCallEndpoint, { callId });

  await phone.tapButton('Accept without camera');
  await phone.getText('Another consultant has taken this call.').waitFor();
  await captureScreen(phone, 'queue', 'already-accepted');
});
