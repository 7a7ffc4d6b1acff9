import { createPublishedRace } from '@chipless/server/test/races';
import { setUpTestServer } from '@chipless/server/test/setUpTestServer';
import { createTestUser } from '@chipless/server/test/users';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

test('8. Category: a runner born on 1990-06-01 is in 30–39 for a race on 2025-05-01', async () => {
  server.clock.setNowMs(Date.parse('2025-04-01T09:00:00Z'));
  const organizer = await createTestUser(server, { roles: ['organizer'] });
  const race = await createPublishedRace(organizer, {
    startWindowFrom: '2025-05-01T09:00:00Z',
    startWindowTo: '2025-05-01T10:00:00Z',
    categories: [
      { label: '18–29', sex: null, minAge: 18, maxAge: 29 },
      { label: '30–39', sex: null, minAge: 30, maxAge: 39 },
    ],
  });
  const runner = await createTestUser(server);

  const reply = await runner.post(`/races/${race.id}/registrations`, {
    birthDate: '1990-06-01',
    sex: 'F',
  });

  expect(reply.body.categoryLabel).toBe('30–39');
});
