import type { CreateRaceRequest } from '@chipless/core';
import { createHttpClient } from '@chipless/server/test/httpClient';
import { createPublishedRace, registerRunner } from '@chipless/server/test/races';
import { uploadRun } from '@chipless/server/test/runs';
import type { TestServer } from '@chipless/server/test/testServer';
import { createTestUser } from '@chipless/server/test/users';

export type UserOptions = NonNullable<Parameters<typeof createTestUser>[1]>;
export type RunOptions = Parameters<typeof uploadRun>[1];
export type Commands = ReturnType<typeof createCommands>;

/** The server's test helpers, with parameters and results that survive JSON. */
export function createCommands(server: TestServer) {
  const createClient = (token: string) => createHttpClient(server.url, token);
  return {
    createUser: (options: UserOptions) => createTestUser(server, options),
    createRace: (token: string, overrides: Partial<CreateRaceRequest>) =>
      createPublishedRace(createClient(token), overrides),
    registerRunner: (token: string, raceId: string) => registerRunner(createClient(token), raceId),
    uploadRun: (token: string, options: RunOptions) => uploadRun(createClient(token), options),
    listSentMessages: async () => server.sentMessages,
    runSql: async (text: string, values: unknown[]) => (await server.pool.query(text, values)).rows,

    /** One statement, so that foreign keys are checked at its end. It is faster than TRUNCATE. */
    async deleteAllData() {
      const { rows } = await server.pool.query<{ name: string }>(
        `SELECT tablename AS name FROM pg_tables
         WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
      );
      const deletions = rows.map(({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
      await server.pool.query(`WITH ${deletions.join(', ')} SELECT`);
      server.sentMessages.length = 0;
    },
  };
}
