import BigNumber from 'bignumber.js';

import type { Challenge } from '../api';
import { type EndedRun, excludeOverlappingRuns } from './excludeOverlappingRuns';

/**
 * Adds up the `runs` inside the challenge's dates. `completedAt` is the end of the run that reached
 * the target.
 */
export function getChallengeProgress(
  { targetKm, from, to }: Pick<Challenge, 'targetKm' | 'from' | 'to'>,
  runs: EndedRun[],
): NonNullable<Challenge['entry']> {
  const runsInDates = runs.filter(({ localDate }) => from <= localDate && localDate <= to);
  const targetM = new BigNumber(targetKm).times(1000);

  let totalM = new BigNumber(0);
  let completedAt: string | null = null;
  for (const { distanceM, endedAtMs } of excludeOverlappingRuns(runsInDates)) {
    totalM = totalM.plus(distanceM);
    if (totalM.isGreaterThanOrEqualTo(targetM)) completedAt ??= new Date(endedAtMs).toISOString();
  }
  return { kmDone: totalM.dividedBy(1000).toNumber(), completedAt };
}
