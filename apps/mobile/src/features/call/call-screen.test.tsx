import { getCallEndpoint, HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import { renderAppWithCall } from '@baby-tracker/test/screens/fake-calls';
import { flushUpdates, pressButton, runAndFlush } from '@baby-tracker/test/screens/render-app';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const USER_JOINED = { type: 'user_joined', isOfferer: false };

function openCall({ call }) {
  return runAndFlush(() => router.navigate(`/call?id=${call.id}`));
}

async function connectCall({ overrides = {}, conditions = {}, serverTime = TEST_NOW } = {}) {
  const app = await renderAppWithCall('parent', { status: 'active', ...overrides }, serverTime);
  app.callConditions.setState(conditions);
  await openCall(app);
  await pressButton('Continue here');
  await app.sendRoomMessage(USER_JOINED);
  return app;
}

function findLastSignal({ server }) {
  return server.receivedMessages.findLast(({ type }) => type === 'signal').signal;
}

function queryRemoteVideo() {
  return screen.queryByLabelText('Video: Sample Consultant');
}

test('a connected call is reported to the server', async () => {
  const { call } = await connectCall();

  expect(call.connectedAt).toBe(TEST_NOW);
});

test('the elapsed time is right on a phone whose clock is wrong', async () => {
  const { advanceClock } = await connectCall({ serverTime: TEST_NOW + HOUR_MS });

  await advanceClock(2 * MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('02:00');
});

test('muting tells the other side', async () => {
  const app = await connectCall();

  await pressButton('Mute');

  expect(findLastSignal(app)).toMatchObject({ isMicrophoneOn: false });
});

test('a camera that was turned off stays off after a restart', async () => {
  const app = await connectCall();
  await pressButton('Turn camera off');
  app.killApp();

  await app.launchApp();
  await openCall(app);

  expect(screen.getByLabelText('Your camera is off')).toBeOnTheScreen();
});

test('a call that moved to another phone can be closed without hanging up', async () => {
  const { call, sendRoomMessage } = await connectCall();
  await sendRoomMessage({ type: 'call_refused', reason: 'replaced' });

  await pressButton('Close');

  expect(screen.getByText('Either side')).toBeOnTheScreen();
  expect(call.status).toBe('active');
});

test('a call that is still loading can be closed', async () => {
  const app = await connectCall();
  app.server.handleEndpoint(getCallEndpoint, () => new Promise(() => undefined));
  app.killApp();
  await app.launchApp();
  await openCall(app);

  await pressButton('Close');

  expect(screen).toHavePathname('/');
});

test('switching shows the back camera', async () => {
  await connectCall();

  await pressButton('Switch camera');

  expect(screen.getByLabelText('Your back camera')).toBeOnTheScreen();
});

test.each([
  { text: 'Reconnecting…', message: { type: 'user_offline' } },
  {
    text: 'Their camera is off',
    message: {
      type: 'signal',
      signal: { type: 'media_state', isMicrophoneOn: true, isCameraOn: false },
    },
  },
])('"$text" replaces the remote video', async ({ text, message }) => {
  const { sendRoomMessage } = await connectCall();

  await sendRoomMessage(message);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(queryRemoteVideo()).toBeNull();
});

test('a call joins once the denied microphone is allowed', async () => {
  const app = await connectCall({ conditions: { isMicrophoneDenied: true } });
  app.callConditions.setState({ isMicrophoneDenied: false });

  await pressButton('Try again');
  await app.sendRoomMessage(USER_JOINED);

  expect(queryRemoteVideo()).toBeOnTheScreen();
});

test.each([
  { choice: 'End call', expectedStatus: 'ended' },
  { choice: 'Keep talking', expectedStatus: 'active' },
])(
  'going back and choosing "$choice" leaves the call $expectedStatus',
  async ({ choice, expectedStatus }) => {
    const { call } = await connectCall();
    await runAndFlush(() => router.back());

    await pressButton(choice);

    expect(call.status).toBe(expectedStatus);
  },
);

test.each(['ended', 'waiting'])('the screen closes when the call becomes %s', async (status) => {
  const { updateCall } = await connectCall();

  await updateCall({ status });

  expect(screen.getByText('Either side')).toBeOnTheScreen();
});

test('hanging up offline ends the call once the phone is online', async () => {
  const { call, setAirplaneMode } = await connectCall();
  await setAirplaneMode(true);
  await pressButton('Hang up');
  await pressButton('Close');

  await setAirplaneMode(false);
  await flushUpdates();

  expect(call.status).toBe('ended');
});
