import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, getExpoEnvironment } from '../../dev/backend/expoEnvironment';
import { PROJECT_ROOT } from '../../dev/backend/projectRoot';
import { PREVIEW_API_PATH } from '../../dev/backend/startPreviewServer';

export const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');

const HASH_FILE = path.join(PREVIEW_DIRECTORY, 'source.sha256');
const SOURCE_FILES = ['App.tsx', 'package-lock.json'];
const SOURCE_DIRECTORIES = ['assets', 'dev', 'server/rules', 'src'];
const UNBUNDLED_PATH = /\.test\.tsx?$|^dev\/(\.expo|backend|contract|dist|scripts|testing)\//;

function hashSources(): string {
  const nestedPaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' }).map(
      (name) => `${directory}/${name}`,
    ),
  );
  const hash = createHash('sha256');
  for (const relativePath of [...SOURCE_FILES, ...nestedPaths].sort()) {
    const filePath = path.join(PROJECT_ROOT, relativePath);
    if (!UNBUNDLED_PATH.test(relativePath) && statSync(filePath).isFile()) {
      hash.update(relativePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Exports the web build of dev/, unless its sources are unchanged since the last export. */
export function exportPreview(): void {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === sourceHash) {
    return;
  }
  // Minification takes most of a rebuild's time, and makes stack traces unreadable.
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(PROJECT_ROOT, 'dev'),
    env: getExpoEnvironment({ EXPO_PUBLIC_API_URL: PREVIEW_API_PATH }),
    maxBuffer: Infinity,
  });
  writeFileSync(HASH_FILE, sourceHash);
}
