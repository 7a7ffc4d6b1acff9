import type { AthleteResult } from '@chipless/core';

import type { Queryable } from '../db/pool';
import {
  REGISTRATION_COLUMNS,
  REGISTRATION_TABLES,
  type RegistrationRow,
} from '../registrations/queries';

type ResultRow = RegistrationRow & Pick<AthleteResult, 'rankedElapsedMs' | 'pausedSeconds'>;

/** One row for each registration of the race, with or without a result. */
export async function selectResults(db: Queryable, raceId: string): Promise<ResultRow[]> {
  // pg parses JSON natively, and an array character by character.
  const { rows } = await db.query<ResultRow>(
    `SELECT ${REGISTRATION_COLUMNS},
       coalesce(to_json(results.ranked_elapsed_ms), '[]') AS "rankedElapsedMs",
       coalesce(results.paused_seconds, 0) AS "pausedSeconds"
     FROM ${REGISTRATION_TABLES}
     WHERE registrations.race_id = $1
     ORDER BY registrations.bib`,
    [raceId],
  );
  return rows;
}
