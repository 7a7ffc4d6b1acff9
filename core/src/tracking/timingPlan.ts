import type { Checkpoint, Course } from '../course';
import {
  getClosestApproach,
  getDistanceM,
  getPositionAtOffset,
  getVector,
  interpolateNumber,
  type MeasuredLine,
  measureLine,
  type Vector,
} from '../geo';

/** Position noise can carry a runner this far from the course towards a checkpoint. */
const VISIT_MARGIN_M = 10;

/** The finish line is perpendicular to the course's last chord of this length. */
const FINISH_CHORD_M = 15;

export interface PlannedCheckpoint extends Checkpoint {
  /** The `distanceFromStartM` at which the course last comes near the checkpoint before it is due. */
  earlierVisitM: number | null;
}

/** What the reducer needs of a course, as plain JSON and without the line. */
export interface TimingPlan {
  checkpoints: PlannedCheckpoint[];
  /** The unit vector along which the course crosses the finish line. */
  finishDirection: Vector;
}

/** A closest approach under this distance counts as a passage. */
export function getOuterRadiusM({ radiusM }: Checkpoint): number {
  return 2 * radiusM;
}

/** Returns the line offset of the closest approach for each time the line comes near `checkpoint`. */
function findVisitOffsetsM({ vertices }: MeasuredLine, checkpoint: Checkpoint): number[] {
  const nearM = getOuterRadiusM(checkpoint) + VISIT_MARGIN_M;
  const approaches: { offsetM: number; distanceM: number }[] = [];
  // The line cannot come near the checkpoint sooner than a straight line to it would.
  let nextPossibleOffsetM = 0;
  vertices.forEach((to, index) => {
    if (to.offsetM < nextPossibleOffsetM) return;
    const from = vertices[index - 1] ?? to;
    const { fraction, distanceM } = getClosestApproach(from, to, checkpoint);
    const offsetM = interpolateNumber(from.offsetM, to.offsetM, fraction);
    if (distanceM < nearM) approaches.push({ offsetM, distanceM });
    nextPossibleOffsetM = to.offsetM + getDistanceM(to, checkpoint) - nearM;
  });

  // Approaches less than the zone's diameter apart belong to one visit, which the closest represents.
  const visitOffsetsM: number[] = [];
  for (const { offsetM } of approaches.sort(
    (first, second) => first.distanceM - second.distanceM,
  )) {
    if (visitOffsetsM.every((visitM) => Math.abs(visitM - offsetM) > 2 * nearM)) {
      visitOffsetsM.push(offsetM);
    }
  }
  return visitOffsetsM.sort((firstM, secondM) => firstM - secondM);
}

interface Visits {
  dueOffsetM: number;
  earlierOffsetM: number | undefined;
}

/** The visit that is due is the one nearest to `expectedOffsetM`. */
function findVisits(line: MeasuredLine, checkpoint: Checkpoint, expectedOffsetM: number): Visits {
  const offsetsM = findVisitOffsetsM(line, checkpoint);
  const errorsM = offsetsM.map((offsetM) => Math.abs(offsetM - expectedOffsetM));
  const dueIndex = errorsM.indexOf(Math.min(...errorsM));
  return {
    dueOffsetM: offsetsM[dueIndex] ?? expectedOffsetM,
    earlierOffsetM: offsetsM[dueIndex - 1],
  };
}

function getFinishDirection(line: MeasuredLine, finishOffsetM: number): Vector {
  const finish = getPositionAtOffset(line, finishOffsetM);
  // A recorded course can end in a cluster of points, logged while its author stood at the finish.
  let offsetM = finishOffsetM;
  while (offsetM > 0 && getDistanceM(getPositionAtOffset(line, offsetM), finish) < FINISH_CHORD_M) {
    offsetM -= 1;
  }
  const { eastM, northM } = getVector(getPositionAtOffset(line, offsetM), finish);
  const bearing = Math.atan2(eastM, northM);
  return { eastM: Math.sin(bearing), northM: Math.cos(bearing) };
}

/** Costs the line's length times the checkpoint count, so compute it once for a race and store it. */
export function createTimingPlan(course: Course): TimingPlan {
  const line = measureLine(course.line);
  const checkpoints: PlannedCheckpoint[] = [];
  // A simplified line is shorter than the measured course, so each leg starts from the last match.
  let lineOffsetM = 0;
  for (const checkpoint of course.checkpoints) {
    const legM = checkpoint.distanceFromStartM - (checkpoints.at(-1)?.distanceFromStartM ?? 0);
    const { dueOffsetM, earlierOffsetM } = findVisits(line, checkpoint, lineOffsetM + legM);
    const earlierVisitM =
      earlierOffsetM === undefined
        ? null
        : Math.round(checkpoint.distanceFromStartM - (dueOffsetM - earlierOffsetM));
    checkpoints.push({ ...checkpoint, earlierVisitM });
    lineOffsetM = dueOffsetM;
  }
  return { checkpoints, finishDirection: getFinishDirection(line, lineOffsetM) };
}
