import { defineConfig } from '@playwright/test';

import { baseConfig } from '../e2e/support/base-config';

export default defineConfig(baseConfig, { testMatch: '*.e2e.ts' });
