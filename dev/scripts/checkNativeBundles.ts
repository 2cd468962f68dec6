import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, getExpoEnvironment } from '../backend/expoEnvironment';
import { PROJECT_ROOT } from '../backend/projectRoot';

// Exports the Android and iOS release bundles, and fails if one contains development code.

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|benchmarks|faults)\//;

/** The project-relative path of each module in the bundle, from its source map. */
function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources)
    .map((source: string) => source.replace(PROJECT_ROOT, ''));
}

function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  // If the paths had another form, DEVELOPMENT_SOURCE would match nothing and the check would pass.
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}

const exportArguments = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  // The Hermes compiler has no build for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
];
execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
  cwd: PROJECT_ROOT,
  env: getExpoEnvironment({ EXPO_PUBLIC_API_URL: 'https://api.example.com' }),
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
