import type { PoolClient } from 'pg';

import { deleteCode } from '../auth/codeQueries';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';

/** Replaces the organizer's text, which may name the athlete. The disqualification stands. */
const REDACTED_DQ_REASON = 'Reason deleted with the account';

/** Returns the user's e-mail address, or null when a concurrent request deleted the account. */
async function lockOptionalUser(client: PoolClient, userId: string): Promise<string | null> {
  const { rows } = await client.query<{ email: string }>(
    'SELECT email FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  return rows[0]?.email ?? null;
}

/** Locks in id order, because two organizers can each be registered for the other's race. */
async function lockRaces(client: PoolClient, userId: string): Promise<void> {
  await client.query(
    `SELECT 1 FROM races
     WHERE id IN (SELECT id FROM races WHERE organizer_id = $1
                  UNION SELECT race_id FROM registrations WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

async function selectUnstartedRaceIds(
  client: PoolClient,
  organizerId: string,
  nowMs: number,
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `SELECT id FROM races
     WHERE organizer_id = $1 AND (published_at IS NULL OR start_window_from > $2)`,
    [organizerId, new Date(nowMs)],
  );
  return rows.map(({ id }) => id);
}

/** An athlete's run that began before the start window becomes a free run. */
async function deleteRaces(client: PoolClient, raceIds: string[]): Promise<void> {
  await client.query(
    `UPDATE runs SET race_id = NULL, race_result = NULL,
       rejection_reasons = '{}', missing_checkpoint_orders = '{}',
       status = CASE WHEN ended_at IS NULL THEN status ELSE 'finished' END
     WHERE race_id = ANY($1)`,
    [raceIds],
  );
  await client.query('DELETE FROM races WHERE id = ANY($1)', [raceIds]);
}

/** Waits for an upload in progress, so that no result changes afterwards. */
async function deleteRuns(client: PoolClient, userId: string): Promise<void> {
  await client.query('DELETE FROM runs WHERE user_id = $1', [userId]);
}

async function deleteRegistrationsWithoutResult(client: PoolClient, userId: string): Promise<void> {
  await client.query(
    `DELETE FROM registrations
     WHERE user_id = $1
       AND (is_withdrawn OR NOT EXISTS (SELECT 1 FROM results WHERE registration_id = registrations.id))`,
    [userId],
  );
}

async function markStartedResultsDnf(client: PoolClient, userId: string): Promise<void> {
  await client.query(
    `UPDATE results SET status = 'dnf'
     WHERE status = 'started' AND registration_id IN (SELECT id FROM registrations WHERE user_id = $1)`,
    [userId],
  );
}

async function redactDqReasons(client: PoolClient, userId: string): Promise<void> {
  await client.query(
    'UPDATE registrations SET dq_reason = $2 WHERE user_id = $1 AND dq_reason IS NOT NULL',
    [userId, REDACTED_DQ_REASON],
  );
}

/** Foreign keys delete the tokens and challenge entries, and unlink the registrations and races. */
async function deleteUser(client: PoolClient, userId: string): Promise<void> {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
}

/** Removes every record of the user but the race results, which stay as "Deleted athlete". */
export async function deleteAccount({ pool, clock }: AppContext, userId: string): Promise<void> {
  await runTransaction(pool, async (client) => {
    const email = await lockOptionalUser(client, userId);
    if (email === null) return;
    await lockRaces(client, userId);
    await deleteRaces(client, await selectUnstartedRaceIds(client, userId, clock.getNowMs()));
    await deleteRuns(client, userId);
    await deleteRegistrationsWithoutResult(client, userId);
    await markStartedResultsDnf(client, userId);
    await redactDqReasons(client, userId);
    await deleteCode(client, email);
    await deleteUser(client, userId);
  });
}
