import type { AddressInfo } from 'node:net';

import { parseConfig } from './config';
import { type AppContext, systemClock } from './context';
import { createApp } from './createApp';
import { createSmtpMailer } from './createSmtpMailer';
import { createPool } from './db/pool';
import { runMigrations } from './db/runMigrations';
import { drainHttpServer, startHttpServer } from './http/httpServer';
import { createLogger } from './logging/createLogger';
import { startRetentionSchedule } from './retention/schedule';

const logger = createLogger();

async function startServer(): Promise<{ stop(): Promise<void> }> {
  const config = parseConfig(process.env);
  const context: AppContext = {
    pool: createPool(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: systemClock,
    logger,
  };
  await runMigrations(config.DATABASE_URL, logger).catch((error: Error) => {
    throw new Error(`migrating the database at DATABASE_URL failed: ${error.message}`);
  });

  const app = createApp(context).set('trust proxy', config.TRUSTED_PROXY_COUNT);
  const httpServer = await startHttpServer(app, { host: config.HOST, port: config.PORT });
  const retentionSchedule = startRetentionSchedule(context);
  logger.info({ port: (httpServer.address() as AddressInfo).port }, 'Listening');

  return {
    async stop() {
      logger.info('Draining');
      await Promise.all([drainHttpServer(httpServer), retentionSchedule.stop()]);
      await context.pool.end();
    },
  };
}

// Node's own report would print the error's message and properties, which can hold user data.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'Uncaught exception');
  process.exit(1);
});

const server = await startServer().catch((error: Error) => {
  console.error(`Cannot start: ${error.message}`);
  process.exit(1);
});

// The listeners stay, because Ctrl-C under npm delivers the signal twice.
await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
await server.stop();
