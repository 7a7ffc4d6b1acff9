import { MAX_RUN_DURATION_MS, MS_PER_DAY, TRACK_RETENTION_MS } from '@chipless/core';
import { createLine, createStraightLine } from '@chipless/core/test/geometry';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { findTablesContaining } from '../../../test/findTablesContaining';
import { createRaceEntry } from '../../../test/raceEntry';
import { countPoints, startRun, uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';
import { runTransaction } from '../../db/runTransaction';
import { PURGE_BATCH_RUN_COUNT, purgeExpiredTracks } from '../purgeTracks';
import { acquirePurgeLock } from '../queries';
import { RETENTION_INTERVAL_MS, startRetentionSchedule } from '../schedule';

const server = await setUpTestServer();
const runner = await createTestUser(server);

/** 101 points over 100 s. */
const FREE_RUN = { line: createStraightLine(400), startedAt: INITIAL_NOW_MS };
const FREE_RUN_EXPIRY_MS = INITIAL_NOW_MS + 100_000 + TRACK_RETENTION_MS;
const EXPIRED_RUN = { ...FREE_RUN, startedAt: INITIAL_NOW_MS - 91 * MS_PER_DAY };

/** Only the job sees `nowMs`, so the tokens of the test stay valid. */
function purgeAt(nowMs = INITIAL_NOW_MS + 91 * MS_PER_DAY) {
  return purgeExpiredTracks({ ...server, clock: { getNowMs: () => nowMs } });
}

afterEach(() => server.pool.query('DELETE FROM runs'));

describe('the purge job', () => {
  test.each([
    ['ended', true],
    ['last recorded a point', false],
  ])('purges a track exactly 90 days after its run %s', async (_event, isFinished) => {
    const { id } = await uploadRun(runner, { ...FREE_RUN, isFinished });

    await purgeAt(FREE_RUN_EXPIRY_MS - 1);
    expect(await countPoints(server.pool, id)).toBe(101);
    await purgeAt(FREE_RUN_EXPIRY_MS);
    expect(await countPoints(server.pool, id)).toBe(0);
  });

  test.each([
    ['a finished', true],
    ['an unfinished', false],
  ])('leaves no coordinate of %s race run in any table', async (_kind, isFinished) => {
    const entry = await createRaceEntry(server);
    // Every point has one longitude, which the course does not have.
    const line = createLine([7, 0], [7, 3100]);
    const longitude = String(line[0]![0]).slice(0, 8);
    await uploadRun(entry.runner, { ...entry.runOptions, line, isFinished });
    expect(await findTablesContaining(server.pool, longitude)).toEqual(['track_points', 'tracks']);

    await purgeAt();

    expect(await findTablesContaining(server.pool, longitude)).toEqual([]);
  });

  test.each([
    ['submitted', 3100],
    ['rejected', 1500],
  ])('keeps everything but the route of a %s run', async (status, lengthM) => {
    const entry = await createRaceEntry(server);
    const run = await entry.startAttempt({ line: createStraightLine(lengthM) });
    await run.uploadPoints();
    const finishedRun = await run.finishRun();

    await purgeAt();

    expect(await run.getRun()).toEqual({ ...finishedRun, status, route: [] });
  });

  test('ends a run that was never finished at its last point', async () => {
    const run = await (await createRaceEntry(server)).startAttempt();
    await run.uploadPoints();

    await purgeAt();

    expect(await run.getRun()).toMatchObject({
      status: 'submitted',
      endedAt: new Date(run.points.at(-1)!.t).toISOString(),
      distanceM: 3100,
    });
  });

  test('deletes a run that was never finished and has no point', async () => {
    const run = await startRun(runner, FREE_RUN);

    await purgeAt();

    expect((await runner.get(run.path)).status).toBe(404);
  });

  test('is not undone when every write is repeated', async () => {
    const entry = await createRaceEntry(server);
    const run = await entry.startAttempt();
    await run.uploadPoints();
    const finishedRun = await run.finishRun();
    await purgeAt();

    await entry.runner.post('/runs', run.createRequest);
    await run.uploadPoints();
    await run.finishRun();
    const reply = await entry.runner.post(`${run.path}/submit`, { raceId: entry.race.id });

    expect(reply.body).toEqual({ ...finishedRun, route: [] });
    expect(await countPoints(server.pool, run.id)).toBe(0);
  });

  test('continues with the next batch until nothing is due', async () => {
    for (let index = 0; index <= PURGE_BATCH_RUN_COUNT; index++)
      await uploadRun(runner, EXPIRED_RUN);

    expect(await purgeExpiredTracks(server)).toBe(PURGE_BATCH_RUN_COUNT + 1);
  });

  test('stops after the current batch when it is aborted', async () => {
    for (let index = 0; index <= PURGE_BATCH_RUN_COUNT; index++)
      await uploadRun(runner, EXPIRED_RUN);

    expect(await purgeExpiredTracks(server, AbortSignal.abort())).toBe(PURGE_BATCH_RUN_COUNT);
  });

  test('does nothing while another process holds the lock', async () => {
    await uploadRun(runner, EXPIRED_RUN);

    const trackCount = await runTransaction(server.pool, async (client) => {
      await acquirePurgeLock(client);
      return purgeExpiredTracks(server);
    });

    expect(trackCount).toBe(0);
  });
});

describe('the schedule', () => {
  test('purges at start-up', async () => {
    const { id } = await uploadRun(runner, EXPIRED_RUN);

    await startRetentionSchedule(server).stop();

    expect(await countPoints(server.pool, id)).toBe(0);
  });

  test('deletes expired tokens', async () => {
    server.clock.setNowMs(INITIAL_NOW_MS - 91 * MS_PER_DAY);
    const { id } = await createTestUser(server);
    server.clock.setNowMs(INITIAL_NOW_MS);

    await startRetentionSchedule(server).stop();

    expect(await findTablesContaining(server.pool, id)).toEqual(['users']);
  });

  test('logs a failed job and purges at the next interval', async () => {
    const { id } = await uploadRun(runner, EXPIRED_RUN);
    const logError = vi.spyOn(server.logger, 'error').mockImplementationOnce(() => {});
    vi.spyOn(server.pool, 'connect').mockRejectedValueOnce(new Error('Connection refused'));
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers().restoreAllMocks());

    const schedule = startRetentionSchedule(server);
    vi.advanceTimersByTime(RETENTION_INTERVAL_MS);
    await schedule.stop();

    expect(logError).toHaveBeenCalledOnce();
    expect(await countPoints(server.pool, id)).toBe(0);
  });
});

