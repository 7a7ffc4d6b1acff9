import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';
import { type Logger, pino } from 'pino';

import { createTemporaryDatabase } from './database';
import { createHttpClient, type HttpClient } from './httpClient';
import type { AppContext, Clock, MailMessage } from '../src/context';
import { createApp } from '../src/createApp';
import { createPool } from '../src/db/pool';
import { runMigrations } from '../src/db/runMigrations';

export const INITIAL_NOW_MS = Date.parse('2027-03-06T09:00:00Z');

export interface TestServer extends AppContext {
  app: Express;
  url: string;
  databaseUrl: string;
  /** Stands still until a test sets it. */
  clock: Clock & { setNowMs(nowMs: number): void };
  sentMessages: MailMessage[];
  /** Sends requests with no token. */
  anonymous: HttpClient;
  stop(): Promise<void>;
}

/** Starts the real app on a loopback port and a temporary database of its own. */
export async function startTestServer(
  logger: Logger = pino({ level: 'error' }),
): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  await runMigrations(database.url, logger);

  let nowMs = INITIAL_NOW_MS;
  const sentMessages: MailMessage[] = [];
  const context = {
    pool: createPool(database.url, logger),
    mailer: { sendMail: async (message: MailMessage) => sentMessages.push(message) },
    clock: { getNowMs: () => nowMs, setNowMs: (value: number) => (nowMs = value) },
    logger,
  };
  const app = createApp(context, { rankingCacheTtlMs: 0 });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  return {
    ...context,
    app,
    url,
    databaseUrl: database.url,
    sentMessages,
    anonymous: createHttpClient(url),
    async stop() {
      httpServer.close().closeAllConnections();
      await context.pool.end();
      await database.drop();
    },
  };
}
