import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOL_CONFIG_FILES = ['**/*.{js,cjs}', '**/*.config.ts'];
const APP_SOURCE = './apps/mobile/src';

/** For each directory of the app, the other directories that it may import. */
const APP_LAYERS = {
  app: ['features'],
  features: ['ui', 'database', 'sync', 'api', 'services'],
  adapters: ['services', 'api'],
  sync: ['database', 'api', 'services'],
  database: ['services'],
  api: ['services'],
  services: [],
  ui: [],
};

const DEVELOPMENT_IMPORTS = {
  regex: '^(@baby-tracker/|(\\.\\./)+)(dev|test)(/|$)',
  message: 'Production code never imports dev/ or test/.',
};
const NODE_IMPORTS = {
  regex: '^node:',
  message: 'This code runs on Hermes, which has no Node modules.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|fastify|pg$|drizzle-orm)',
  message: 'Packages are pure: they import no React, Expo or I/O module.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  message: 'Metro bundles every icon of this module. Import lucide-react-native/icons/NAME.',
};

const HERMES_MESSAGE = 'Hermes lacks this API.';
const HERMES_SYNTAX = {
  selector:
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  message: HERMES_MESSAGE,
};
const SYSTEM_TIME_SYNTAX = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Take the time from a parameter or from the Clock service.',
};

export default defineConfig(
  globalIgnores([
    '**/.expo/',
    '**/.cache/',
    '**/build/',
    '**/test-results/',
    'apps/mobile/{ios,android}/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // tsc checks imported names. These rules would parse every dependency to check them again.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: [...TEST_FILES, ...TOOL_CONFIG_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, NODE_IMPORTS, ICON_BARREL_IMPORT] },
      ],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'Buffer', 'crypto', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': ['error', HERMES_SYNTAX, SYSTEM_TIME_SYNTAX],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: Object.entries(APP_LAYERS).map(([layer, allowedLayers]) => ({
            target: `${APP_SOURCE}/${layer}`,
            from: APP_SOURCE,
            except: [layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
          })),
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/adapters/**'],
    rules: { 'no-restricted-syntax': ['error', HERMES_SYNTAX] },
  },
  {
    files: ['packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, NODE_IMPORTS, PLATFORM_IMPORTS] },
      ],
    },
  },
  {
    // Tests and tool configuration belong to no tsconfig.json, and need no type annotations.
    files: [...TEST_FILES, ...TOOL_CONFIG_FILES],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
