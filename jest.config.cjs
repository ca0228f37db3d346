/** Dependencies that are published as ES modules or uncompiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?react-navigation',
  'standard-navigation',
  '@shopify',
  '@hookform',
  'victory-native',
  'lucide-react-native',
  'd3-',
  'internmap',
  'marked',
];

function createProject(platform) {
  const babelJest = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{apps,dev,test}/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/screens/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelJest, '\\.mjs$': babelJest },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.tsx'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // The first test of a cold run waits for the whole app to be compiled.
  testTimeout: 300_000,
};
