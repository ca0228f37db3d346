import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './features/navigation/app-providers';
import type { Services } from './services/services';

// The first `Screen` to mount hides the splash screen, so no blank frame shows in between.
void preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
