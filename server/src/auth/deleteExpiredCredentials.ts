import type { Queryable } from '../db/pool';

/** Deletes expired tokens, sign-in codes and rate-limit windows. */
export async function deleteExpiredCredentials(db: Queryable, nowMs: number): Promise<void> {
  const now = new Date(nowMs);
  await db.query('DELETE FROM auth_tokens WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM rate_limit_windows WHERE expires_at <= $1', [now]);
}
