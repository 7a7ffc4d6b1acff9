import type { UpdateUserRequest, User } from '@chipless/core';
import type { PoolClient } from 'pg';

import { getOnlyRow } from '../db/getOnlyRow';
import type { Queryable } from '../db/pool';

const USER_COLUMNS = `id, email, display_name AS "displayName", birth_date AS "birthDate", sex, roles,
  location_consent AS "locationConsent", consent_at AS "consentAt",
  password_hash IS NOT NULL AS "hasPassword", created_at AS "createdAt"`;

interface UserRow extends Omit<User, 'consentAt' | 'createdAt'> {
  consentAt: Date | null;
  createdAt: Date;
}

function toUser(row: UserRow): User {
  return {
    ...row,
    consentAt: row.consentAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function selectOptionalUser(db: Queryable, userId: string): Promise<User | null> {
  const { rows } = await db.query<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
  return rows[0] ? toUser(rows[0]) : null;
}

/** The update changes nothing; it makes the statement lock and return an existing row. */
export async function upsertUser(db: Queryable, email: string, nowMs: number): Promise<User> {
  const result = await db.query<UserRow>(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING ${USER_COLUMNS}`,
    [email, new Date(nowMs)],
  );
  return toUser(getOnlyRow(result));
}

/** A field that `changes` omits keeps its value. Repeating a consent keeps its `consentAt`. */
export async function updateOptionalUser(
  db: Queryable,
  userId: string,
  changes: UpdateUserRequest,
  nowMs: number,
): Promise<User | null> {
  const { displayName, birthDate, sex, roles, locationConsent } = changes;
  const { rows } = await db.query<UserRow>(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       birth_date = coalesce($3, birth_date),
       sex = coalesce($4, sex),
       roles = coalesce($5, roles),
       location_consent = coalesce($6, location_consent),
       consent_at = CASE WHEN coalesce($6, location_consent) THEN coalesce(consent_at, $7) END
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, displayName, birthDate, sex, roles, locationConsent, new Date(nowMs)],
  );
  return rows[0] ? toUser(rows[0]) : null;
}

export async function selectOptionalPasswordHash(
  db: Queryable,
  email: string,
): Promise<string | null> {
  const { rows } = await db.query<{ passwordHash: string | null }>(
    'SELECT password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
  return rows[0]?.passwordHash ?? null;
}

/**
 * Returns null when the password has changed since `passwordHash` was read. The lock makes a later
 * change wait, so that it revokes the token that this transaction issues.
 */
export async function lockOptionalUserByCredentials(
  client: PoolClient,
  email: string,
  passwordHash: string,
): Promise<User | null> {
  const { rows } = await client.query<UserRow>(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE`,
    [email, passwordHash],
  );
  return rows[0] ? toUser(rows[0]) : null;
}

export async function updatePasswordHash(
  db: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}
