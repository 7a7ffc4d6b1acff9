import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

test('replies 200 without a token when the database answers', async () => {
  const reply = await server.anonymous.get('/health');

  expect(reply.status).toBe(200);
});
