import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

const DevApp = lazy(async () => {
  // In a browser, Skia must be loaded before any module that uses it is imported.
  const { loadSkia } = await import('./app/browser/load-skia');
  await loadSkia();
  const { createDevRoot } = await import('./app/dev-root');
  return { default: await createDevRoot() };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
