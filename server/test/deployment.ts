import {
  type CreateRaceRequest,
  MS_PER_DAY,
  type Race,
  type Role,
  type StartWindow,
} from '@chipless/core';
import type { Pool } from 'pg';
import { pino } from 'pino';

import { createTemporaryDatabase } from './database';
import { type ProductionServer, startProductionServer } from './productionServer';
import { createPublishedRace } from './races';
import { createTestUser, type TestUser } from './users';
import { systemClock } from '../src/context';
import { createPool } from '../src/db/pool';

/** Production server processes on one temporary database. */
export interface Deployment {
  /** Connections of the caller, not of a server. */
  pool: Pool;
  startServer(env?: Record<string, string>): Promise<ProductionServer>;
  /** The user's requests go to `server`. */
  createUser(server: ProductionServer, roles?: Role[]): Promise<TestUser>;
  /** Publishes a race whose start window is open. */
  createRace(server: ProductionServer, overrides?: Partial<CreateRaceRequest>): Promise<Race>;
  /** Stops every server and drops the database. */
  stop(): Promise<void>;
}

/** From a day ago until a day from now, by the system clock that a production server reads. */
export function createOpenStartWindow(): StartWindow {
  return {
    startWindowFrom: new Date(Date.now() - MS_PER_DAY).toISOString(),
    startWindowTo: new Date(Date.now() + MS_PER_DAY).toISOString(),
  };
}

export async function createDeployment(): Promise<Deployment> {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, pino({ level: 'error' }));
  const servers: ProductionServer[] = [];
  const createUser: Deployment['createUser'] = ({ url }, roles) =>
    createTestUser({ url, pool, clock: systemClock }, { roles });

  return {
    pool,
    async startServer(env) {
      const server = await startProductionServer({ databaseUrl: database.url, env });
      servers.push(server);
      return server;
    },
    createUser,
    async createRace(server, overrides) {
      const organizer = await createUser(server, ['organizer']);
      return createPublishedRace(organizer, { ...createOpenStartWindow(), ...overrides });
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await pool.end();
      await database.drop();
    },
  };
}
