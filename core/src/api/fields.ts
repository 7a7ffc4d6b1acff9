import { z } from 'zod';

import { isValidTimeZone } from '../time';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2200-01-01';

/** Single-line text with its whitespace collapsed. PostgreSQL cannot store a NUL character. */
export function createTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string(emptyMessage)
    .overwrite((text) => text.normalize().replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, 'Remove the control characters');
}

export const idSchema = z.guid().toLowerCase();

/** A calendar date with no time zone, as YYYY-MM-DD. */
export const plainDateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= MIN_DATE && date < MAX_DATE, 'Enter a date from 1900 to 2199');

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time' })
  .refine((text) => text >= MIN_DATE && text < MAX_DATE, 'Enter a date from 1900 to 2199');

export const epochMsSchema = z.number().min(0).max(Date.parse(MAX_DATE)).overwrite(Math.round);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, 'Use an IANA time zone, such as Europe/London');

export const sexSchema = z.enum(['F', 'M', 'X'], 'Choose a sex');
export type Sex = z.infer<typeof sexSchema>;

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  /** The `cursor` parameter that requests the next page; null on the last page. */
  nextCursor: string | null;
}
