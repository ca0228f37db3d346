import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENTS]');
  process.exit(1);
}

const playwrightCli = createRequire(import.meta.url).resolve('@playwright/test/cli');
const configPath = fileURLToPath(new URL('playwright.config.ts', import.meta.url));
const { status } = spawnSync(
  process.execPath,
  [playwrightCli, 'test', '--config', configPath, ...playwrightArguments],
  {
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
