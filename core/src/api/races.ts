import { z } from 'zod';

import type { Checkpoint, Course } from '../course';
import type { LinePosition } from '../geo';
import { createTextSchema, sexSchema, timestampSchema, timeZoneSchema } from './fields';
import {
  DEFAULT_CHECKPOINT_SPACING_M,
  MAX_CATEGORY_COUNT,
  MAX_CHECKPOINT_COUNT,
  MAX_COURSE_LENGTH_M,
  MAX_RACE_CAPACITY,
  MIN_CHECKPOINT_SPACING_M,
} from './limits';
import type { Registration } from './registrations';

const AGE_MESSAGE = 'Enter an age from 0 to 150';
const CAPACITY_MESSAGE = `Enter a capacity from 1 to ${MAX_RACE_CAPACITY}`;

const ageSchema = z.int(AGE_MESSAGE).min(0, AGE_MESSAGE).max(150, AGE_MESSAGE);

const categorySchema = z
  .object({
    label: createTextSchema(30, 'Enter a label'),
    /** Null for a mixed bracket. */
    sex: sexSchema.nullable().default(null),
    minAge: ageSchema,
    maxAge: ageSchema,
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, {
    path: ['maxAge'],
    error: 'The upper age is below the lower age',
  });
export type Category = z.infer<typeof categorySchema>;

const categoriesSchema = z
  .array(categorySchema)
  .max(MAX_CATEGORY_COUNT, { error: `Use at most ${MAX_CATEGORY_COUNT} age brackets`, abort: true })
  .superRefine((categories, context) => {
    categories.forEach(({ label, sex, minAge, maxAge }, index) => {
      const overlapping = categories
        .slice(0, index)
        .find((other) => other.sex === sex && other.minAge <= maxAge && minAge <= other.maxAge);
      if (overlapping) {
        const message = `The age brackets ${overlapping.label} and ${label} overlap`;
        context.addIssue({ code: 'custom', path: [index, 'minAge'], message });
      }
    });
  });

/** Replaces the settings of a draft. Without `gpx`, the draft keeps its course. */
export const updateRaceSchema = z
  .object({
    name: createTextSchema(100, 'Enter a race name'),
    startWindowFrom: timestampSchema,
    startWindowTo: timestampSchema,
    timeZone: timeZoneSchema,
    capacity: z
      .int(CAPACITY_MESSAGE)
      .min(1, CAPACITY_MESSAGE)
      .max(MAX_RACE_CAPACITY, CAPACITY_MESSAGE),
    categories: categoriesSchema.default([]),
    checkpointSpacingM: z
      .int('Enter the checkpoint spacing')
      .min(
        MIN_CHECKPOINT_SPACING_M,
        `Checkpoints must be at least ${MIN_CHECKPOINT_SPACING_M} m apart`,
      )
      .max(
        MAX_COURSE_LENGTH_M,
        `Checkpoints must be at most ${MAX_COURSE_LENGTH_M / 1000} km apart`,
      )
      .default(DEFAULT_CHECKPOINT_SPACING_M),
    gpx: z.string().optional(),
  })
  .refine((race) => Date.parse(race.startWindowFrom) < Date.parse(race.startWindowTo), {
    path: ['startWindowTo'],
    error: 'The start window must close after it opens',
  });
export type UpdateRaceRequest = z.infer<typeof updateRaceSchema>;

export const createRaceSchema = updateRaceSchema.safeExtend({ gpx: z.string('Choose a GPX file') });
export type CreateRaceRequest = z.infer<typeof createRaceSchema>;

/** The position of each checkpoint along the course, in ascending order from Start to Finish. */
export const updateCheckpointsSchema = z.object({
  distancesFromStartM: z
    .array(z.int().min(0).max(MAX_COURSE_LENGTH_M))
    .min(2, 'A race needs a start and a finish')
    .max(MAX_CHECKPOINT_COUNT, `A race can have at most ${MAX_CHECKPOINT_COUNT} checkpoints`),
});

export type RaceStatus = 'draft' | 'published' | 'live' | 'closed';

export interface RaceSummary {
  id: string;
  name: string;
  status: RaceStatus;
  startWindowFrom: string;
  startWindowTo: string;
  timeZone: string;
  /** The distance from Start to Finish. */
  distanceM: number;
  capacity: number;
  /** Excludes withdrawn athletes. */
  registrationCount: number;
  /** Null for a draft. */
  publicSlug: string | null;
  /** The caller's own registration. */
  registration: Registration | null;
}

export interface Race extends RaceSummary {
  courseGeoJson: { type: 'LineString'; coordinates: LinePosition[] };
  /** The length of `courseGeoJson`. It exceeds `distanceM` in a draft whose Start or Finish moved. */
  courseLengthM: number;
  checkpointSpacingM: number;
  /** The number of tracks in the GPX file. Only the first is used. */
  gpxTrackCount: number;
  /** Includes Start (order 0) and Finish. */
  checkpoints: Checkpoint[];
  categories: Category[];
}

export function getRaceCourse({ courseGeoJson, checkpoints }: Race): Course {
  return { line: courseGeoJson.coordinates, checkpoints };
}
