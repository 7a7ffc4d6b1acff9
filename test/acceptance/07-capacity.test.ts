import {
  createPublishedRace,
  registerRunner,
  REGISTRATION_REQUEST,
} from '@chipless/server/test/races';
import { setUpTestServer } from '@chipless/server/test/setUpTestServer';
import { createTestUser } from '@chipless/server/test/users';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

test('7. Capacity: the 51st runner gets "Race full" and no bib', async () => {
  const race = await createPublishedRace(await createTestUser(server, { roles: ['organizer'] }));
  for (let count = 0; count < 50; count += 1) {
    await registerRunner(await createTestUser(server), race.id);
  }
  const runner = await createTestUser(server);

  const reply = await runner.post(`/races/${race.id}/registrations`, REGISTRATION_REQUEST);

  expect(reply).toMatchObject({ status: 409, body: { message: 'Race full' } });
  expect((await runner.get(`/races/${race.id}`)).body).toMatchObject({
    registrationCount: 50,
    registration: null,
  });
});
