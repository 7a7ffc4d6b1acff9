import type { LatLng, LinePosition } from '../geo';

export interface Checkpoint extends LatLng {
  /** 0 is Start, and the highest order is Finish. */
  order: number;
  radiusM: number;
  distanceFromStartM: number;
}

export interface Course {
  line: LinePosition[];
  /** Indexed by `order`. */
  checkpoints: Checkpoint[];
}

/** The line of a course, before it has checkpoints. */
export interface CourseLine {
  line: LinePosition[];
  /**
   * The length of the track before simplification, which shortens `line`. Every
   * `distanceFromStartM` is on this scale.
   */
  lengthM: number;
}

export type MeasuredCourse = Course & CourseLine;
