import { MS_PER_MINUTE } from '@chipless/core';
import { hash } from 'argon2';
import { describe, expect, test, vi } from 'vitest';

import { countConcurrentStatuses, createHttpClient } from '../../../test/httpClient';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createEmail, requestCode } from '../../../test/signIn';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';
import { verifySecret } from '../hashes';

vi.mock('argon2', { spy: true });
vi.mock('../hashes', { spy: true });

const PASSWORD = 'négative splits only';

const server = await setUpTestServer();

async function createUserWithPassword() {
  const user = await createTestUser(server);
  await user.put('/me/password', { password: PASSWORD });
  return user;
}

function logIn(email: string, password = PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

function sendWrongPasswords(email: string, requestCount: number) {
  return countConcurrentStatuses(requestCount, () => logIn(email, 'wrong password'));
}

/** Makes the next verification, which must be of a correct password, last until `action` ends. */
function runDuringNextVerification(action: () => Promise<unknown>) {
  vi.mocked(verifySecret).mockImplementationOnce(() => action().then(() => true));
}

describe('signing in', () => {
  test('returns a token for the account', async () => {
    const user = await createUserWithPassword();

    const reply = await logIn(user.email);

    const profile = await createHttpClient(server.url, reply.body.token).get('/me');
    expect(profile.body).toMatchObject({ id: user.id, hasPassword: true });
  });

  test('matches the address in any letter case and with stray spaces', async () => {
    const user = await createUserWithPassword();

    expect((await logIn(` ${user.email.toUpperCase()} `)).status).toBe(200);
  });

  test('accepts an accent typed as a combining character', async () => {
    const user = await createUserWithPassword();

    expect((await logIn(user.email, PASSWORD.normalize('NFD'))).status).toBe(200);
  });

  test.each([
    ['a wrong password', async () => (await createUserWithPassword()).email],
    ['an account with no password', async () => (await createTestUser(server)).email],
    ['an unknown address', async () => createEmail()],
  ])('gives the same reply for %s', async (_title, getEmail) => {
    const { status, body } = await logIn(await getEmail(), 'wrong password');

    expect({ status, ...body }).toEqual({
      status: 401,
      code: 'invalid_credentials',
      message: 'The e-mail address or password is wrong',
    });
  });

  test('computes a hash for an unknown address too', async () => {
    vi.mocked(hash).mockClear();

    await logIn(createEmail());

    expect(hash).toHaveBeenCalledOnce();
  });

  test('refuses a password that is replaced while it is being verified', async () => {
    const user = await createUserWithPassword();
    runDuringNextVerification(() => user.put('/me/password', { password: 'another password' }));

    expect((await logIn(user.email)).status).toBe(401);
  });
});

describe('setting a password', () => {
  test("stores an Argon2id hash with OWASP's parameters", async () => {
    const user = await createUserWithPassword();

    const { rows } = await server.pool.query('SELECT * FROM users WHERE id = $1', [user.id]);

    expect(rows[0].password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  test('replaces the old password', async () => {
    const user = await createUserWithPassword();

    await user.put('/me/password', { password: 'another password' });

    expect((await logIn(user.email)).status).toBe(401);
    expect((await logIn(user.email, 'another password')).status).toBe(200);
  });

  test("revokes only the user's other tokens", async () => {
    const user = await createUserWithPassword();
    const otherPhone = createHttpClient(server.url, (await logIn(user.email)).body.token);
    const otherUser = await createTestUser(server);

    await user.put('/me/password', { password: 'another password' });

    expect((await otherPhone.get('/me')).status).toBe(401);
    expect((await user.get('/me')).status).toBe(200);
    expect((await otherUser.get('/me')).status).toBe(200);
  });

  test('refuses one under 8 characters', async () => {
    const user = await createTestUser(server);

    const reply = await user.put('/me/password', { password: '1234567' });

    expect(reply.body.message).toBe('Use at least 8 characters (password)');
  });
});

describe('the limit of 10 failures in 15 minutes', () => {
  test('accepts the correct password after 9 failures', async () => {
    const user = await createUserWithPassword();
    await sendWrongPasswords(user.email, 9);

    expect((await logIn(user.email)).status).toBe(200);
  });

  test('refuses the correct password after 10 failures', async () => {
    const user = await createUserWithPassword();
    await sendWrongPasswords(user.email, 10);

    const reply = await logIn(user.email);

    expect(reply.status).toBe(429);
    expect(reply.body.message).toContain('10 wrong passwords in 15 minutes');
  });

  test('refuses a correct guess that 10 concurrent failures overtake', async () => {
    const user = await createUserWithPassword();
    runDuringNextVerification(() => sendWrongPasswords(user.email, 10));

    expect((await logIn(user.email)).status).toBe(429);
  });

  test('applies to an unknown address too', async () => {
    expect(await sendWrongPasswords(createEmail(), 15)).toEqual({ 401: 10, 429: 5 });
  });

  test('does not count successes', async () => {
    const user = await createUserWithPassword();

    expect(await countConcurrentStatuses(12, () => logIn(user.email))).toEqual({ 200: 12 });
  });

  test('ends after 15 minutes', async () => {
    const user = await createUserWithPassword();
    await sendWrongPasswords(user.email, 10);
    server.clock.setNowMs(INITIAL_NOW_MS + 15 * MS_PER_MINUTE);

    expect((await logIn(user.email)).status).toBe(200);
  });

  test('does not block an e-mail code', async () => {
    const { email } = await createUserWithPassword();
    await sendWrongPasswords(email, 10);

    const code = await requestCode(server, email);

    expect((await server.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
  });
});
