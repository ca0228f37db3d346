import { SECOND_MS } from '@baby-tracker/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { CONNECTION_TIMEOUT_MS } from './peer-negotiation';
import { createWebRtcCallClient } from './webrtc-call-client';

const callId = 'call';
const CREDENTIALS = { token: 'token', rtcConfiguration: {} };
const CANDIDATE = { type: 'candidate', candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

class FakePeerConnection extends EventTarget {
  connectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  candidates = [];
  addTrack() {}
  async setLocalDescription() {
    this.localDescription = { sdp: 'local' };
  }
  async setRemoteDescription(description) {
    this.remoteDescription = description;
  }
  async addIceCandidate(candidate) {
    if (this.remoteDescription === null) {
      throw new Error('remoteDescription is null');
    }
    this.candidates.push(candidate);
  }
  close() {
    this.connectionState = 'closed';
  }
  changeState(connectionState) {
    this.connectionState = connectionState;
    this.dispatchEvent(new Event('connectionstatechange'));
  }
}

function createStream(kinds = ['audio', 'video']) {
  const tracks = kinds.map((kind) => ({ kind, enabled: true, applyConstraints: vi.fn() }));
  return {
    isReleased: false,
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
  };
}

function createHarness(stream = createStream()) {
  const connections = [];
  const sentMessages = [];
  const events = [];
  const listeners = new Set();
  const getUserMedia = vi.fn(async () => stream);
  const fetchCredentials = vi.fn(async () => CREDENTIALS);
  const client = createWebRtcCallClient({
    getUserMedia,
    releaseStream: (releasedStream) => Object.assign(releasedStream, { isReleased: true }),
    createPeerConnection() {
      connections.push(new FakePeerConnection());
      return connections.at(-1);
    },
    startAudioSession() {},
    stopAudioSession() {},
  });

  async function joinCall() {
    const signaling = {
      fetchCredentials,
      sendMessage: (message) => sentMessages.push(message),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    await client.join({
      callId,
      isVoiceOnly: false,
      signaling,
      onEvent: (event) => events.push(event),
    });
    await vi.advanceTimersByTimeAsync(0);
  }

  async function receiveMessage(message) {
    listeners.forEach((listener) => listener({ callId, negotiationId: 'first', ...message }));
    await vi.advanceTimersByTimeAsync(0);
  }

  return {
    client,
    stream,
    connections,
    sentMessages,
    events,
    getUserMedia,
    fetchCredentials,
    joinCall,
    receiveMessage,
    countJoins: () => sentMessages.filter(({ type }) => type === 'join_call').length,
  };
}

async function startNegotiation({ isOfferer = false } = {}) {
  const harness = createHarness();
  await harness.joinCall();
  await harness.receiveMessage({ type: 'user_joined', isOfferer });
  return harness;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('requestMediaAccess releases the devices', async () => {
  const { client, stream } = createHarness();

  await client.requestMediaAccess();

  expect(stream.isReleased).toBe(true);
});

test('requestMediaAccess finds the microphone when the camera fails the request', async () => {
  const { client, getUserMedia } = createHarness(createStream(['audio']));
  getUserMedia.mockRejectedValueOnce(new Error('NotAllowedError'));

  expect(await client.requestMediaAccess()).toEqual({ hasMicrophone: true, hasCamera: false });
});

test('join without a microphone releases the camera instead of entering the room', async () => {
  const { joinCall, stream, sentMessages } = createHarness(createStream(['video']));

  await joinCall();

  expect(stream.isReleased).toBe(true);
  expect(sentMessages).toEqual([]);
});

test('leave during getUserMedia releases the stream instead of entering the room', async () => {
  const { client, joinCall, stream, sentMessages } = createHarness();
  const pendingJoin = joinCall();

  client.leave();
  await pendingJoin;

  expect(stream.isReleased).toBe(true);
  expect(sentMessages).toEqual([]);
});

test('leave during the credentials request prevents the join', async () => {
  const { client, joinCall, fetchCredentials, countJoins } = createHarness();
  fetchCredentials.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, SECOND_MS, CREDENTIALS)),
  );
  await joinCall();

  client.leave();
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect(countJoins()).toBe(0);
});

