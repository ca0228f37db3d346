import {
  clientMessageSchema,
  issueCallCredentialsEndpoint,
  SOCKET_CLOSE_CODES,
} from '@baby-tracker/domain';
import { expect, onTestFinished, test } from 'vitest';

import { CALLER_NAMES, createScenario, mapRowToCallers, type Scenario } from './scenario';
import { startServerForFile } from '../support/server-fixture';
import { openSocket } from '../support/test-socket';

const OK = 'applied';
const CLOSE = `closed with ${SOCKET_CLOSE_CODES.unauthorized}`;
const TOKEN = 'invalid_token';
const ABSENT = 'not_joined';
const NO_OP = 'no effect';

// prettier-ignore
const MESSAGE_MATRIX = {
  //             anon.  revoked deleted other   removed    care-   other       consul- owner
  //                    token   account parent  caregiver  giver   consultant  tant
  authenticate: [CLOSE, CLOSE,  CLOSE,  OK,     OK,        OK,     OK,         OK,     OK],
  ping:         [CLOSE, CLOSE,  CLOSE,  OK,     OK,        OK,     OK,         OK,     OK],
  join_call:    [CLOSE, CLOSE,  CLOSE,  TOKEN,  TOKEN,     TOKEN,  TOKEN,      OK,     OK],
  signal:       [CLOSE, CLOSE,  CLOSE,  ABSENT, ABSENT,    ABSENT, ABSENT,     OK,     OK],
  leave_call:   [CLOSE, CLOSE,  CLOSE,  NO_OP,  NO_OP,     NO_OP,  NO_OP,      OK,     OK],
};

const server = await startServerForFile();

async function openClient() {
  const client = await openSocket(server.url);
  onTestFinished(() => client.socket.close());
  return client;
}

/** Returns the close code or refusal reason that `message` causes, or null if there is none. */
function sendOnSocket(client, message) {
  client.sendMessage(message);
  // The server handles messages in order, so the pong follows any refusal.
  client.sendMessage({ type: 'ping' });
  return Promise.race([
    client.closeCode.then((closeCode) => `closed with ${closeCode}`),
    client
      .receiveMessage('pong')
      .then(() => client.messages.find(({ type }) => type === 'call_refused')?.reason ?? null),
  ]);
}

/** The owner and the consultant use their sockets in the room. Any other caller opens a new one. */
async function sendAsCaller(caller, message) {
  if (caller?.socket !== undefined) {
    return sendOnSocket(caller, message);
  }
  const client = await openClient();
  if (caller !== null) {
    client.sendMessage({ type: 'authenticate', token: caller.token });
  }
  return sendOnSocket(client, message);
}

/** Returns OK only if `message` changes the participants of its room. */
async function sendRoomMessage(caller, message) {
  async function readRoom() {
    const query = 'SELECT * FROM call_participants WHERE call_id = $1 ORDER BY role';
    return JSON.stringify((await server.database.$client.query(query, [message.callId])).rows);
  }
  const previousRoom = await readRoom();
  const refusal = await sendAsCaller(caller, message);
  return (await readRoom()) === previousRoom ? (refusal ?? NO_OP) : OK;
}

/** Each sends its message about the owner's active call, and returns the outcome. */
const MESSAGE_SENDERS = {
  async authenticate(caller) {
    const message = { type: 'authenticate', token: caller?.token ?? '' };
    return (await sendOnSocket(await openClient(), message)) ?? OK;
  },
  async ping(caller) {
    return (await sendAsCaller(caller, { type: 'ping' })) ?? OK;
  },
  async join_call(caller, { callers, callId }: Scenario) {
    // A caller outside the call presents the owner's valid call token.
    const tokenHolder = caller === callers.consultant ? caller : callers.owner;
    const { body } = await server.sendRequest(tokenHolder, issueCallCredentialsEndpoint, {
      callId,
    });
    return sendRoomMessage(caller, { type: 'join_call', callId, token: body.token });
  },
  async signal(caller, { callId, negotiationId }: Scenario) {
    const signal = { type: 'offer', sdp: 'v=0' };
    return (await sendAsCaller(caller, { type: 'signal', callId, negotiationId, signal })) ?? OK;
  },
  leave_call(caller, { callId }: Scenario) {
    return sendRoomMessage(caller, { type: 'leave_call', callId });
  },
};

test('the matrix has a row for every client message type', () => {
  const messageTypes = clientMessageSchema.options.map(({ entries }) => entries.type.literal);

  expect(new Set(Object.keys(MESSAGE_MATRIX))).toEqual(new Set(messageTypes));
});

test.each(Object.entries(MESSAGE_MATRIX))(
  '%s has the outcome that its row states for each caller',
  async (messageType, expectedRow) => {
    const scenario = await createScenario(server);

    const outcomes = {};
    for (const callerName of CALLER_NAMES) {
      outcomes[callerName] = await MESSAGE_SENDERS[messageType](
        scenario.callers[callerName],
        scenario,
      );
    }

    expect(outcomes).toEqual(mapRowToCallers(expectedRow));
  },
);
