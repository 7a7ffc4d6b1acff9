import { hashLookupKey } from './hashes';
import type { Queryable } from '../db/pool';

interface CodeAttempt {
  codeHash: string;
  /** Includes this attempt. */
  attemptCount: number;
}

/** Replaces the earlier code of `email`. */
export async function upsertCode(
  db: Queryable,
  email: string,
  codeHash: string,
  expiresAtMs: number,
): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [hashLookupKey(email), codeHash, new Date(expiresAtMs)],
  );
}

/** Returns null when `email` has no unexpired code. */
export async function recordCodeAttempt(
  db: Queryable,
  email: string,
  nowMs: number,
): Promise<CodeAttempt | null> {
  const { rows } = await db.query<CodeAttempt>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $2
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [hashLookupKey(email), new Date(nowMs)],
  );
  return rows[0] ?? null;
}

/** Returns false when a concurrent request has consumed or replaced the code. */
export async function consumeCode(
  db: Queryable,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    [hashLookupKey(email), codeHash],
  );
  return rowCount === 1;
}

export async function deleteCode(db: Queryable, email: string): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [hashLookupKey(email)]);
}
