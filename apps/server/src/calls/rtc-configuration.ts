import { createHmac } from 'node:crypto';

import { HOUR_MS, SECOND_MS, type CallCredentials } from '@baby-tracker/domain';

import type { ServerContext } from '../server-context';

/** Outlasts a long call, because a peer connection refreshes its allocation with them. */
export const TURN_CREDENTIAL_LIFETIME_MS = 4 * HOUR_MS;

type RtcConfiguration = CallCredentials['rtcConfiguration'];

/** The TURN credentials have the form that coturn checks with `use-auth-secret`. */
export function createRtcConfiguration(
  { clock, config }: ServerContext,
  callId: string,
): RtcConfiguration {
  const iceServers: RtcConfiguration['iceServers'] = [];
  if (config.STUN_URLS !== undefined) {
    iceServers.push({ urls: config.STUN_URLS });
  }
  if (config.TURN_URLS !== undefined && config.TURN_SECRET !== undefined) {
    const expirySeconds = Math.floor((clock.getNow() + TURN_CREDENTIAL_LIFETIME_MS) / SECOND_MS);
    const username = `${expirySeconds}:${callId}`;
    const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
    iceServers.push({ urls: config.TURN_URLS, username, credential });
  }
  return { iceServers, iceTransportPolicy: config.TURN_RELAY_ONLY ? 'relay' : 'all' };
}
