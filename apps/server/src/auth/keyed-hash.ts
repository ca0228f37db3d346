import { createHmac } from 'node:crypto';

import type { Config } from '../config';

/** An HMAC under the server secret. `purpose` keeps the hashes of different uses distinct. */
export function createKeyedHash(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.SERVER_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
