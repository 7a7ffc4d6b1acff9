import type { Pool, PoolClient } from 'pg';

/**
 * Commits when `operation` resolves and rolls back when it rejects.
 *
 * To exclude deadlocks, transactions lock rows in this order: user, race, run, registration.
 */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
