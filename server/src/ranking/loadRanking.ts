import { createHash } from 'node:crypto';

import { getRaceStatus, type RaceStatus, rankAthletes, type Ranking } from '@chipless/core';

import { selectOptionalVersionedRace, selectResults } from './queries';
import type { AppContext } from '../context';
import { selectCheckpoints } from '../races/courseQueries';
import type { RaceRecord } from '../races/queries';
import { isSlug } from '../races/slug';
import { toRegistration } from '../registrations/registration';

/** Identifies the content of a ranking, and costs far less to read. */
export interface RankingVersion {
  race: RaceRecord;
  status: RaceStatus;
  /** Weak, because it ignores `updatedAt`, so that an unchanged ranking is a 304. */
  etag: string;
}

/** Returns null when no race has `slug`. */
export async function loadRankingVersion(
  { pool, clock }: AppContext,
  slug: string,
): Promise<RankingVersion | null> {
  const race = isSlug(slug) ? await selectOptionalVersionedRace(pool, slug) : null;
  if (!race) return null;
  const status = getRaceStatus(race, clock.getNowMs());
  // The race's settings, checkpoints and categories are fixed at Publish.
  const hash = createHash('sha1').update(`${race.id} ${status} ${race.resultsVersion}`);
  return { race, status, etag: `W/"${hash.digest('base64url')}"` };
}

export async function loadRanking(
  { pool, clock }: AppContext,
  { race, status }: RankingVersion,
): Promise<Ranking> {
  const checkpoints = await selectCheckpoints(pool, race.id);
  const athletes = (await selectResults(pool, race.id)).map((row) => ({
    rankedElapsedMs: row.rankedElapsedMs,
    pausedSeconds: row.pausedSeconds,
    ...toRegistration(row, status),
  }));
  const { name, distanceM, startWindowFrom, timeZone } = race;
  const finishOrder = checkpoints.length - 1;
  return {
    updatedAt: new Date(clock.getNowMs()).toISOString(),
    race: { name, status, distanceM, startWindowFrom, timeZone, finishOrder },
    entries: rankAthletes(athletes, checkpoints),
  };
}
