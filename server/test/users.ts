import { randomUUID } from 'node:crypto';

import type { Role } from '@chipless/core';
import type { Pool } from 'pg';

import { createHttpClient, type HttpClient } from './httpClient';
import { createEmail } from './signIn';
import { issueToken } from '../src/auth/tokens';
import type { Clock } from '../src/context';

export interface TestUser extends HttpClient {
  id: string;
  email: string;
  token: string;
}

/** Creates a signed-in user who has completed first use, without the cost of signing in. */
export async function createTestUser(
  { url, pool, clock }: { url: string; pool: Pool; clock: Clock },
  { displayName = 'Ada Runner', roles = ['runner'] }: { displayName?: string; roles?: Role[] } = {},
): Promise<TestUser> {
  const id = randomUUID();
  const email = createEmail();
  await pool.query(
    `INSERT INTO users (id, email, display_name, roles, location_consent, consent_at, created_at)
     VALUES ($1, $2, $3, $4, true, $5, $5)`,
    [id, email, displayName, roles, new Date(clock.getNowMs())],
  );
  const token = await issueToken(pool, id, clock.getNowMs());
  return { id, email, token, ...createHttpClient(url, token) };
}
