import type { ReactNode } from 'react';

import { AppStack } from '../../ui/layout/app-stack';

export function RootLayout(): ReactNode {
  return <AppStack />;
}
