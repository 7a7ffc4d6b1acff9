import {
  getRegistrationStatus,
  OPEN_CATEGORY_LABEL,
  type RaceStatus,
  type Registration,
} from '@chipless/core';

import type { RegistrationRow } from './queries';

function getPublicName({ userId, displayName }: RegistrationRow): string {
  if (userId === null) return 'Deleted athlete';
  return displayName ?? 'Unnamed athlete';
}

export function toRegistration(row: RegistrationRow, raceStatus: RaceStatus): Registration {
  return {
    id: row.id,
    bib: row.bib,
    name: getPublicName(row),
    categoryLabel: row.categoryLabel ?? OPEN_CATEGORY_LABEL,
    status: getRegistrationStatus(row, raceStatus),
    dqReason: row.dqReason,
  };
}

/** The number that counts against the race's capacity. */
export function countActiveRegistrations(registrations: RegistrationRow[]): number {
  return registrations.filter(({ isWithdrawn }) => !isWithdrawn).length;
}
