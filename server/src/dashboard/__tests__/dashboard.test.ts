import { MS_PER_MINUTE, type WeeklySummary } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { beforeEach, describe, expect, test } from 'vitest';

import { createChallenge, joinChallenge } from '../../../test/challenges';
import { createPublishedRace, registerRunner } from '../../../test/races';
import { uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/users';
import { importWorkout } from '../../../test/workouts';

const AUCKLAND = 'Pacific/Auckland';
const LOS_ANGELES = 'America/Los_Angeles';
const THREE_KM_RUN = {
  line: createStraightLine(3000),
  startedAt: INITIAL_NOW_MS - 30 * MS_PER_MINUTE,
};

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });
let runner: TestUser;

beforeEach(async () => {
  runner = await createTestUser(server);
});

async function getWeek(timeZone = 'UTC'): Promise<WeeklySummary> {
  return (await runner.get(`/me/week?timeZone=${timeZone}`)).body;
}

async function createRegisteredRace(name = 'Riverside 3K') {
  const race = await createPublishedRace(organizer, { name });
  await registerRunner(runner, race.id);
  return race;
}

describe('the week', () => {
  test('of a new account is seven empty days that end today', async () => {
    const dates = ['02-28', '03-01', '03-02', '03-03', '03-04', '03-05', '03-06'];

    expect(await getWeek()).toEqual({
      days: dates.map((date) => ({ date: `2027-${date}`, distanceM: 0 })),
      distanceM: 0,
      runCount: 0,
      avgPaceSecPerKm: null,
    });
  });

  test('adds up the runs of one day', async () => {
    await importWorkout(runner, { startedAt: '2027-03-04T07:00:00Z', distanceM: 5000 });
    await importWorkout(runner, { startedAt: '2027-03-04T18:00:00Z', distanceM: 3000 });

    expect((await getWeek()).days).toContainEqual({ date: '2027-03-04', distanceM: 8000 });
  });

  test('begins at midnight six days ago', async () => {
    await importWorkout(runner, { startedAt: '2027-02-27T23:29:00Z', distanceM: 5000 });
    await importWorkout(runner, { startedAt: '2027-02-28T00:00:00Z', distanceM: 3000 });

    expect(await getWeek()).toMatchObject({ distanceM: 3000, runCount: 1 });
  });

  test('includes a race run', async () => {
    const race = await createRegisteredRace();

    const run = await uploadRun(runner, { ...THREE_KM_RUN, raceId: race.id });

    expect(await getWeek()).toMatchObject({ distanceM: run.distanceM, runCount: 1 });
  });

  test('excludes a run that has not ended', async () => {
    await uploadRun(runner, { ...THREE_KM_RUN, isFinished: false });

    expect((await getWeek()).runCount).toBe(0);
  });

  test('counts a phone run and an overlapping watch workout once', async () => {
    const { startedAt } = await uploadRun(runner, THREE_KM_RUN);

    await importWorkout(runner, { startedAt, distanceM: 3100, durationMinutes: 15 });

    expect(await getWeek()).toMatchObject({ distanceM: 3100, runCount: 1 });
  });

  test('is refused for an unknown time zone', async () => {
    const reply = await runner.get('/me/week?timeZone=Mars/Olympus');

    expect(reply.body.message).toBe('Use an IANA time zone, such as Europe/London (timeZone)');
  });
});

describe('the average pace', () => {
  const LONG_RUN = { startedAt: '2027-03-02T07:00:00Z', distanceM: 9000, durationMinutes: 54 };

  test('is weighted by distance: 9 km at 6:00 and 1 km at 4:00 give 5:48', async () => {
    await importWorkout(runner, LONG_RUN);
    await importWorkout(runner, {
      startedAt: '2027-03-03T07:00:00Z',
      distanceM: 1000,
      durationMinutes: 4,
    });

    expect((await getWeek()).avgPaceSecPerKm).toBe(348);
  });

  test('ignores a workout with no distance', async () => {
    await importWorkout(runner, LONG_RUN);
    await importWorkout(runner, { startedAt: '2027-03-03T07:00:00Z', distanceM: 0 });

    expect((await getWeek()).avgPaceSecPerKm).toBe(360);
  });
});

