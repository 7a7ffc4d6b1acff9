import {
  addCalendarDays,
  type EndedRun,
  excludeOverlappingRuns,
  getAveragePaceSecPerKm,
  MIN_PACE_DISTANCE_M,
  MS_PER_SECOND,
  type WeeklySummary,
} from '@chipless/core';

import type { Queryable } from '../db/pool';
import { selectEndedRuns } from '../runs/queries/endedRuns';

const DAY_COUNT = 7;

function sumDistanceM(runs: EndedRun[]): number {
  return runs.reduce((totalM, run) => totalM + run.distanceM, 0);
}

/** A run that is too short to have a pace, such as a workout with no distance, adds no time. */
function getWeightedPaceSecPerKm(runs: EndedRun[]): number | null {
  const runsWithPace = runs.filter((run) => run.distanceM >= MIN_PACE_DISTANCE_M);
  const movingSeconds = runsWithPace.reduce((total, run) => total + run.movingSeconds, 0);
  return getAveragePaceSecPerKm(movingSeconds * MS_PER_SECOND, sumDistanceM(runsWithPace));
}

/** Covers the seven local dates that end with `today`. Race runs count too. */
export async function getWeeklySummary(
  db: Queryable,
  userId: string,
  today: string,
): Promise<WeeklySummary> {
  const from = addCalendarDays(today, 1 - DAY_COUNT);
  const runs = excludeOverlappingRuns(await selectEndedRuns(db, userId, { from, to: today }));
  const days = Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(from, index);
    return { date, distanceM: sumDistanceM(runs.filter((run) => run.localDate === date)) };
  });
  return {
    days,
    distanceM: sumDistanceM(runs),
    runCount: runs.length,
    avgPaceSecPerKm: getWeightedPaceSecPerKm(runs),
  };
}
