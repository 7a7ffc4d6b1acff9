import { RACE_CLOSING_DELAY_MS } from '@chipless/core';

import { RACE_COLUMNS, type RaceRecord, type RaceRow, toRaceRecord } from './queries';
import type { Queryable } from '../db/pool';

/** Compared element by element. `sortMs` is the start of the window, negated for a closed race. */
type RaceSortKey = [isClosed: boolean, sortMs: number, id: string];

interface RacePageQuery {
  /** Selects this organizer's races, drafts included. Null selects every published race. */
  organizerId: string | null;
  /** The time at which a race counts as closed or not. */
  asOfMs: number;
  afterKey: RaceSortKey | null;
  limit: number;
}

/** Races that are not closed come first, soonest first. Closed races follow, latest first. */
export async function selectRacePage(
  db: Queryable,
  { organizerId, asOfMs, afterKey, limit }: RacePageQuery,
): Promise<{ race: RaceRecord; sortKey: RaceSortKey }[]> {
  const { rows } = await db.query<RaceRow & { sortKey: RaceSortKey }>(
    `SELECT ${RACE_COLUMNS}, json_build_array(is_closed, sort_ms, id) AS "sortKey"
     FROM races,
       LATERAL (
         SELECT published_at IS NOT NULL AND (closed_at <= $2 OR start_window_to <= $3) IS TRUE
       ) AS closure (is_closed),
       LATERAL (
         SELECT (extract(epoch FROM start_window_from) * 1000)::bigint
           * CASE WHEN is_closed THEN -1 ELSE 1 END
       ) AS sorting (sort_ms)
     WHERE (organizer_id = $1 OR ($1 IS NULL AND published_at IS NOT NULL))
       AND ($5::boolean IS NULL OR (is_closed, sort_ms, id) > ($5, $6, $7))
     ORDER BY is_closed, sort_ms, id
     LIMIT $4`,
    [
      organizerId,
      new Date(asOfMs),
      new Date(asOfMs - RACE_CLOSING_DELAY_MS),
      limit,
      ...(afterKey ?? [null, null, null]),
    ],
  );
  return rows.map(({ sortKey, ...row }) => ({ race: toRaceRecord(row), sortKey }));
}

export async function selectRegisteredRaces(
  db: Queryable,
  userId: string,
  sinceMs: number,
): Promise<RaceRecord[]> {
  const { rows } = await db.query<RaceRow>(
    `SELECT ${RACE_COLUMNS}
     FROM races JOIN registrations ON registrations.race_id = races.id
     WHERE registrations.user_id = $1 AND NOT registrations.is_withdrawn
       AND races.start_window_to >= $2
     ORDER BY races.start_window_from, races.id`,
    [userId, new Date(sinceMs)],
  );
  return rows.map(toRaceRecord);
}
