import type { Challenge } from '@chipless/core';

type ChallengeState = 'upcoming' | 'active' | 'ended' | 'completed';

/** `today` is the runner's local date as YYYY-MM-DD. The first and the last day both count. */
export function getChallengeState({ from, to, entry }: Challenge, today: string): ChallengeState {
  if (entry?.completedAt) return 'completed';
  if (today < from) return 'upcoming';
  return today > to ? 'ended' : 'active';
}
