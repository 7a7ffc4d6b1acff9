import { getRaceStatus, type RaceSummary } from '@chipless/core';

import type { RaceRecord } from './queries';
import type { Queryable } from '../db/pool';
import { type RegistrationRow, selectRegistrations } from '../registrations/queries';
import { countActiveRegistrations, toRegistration } from '../registrations/registration';

/** `registrations` are all those of `race`. The summary shows only that of `userId`. */
export function toRaceSummary(
  race: RaceRecord,
  registrations: RegistrationRow[],
  userId: string,
  nowMs: number,
): RaceSummary {
  const status = getRaceStatus(race, nowMs);
  const ownRegistration = registrations.find((registration) => registration.userId === userId);
  return {
    id: race.id,
    name: race.name,
    status,
    startWindowFrom: race.startWindowFrom,
    startWindowTo: race.startWindowTo,
    timeZone: race.timeZone,
    distanceM: race.distanceM,
    capacity: race.capacity,
    registrationCount: countActiveRegistrations(registrations),
    publicSlug: race.publicSlug,
    registration: ownRegistration ? toRegistration(ownRegistration, status) : null,
  };
}

export async function summarizeRaces(
  db: Queryable,
  races: RaceRecord[],
  userId: string,
  nowMs: number,
): Promise<RaceSummary[]> {
  const raceIds = races.map(({ id }) => id);
  const registrations = await selectRegistrations(db, raceIds);
  return races.map((race) => {
    const raceRegistrations = registrations.filter(({ raceId }) => raceId === race.id);
    return toRaceSummary(race, raceRegistrations, userId, nowMs);
  });
}
