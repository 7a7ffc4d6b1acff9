import type { Run } from '@chipless/core';
import type { PoolClient } from 'pg';

import type { Queryable } from '../../db/pool';
import type { RunKey, TimedRace } from '../types';

/**
 * Selects each published race as the `TimedRace` of run $1. Append a condition on `races.id` with
 * AND. The closing does not apply to a result that already stands, as a phone's clock can be ahead.
 */
export const SELECT_TIMED_RACES = `
  SELECT json_build_object(
    'id', races.id,
    'startWindowFrom', races.start_window_from,
    'startWindowTo', races.start_window_to,
    'closedAt', CASE
      WHEN NOT EXISTS (SELECT 1 FROM results WHERE run_id = $1 AND status = 'finished')
      THEN races.closed_at
    END,
    'plan', courses.timing_plan
  ) AS race
  FROM races JOIN courses ON courses.race_id = races.id
  WHERE races.published_at IS NOT NULL`;

export async function selectOptionalTimedRace(
  client: PoolClient,
  { id }: RunKey,
  raceId: string,
): Promise<TimedRace | null> {
  const { rows } = await client.query<{ race: TimedRace }>(
    `${SELECT_TIMED_RACES} AND races.id = $2`,
    [id, raceId],
  );
  return rows[0]?.race ?? null;
}

/** Keeps the race from being deleted while a run is linked to it. */
export async function lockRaceShared(client: PoolClient, raceId: string): Promise<void> {
  await client.query('SELECT 1 FROM races WHERE id = $1 FOR SHARE', [raceId]);
}

/** Makes a runner's attempts at one race end one at a time. */
export async function lockRegistration(
  client: PoolClient,
  userId: string,
  raceId: string,
): Promise<void> {
  await client.query(
    'SELECT 1 FROM registrations WHERE user_id = $1 AND race_id = $2 FOR NO KEY UPDATE',
    [userId, raceId],
  );
}

/** Whether a run can count for a race, or else the reason why it cannot. */
export type Eligibility = 'eligible' | 'not_registered' | 'withdrawn' | 'result_exists';

/** The `Eligibility` of run $1 for each registration of user $2. */
const SELECT_ELIGIBILITIES = `
  SELECT registrations.race_id,
    CASE
      WHEN registrations.is_withdrawn THEN 'withdrawn'
      WHEN results.status = 'finished' AND results.run_id IS DISTINCT FROM $1 THEN 'result_exists'
      ELSE 'eligible'
    END AS eligibility
  FROM registrations LEFT JOIN results ON results.registration_id = registrations.id
  WHERE registrations.user_id = $2`;

export async function selectEligibility(
  client: PoolClient,
  { id, userId }: RunKey,
  raceId: string,
): Promise<Eligibility> {
  const { rows } = await client.query<{ eligibility: Eligibility }>(
    `${SELECT_ELIGIBILITIES} AND registrations.race_id = $3`,
    [id, userId, raceId],
  );
  return rows[0]?.eligibility ?? 'not_registered';
}

/** The races, other than its own, that the run can count for and whose window it began in. */
export async function selectEligibleRaces(
  db: Queryable,
  { id, userId }: RunKey,
): Promise<Run['eligibleRaces']> {
  const { rows } = await db.query<{ id: string; name: string }>(
    `SELECT races.id, races.name
     FROM (${SELECT_ELIGIBILITIES}) AS entries
     JOIN races ON races.id = entries.race_id
     JOIN runs ON runs.id = $1
     WHERE entries.eligibility = 'eligible'
       AND races.id IS DISTINCT FROM runs.race_id
       AND runs.started_at BETWEEN races.start_window_from AND races.start_window_to
     ORDER BY races.start_window_from, races.name`,
    [id, userId],
  );
  return rows;
}
