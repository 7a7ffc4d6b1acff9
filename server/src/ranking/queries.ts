import type { AthleteResult } from '@chipless/core';

import type { Queryable } from '../db/pool';
import { RACE_COLUMNS, type RaceRecord, type RaceRow, toRaceRecord } from '../races/queries';
import {
  REGISTRATION_COLUMNS,
  REGISTRATION_TABLES,
  type RegistrationRow,
} from '../registrations/queries';

type ResultRow = RegistrationRow & Pick<AthleteResult, 'rankedElapsedMs' | 'pausedSeconds'>;

interface VersionedRace extends RaceRecord {
  /** Changes with any of the race's registrations, athletes and results. */
  resultsVersion: string | null;
}

/**
 * A row's `xmin` is the transaction that last wrote it. With subqueries each row is an index
 * lookup, where a join can scan all of `users` and `results`.
 */
export async function selectOptionalVersionedRace(
  db: Queryable,
  slug: string,
): Promise<VersionedRace | null> {
  const { rows } = await db.query<RaceRow & Pick<VersionedRace, 'resultsVersion'>>({
    name: 'selectOptionalVersionedRace',
    text: `SELECT ${RACE_COLUMNS}, (
       SELECT string_agg(concat_ws(' ',
         registrations.xmin,
         (SELECT xmin FROM users WHERE users.id = registrations.user_id),
         (SELECT xmin FROM results WHERE results.registration_id = registrations.id)
       ), ',' ORDER BY registrations.bib)
       FROM registrations WHERE registrations.race_id = races.id
     ) AS "resultsVersion"
     FROM races WHERE public_slug = $1`,
    values: [slug],
  });
  const [row] = rows;
  return row ? { resultsVersion: row.resultsVersion, ...toRaceRecord(row) } : null;
}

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
