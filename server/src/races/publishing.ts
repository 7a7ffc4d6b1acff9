import { createTimingPlan, getStartWindowPhase, trimCourse } from '@chipless/core';

import { lockOwnRace, type RaceAccess } from './access';
import { replaceCourse, selectCourse, updateTimingPlan } from './courseQueries';
import { markRaceClosed, markRacePublished } from './queries';
import { createSlug } from './slug';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';
import { HttpError } from '../http/HttpError';

/** Fixes the course and opens registration. Repeating it changes nothing. */
export function publishRace({ pool, clock }: AppContext, access: RaceAccess): Promise<void> {
  return runTransaction(pool, async (client) => {
    const race = await lockOwnRace(client, access);
    if (race.publishedAt !== null) return;
    const nowMs = clock.getNowMs();
    if (getStartWindowPhase(race, nowMs) === 'ended') {
      throw new HttpError(
        409,
        'start_window_ended',
        'The start window has already ended. Change it before you publish.',
      );
    }

    const draftCourse = await selectCourse(client, race.id);
    const course = { ...draftCourse, ...trimCourse(draftCourse) };
    await replaceCourse(client, race.id, course);
    await updateTimingPlan(client, race.id, createTimingPlan(course));
    await markRacePublished(client, race.id, createSlug(race.name), nowMs);
  });
}

/** Publishes the results. Repeating it changes nothing. */
export function closeRace({ pool, clock }: AppContext, access: RaceAccess): Promise<void> {
  return runTransaction(pool, async (client) => {
    const race = await lockOwnRace(client, access);
    if (race.publishedAt === null) {
      throw new HttpError(409, 'race_not_published', 'Publish the race before its results');
    }
    await markRaceClosed(client, race.id, clock.getNowMs());
  });
}