test('leave closes the peer connection', async () => {
  const { client, connections } = await startNegotiation();

  client.leave();

  expect(connections[0].connectionState).toBe('closed');
});

test('the offerer sends its offer with the negotiationId', async () => {
  const { sentMessages } = await startNegotiation({ isOfferer: true });

  expect(sentMessages.at(-1)).toMatchObject({ negotiationId: 'first', signal: { type: 'offer' } });
});

test('a candidate that precedes the offer is added after it', async () => {
  const { receiveMessage, connections } = await startNegotiation();
  await receiveMessage({ type: 'signal', signal: CANDIDATE });

  await receiveMessage({ type: 'signal', signal: { type: 'offer', sdp: 'remote' } });

  expect(connections[0].candidates).toEqual([CANDIDATE]);
});

test('each user_joined replaces the peer connection', async () => {
  const { receiveMessage, connections } = await startNegotiation();

  await receiveMessage({ type: 'user_joined', negotiationId: 'second' });

  expect(connections.map(({ connectionState }) => connectionState)).toEqual(['closed', 'new']);
});

test('an offer from an earlier negotiation is ignored', async () => {
  const { receiveMessage, connections } = await startNegotiation();
  await receiveMessage({ type: 'user_joined', negotiationId: 'second' });

  await receiveMessage({ type: 'signal', signal: { type: 'offer', sdp: 'remote' } });

  expect(connections[1].remoteDescription).toBeNull();
});

test('a reconnected socket joins the room again', async () => {
  const { receiveMessage, countJoins } = await startNegotiation();

  await receiveMessage({ type: 'authenticated' });

  expect(countJoins()).toBe(2);
});

test('a failed credentials request is retried', async () => {
  const { joinCall, fetchCredentials, countJoins } = createHarness();
  fetchCredentials.mockResolvedValueOnce(null);
  await joinCall();

  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect(countJoins()).toBe(1);
});

test.each([
  { states: ['connecting'], expectedJoinCount: 2 },
  { states: ['failed'], expectedJoinCount: 2 },
  { states: ['connected', 'disconnected'], expectedJoinCount: 2 },
  { states: ['connected', 'disconnected', 'connected'], expectedJoinCount: 1 },
])(
  'after the states $states and the connection timeout, the join count is $expectedJoinCount',
  async ({ states, expectedJoinCount }) => {
    const { connections, countJoins } = await startNegotiation();
    states.forEach((state) => connections[0].changeState(state));

    await vi.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(countJoins()).toBe(expectedJoinCount);
  },
);

test('user-joined and user-offline follow the peer connection', async () => {
  const { connections, events } = await startNegotiation();

  connections[0].changeState('connected');
  connections[0].changeState('disconnected');

  expect(events).toEqual([{ type: 'user-joined' }, { type: 'user-offline' }]);
});

test.each([
  { kind: 'audio', mediaState: { isMicrophoneOn: false, isCameraOn: true } },
  { kind: 'video', mediaState: { isMicrophoneOn: true, isCameraOn: false } },
])('setMediaState disables only the $kind track', async ({ kind, mediaState }) => {
  const { client, stream } = await startNegotiation();

  client.setMediaState(mediaState);

  expect(stream.getTracks().filter((track) => !track.enabled)).toMatchObject([{ kind }]);
});

test('a participant who rejoins learns that the camera is off', async () => {
  const { client, receiveMessage, sentMessages } = await startNegotiation();
  client.setMediaState({ isMicrophoneOn: true, isCameraOn: false });

  await receiveMessage({ type: 'user_joined', negotiationId: 'second' });

  expect(sentMessages.at(-1)).toMatchObject({
    negotiationId: 'second',
    signal: { isCameraOn: false },
  });
});

test('switchCamera applies facingMode to the video track', async () => {
  const { client, stream } = await startNegotiation();

  await client.switchCamera('environment');

  expect(stream.getVideoTracks()[0].applyConstraints).toHaveBeenCalledWith({
    facingMode: 'environment',
  });
});

test('a join from another phone releases the devices', async () => {
  const { receiveMessage, stream } = await startNegotiation();

  await receiveMessage({ type: 'call_refused', reason: 'replaced' });

  expect(stream.isReleased).toBe(true);
});
