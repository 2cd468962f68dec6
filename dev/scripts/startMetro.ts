import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_CLI_PATH, getExpoEnvironment } from '../backend/expoEnvironment';
import { PROJECT_ROOT } from '../backend/projectRoot';
import { assertPortIsFree } from '../backend/startServer';

const POLL_INTERVAL_MS = 250;

interface MetroOptions {
  port: number;
  /** The arguments of `expo start`. */
  expoArguments: string[];
  environment: Record<string, string>;
  stdio: StdioOptions;
}

/** Ends this process when `child` ends, and `child` when this process ends. */
export function bindLifetime(child: ChildProcess): void {
  child.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => child.kill());
}

/** Resolves when Metro accepts requests. */
export async function startMetro(options: MetroOptions): Promise<void> {
  const { port, expoArguments, environment, stdio } = options;
  await assertPortIsFree(port);
  const nodeArguments = ['--require', require.resolve('./promiseWithResolvers.js'), EXPO_CLI_PATH];
  const cliArguments = [...nodeArguments, 'start', ...expoArguments, '--port', String(port)];
  const env = getExpoEnvironment({ BROWSER: 'none', ...environment });
  bindLifetime(spawn(process.execPath, cliArguments, { cwd: PROJECT_ROOT, env, stdio }));

  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => undefined))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Metro for the browser preview. */
export function startPreviewMetro(
  port: number,
  environment: Record<string, string>,
): Promise<void> {
  const stdio: StdioOptions = ['ignore', 'ignore', 'inherit'];
  return startMetro({ port, expoArguments: ['dev', '--web'], environment, stdio });
}
