import type { SignIn } from '@baby-tracker/domain';

import type { ApiResult } from './network';

export interface AuthClient {
  requestCode: (email: string) => Promise<ApiResult<unknown>>;
  verifyCode: (email: string, code: string) => Promise<ApiResult<SignIn>>;
}
