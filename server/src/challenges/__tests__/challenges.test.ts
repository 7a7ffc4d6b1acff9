import { randomUUID } from 'node:crypto';

import { type Challenge, MS_PER_MINUTE } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { beforeEach, describe, expect, test } from 'vitest';

import { CHALLENGE_REQUEST, createChallenge, joinChallenge } from '../../../test/challenges';
import { countConcurrentStatuses } from '../../../test/httpClient';
import { createPublishedRace, registerRunner } from '../../../test/races';
import { uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/users';
import { importWorkout } from '../../../test/workouts';

const THREE_KM_RUN = {
  line: createStraightLine(3000),
  startedAt: INITIAL_NOW_MS - 30 * MS_PER_MINUTE,
};

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });
let runner: TestUser;

beforeEach(async () => {
  await server.pool.query('DELETE FROM challenges');
  runner = await createTestUser(server);
});

async function listChallenges(timeZone = 'UTC'): Promise<Challenge[]> {
  return (await runner.get(`/challenges?timeZone=${timeZone}`)).body;
}

describe('creating a challenge', () => {
  test('returns it with no entry', async () => {
    const reply = await organizer.post('/challenges', CHALLENGE_REQUEST);

    expect(reply).toMatchObject({ status: 201, body: { ...CHALLENGE_REQUEST, entry: null } });
  });

  test('adds no second challenge when the request is repeated', async () => {
    await organizer.post('/challenges', CHALLENGE_REQUEST);
    await organizer.post('/challenges', CHALLENGE_REQUEST);

    expect(await listChallenges()).toHaveLength(1);
  });

  test.each([
    [{ targetKm: 0 }, 'Enter a target from 0.1 to 10000 km (targetKm)'],
    [{ from: '2027-04-01' }, 'The last day is before the first day (to)'],
    [{ to: '2027-03-04' }, 'The last day is in the past'],
  ])('refuses %j', async (overrides, message) => {
    const reply = await organizer.post('/challenges', { ...CHALLENGE_REQUEST, ...overrides });

    expect(reply).toMatchObject({ status: 400, body: { message } });
  });
});

describe('the list', () => {
  test('has current challenges, then upcoming ones, then ended ones', async () => {
    await joinChallenge(
      runner,
      await createChallenge(organizer, { name: 'Ended', to: '2027-03-07' }),
    );
    await createChallenge(organizer, { name: 'Upcoming', from: '2027-03-20', to: '2027-03-21' });
    await createChallenge(organizer, { name: 'Current' });
    server.clock.setNowMs(Date.parse('2027-03-10T09:00:00Z'));

    const names = (await listChallenges()).map(({ name }) => name);

    expect(names).toEqual(['Current', 'Upcoming', 'Ended']);
  });

  test("drops a challenge that the caller has not joined when the caller's day ends", async () => {
    await createChallenge(organizer);
    server.clock.setNowMs(Date.parse('2027-04-01T03:00:00Z'));

    expect(await listChallenges('America/Los_Angeles')).toHaveLength(1);
    expect(await listChallenges('Pacific/Auckland')).toHaveLength(0);
  });

  test.each([
    ['keeps a joined challenge for 31 days', '2027-05-01T09:00:00Z', 1],
    ['drops a joined challenge after 31 days', '2027-05-02T09:00:00Z', 0],
  ])('%s', async (_title, now, expectedCount) => {
    await joinChallenge(runner, await createChallenge(organizer));
    server.clock.setNowMs(Date.parse(now));

    expect(await listChallenges()).toHaveLength(expectedCount);
  });

  test('has no entry for a challenge that only another user joined', async () => {
    await joinChallenge(organizer, await createChallenge(organizer));

    expect(await listChallenges()).toMatchObject([{ entry: null }]);
  });
});

describe('joining', () => {
  test('counts the earlier runs inside the dates', async () => {
    await importWorkout(runner, { startedAt: '2027-03-02T07:00:00Z', distanceM: 4200 });

    const challenge = await joinChallenge(runner, await createChallenge(organizer));

    expect(challenge.entry).toEqual({ kmDone: 4.2, completedAt: null });
  });

  test('succeeds for both taps of a double tap', async () => {
    const { id } = await createChallenge(organizer);

    const counts = await countConcurrentStatuses(2, () => runner.post(`/challenges/${id}/join`));

    expect(counts).toEqual({ 200: 2 });
  });

  test.each([
    ['succeeds late on the last day in Los Angeles', '2027-03-31T23:59:00-07:00', 200],
    ['is refused once the challenge has ended', '2027-04-02T00:00:00Z', 409],
  ])('%s', async (_title, now, expectedStatus) => {
    const { id } = await createChallenge(organizer);
    server.clock.setNowMs(Date.parse(now));

    expect((await runner.post(`/challenges/${id}/join`)).status).toBe(expectedStatus);
  });

  test('is a 404 for an unknown challenge', async () => {
    expect((await runner.post(`/challenges/${randomUUID()}/join`)).status).toBe(404);
  });
});

