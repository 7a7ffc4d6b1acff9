import type { Race } from '@chipless/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { countConcurrentStatuses } from '../../../test/httpClient';
import {
  createDraftRace,
  createPublishedRace,
  registerRunner,
  REGISTRATION_REQUEST,
} from '../../../test/races';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createTestUser, type TestUser } from '../../../test/users';

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });
let race: Race;
let runner: TestUser;

beforeEach(async () => {
  race = await createPublishedRace(organizer);
  runner = await createTestUser(server);
});

function sendRegistration(user, raceId = race.id, body = REGISTRATION_REQUEST) {
  return user.post(`/races/${raceId}/registrations`, body);
}

async function registerNewRunner(displayName = 'Bo Runner', raceId = race.id) {
  return registerRunner(await createTestUser(server, { displayName }), raceId);
}

async function listRegistrations() {
  return (await organizer.get(`/races/${race.id}/registrations`)).body;
}

describe('registering', () => {
  test('gives bib 1 and the Open category when no bracket matches', async () => {
    const { body } = await sendRegistration(runner);

    expect(body).toEqual({
      id: expect.any(String),
      bib: 1,
      name: 'Ada Runner',
      categoryLabel: 'Open',
      status: 'registered',
      dqReason: null,
    });
  });

  test('gives exactly bibs 1 to 50 to 80 concurrent runners', async () => {
    const runners = await Promise.all(Array.from({ length: 80 }, () => createTestUser(server)));

    const countsByStatus = await countConcurrentStatuses(80, (index) =>
      sendRegistration(runners[index]),
    );

    expect(countsByStatus).toEqual({ 200: 50, 409: 30 });
    const bibs = (await listRegistrations()).map(({ bib }) => bib);
    expect(bibs).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
  });

  test('returns the same registration when it is repeated in a full race', async () => {
    const { id } = await createPublishedRace(organizer, { capacity: 1 });
    const registration = await registerRunner(runner, id);

    expect(await registerRunner(runner, id)).toEqual(registration);
  });

  test('stores the birth date and sex in the profile', async () => {
    await sendRegistration(runner);

    expect((await runner.get('/me')).body).toMatchObject(REGISTRATION_REQUEST);
  });

  test('refuses a future birth date', async () => {
    const reply = await sendRegistration(runner, race.id, { birthDate: '2027-03-07', sex: 'X' });

    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('future') },
    });
  });

  test('is refused once the start window has ended', async () => {
    server.clock.setNowMs(Date.parse(race.startWindowTo) + 1);

    expect(await sendRegistration(runner)).toMatchObject({
      status: 409,
      body: { code: 'registration_closed' },
    });
  });

  test('is refused once the results are published', async () => {
    await organizer.post(`/races/${race.id}/close`);

    expect(await sendRegistration(runner)).toMatchObject({
      status: 409,
      body: { code: 'registration_closed' },
    });
  });

  test('does not reveal a draft', async () => {
    const draft = await createDraftRace(organizer);

    expect((await sendRegistration(runner, draft.id)).status).toBe(404);
  });

  test("is refused for the organizer's own draft", async () => {
    const draft = await createDraftRace(organizer);

    expect((await sendRegistration(organizer, draft.id)).body.code).toBe('race_not_published');
  });
});

describe('bibs', () => {
  test('assignment skips a bib that the organizer gave away', async () => {
    const { id } = await registerNewRunner();
    await organizer.put(`/registrations/${id}/bib`, { bib: 2 });

    expect((await registerNewRunner()).bib).toBe(3);
  });

  test('renumbering to a bib in use is refused', async () => {
    await registerNewRunner();
    const { id } = await registerNewRunner();

    const reply = await organizer.put(`/registrations/${id}/bib`, { bib: 1 });

    expect(reply).toMatchObject({ status: 409, body: { message: 'Bib 1 is already in use' } });
  });

  test("renumbering to the athlete's own bib is harmless", async () => {
    const registration = await registerNewRunner();

    const reply = await organizer.put(`/registrations/${registration.id}/bib`, { bib: 1 });

    expect(reply.body).toEqual(registration);
  });
});

