import { defineConfig } from '@playwright/test';

import { baseConfig } from '../e2e/support/base-config';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 2 },
});
