import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts in Node. Jest runs every *.test.tsx on the React Native presets.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    // No test mocks a module or sets a global, so files can share a worker's loaded modules.
    isolate: false,
  },
});
