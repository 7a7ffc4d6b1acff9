import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { describe, expect, test } from 'vitest';

import { createRaceEntry } from '../../../test/raceEntry';
import { createDraftRace } from '../../../test/races';
import { createSegments, startRun, uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

const FREE_RUN = { line: createStraightLine(400), startedAt: INITIAL_NOW_MS };
const WORKOUT = { ...FREE_RUN, source: 'health_import', sourceId: 'workout-1' } as const;

describe('creating a run', () => {
  test('replies with a recording run', async () => {
    const runner = await createTestUser(server);
    const request = { id: randomUUID(), source: 'gps', startedAt: '2027-03-06T09:00:00.000Z' };

    const reply = await runner.post('/runs', request);

    expect(reply.body).toMatchObject({ ...request, status: 'recording', endedAt: null });
  });

  test('gives every concurrent repetition the same run', async () => {
    const { runner, race } = await createRaceEntry(server);
    const request = {
      id: randomUUID(),
      raceId: race.id,
      source: 'health_import',
      sourceId: 'workout-1',
      startedAt: '2027-03-06T09:00:00Z',
    };

    const replies = await Promise.all([1, 2, 3, 4].map(() => runner.post('/runs', request)));

    expect(replies.map(({ body }) => body.id)).toEqual(Array(4).fill(request.id));
  });

  test("replies 404 for the id of another user's run", async () => {
    const run = await startRun(await createTestUser(server), FREE_RUN);
    const otherRunner = await createTestUser(server);

    const reply = await otherRunner.post('/runs', run.createRequest);

    expect(reply.status).toBe(404);
  });

  test.each([
    ['Pacific/Auckland', '2027-03-07'],
    ['America/Los_Angeles', '2027-03-06'],
  ])('dates a run in %s by its local date', async (timeZone, expectedDate) => {
    const runner = await createTestUser(server);
    const startedAt = Date.parse('2027-03-06T20:00:00Z');

    const { id } = await startRun(runner, { ...FREE_RUN, startedAt, timeZone });

    const { rows } = await server.pool.query('SELECT local_date FROM runs WHERE id = $1', [id]);
    expect(rows).toEqual([{ local_date: expectedDate }]);
  });

  test('accepts a run in a time zone that the server lacks', async () => {
    const runner = await createTestUser(server);

    const run = await uploadRun(runner, { ...FREE_RUN, timeZone: 'GMT+0200' });

    expect(run).toMatchObject({ status: 'finished', distanceM: 400 });
  });

  test.each([-30, 30])("accepts a run that is %i days from the server's clock", async (days) => {
    const runner = await createTestUser(server);
    const startedAt = INITIAL_NOW_MS + days * MS_PER_DAY;

    const run = await uploadRun(runner, { ...FREE_RUN, startedAt });

    expect(run).toMatchObject({ status: 'finished', distanceM: 400 });
  });

  test('accepts a queued run after consent is withdrawn', async () => {
    const runner = await createTestUser(server);
    await runner.patch('/me', { locationConsent: false });

    const run = await uploadRun(runner, FREE_RUN);

    expect(run).toMatchObject({ status: 'finished', distanceM: 400 });
  });
});

describe('a run that cannot count for its race is a free run', () => {
  const EXPECTED_RUN = { raceId: null, status: 'finished', distanceM: 3100, passages: [] };

  test('when the race does not exist', async () => {
    const { runner, runOptions } = await createRaceEntry(server);

    const run = await uploadRun(runner, { ...runOptions, raceId: randomUUID() });

    expect(run).toMatchObject(EXPECTED_RUN);
  });

  test('when the race is a draft', async () => {
    const { organizer, runOptions } = await createRaceEntry(server);
    const draft = await createDraftRace(organizer);

    const run = await uploadRun(organizer, { ...runOptions, raceId: draft.id });

    expect(run).toMatchObject(EXPECTED_RUN);
  });

  test('when the runner is not registered', async () => {
    const { runOptions } = await createRaceEntry(server);

    const run = await uploadRun(await createTestUser(server), runOptions);

    expect(run).toMatchObject(EXPECTED_RUN);
  });

  test('when the runner was withdrawn before the start', async () => {
    const { organizer, runner, registration, runOptions } = await createRaceEntry(server);
    await organizer.post(`/registrations/${registration.id}/withdraw`);

    expect(await uploadRun(runner, runOptions)).toMatchObject(EXPECTED_RUN);
  });

  test('when the runner is withdrawn on the course', async () => {
    const { organizer, registration, startAttempt } = await createRaceEntry(server);
    const run = await startAttempt();
    await run.uploadPoints(run.points.slice(0, 300));
    await organizer.post(`/registrations/${registration.id}/withdraw`);
    await run.uploadPoints(run.points.slice(300));

    expect(await run.finishRun()).toMatchObject(EXPECTED_RUN);
  });
});

describe('an imported workout', () => {
  test('takes its distance from distanceM when it has no route', async () => {
    const run = await startRun(await createTestUser(server), { ...WORKOUT, distanceM: 5000.4 });

    const finishedRun = await run.finishRun(createSegments([0, 1500]));

    expect(finishedRun).toMatchObject({ distanceM: 5000, avgPaceSecPerKm: 300, route: [] });
  });

  test('takes its distance from its route when it has one', async () => {
    const run = await uploadRun(await createTestUser(server), { ...WORKOUT, distanceM: 5000 });

    expect(run.distanceM).toBe(400);
  });

  test('is the only kind of run whose distanceM counts', async () => {
    const run = await startRun(await createTestUser(server), { ...FREE_RUN, distanceM: 5000 });

    expect((await run.finishRun()).distanceM).toBe(0);
  });

  test('is no attempt at its race when it has no route', async () => {
    const { startAttempt, getRankingEntry } = await createRaceEntry(server);
    const run = await startAttempt({ ...WORKOUT, distanceM: 3000 });

    const finishedRun = await run.finishRun();

    expect(finishedRun).toMatchObject({ status: 'finished', raceId: null, eligibleRaces: [] });
    expect(await getRankingEntry()).toMatchObject({ status: 'registered' });
  });

  test('is refused under a second id', async () => {
    const runner = await createTestUser(server);
    const { createRequest } = await startRun(runner, WORKOUT);

    const reply = await runner.post('/runs', { ...createRequest, id: randomUUID() });

    expect(reply).toMatchObject({ status: 409, body: { code: 'duplicate_workout' } });
  });

  test('can be imported again once its run is deleted', async () => {
    const runner = await createTestUser(server);
    await runner.delete((await startRun(runner, WORKOUT)).path);

    expect((await uploadRun(runner, WORKOUT)).status).toBe('finished');
  });

  test("is listed among its runner's source ids for 31 days", async () => {
    const runner = await createTestUser(server);
    const oldestListedMs = INITIAL_NOW_MS - 31 * MS_PER_DAY;
    await startRun(runner, { ...WORKOUT, sourceId: 'recent', startedAt: oldestListedMs });
    await startRun(runner, {
      ...WORKOUT,
      sourceId: 'old',
      startedAt: oldestListedMs - MS_PER_HOUR,
    });
    await startRun(runner, FREE_RUN);
    await startRun(await createTestUser(server), WORKOUT);

    const reply = await runner.get('/me/imported-source-ids');

    expect(reply.body).toEqual(['recent']);
  });
});
