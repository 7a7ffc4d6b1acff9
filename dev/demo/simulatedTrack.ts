import {
  type Fix,
  getPositionAtOffset,
  type LinePosition,
  type MeasuredLine,
  measureLine,
  MS_PER_SECOND,
} from '@chipless/core';
import { createLine, type Vertex } from '@chipless/core/test/geometry';

const LOOP_VERTEX_COUNT = 200;

/** About 2 m. */
const DRIFT_DEGREES = 0.00002;

/** An irregular closed loop. Each `variant` has a different shape. */
export function createLoopLine(lengthM: number, variant: number = 0): LinePosition[] {
  function createScaledLoop(scaleM: number): LinePosition[] {
    const vertices = Array.from({ length: LOOP_VERTEX_COUNT + 1 }, (_, index): Vertex => {
      const angle = (2 * Math.PI * index) / LOOP_VERTEX_COUNT;
      const radiusM =
        scaleM * (1 + 0.2 * Math.sin(3 * angle + variant) + 0.08 * Math.cos(5 * angle));
      return [1.6 * radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
    });
    return createLine(...vertices);
  }
  return createScaledLoop(lengthM / measureLine(createScaledLoop(1)).lengthM);
}

/** The fix at time `t` of a runner who is `offsetM` along `line`, with a slow drift for noise. */
export function createSimulatedFix(line: MeasuredLine, offsetM: number, t: number): Fix {
  const { lat, lng } = getPositionAtOffset(line, offsetM);
  const seconds = t / MS_PER_SECOND;
  return {
    t,
    lat: lat + DRIFT_DEGREES * Math.sin(seconds / 7),
    lng: lng + DRIFT_DEGREES * Math.cos(seconds / 11),
    accuracyM: 5,
  };
}

export interface SimulatedEffort {
  line: MeasuredLine;
  startedAt: number;
  speedMps: number;
  /** Shifts the runner's surges against those of the others, so that positions change. */
  surgePhase: number;
}

/** One fix a second from the start of the line until 5 s after its end. */
export function createSimulatedFixes({
  line,
  startedAt,
  speedMps,
  surgePhase,
}: SimulatedEffort): Fix[] {
  const fixes: Fix[] = [];
  for (let offsetM = 0; offsetM < line.lengthM + 5 * speedMps;) {
    fixes.push(createSimulatedFix(line, offsetM, startedAt + fixes.length * MS_PER_SECOND));
    offsetM += speedMps * (1 + 0.2 * Math.sin(fixes.length / 40 + surgePhase));
  }
  return fixes;
}