describe('progress', () => {
  beforeEach(async () => {
    await joinChallenge(runner, await createChallenge(organizer));
  });

  async function getEntry() {
    return (await listChallenges())[0]!.entry!;
  }

  async function createRegisteredRace() {
    const race = await createPublishedRace(organizer);
    await registerRunner(runner, race.id);
    return race;
  }

  test('adds up free runs and imported workouts', async () => {
    await uploadRun(runner, THREE_KM_RUN);
    await importWorkout(runner, { startedAt: '2027-03-02T07:00:00Z', distanceM: 4000 });

    expect((await getEntry()).kmDone).toBeCloseTo(7, 1);
  });

  test('excludes a run that has not ended', async () => {
    await uploadRun(runner, { ...THREE_KM_RUN, isFinished: false });

    expect((await getEntry()).kmDone).toBe(0);
  });

  test("excludes another user's run", async () => {
    await uploadRun(await createTestUser(server), THREE_KM_RUN);

    expect((await getEntry()).kmDone).toBe(0);
  });

  test('excludes a race run recorded by the phone', async () => {
    const race = await createRegisteredRace();

    await uploadRun(runner, { ...THREE_KM_RUN, raceId: race.id });

    expect((await getEntry()).kmDone).toBe(0);
  });

  test('includes an imported workout that was submitted to a race', async () => {
    const race = await createRegisteredRace();
    const workout = { raceId: race.id, source: 'health_import', sourceId: 'watch-1' } as const;

    const run = await uploadRun(runner, { ...THREE_KM_RUN, ...workout });

    expect(run.status).toBe('submitted');
    expect((await getEntry()).kmDone).toBeCloseTo(3, 1);
  });

  test('counts a phone run and an overlapping watch workout once', async () => {
    const { startedAt } = await uploadRun(runner, THREE_KM_RUN);

    await importWorkout(runner, { startedAt, distanceM: 3100, durationMinutes: 15 });

    expect((await getEntry()).kmDone).toBe(3.1);
  });

  test.each([
    ['includes the first morning in Auckland', '2027-03-01T06:00:00+13:00', 'Pacific/Auckland', 5],
    ['excludes the eve in Los Angeles', '2027-02-28T20:00:00-08:00', 'America/Los_Angeles', 0],
  ])('%s', async (_title, startedAt, timeZone, expectedKm) => {
    await importWorkout(runner, { startedAt, timeZone, distanceM: 5000 });

    expect((await getEntry()).kmDone).toBe(expectedKm);
  });

  test("follows each challenge's own dates", async () => {
    await joinChallenge(
      runner,
      await createChallenge(organizer, { name: 'Winter', from: '2027-01-01' }),
    );
    await importWorkout(runner, { startedAt: '2027-02-20T07:00:00Z', distanceM: 5000 });
    await importWorkout(runner, { startedAt: '2027-03-02T07:00:00Z', distanceM: 4000 });

    expect(await listChallenges()).toMatchObject([
      { name: 'March 10K', entry: { kmDone: 4 } },
      { name: 'Winter', entry: { kmDone: 9 } },
    ]);
  });

  test('is complete at the end of the run that reaches the target', async () => {
    await importWorkout(runner, { startedAt: '2027-03-02T07:00:00Z', distanceM: 6000 });
    await importWorkout(runner, { startedAt: '2027-03-03T07:00:00Z', distanceM: 4000 });

    expect(await getEntry()).toEqual({ kmDone: 10, completedAt: '2027-03-03T07:30:00.000Z' });
  });

  test('falls when a run is deleted', async () => {
    await importWorkout(runner, { startedAt: '2027-03-02T07:00:00Z', distanceM: 6000 });
    const run = await importWorkout(runner, { startedAt: '2027-03-03T07:00:00Z', distanceM: 4000 });

    await runner.delete(`/runs/${run.id}`);

    expect(await getEntry()).toEqual({ kmDone: 6, completedAt: null });
  });
});
