import type { Checkpoint } from '../course';
import { MS_PER_SECOND } from '../time';
import { getAveragePaceSecPerKm, type RunTotals, type TrackingState } from '../tracking';

export interface Split {
  /** The order of the checkpoint, or the number of the kilometre, at which the split ends. */
  order: number;
  distanceM: number;
  seconds: number;
  paceSecPerKm: number | null;
}

/** Cumulative figures at the end of a split. */
interface SplitBoundary {
  distanceM: number;
  seconds: number;
}

/** Official times are rounded up to the whole second. `elapsedMs` is an integer, so this is exact. */
export function toOfficialSeconds(elapsedMs: number): number {
  return Math.ceil(elapsedMs / MS_PER_SECOND);
}

/** Splits are differences of rounded times, so they add up to the total. */
function createSplits(boundaries: SplitBoundary[]): Split[] {
  return boundaries.map((boundary, index) => {
    const distanceM = boundary.distanceM - (boundaries[index - 1]?.distanceM ?? 0);
    const seconds = boundary.seconds - (boundaries[index - 1]?.seconds ?? 0);
    const paceSecPerKm = getAveragePaceSecPerKm(seconds * MS_PER_SECOND, distanceM);
    return { order: index + 1, distanceM, seconds, paceSecPerKm };
  });
}

export type TimedCheckpoint = Pick<Checkpoint, 'distanceFromStartM' | 'radiusM'>;

/** The distance at a passage. A checkpoint is timed on entering its radius, and Finish at its line. */
export function getPassageDistanceM(checkpoints: TimedCheckpoint[], order: number): number {
  const checkpoint = checkpoints[order];
  if (!checkpoint) throw new RangeError(`No checkpoint has order ${order}`);
  const { distanceFromStartM, radiusM } = checkpoint;
  return order === checkpoints.length - 1
    ? distanceFromStartM
    : Math.max(0, distanceFromStartM - radiusM);
}

/** Race time starts with the tap on Start, so the first split does too. */
export function getCheckpointSplits(
  rankedElapsedMs: number[],
  checkpoints: TimedCheckpoint[],
): Split[] {
  const boundaries = rankedElapsedMs.map((elapsedMs, order) => ({
    distanceM: getPassageDistanceM(checkpoints, order),
    seconds: toOfficialSeconds(elapsedMs),
  }));
  return createSplits(boundaries.slice(1));
}

/** One split for each whole kilometre, and one for the remaining distance and time. */
export function getKilometreSplits(state: TrackingState, totals: RunTotals): Split[] {
  if (state.odometer.distanceM === 0) return [];
  const boundaries = state.odometer.kilometreElapsedMs
    .map((elapsedMs, index) => ({
      distanceM: (index + 1) * 1000,
      seconds: Math.floor(elapsedMs / MS_PER_SECOND),
    }))
    .filter(({ distanceM }) => distanceM < totals.distanceM);
  return createSplits([
    ...boundaries,
    { distanceM: totals.distanceM, seconds: totals.movingSeconds },
  ]);
}
