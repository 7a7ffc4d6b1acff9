import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Applies the pending migrations. Processes that start together wait for each other. */
export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'schema_migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    logger,
  });
}
