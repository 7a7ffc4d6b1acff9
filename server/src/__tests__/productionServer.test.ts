import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from '../../test/database';
import { createHttpClient } from '../../test/httpClient';
import { type ProductionServer, startProductionServer } from '../../test/productionServer';
import { createEmail, requestCode } from '../../test/signIn';
import { UNDELIVERABLE_EMAIL } from '../../test/smtpServer';

const OUTPUT_TIMEOUT_MS = 10_000;

// Both processes start at once on an empty database, so one waits for the other's migrations.
const database = await createTemporaryDatabase();
const [server, proxiedServer] = await Promise.all([
  startProductionServer({ databaseUrl: database.url }),
  startProductionServer({ databaseUrl: database.url, env: { TRUSTED_PROXY_COUNT: '1' } }),
]);
const anonymous = createHttpClient(server.url);

afterAll(async () => {
  await Promise.all([server.stop(), proxiedServer.stop()]);
  await database.drop();
});

function waitForOutput({ getOutput }: ProductionServer, text: string) {
  return vi.waitFor(() => expect(getOutput()).toContain(text), OUTPUT_TIMEOUT_MS);
}

test('exits with code 1 and names the missing settings', async () => {
  const env = { SMTP_URL: undefined, MAIL_FROM: undefined };

  await expect(startProductionServer({ databaseUrl: database.url, env })).rejects.toThrow(
    /code 1:.*SMTP_URL is not set; MAIL_FROM is not set/s,
  );
});

describe('over SMTP', () => {
  test('sends a code that signs the user in', async () => {
    const email = createEmail();
    const code = await requestCode({ anonymous, sentMessages: server.sentMessages }, email);

    const reply = await anonymous.post('/auth/verify', { email, code });

    expect(reply.body.user.email).toBe(email);
  });

  test('sends from MAIL_FROM', async () => {
    await anonymous.post('/auth/code', { email: createEmail() });

    expect(server.sentMessages.at(-1)?.from).toBe('Chipless <sign-in@example.test>');
  });

  test('logs a refusal without the address that it quotes', async () => {
    await anonymous.post('/auth/code', { email: UNDELIVERABLE_EMAIL });

    await waitForOutput(server, '"responseCode":550');
    expect(server.getOutput()).not.toContain(UNDELIVERABLE_EMAIL);
  });
});

describe('a reply', () => {
  test("keeps the connection open for longer than a proxy's 60 s", async () => {
    const { headers } = await anonymous.get('/health');

    expect(headers.get('Keep-Alive')).toBe('timeout=65');
  });

  test('has a content security policy that works over plain HTTP', async () => {
    const policy = (await anonymous.get('/health')).headers.get('Content-Security-Policy');

    expect(policy).toContain("script-src 'self'");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });
});

test('completes a request in progress after SIGTERM, then exits with code 0', async () => {
  const drainedServer = await startProductionServer({ databaseUrl: database.url });
  onTestFinished(() => drainedServer.stop());
  const request = createRequest(`${drainedServer.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exit = drainedServer.stop();
  await waitForOutput(drainedServer, 'Draining');
  const [response] = await once(request.end(JSON.stringify({ email: createEmail() })), 'response');
  await exit;

  expect(response.statusCode).toBe(204);
  expect(drainedServer.process.exitCode).toBe(0);
});

describe('after 600 sign-in requests from one IP address', () => {
  const LIMITED_ADDRESS = '192.0.2.1';

  /** The request has no body, so it is a 400 unless the limit refuses it first. */
  async function sendSignInRequest(
    { url }: ProductionServer,
    forwardedFor: string,
    path = '/auth/login',
  ) {
    const headers = { 'X-Forwarded-For': forwardedFor };
    const response = await fetch(url + path, { method: 'POST', headers });
    return { status: response.status, body: await response.json() };
  }

  beforeAll(async () => {
    for (let index = 0; index < 600; index += 1) {
      expect((await sendSignInRequest(proxiedServer, LIMITED_ADDRESS)).status).toBe(400);
    }
  });

  test.each(['/auth/code', '/auth/verify', '/auth/login'])('%s names the limit', async (path) => {
    expect(await sendSignInRequest(proxiedServer, LIMITED_ADDRESS, path)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('600 sign-in requests in 10 minutes') },
    });
  });

  test('another client behind the same proxy is not limited', async () => {
    expect((await sendSignInRequest(proxiedServer, '192.0.2.2')).status).toBe(400);
  });

  test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
    const reply = await sendSignInRequest(proxiedServer, `192.0.2.2, ${LIMITED_ADDRESS}`);

    expect(reply.status).toBe(429);
  });

  test('a server with no trusted proxy ignores X-Forwarded-For', async () => {
    expect((await sendSignInRequest(server, LIMITED_ADDRESS)).status).toBe(400);
  });
});
