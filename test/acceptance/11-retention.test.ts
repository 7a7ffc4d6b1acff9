import { MS_PER_DAY } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { startRetentionSchedule } from '@chipless/server/src/retention/schedule';
import { findTablesContaining } from '@chipless/server/test/findTablesContaining';
import { uploadRun } from '@chipless/server/test/runs';
import { setUpTestServer } from '@chipless/server/test/setUpTestServer';
import { INITIAL_NOW_MS } from '@chipless/server/test/testServer';
import { createTestUser } from '@chipless/server/test/users';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

test('11. Retention: 91 days after a run, its track is gone and its time is intact', async () => {
  const runner = await createTestUser(server);
  // The line runs due north, so every point has the same longitude.
  const line = createStraightLine(1200);
  const longitude = String(line[0]![0]);
  const endedAt = INITIAL_NOW_MS - 91 * MS_PER_DAY;
  const { id } = await uploadRun(runner, { line, startedAt: endedAt - 300_000 });
  expect(await findTablesContaining(server.pool, longitude)).toContain('track_points');

  await startRetentionSchedule(server).stop();

  const reply = await runner.get(`/runs/${id}`);
  expect(reply.body).toMatchObject({ route: [], movingSeconds: 300, distanceM: 1200 });
  expect(await findTablesContaining(server.pool, longitude)).toEqual([]);
});
