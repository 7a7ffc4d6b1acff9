import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/postgres`;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client(ADMIN_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database, with no migrations applied. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `chipless_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${escapeIdentifier(name)}`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runAdminStatement(`DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`),
  };
}
