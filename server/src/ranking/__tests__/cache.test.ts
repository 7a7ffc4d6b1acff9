import { MS_PER_HOUR } from '@chipless/core';
import { afterAll, expect, test, vi } from 'vitest';

import { createPublishedRace, startRacer } from '../../../test/races';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createTestUser } from '../../../test/users';
import { createApp } from '../../createApp';
import { drainHttpServer, startHttpServer } from '../../http/httpServer';
import { createRankingCache } from '../rankingCache';

const testServer = await setUpTestServer();
const cachingApp = createApp(testServer, { rankingCacheTtlMs: MS_PER_HOUR });
const httpServer = await startHttpServer(cachingApp, { host: '127.0.0.1', port: 0 });
afterAll(() => drainHttpServer(httpServer));

const server = { ...testServer, url: `http://127.0.0.1:${httpServer.address().port}` };
const organizer = await createTestUser(server, { roles: ['organizer'] });

test('shares one database read between concurrent requests', async () => {
  const { publicSlug } = await createPublishedRace(organizer);
  const query = vi.fn((text, values) => server.pool.query(text, values));
  const cache = createRankingCache({ ...server, pool: { query } }, 500);

  await Promise.all([cache.getReply(publicSlug, 'json'), cache.getReply(publicSlug, 'html')]);

  expect(query.mock.calls.filter(([{ values }]) => values?.includes(publicSlug))).toHaveLength(1);
});

test('reuses the reply when a new read finds the same data', async () => {
  const { publicSlug } = await createPublishedRace(organizer);
  const cache = createRankingCache(server, 500);
  const firstReply = await cache.getReply(publicSlug, 'json');

  cache.clear();

  expect(await cache.getReply(publicSlug, 'json')).toBe(firstReply);
});

test('reads again once the entry has expired', async () => {
  const race = await createPublishedRace(organizer);
  const cache = createRankingCache(server, 1);
  const getBody = async () => String((await cache.getReply(race.publicSlug, 'json')).body);
  await getBody();

  await startRacer(server, race, 'Ada');

  await expect.poll(getBody).toContain('Ada');
});

test('keeps the cached ranking across a run upload', async () => {
  const race = await createPublishedRace(organizer);
  const ada = await startRacer(server, race, 'Ada');
  const { body: cachedRanking } = await organizer.get(`/races/${race.publicSlug}/ranking`);

  await ada.runPast(1000);

  expect((await organizer.get(`/races/${race.publicSlug}/ranking`)).body).toEqual(cachedRanking);
});

test("shows the organizer's disqualification at once", async () => {
  const race = await createPublishedRace(organizer);
  const { registration } = await startRacer(server, race, 'Ada');
  await organizer.get(`/races/${race.publicSlug}/ranking`);

  await organizer.put(`/registrations/${registration.id}/disqualification`, {
    reason: 'Took a bus',
  });

  const { body } = await organizer.get(`/races/${race.publicSlug}/ranking`);
  expect(body.entries).toMatchObject([{ status: 'dq' }]);
});
