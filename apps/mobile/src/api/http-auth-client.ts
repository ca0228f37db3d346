import { requestCodeEndpoint, verifyCodeEndpoint } from '@baby-tracker/domain';

import { createApiClient } from './api-client';
import type { AuthClient } from '../services/auth-client';
import type { Services } from '../services/services';

export function createHttpAuthClient(
  services: Pick<Services, 'server' | 'networkStatus'>,
): AuthClient {
  const { sendRequest } = createApiClient(services);
  return {
    requestCode: (email) => sendRequest(requestCodeEndpoint, { email }),
    verifyCode: (email, code) => sendRequest(verifyCodeEndpoint, { email, code }),
  };
}
