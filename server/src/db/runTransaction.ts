import type { Pool, PoolClient } from 'pg';

/**
 * Commits when `operation` resolves and rolls back when it rejects.
 *
 * To exclude deadlocks, transactions lock rows in this order: user, race, run, registration.
 * They lock with FOR NO KEY UPDATE to change a row and FOR SHARE to add a reference to it. FOR UPDATE
 * would also block the foreign-key check that PostgreSQL repeats when a child row is updated twice.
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
