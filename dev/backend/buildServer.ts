import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

const BINARY_NAME = 'keiroku-server';

/** Returns `KEIROKU_SERVER_BINARY` when it is set. Otherwise builds the server with Cargo. */
export function buildServer(profile: 'dev' | 'release' = 'dev'): string {
  if (process.env.KEIROKU_SERVER_BINARY) {
    return process.env.KEIROKU_SERVER_BINARY;
  }
  const serverDirectory = path.join(PROJECT_ROOT, 'server');
  execFileSync('cargo', ['build', '--locked', '--bin', BINARY_NAME, '--profile', profile], {
    cwd: serverDirectory,
    env: { ...process.env, SQLX_OFFLINE: 'true' },
    stdio: 'inherit',
  });
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  const profileDirectory = profile === 'dev' ? 'debug' : profile;
  return path.resolve(serverDirectory, targetDirectory, profileDirectory, BINARY_NAME);
}
