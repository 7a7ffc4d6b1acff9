import { expect, test, vi } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

test('replies 200 without a token when the database answers', async () => {
  const reply = await server.anonymous.get('/health');

  expect(reply.status).toBe(200);
});

test('replies 503 when the database does not answer', async () => {
  vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection refused'));

  const reply = await server.anonymous.get('/health');

  expect(reply.status).toBe(503);
});
