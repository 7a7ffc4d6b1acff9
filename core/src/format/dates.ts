import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import type { StartWindow } from '../race';

/** An ISO 8601 timestamp or epoch milliseconds. It is formatted in the device's time zone. */
type Timestamp = string | number;

/** Formats as "Sat 6 Mar 2027". */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, 'EEE d MMM yyyy');
}

/** Formats as "09:00". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

/** Formats as "Sat 6 Mar 2027, 09:00". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats "2027-03-06" as "Sat 6 Mar 2027", in every time zone. */
export function formatPlainDate(plainDate: string): string {
  return formatDate(parseISO(plainDate).getTime());
}

/** Formats as "Sat 6 Mar 2027, 09:00–10:00", or with both dates when they differ. */
export function formatStartWindow({ startWindowFrom, startWindowTo }: StartWindow): string {
  return isSameDay(startWindowFrom, startWindowTo)
    ? `${formatDateTime(startWindowFrom)}–${formatTime(startWindowTo)}`
    : `${formatDateTime(startWindowFrom)} – ${formatDateTime(startWindowTo)}`;
}
