import {
  addCalendarDays,
  type Challenge,
  type CreateChallengeRequest,
  type EndedRun,
  getChallengeProgress,
  getLocalDate,
} from '@chipless/core';

import type { AppContext } from '../context';
import {
  type ChallengeRow,
  insertChallengeEntry,
  type ListedChallengeRow,
  selectActiveChallenges,
  selectListedChallenges,
  selectOptionalChallenge,
  upsertChallenge,
} from './queries';
import type { Queryable } from '../db/pool';
import { createNotFoundError, HttpError } from '../http/HttpError';
import { selectEndedRuns } from '../runs/queries/endedRuns';

/** A joined challenge stays in the list for this many days after its last day. */
const ENDED_CHALLENGE_DAY_COUNT = 31;

/** UTC-12, where each date ends last. The Etc zones invert the sign. */
const LAST_TIME_ZONE = 'Etc/GMT+12';

function hasEndedEverywhere({ to }: CreateChallengeRequest, nowMs: number): boolean {
  return to < getLocalDate(nowMs, LAST_TIME_ZONE);
}

/** Reads the runs that can count toward any of `challenges` in one query. */
async function listEligibleRuns(
  db: Queryable,
  userId: string,
  challenges: ChallengeRow[],
): Promise<EndedRun[]> {
  const dates = challenges.flatMap(({ from, to }) => [from, to]).sort();
  const from = dates.at(0);
  const to = dates.at(-1);
  if (!from || !to) return [];
  const runs = await selectEndedRuns(db, userId, { from, to });
  return runs.filter((run) => run.isFreeOrImported);
}

async function addProgress(
  db: Queryable,
  userId: string,
  rows: ListedChallengeRow[],
): Promise<Challenge[]> {
  const joinedRows = rows.filter((row) => row.isJoined);
  const runs = await listEligibleRuns(db, userId, joinedRows);
  return rows.map(({ isJoined, ...challenge }) => ({
    ...challenge,
    entry: isJoined ? getChallengeProgress(challenge, runs) : null,
  }));
}

export async function listChallenges(
  db: Queryable,
  userId: string,
  today: string,
): Promise<Challenge[]> {
  const endedSince = addCalendarDays(today, -ENDED_CHALLENGE_DAY_COUNT);
  return addProgress(db, userId, await selectListedChallenges(db, userId, { today, endedSince }));
}

export async function listActiveChallenges(
  db: Queryable,
  userId: string,
  today: string,
): Promise<Challenge[]> {
  return addProgress(db, userId, await selectActiveChallenges(db, userId, today));
}

export async function createChallenge(
  { pool, clock }: AppContext,
  request: CreateChallengeRequest,
): Promise<Challenge> {
  if (hasEndedEverywhere(request, clock.getNowMs())) {
    throw new HttpError(400, 'invalid_request', 'The last day is in the past');
  }
  return { ...(await upsertChallenge(pool, request)), entry: null };
}

/** Runs from before the user joined count too. Joining twice changes nothing. */
export async function joinChallenge(
  { pool, clock }: AppContext,
  userId: string,
  challengeId: string,
): Promise<Challenge> {
  const challenge = await selectOptionalChallenge(pool, challengeId);
  if (!challenge) throw createNotFoundError('Challenge');
  if (hasEndedEverywhere(challenge, clock.getNowMs())) {
    throw new HttpError(409, 'challenge_ended', 'This challenge has ended');
  }
  await insertChallengeEntry(pool, userId, challengeId);
  const runs = await listEligibleRuns(pool, userId, [challenge]);
  return { ...challenge, entry: getChallengeProgress(challenge, runs) };
}
