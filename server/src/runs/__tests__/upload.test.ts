import { MAX_RUN_DURATION_MS, measureLine, TRACK_RETENTION_MS } from '@chipless/core';
import { createFixesAlongLine } from '@chipless/core/test/fixes';
import { createLapLine, createStraightLine } from '@chipless/core/test/geometry';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRaceEntry } from '../../../test/raceEntry';
import { countPoints, createSegments, startRun, uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();
const runner = await createTestUser(server);

/** 301 points over 300 s. */
const STRAIGHT_RUN = { line: createStraightLine(1200), startedAt: INITIAL_NOW_MS };

/** On a curve, a batch that is left out shortens the distance. */
const CURVED_RUN = { line: createLapLine(400, 3), startedAt: INITIAL_NOW_MS };

describe('uploading in order', () => {
  test('derives the totals, splits and expiry', async () => {
    const run = await uploadRun(runner, STRAIGHT_RUN);

    expect(run).toMatchObject({
      status: 'finished',
      endedAt: '2027-03-06T09:05:00.000Z',
      movingSeconds: 300,
      distanceM: 1200,
      avgPaceSecPerKm: 250,
      splits: [{ distanceM: 1000 }, { distanceM: 200 }],
      rawTrackExpiresAt: new Date(Date.parse(run.endedAt!) + TRACK_RETENTION_MS).toISOString(),
    });
  });

  test('draws one line of the route for each segment', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    const segments = createSegments([0, 100], [200, 300]);
    await run.uploadPoints(run.points, segments);

    const { route } = await run.finishRun(segments);

    expect(route.map((line) => line.length)).toEqual([101, 101]);
  });

  test('draws the route of a long run from its first point to its last', async () => {
    const line = createStraightLine(15_001);

    const { route } = await uploadRun(runner, { ...STRAIGHT_RUN, line, speedMps: 1 });

    expect(measureLine(route.flat()).lengthM).toBeCloseTo(15_001, 0);
  });

  test('stores no point from a pause', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);

    await run.uploadPoints(run.points, createSegments([0, 100], [200, null]));

    expect(await countPoints(server.pool, run.id)).toBe(202);
  });

  test('shows a run as paused while its last segment is closed', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);

    await run.uploadPoints([], createSegments([0, 100]));

    expect(await run.getRun()).toMatchObject({ status: 'paused', movingSeconds: 100 });
  });

  test('does not read the earlier points for a new batch', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    await run.uploadPoints(run.points.slice(0, 200));
    await server.pool.query('DELETE FROM track_points WHERE run_id = $1', [run.id]);

    await run.uploadPoints(run.points.slice(200));

    expect((await run.getRun()).distanceM).toBeGreaterThan(1190);
  });

  test('rebuilds a dropped tracking state from the point log', async () => {
    const run = await (await createRaceEntry(server)).startAttempt();
    await run.uploadPoints(run.points.slice(0, 600));
    await server.pool.query('UPDATE tracks SET tracking_state = NULL');

    await run.uploadPoints(run.points.slice(600));

    expect(await run.finishRun()).toMatchObject({
      distanceM: 3100,
      result: { elapsedSeconds: 750 },
    });
  });
});

