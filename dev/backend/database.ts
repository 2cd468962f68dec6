import { Client, escapeIdentifier } from 'pg';

import type { SampleNotice } from '../sampleData/notices';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/keiroku_dev';
const MAINTENANCE_DATABASE = 'postgres';

/** `DATABASE_URL` or its default. With `databaseName`, another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        `Start it, or set DATABASE_URL. The default is ${DEFAULT_DATABASE_URL}.`,
    );
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = getDatabaseUrl(MAINTENANCE_DATABASE);
  const name = getDatabaseName(databaseUrl);
  const sql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await queryDatabase(maintenanceUrl, sql, [name])).length === 0) {
    await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabase(
    getDatabaseUrl(MAINTENANCE_DATABASE),
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}

/** Ignores a notice whose id exists. */
export async function insertNotice(databaseUrl: string, notice: SampleNotice): Promise<void> {
  const { id, category, title, body, titleEn, bodyEn, publishedAt } = notice;
  await queryDatabase(
    databaseUrl,
    `INSERT INTO notices (id, category, title, body, title_en, body_en, published_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
    [id, category, title, body, titleEn, bodyEn, publishedAt],
  );
}
