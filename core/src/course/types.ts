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
