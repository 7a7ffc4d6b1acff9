import { MS_PER_DAY } from './units';

/** Offsets such as "+02:00" are refused, because PostgreSQL reads their sign the opposite way. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

/** Returns the calendar date (YYYY-MM-DD) of `epochMs` in `timeZone`. */
export function getLocalDate(epochMs: number, timeZone: string): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Date(epochMs).toLocaleDateString('en-US', options).split('/');
  return `${year}-${month}-${day}`;
}

/** Computes in UTC, where every day has 24 hours. */
export function addCalendarDays(plainDate: string, dayCount: number): string {
  return new Date(Date.parse(plainDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}
