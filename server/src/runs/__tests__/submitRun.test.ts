import { MS_PER_HOUR } from '@chipless/core';
import { createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { describe, expect, test } from 'vitest';

import { createRaceEntry } from '../../../test/raceEntry';
import { createDraftRace, createPublishedRace, registerRunner } from '../../../test/races';
import { type RunOptions, uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';

const server = await setUpTestServer();

/** A free run along the course of a race that its runner is registered for. */
async function uploadFreeRun(options?: Partial<RunOptions & { isFinished: boolean }>) {
  const entry = await createRaceEntry(server);
  const run = await uploadRun(entry.runner, { ...entry.runOptions, raceId: null, ...options });
  const submitRun = (raceId = entry.race.id, runId = run.id) =>
    entry.runner.post(`/runs/${runId}/submit`, { raceId });
  return { ...entry, run, submitRun };
}

describe('eligible races', () => {
  test('lists a registered race whose window the run began in', async () => {
    const { run, race } = await uploadFreeRun();

    expect(run.eligibleRaces).toEqual([{ id: race.id, name: race.name }]);
  });

  test('lists none for a run that began outside the window', async () => {
    const { run } = await uploadFreeRun({ startedAt: INITIAL_NOW_MS + 2 * MS_PER_HOUR });

    expect(run.eligibleRaces).toEqual([]);
  });

  test('lists none once the runner has a result', async () => {
    const { runner, run, runOptions } = await uploadFreeRun();
    await uploadRun(runner, runOptions);

    expect((await runner.get(`/runs/${run.id}`)).body.eligibleRaces).toEqual([]);
  });
});

describe('submitting', () => {
  test.each(['gps', 'health_import'] as const)('makes the result of a %s run', async (source) => {
    const { submitRun, getRankingEntry } = await uploadFreeRun({ source });

    const reply = await submitRun();

    expect(reply.body).toMatchObject({ status: 'submitted', result: { elapsedSeconds: 750 } });
    expect(await getRankingEntry()).toMatchObject({ status: 'finished', elapsedSeconds: 750 });
  });

  test('gives every concurrent repetition the same reply', async () => {
    const { submitRun } = await uploadFreeRun();

    const replies = await Promise.all([submitRun(), submitRun(), submitRun()]);

    expect(replies.map(({ body }) => body.status)).toEqual(Array(3).fill('submitted'));
  });

  test('accepts only one of two valid runs that arrive at once', async () => {
    const { runner, race, runOptions, submitRun } = await uploadFreeRun();
    const otherRun = await uploadRun(runner, { ...runOptions, raceId: null });

    const replies = await Promise.all([submitRun(), submitRun(race.id, otherRun.id)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('moves a run from the race that rejected it to another', async () => {
    const { organizer, runner, race, submitRun } = await uploadFreeRun();
    const gpx = createGpx(createStraightLine(5000));
    const longerRace = await createPublishedRace(organizer, { gpx });
    await registerRunner(runner, longerRace.id);
    await submitRun(longerRace.id);

    const reply = await submitRun(race.id);

    expect(reply.body).toMatchObject({ status: 'submitted', raceId: race.id });
    expect(reply.body.passages).toHaveLength(4);
  });
});

describe('a submit is refused', () => {
  test('for a run that is still recording', async () => {
    const { submitRun } = await uploadFreeRun({ isFinished: false });

    expect(await submitRun()).toMatchObject({ status: 409, body: { code: 'run_not_finished' } });
  });

  test('for a draft race', async () => {
    const { organizer, submitRun } = await uploadFreeRun();
    const draft = await createDraftRace(organizer);

    expect((await submitRun(draft.id)).status).toBe(404);
  });

  test('for a race that the runner is not registered for', async () => {
    const { organizer, submitRun } = await uploadFreeRun();
    const otherRace = await createPublishedRace(organizer);

    expect((await submitRun(otherRace.id)).body.code).toBe('not_registered');
  });

  test('for a withdrawn runner', async () => {
    const { organizer, registration, submitRun } = await uploadFreeRun();
    await organizer.post(`/registrations/${registration.id}/withdraw`);

    expect((await submitRun()).body.code).toBe('withdrawn');
  });

  test('for a runner who has a result', async () => {
    const { runner, runOptions, submitRun } = await uploadFreeRun();
    await uploadRun(runner, runOptions);

    expect((await submitRun()).body.code).toBe('result_exists');
  });

  test('for a run that counts for another race', async () => {
    const { organizer, runner, submitRun } = await uploadFreeRun();
    const otherRace = await createPublishedRace(organizer);
    await registerRunner(runner, otherRace.id);
    await submitRun();

    expect((await submitRun(otherRace.id)).body.code).toBe('already_submitted');
  });

  test('for a run whose track is deleted', async () => {
    const { runner, submitRun } = await uploadFreeRun();
    await runner.delete('/me/tracks');

    expect(await submitRun()).toMatchObject({ status: 422, body: { code: 'track_deleted' } });
  });

  test('for an import without a route', async () => {
    const { runner, race, startAttempt } = await createRaceEntry(server);
    const run = await startAttempt({ raceId: null, source: 'health_import', distanceM: 3000 });
    await run.finishRun();

    expect(await runner.post(`${run.path}/submit`, { raceId: race.id })).toMatchObject({
      status: 422,
      body: { message: 'This run has no route, so it can count only toward challenges' },
    });
  });
});
