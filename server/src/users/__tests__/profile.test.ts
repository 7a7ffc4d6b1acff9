import { MS_PER_HOUR } from '@chipless/core';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

test('stores the changed fields', async () => {
  const user = await createTestUser(server);
  const changes = {
    displayName: "Zoë O'Neil <b>🏃</b>",
    birthDate: '1992-02-29',
    sex: 'X',
    roles: ['runner', 'organizer'],
  };

  await user.patch('/me', changes);

  expect((await user.get('/me')).body).toMatchObject(changes);
});

test('keeps the fields that a change omits', async () => {
  const user = await createTestUser(server);
  const { body: initialProfile } = await user.patch('/me', { birthDate: '1990-06-01', sex: 'F' });

  const reply = await user.patch('/me', { displayName: 'Grace' });

  expect(reply.body).toEqual({ ...initialProfile, displayName: 'Grace' });
});

test('ignores the fields that cannot be edited', async () => {
  const user = await createTestUser(server);

  const reply = await user.patch('/me', { email: 'other@example.test', hasPassword: true });

  expect(reply.body).toMatchObject({ email: user.email, hasPassword: false });
});

test('removes stray spaces from the name', async () => {
  const user = await createTestUser(server);

  const reply = await user.patch('/me', { displayName: '  Grace   Hopper\n' });

  expect(reply.body.displayName).toBe('Grace Hopper');
});

test.each([
  ['a blank name', { displayName: '  ' }, 'Enter your name (displayName)'],
  ['no role', { roles: [] }, 'Choose a role (roles)'],
  ['a date that does not exist', { birthDate: '1991-02-29' }, 'Enter a valid date (birthDate)'],
  ['a birth date in the future', { birthDate: '2027-03-07' }, 'The date of birth is in the future'],
])('refuses %s', async (_title, changes, message) => {
  const user = await createTestUser(server);

  expect(await user.patch('/me', changes)).toMatchObject({ status: 400, body: { message } });
});

test('clears consentAt when consent is withdrawn', async () => {
  const user = await createTestUser(server);

  const reply = await user.patch('/me', { locationConsent: false });

  expect(reply.body).toMatchObject({ locationConsent: false, consentAt: null });
});

test('records the time at which consent is granted again', async () => {
  const user = await createTestUser(server);
  await user.patch('/me', { locationConsent: false });
  server.clock.setNowMs(INITIAL_NOW_MS + MS_PER_HOUR);

  const reply = await user.patch('/me', { locationConsent: true });

  expect(reply.body.consentAt).toBe('2027-03-06T10:00:00.000Z');
});

test('keeps consentAt when consent is repeated', async () => {
  const user = await createTestUser(server);
  server.clock.setNowMs(INITIAL_NOW_MS + MS_PER_HOUR);

  const reply = await user.patch('/me', { locationConsent: true });

  expect(reply.body.consentAt).toBe('2027-03-06T09:00:00.000Z');
});
