import { MIN_COURSE_LENGTH_M } from '../api/limits';
import {
  getClosestApproach,
  getPositionAtOffset,
  interpolateNumber,
  type LatLng,
  type LineVertex,
  type MeasuredLine,
} from '../geo';
import { MIN_CHECKPOINT_GAP_M } from './checkpoints';
import { getRaceDistanceM, measureCourseLine, sliceLine } from './courseLine';
import type { Checkpoint, MeasuredCourse } from './types';

/** The limit of `getShiftPenaltyM`. It exceeds the GPS error between two recordings of one lap. */
const MAX_SHIFT_PENALTY_M = 30;

/** A shift of one lap of an athletics track has half the maximum penalty. */
const HALF_PENALTY_SHIFT_M = 400;

/** A checkpoint's `distanceFromStartM`, and the values that it may take. */
interface MovementRange {
  currentM: number;
  minM: number;
  maxM: number;
}

function getMovementRange({ checkpoints, lengthM }: MeasuredCourse, order: number): MovementRange {
  const currentM = checkpoints[order]?.distanceFromStartM;
  if (currentM === undefined) throw new RangeError(`No checkpoint has order ${order}`);
  const previous = checkpoints[order - 1];
  const next = checkpoints[order + 1];
  const minM = previous ? previous.distanceFromStartM + MIN_CHECKPOINT_GAP_M : 0;
  const maxM = next ? next.distanceFromStartM - MIN_CHECKPOINT_GAP_M : lengthM;

  // Start and Finish must also leave a race of the minimum length between them.
  const excessM = getRaceDistanceM(checkpoints) - MIN_COURSE_LENGTH_M;
  return {
    currentM,
    minM: next ? minM : Math.max(minM, currentM - excessM),
    maxM: previous ? maxM : Math.min(maxM, currentM + excessM),
  };
}

/** Makes the nearest pass win where laps or an out-and-back put several passes on one spot. */
function getShiftPenaltyM(shiftM: number): number {
  return (MAX_SHIFT_PENALTY_M * shiftM) / (shiftM + HALF_PENALTY_SHIFT_M);
}

function findSnapOffsetM(vertices: LineVertex[], position: LatLng, currentM: number): number {
  let best = { offsetM: currentM, costM: Infinity };
  vertices.forEach((to, index) => {
    const from = vertices[index - 1] ?? to;
    const { fraction, distanceM } = getClosestApproach(from, to, position);
    const offsetM = interpolateNumber(from.offsetM, to.offsetM, fraction);
    const costM = distanceM + getShiftPenaltyM(Math.abs(offsetM - currentM));
    if (costM < best.costM) best = { offsetM, costM };
  });
  return best.offsetM;
}

function setCheckpointOffset(
  checkpoints: Checkpoint[],
  order: number,
  line: MeasuredLine,
  offsetM: number,
): Checkpoint[] {
  const distanceFromStartM = Math.round(offsetM);
  const position = getPositionAtOffset(line, distanceFromStartM);
  return checkpoints.map((checkpoint) =>
    checkpoint.order === order ? { ...checkpoint, ...position, distanceFromStartM } : checkpoint,
  );
}

/** Snaps the checkpoint to the point nearest to `position` on the course between its neighbours. */
export function moveCheckpoint(
  course: MeasuredCourse,
  order: number,
  position: LatLng,
): Checkpoint[] {
  const { currentM, minM, maxM } = getMovementRange(course, order);
  const line = measureCourseLine(course);
  const offsetM = findSnapOffsetM(sliceLine(line, minM, maxM), position, currentM);
  return setCheckpointOffset(course.checkpoints, order, line, offsetM);
}

/** Moves the checkpoint `deltaM` along the course, as far as its neighbours allow. */
export function shiftCheckpoint(
  course: MeasuredCourse,
  order: number,
  deltaM: number,
): Checkpoint[] {
  const { currentM, minM, maxM } = getMovementRange(course, order);
  const offsetM = Math.min(maxM, Math.max(minM, currentM + deltaM));
  return setCheckpointOffset(course.checkpoints, order, measureCourseLine(course), offsetM);
}

/** Renumbers the later checkpoints. Start and Finish are never deleted. */
export function deleteCheckpoint(checkpoints: Checkpoint[], order: number): Checkpoint[] {
  if (order === 0 || order === checkpoints.length - 1) return checkpoints;
  return checkpoints
    .filter((checkpoint) => checkpoint.order !== order)
    .map((checkpoint, index) => ({ ...checkpoint, order: index }));
}
