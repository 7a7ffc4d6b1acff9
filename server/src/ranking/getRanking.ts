import { getRaceStatus, rankAthletes, type Ranking } from '@chipless/core';

import { selectResults } from './queries';
import type { AppContext } from '../context';
import { selectCheckpoints } from '../races/courseQueries';
import { selectOptionalRaceBySlug } from '../races/queries';
import { isSlug } from '../races/slug';
import { toRegistration } from '../registrations/registration';

/** Returns null when no race has `slug`. */
export async function getRanking(
  { pool, clock }: AppContext,
  slug: string,
): Promise<Ranking | null> {
  const race = isSlug(slug) ? await selectOptionalRaceBySlug(pool, slug) : null;
  if (!race) return null;

  const nowMs = clock.getNowMs();
  const status = getRaceStatus(race, nowMs);
  const checkpoints = await selectCheckpoints(pool, race.id);
  const rows = await selectResults(pool, race.id);
  const athletes = rows.map((row) => ({ ...row, ...toRegistration(row, status) }));
  const { name, distanceM, startWindowFrom, timeZone } = race;
  const finishOrder = checkpoints.length - 1;
  return {
    updatedAt: new Date(nowMs).toISOString(),
    race: { name, status, distanceM, startWindowFrom, timeZone, finishOrder },
    entries: rankAthletes(athletes, checkpoints),
  };
}
