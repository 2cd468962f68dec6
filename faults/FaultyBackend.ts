import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { dropDatabase, getDatabaseUrl, queryDatabase } from '../dev/backend/database';
import {
  assertPortIsFree,
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../dev/backend/startServer';

async function runProgram(name: string, parameters: string[], input?: Buffer): Promise<Buffer> {
  const child = spawn(name, parameters, { stdio: ['pipe', 'pipe', 'inherit'] });
  child.stdin.end(input);
  const [output, [exitCode]] = await Promise.all([buffer(child.stdout), once(child, 'close')]);
  if (exitCode !== 0) throw new Error(`${name} exited with code ${exitCode}`);
  return output;
}

/** The real server on a database of its own, which can be killed, backed up and restored. */
export class FaultyBackend {
  /** Resolves when the current outage, if there is one, has ended. */
  outage: Promise<void> = Promise.resolve();

  private constructor(
    private readonly options: ServerOptions,
    private server: RunningServer,
  ) {}

  static async start(binaryPath: string, port: number): Promise<FaultyBackend> {
    const options = {
      binaryPath,
      port,
      databaseUrl: getDatabaseUrl(`keiroku_faults_${port}`),
      // No scenario sends mail.
      smtpUrl: `smtp://127.0.0.1:${port}`,
      environment: { RATE_LIMIT_PER_IP: '100000', RUST_LOG: 'error' },
    };
    // A port in use means that another run owns the database.
    await assertPortIsFree(port);
    await dropDatabase(options.databaseUrl);
    return new FaultyBackend(options, await startServer(options));
  }

  get apiUrl(): string {
    return this.server.apiUrl;
  }

  takeBackup(): Promise<Buffer> {
    return runProgram('pg_dump', ['--format=custom', '--dbname', this.options.databaseUrl]);
  }

  /** Kills the server and starts it again, on a database restored from `backup` if given. */
  restart(backup?: Buffer): Promise<void> {
    const restoreParameters = [
      '--clean',
      '--single-transaction',
      '--dbname',
      this.options.databaseUrl,
    ];
    this.outage = (async () => {
      await this.server.stop('SIGKILL');
      await this.closeConnections();
      if (backup) await runProgram('pg_restore', restoreParameters, backup);
      this.server = await startServer(this.options);
    })();
    return this.outage;
  }

  /** Keeps the backups small. */
  async deleteUsers(): Promise<void> {
    await queryDatabase(this.options.databaseUrl, 'DELETE FROM users; DELETE FROM rate_limits');
  }

  async stop(): Promise<void> {
    await this.server.stop('SIGKILL');
    await dropDatabase(this.options.databaseUrl);
  }

  /** A statement of the killed server may still be running, and could deadlock with a restore. */
  private async closeConnections(): Promise<void> {
    await queryDatabase(
      this.options.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend'
         AND pid <> pg_backend_pid()`,
    );
  }
}
