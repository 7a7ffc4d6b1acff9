import { MS_PER_DAY, MS_PER_HOUR } from '../time';

export const MAX_GPX_BYTES = 10 * 1024 * 1024;
export const MIN_COURSE_LENGTH_M = 200;
export const MAX_COURSE_LENGTH_M = 400_000;
export const MAX_COURSE_POINT_COUNT = 5000;

export const MIN_CHECKPOINT_SPACING_M = 200;
export const DEFAULT_CHECKPOINT_SPACING_M = 1000;
export const MAX_CHECKPOINT_COUNT = 500;

export const MAX_RACE_CAPACITY = 50;
export const MAX_CATEGORY_COUNT = 50;

export const MAX_CHALLENGE_TARGET_KM = 10_000;

export const MAX_BATCH_POINT_COUNT = 1000;
export const MAX_SEGMENT_COUNT = 1000;
export const MAX_RUN_DURATION_MS = 48 * MS_PER_HOUR;
export const TRACK_RETENTION_MS = 90 * MS_PER_DAY;
