import { createTimingPlan, getRaceCourse, type Race } from '@chipless/core';

import type { RunRace } from './types';

export function createRunRace(race: Race): RunRace {
  const { id, name, publicSlug, registration, startWindowFrom, startWindowTo } = race;
  if (publicSlug === null || registration === null) {
    throw new RangeError(`Race ${id} must have a publicSlug and a registration`);
  }
  const plan = createTimingPlan(getRaceCourse(race));
  return { id, name, publicSlug, bib: registration.bib, startWindowFrom, startWindowTo, plan };
}
