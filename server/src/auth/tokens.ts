import { randomBytes } from 'node:crypto';

import { MS_PER_DAY, type Role } from '@chipless/core';

import { hashLookupKey } from './hashes';
import type { Queryable } from '../db/pool';

/** Counted from the last use, so that a phone in regular use is never signed out. */
const TOKEN_LIFETIME_MS = 90 * MS_PER_DAY;

/** Limits renewal to one write a day for each token. */
const RENEWAL_INTERVAL_MS = MS_PER_DAY;

/** The signed-in user who made a request. */
export interface Caller {
  userId: string;
  roles: Role[];
  tokenHash: Buffer;
}

/** A token has 256 random bits, so a fast unsalted hash is enough. */
export async function issueToken(db: Queryable, userId: string, nowMs: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO auth_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    hashLookupKey(token),
    userId,
    new Date(nowMs + TOKEN_LIFETIME_MS),
  ]);
  return token;
}

/** Renews a valid token. Returns null for one that is unknown, expired or revoked. */
export async function authenticateToken(
  db: Queryable,
  token: string,
  nowMs: number,
): Promise<Caller | null> {
  const tokenHash = hashLookupKey(token);
  const { rows } = await db.query<{ userId: string; roles: Role[]; expiresAt: Date }>({
    name: 'authenticateToken',
    text: `SELECT users.id AS "userId", users.roles, auth_tokens.expires_at AS "expiresAt"
     FROM auth_tokens JOIN users ON users.id = auth_tokens.user_id
     WHERE auth_tokens.token_hash = $1 AND auth_tokens.expires_at > $2`,
    values: [tokenHash, new Date(nowMs)],
  });
  const [row] = rows;
  if (!row) return null;

  const renewedExpiryMs = nowMs + TOKEN_LIFETIME_MS;
  if (renewedExpiryMs - row.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
    await db.query('UPDATE auth_tokens SET expires_at = $2 WHERE token_hash = $1', [
      tokenHash,
      new Date(renewedExpiryMs),
    ]);
  }
  return { userId: row.userId, roles: row.roles, tokenHash };
}

export async function revokeToken(db: Queryable, { tokenHash }: Caller): Promise<void> {
  await db.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
}

export async function revokeOtherTokens(db: Queryable, caller: Caller): Promise<void> {
  await db.query('DELETE FROM auth_tokens WHERE user_id = $1 AND token_hash <> $2', [
    caller.userId,
    caller.tokenHash,
  ]);
}
