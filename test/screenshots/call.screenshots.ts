import { MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createConsultant, createSubscriber, requestCall, startCall } from '../e2e/support/calls';
import { test } from '../e2e/support/fixtures';
import { openAuthenticatedSocket } from '../support/test-socket';

const FAKE_CLIENT = { devState: { call: { usesFakeClient: true } } };
const FAKE_CLIENTS = { parentOptions: FAKE_CLIENT, consultantOptions: FAKE_CLIENT };
const SUMMARY = [
  'Mia · 6 weeks, 2 days · born Nov 25, 2026\nJan 6 to Jan 8, 2027',
  'Growth\nWeight on Jan 6: 4.62 kg\nBirth weight: 3.3 kg',
  'Daily average\nFeeding: feeds 9, breastfeeds 8, nursing 154 min\nDiapers: wet 6, dirty 3',
].join('\n\n');

test('video call', async ({ server, openPhone }) => {
  const { parent, consultant } = await startCall(
    { server, openPhone },
    { ...FAKE_CLIENTS, request: { summary: SUMMARY } },
  );
  const elapsedMs = 4 * MINUTE_MS + 12 * SECOND_MS;
  await Promise.all([parent, consultant].map((phone) => phone.advanceClock(elapsedMs)));
  await captureScreen(parent, 'call', 'video');

  await parent.callDevControl('backButton', 'pressButton');
  await parent.getText('End the call?').waitFor();
  await captureScreen(parent, 'call', 'confirm-end');
  await parent.tapButton('Keep talking');

  await parent.tapButton('Mute');
  await consultant.getText('Muted').waitFor();
  await captureScreen(consultant, 'call', 'consultant');

  await parent.tapButton('Turn camera off');
  await captureScreen(parent, 'call', 'muted-camera-off');
  await captureScreen(consultant, 'call', 'remote-camera-off');

  await consultant.tapButton('Summary');
  await captureScreen(consultant, 'call-summary', 'default');
  await consultant.tapButton('Back to the call');

  await parent.setAirplaneMode(true);
  await captureScreen(parent, 'call', 'offline');
  await captureScreen(consultant, 'call', 'reconnecting');

  await parent.tapButton('Hang up');
  await captureScreen(parent, 'call', 'ending');

  await parent.setAirplaneMode(false);
  await consultant.getButton('Send note').waitFor();
  await captureScreen(consultant, 'call-note', 'with-summary');
});

test('voice call, and a second phone', async ({ server, openPhone }) => {
  const account = await createConsultant(server, 'Sample Consultant With A Very Long Name');
  const { parent, consultant } = await startCall(
    { server, openPhone },
    {
      ...FAKE_CLIENTS,
      consultantOptions: { ...FAKE_CLIENT, account },
      request: { topic: 'low_supply', isVoiceOnly: true },
    },
  );
  await captureScreen(parent, 'call', 'voice-long-name');

  const secondPhone = await openPhone({ ...FAKE_CLIENT, account });
  await secondPhone.tapButton('Return to the call');
  await secondPhone.tapButton('Continue here');
  await consultant.getButton('Continue here').waitFor();
  await captureScreen(consultant, 'call', 'other-phone');
});

test('denied permissions', async ({ server, openPhone }) => {
  const { consultant } = await startCall({ server, openPhone }, FAKE_CLIENTS);

  await consultant.setDevState('call', { isMicrophoneDenied: true });
  await consultant.relaunchApp();
  await consultant.getButton('Open settings').waitFor();
  await captureScreen(consultant, 'call', 'microphone-denied');

  await consultant.setDevState('call', { isMicrophoneDenied: false, isCameraDenied: true });
  await consultant.tapButton('Try again');
  await consultant.getByRole('img', 'Video: Parent').waitFor();
  await captureScreen(consultant, 'call', 'camera-denied');
});

test('unreachable call', async ({ server, openPhone }) => {
  const { consultant, callId } = await startCall({ server, openPhone }, FAKE_CLIENTS);

  await consultant.page.route(`${server.url}/calls/${callId}`, () => undefined);
  await consultant.relaunchApp();
  await consultant.getText('Opening your call…').waitFor();
  await captureScreen(consultant, 'call', 'loading');

  await consultant.page.route(`${server.url}/calls/${callId}`, (route) => route.abort());
  await consultant.relaunchApp();
  await consultant.getButton('Try again').waitFor();
  await captureScreen(consultant, 'call', 'unreachable');

  await consultant.page.goBack();
  await consultant.getButton('Return to the call').waitFor();
  await captureScreen(consultant, 'queue', 'active-call');
});

test('failed join', async ({ server, openPhone }) => {
  const consultant = await openPhone({ ...FAKE_CLIENT, account: await createConsultant(server) });
  const account = await createSubscriber(server);
  await openAuthenticatedSocket(server.url, account);
  await requestCall(server, account);
  await consultant.tapButton(/^Accept/);
  await consultant.getText('Connecting…').waitFor();
  // Postpones the join timeout until the screenshots are saved.
  server.clock.advanceBy(-MINUTE_MS);
  await captureScreen(consultant, 'call', 'connecting');

  server.clock.advanceBy(MINUTE_MS + 10 * SECOND_MS);
  await consultant.getText(/back in the queue/).waitFor();
  await captureScreen(consultant, 'queue', 'failed-join');
});
