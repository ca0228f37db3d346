import { listLogsEndpoint } from '@baby-tracker/domain';

import type { Phone } from './phone';
import type { Simulation } from './simulation';

type DeliverRequest = () => Promise<Response>;

/** Replaces the first request to `path` in one sync. */
interface Interception {
  path: string;
  handleRequest: (deliverRequest: DeliverRequest, simulation: Simulation) => Promise<Response>;
}

export const NETWORK_FAULTS = {
  loseRequest: () => Promise.reject(new Error('The request was lost')),
  async loseResponse(deliverRequest) {
    await deliverRequest();
    throw new Error('The response was lost');
  },
  async duplicateRequest(deliverRequest) {
    await deliverRequest();
    return deliverRequest();
  },
  delayRequest(deliverRequest, { delayedRequests }) {
    delayedRequests.push(deliverRequest);
    return Promise.reject(new Error('The request timed out'));
  },
  delayDuplicate(deliverRequest, { delayedRequests }) {
    delayedRequests.push(deliverRequest);
    return deliverRequest();
  },
} satisfies Record<string, Interception['handleRequest']>;

/** Runs one sync, and tells the model when the phone has stored the server's time. */
export async function syncPhone(simulation: Simulation, phone: Phone, interception?: Interception) {
  let serverTime: number;
  let isIntercepted = false;
  let unsubscribe = () => undefined;

  async function deliverRequest(path: string, { method, headers, body }: RequestInit) {
    simulation.advanceTime(1);
    const response = await fetch(simulation.fixture.server.url + path, { method, headers, body });
    const data = await response.json();
    if (path === listLogsEndpoint.path) {
      serverTime = data.serverTime;
      // The server lists logs in any order, and a seed must replay exactly.
      data.logs.sort((first, second) => first.ownerId.localeCompare(second.ownerId));
    }
    return Response.json(data, { status: response.status });
  }

  async function fetchPath(path: string, request: RequestInit) {
    const isTarget = !isIntercepted && path === interception?.path;
    isIntercepted ||= isTarget;
    const response = await (isTarget
      ? interception.handleRequest(() => deliverRequest(path, request), simulation)
      : deliverRequest(path, request));
    if (path === listLogsEndpoint.path) {
      // The next commit stores the time, unless the app is killed first.
      unsubscribe = phone.store.subscribe(() => {
        unsubscribe();
        simulation.model.correctClock(phone, serverTime);
      });
    }
    return response;
  }

  await phone.runSync(fetchPath);
}

/** Kills the app after `callCount` calls to SQLite, if the sync makes that many, and launches it again. */
export async function killDuringSync(simulation: Simulation, phone: Phone, callCount: number) {
  phone.sqlite.remainingCallCount = callCount;
  await syncPhone(simulation, phone).catch((error) => {
    if (!phone.sqlite.isKilled) {
      throw error;
    }
  });
  phone.sqlite.remainingCallCount = Infinity;
  await phone.store.close();
  await phone.launchApp();
}
