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
import { formatCursor, parseCursor } from '../http/cursors';
import { createNotFoundError } from '../http/HttpError';

const PAGE_SIZE = 30;

/** One day more than the import screen lists, so that it covers every time zone. */
const RECENT_IMPORT_PERIOD_MS = 31 * MS_PER_DAY;

const cursorSchema = z.tuple([timestampSchema, idSchema]);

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
  const afterKey = cursor ? parseCursor(cursorSchema, cursor) : null;
  const runs = await selectRunSummaries(db, userId, afterKey, PAGE_SIZE + 1);
  const items = runs.slice(0, PAGE_SIZE);
  const lastRun = runs.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastRun ? formatCursor([lastRun.startedAt, lastRun.id]) : null };
}

export function listImportedSourceIds(
  db: Queryable,
  userId: string,
  nowMs: number,
): Promise<string[]> {
  return selectSourceIds(db, userId, new Date(nowMs - RECENT_IMPORT_PERIOD_MS));
}
