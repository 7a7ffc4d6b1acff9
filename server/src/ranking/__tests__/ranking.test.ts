import { type Race, RACE_CLOSING_DELAY_MS } from '@chipless/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { createPublishedRace, registerRunner, startRacer } from '../../../test/races';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });
let race: Race;

beforeEach(async () => {
  race = await createPublishedRace(organizer);
});

async function getEntries() {
  return (await server.anonymous.get(`/races/${race.publicSlug}/ranking`)).body.entries;
}

test("shows a finisher's time, pace and splits", async () => {
  const ada = await startRacer(server, race, 'Ada', 3.5);

  await ada.runPast(3000);

  expect(await getEntries()).toEqual([
    {
      position: 1,
      bib: 1,
      name: 'Ada',
      categoryLabel: 'Open',
      status: 'finished',
      lastCheckpointOrder: 3,
      elapsedSeconds: 858,
      paceSecPerKm: 286,
      pausedSeconds: 0,
      // A checkpoint is timed at the edge of its 30 m radius, and the finish at its line.
      splits: [
        { order: 1, distanceM: 970, seconds: 278, paceSecPerKm: 287 },
        { order: 2, distanceM: 1000, seconds: 285, paceSecPerKm: 285 },
        { order: 3, distanceM: 1030, seconds: 295, paceSecPerKm: 286 },
      ],
    },
  ]);
});

test('moves the others up when the leader is disqualified', async () => {
  const ada = await startRacer(server, race, 'Ada');
  const bo = await startRacer(server, race, 'Bo');
  await ada.runPast(2000);
  await bo.runPast(1000);

  await organizer.put(`/registrations/${ada.registration.id}/disqualification`, {
    reason: 'Took a bus',
  });

  expect(await getEntries()).toMatchObject([
    { name: 'Bo', position: 1 },
    { name: 'Ada', position: null, status: 'dq' },
  ]);
});

test('shows a runner who is on the course as DNF once the race closes', async () => {
  await (await startRacer(server, race, 'Ada')).runPast(1000);

  server.clock.setNowMs(Date.parse(race.startWindowTo) + RACE_CLOSING_DELAY_MS);

  expect(await getEntries()).toMatchObject([
    { status: 'dnf', position: null, lastCheckpointOrder: 1 },
  ]);
});

test('shows the result of a deleted account as "Deleted athlete"', async () => {
  const ada = await startRacer(server, race, 'Ada');
  await ada.runPast(3000);

  await ada.delete('/me');

  expect(await getEntries()).toMatchObject([{ name: 'Deleted athlete', position: 1 }]);
});

test('shows a neutral name for a user who has none yet', async () => {
  const ada = await startRacer(server, race, 'Ada');
  await server.pool.query('UPDATE users SET display_name = NULL WHERE id = $1', [ada.id]);

  expect(await getEntries()).toMatchObject([{ name: 'Unnamed athlete' }]);
});

describe.each(['/races/:slug/ranking', '/live/:slug'])('GET %s', (route) => {
  function fetchRoute(headers = {}, slug = race.publicSlug) {
    return fetch(server.url + route.replace(':slug', slug), { headers });
  }

  /** Without a Cache-Control of its own, `fetch` adds `no-cache`, which rules out a 304. */
  function revalidateReply({ headers }) {
    return fetchRoute({ 'If-None-Match': headers.get('ETag'), 'Cache-Control': 'max-age=0' });
  }

  test('replies 304 while the ranking is unchanged', async () => {
    const firstReply = await fetchRoute();
    server.clock.setNowMs(INITIAL_NOW_MS + 5000);

    expect((await revalidateReply(firstReply)).status).toBe(304);
  });

  test('replies 304 after an upload without a passage', async () => {
    const ada = await startRacer(server, race, 'Ada');
    await ada.runPast(0);
    const firstReply = await fetchRoute();

    await ada.runPast(500);

    expect((await revalidateReply(firstReply)).status).toBe(304);
  });

  test.each([
    ['a passage', (ada) => ada.runPast(1000)],
    ['a change of name', (ada) => ada.patch('/me', { displayName: 'Ada L.' })],
    ['a withdrawal', (ada) => organizer.post(`/registrations/${ada.registration.id}/withdraw`)],
    ['a registration', () => registerRunner(organizer, race.id)],
    ['the closing', () => organizer.post(`/races/${race.id}/close`)],
  ])('replies in full after %s', async (_title, changeRanking) => {
    const ada = await startRacer(server, race, 'Ada');
    const firstReply = await fetchRoute();

    await changeRanking(ada);

    expect((await revalidateReply(firstReply)).status).toBe(200);
  });

  test.each([
    ['gzip', 'gzip'],
    ['identity', null],
  ])('honours Accept-Encoding: %s', async (acceptedEncoding, expectedEncoding) => {
    const reply = await fetchRoute({ 'Accept-Encoding': acceptedEncoding });

    expect(reply.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await reply.text()).toContain(race.name);
  });

  test.each(['unknown-race', '%00'])('replies 404 for the slug %s', async (slug) => {
    expect((await fetchRoute({}, slug)).status).toBe(404);
  });

  test('exposes no e-mail address, birth date, id, DQ reason or coordinate', async () => {
    const ada = await startRacer(server, race, 'Ada');
    await ada.runPast(3000);
    await organizer.put(`/registrations/${ada.registration.id}/disqualification`, {
      reason: 'Took a bus',
    });

    const text = await (await fetchRoute()).text();

    expect(text).toContain('Ada');
    for (const privateText of [
      '@',
      '1990',
      ada.id,
      ada.registration.id,
      organizer.id,
      race.id,
      'Took a bus',
      '51.5',
    ]) {
      expect(text).not.toContain(privateText);
    }
  });
});
