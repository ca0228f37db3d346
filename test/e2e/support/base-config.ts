import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { TEST_REGION } from '../../support/build-entries';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--use-fake-device-for-media-stream=fps=5',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
  ],
};

/** The Playwright settings that the end-to-end tests and the screenshots share. */
export const baseConfig = defineConfig({
  globalSetup: fileURLToPath(new URL('export-preview.ts', import.meta.url)),
  outputDir: fileURLToPath(new URL('../../../test-results', import.meta.url)),
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: TEST_REGION.locale,
    timezoneId: TEST_REGION.timeZone,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
