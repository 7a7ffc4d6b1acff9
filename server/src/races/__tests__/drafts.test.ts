import { MS_PER_HOUR } from '@chipless/core';
import { createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDraftRace,
  createPublishedRace,
  createRaceRequest,
  registerRunner,
} from '../../../test/races';
import { uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/users';

const EDITED_DISTANCES_M = [80, 1500, 2880];

const server = await setUpTestServer();
let organizer: TestUser;

beforeEach(async () => {
  organizer = await createTestUser(server, { roles: ['organizer'] });
});

function getDistancesM(race) {
  return race.checkpoints.map(({ distanceFromStartM }) => distanceFromStartM);
}

async function createEditedDraft() {
  const { id } = await createDraftRace(organizer);
  const reply = await organizer.put(`/races/${id}/checkpoints`, {
    distancesFromStartM: EDITED_DISTANCES_M,
  });
  return reply.body;
}

describe('creating a race', () => {
  test('previews five checkpoints and the finish for a 5 km file', async () => {
    const reply = await organizer.post(
      '/races',
      createRaceRequest({ gpx: createGpx(createStraightLine(5000)) }),
    );

    expect(reply).toMatchObject({
      status: 201,
      body: { status: 'draft', publicSlug: null, distanceM: 5000 },
    });
    expect(getDistancesM(reply.body)).toEqual([0, 1000, 2000, 3000, 4000, 5000]);
  });

  test('creates no race from a file with only waypoints', async () => {
    const reply = await organizer.post(
      '/races',
      createRaceRequest({ gpx: '<gpx><wpt lat="51.5" lon="0"/></gpx>' }),
    );

    expect(reply.status).toBe(422);
    expect(reply.body.message).toMatch(/^No track found\n.*only waypoints/);
    expect((await organizer.get('/me/organized-races')).body.items).toEqual([]);
  });

  test('keeps the order of the age brackets', async () => {
    const categories = [
      { label: 'Veterans', sex: null, minAge: 40, maxAge: 99 },
      { label: 'Girls', sex: 'F' as const, minAge: 0, maxAge: 17 },
    ];

    expect((await createDraftRace(organizer, { categories })).categories).toEqual(categories);
  });
});

describe('editing a draft', () => {
  test('measures the race from the moved Start to the moved Finish', async () => {
    expect(await createEditedDraft()).toMatchObject({ distanceM: 2800, courseLengthM: 3000 });
  });

  test('refuses checkpoints that are out of order', async () => {
    const { id } = await createDraftRace(organizer);

    const reply = await organizer.put(`/races/${id}/checkpoints`, {
      distancesFromStartM: [0, 2000, 1000],
    });

    expect(reply).toMatchObject({ status: 422, body: { code: 'invalid_checkpoints' } });
  });

  test('replaces the settings', async () => {
    const { id } = await createDraftRace(organizer);
    const settings = {
      name: 'Harbour 3K',
      startWindowFrom: '2027-04-01T08:00:00.000Z',
      startWindowTo: '2027-04-01T09:00:00.000Z',
      timeZone: 'Pacific/Auckland',
      capacity: 10,
      categories: [{ label: 'Juniors', sex: null, minAge: 0, maxAge: 17 }],
    };

    const reply = await organizer.put(`/races/${id}`, createRaceRequest(settings));

    expect(reply.body).toMatchObject(settings);
  });

  test.each([
    ['no file', { gpx: undefined }],
    ['the same file', {}],
  ])('keeps the edited checkpoints with %s', async (_title, overrides) => {
    const draft = await createEditedDraft();

    const reply = await organizer.put(`/races/${draft.id}`, createRaceRequest(overrides));

    expect(getDistancesM(reply.body)).toEqual(EDITED_DISTANCES_M);
  });

  test.each([
    ['file', { gpx: createGpx(createStraightLine(2000)) }, [0, 1000, 2000]],
    ['spacing', { gpx: undefined, checkpointSpacingM: 2000 }, [0, 2000, 3000]],
  ])('generates new checkpoints for another %s', async (_title, overrides, expectedDistancesM) => {
    const draft = await createEditedDraft();

    const reply = await organizer.put(`/races/${draft.id}`, createRaceRequest(overrides));

    expect(getDistancesM(reply.body)).toEqual(expectedDistancesM);
  });

  test('changes nothing when the new file is refused', async () => {
    const draft = await createEditedDraft();

    await organizer.put(
      `/races/${draft.id}`,
      createRaceRequest({ name: 'Renamed', gpx: '<kml/>' }),
    );

    expect((await organizer.get(`/races/${draft.id}`)).body).toEqual(draft);
  });

  test('deletes the draft', async () => {
    const { id } = await createDraftRace(organizer);

    await organizer.delete(`/races/${id}`);

    expect((await organizer.get(`/races/${id}`)).status).toBe(404);
  });
});

describe('publishing', () => {
  test.each([
    ['Łódź / Château 10K!', /^lodz-chateau-10k-[0-9a-f]{12}$/],
    ['東京', /^[0-9a-f]{12}$/],
  ])('makes a slug from the name %s', async (name, expectedSlug) => {
    expect((await createPublishedRace(organizer, { name })).publicSlug).toMatch(expectedSlug);
  });

  test('puts Start at 0 and Finish at the distance', async () => {
    const draft = await createEditedDraft();

    const { body: race } = await organizer.post(`/races/${draft.id}/publish`);

    expect(getDistancesM(race)).toEqual([0, 1420, 2800]);
    expect(race).toMatchObject({ distanceM: 2800, courseLengthM: 2800 });
  });

  test('times a run between the moved Start and Finish', async () => {
    const { id: raceId } = await createEditedDraft();
    const { body: race } = await organizer.post(`/races/${raceId}/publish`);
    await registerRunner(organizer, raceId);
    const line = race.courseGeoJson.coordinates;

    const run = await uploadRun(organizer, {
      raceId,
      line,
      startedAt: Date.parse(race.startWindowFrom),
      speedMps: 3,
    });

    expect(run.result?.elapsedSeconds).toBe(934);
  });

  test('gives the same race when it is repeated concurrently', async () => {
    const path = `/races/${(await createEditedDraft()).id}/publish`;

    const [first, second] = await Promise.all([organizer.post(path), organizer.post(path)]);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  test('refuses a start window that has ended', async () => {
    const { id } = await createDraftRace(organizer);
    server.clock.setNowMs(INITIAL_NOW_MS + 2 * MS_PER_HOUR);

    const reply = await organizer.post(`/races/${id}/publish`);

    expect(reply).toMatchObject({ status: 409, body: { code: 'start_window_ended' } });
  });

  test.each([
    ['new settings', 'put', '', createRaceRequest()],
    ['new checkpoints', 'put', '/checkpoints', { distancesFromStartM: [0, 3000] }],
    ['deletion', 'delete', '', undefined],
  ])('refuses %s afterwards', async (_title, method, suffix, body) => {
    const { id } = await createPublishedRace(organizer);

    const reply = await organizer[method](`/races/${id}${suffix}`, body);

    expect(reply).toMatchObject({ status: 409, body: { code: 'race_published' } });
  });
});

describe('publishing results', () => {
  test('closes a live race', async () => {
    const { id } = await createPublishedRace(organizer);

    expect((await organizer.post(`/races/${id}/close`)).body.status).toBe('closed');
  });

  test('refuses a draft', async () => {
    const { id } = await createDraftRace(organizer);

    expect((await organizer.post(`/races/${id}/close`)).status).toBe(409);
  });
});

test.each([
  ['get', '', undefined],
  ['put', '', createRaceRequest()],
  ['delete', '', undefined],
  ['put', '/checkpoints', { distancesFromStartM: [0, 3000] }],
  ['post', '/publish', undefined],
  ['post', '/close', undefined],
])("%s /races/:id%s is a 404 for another organizer's draft", async (method, suffix, body) => {
  const { id } = await createDraftRace(organizer);
  const otherOrganizer = await createTestUser(server, { roles: ['organizer'] });

  const reply = await otherOrganizer[method](`/races/${id}${suffix}`, body);

  expect(reply).toMatchObject({ status: 404, body: { message: 'Race not found' } });
});
