import {
  getFamilyEndpoint,
  getProfileEndpoint,
  listLogsEndpoint,
  pullEndpoint,
  pushEndpoint,
  signOutEndpoint,
  validateRecord,
  type Endpoint,
  type Profile,
  type ServerMessage,
  type SyncRecord,
} from '@baby-tracker/domain';

const SERVER_URL = 'https://server.test';
const RESTORE_GENERATION = '00000000-0000-4000-8000-0000000000a1';

/** A handler throws this to refuse a request. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

function createJsonResponse(status: number, body: unknown) {
  return { status, ok: status < 300, headers: new Map(), text: async () => JSON.stringify(body) };
}

/**
 * An in-memory `ServerTransport` for screen tests, which run on fake timers and so cannot wait for
 * a real socket. It stores pushed records as they come. An endpoint without a handler is unreachable.
 */
export function createFakeServer(profile: Profile, getNow: () => number) {
  const routes = [];
  const sockets = new Set();
  const versions: SyncRecord[] = [];
  const receivedMessages = [];

  /** A later handler replaces an earlier one. It receives the path parameters and the body. */
  function handleEndpoint(
    { method, path }: Pick<Endpoint, 'method' | 'path'>,
    handleRequest: (input) => unknown,
  ) {
    routes.unshift({
      pattern: new RegExp(`^${method} ${SERVER_URL}${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      handleRequest,
    });
  }

  async function fetchResponse(url: string, { method = 'GET', body = '{}', signal } = {}) {
    const { pattern, handleRequest } = routes.find((route) =>
      route.pattern.test(`${method} ${url}`),
    );
    const abortion = new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
    try {
      const input = { ...JSON.parse(body), ...pattern.exec(`${method} ${url}`).groups };
      return createJsonResponse(200, await Promise.race([handleRequest(input), abortion]));
    } catch (error) {
      if (error instanceof Refusal) {
        return createJsonResponse(error.statusCode, { code: error.code, message: error.message });
      }
      throw error;
    }
  }

  function sendMessage(message: ServerMessage) {
    sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(message) }));
  }

  function announceChange() {
    sendMessage({ type: 'records_changed', ownerId: profile.id, syncVersion: versions.length });
  }

  function openSocket() {
    const socket = {
      send(text) {
        const message = JSON.parse(text);
        receivedMessages.push(message);
        const type = { authenticate: 'authenticated', ping: 'pong' }[message.type];
        if (type) {
          sendMessage({ type });
        }
      },
      close: () => sockets.delete(socket),
    };
    sockets.add(socket);
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  }

  function storeRecord(input) {
    const { status, record, reason } = validateRecord(input);
    if (status === 'invalid') {
      return { status: 'rejected', reason };
    }
    versions.push(record);
    return { status: 'accepted' };
  }

  /** Returns the latest version of each record of `type` that is not deleted. */
  function listRecords(type: string) {
    const latestVersions = new Map(versions.map((record) => [record.id, record]));
    return [...latestVersions.values()].filter(
      (record) => record.type === type && record.deletedAt === null,
    );
  }

  handleEndpoint(getProfileEndpoint, () => profile);
  handleEndpoint(getFamilyEndpoint, () => ({ caregivers: [], inviters: [] }));
  handleEndpoint(signOutEndpoint, () => ({}));
  handleEndpoint(listLogsEndpoint, () => ({
    serverTime: getNow(),
    restoreGeneration: RESTORE_GENERATION,
    logs: [{ ownerId: profile.id, syncVersion: versions.length }],
  }));
  handleEndpoint(pushEndpoint, ({ records }) => ({ results: records.map(storeRecord) }));
  handleEndpoint(pullEndpoint, ({ syncVersion }) => ({
    records: versions.slice(syncVersion),
    syncVersion: versions.length,
    hasMore: false,
  }));

  return {
    transport: { url: SERVER_URL, fetch: fetchResponse, openSocket },
    handleEndpoint,
    sendMessage,
    announceChange,
    receivedMessages,
    storeRecord,
    listRecords,
  };
}