describe('local days', () => {
  test.each([
    [AUCKLAND, '2027-03-06T12:00:00Z', '2027-03-07'],
    [LOS_ANGELES, '2027-03-07T07:00:00Z', '2027-03-06'],
  ])('in %s at %s end with %s', async (timeZone, now, expectedDate) => {
    server.clock.setNowMs(Date.parse(now));

    expect((await getWeek(timeZone)).days.at(-1)?.date).toBe(expectedDate);
  });

  test.each([
    [AUCKLAND, '2027-03-04T06:00:00+13:00'],
    [LOS_ANGELES, '2027-03-04T20:00:00-08:00'],
  ])('in %s put a run at %s on 4 March', async (timeZone, startedAt) => {
    await importWorkout(runner, { startedAt, timeZone, distanceM: 5000 });

    expect((await getWeek(timeZone)).days).toContainEqual({ date: '2027-03-04', distanceM: 5000 });
  });

  test.each([
    ['23 hours', LOS_ANGELES, '2027-03-14T00:00:00-08:00', '2027-03-15T00:00:00-07:00'],
    ['25 hours', AUCKLAND, '2027-04-04T00:00:00+13:00', '2027-04-05T00:00:00+12:00'],
  ])(
    'run from midnight to midnight on a day of %s in %s',
    async (_title, timeZone, ...midnights) => {
      server.clock.setNowMs(Date.parse(midnights[1]) + 30 * MS_PER_MINUTE);
      for (const midnight of midnights) {
        for (const offsetMinutes of [-10, 10]) {
          const startedAt = new Date(
            Date.parse(midnight) + offsetMinutes * MS_PER_MINUTE,
          ).toISOString();
          await importWorkout(runner, { startedAt, timeZone, distanceM: 1000, durationMinutes: 5 });
        }
      }

      const { days } = await getWeek(timeZone);

      expect(days.map(({ distanceM }) => distanceM)).toEqual([0, 0, 0, 0, 1000, 2000, 1000]);
    },
  );
});

describe('Home', () => {
  test('of a new account has no races and no challenges', async () => {
    await createPublishedRace(organizer);
    await createChallenge(organizer);

    const reply = await runner.get('/me/home');

    expect(reply.body).toMatchObject({ upcomingRaces: [], activeChallenges: [] });
  });

  test("has the week in the caller's time zone", async () => {
    await uploadRun(runner, THREE_KM_RUN);
    server.clock.setNowMs(Date.parse('2027-03-06T12:00:00Z'));

    const reply = await runner.get(`/me/home?timeZone=${AUCKLAND}`);

    expect(reply.body.week).toEqual(await getWeek(AUCKLAND));
  });

  test("lists the caller's races that are not closed", async () => {
    await createRegisteredRace('Open race');
    const closedRace = await createRegisteredRace('Closed race');
    await organizer.post(`/races/${closedRace.id}/close`);

    const reply = await runner.get('/me/home');

    expect(reply.body.upcomingRaces).toMatchObject([{ name: 'Open race' }]);
  });

  test('lists the joined challenges that include today, with their progress', async () => {
    await joinChallenge(runner, await createChallenge(organizer, { name: 'Current' }));
    await joinChallenge(runner, await createChallenge(organizer, { from: '2027-03-07' }));
    await importWorkout(runner, { startedAt: '2027-03-02T07:00:00Z', distanceM: 4000 });

    const reply = await runner.get('/me/home');

    expect(reply.body.activeChallenges).toMatchObject([{ name: 'Current', entry: { kmDone: 4 } }]);
  });
});
