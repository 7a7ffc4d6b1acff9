import { once } from 'node:events';

import { MS_PER_HOUR } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { runTransaction } from '@chipless/server/src/db/runTransaction';
import { createDeployment } from '@chipless/server/test/deployment';
import { registerRunner } from '@chipless/server/test/races';
import { countPoints, type StartedRun, startRun } from '@chipless/server/test/runs';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

/** Tells the server's database connections from those of the test. */
const APPLICATION_NAME = 'chipless-under-test';
const RUNNER_COUNT = 3;
const WAIT_OPTIONS = { timeout: 30_000 };

const deployment = await createDeployment();
afterAll(() => deployment.stop());
let server = await deployment.startServer({ PGAPPNAME: APPLICATION_NAME });

/** Keeps the port, so that the runners' clients reach the new process. */
async function restartServer() {
  const { port } = new URL(server.url);
  server = await deployment.startServer({ PGAPPNAME: APPLICATION_NAME, PORT: port });
}

beforeEach(async () => {
  if (server.process.killed) await restartServer();
});

/** Runners of one race, each with the first 300 points acknowledged. */
async function startRaceRuns(): Promise<StartedRun[]> {
  const race = await deployment.createRace(server);
  const runOptions = {
    raceId: race.id,
    line: createStraightLine(3100),
    startedAt: Date.now() - MS_PER_HOUR,
    speedMps: 6.001,
  };
  const runs = Array.from({ length: RUNNER_COUNT }, async () => {
    const runner = await deployment.createUser(server);
    await registerRunner(runner, race.id);
    const run = await startRun(runner, runOptions);
    await run.uploadPoints(run.points.slice(0, 300));
    return run;
  });
  return Promise.all(runs);
}

async function countBlockedUploads(): Promise<number> {
  const { rows } = await deployment.pool.query(
    `SELECT count(*) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event = 'relation'`,
  );
  return rows[0].count;
}

/**
 * Uploads the rest of each run, and calls `injectFault` when every upload has written its points but
 * not its result. Returns how each upload settled.
 */
async function interruptUploads(runs: StartedRun[], injectFault: () => Promise<unknown>) {
  const { uploads } = await runTransaction(deployment.pool, async (client) => {
    await client.query('LOCK TABLE results');
    const uploads = Promise.allSettled(runs.map((run) => run.uploadPoints(run.points.slice(300))));
    await vi.waitUntil(async () => (await countBlockedUploads()) === runs.length, WAIT_OPTIONS);
    await injectFault();
    return { uploads };
  });
  return (await uploads).map(({ status }) => status);
}

/** Sends only what was not acknowledged, as the phone does. */
async function expectCompleteAfterRetry(runs: StartedRun[]) {
  for (const run of runs) {
    await run.uploadPoints(run.points.slice(300));

    expect(await countPoints(deployment.pool, run.id)).toBe(run.points.length);
    expect(await run.finishRun()).toMatchObject({
      distanceM: 3100,
      result: { elapsedSeconds: 500 },
    });
  }
}

test('loses and duplicates nothing when the server is killed during uploads', async () => {
  const runs = await startRaceRuns();

  const statuses = await interruptUploads(runs, () => {
    server.process.kill('SIGKILL');
    return once(server.process, 'exit');
  });
  await restartServer();

  expect(statuses).toEqual(Array(RUNNER_COUNT).fill('rejected'));
  await expectCompleteAfterRetry(runs);
});

test('recovers by itself and loses nothing when its database connections are cut', async () => {
  const runs = await startRaceRuns();

  const statuses = await interruptUploads(runs, () =>
    deployment.pool.query(
      `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [APPLICATION_NAME, WAIT_OPTIONS.timeout],
    ),
  );

  expect(statuses).toEqual(Array(RUNNER_COUNT).fill('rejected'));
  await expectCompleteAfterRetry(runs);
});

test('completes the uploads in progress before it exits on SIGTERM', async () => {
  const runs = await startRaceRuns();
  const exit = once(server.process, 'exit');

  const statuses = await interruptUploads(runs, () => {
    server.process.kill('SIGTERM');
    return vi.waitUntil(() => server.getOutput().includes('Draining'), WAIT_OPTIONS);
  });

  const [exitCode] = await exit;
  expect(exitCode).toBe(0);
  expect(statuses).toEqual(Array(RUNNER_COUNT).fill('fulfilled'));
  for (const run of runs)
    expect(await countPoints(deployment.pool, run.id)).toBe(run.points.length);
});
