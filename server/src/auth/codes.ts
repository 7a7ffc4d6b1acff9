import { randomInt } from 'node:crypto';

import { MS_PER_MINUTE, type SignInReply, type VerifyCodeRequest } from '@chipless/core';

import type { AppContext, MailMessage } from '../context';
import { consumeCode, recordCodeAttempt, upsertCode } from './codeQueries';
import { hashSecret, verifySecret } from './hashes';
import { CODE_REQUEST_LIMIT, consumeRateLimit, refundRateLimit } from './rateLimits';
import { issueToken } from './tokens';
import { runTransaction } from '../db/runTransaction';
import { HttpError } from '../http/HttpError';
import { upsertUser } from '../users/queries';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Chipless sign-in code',
    text: [
      `Your Chipless sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

function createInvalidCodeError(): HttpError {
  return new HttpError(
    401,
    'invalid_code',
    'The code is wrong or has expired. Use the one in the newest e-mail.',
  );
}

/** When the message cannot be sent, the earlier code stays valid and the limit is not charged. */
export async function sendCode(context: AppContext, email: string): Promise<void> {
  const { pool, mailer, clock, logger } = context;
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await hashSecret(code);
  try {
    await mailer.sendMail(createCodeMessage(email, code));
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    await refundRateLimit(context, CODE_REQUEST_LIMIT, email);
    throw new HttpError(
      503,
      'mail_not_sent',
      'The code could not be sent. Check the address and try again.',
    );
  }
  await upsertCode(pool, email, codeHash, clock.getNowMs() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
}

/** Creates the account when `email` has none. */
export async function signInWithCode(
  { pool, clock }: AppContext,
  { email, code }: VerifyCodeRequest,
): Promise<SignInReply> {
  const nowMs = clock.getNowMs();
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attempt = await recordCodeAttempt(pool, email, nowMs);
  if (!attempt) throw createInvalidCodeError();
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    const message = `A code allows ${MAX_ATTEMPT_COUNT} attempts. Request a new code.`;
    throw new HttpError(429, 'too_many_code_attempts', message);
  }
  if (!(await verifySecret(attempt.codeHash, code))) throw createInvalidCodeError();

  return runTransaction(pool, async (client) => {
    const user = await upsertUser(client, email, nowMs);
    if (!(await consumeCode(client, email, attempt.codeHash))) throw createInvalidCodeError();
    return { token: await issueToken(client, user.id, nowMs), user };
  });
}
