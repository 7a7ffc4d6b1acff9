import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@chipless/core';
import { createDetourLine } from '@chipless/core/test/geometry';
import { describe, expect, test } from 'vitest';

import { createRaceEntry } from '../../../test/raceEntry';
import { createSegments, uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';

const server = await setUpTestServer();

const FINISHED_ENTRY = { status: 'finished', position: 1, elapsedSeconds: 750 };
const MISSED_CHECKPOINT = { line: createDetourLine(3100, 1000, 100) };
const FASTER_RETRY = { startedAt: INITIAL_NOW_MS + 20 * MS_PER_MINUTE, speedMps: 5.001 };

describe('an attempt on the course', () => {
  test('is started as soon as its run is created', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);

    await startAttempt();

    expect(await getRankingEntry()).toMatchObject({ status: 'started', position: null });
  });

  test('is ranked at its last passage', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt();

    await run.uploadPoints(run.points.slice(0, 300));

    expect(await getRankingEntry()).toMatchObject({ lastCheckpointOrder: 1, elapsedSeconds: 243 });
  });

  test('has its passages, timed without its pauses', async () => {
    const run = await (await createRaceEntry(server)).startAttempt();

    await run.uploadPoints(run.points.slice(0, 300), createSegments([0, 100], [110, null]));

    expect((await run.getRun()).passages).toEqual([
      { order: 0, passedAt: '2027-03-06T09:00:00.000Z', elapsedSeconds: 0 },
      { order: 1, passedAt: expect.stringMatching(/T09:04:02\.\d{3}Z$/), elapsedSeconds: 233 },
    ]);
  });

  test('makes its result at the finish passage, before Finish', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);

    await uploadRun(runner, { ...runOptions, isFinished: false });

    expect(await getRankingEntry()).toMatchObject(FINISHED_ENTRY);
  });

  test('holds no position when it started outside the window', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt({ startedAt: INITIAL_NOW_MS - MS_PER_HOUR - 1 });

    await run.uploadPoints(run.points.slice(0, 300));

    expect(await getRankingEntry()).toMatchObject({ position: null, lastCheckpointOrder: null });
  });

  test('loses its position once the runner has moved too far during a pause', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt();
    await run.uploadPoints(run.points.slice(0, 300));

    await run.uploadPoints(run.points.slice(300, 400), createSegments([0, 300], [350, null]));

    expect(await getRankingEntry()).toMatchObject({ status: 'dnf', position: null });
  });

  test('is DNF once its run is deleted', async () => {
    const { runner, startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt();

    await runner.delete(run.path);

    expect(await getRankingEntry()).toMatchObject({ status: 'dnf' });
  });
});

