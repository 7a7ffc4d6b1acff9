import type { Run, RunTotals } from '@chipless/core';

/** A race shows its official figures, which leave out anything recorded after the finish line. */
export function getStickerTotals(run: Run): RunTotals {
  if (!run.result) return run;
  return {
    distanceM: run.splits.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
    movingSeconds: run.result.elapsedSeconds,
    avgPaceSecPerKm: run.result.paceSecPerKm,
  };
}
