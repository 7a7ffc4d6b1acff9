import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@chipless/core';

import type { AppContext } from '../context';
import { hashLookupKey } from './hashes';
import { getOnlyRow } from '../db/getOnlyRow';
import { HttpError } from '../http/HttpError';

/** Allows `maxHitCount` hits for each address, in a window that opens at the first hit. */
interface RateLimit {
  /** The error code of the 429 reply. */
  code: string;
  maxHitCount: number;
  windowMs: number;
  message: string;
}

interface RateLimitWindow {
  hitCount: number;
  expiresAt: Date;
}

export const CODE_REQUEST_LIMIT: RateLimit = {
  code: 'too_many_codes',
  maxHitCount: 5,
  windowMs: MS_PER_HOUR,
  message: 'You can request 5 codes an hour.',
};

export const PASSWORD_FAILURE_LIMIT: RateLimit = {
  code: 'too_many_password_failures',
  maxHitCount: 10,
  windowMs: 15 * MS_PER_MINUTE,
  message: 'The limit is 10 wrong passwords in 15 minutes. An e-mail code still works.',
};

/** High, because all the athletes of a race may share one Wi-Fi network. */
export const IP_ADDRESS_LIMIT: RateLimit = {
  code: 'too_many_sign_in_requests',
  maxHitCount: 600,
  windowMs: 10 * MS_PER_MINUTE,
  message: 'A network can send 600 sign-in requests in 10 minutes.',
};

function hashWindowKey(limit: RateLimit, address: string): Buffer {
  return hashLookupKey(`${limit.code}:${address}`);
}

function createLimitError(limit: RateLimit, expiresAt: Date, nowMs: number): HttpError {
  const remainingMs = expiresAt.getTime() - nowMs;
  return new HttpError(
    429,
    limit.code,
    `${limit.message} Try again in ${Math.ceil(remainingMs / MS_PER_MINUTE)} min.`,
    { 'Retry-After': String(Math.ceil(remainingMs / MS_PER_SECOND)) },
  );
}

/** Counts a hit atomically, and throws a 429 when that hit exceeds `limit`. */
export async function consumeRateLimit(
  { pool, clock }: AppContext,
  limit: RateLimit,
  address: string,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const result = await pool.query<RateLimitWindow>(
    `INSERT INTO rate_limit_windows AS stored (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       hit_count = CASE WHEN stored.expires_at > $2 THEN stored.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
     RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`,
    [hashWindowKey(limit, address), new Date(nowMs), new Date(nowMs + limit.windowMs)],
  );
  const { hitCount, expiresAt } = getOnlyRow(result);
  if (hitCount > limit.maxHitCount) throw createLimitError(limit, expiresAt, nowMs);
}

/** Throws a 429 when `limit` is used up. The row lock makes it wait for the hits in progress. */
export async function checkRateLimit(
  { pool, clock }: AppContext,
  limit: RateLimit,
  address: string,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const { rows } = await pool.query<RateLimitWindow>(
    `SELECT hit_count AS "hitCount", expires_at AS "expiresAt"
     FROM rate_limit_windows WHERE key_hash = $1 AND expires_at > $2 FOR UPDATE`,
    [hashWindowKey(limit, address), new Date(nowMs)],
  );
  const [row] = rows;
  if (row && row.hitCount >= limit.maxHitCount) throw createLimitError(limit, row.expiresAt, nowMs);
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(
  { pool }: AppContext,
  limit: RateLimit,
  address: string,
): Promise<void> {
  await pool.query(
    'UPDATE rate_limit_windows SET hit_count = hit_count - 1 WHERE key_hash = $1 AND hit_count > 0',
    [hashWindowKey(limit, address)],
  );
}