describe('withdrawal', () => {
  test('frees the slot but not the bib', async () => {
    const { id: raceId } = await createPublishedRace(organizer, { capacity: 1 });
    const { id } = await registerNewRunner('Bo', raceId);

    await organizer.post(`/registrations/${id}/withdraw`);

    expect((await registerRunner(runner, raceId)).bib).toBe(2);
  });

  test('is reported to the athlete who registers again', async () => {
    const { id } = await registerRunner(runner, race.id);
    await organizer.post(`/registrations/${id}/withdraw`);

    expect(await sendRegistration(runner)).toMatchObject({
      status: 409,
      body: { message: 'The organizer has withdrawn you from this race' },
    });
  });
});

describe('disqualification', () => {
  let path: string;

  beforeEach(async () => {
    path = `/registrations/${(await registerRunner(runner, race.id)).id}/disqualification`;
  });

  test('shows its reason to the athlete', async () => {
    await organizer.put(path, { reason: 'Took a bus' });

    const { body } = await runner.get(`/races/${race.id}`);

    expect(body.registration).toMatchObject({ status: 'dq', dqReason: 'Took a bus' });
  });

  test('needs a reason', async () => {
    expect((await organizer.put(path, { reason: ' ' })).status).toBe(400);
  });

  test('can be undone', async () => {
    await organizer.put(path, { reason: 'Took a bus' });

    await organizer.delete(path);

    expect(await listRegistrations()).toMatchObject([{ status: 'registered', dqReason: null }]);
  });

  test('cannot be undone by the athlete', async () => {
    await organizer.put(path, { reason: 'Took a bus' });

    expect((await runner.delete(path)).status).toBe(404);
  });
});

describe('the CSV export', () => {
  function fetchCsv(raceId = race.id) {
    const headers = { Authorization: `Bearer ${organizer.token}` };
    return fetch(`${server.url}/races/${raceId}/registrations.csv`, { headers });
  }

  test('is UTF-8 with a byte order mark', async () => {
    await registerNewRunner('Zoë Müller');

    const bytes = Buffer.from(await (await fetchCsv()).arrayBuffer());

    expect(bytes.toString()).toBe(
      '\uFEFFBib,Name,Category,Status,DQ reason\r\n1,Zoë Müller,Open,registered,\r\n',
    );
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['Bo;=1+1', '"Bo;=1+1"'],
    ['Lee, "Bo"', '"Lee, ""Bo"""'],
  ])('keeps the name %s as text in one field', async (name, expectedField) => {
    await registerNewRunner(name);

    expect(await (await fetchCsv()).text()).toContain(`\n1,${expectedField},Open,`);
  });

  test('has an ASCII file name for any race name', async () => {
    const { id } = await createPublishedRace(organizer, { name: '../Été "10K"' });

    const { headers } = await fetchCsv(id);

    expect(headers.get('Content-Disposition')).toMatch(
      /^attachment; filename="?ete-10k-\w+-registrations\.csv"?$/,
    );
  });
});

test.each([
  ['get', '/races/:raceId/registrations', undefined],
  ['get', '/races/:raceId/registrations.csv', undefined],
  ['post', '/races/:raceId/close', undefined],
  ['put', '/registrations/:id/bib', { bib: 7 }],
  ['post', '/registrations/:id/withdraw', undefined],
  ['put', '/registrations/:id/disqualification', { reason: 'Took a bus' }],
  ['delete', '/registrations/:id/disqualification', undefined],
])("%s %s answers only the race's own organizer", async (method, route, body) => {
  const { id } = await registerRunner(runner, race.id);
  const otherOrganizer = await createTestUser(server, { roles: ['organizer'] });
  const path = route.replace(':raceId', race.id).replace(':id', id);

  expect((await otherOrganizer[method](path, body)).status).toBe(404);
  expect((await organizer[method](path, body)).status).toBe(200);
});
