import { z } from 'zod';

import type { LinePosition } from '../geo';
import type { RejectionReason, Split } from '../race';
import type { Segment } from '../tracking';
import {
  createTextSchema,
  epochMsSchema,
  idSchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';
import { MAX_BATCH_POINT_COUNT, MAX_SEGMENT_COUNT } from './limits';

const MAX_IMPORTED_DISTANCE_M = 1_000_000;

const runSourceSchema = z.enum(['gps', 'health_import']);
export type RunSource = z.infer<typeof runSourceSchema>;

function isInSequence({ startedAt, endedAt }: Segment, next: Segment | undefined): boolean {
  if (endedAt === null) return next === undefined;
  return startedAt <= endedAt && endedAt <= (next?.startedAt ?? Infinity);
}

const segmentsSchema = z
  .array(z.object({ startedAt: epochMsSchema, endedAt: epochMsSchema.nullable() }))
  .min(1)
  .max(MAX_SEGMENT_COUNT, `A run can have at most ${MAX_SEGMENT_COUNT} segments`)
  .refine(
    (segments) => segments.every((segment, index) => isInSequence(segment, segments[index + 1])),
    'Segments must be in time order without overlap, and only the last may be open',
  );

const trackPointSchema = z.object({
  t: epochMsSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).nullable(),
  segment: z.int().min(0).lt(MAX_SEGMENT_COUNT),
});

export const createRunSchema = z.object({
  id: idSchema,
  raceId: idSchema.nullable().default(null),
  source: runSourceSchema,
  startedAt: timestampSchema,
  /** A phone can name a zone that the server lacks, and refusing it would lose the run. */
  timeZone: timeZoneSchema.default('UTC').catch('UTC'),
  /** The health store's id of an imported workout. */
  sourceId: createTextSchema(200, 'sourceId must not be empty').optional(),
  /** Trusted only for an import without a route. */
  distanceM: z.number().min(0).max(MAX_IMPORTED_DISTANCE_M).optional(),
});
export type CreateRunRequest = z.infer<typeof createRunSchema>;

export const pointBatchSchema = z.object({
  segments: segmentsSchema,
  points: z
    .array(trackPointSchema)
    .max(MAX_BATCH_POINT_COUNT, `A batch can have at most ${MAX_BATCH_POINT_COUNT} points`),
});
export type PointBatch = z.infer<typeof pointBatchSchema>;

export const finishRunSchema = z.object({
  segments: segmentsSchema.refine(
    (segments) => segments.at(-1)?.endedAt !== null,
    'The last segment of a finished run needs endedAt',
  ),
});

export const submitRunSchema = z.object({ raceId: idSchema });

export type RunStatus = 'recording' | 'paused' | 'finished' | 'submitted' | 'rejected';

export interface RunSummary {
  id: string;
  raceId: string | null;
  raceName: string | null;
  source: RunSource;
  status: RunStatus;
  startedAt: string;
  endedAt: string | null;
  movingSeconds: number;
  distanceM: number;
  /** Null under 100 m. */
  avgPaceSecPerKm: number | null;
}

/** The official figures of a valid race run, up to its finish passage. */
export interface RaceResult {
  elapsedSeconds: number;
  paceSecPerKm: number | null;
  pausedSeconds: number;
}

export interface Run extends RunSummary {
  rawTrackExpiresAt: string;
  /** One simplified line for each segment; empty when the track is purged or never existed. */
  route: LinePosition[][];
  /** The moving time in stretches of over a minute with no usable fix. */
  gpsGapSeconds: number;
  /** By checkpoint for a valid race run, otherwise by kilometre. */
  splits: Split[];
  passages: { order: number; passedAt: string; elapsedSeconds: number }[];
  /** The order of the race's Finish checkpoint; null for a free run. */
  finishOrder: number | null;
  raceSlug: string | null;
  /** Set when `status` is `submitted`. */
  result: RaceResult | null;
  /** Both lists are empty unless `status` is `rejected`. */
  rejectionReasons: RejectionReason[];
  missingCheckpointOrders: number[];
  /** The races that this run can be submitted to. */
  eligibleRaces: { id: string; name: string }[];
}