describe('repeated and late writes', () => {
  test('stores each point once when a batch is repeated concurrently', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);

    await Promise.all([1, 2, 3, 4].map(() => run.uploadPoints()));

    expect(await countPoints(server.pool, run.id)).toBe(301);
  });

  test('stores one point a second from a repeated 2 Hz batch', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    const fixes = createFixesAlongLine(STRAIGHT_RUN.line, { ...STRAIGHT_RUN, intervalMs: 500 });
    const points = fixes.map((fix) => ({ ...fix, segment: 0 }));

    await run.uploadPoints(points);
    await run.uploadPoints(points.slice(1));

    expect(await countPoints(server.pool, run.id)).toBe(301);
  });

  test('changes nothing when every write is repeated after the finish', async () => {
    const entry = await createRaceEntry(server);
    const run = await entry.startAttempt();
    await run.uploadPoints();
    const expectedRun = await run.finishRun();

    await Promise.all([
      entry.runner.post('/runs', run.createRequest),
      run.uploadPoints(),
      run.finishRun(),
    ]);

    expect(await run.getRun()).toEqual(expectedRun);
  });

  test('gives the same run for any order of its batches and its finish', async () => {
    const expectedRun = await uploadRun(runner, CURVED_RUN);
    const writeOrder = fc.shuffledSubarray<number | 'finish'>([0, 1, 2, 3, 'finish'], {
      minLength: 5,
    });

    const property = fc.asyncProperty(writeOrder, async (writes) => {
      const run = await startRun(runner, CURVED_RUN);
      for (const write of writes) {
        if (write === 'finish') await run.finishRun();
        else await run.uploadPoints(run.points.slice(write * 80, (write + 1) * 80));
      }
      expect(await run.getRun()).toEqual({ ...expectedRun, id: run.id });
    });

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test('gives the same run when its batches and its finish arrive at once', async () => {
    const expectedRun = await uploadRun(runner, CURVED_RUN);
    const run = await startRun(runner, CURVED_RUN);

    await Promise.all([
      run.finishRun(),
      ...[0, 80, 160, 240].map((index) => run.uploadPoints(run.points.slice(index, index + 80))),
    ]);

    expect(await run.getRun()).toEqual({ ...expectedRun, id: run.id });
  });

  test('ignores points from after the finish', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    await run.finishRun(createSegments([0, 100]));

    await run.uploadPoints();

    expect(await run.getRun()).toMatchObject({ movingSeconds: 100, distanceM: 400 });
  });
});

describe('segment lists', () => {
  test.each([
    ['reopens', createSegments([0, 100], [200, null])],
    ['shortens', createSegments([0, 50], [200, 250])],
    ['removes', createSegments([0, null])],
  ])('a stale list never %s a stored segment', async (_verb, staleSegments) => {
    const run = await startRun(runner, STRAIGHT_RUN);
    await run.uploadPoints(run.points, createSegments([0, 100], [200, 280]));
    const expectedRun = await run.getRun();

    await run.uploadPoints(run.points, staleSegments);

    expect(await run.getRun()).toEqual(expectedRun);
  });

  test('a finish with a stale list ends the run at its last point', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    await run.uploadPoints(run.points, createSegments([0, 100], [200, null]));

    const finishedRun = await run.finishRun(createSegments([0, 100]));

    expect(finishedRun).toMatchObject({ movingSeconds: 200, distanceM: 800 });
  });

  test('a pause that is reported after its points gives the same run as one before', async () => {
    const segments = createSegments([0, 100], [200, 300]);
    const earlyRun = await startRun(runner, STRAIGHT_RUN);
    await earlyRun.uploadPoints(earlyRun.points, segments);
    const lateRun = await startRun(runner, STRAIGHT_RUN);
    await lateRun.uploadPoints(lateRun.points, createSegments([0, null]));

    const finishedRun = await lateRun.finishRun(segments);

    expect(finishedRun).toEqual({ ...(await earlyRun.finishRun(segments)), id: lateRun.id });
  });
});

describe('limits', () => {
  const MAX_SECONDS = MAX_RUN_DURATION_MS / 1000;
  const TOO_LONG_REPLY = { status: 422, body: { message: 'A run can last at most 48 hours' } };

  test('accepts a run of exactly 48 hours', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);

    const finishedRun = await run.finishRun(createSegments([0, MAX_SECONDS]));

    expect(finishedRun.movingSeconds).toBe(MAX_SECONDS);
  });

  test('refuses a finish after 48 hours', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    const segments = createSegments([0, MAX_SECONDS + 1]);

    expect(await runner.post(`${run.path}/finish`, { segments })).toMatchObject(TOO_LONG_REPLY);
  });

  test('refuses a point after 48 hours', async () => {
    const run = await startRun(runner, STRAIGHT_RUN);
    const points = [{ ...run.points[0], t: INITIAL_NOW_MS + MAX_RUN_DURATION_MS + 1 }];
    const batch = { segments: createSegments([0, null]), points };

    expect(await runner.post(`${run.path}/points`, batch)).toMatchObject(TOO_LONG_REPLY);
  });

  test('refuses a batch of 1,001 points', async () => {
    const run = await startRun(runner, { ...STRAIGHT_RUN, line: createStraightLine(4000) });
    const batch = { segments: createSegments([0, null]), points: run.points };

    expect(await runner.post(`${run.path}/points`, batch)).toMatchObject({
      status: 400,
      body: { message: 'A batch can have at most 1000 points (points)' },
    });
  });
});
