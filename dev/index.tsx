import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

const DevApp = lazy(async () => {
  // In a browser, Skia must be loaded before any module that uses it is imported.
  if (Platform.OS === 'web') {
    const { loadSkia } = await import('./app/browser/load-skia');
    await loadSkia();
  }
  const { createDevRoot } = await import('./app/dev-root');
  return { default: await createDevRoot() };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
