import { createRunClock, type RunClock } from './runClock';
import { getLastActivityT } from './runLifecycle';
import { createTrack, readTrack, type Track } from './track';
import type { OpenRun } from './types';
import type { RunRecord } from '../runStorage/runRecord';
import type { RunRepository } from '../runStorage/runRepository';

export type LocationAccess = Pick<OpenRun, 'locationIssue' | 'hasBackgroundPermission'>;

/** The recorder's working copy of the open run. A new process rebuilds it from storage. */
export interface ActiveRun {
  repository: RunRepository;
  record: RunRecord;
  track: Track;
  clock: RunClock;
  access: LocationAccess;
  /**
   * `suspected` means that the last point is old, which a late batch can still disprove.
   * `confirmed` means that fixes returned after too long a gap; GPS is then off.
   */
  interruption: 'suspected' | 'confirmed' | null;
  /** The run comes from an earlier process, and this one has not stored a recent point yet. */
  isRestored: boolean;
}

export function createActiveRun(
  repository: RunRepository,
  record: RunRecord,
  track: Track = createTrack(),
): ActiveRun {
  const lastSegment = record.segments.at(-1);
  const lastBoundT = lastSegment?.endedAt ?? lastSegment?.startedAt ?? 0;
  return {
    repository,
    record,
    track,
    clock: createRunClock(
      record.clockOffsets,
      Math.max(lastBoundT, track.tracking.lastPointT ?? 0),
    ),
    access: { locationIssue: null, hasBackgroundPermission: true },
    interruption: null,
    isRestored: false,
  };
}

/** Resolves to null when the account has no open run, and rejects when storage cannot be read. */
export async function readActiveRun(repository: RunRepository): Promise<ActiveRun | null> {
  const { records } = await repository.listRuns();
  const record = records.find(({ status }) => status !== 'finished');
  if (!record) return null;
  const track = await readTrack(repository.getRunStorage(record.id), record);
  return { ...createActiveRun(repository, record, track), isRestored: true };
}

/** Copies changed offsets to the record, so that they are stored with the run. */
export function replaceClock(run: ActiveRun, clock: RunClock): ActiveRun {
  if (clock.offsets === run.record.clockOffsets) return { ...run, clock };
  return { ...run, clock, record: { ...run.record, clockOffsets: clock.offsets } };
}

export function toOpenRun(run: ActiveRun, hasStorageFailure: boolean): OpenRun {
  const { id, race, status, segments, clockOffsets } = run.record;
  if (status === 'finished') throw new RangeError(`Run ${id} is finished, so it is not open`);
  return {
    id,
    race,
    status,
    segments,
    clockOffsetMs: clockOffsets.deviceMs,
    lastActivityT: getLastActivityT(run),
    tracking: run.track.tracking,
    route: run.track.route.lines,
    isInterrupted: run.interruption !== null,
    ...run.access,
    hasStorageFailure,
  };
}
