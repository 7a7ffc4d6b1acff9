import type { Run } from '@chipless/core';

import { CACHE_KEY_PREFIX } from '../account/cache';
import type { KeyValueStorage } from '../device/storage';
import { readJson } from '../storage/json';

const CACHE_KEY = `${CACHE_KEY_PREFIX}uploadedRuns`;

/** A reply takes up to about 30 KB. */
const MAX_RUN_COUNT = 5;

export function removeRoute(run: Run): Run {
  return { ...run, route: [] };
}

function removeExpiredRoute(run: Run): Run {
  return Date.now() >= Date.parse(run.rawTrackExpiresAt) ? removeRoute(run) : run;
}

/** The cache lets the summary of a recent run open offline. */
export async function readCachedRun(storage: KeyValueStorage, runId: string): Promise<Run | null> {
  const runs = await readJson<Run[]>(storage, CACHE_KEY).catch(() => null);
  const run = runs?.find(({ id }) => id === runId);
  return run ? removeExpiredRoute(run) : null;
}

/** Applies `update` to the runs, newest first, and then the size limit and the expiry of routes. */
export async function updateCachedRuns(
  storage: KeyValueStorage,
  update: (runs: Run[]) => Run[],
): Promise<void> {
  const storedRuns = await readJson<Run[]>(storage, CACHE_KEY);
  const updatedRuns = update(storedRuns ?? []).slice(0, MAX_RUN_COUNT);
  const json = JSON.stringify(updatedRuns.map(removeExpiredRoute));
  if (json !== JSON.stringify(storedRuns)) await storage.setItem(CACHE_KEY, json);
}
