import { getDistanceM } from '../geo';
import { MS_PER_SECOND } from '../time';
import type { TimedPoint } from './types';

/** A fast runner's speed. */
const UNOBSERVED_SPEED_MPS = 5;

/** How far a runner is assumed able to move in `movingMs` of recording with no accepted point. */
export function getUnobservedAllowanceM(movingMs: number): number {
  return (UNOBSERVED_SPEED_MPS * movingMs) / MS_PER_SECOND;
}

/** The displacement across a pause, less what the recorded time between the two points explains. */
export function getPausedMovementM(before: TimedPoint | null, after: TimedPoint): number {
  if (!before || before.segment === after.segment) return 0;
  const allowanceM = getUnobservedAllowanceM(after.elapsedMs - before.elapsedMs);
  return Math.max(0, getDistanceM(before, after) - allowanceM);
}
