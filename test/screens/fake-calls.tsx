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

import { buildCall } from './build-call';
import { Refusal } from './fake-server';
import { renderApp, runAndFlush } from './render-app';
import { TEST_NOW } from '../support/build-entries';

const NEGOTIATION_ID = '00000000-0000-4000-8000-0000000000c2';

/** Starts the app for `role` on a fake server that holds one call. The server mutates `call`. */
export async function renderAppWithCall(role: string, overrides = {}, serverTime = TEST_NOW) {
  const call = {
    ...buildCall({ consultantName: 'Sample Consultant' }),
    hasSummary: false,
    isParentConnected: true,
    ...overrides,
  };
  const applyChanges = (changes) => Object.assign(call, changes);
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
      handleEndpoint(acceptCallEndpoint, () => applyChanges({ status: 'active' }));
      handleEndpoint(reportCallConnectedEndpoint, () => applyChanges({ connectedAt: serverTime }));
      handleEndpoint(leaveCallEndpoint, () =>
        applyChanges({ status: 'ended', endedAt: serverTime }),
      );
      handleEndpoint(saveCallNoteEndpoint, ({ consultantNote }) =>
        applyChanges({ consultantNote }),
      );
    },
  });

  function sendRoomMessage(message) {
    return runAndFlush(() =>
      app.server.sendMessage({ callId: call.id, negotiationId: NEGOTIATION_ID, ...message }),
    );
  }

  function updateCall(changes) {
    applyChanges(changes);
    return runAndFlush(() => app.server.sendMessage({ type: 'helpline_changed' }));
  }

  return { ...app, callConditions: app.call, call, updateCall, sendRoomMessage };
}
