import { type Course, getRaceCourse, type Race } from '@chipless/core';
import { useMemo } from 'react';

/** Referentially stable, so that the map does not re-render with its parent. */
export function useCourse(race: Race | null | undefined): Course | undefined {
  return useMemo(() => (race ? getRaceCourse(race) : undefined), [race]);
}
