import type { KeyValueStorage } from '../device/storage';
import { readJson, writeJson } from '../storage/json';

const PROGRESS_KEY = 'upload';

/** What the server has acknowledged of one run. It is stored as it is, so it is part of the format. */
export interface UploadProgress {
  isCreated: boolean;
  /** The index in the point log of the oldest unacknowledged point. */
  nextPointIndex: number;
  /** The number of segment starts and ends. Segments only grow, so it identifies their state. */
  segmentBoundCount: number;
  /** The API's message when it refused the run. */
  failureMessage: string | null;
}

export const INITIAL_PROGRESS: UploadProgress = {
  isCreated: false,
  nextPointIndex: 0,
  segmentBoundCount: 0,
  failureMessage: null,
};

export async function readUploadProgress(runStorage: KeyValueStorage): Promise<UploadProgress> {
  return (await readJson<UploadProgress>(runStorage, PROGRESS_KEY)) ?? INITIAL_PROGRESS;
}

export function writeUploadProgress(
  runStorage: KeyValueStorage,
  progress: UploadProgress,
): Promise<void> {
  return writeJson(runStorage, PROGRESS_KEY, progress);
}
