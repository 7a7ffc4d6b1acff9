import type { CreateRaceRequest } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';

import { createPublishedRace, registerRunner } from './races';
import { type RunOptions, startRun } from './runs';
import { INITIAL_NOW_MS, type TestServer } from './testServer';
import { createTestUser } from './users';

/**
 * A new runner who is registered for a new 3 km race. With `runOptions`, the runner passes the
 * checkpoints after 243 s and 493 s and finishes after 750 s.
 */
export async function createRaceEntry(server: TestServer, overrides?: Partial<CreateRaceRequest>) {
  const organizer = await createTestUser(server, { roles: ['organizer'] });
  const runner = await createTestUser(server);
  const race = await createPublishedRace(organizer, overrides);
  const registration = await registerRunner(runner, race.id);
  // Just over 4 m/s, so that no passage falls on a whole second, where rounding could go either way.
  const runOptions = {
    raceId: race.id,
    line: createStraightLine(3100),
    startedAt: INITIAL_NOW_MS,
    speedMps: 4.001,
  };

  return {
    organizer,
    runner,
    race,
    registration,
    runOptions,
    startAttempt: (options?: Partial<RunOptions>) =>
      startRun(runner, { ...runOptions, ...options }),
    getRankingEntry: async () =>
      (await server.anonymous.get(`/races/${race.publicSlug}/ranking`)).body.entries[0],
  };
}
