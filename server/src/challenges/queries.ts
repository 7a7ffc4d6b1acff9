import type { CreateChallengeRequest } from '@chipless/core';

import { getOnlyRow } from '../db/getOnlyRow';
import type { Queryable } from '../db/pool';

const CHALLENGE_COLUMNS = 'id, name, target_km AS "targetKm", from_date AS "from", to_date AS "to"';

export interface ChallengeRow extends CreateChallengeRequest {
  id: string;
}

export interface ListedChallengeRow extends ChallengeRow {
  isJoined: boolean;
}

/** Returns an identical challenge if one exists, so that a retry after a lost reply adds none. */
export async function upsertChallenge(
  db: Queryable,
  { name, targetKm, from, to }: CreateChallengeRequest,
): Promise<ChallengeRow> {
  const result = await db.query<ChallengeRow>(
    `INSERT INTO challenges (name, target_km, from_date, to_date) VALUES ($1, $2, $3, $4)
     ON CONFLICT (name, target_km, from_date, to_date) DO UPDATE SET name = excluded.name
     RETURNING ${CHALLENGE_COLUMNS}`,
    [name, targetKm, from, to],
  );
  return getOnlyRow(result);
}

export async function selectOptionalChallenge(
  db: Queryable,
  challengeId: string,
): Promise<ChallengeRow | null> {
  const { rows } = await db.query<ChallengeRow>(
    `SELECT ${CHALLENGE_COLUMNS} FROM challenges WHERE id = $1`,
    [challengeId],
  );
  return rows[0] ?? null;
}

/** Current challenges, then upcoming ones, then those that the user joined and `endedSince`. */
export async function selectListedChallenges(
  db: Queryable,
  userId: string,
  { today, endedSince }: { today: string; endedSince: string },
): Promise<ListedChallengeRow[]> {
  const { rows } = await db.query<ListedChallengeRow>(
    `SELECT ${CHALLENGE_COLUMNS}, user_id IS NOT NULL AS "isJoined"
     FROM challenges LEFT JOIN challenge_entries ON challenge_id = id AND user_id = $1
     WHERE to_date >= $3 AND (to_date >= $2 OR user_id IS NOT NULL)
     ORDER BY to_date < $2, greatest(from_date, $2), to_date, name, id`,
    [userId, today, endedSince],
  );
  return rows;
}

/** The challenges that the user joined and whose dates include `today`. */
export async function selectActiveChallenges(
  db: Queryable,
  userId: string,
  today: string,
): Promise<ListedChallengeRow[]> {
  const { rows } = await db.query<ListedChallengeRow>(
    `SELECT ${CHALLENGE_COLUMNS}, true AS "isJoined"
     FROM challenges JOIN challenge_entries ON challenge_id = id
     WHERE user_id = $1 AND $2 BETWEEN from_date AND to_date
     ORDER BY to_date, name, id`,
    [userId, today],
  );
  return rows;
}

/** Inserts nothing when the entry exists, or when a concurrent request deletes the user. */
export async function insertChallengeEntry(
  db: Queryable,
  userId: string,
  challengeId: string,
): Promise<void> {
  await db.query(
    `INSERT INTO challenge_entries (user_id, challenge_id)
     SELECT id, $2 FROM users WHERE id = $1 FOR SHARE
     ON CONFLICT DO NOTHING`,
    [userId, challengeId],
  );
}
