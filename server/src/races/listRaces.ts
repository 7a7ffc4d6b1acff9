import { epochMsSchema, idSchema, MS_PER_DAY, type Page, type RaceSummary } from '@chipless/core';
import { z } from 'zod';

import { selectRacePage, selectRegisteredRaces } from './listQueries';
import { summarizeRaces } from './summarizeRaces';
import type { AppContext } from '../context';
import type { Queryable } from '../db/pool';
import { formatCursor, parseCursor } from '../http/cursors';

const PAGE_SIZE = 20;

/** Covers the 30 days of workouts that a runner can import and submit. */
const REGISTERED_RACE_HISTORY_MS = 31 * MS_PER_DAY;

/** It holds the time of the first page, so that a race that closes meanwhile is not listed twice. */
const cursorSchema = z
  .tuple([z.coerce.number().pipe(epochMsSchema), z.stringbool(), z.coerce.number().int(), idSchema])
  .transform(([asOfMs, ...afterKey]) => ({ asOfMs, afterKey }));

/** Lists the races of `organizerId`, drafts included, or every published race when it is null. */
export async function listRaces(
  { pool, clock }: AppContext,
  { userId, organizerId, cursor }: { userId: string; organizerId: string | null; cursor?: string },
): Promise<Page<RaceSummary>> {
  const nowMs = clock.getNowMs();
  const { asOfMs, afterKey } = cursor
    ? parseCursor(cursorSchema, cursor)
    : { asOfMs: nowMs, afterKey: null };
  const rows = await selectRacePage(pool, { organizerId, asOfMs, afterKey, limit: PAGE_SIZE + 1 });
  const races = rows.slice(0, PAGE_SIZE).map(({ race }) => race);
  const lastKey = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]?.sortKey : null;
  return {
    items: await summarizeRaces(pool, races, userId, nowMs),
    nextCursor: lastKey ? formatCursor([asOfMs, ...lastKey]) : null,
  };
}

/** Lists the user's recent and upcoming races in date order, without those they were withdrawn from. */
export async function listRegisteredRaces(
  db: Queryable,
  userId: string,
  nowMs: number,
): Promise<RaceSummary[]> {
  const races = await selectRegisteredRaces(db, userId, nowMs - REGISTERED_RACE_HISTORY_MS);
  return summarizeRaces(db, races, userId, nowMs);
}
