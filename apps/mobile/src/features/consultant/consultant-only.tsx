import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../account/use-account';

/** Sends a parent to Today. */
export function ConsultantOnly({ children }: { children: ReactNode }): ReactNode {
  return useAccount().profile.role === 'consultant' ? children : <Redirect href="/" />;
}
