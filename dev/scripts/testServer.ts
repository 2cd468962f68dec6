import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createDatabaseIfMissing, getDatabaseUrl } from '../backend/database';
import { PROJECT_ROOT } from '../backend/projectRoot';

/** `#[sqlx::test]` needs an existing database, in which it lists the ones that it creates. */
async function runCargoTests(): Promise<void> {
  const databaseUrl = getDatabaseUrl('keiroku_test');
  await createDatabaseIfMissing(databaseUrl);
  const { status, error } = spawnSync('cargo', ['test', '--locked', ...process.argv.slice(2)], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
}

runCargoTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
