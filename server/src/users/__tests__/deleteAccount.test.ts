import { MS_PER_DAY, MS_PER_MINUTE, type Race } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { describe, expect, test, vi } from 'vitest';

import { createChallenge, joinChallenge } from '../../../test/challenges';
import { findTablesContaining } from '../../../test/findTablesContaining';
import { countConcurrentStatuses, getSuccessBody } from '../../../test/httpClient';
import { createDraftRace, createPublishedRace, registerRunner } from '../../../test/races';
import { uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { requestCode } from '../../../test/signIn';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/users';
import { runTransaction } from '../../db/runTransaction';

const LOCK_WAIT_TIMEOUT_MS = 10_000;
const UPCOMING_WINDOW = {
  startWindowFrom: new Date(INITIAL_NOW_MS + MS_PER_DAY).toISOString(),
  startWindowTo: new Date(INITIAL_NOW_MS + 2 * MS_PER_DAY).toISOString(),
};

const server = await setUpTestServer();

function createOrganizer() {
  return createTestUser(server, { roles: ['organizer'] });
}

function uploadRaceRun(runner: TestUser, race: Race, distanceM = race.distanceM) {
  return uploadRun(runner, {
    raceId: race.id,
    line: createStraightLine(distanceM),
    startedAt: INITIAL_NOW_MS - 30 * MS_PER_MINUTE,
    isFinished: distanceM === race.distanceM,
  });
}

async function createRaceWithFinisher() {
  const organizer = await createOrganizer();
  const race = await createPublishedRace(organizer);
  const runner = await createTestUser(server);
  const registration = await registerRunner(runner, race.id);
  const run = await uploadRaceRun(runner, race);
  const disqualifyRunner = (reason: string) =>
    organizer
      .put(`/registrations/${registration.id}/disqualification`, { reason })
      .then(getSuccessBody);
  return { organizer, race, runner, run, disqualifyRunner };
}

async function getRankingEntries(race: Race) {
  return (await server.anonymous.get(`/races/${race.publicSlug}/ranking`)).body.entries;
}

function waitForBlockedQuery() {
  return vi.waitUntil(async () => {
    const { rowCount } = await server.pool.query(
      "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount === 1;
  }, LOCK_WAIT_TIMEOUT_MS);
}

describe("deleting a runner's account", () => {
  test('leaves no id, e-mail address, name or birth date in any table', async () => {
    const { organizer, runner, run, disqualifyRunner } = await createRaceWithFinisher();
    const profile = { displayName: 'Zoë Quennell', birthDate: '1987-11-23', roles: ['organizer'] };
    await runner.patch('/me', profile);
    await createPublishedRace(runner);
    await disqualifyRunner('Zoë Quennell cut the corner');
    await joinChallenge(runner, await createChallenge(organizer));
    await requestCode(server, runner.email);
    const personalValues = [
      runner.id,
      run.id,
      runner.email,
      profile.displayName,
      profile.birthDate,
    ];
    const findTablesByValue = () =>
      Promise.all(personalValues.map((value) => findTablesContaining(server.pool, value)));
    expect(await findTablesByValue()).not.toContainEqual([]);

    await runner.delete('/me');

    expect((await findTablesByValue()).flat()).toEqual([]);
  });

  test('changes only the name of a result', async () => {
    const { race, runner } = await createRaceWithFinisher();
    const [initialEntry] = await getRankingEntries(race);

    await runner.delete('/me');

    expect(await getRankingEntries(race)).toEqual([{ ...initialEntry, name: 'Deleted athlete' }]);
  });

  test('keeps a disqualification', async () => {
    const { race, runner, disqualifyRunner } = await createRaceWithFinisher();
    await disqualifyRunner('Rode a bicycle');

    await runner.delete('/me');

    expect(await getRankingEntries(race)).toMatchObject([
      { name: 'Deleted athlete', status: 'dq' },
    ]);
  });

  test('makes a runner who is still on the course DNF', async () => {
    const race = await createPublishedRace(await createOrganizer());
    const runner = await createTestUser(server);
    await registerRunner(runner, race.id);
    await uploadRaceRun(runner, race, 1500);

    await runner.delete('/me');

    expect(await getRankingEntries(race)).toMatchObject([{ status: 'dnf', position: null }]);
  });

  test('frees the slot of a registration without a result', async () => {
    const race = await createPublishedRace(await createOrganizer(), { capacity: 1 });
    const runner = await createTestUser(server);
    await registerRunner(runner, race.id);

    await runner.delete('/me');
    await registerRunner(await createTestUser(server, { displayName: 'Grace' }), race.id);

    expect(await getRankingEntries(race)).toMatchObject([{ name: 'Grace' }]);
  });

  test("leaves another runner's open attempt alone", async () => {
    const { race, runner } = await createRaceWithFinisher();
    const otherRunner = await createTestUser(server, { displayName: 'Grace' });
    await registerRunner(otherRunner, race.id);
    await uploadRaceRun(otherRunner, race, 1500);

    await runner.delete('/me');

    expect((await getRankingEntries(race))[1]).toMatchObject({ name: 'Grace', status: 'started' });
  });

  test('invalidates a code that was requested earlier', async () => {
    const runner = await createTestUser(server);
    const code = await requestCode(server, runner.email);

    await runner.delete('/me');

    const reply = await server.anonymous.post('/auth/verify', { email: runner.email, code });
    expect(reply.status).toBe(401);
  });
});

describe("deleting an organizer's account", () => {
  test.each([
    ['a draft', (organizer: TestUser) => createDraftRace(organizer)],
    ['an upcoming race', (organizer: TestUser) => createPublishedRace(organizer, UPCOMING_WINDOW)],
  ])('removes %s', async (_title, createRace) => {
    const organizer = await createOrganizer();
    const race = await createRace(organizer);

    await organizer.delete('/me');

    expect(await findTablesContaining(server.pool, race.id)).toEqual([]);
  });

  test('keeps the results of a race that has started', async () => {
    const { organizer, race } = await createRaceWithFinisher();

    await organizer.delete('/me');

    expect(await getRankingEntries(race)).toMatchObject([{ name: 'Ada Runner', position: 1 }]);
  });

  test("turns a runner's early start in a removed race into a free run", async () => {
    const organizer = await createOrganizer();
    const race = await createPublishedRace(organizer, UPCOMING_WINDOW);
    const runner = await createTestUser(server);
    await registerRunner(runner, race.id);
    const run = await uploadRaceRun(runner, race);

    await organizer.delete('/me');

    const reply = await runner.get(`/runs/${run.id}`);
    expect(reply.body).toMatchObject({ raceId: null, status: 'finished', rejectionReasons: [] });
  });

  test("succeeds at once for organizers who are registered for each other's races", async () => {
    const organizers = await Promise.all([createOrganizer(), createOrganizer(), createOrganizer()]);
    for (const organizer of organizers) {
      const race = await createPublishedRace(organizer, UPCOMING_WINDOW);
      await Promise.all(organizers.map((runner) => registerRunner(runner, race.id)));
    }

    const counts = await countConcurrentStatuses(3, (index) => organizers[index]!.delete('/me'));

    expect(counts).toEqual({ 204: 3 });
  });

  test('does not deadlock with a transaction that updates their race twice', async () => {
    const organizer = await createOrganizer();
    const { id } = await createDraftRace(organizer);

    const { deletion } = await runTransaction(server.pool, async (client) => {
      await client.query('UPDATE races SET capacity = 1 WHERE id = $1', [id]);
      const deletion = organizer.delete('/me');
      await waitForBlockedQuery();
      await client.query('UPDATE races SET capacity = 2 WHERE id = $1', [id]);
      return { deletion };
    });

    expect((await deletion).status).toBe(204);
  });
});
