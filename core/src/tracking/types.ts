import type { LatLng } from '../geo';

/** A position as the device reports it. */
export interface Fix extends LatLng {
  /** Epoch milliseconds. */
  t: number;
  /** The reported error radius; null for imported workouts whose source reports none. */
  accuracyM: number | null;
}

/** A fix that lies inside a recording segment. */
export interface TrackPoint extends Fix {
  /** An index into the run's segments. */
  segment: number;
}

/** The interval from Start or Resume to Pause or Finish, in epoch milliseconds. */
export interface Segment {
  startedAt: number;
  endedAt: number | null;
}

export interface TimedPoint extends TrackPoint {
  /** The moving time from Start to this point. */
  elapsedMs: number;
}

/**
 * Straight movement between two accepted points. Where the track is discontinuous (its first
 * point, a pause or a jump), `from` equals `to`, so nothing is added or interpolated.
 */
export interface Step {
  from: TimedPoint;
  to: TimedPoint;
}
