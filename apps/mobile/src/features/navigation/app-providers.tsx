import { loadAsync } from 'expo-font';
import { useCallback, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext, useServices, type Services } from '../../services/services';
import { FailureView } from '../../ui/feedback/failure-view';
import { createOverlays, OverlaysContext } from '../../ui/feedback/overlays';
import { FONT_ASSETS } from '../../ui/theme/fonts';
import { AppearanceProvider } from '../appearance/appearance-provider';
import { readThemePreference } from '../appearance/theme-preference';
import { loadSessionStore, SessionStoreContext } from '../session/session-store';
import { useResource } from '../session/use-resource';
import { useExportCleanup } from '../sharing/use-export-cleanup';

function DeviceStateProvider({ children }: { children: ReactNode }): ReactNode {
  const { secureStorage } = useServices();
  useExportCleanup();
  const deviceState = useResource(
    useCallback(
      () =>
        Promise.all([
          loadSessionStore(secureStorage),
          readThemePreference(secureStorage),
          loadAsync(FONT_ASSETS),
        ]),
      [secureStorage],
    ),
  );
  if (deviceState.status === 'loading') {
    return null;
  }
  // A storage error is never treated as being signed out.
  if (deviceState.status === 'failed') {
    return (
      <AppearanceProvider initialPreference="system">
        <FailureView
          title="We couldn’t open the app"
          message="Your entries are safe. Make sure your phone is unlocked, then try again."
          actionLabel="Try again"
          onAction={deviceState.retryLoading}
        />
      </AppearanceProvider>
    );
  }
  const [sessionStore, themePreference] = deviceState.resource;
  return (
    <AppearanceProvider initialPreference={themePreference}>
      <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext>
    </AppearanceProvider>
  );
}

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [overlays] = useState(createOverlays);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <OverlaysContext value={overlays}>
            <DeviceStateProvider>{children}</DeviceStateProvider>
          </OverlaysContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
