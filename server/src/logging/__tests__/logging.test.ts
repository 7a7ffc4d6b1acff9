import { createStraightLine } from '@chipless/core/test/geometry';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createHttpClient } from '../../../test/httpClient';
import { createPublishedRace } from '../../../test/races';
import { startRun } from '../../../test/runs';
import { createEmail, requestCode } from '../../../test/signIn';
import { INITIAL_NOW_MS, startTestServer } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';
import { createLogger } from '../createLogger';

/** Each log line, without the fields that pino adds to all of them. */
let entries: Record<string, unknown>[] = [];

const logger = createLogger({
  write(line) {
    const { level, time, pid, hostname, ...entry } = JSON.parse(line);
    entries.push(entry);
  },
});
const server = await startTestServer(logger);

beforeEach(() => {
  entries = [];
});
afterAll(() => server.stop());

function createRequestEntry(method: string, route: string, status: number) {
  return { msg: 'Request completed', method, route, status, durationMs: expect.any(Number) };
}

test('logs only the method, route, status and duration of a sign-in', async () => {
  const email = createEmail();
  const password = 'negative splits only';
  const code = await requestCode(server, email);
  const { body } = await server.anonymous.post('/auth/verify', { email, code });
  await createHttpClient(server.url, body.token).put('/me/password', { password });
  await server.anonymous.post('/auth/login', { email, password });

  expect(entries).toEqual([
    createRequestEntry('POST', '/auth/code', 204),
    createRequestEntry('POST', '/auth/verify', 200),
    createRequestEntry('PUT', '/me/password', 204),
    createRequestEntry('POST', '/auth/login', 200),
  ]);
});

test('logs no part of the URL that the client chose', async () => {
  const user = await createTestUser(server);

  await user.get(`/runs/${user.email}?token=${user.token}`);
  await user.get(`/${user.email}`);

  expect(entries).toEqual([
    createRequestEntry('GET', '/runs/:id', 404),
    createRequestEntry('GET', 'unmatched', 404),
  ]);
});

test('logs a poll only when it fails', async () => {
  const race = await createPublishedRace(await createTestUser(server, { roles: ['organizer'] }));
  entries = [];

  await server.anonymous.get('/health');
  await server.anonymous.get(`/live/${race.publicSlug}`);
  await server.anonymous.get(`/races/${race.publicSlug}/ranking`);
  await server.anonymous.get('/races/unknown/ranking');

  expect(entries).toEqual([createRequestEntry('GET', '/races/:slug/ranking', 404)]);
});

test('logs a database error without the row that it quotes', async () => {
  await server.pool.query('ALTER TABLE track_points ADD CONSTRAINT refuse_all CHECK (false)');
  onTestFinished(async () => {
    await server.pool.query('ALTER TABLE track_points DROP CONSTRAINT refuse_all');
  });
  const runner = await createTestUser(server);
  const run = await startRun(runner, { line: createStraightLine(100), startedAt: INITIAL_NOW_MS });

  await expect(run.uploadPoints()).rejects.toThrow('500');

  expect(entries).toContainEqual({
    msg: 'Request failed',
    err: {
      type: 'DatabaseError',
      code: '23514',
      table: 'track_points',
      constraint: 'refuse_all',
      stackFrames: expect.any(Array),
    },
  });
});

test("logs an error's stack frames without its message", () => {
  logger.error({ err: new Error('Invalid value\nada@example.test') }, 'Request failed');

  const text = JSON.stringify(entries);
  expect(text).toContain('logging.test.ts');
  expect(text).not.toContain('ada@example.test');
});
