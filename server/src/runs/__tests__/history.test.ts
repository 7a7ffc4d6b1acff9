import { MS_PER_HOUR, type Run } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { expect, test } from 'vitest';

import { countPoints, createSegments, startRun, uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

const FREE_RUN = { line: createStraightLine(200), startedAt: INITIAL_NOW_MS };

test("lists a summary of each of the caller's ended runs", async () => {
  const runner = await createTestUser(server);
  const { id } = await uploadRun(runner, FREE_RUN);
  await startRun(runner, FREE_RUN);
  await uploadRun(await createTestUser(server), FREE_RUN);

  const reply = await runner.get('/runs');

  expect(reply.body).toEqual({
    nextCursor: null,
    items: [
      {
        id,
        raceId: null,
        raceName: null,
        source: 'gps',
        status: 'finished',
        startedAt: '2027-03-06T09:00:00.000Z',
        endedAt: '2027-03-06T09:00:50.000Z',
        movingSeconds: 50,
        distanceM: 200,
        avgPaceSecPerKm: 250,
      },
    ],
  });
});

test('pages newest first without a gap or a repeat, also across equal start times', async () => {
  const runner = await createTestUser(server);
  const runs: Run[] = [];
  for (let index = 0; index < 32; index++) {
    const startedAt = INITIAL_NOW_MS - Math.floor(index / 4) * MS_PER_HOUR;
    runs.push(await (await startRun(runner, { ...FREE_RUN, startedAt })).finishRun());
  }
  const getSortKey = ({ startedAt, id }: Run) => `${startedAt} ${id}`;

  const firstPage = (await runner.get('/runs')).body;
  await uploadRun(runner, { ...FREE_RUN, startedAt: INITIAL_NOW_MS + MS_PER_HOUR });
  const lastPage = (await runner.get(`/runs?cursor=${firstPage.nextCursor}`)).body;

  const listedRuns = [...firstPage.items, ...lastPage.items];
  expect(listedRuns.map(getSortKey)).toEqual(runs.map(getSortKey).sort().reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('replies 400 for a malformed cursor', async () => {
  const runner = await createTestUser(server);

  expect((await runner.get('/runs?cursor=yesterday')).status).toBe(400);
});

test('deletes a run with its points', async () => {
  const runner = await createTestUser(server);
  const { id } = await uploadRun(runner, FREE_RUN);

  await runner.delete(`/runs/${id}`);

  expect((await runner.get(`/runs/${id}`)).status).toBe(404);
  expect(await countPoints(server.pool, id)).toBe(0);
});

test("replies 404 to every request for another user's run", async () => {
  const { id, path, points } = await startRun(await createTestUser(server), FREE_RUN);
  const otherRunner = await createTestUser(server);
  const segments = createSegments([0, 50]);

  const replies = await Promise.all([
    otherRunner.get(path),
    otherRunner.post(`${path}/points`, { segments, points }),
    otherRunner.post(`${path}/finish`, { segments }),
    otherRunner.post(`${path}/submit`, { raceId: id }),
    otherRunner.delete(path),
  ]);

  expect(replies.map(({ body }) => body.message)).toEqual(Array(5).fill('Run not found'));
});
