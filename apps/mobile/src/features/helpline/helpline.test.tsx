import { rateCallEndpoint, requestCallEndpoint } from '@baby-tracker/domain';
import { buildCall } from '@baby-tracker/test/screens/build-call';
import { ACTIVE_ENTITLEMENT, renderHelpline } from '@baby-tracker/test/screens/fake-helpline';
import { pressButton, pressControl, runAndFlush } from '@baby-tracker/test/screens/render-app';
import { buildDiaper, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

const ACCEPTED = { status: 'active', startedAt: TEST_NOW };
const JOIN_FAILED = { status: 'waiting', statusReason: 'join_failed', startedAt: null };
const ENDED = {
  status: 'ended',
  statusReason: 'consultant_left',
  startedAt: TEST_NOW,
  connectedAt: TEST_NOW,
  endedAt: TEST_NOW,
};

function renderSubscribed() {
  return renderHelpline({ entitlement: ACTIVE_ENTITLEMENT });
}

async function startCallWith(callConditions) {
  const app = await renderSubscribed();
  app.call.setState(callConditions);
  await pressButton('Start video call');
  return app;
}

async function renderQueue(overrides = {}) {
  const app = await renderSubscribed();
  await pressButton('Start video call');
  await app.updateCall(overrides);
  return app;
}

async function renderMinimizedQueue(overrides) {
  const app = await renderQueue(overrides);
  await pressButton('Minimize');
  return app;
}

function renderSecondPhone(overrides) {
  return renderHelpline({ entitlement: ACTIVE_ENTITLEMENT, call: buildCall(overrides) });
}

function queryHangUpButton() {
  return screen.queryByRole('button', { name: 'Hang up' });
}

describe('requesting a call', () => {
  test('the tab says that no consultant is online before the parent pays', async () => {
    await renderHelpline({ isConsultantOnline: false });

    expect(screen.getByText('No consultant is online right now')).toBeOnTheScreen();
  });

  test('a request has no summary by default', async () => {
    const app = await renderSubscribed();

    await pressButton('Start video call');

    expect(app.helpline.call.summary).toBeNull();
  });

  test('the summary is off again for the next request', async () => {
    await renderSubscribed();
    await pressControl('switch', /^Attach a summary/);
    await pressButton('Start video call');

    await pressButton('Leave the queue');

    expect(screen.getByRole('switch', { name: /^Attach a summary/ })).not.toBeChecked();
  });

  test('a summary that is attached on the paywall is sent after the purchase', async () => {
    const app = await renderHelpline({}, { contents: [buildDiaper({ kind: 'both' })] });
    await pressButton('Start video call');
    await pressControl('switch', /^Attach a summary/);

    await pressButton(/^Subscribe/);

    expect(app.helpline.call.summary).toContain('Diapers: wet 1, dirty 1');
  });

  test('a request whose response was lost can be assigned to this phone on the tab', async () => {
    const app = await renderSubscribed();
    app.server.handleEndpoint(requestCallEndpoint, () => Promise.reject(new Error()));
    await pressButton('Start video call');
    app.helpline.call = buildCall();
    await app.updateCall({});

    await pressButton(/^Use this phone/);
    await app.updateCall(ACCEPTED);

    expect(queryHangUpButton()).toBeOnTheScreen();
  });

  test('a denied camera offers a voice-only call', async () => {
    const app = await startCallWith({ isCameraDenied: true });

    await pressButton('Start voice-only call');

    expect(app.helpline.call.isVoiceOnly).toBe(true);
  });

  test('a denied microphone offers the settings', async () => {
    const app = await startCallWith({ isMicrophoneDenied: true });

    await pressButton('Open settings');

    expect(app.services.openSystemSettings).toHaveBeenCalled();
  });

  test('a denied microphone requests no call', async () => {
    const app = await startCallWith({ isMicrophoneDenied: true });

    await pressButton('Open settings');

    expect(app.helpline.call).toBeNull();
  });
});

describe('the queue', () => {
  test('the position follows the server', async () => {
    const app = await renderQueue({ queuePosition: 3 });

    await app.updateCall({ queuePosition: 2 });

    expect(screen.getByText('You’re 2nd in line')).toBeOnTheScreen();
  });

  test('the warning signs open from the queue', async () => {
    await renderQueue();

    await pressButton(/See the warning signs/);

    expect(screen).toHavePathname('/warning-signs');
  });

  test('retrying a failed join checks the microphone again', async () => {
    const app = await renderQueue(JOIN_FAILED);
    app.call.setState({ isMicrophoneDenied: true });

    await pressButton('Retry');

    expect(screen.getByText('Turn on your microphone')).toBeOnTheScreen();
  });

  test('a lost connection shows as reconnecting', async () => {
    const app = await renderQueue();

    await app.setAirplaneMode(true);

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  test('minimizing leaves a banner on the other tabs', async () => {
    await renderQueue();

    await pressButton('Minimize');
    await pressControl('tab', 'History');

    expect(screen.getByRole('button', { name: /^Helpline · 1st in line/ })).toBeOnTheScreen();
  });

  test('leaving cancels the request', async () => {
    const app = await renderQueue();

    await pressButton('Leave the queue');

    expect(app.helpline.call.status).toBe('cancelled');
  });

  test('leaving returns to the tab', async () => {
    await renderQueue();

    await pressButton('Leave the queue');

    expect(screen.getByRole('button', { name: 'Start video call' })).toBeOnTheScreen();
  });

  test('a request that expires while minimized offers a retry with its topic', async () => {
    const app = await renderMinimizedQueue({ topic: 'pumping' });
    await app.updateCall({ status: 'expired', endedAt: TEST_NOW });

    await pressButton('Try again');

    expect(app.helpline.call).toMatchObject({ status: 'waiting', topic: 'pumping' });
  });

  test('a failed join opens the queue with its message', async () => {
    const app = await renderMinimizedQueue();
    await app.updateCall(ACCEPTED);

    await app.updateCall(JOIN_FAILED);

    expect(screen.getByRole('alert')).toHaveTextContent('Connection problem — retry');
  });
});

describe('an accepted call', () => {
  async function openFormWhileQueued() {
    const app = await renderMinimizedQueue();
    await pressControl('tab', 'Today');
    await pressButton('Bottle');
    return app;
  }

  test('opens over a form', async () => {
    const app = await openFormWhileQueued();

    await app.updateCall(ACCEPTED);

    expect(queryHangUpButton()).toBeOnTheScreen();
  });

  test('returns to the form that it covered', async () => {
    const app = await openFormWhileQueued();
    await app.updateCall(ACCEPTED);

    await app.updateCall(ENDED);

    expect(screen.getByRole('button', { name: 'Save bottle' })).toBeOnTheScreen();
  });

  test.each(['Privacy', 'Delete account'])('opens from the %s screen', async (rowLabel) => {
    const app = await renderMinimizedQueue();
    await pressControl('tab', 'Today');
    await pressButton('Settings');
    await pressButton(rowLabel);

    await app.updateCall(ACCEPTED);

    expect(queryHangUpButton()).toBeOnTheScreen();
  });

  test('stays open when a reminder is tapped', async () => {
    const app = await renderQueue(ACCEPTED);
    const joinCall = jest.spyOn(app.services.callClient, 'join');

    await runAndFlush(() =>
      app.notifications.setState({ unhandledTap: { entryType: 'pump_session' } }),
    );

    expect(queryHangUpButton()).toBeOnTheScreen();
    expect(joinCall).not.toHaveBeenCalled();
  });

  test('opens again after a restart', async () => {
    const app = await renderMinimizedQueue();
    await app.updateCall(ACCEPTED);

    await app.relaunchApp();

    expect(queryHangUpButton()).toBeOnTheScreen();
  });

  test('opens again when it is accepted after a failed join', async () => {
    const app = await renderQueue();
    await app.updateCall(ACCEPTED);
    await app.updateCall(JOIN_FAILED);

    await app.updateCall({ ...ACCEPTED, statusReason: null });

    expect(queryHangUpButton()).toBeOnTheScreen();
  });

  test('closes past the waiting screen while its hang-up is unsent', async () => {
    const app = await renderQueue();
    await app.updateCall(ACCEPTED);
    await app.setAirplaneMode(true);
    await pressButton('Hang up');

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Helpline' })).toBeSelected();
  });
});

describe('after a call', () => {
  test('a dismissed rating prompt does not return after a restart', async () => {
    const app = await renderQueue();
    await app.updateCall(ENDED);
    await pressButton('Not now');

    await app.relaunchApp();

    expect(screen.queryByText('How was your call?')).toBeNull();
  });

  test('a rating that fails to send stays selected', async () => {
    const app = await renderQueue();
    app.server.handleEndpoint(rateCallEndpoint, () => Promise.reject(new Error()));
    await app.updateCall(ENDED);
    await pressControl('radio', '4 stars');

    await pressButton('Send rating');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t connect/);
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  test('a care plan can be read offline after a restart', async () => {
    const app = await renderHelpline({
      call: buildCall({ ...ENDED, consultantNote: 'Chin first.' }),
    });
    await app.setAirplaneMode(true);
    await app.relaunchApp();
    await pressControl('tab', 'Helpline');

    await pressButton(/^Your calls/);

    expect(screen.getByText('Chin first.')).toBeOnTheScreen();
  });
});

describe('a request from the account’s other phone', () => {
  test('does not join when it is accepted', async () => {
    const app = await renderSecondPhone();
    const joinCall = jest.spyOn(app.services.callClient, 'join');

    await app.updateCall(ACCEPTED);

    expect(joinCall).not.toHaveBeenCalled();
  });

  test('closes the queue when it is accepted', async () => {
    const app = await renderSecondPhone();
    await pressButton('Return to the queue');

    await app.updateCall(ACCEPTED);

    expect(screen.getByRole('button', { name: /^Call on your other phone/ })).toBeOnTheScreen();
  });

  test('joins once the parent has chosen this phone', async () => {
    const app = await renderSecondPhone();
    const joinCall = jest.spyOn(app.services.callClient, 'join');
    await pressButton('Return to the queue');
    await pressButton(/^Use this phone/);

    await app.updateCall(ACCEPTED);

    expect(joinCall).toHaveBeenCalledTimes(1);
  });

  test('asks for no rating', async () => {
    const app = await renderSecondPhone(ACCEPTED);

    await app.updateCall(ENDED);

    expect(screen.queryByText('How was your call?')).toBeNull();
  });
});