describe('DELETE /me/tracks', () => {
  test("purges the caller's tracks and keeps their summaries", async () => {
    const run = await uploadRun(runner, FREE_RUN);

    await runner.delete('/me/tracks');

    expect(await countPoints(server.pool, run.id)).toBe(0);
    expect((await runner.get(`/runs/${run.id}`)).body).toEqual({ ...run, route: [] });
  });

  test("keeps another user's tracks", async () => {
    const { id } = await uploadRun(await createTestUser(server), FREE_RUN);

    await runner.delete('/me/tracks');

    expect(await countPoints(server.pool, id)).toBe(101);
  });

  test('lets a recording run finish in full, and purges its track then', async () => {
    const entry = await createRaceEntry(server);
    const run = await entry.startAttempt();
    await run.uploadPoints(run.points.slice(0, 300));

    await entry.runner.delete('/me/tracks');
    await run.uploadPoints(run.points.slice(300));
    const finishedRun = await run.finishRun();

    expect(finishedRun).toMatchObject({ status: 'submitted', distanceM: 3100, route: [] });
    expect(await countPoints(server.pool, run.id)).toBe(0);
  });

  test('has the track of a recording run purged after 48 hours if it never finishes', async () => {
    const run = await startRun(runner, FREE_RUN);
    await runner.delete('/me/tracks');
    await run.uploadPoints();

    await purgeAt(INITIAL_NOW_MS + MAX_RUN_DURATION_MS);

    expect(await countPoints(server.pool, run.id)).toBe(0);
  });

  test('purges the track of a run that has been open for 48 hours at once', async () => {
    const { id } = await uploadRun(runner, { ...FREE_RUN, isFinished: false });
    server.clock.setNowMs(INITIAL_NOW_MS + MAX_RUN_DURATION_MS);

    await runner.delete('/me/tracks');

    expect(await countPoints(server.pool, id)).toBe(0);
  });
});
