import { createHash, randomBytes } from 'node:crypto';

import { MS_PER_DAY, type Role } from '@chipless/core';

import type { Queryable } from '../db/pool';

const TOKEN_LIFETIME_MS = 90 * MS_PER_DAY;

/** The signed-in user who made a request. */
export interface Caller {
  userId: string;
  roles: Role[];
  tokenHash: Buffer;
}

/** A token has 256 random bits, so a fast unsalted hash is enough. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function issueToken(db: Queryable, userId: string, nowMs: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO auth_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    hashToken(token),
    userId,
    new Date(nowMs + TOKEN_LIFETIME_MS),
  ]);
  return token;
}

export async function selectOptionalCaller(
  db: Queryable,
  token: string,
  nowMs: number,
): Promise<Caller | null> {
  const { rows } = await db.query<Caller>(
    `SELECT users.id AS "userId", users.roles, auth_tokens.token_hash AS "tokenHash"
     FROM auth_tokens JOIN users ON users.id = auth_tokens.user_id
     WHERE auth_tokens.token_hash = $1 AND auth_tokens.expires_at > $2`,
    [hashToken(token), new Date(nowMs)],
  );
  return rows[0] ?? null;
}
