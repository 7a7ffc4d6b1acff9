import {
  type Category,
  createNumberTextSchema,
  createRaceSchema,
  DEFAULT_CHECKPOINT_SPACING_M,
  MAX_COURSE_LENGTH_M,
  MAX_RACE_CAPACITY,
  numberTextSchema,
  type Race,
  type StartWindow,
  updateRaceSchema,
} from '@chipless/core';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

const METRES_PER_KM = 1000;

const DEFAULT_LEAD_DAY_COUNT = 7;
const DEFAULT_START_HOUR = 9;

const DEFAULT_CATEGORIES: Category[] = [
  { label: 'Under 20', sex: null, minAge: 0, maxAge: 19 },
  { label: '20–29', sex: null, minAge: 20, maxAge: 29 },
  { label: '30–39', sex: null, minAge: 30, maxAge: 39 },
  { label: '40–49', sex: null, minAge: 40, maxAge: 49 },
  { label: '50–59', sex: null, minAge: 50, maxAge: 59 },
  { label: '60+', sex: null, minAge: 60, maxAge: 120 },
];

export interface RaceFormValues extends StartWindow {
  name: string;
  timeZone: string;
  gpxFileName?: string;
  gpx?: string;
  spacingKm: string;
  capacity: string;
  categories: Category[];
}

export function createDefaultValues(nowMs: number, timeZone: string): RaceFormValues {
  const opensAt = setHours(startOfDay(addDays(nowMs, DEFAULT_LEAD_DAY_COUNT)), DEFAULT_START_HOUR);
  return {
    name: '',
    timeZone,
    startWindowFrom: opensAt.toISOString(),
    startWindowTo: addHours(opensAt, 1).toISOString(),
    spacingKm: String(DEFAULT_CHECKPOINT_SPACING_M / METRES_PER_KM),
    capacity: String(MAX_RACE_CAPACITY),
    categories: DEFAULT_CATEGORIES,
  };
}

export function getDraftValues(draft: Race): RaceFormValues {
  return {
    name: draft.name,
    timeZone: draft.timeZone,
    startWindowFrom: draft.startWindowFrom,
    startWindowTo: draft.startWindowTo,
    spacingKm: String(draft.checkpointSpacingM / METRES_PER_KM),
    capacity: String(draft.capacity),
    categories: draft.categories,
  };
}

/** Returns a window of the same length that opens at `startWindowFrom`. */
export function moveStartWindow(current: StartWindow, startWindowFrom: string): StartWindow {
  const lengthMs = Date.parse(current.startWindowTo) - Date.parse(current.startWindowFrom);
  // A window that closes before it opens is being corrected, so its closing time stays.
  if (lengthMs <= 0) return { startWindowFrom, startWindowTo: current.startWindowTo };
  const startWindowTo = new Date(Date.parse(startWindowFrom) + lengthMs).toISOString();
  return { startWindowFrom, startWindowTo };
}

/** Turns the text of the number fields into the numbers of a request. */
const numberFieldsSchema = z
  .looseObject({
    spacingKm: createNumberTextSchema(MAX_COURSE_LENGTH_M / METRES_PER_KM),
    capacity: numberTextSchema,
  })
  .transform((values): unknown => ({
    ...values,
    checkpointSpacingM: Math.round(values.spacingKm * METRES_PER_KM),
  }));

export const newRaceFormSchema = numberFieldsSchema.pipe(createRaceSchema);
export const draftFormSchema = numberFieldsSchema.pipe(updateRaceSchema);
