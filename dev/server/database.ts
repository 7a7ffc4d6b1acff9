import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

export const databaseUrl =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/chipless_dev`;

async function runStatement(url: URL, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const databaseName = url.pathname.slice(1);
    url.pathname = 'postgres';
    await runStatement(url, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}
