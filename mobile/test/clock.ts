declare function setProcessTimeZone(timeZone: string): void;

export const INITIAL_NOW_MS = Date.parse('2027-03-06T09:00:00Z');

/** Sets the clock of the phone and the server. No timer fires. */
export function setTime(isoOrEpochMs: string | number): void {
  jest.setSystemTime(new Date(isoOrEpochMs));
}

/** Applies to `Date` and `Intl` until the test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
