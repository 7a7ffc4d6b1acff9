import { once } from 'node:events';

import { systemClock } from '@chipless/server/src/context';
import { createApp } from '@chipless/server/src/createApp';
import { createPool } from '@chipless/server/src/db/pool';
import { runMigrations } from '@chipless/server/src/db/runMigrations';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';

import { createAccountOpener, ORGANIZER_LOGIN, RUNNER_LOGIN, TEST_PASSWORD } from './accounts';
import { createConsoleMailer } from './consoleMailer';
import { createDatabaseIfMissing, databaseUrl } from './database';
import { registerAthletes, runDemoRace } from './demoRace';
import { seedDemoData, SPRINT_RACE } from './seedDemoData';
import { startMetro } from './startMetro';

const apiPort = Number(process.env.PORT ?? 3000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const apiUrl = `http://localhost:${apiPort}`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

await createDatabaseIfMissing().catch((error: NodeJS.ErrnoException) =>
  exitWithMessage(
    `Cannot reach PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/chipless_dev`,
  ),
);

const logger = pino({ level: 'error' });
await runMigrations(databaseUrl, logger);

const mailer = createConsoleMailer();
const app = createApp({
  pool: createPool(databaseUrl, logger),
  mailer,
  clock: systemClock,
  logger,
});
// Only the browser preview calls the API from another origin.
const httpServer = express().disable('x-powered-by').use(cors(), app).listen(apiPort);
await once(httpServer, 'listening').catch((error: Error) =>
  exitWithMessage(`Cannot start the API (${error.message}): set PORT to a free port`),
);

const openAccount = createAccountOpener(apiUrl, mailer);
const liveRace = await seedDemoData(openAccount);
const athletes = await registerAthletes(openAccount, liveRace);
runDemoRace(athletes, liveRace).catch((error: unknown) =>
  console.error(`A simulated runner stopped: ${String(error)}`),
);

console.log(`
Chipless is running. Ctrl-C stops everything.

  App preview    http://localhost:${metroPort}
  Live ranking   ${apiUrl}/live/${liveRace.publicSlug}
  API            ${apiUrl}

  Runner         ${RUNNER_LOGIN.email}
  Organizer      ${ORGANIZER_LOGIN.email}
  Password       ${TEST_PASSWORD}

The simulated GPS runs "${SPRINT_RACE.name}" in under two minutes. E-mail codes are printed here.
`);

const metro = startMetro(metroPort, apiPort);
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
