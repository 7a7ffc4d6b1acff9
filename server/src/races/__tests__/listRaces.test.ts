import { MS_PER_DAY, MS_PER_HOUR } from '@chipless/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDraftRace, createPublishedRace, registerRunner } from '../../../test/races';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });
const runner = await createTestUser(server);

beforeEach(async () => {
  await server.pool.query('DELETE FROM races');
});

function publishRaceOnDay(dayNumber) {
  const fromMs = INITIAL_NOW_MS + dayNumber * MS_PER_DAY;
  return createPublishedRace(organizer, {
    name: `Day ${dayNumber}`,
    startWindowFrom: new Date(fromMs).toISOString(),
    startWindowTo: new Date(fromMs + MS_PER_HOUR).toISOString(),
  });
}

function getNames(races) {
  return races.map(({ name }) => name);
}

describe('GET /races', () => {
  test('lists open races soonest first, then closed races latest first', async () => {
    await Promise.all([1, 2, 11, 12].map(publishRaceOnDay));
    server.clock.setNowMs(INITIAL_NOW_MS + 10 * MS_PER_DAY);

    const { body } = await runner.get('/races');

    expect(getNames(body.items)).toEqual(['Day 11', 'Day 12', 'Day 2', 'Day 1']);
  });

  test('leaves out drafts', async () => {
    await createDraftRace(organizer);

    expect((await organizer.get('/races')).body).toEqual({ items: [], nextCursor: null });
  });

  test("includes the count and the caller's own registration", async () => {
    const race = await publishRaceOnDay(1);
    await registerRunner(organizer, race.id);
    const registration = await registerRunner(runner, race.id);

    const { body } = await runner.get('/races');

    expect(body.items).toMatchObject([{ registrationCount: 2, registration }]);
  });

  test('lists each race once when one closes between two pages', async () => {
    const races = await Promise.all(Array.from({ length: 21 }, () => publishRaceOnDay(0)));
    const { body: firstPage } = await runner.get('/races');
    server.clock.setNowMs(INITIAL_NOW_MS + 1000);
    await organizer.post(`/races/${firstPage.items[0].id}/close`);

    const { body: secondPage } = await runner.get(`/races?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds).toEqual(races.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  test('refuses a malformed cursor', async () => {
    expect((await runner.get('/races?cursor=1_2_3')).status).toBe(400);
  });
});

test("GET /me/organized-races lists the caller's races, drafts included", async () => {
  await createDraftRace(organizer, { name: 'Draft' });
  await publishRaceOnDay(1);
  await createPublishedRace(await createTestUser(server, { roles: ['organizer'] }));

  const { body } = await organizer.get('/me/organized-races');

  expect(getNames(body.items)).toEqual(['Draft', 'Day 1']);
});

describe('GET /me/registered-races', () => {
  test('lists the races from 31 days ago on, in date order', async () => {
    for (const dayNumber of [40, 1, 2]) {
      await registerRunner(runner, (await publishRaceOnDay(dayNumber)).id);
    }
    await publishRaceOnDay(41);
    server.clock.setNowMs(INITIAL_NOW_MS + 33 * MS_PER_DAY);

    expect(getNames((await runner.get('/me/registered-races')).body)).toEqual(['Day 2', 'Day 40']);
  });

  test('leaves out a race that the runner was withdrawn from', async () => {
    const registration = await registerRunner(runner, (await publishRaceOnDay(1)).id);

    await organizer.post(`/registrations/${registration.id}/withdraw`);

    expect((await runner.get('/me/registered-races')).body).toEqual([]);
  });
});
