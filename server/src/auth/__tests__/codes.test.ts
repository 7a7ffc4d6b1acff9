import { MS_PER_HOUR, MS_PER_MINUTE } from '@chipless/core';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { findTablesContaining } from '../../../test/findTablesContaining';
import { countConcurrentStatuses, createHttpClient } from '../../../test/httpClient';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createEmail, requestCode } from '../../../test/signIn';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

afterEach(() => {
  vi.restoreAllMocks();
});

function postCode(email: string) {
  return server.anonymous.post('/auth/code', { email });
}

function verifyCode(email: string, code: string) {
  return server.anonymous.post('/auth/verify', { email, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('signing in', () => {
  test('creates an account with no name, consent or password for a new address', async () => {
    const email = createEmail();

    const reply = await verifyCode(email, await requestCode(server, email));

    expect(reply.body.user).toEqual({
      id: expect.any(String),
      email,
      displayName: null,
      birthDate: null,
      sex: null,
      roles: ['runner'],
      locationConsent: false,
      consentAt: null,
      hasPassword: false,
      createdAt: new Date(INITIAL_NOW_MS).toISOString(),
    });
  });

  test('returns a token for the existing account of a known address', async () => {
    const user = await createTestUser(server);

    const reply = await verifyCode(user.email, await requestCode(server, user.email));

    const profile = await createHttpClient(server.url, reply.body.token).get('/me');
    expect(profile.body.id).toBe(user.id);
  });

  test('matches the address in any letter case and with stray spaces', async () => {
    const user = await createTestUser(server);
    const code = await requestCode(server, ` ${user.email.toUpperCase()}`);

    const reply = await verifyCode(`${user.email} `, code);

    expect(reply.body.user.id).toBe(user.id);
  });

  test('accepts a code typed with spaces', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    const reply = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)} `);

    expect(reply.status).toBe(200);
  });
});

describe('a code', () => {
  test('is refused when it is wrong', async () => {
    const email = createEmail();

    const reply = await verifyCode(email, getWrongCode(await requestCode(server, email)));

    expect(reply).toMatchObject({ status: 401, body: { code: 'invalid_code' } });
  });

  test('is refused for another address', async () => {
    const code = await requestCode(server, createEmail());

    expect((await verifyCode(createEmail(), code)).status).toBe(401);
  });

  test.each([
    ['works until 10 minutes have passed', 10 * MS_PER_MINUTE - 1, 200],
    ['expires after 10 minutes', 10 * MS_PER_MINUTE, 401],
  ])('%s', async (_title, elapsedMs, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    server.clock.setNowMs(INITIAL_NOW_MS + elapsedMs);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('works once, also when it is sent five times at once', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    const counts = await countConcurrentStatuses(5, () => verifyCode(email, code));

    expect(counts).toEqual({ 200: 1, 401: 4 });
  });

  test('is stored as an Argon2id hash', async () => {
    await requestCode(server, createEmail());

    const { rows } = await server.pool.query(
      'SELECT DISTINCT left(code_hash, 10) AS prefix FROM sign_in_codes',
    );

    expect(rows).toEqual([{ prefix: '$argon2id$' }]);
  });

  test('leaves the address in no table while it is unused', async () => {
    const email = createEmail();

    await requestCode(server, email);

    expect(await findTablesContaining(server.pool, email)).toEqual([]);
  });
});

describe('the limit of 5 attempts a code', () => {
  async function sendWrongCodes(attemptCount: number) {
    const email = createEmail();
    const code = await requestCode(server, email);
    const counts = await countConcurrentStatuses(attemptCount, () =>
      verifyCode(email, getWrongCode(code)),
    );
    return { email, code, counts };
  }

  test('accepts the correct code on the fifth attempt', async () => {
    const { email, code } = await sendWrongCodes(4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('refuses the correct code on the sixth attempt', async () => {
    const { email, code } = await sendWrongCodes(5);

    expect(await verifyCode(email, code)).toMatchObject({
      status: 429,
      body: { message: 'A code allows 5 attempts. Request a new code.' },
    });
  });

  test('holds for 30 concurrent guesses', async () => {
    const { counts } = await sendWrongCodes(30);

    expect(counts).toEqual({ 401: 5, 429: 25 });
  });

  test('starts again with a new code', async () => {
    const { email } = await sendWrongCodes(6);

    expect((await verifyCode(email, await requestCode(server, email))).status).toBe(200);
  });
});

describe('the limit of 5 codes an hour', () => {
  test('sends 5 messages for 20 concurrent requests', async () => {
    const email = createEmail();

    await countConcurrentStatuses(20, () => postCode(email));

    expect(server.sentMessages.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('is named in the reply, with the time that remains', async () => {
    const email = createEmail();
    await countConcurrentStatuses(5, () => postCode(email));
    server.clock.setNowMs(INITIAL_NOW_MS + 20 * MS_PER_MINUTE);

    const reply = await postCode(email);

    expect(reply.status).toBe(429);
    expect(reply.body.message).toBe('You can request 5 codes an hour. Try again in 40 min.');
    expect(reply.headers.get('Retry-After')).toBe('2400');
  });

  test('starts again after an hour', async () => {
    const email = createEmail();
    await countConcurrentStatuses(6, () => postCode(email));
    server.clock.setNowMs(INITIAL_NOW_MS + MS_PER_HOUR);

    expect(await countConcurrentStatuses(6, () => postCode(email))).toEqual({ 204: 5, 429: 1 });
  });
});

describe('a message that cannot be sent', () => {
  function postCodeWithFailingMailer(email: string) {
    vi.spyOn(server.logger, 'error').mockReturnValue();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    return postCode(email);
  }

  test('is reported to the user', async () => {
    const reply = await postCodeWithFailingMailer(createEmail());

    expect(reply).toMatchObject({ status: 503, body: { code: 'mail_not_sent' } });
  });

  test('leaves the earlier code valid', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    await postCodeWithFailingMailer(email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('does not count toward the hourly limit', async () => {
    const email = createEmail();

    await postCodeWithFailingMailer(email);

    expect(await countConcurrentStatuses(5, () => postCode(email))).toEqual({ 204: 5 });
  });
});
