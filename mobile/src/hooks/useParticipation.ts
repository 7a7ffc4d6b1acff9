import type { RaceSummary } from '@chipless/core';

import { useClockValue } from './useClockValue';
import { useQueuedRuns } from './useQueuedRuns';
import { type Participation, getParticipation } from '../services/races/participation';

export function useParticipation(race: RaceSummary): Participation {
  const queuedRuns = useQueuedRuns();
  return useClockValue((nowMs) => getParticipation(race, queuedRuns, nowMs));
}
