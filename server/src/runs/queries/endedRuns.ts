import type { EndedRun } from '@chipless/core';

import type { Queryable } from '../../db/pool';

interface EndedRunRow extends EndedRun {
  isFreeOrImported: boolean;
}

/** The user's ended runs whose local date is from `from` to `to`, inclusive. */
export async function selectEndedRuns(
  db: Queryable,
  userId: string,
  { from, to }: { from: string; to: string },
): Promise<EndedRunRow[]> {
  const { rows } = await db.query<EndedRunRow>(
    `SELECT round(date_part('epoch', started_at) * 1000) AS "startedAtMs",
            round(date_part('epoch', ended_at) * 1000) AS "endedAtMs",
            local_date AS "localDate", distance_m AS "distanceM", moving_seconds AS "movingSeconds",
            race_id IS NULL OR source = 'health_import' AS "isFreeOrImported"
     FROM runs
     WHERE user_id = $1 AND local_date BETWEEN $2 AND $3 AND ended_at IS NOT NULL
     ORDER BY started_at, id`,
    [userId, from, to],
  );
  return rows;
}
