import type { Race } from '@chipless/core';

import { getVisibleRace, type RaceAccess } from './access';
import { selectCourse } from './courseQueries';
import { selectCategories } from './queries';
import { toRaceSummary } from './summarizeRaces';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';
import { selectRegistrations } from '../registrations/queries';

export function getRace({ pool, clock }: AppContext, access: RaceAccess): Promise<Race> {
  return runTransaction(pool, async (client) => {
    // One snapshot, so that a concurrent change to a draft is seen whole or not at all.
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    const race = await getVisibleRace(client, access);
    const registrations = await selectRegistrations(client, [race.id]);
    const course = await selectCourse(client, race.id);
    const categories = await selectCategories(client, race.id);
    return {
      ...toRaceSummary(race, registrations, access.userId, clock.getNowMs()),
      courseGeoJson: { type: 'LineString', coordinates: course.line },
      courseLengthM: course.lengthM,
      checkpointSpacingM: course.checkpointSpacingM,
      gpxTrackCount: course.trackCount,
      checkpoints: course.checkpoints,
      categories: categories.map(({ id, ...category }) => category),
    };
  });
}
