import { MS_PER_DAY, MS_PER_MINUTE } from '@chipless/core';
import { describe, expect, test } from 'vitest';

import { findTablesContaining } from '../../../test/findTablesContaining';
import { createHttpClient } from '../../../test/httpClient';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { requestCode } from '../../../test/signIn';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';
import { deleteExpiredCredentials } from '../deleteExpiredCredentials';
import { issueToken } from '../tokens';

const server = await setUpTestServer();

describe('a token', () => {
  test('is in no table', async () => {
    const user = await createTestUser(server);

    expect(await findTablesContaining(server.pool, user.token)).toEqual([]);
  });

  test('is refused when the server did not issue it', async () => {
    const reply = await createHttpClient(server.url, 'made-up-token').get('/me');

    expect(reply).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('expires after 90 days without use', async () => {
    const user = await createTestUser(server);
    server.clock.setNowMs(INITIAL_NOW_MS + 90 * MS_PER_DAY);

    expect((await user.get('/me')).status).toBe(401);
  });

  test('is renewed by use', async () => {
    const user = await createTestUser(server);
    server.clock.setNowMs(INITIAL_NOW_MS + 89 * MS_PER_DAY);
    await user.get('/me');
    server.clock.setNowMs(INITIAL_NOW_MS + 178 * MS_PER_DAY);

    expect((await user.get('/me')).status).toBe(200);
  });

  test('is the only one that signing out revokes', async () => {
    const user = await createTestUser(server);
    const otherToken = await issueToken(server.pool, user.id, INITIAL_NOW_MS);

    await user.delete('/me/token');

    expect((await user.get('/me')).status).toBe(401);
    expect((await createHttpClient(server.url, otherToken).get('/me')).status).toBe(200);
  });
});

describe('deleteExpiredCredentials', () => {
  async function countCredentials() {
    const { rows } = await server.pool.query(
      `SELECT (SELECT count(*) FROM auth_tokens) AS "tokenCount",
              (SELECT count(*) FROM sign_in_codes) AS "codeCount",
              (SELECT count(*) FROM rate_limit_windows) AS "windowCount"`,
    );
    return rows[0];
  }

  test('keeps unexpired rows', async () => {
    await requestCode(server, (await createTestUser(server)).email);
    const initialCounts = await countCredentials();

    await deleteExpiredCredentials(server.pool, INITIAL_NOW_MS + 9 * MS_PER_MINUTE);

    expect(await countCredentials()).toEqual(initialCounts);
  });

  test('deletes expired tokens, codes and rate-limit windows', async () => {
    await requestCode(server, (await createTestUser(server)).email);

    await deleteExpiredCredentials(server.pool, INITIAL_NOW_MS + 365 * MS_PER_DAY);

    expect(await countCredentials()).toEqual({ tokenCount: 0, codeCount: 0, windowCount: 0 });
  });
});
