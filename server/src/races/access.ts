import type { Request, Response } from 'express';
import type { PoolClient } from 'pg';

import { lockRace, type RaceRecord, selectOptionalRace } from './queries';
import { getCaller } from '../auth/middleware';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../http/HttpError';
import { parseId } from '../http/parseRequest';

/** A race, and the user who asks for it. */
export interface RaceAccess {
  raceId: string;
  userId: string;
}

/** For a route under `/races/:id`. */
export function parseRaceAccess(request: Request, response: Response): RaceAccess {
  return { raceId: parseId(request.params.id, 'Race'), userId: getCaller(response).userId };
}

/** A draft is a 404 for everyone but its organizer. */
export async function getVisibleRace(
  db: Queryable,
  { raceId, userId }: RaceAccess,
): Promise<RaceRecord> {
  const race = await selectOptionalRace(db, raceId);
  if (!race || (race.publishedAt === null && race.organizerId !== userId)) {
    throw createNotFoundError('Race');
  }
  return race;
}

/** Another organizer's race is a 404. */
export async function getOwnRace(db: Queryable, access: RaceAccess): Promise<RaceRecord> {
  const race = await selectOptionalRace(db, access.raceId);
  if (race?.organizerId !== access.userId) throw createNotFoundError('Race');
  return race;
}

export async function lockOwnRace(client: PoolClient, access: RaceAccess): Promise<RaceRecord> {
  await lockRace(client, access.raceId);
  return getOwnRace(client, access);
}
