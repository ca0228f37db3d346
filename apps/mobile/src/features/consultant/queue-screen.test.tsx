import { randomUUID } from 'node:crypto';

import { acceptCallEndpoint, getQueueEndpoint, MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';
import { renderAppWithCall } from '@baby-tracker/test/screens/fake-calls';
import { Refusal } from '@baby-tracker/test/screens/fake-server';
import { fillField, pressButton, runAndFlush } from '@baby-tracker/test/screens/render-app';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Vibration } from 'react-native';

const ACCEPT_LABEL = 'Accept: Latch pain';

async function renderAcceptedCall(overrides) {
  const app = await renderAppWithCall('consultant', overrides);
  await pressButton(ACCEPT_LABEL);
  return app;
}

function spyOnVibration() {
  return jest.spyOn(Vibration, 'vibrate').mockReset();
}

test.each([
  { role: 'consultant', path: '/settings', expectedText: 'Queue' },
  { role: 'consultant', path: '/onboarding', expectedText: 'Queue' },
  { role: 'parent', path: '/queue', expectedText: 'Either side' },
])('a $role is redirected from $path', async ({ role, path, expectedText }) => {
  await renderAppWithCall(role);

  await runAndFlush(() => router.navigate(path));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the wait time advances from the server’s clock', async () => {
  const { advanceClock } = await renderAppWithCall('consultant', {}, TEST_NOW + 4 * MINUTE_MS);

  await advanceClock(12 * SECOND_MS);

  expect(screen.getByText('Next · waiting 4:12')).toBeOnTheScreen();
});

test('a new request vibrates the phone', async () => {
  const { sendRoomMessage } = await renderAppWithCall('consultant');
  const vibrate = spyOnVibration();

  await sendRoomMessage({ type: 'call_requested' });

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('a new request does not vibrate the phone during a call', async () => {
  const { sendRoomMessage } = await renderAcceptedCall();
  const vibrate = spyOnVibration();

  await sendRoomMessage({ type: 'call_requested' });

  expect(vibrate).not.toHaveBeenCalled();
});

test('the vibration repeats every 15 s while a parent waits', async () => {
  await renderAppWithCall('consultant');
  const vibrate = spyOnVibration();

  await act(() => jest.advanceTimersByTimeAsync(30 * SECOND_MS));

  expect(vibrate).toHaveBeenCalledTimes(2);
});

test('a call that another phone accepted does not open at launch', async () => {
  await renderAppWithCall('consultant', { status: 'active' });

  expect(screen).toHavePathname('/queue');
});

test('a call that moved to another phone does not open after a restart', async () => {
  const app = await renderAcceptedCall();
  await app.sendRoomMessage({ type: 'call_refused', reason: 'replaced' });
  app.killApp();

  await app.launchApp();

  expect(screen).toHavePathname('/queue');
});

test('Accept is disabled while the parent is disconnected', async () => {
  await renderAppWithCall('consultant', { isParentConnected: false });

  expect(screen.getByRole('button', { name: ACCEPT_LABEL })).toBeDisabled();
});

test('losing an accept race shows the server’s explanation', async () => {
  const message = 'Another consultant has taken this call.';
  const { server } = await renderAppWithCall('consultant');
  server.handleEndpoint(acceptCallEndpoint, () =>
    Promise.reject(new Refusal(409, 'already_accepted', message)),
  );

  await pressButton(ACCEPT_LABEL);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an accepted call opens although the response to Accept is lost', async () => {
  const { server, updateCall } = await renderAppWithCall('consultant');
  server.handleEndpoint(acceptCallEndpoint, () => new Promise(() => undefined));
  await pressButton(ACCEPT_LABEL);

  await updateCall({ status: 'active' });

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

test('without a microphone the request stays in the queue', async () => {
  const { call, callConditions } = await renderAppWithCall('consultant');
  callConditions.setState({ isMicrophoneDenied: true });

  await pressButton(ACCEPT_LABEL);
  await pressButton('Open settings');

  expect(call.status).toBe('waiting');
});

test('without a camera the consultant can still accept', async () => {
  const { call, callConditions } = await renderAppWithCall('consultant');
  callConditions.setState({ isCameraDenied: true });

  await pressButton(ACCEPT_LABEL);
  await pressButton('Accept without camera');

  expect(call.status).toBe('active');
});

test('a request can be accepted again after a failed join', async () => {
  const { updateCall } = await renderAcceptedCall();
  await updateCall({ status: 'waiting' });

  await pressButton(ACCEPT_LABEL);

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

test('the attached summary opens during the call', async () => {
  await renderAcceptedCall({ summary: '9 feeds a day' });

  await pressButton('Summary');

  expect(screen.getByText('9 feeds a day')).toBeOnTheScreen();
});

test('the note form follows a call that ends under the summary', async () => {
  const { updateCall } = await renderAcceptedCall({ summary: 'Mia' });
  await pressButton('Summary');
  await updateCall({ status: 'ended' });

  await pressButton('Done');

  expect(screen.getByLabelText('Care plan')).toBeOnTheScreen();
});

test('the note form says that another parent is waiting', async () => {
  const { server, call } = await renderAcceptedCall();
  server.handleEndpoint(getQueueEndpoint, () => ({
    waitingCalls: [{ ...call, id: randomUUID() }],
    activeCall: null,
    serverTime: TEST_NOW,
  }));

  await pressButton('Hang up');

  expect(screen.getByText('1 parent is waiting in the queue.')).toBeOnTheScreen();
});

test('a note that was postponed can be written from the list of calls', async () => {
  await renderAcceptedCall();
  await pressButton('Hang up');
  await pressButton('Later');

  await pressButton(/note missing/);
  await fillField('Care plan', 'Try the laid-back hold.');
  await pressButton('Send note');

  expect(screen.getByText(/note written/)).toBeOnTheScreen();
});

test('a note that cannot be sent stays in the form', async () => {
  const { setAirplaneMode } = await renderAppWithCall('consultant', { status: 'ended' });
  await pressButton(/note missing/);
  await fillField('Care plan', 'Try the laid-back hold.');
  await setAirplaneMode(true);

  await pressButton('Send note');

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  expect(screen.getByLabelText('Care plan')).toHaveDisplayValue('Try the laid-back hold.');
});
