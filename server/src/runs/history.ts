import {
  idSchema,
  MS_PER_DAY,
  type Page,
  type Run,
  type RunSummary,
  timestampSchema,
} from '@chipless/core';
import { z } from 'zod';

import { selectOptionalRun, selectRunSummaries, selectSourceIds } from './queries/history';
import { selectEligibleRaces } from './queries/races';
import type { RunKey } from './types';
import type { Queryable } from '../db/pool';
import { createNotFoundError, HttpError } from '../http/HttpError';

const PAGE_SIZE = 30;

/** One day more than the import screen lists, so that it covers every time zone. */
const RECENT_IMPORT_PERIOD_MS = 31 * MS_PER_DAY;

/** A cursor is the `startedAt` and `id` of the previous page's last run, joined by an underscore. */
const cursorSchema = z.tuple([timestampSchema, idSchema]);

function parseCursor(cursor: string): Pick<RunSummary, 'startedAt' | 'id'> {
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw new HttpError(400, 'invalid_request', 'The page does not exist (cursor)');
  const [startedAt, id] = data;
  return { startedAt, id };
}

export async function getRun(db: Queryable, key: RunKey): Promise<Run> {
  const run = await selectOptionalRun(db, key);
  if (!run) throw createNotFoundError('Run');
  // Only a run that has ended has a route.
  const canBeSubmitted = run.route.length > 0 && run.status !== 'submitted';
  return { ...run, eligibleRaces: canBeSubmitted ? await selectEligibleRaces(db, key) : [] };
}

export async function listRuns(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<Page<RunSummary>> {
  const previousRun = cursor ? parseCursor(cursor) : undefined;
  const runs = await selectRunSummaries(db, userId, previousRun, PAGE_SIZE + 1);
  const items = runs.slice(0, PAGE_SIZE);
  const lastRun = runs.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastRun ? `${lastRun.startedAt}_${lastRun.id}` : null };
}

export function listImportedSourceIds(
  db: Queryable,
  userId: string,
  nowMs: number,
): Promise<string[]> {
  return selectSourceIds(db, userId, new Date(nowMs - RECENT_IMPORT_PERIOD_MS));
}
