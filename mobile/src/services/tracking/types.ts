import type { Fix, LinePosition, Race, RaceTiming, Segment, TrackingState } from '@chipless/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Session } from '../account/session';
import type { Device } from '../device';
import type { LocationIssue } from '../device/location';
import type { BufferedStorage } from '../runStorage/bufferedStorage';
import type { UploadController } from '../upload/types';

export type TrackingDevice = Pick<
  Device,
  'createUuid' | 'getTimeZone' | 'storage' | 'location' | 'lifecycle' | 'haptics'
>;

export interface RecorderContext {
  device: TrackingDevice;
  session: Session;
  storage: BufferedStorage;
  uploads: UploadController;
}

/** The part of a race that is stored with a run. */
export interface RunRace extends RaceTiming {
  id: string;
  name: string;
  publicSlug: string;
  bib: number;
}

export interface OpenRun {
  id: string;
  race: RunRace | null;
  /** `finishing` lasts up to 3 s, while Finish waits for the last fixes. */
  status: 'recording' | 'paused' | 'finishing';
  segments: Segment[];
  /** Add this to `Date.now()` to get the run's time. It is 0 unless the device clock stepped back. */
  clockOffsetMs: number;
  /** The time of the last point, Start, Resume or Continue. */
  lastActivityT: number;
  tracking: TrackingState;
  /** A bounded outline of the track, one line for each segment. Its identity changes only with it. */
  route: LinePosition[][];
  /** The run was found open with no fix for over 10 minutes: offer Continue, Finish or Discard. */
  isInterrupted: boolean;
  /** Location access that was lost during the run. */
  locationIssue: LocationIssue | null;
  hasBackgroundPermission: boolean;
  /** Storage writes are failing, so recent points are held in memory. */
  hasStorageFailure: boolean;
}

export interface RecorderState {
  /** `unavailable` means that storage could not be read, so a run may be open. */
  status: 'loading' | 'unavailable' | 'ready';
  run: OpenRun | null;
}

export type StartFailure =
  LocationIssue | 'consentMissing' | 'outsideStartWindow' | 'storageFailed' | 'gpsRefused';

export interface StartOptions {
  /** Null for a free run. */
  race: Race | null;
  /** Shows why background permission helps, once for each install. Resolves to whether to request it. */
  explainBackgroundPermission(): Promise<boolean>;
}

/** Owns the open run. No method waits for the network, and one called in the wrong state does nothing. */
export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Loads the open run from storage, and turns GPS on or off to match. Never rejects. */
  restoreRun(): Promise<void>;
  /** Resolves to null once the run is recording. */
  startRun(options: StartOptions): Promise<StartFailure | null>;
  pauseRun(): Promise<void>;
  resumeRun(): Promise<void>;
  /** Continues an interrupted run. */
  continueRun(): Promise<void>;
  /** Moves the run to the upload queue. */
  finishRun(): Promise<void>;
  /** Like `finishRun`, without the wait for the last fixes. */
  finishRunImmediately(): Promise<void>;
  discardRun(): Promise<void>;
  /** The body of the location task; `fixes` is empty for an error event. Resolves once they are stored. */
  handleFixes(fixes: Fix[]): Promise<void>;
}
