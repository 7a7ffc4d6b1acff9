import { afterAll, beforeEach } from 'vitest';

import { INITIAL_NOW_MS, startTestServer, type TestServer } from './testServer';

/** Call with top-level `await`. Resets the clock before each test and stops after the last. */
export async function setUpTestServer(): Promise<TestServer> {
  const server = await startTestServer();
  beforeEach(() => {
    server.clock.setNowMs(INITIAL_NOW_MS);
  });
  afterAll(() => server.stop());
  return server;
}
