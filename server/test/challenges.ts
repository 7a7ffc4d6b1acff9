import type { Challenge, CreateChallengeRequest } from '@chipless/core';

import { getSuccessBody, type HttpClient } from './httpClient';

/** Its dates include `INITIAL_NOW_MS`. */
export const CHALLENGE_REQUEST: CreateChallengeRequest = {
  name: 'March 10K',
  targetKm: 10,
  from: '2027-03-01',
  to: '2027-03-31',
};

export function createChallenge(
  organizer: HttpClient,
  overrides?: Partial<CreateChallengeRequest>,
): Promise<Challenge> {
  return organizer.post('/challenges', { ...CHALLENGE_REQUEST, ...overrides }).then(getSuccessBody);
}

export function joinChallenge(runner: HttpClient, { id }: Challenge): Promise<Challenge> {
  return runner.post(`/challenges/${id}/join`).then(getSuccessBody);
}
