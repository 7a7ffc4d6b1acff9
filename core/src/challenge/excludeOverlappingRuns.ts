export interface EndedRun {
  startedAtMs: number;
  endedAtMs: number;
  /** The date of the start in the runner's time zone. */
  localDate: string;
  distanceM: number;
  movingSeconds: number;
}

/** A linked list of runs that do not overlap, from the last to the first. */
interface RunSequence {
  lastRun: EndedRun;
  previous: RunSequence | undefined;
  totalDistanceM: number;
}

/**
 * Runs that overlap in time are recordings of the same activity, such as a phone run and a watch
 * workout. Returns, in time order, the runs without overlap that have the greatest total distance
 * (weighted interval scheduling), so a further recording never lowers a total.
 */
export function excludeOverlappingRuns(runs: EndedRun[]): EndedRun[] {
  const runsByEnd = [...runs].sort((first, second) => first.endedAtMs - second.endedAtMs);

  // Ascending by both end time and total distance.
  const bestSequences: RunSequence[] = [];
  for (const run of runsByEnd) {
    const previous = bestSequences.findLast(({ lastRun }) => lastRun.endedAtMs <= run.startedAtMs);
    const totalDistanceM = (previous?.totalDistanceM ?? 0) + run.distanceM;
    if (totalDistanceM >= (bestSequences.at(-1)?.totalDistanceM ?? 0)) {
      bestSequences.push({ lastRun: run, previous, totalDistanceM });
    }
  }

  const selectedRuns: EndedRun[] = [];
  for (let sequence = bestSequences.at(-1); sequence; sequence = sequence.previous) {
    selectedRuns.push(sequence.lastRun);
  }
  return selectedRuns.reverse();
}
