import type { SignIn } from '@baby-tracker/domain';

export const DEFAULT_SERVER_PORT = 3000;

export const DEV_CONSULTANT = { email: 'consultant@example.com', displayName: 'Sample Consultant' };

/** What the fake AuthClient returns. The dev server has this account and accepts this token. */
export const FAKE_SIGN_IN: SignIn = {
  token: 'fake-auth-client-token',
  profile: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'fixed-user@example.com',
    role: 'parent',
    displayName: '',
  },
};
