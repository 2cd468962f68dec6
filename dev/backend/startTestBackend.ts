import type { Mail } from '../fakeApi/FakeState';
import type { SampleNotice } from '../sampleData/notices';
import { dropDatabase, getDatabaseUrl, insertNotice, queryDatabase } from './database';
import { startServer } from './startServer';
import { startSmtpSink } from './startSmtpSink';

const DEFAULT_TEST_PORT = 4300;

/** Tests create accounts faster than the default limit for one IP address allows. */
const TEST_ENVIRONMENT = { RATE_LIMIT_PER_IP: '100000', DATABASE_POOL_SIZE: '4' };

export interface TestBackend {
  apiUrl: string;
  readonly sentMail: readonly Mail[];
  publishNotice: (notice: SampleNotice) => Promise<void>;
  query: (sql: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  stop: () => Promise<void>;
}

/** The first port of this run's block. Runs with different `E2E_PORT` values can coexist. */
export function getFirstTestPort(): number {
  return Number(process.env.E2E_PORT ?? DEFAULT_TEST_PORT);
}

/** Runs the real server on `port` with an empty database, and an SMTP sink on `port + 1`. */
export async function startTestBackend(binaryPath: string, port: number): Promise<TestBackend> {
  const sentMail: Mail[] = [];
  // The sink starts first: a port in use means that another run owns the database.
  const smtpSink = await startSmtpSink(port + 1, (mail) => sentMail.push(mail));
  const databaseUrl = getDatabaseUrl(`keiroku_test_${port}`);
  await dropDatabase(databaseUrl);
  const server = await startServer({
    binaryPath,
    databaseUrl,
    port,
    smtpUrl: smtpSink.url,
    environment: TEST_ENVIRONMENT,
  });

  return {
    apiUrl: server.apiUrl,
    sentMail,
    publishNotice: (notice) => insertNotice(databaseUrl, notice),
    query: (sql, values) => queryDatabase(databaseUrl, sql, values),
    async stop() {
      await server.stop('SIGKILL');
      await smtpSink.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
