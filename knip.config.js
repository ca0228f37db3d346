// knip evaluates apps/mobile/app.config.ts, which requires this build setting.
process.env.SERVER_URL ??= 'https://server.invalid';

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    // Jest's configuration is at the root, and names setup files of the app's libraries.
    '.': {
      ignoreDependencies: [
        '@shopify/react-native-skia',
        'react-native-gesture-handler',
        'react-native-worklets',
      ],
    },
    'apps/mobile': { entry: ['src/app/**/*.tsx', 'src/**/*.test.{ts,tsx}'] },
    'apps/server': {
      entry: ['src/**/*.test.ts'],
      includeEntryExports: true,
      // The types of @fastify/websocket import it.
      ignoreDependencies: ['@types/ws'],
    },
    'packages/*': { entry: ['src/**/*.test.ts'], includeEntryExports: true },
    dev: {
      entry: ['**/*.test.{ts,tsx}'],
      includeEntryExports: true,
      // Skia supplies its own version of CanvasKit, and the native project belongs to apps/mobile.
      ignoreDependencies: ['canvaskit-wasm', 'expo-system-ui'],
    },
    test: {
      entry: ['**/*.{test,e2e,screenshots,benchmark,config}.{ts,tsx}'],
      ignoreDependencies: ['canvaskit-wasm'],
    },
  },
};
