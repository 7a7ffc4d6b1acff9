import { createHash } from 'node:crypto';

import { type AthleteResult, type Checkpoint, getRaceStatus, type Ranking } from '@chipless/core';

import { selectResults } from './queries';
import type { AppContext } from '../context';
import { selectCheckpoints } from '../races/courseQueries';
import { selectOptionalRaceBySlug } from '../races/queries';
import { isSlug } from '../races/slug';
import { toRegistration } from '../registrations/registration';

/** Everything that a ranking is computed from. */
export interface RankingSnapshot extends Omit<Ranking, 'entries'> {
  checkpoints: Checkpoint[];
  athletes: AthleteResult[];
  /** Weak, because it ignores `updatedAt`, so that an unchanged ranking is a 304. */
  etag: string;
}

function createWeakEtag(content: object): string {
  return `W/"${createHash('sha1').update(JSON.stringify(content)).digest('base64url')}"`;
}

/** Returns null when no race has `slug`. */
export async function loadSnapshot(
  { pool, clock }: AppContext,
  slug: string,
): Promise<RankingSnapshot | null> {
  const race = isSlug(slug) ? await selectOptionalRaceBySlug(pool, slug) : null;
  if (!race) return null;

  const nowMs = clock.getNowMs();
  const status = getRaceStatus(race, nowMs);
  const checkpoints = await selectCheckpoints(pool, race.id);
  const rows = await selectResults(pool, race.id);
  const { name, distanceM, startWindowFrom, timeZone } = race;
  const finishOrder = checkpoints.length - 1;
  const content = {
    race: { name, status, distanceM, startWindowFrom, timeZone, finishOrder },
    checkpoints,
    athletes: rows.map((row) => ({ ...row, ...toRegistration(row, status) })),
  };
  return { ...content, updatedAt: new Date(nowMs).toISOString(), etag: createWeakEtag(content) };
}
