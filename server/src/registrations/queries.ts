import type { RegistrationFacts } from '@chipless/core';
import type { PoolClient } from 'pg';

import { getOnlyRow } from '../db/getOnlyRow';
import type { Queryable } from '../db/pool';

export interface RegistrationRow extends RegistrationFacts {
  id: string;
  raceId: string;
  /** Null once the athlete has deleted their account. */
  userId: string | null;
  bib: number;
  displayName: string | null;
  /** Null for the Open category. */
  categoryLabel: string | null;
}

/** The select list of a `RegistrationRow`, from `REGISTRATION_TABLES`. */
export const REGISTRATION_COLUMNS = `
  registrations.id, registrations.race_id AS "raceId", registrations.user_id AS "userId",
  registrations.bib, registrations.is_withdrawn AS "isWithdrawn",
  registrations.dq_reason AS "dqReason", users.display_name AS "displayName",
  categories.label AS "categoryLabel", results.status AS "resultStatus"`;

export const REGISTRATION_TABLES = `
  registrations
  LEFT JOIN users ON users.id = registrations.user_id
  LEFT JOIN categories ON categories.id = registrations.category_id
  LEFT JOIN results ON results.registration_id = registrations.id`;

export async function selectRegistrations(
  db: Queryable,
  raceIds: string[],
): Promise<RegistrationRow[]> {
  const { rows } = await db.query<RegistrationRow>(
    `SELECT ${REGISTRATION_COLUMNS} FROM ${REGISTRATION_TABLES}
     WHERE registrations.race_id = ANY ($1) ORDER BY registrations.bib`,
    [raceIds],
  );
  return rows;
}

export async function selectRegistration(
  db: Queryable,
  registrationId: string,
): Promise<RegistrationRow> {
  const result = await db.query<RegistrationRow>(
    `SELECT ${REGISTRATION_COLUMNS} FROM ${REGISTRATION_TABLES} WHERE registrations.id = $1`,
    [registrationId],
  );
  return getOnlyRow(result);
}

/** Returns null unless the registration is in a race of `organizerId`. */
export async function selectOptionalRaceId(
  db: Queryable,
  registrationId: string,
  organizerId: string,
): Promise<string | null> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT races.id FROM registrations JOIN races ON races.id = registrations.race_id
     WHERE registrations.id = $1 AND races.organizer_id = $2`,
    [registrationId, organizerId],
  );
  return rows[0]?.id ?? null;
}

/** Returns the id of the new registration. */
export async function insertRegistration(
  client: PoolClient,
  registration: { raceId: string; userId: string; bib: number; categoryId: string | null },
): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO registrations (race_id, user_id, bib, category_id) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [registration.raceId, registration.userId, registration.bib, registration.categoryId],
  );
  return getOnlyRow(result).id;
}

export async function updateRegistration(
  client: PoolClient,
  { id, bib, isWithdrawn, dqReason }: RegistrationRow,
): Promise<void> {
  await client.query(
    'UPDATE registrations SET bib = $2, is_withdrawn = $3, dq_reason = $4 WHERE id = $1',
    [id, bib, isWithdrawn, dqReason],
  );
}