describe('a finished attempt', () => {
  test('is submitted with its result and its splits by checkpoint', async () => {
    const { runner, race, runOptions } = await createRaceEntry(server);

    expect(await uploadRun(runner, runOptions)).toMatchObject({
      status: 'submitted',
      raceName: race.name,
      raceSlug: race.publicSlug,
      finishOrder: 3,
      result: { elapsedSeconds: 750, paceSecPerKm: 250, pausedSeconds: 0 },
      splits: [{ seconds: 243 }, { seconds: 250 }, { seconds: 257 }],
    });
  });

  test('shows its paused time in the ranking', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt();

    await run.uploadPoints(run.points, createSegments([0, 100], [110, null]));

    expect(await getRankingEntry()).toMatchObject({ elapsedSeconds: 740, pausedSeconds: 10 });
  });

  test('is rejected when it started outside the window', async () => {
    const { runner, runOptions } = await createRaceEntry(server);
    const startedAt = INITIAL_NOW_MS + MS_PER_HOUR + 1;

    const run = await uploadRun(runner, { ...runOptions, startedAt });

    expect(run).toMatchObject({ status: 'rejected', rejectionReasons: ['outside_start_window'] });
  });

  test('is DNF when it is rejected', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);

    await uploadRun(runner, { ...runOptions, ...MISSED_CHECKPOINT });

    expect(await getRankingEntry()).toMatchObject({ status: 'dnf', lastCheckpointOrder: 0 });
  });

  test('counts when it started before its runner registered', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);

    await uploadRun(runner, { ...runOptions, startedAt: INITIAL_NOW_MS - 30 * MS_PER_MINUTE });

    expect(await getRankingEntry()).toMatchObject(FINISHED_ENTRY);
  });

  test('counts when it arrives after the race has closed', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);
    server.clock.setNowMs(INITIAL_NOW_MS + 3 * MS_PER_DAY);

    await uploadRun(runner, runOptions);

    expect(await getRankingEntry()).toMatchObject(FINISHED_ENTRY);
  });

  test('counts when its last batch arrives after Finish', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt();
    await run.uploadPoints(run.points.slice(0, 600));
    await run.finishRun();

    await run.uploadPoints(run.points.slice(600));

    expect(await run.getRun()).toMatchObject({ status: 'submitted', missingCheckpointOrders: [] });
    expect(await getRankingEntry()).toMatchObject(FINISHED_ENTRY);
  });

  test('loses a passage when a late batch shows a detour around it', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt(MISSED_CHECKPOINT);
    await run.uploadPoints([...run.points.slice(0, 200), ...run.points.slice(350)]);

    await run.uploadPoints(run.points.slice(200, 350));

    expect((await run.getRun()).passages.map(({ order }) => order)).toEqual([0, 2, 3]);
    expect(await getRankingEntry()).toMatchObject({ lastCheckpointOrder: 0 });
  });

  test('keeps its result when the fix clock is ahead of the tap on Finish', async () => {
    const run = await (await createRaceEntry(server)).startAttempt();
    await run.uploadPoints();

    const finishedRun = await run.finishRun(createSegments([0, 720]));

    expect(finishedRun).toMatchObject({ status: 'submitted', result: { elapsedSeconds: 750 } });
  });

  test('leaves its time and splits in the ranking when its run is deleted', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);
    const run = await uploadRun(runner, runOptions);

    await runner.delete(`/runs/${run.id}`);

    expect(await getRankingEntry()).toMatchObject({ ...FINISHED_ENTRY, splits: run.splits });
  });

  test('does not clear a disqualification', async () => {
    const entry = await createRaceEntry(server);
    const path = `/registrations/${entry.registration.id}/disqualification`;
    await entry.organizer.put(path, { reason: 'Rode a bicycle' });

    await uploadRun(entry.runner, entry.runOptions);

    expect(await entry.getRankingEntry()).toMatchObject({ status: 'dq', position: null });
  });
});

describe('a second attempt', () => {
  test('replaces a rejected one', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);
    await uploadRun(runner, { ...runOptions, ...MISSED_CHECKPOINT });

    await uploadRun(runner, { ...runOptions, ...FASTER_RETRY });

    expect(await getRankingEntry()).toMatchObject({ status: 'finished', elapsedSeconds: 600 });
  });

  test('keeps its position when the abandoned first one uploads late', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const firstRun = await startAttempt();
    const secondRun = await startAttempt(FASTER_RETRY);
    await secondRun.uploadPoints(secondRun.points.slice(0, 300));

    await firstRun.uploadPoints(firstRun.points.slice(0, 600));
    await firstRun.finishRun();

    expect(await getRankingEntry()).toMatchObject({ status: 'started', elapsedSeconds: 194 });
  });

  test('is a free run when the first valid result exists, even without its run', async () => {
    const { runner, runOptions, getRankingEntry } = await createRaceEntry(server);
    await runner.delete(`/runs/${(await uploadRun(runner, runOptions)).id}`);

    const secondRun = await uploadRun(runner, { ...runOptions, ...FASTER_RETRY });

    expect(secondRun).toMatchObject({ status: 'finished', raceId: null });
    expect(await getRankingEntry()).toMatchObject(FINISHED_ENTRY);
  });

  test('does not replace a result that the first one made meanwhile', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const firstRun = await startAttempt();
    const secondRun = await startAttempt(FASTER_RETRY);
    await firstRun.uploadPoints();

    await secondRun.uploadPoints();

    expect(await getRankingEntry()).toMatchObject(FINISHED_ENTRY);
  });
});
