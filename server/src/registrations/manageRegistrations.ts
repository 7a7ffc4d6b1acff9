import { getRaceStatus, type Registration } from '@chipless/core';

import {
  type RegistrationRow,
  selectOptionalRaceId,
  selectRegistrations,
  updateRegistration,
} from './queries';
import { toRegistration } from './registration';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';
import { createNotFoundError, HttpError } from '../http/HttpError';
import { lockOwnRace } from '../races/access';
import type { RaceRecord } from '../races/queries';

/** A registration, and the user who asks to change it. */
export interface RegistrationAccess {
  registrationId: string;
  userId: string;
}

export async function listRegistrations(
  { pool, clock }: AppContext,
  race: RaceRecord,
): Promise<Registration[]> {
  const raceStatus = getRaceStatus(race, clock.getNowMs());
  const rows = await selectRegistrations(pool, [race.id]);
  return rows.map((row) => toRegistration(row, raceStatus));
}

/** A registration in another organizer's race is a 404. */
export function changeRegistration(
  { pool, clock }: AppContext,
  { registrationId, userId }: RegistrationAccess,
  change: Partial<Pick<RegistrationRow, 'bib' | 'isWithdrawn' | 'dqReason'>>,
): Promise<Registration> {
  return runTransaction(pool, async (client) => {
    const raceId = await selectOptionalRaceId(client, registrationId, userId);
    if (!raceId) throw createNotFoundError('Registration');
    const race = await lockOwnRace(client, { raceId, userId });

    const registrations = await selectRegistrations(client, [raceId]);
    const current = registrations.find(({ id }) => id === registrationId);
    if (!current) throw createNotFoundError('Registration');
    if (registrations.some(({ id, bib }) => id !== registrationId && bib === change.bib)) {
      throw new HttpError(409, 'bib_in_use', `Bib ${change.bib} is already in use`);
    }

    const changed = { ...current, ...change };
    await updateRegistration(client, changed);
    return toRegistration(changed, getRaceStatus(race, clock.getNowMs()));
  });
}
