import { Pool, type PoolClient, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The first parameter of a query function that does not need a transaction. */
export type Queryable = Pool | PoolClient;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  // By default, pg reads a date as local midnight and a bigint as a string.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, String);
  typeOverrides.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
  });
  // An 'error' event with no listener ends the process. A client emits one whether it is idle or
  // checked out, and the pool repeats it for an idle client, which it has already discarded.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
