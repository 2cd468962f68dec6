import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { createDatabaseIfMissing } from './database';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface ServerOptions {
  /** From `buildServer`. */
  binaryPath: string;
  databaseUrl: string;
  port: number;
  smtpUrl: string;
  /** The default accepts connections from this computer only. */
  host?: string;
  /** Overrides the server's settings. */
  environment?: Record<string, string>;
}

export interface RunningServer {
  apiUrl: string;
  process: ChildProcess;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Without this check, the health of whatever holds the port would pass for the new server's. */
export async function assertPortIsFree(port: number): Promise<void> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that holds it.`);
  });
  await once(listener.close(), 'close');
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(child: ChildProcess, apiUrl: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  child.kill('SIGKILL');
  throw new Error(`The server at ${apiUrl} did not start. Its output is above.`);
}

/** Creates the database if it is missing, and resolves when the server answers `/health`. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { binaryPath, databaseUrl, port, smtpUrl, host = '127.0.0.1', environment } = options;
  await assertPortIsFree(port);
  await createDatabaseIfMissing(databaseUrl);

  const child = spawn(binaryPath, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      RUST_LOG: 'warn',
      JWT_SECRET: 'keiroku-development-secret-never-for-production',
      ...process.env,
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: `${host}:${port}`,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Keiroku <no-reply@example.com>',
      ...environment,
    },
  });
  await once(child, 'spawn');
  const killChild = (): void => void child.kill();
  process.on('exit', killChild);
  child.on('exit', () => process.off('exit', killChild));

  const apiUrl = `http://127.0.0.1:${port}`;
  await waitUntilHealthy(child, apiUrl);
  return {
    apiUrl,
    process: child,
    async stop(signal = 'SIGTERM') {
      if (isRunning(child)) {
        child.kill(signal);
        await once(child, 'exit');
      }
    },
  };
}
