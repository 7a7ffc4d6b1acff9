import {
  type CreateRegistrationRequest,
  findCategory,
  getRaceStatus,
  getStartWindowPhase,
  type Registration,
} from '@chipless/core';

import {
  insertRegistration,
  type RegistrationRow,
  selectRegistration,
  selectRegistrations,
} from './queries';
import { countActiveRegistrations, toRegistration } from './registration';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';
import { HttpError } from '../http/HttpError';
import { getVisibleRace, type RaceAccess } from '../races/access';
import { lockRace, type RaceRecord, selectCategories } from '../races/queries';
import { updateProfile } from '../users/profile';

function assertRegistrationOpen(
  race: RaceRecord,
  registrations: RegistrationRow[],
  nowMs: number,
): void {
  const status = getRaceStatus(race, nowMs);
  if (status === 'draft') {
    throw new HttpError(409, 'race_not_published', 'Registration opens when the race is published');
  }
  if (status === 'closed' || getStartWindowPhase(race, nowMs) === 'ended') {
    throw new HttpError(409, 'registration_closed', 'Registration has closed');
  }
  if (countActiveRegistrations(registrations) >= race.capacity) {
    throw new HttpError(409, 'race_full', 'Race full');
  }
}

/** Continues the sequence, past any bib that the organizer has already given to someone. */
function getNextBib(registrations: RegistrationRow[]): number {
  const usedBibs = new Set(registrations.map(({ bib }) => bib));
  let bib = registrations.length + 1;
  while (usedBibs.has(bib)) bib += 1;
  return bib;
}

/** Registering again returns the same registration. */
export function registerAthlete(
  { pool, clock }: AppContext,
  access: RaceAccess,
  athlete: CreateRegistrationRequest,
): Promise<Registration> {
  return runTransaction(pool, async (client) => {
    const nowMs = clock.getNowMs();
    // This locks the user before the race. A refusal below rolls it back.
    await updateProfile(client, access.userId, athlete, nowMs);
    await lockRace(client, access.raceId);
    const race = await getVisibleRace(client, access);
    const raceStatus = getRaceStatus(race, nowMs);

    const registrations = await selectRegistrations(client, [race.id]);
    const existing = registrations.find(({ userId }) => userId === access.userId);
    if (existing?.isWithdrawn) {
      throw new HttpError(409, 'withdrawn', 'The organizer has withdrawn you from this race');
    }
    if (existing) return toRegistration(existing, raceStatus);

    assertRegistrationOpen(race, registrations, nowMs);
    const category = findCategory(await selectCategories(client, race.id), athlete, race);
    const registrationId = await insertRegistration(client, {
      ...access,
      bib: getNextBib(registrations),
      categoryId: category?.id ?? null,
    });
    return toRegistration(await selectRegistration(client, registrationId), raceStatus);
  });
}
