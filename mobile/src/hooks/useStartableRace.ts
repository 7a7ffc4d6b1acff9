import type { RaceSummary } from '@chipless/core';

import { useClockValue } from './useClockValue';
import { useQueuedRuns } from './useQueuedRuns';
import { canStartRace } from '../services/races/participation';

/** The first of `races` that the user can start now. */
export function useStartableRace(races: RaceSummary[]): RaceSummary | undefined {
  const queuedRuns = useQueuedRuns();
  return useClockValue((nowMs) => races.find((race) => canStartRace(race, queuedRuns, nowMs)));
}
