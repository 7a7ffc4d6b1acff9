import type { LoginRequest, SignInReply } from '@chipless/core';

import type { AppContext } from '../context';
import { hashSecret, verifySecret } from './hashes';
import { checkRateLimit, consumeRateLimit, PASSWORD_FAILURE_LIMIT } from './rateLimits';
import { type Caller, issueToken, revokeOtherTokens } from './tokens';
import { runTransaction } from '../db/runTransaction';
import { HttpError } from '../http/HttpError';
import {
  lockOptionalUserByCredentials,
  selectOptionalPasswordHash,
  updatePasswordHash,
} from '../users/queries';

/** Also the reply for an address with no account or no password. */
function createInvalidCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'The e-mail address or password is wrong');
}

export async function signInWithPassword(
  context: AppContext,
  { email, password }: LoginRequest,
): Promise<SignInReply> {
  const { pool, clock } = context;
  await checkRateLimit(context, PASSWORD_FAILURE_LIMIT, email);
  const passwordHash = await selectOptionalPasswordHash(pool, email);
  const isCorrect = await verifySecret(passwordHash, password);
  if (passwordHash === null || !isCorrect) {
    await consumeRateLimit(context, PASSWORD_FAILURE_LIMIT, email);
    throw createInvalidCredentialsError();
  }
  // Concurrent guesses all pass the first check. Past the limit, the correct one also gets a 429.
  await checkRateLimit(context, PASSWORD_FAILURE_LIMIT, email);

  return runTransaction(pool, async (client) => {
    const user = await lockOptionalUserByCredentials(client, email, passwordHash);
    if (!user) throw createInvalidCredentialsError();
    return { token: await issueToken(client, user.id, clock.getNowMs()), user };
  });
}

/** Signs out every other phone of `caller`. */
export async function setPassword(
  { pool }: AppContext,
  caller: Caller,
  password: string,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  await runTransaction(pool, async (client) => {
    await updatePasswordHash(client, caller.userId, passwordHash);
    await revokeOtherTokens(client, caller);
  });
}
