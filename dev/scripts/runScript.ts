import { DEMO_CREDENTIALS } from '../sampleData/seedDemoData';

const DEFAULT_FIRST_PORT = 8080;

const firstPort = Number(process.env.DEV_PORT ?? DEFAULT_FIRST_PORT);

export const PORTS = {
  preview: firstPort,
  phoneMetro: firstPort + 1,
  previewMetro: firstPort + 2,
  api: firstPort + 3,
  smtp: firstPort + 4,
};

/** Runs `start`, and prints the addresses that it returns. Any exit stops the child processes. */
export function runScript(start: () => Promise<Record<string, string>>): void {
  // Node emits 'exit', on which the child processes are stopped, only if the signal has a handler.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
  start().then(
    (addresses) => {
      const login = `${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`;
      const lines = Object.entries({ ...addresses, 'Demo login': login }).map(
        ([label, value]) => `  ${label.padEnd(16)} ${value}`,
      );
      console.log(`\nKeiroku is running. Press Ctrl-C to stop.\n\n${lines.join('\n')}\n`);
    },
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
