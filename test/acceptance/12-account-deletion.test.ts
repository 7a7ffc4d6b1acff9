import { MS_PER_MINUTE } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { getSuccessBody } from '@chipless/server/test/httpClient';
import { createPublishedRace, registerRunner } from '@chipless/server/test/races';
import { uploadRun } from '@chipless/server/test/runs';
import { setUpTestServer } from '@chipless/server/test/setUpTestServer';
import { INITIAL_NOW_MS } from '@chipless/server/test/testServer';
import { createTestUser } from '@chipless/server/test/users';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

test('12. Account deletion: the user cannot sign in and results show "Deleted athlete"', async () => {
  const race = await createPublishedRace(await createTestUser(server, { roles: ['organizer'] }));
  const runner = await createTestUser(server);
  const credentials = { email: runner.email, password: 'negative splits only' };
  await runner.put('/me/password', { password: credentials.password }).then(getSuccessBody);
  await registerRunner(runner, race.id);
  await uploadRun(runner, {
    raceId: race.id,
    line: createStraightLine(race.distanceM),
    startedAt: INITIAL_NOW_MS - 30 * MS_PER_MINUTE,
  });

  await runner.delete('/me');

  const login = await server.anonymous.post('/auth/login', credentials);
  const ranking = await server.anonymous.get(`/races/${race.publicSlug}/ranking`);
  expect(login.status).toBe(401);
  expect((await runner.get('/me')).status).toBe(401);
  expect(ranking.body.entries).toMatchObject([
    { position: 1, name: 'Deleted athlete', status: 'finished' },
  ]);
});
