import { epochMsSchema, idSchema, MS_PER_DAY, type Page, type RaceSummary } from '@chipless/core';
import { z } from 'zod';

import { type RaceSortKey, selectRacePage, selectRegisteredRaces } from './listQueries';
import { summarizeRaces } from './summarizeRaces';
import type { AppContext } from '../context';
import type { Queryable } from '../db/pool';
import { HttpError } from '../http/HttpError';

const PAGE_SIZE = 20;
const CURSOR_SEPARATOR = '_';

/** Covers the 30 days of workouts that a runner can import and submit. */
const REGISTERED_RACE_HISTORY_MS = 31 * MS_PER_DAY;

const cursorSchema = z.tuple([
  z.coerce.number().pipe(epochMsSchema),
  z.stringbool(),
  z.coerce.number().int(),
  idSchema,
]);

/** It holds the time of the first page, so that a race that closes meanwhile is not listed twice. */
function parseCursor(cursor: string): { asOfMs: number; afterKey: RaceSortKey } {
  const result = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) throw new HttpError(400, 'invalid_request', 'Invalid input (cursor)');
  const [asOfMs, ...afterKey] = result.data;
  return { asOfMs, afterKey };
}

/** Lists the races of `organizerId`, drafts included, or every published race when it is null. */
export async function listRaces(
  { pool, clock }: AppContext,
  { userId, organizerId, cursor }: { userId: string; organizerId: string | null; cursor?: string },
): Promise<Page<RaceSummary>> {
  const nowMs = clock.getNowMs();
  const { asOfMs, afterKey } = cursor ? parseCursor(cursor) : { asOfMs: nowMs, afterKey: null };
  const rows = await selectRacePage(pool, { organizerId, asOfMs, afterKey, limit: PAGE_SIZE + 1 });
  const races = rows.slice(0, PAGE_SIZE).map(({ race }) => race);
  const lastKey = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]?.sortKey : null;
  return {
    items: await summarizeRaces(pool, races, userId, nowMs),
    nextCursor: lastKey ? [asOfMs, ...lastKey].join(CURSOR_SEPARATOR) : null,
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
