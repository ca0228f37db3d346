import {
  acceptCallEndpoint,
  getCallEndpoint,
  getQueueEndpoint,
  issueCallCredentialsEndpoint,
  leaveCallEndpoint,
  listCallHistoryEndpoint,
  reportCallConnectedEndpoint,
  saveCallNoteEndpoint,
} from '@baby-tracker/domain';

import { Refusal } from './fake-server';
import { renderApp, runAndFlush } from './render-app';
import { TEST_NOW } from '../support/build-entries';

const CALL_ID = '00000000-0000-4000-8000-0000000000c1';
const NEGOTIATION_ID = '00000000-0000-4000-8000-0000000000c2';

const WAITING_CALL = {
  id: CALL_ID,
  topic: 'latch_pain',
  isVoiceOnly: false,
  summary: null,
  hasSummary: false,
  isParentConnected: true,
  status: 'waiting',
  statusReason: null,
  queuePosition: null,
  consultantName: 'Sample Consultant',
  createdAt: TEST_NOW,
  startedAt: null,
  connectedAt: null,
  endedAt: null,
  rating: null,
  consultantNote: null,
};

/** Starts the app for `role` on a fake server that holds one call. The returned `call` is live. */
export async function renderAppWithCall(role: string, overrides = {}, serverTime = TEST_NOW) {
  const call = { ...WAITING_CALL, ...overrides };
  const updateCall = (changes) => Object.assign(call, changes);
  const listCalls = (status) => (call.status === status ? [call] : []);

  function readCall() {
    if (role === 'consultant' && call.status === 'waiting') {
      throw new Refusal(404, 'not_found');
    }
    return call;
  }

  const app = await renderApp({
    profile: { role },
    baby: role === 'parent' ? {} : null,
    prepareFakes({ server: { handleEndpoint } }) {
      handleEndpoint(getCallEndpoint, readCall);
      handleEndpoint(getQueueEndpoint, () => ({
        waitingCalls: listCalls('waiting'),
        activeCall: listCalls('active')[0] ?? null,
        serverTime,
      }));
      handleEndpoint(listCallHistoryEndpoint, () => ({
        calls: listCalls('ended'),
        nextCursor: null,
      }));
      handleEndpoint(issueCallCredentialsEndpoint, () => ({
        token: 'call-token',
        rtcConfiguration: { iceServers: [], iceTransportPolicy: 'all' },
        serverTime,
      }));
      handleEndpoint(acceptCallEndpoint, () => updateCall({ status: 'active' }));
      handleEndpoint(reportCallConnectedEndpoint, () => updateCall({ connectedAt: serverTime }));
      handleEndpoint(leaveCallEndpoint, () => updateCall({ status: 'ended', endedAt: serverTime }));
      handleEndpoint(saveCallNoteEndpoint, ({ consultantNote }) => updateCall({ consultantNote }));
    },
  });

  function sendRoomMessage(message) {
    return runAndFlush(() =>
      app.server.sendMessage({ callId: CALL_ID, negotiationId: NEGOTIATION_ID, ...message }),
    );
  }

  function changeCall(changes) {
    updateCall(changes);
    return runAndFlush(() => app.server.sendMessage({ type: 'helpline_changed' }));
  }

  return { ...app, callConditions: app.call, call, changeCall, sendRoomMessage };
}
