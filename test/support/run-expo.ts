import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs the Expo CLI in `projectDirectory` without network access, and returns its output. */
export function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
) {
  return execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    },
  );
}
