import { z } from 'zod';

import type { Challenge } from './challenges';
import { timeZoneSchema } from './fields';
import type { RaceSummary } from './races';

/** `timeZone` determines the caller's current date. */
export const timeZoneQuerySchema = z.object({ timeZone: timeZoneSchema.default('UTC') });

export interface WeeklySummary {
  /** Seven local dates, oldest first, ending today. */
  days: { date: string; distanceM: number }[];
  distanceM: number;
  runCount: number;
  /** Weighted by distance. */
  avgPaceSecPerKm: number | null;
}

export interface HomeSummary {
  week: WeeklySummary;
  upcomingRaces: RaceSummary[];
  activeChallenges: Challenge[];
}
