import { acceptCallEndpoint, MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';
import { renderAppWithCall } from '@baby-tracker/test/screens/fake-calls';
import { Refusal } from '@baby-tracker/test/screens/fake-server';
import { fillField, pressButton, runAndFlush } from '@baby-tracker/test/screens/render-app';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Vibration } from 'react-native';

const ACCEPT_LABEL = 'Accept: Latch pain';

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

test.each([
  { status: 'waiting', expectedCount: 1 },
  { status: 'active', expectedCount: 0 },
])(
  'beside a call that is $status, a new request vibrates $expectedCount times',
  async ({ status, expectedCount }) => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockReset();
    const { sendRoomMessage } = await renderAppWithCall('consultant', { status });

    await sendRoomMessage({ type: 'call_requested' });

    expect(vibrate).toHaveBeenCalledTimes(expectedCount);
  },
);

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

test('without a microphone the request stays in the queue', async () => {
  const { call, callConditions } = await renderAppWithCall('consultant');
  callConditions.setState({ isMicrophoneDenied: true });

  await pressButton(ACCEPT_LABEL);
  await pressButton('Open Settings');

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
  const { changeCall } = await renderAppWithCall('consultant', { status: 'active' });
  await changeCall({ status: 'waiting' });

  await pressButton(ACCEPT_LABEL);

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

test('the attached summary opens during the call', async () => {
  await renderAppWithCall('consultant', { status: 'active', summary: '9 feeds a day' });

  await pressButton('Summary');

  expect(screen.getByText('9 feeds a day')).toBeOnTheScreen();
});

test('the note form follows a call that ends under the summary', async () => {
  const { changeCall } = await renderAppWithCall('consultant', {
    status: 'active',
    summary: 'Mia',
  });
  await pressButton('Summary');
  await changeCall({ status: 'ended' });

  await pressButton('Done');

  expect(screen.getByLabelText('Care plan')).toBeOnTheScreen();
});

test('a note that was postponed can be written from the list of calls', async () => {
  await renderAppWithCall('consultant', { status: 'active' });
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
