import type { Category, CreateRegistrationRequest, Race } from '../api';
import { getLocalDate } from '../time';

/** The category of a runner whom no bracket matches. */
export const OPEN_CATEGORY_LABEL = 'Open';

/** Compares month and day as text, so 29 February has its birthday on 1 March in other years. */
function getAgeYears(birthDate: string, date: string): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/**
 * Matches the runner's age on race day, the local date on which the start window opens. A bracket
 * for the runner's sex wins over a mixed one. Returns null for the Open category.
 */
export function findCategory<Bracket extends Category>(
  categories: Bracket[],
  runner: CreateRegistrationRequest,
  race: Pick<Race, 'startWindowFrom' | 'timeZone'>,
): Bracket | null {
  const raceDate = getLocalDate(Date.parse(race.startWindowFrom), race.timeZone);
  const ageYears = getAgeYears(runner.birthDate, raceDate);
  const matches = categories.filter(
    ({ minAge, maxAge }) => minAge <= ageYears && ageYears <= maxAge,
  );
  return (
    matches.find(({ sex }) => sex === runner.sex) ?? matches.find(({ sex }) => sex === null) ?? null
  );
}
