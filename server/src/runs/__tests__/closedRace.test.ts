import { MS_PER_SECOND } from '@chipless/core';
import { describe, expect, test } from 'vitest';

import { getSuccessBody } from '../../../test/httpClient';
import { createRaceEntry } from '../../../test/raceEntry';
import { uploadRun } from '../../../test/runs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../../test/testServer';

const server = await setUpTestServer();

async function closeRaceAfter(elapsedSeconds, { organizer, race }) {
  server.clock.setNowMs(INITIAL_NOW_MS + elapsedSeconds * MS_PER_SECOND);
  getSuccessBody(await organizer.post(`/races/${race.id}/close`));
}

describe('a run that finishes after the closing', () => {
  test('is rejected', async () => {
    const entry = await createRaceEntry(server);
    await closeRaceAfter(749, entry);

    const run = await uploadRun(entry.runner, entry.runOptions);

    expect(run).toMatchObject({ status: 'rejected', rejectionReasons: ['race_closed'] });
  });

  test('is rejected when it is submitted as a free run', async () => {
    const entry = await createRaceEntry(server);
    await closeRaceAfter(749, entry);
    const run = await uploadRun(entry.runner, { ...entry.runOptions, raceId: null });

    const { body } = await entry.runner.post(`/runs/${run.id}/submit`, { raceId: entry.race.id });

    expect(body).toMatchObject({ status: 'rejected', rejectionReasons: ['race_closed'] });
  });

  test.each([
    ['before Finish', false],
    ['after Finish', true],
  ])('stays DNF at its last checkpoint before the closing, %s', async (_title, isFinished) => {
    const entry = await createRaceEntry(server);
    const run = await entry.startAttempt();
    await run.uploadPoints(run.points.slice(0, 300));
    await closeRaceAfter(300, entry);

    await run.uploadPoints(run.points.slice(300));
    if (isFinished) await run.finishRun();

    expect(await entry.getRankingEntry()).toMatchObject({ status: 'dnf', lastCheckpointOrder: 1 });
  });
});

test('a run that finished before the closing counts when it uploads after it', async () => {
  const entry = await createRaceEntry(server);
  await closeRaceAfter(750, entry);

  await uploadRun(entry.runner, entry.runOptions);

  expect(await entry.getRankingEntry()).toMatchObject({ status: 'finished', elapsedSeconds: 750 });
});

test('a run that starts after the closing leaves the results as they are', async () => {
  const entry = await createRaceEntry(server);
  await closeRaceAfter(0, entry);
  const publishedEntry = await entry.getRankingEntry();

  await uploadRun(entry.runner, { ...entry.runOptions, startedAt: INITIAL_NOW_MS + 1 });

  expect(await entry.getRankingEntry()).toEqual(publishedEntry);
});

test("a published result stands when the phone's clock is ahead of the closing", async () => {
  const entry = await createRaceEntry(server);
  const run = await entry.startAttempt();
  await run.uploadPoints();
  await closeRaceAfter(700, entry);

  await run.finishRun();

  expect(await entry.getRankingEntry()).toMatchObject({ status: 'finished', elapsedSeconds: 750 });
});
