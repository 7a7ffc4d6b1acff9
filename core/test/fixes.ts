import {
  type Fix,
  getPositionAtOffset,
  type LinePosition,
  measureLine,
  MS_PER_SECOND,
} from '../src';

export interface FixOptions {
  /** The time of the first fix, which is at the first position of the line. */
  startedAt: number;
  speedMps?: number;
  intervalMs?: number;
  accuracyM?: number | null;
}

/** Noise-free fixes at a constant speed. The last one is at the end of the line. */
export function createFixesAlongLine(
  line: LinePosition[],
  { startedAt, speedMps = 4, intervalMs = MS_PER_SECOND, accuracyM = 5 }: FixOptions,
): Fix[] {
  const measuredLine = measureLine(line);
  const stepM = (speedMps * intervalMs) / MS_PER_SECOND;
  const stepCount = Math.ceil(Math.round(measuredLine.lengthM) / stepM);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    t: startedAt + index * intervalMs,
    ...getPositionAtOffset(measuredLine, index * stepM),
    accuracyM,
  }));
}
