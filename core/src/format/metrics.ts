import BigNumber from 'bignumber.js';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "6:00", or as "1:06:00" from one hour. A fraction of a second is dropped. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats as "5:07" with no unit, or as dashes when the pace is unknown. */
export function formatPace(paceSecPerKm: number | null): string {
  return paceSecPerKm === null ? '–:––' : formatDuration(paceSecPerKm);
}

/** Formats as "4.99" with no unit. Rounds down, so that it never shows a distance not yet covered. */
export function formatKilometres(distanceM: number, decimalPlaces: number = 2): string {
  return new BigNumber(distanceM).shiftedBy(-3).toFixed(decimalPlaces, BigNumber.ROUND_DOWN);
}
