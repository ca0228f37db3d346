import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { isPermissionUsed, listRequestedPermissions } from './permissions';
import { runExpo } from '../support/run-expo';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'build/native');
const BUILD_SETTINGS = { SERVER_URL: 'https://server.invalid' };
const PLATFORMS = ['ios', 'android'];

// Source maps list paths from the repository's root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function exportBundles() {
  runExpo(
    APP_DIRECTORY,
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    BUILD_SETTINGS,
  );
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
  return PLATFORMS.map((platform) => {
    const path = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    return { platform, path, sources: readJson(`${path}.map`).sources };
  });
}

function listBundleProblems({ platform, path, sources }) {
  return [
    !path.endsWith('.hbc') && `The ${platform} bundle is not Hermes bytecode`,
    !sources.includes(ENTRY_SOURCE) && `The ${platform} source map does not list ${ENTRY_SOURCE}`,
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`),
  ].filter(Boolean);
}

function readPermissions() {
  const config = JSON.parse(
    runExpo(APP_DIRECTORY, ['config', '--type', 'introspect', '--json'], BUILD_SETTINGS),
  );
  const packageNames = Object.keys(readJson(join(APP_DIRECTORY, 'package.json')).dependencies);
  const packageDirectories = [ROOT_DIRECTORY, APP_DIRECTORY].flatMap((directory) =>
    packageNames.map((name) => join(directory, 'node_modules', name)),
  );
  return listRequestedPermissions(config._internal.modResults, packageDirectories);
}

const bundles = exportBundles();
const bundledSources = bundles.flatMap(({ sources }) => sources);
const permissions = readPermissions();
const problems = [
  ...bundles.flatMap(listBundleProblems),
  ...permissions
    .filter((permission) => !isPermissionUsed(permission, bundledSources))
    .map((permission) => `No bundled package uses the permission ${permission}`),
];

for (const { platform, path, sources } of bundles) {
  console.log(
    `${platform}: ${(statSync(path).size / 1e6).toFixed(1)} MB of Hermes bytecode from ${sources.length} modules`,
  );
}
console.log(`${permissions.length} permissions checked, ${problems.length} problems`);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length === 0 ? 0 : 1;
