import type { Race } from '@chipless/core';
import { useMemo } from 'react';

import { type QueryResult, useQuery } from './useQuery';
import { createRaceQuery } from '../services/races/raceCache';

/** A race that the user is registered for also loads offline. */
export function useRace(raceId: string): QueryResult<Race> {
  return useQuery(useMemo(() => createRaceQuery(raceId), [raceId]));
}
