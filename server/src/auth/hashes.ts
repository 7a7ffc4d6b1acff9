import { createHash } from 'node:crypto';

import { hash, verify } from 'argon2';
import pLimit from 'p-limit';

/** OWASP's Argon2id parameters. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** One hash at a time, so that on two cores a burst of sign-ins leaves one to the event loop. */
const limitConcurrency = pLimit(1);

/** A fast, unsalted hash, for a value that a query looks up. */
export function hashLookupKey(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

/** A slow, salted hash, for a guessable secret: a password or a sign-in code. */
export function hashSecret(secret: string): Promise<string> {
  return limitConcurrency(() => hash(secret, ARGON2_OPTIONS));
}

/** Computes one hash even when `secretHash` is null, so that the duration does not reveal it. */
export async function verifySecret(secretHash: string | null, secret: string): Promise<boolean> {
  if (secretHash !== null) return limitConcurrency(() => verify(secretHash, secret));
  await hashSecret(secret);
  return false;
}
