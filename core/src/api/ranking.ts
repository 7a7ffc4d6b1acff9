import type { Split } from '../race';
import type { RaceSummary } from './races';
import type { RegistrationStatus } from './registrations';

/** Public data: it holds no id, e-mail address, birth date or coordinate. */
export interface RankingEntry {
  /** Null for an athlete who has no passage yet, did not finish or is disqualified. */
  position: number | null;
  bib: number;
  name: string;
  categoryLabel: string;
  status: Exclude<RegistrationStatus, 'withdrawn'>;
  /** The last checkpoint reached with none missing before it; null before the first passage. */
  lastCheckpointOrder: number | null;
  /** The official time at `lastCheckpointOrder`. */
  elapsedSeconds: number | null;
  /** The pace over the course distance up to `lastCheckpointOrder`. */
  paceSecPerKm: number | null;
  pausedSeconds: number;
  splits: Split[];
}

export interface Ranking {
  updatedAt: string;
  race: Pick<RaceSummary, 'name' | 'status' | 'distanceM' | 'startWindowFrom' | 'timeZone'> & {
    finishOrder: number;
  };
  entries: RankingEntry[];
}
