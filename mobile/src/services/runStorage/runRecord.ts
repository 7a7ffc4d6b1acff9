import type { RunSource, Segment } from '@chipless/core';

import type { OpenRun, RunRace } from '../tracking/types';

/** What to add to each clock to get the run's time, in which segments and points are stored. */
export interface ClockOffsets {
  deviceMs: number;
  fixMs: number;
}

export const NO_CLOCK_OFFSETS: ClockOffsets = { deviceMs: 0, fixMs: 0 };

/** Everything about a run but its points. It is stored as it is, so it is part of the format. */
export interface RunRecord {
  id: string;
  source: RunSource;
  status: OpenRun['status'] | 'finished';
  startedAt: number;
  timeZone: string;
  race: RunRace | null;
  segments: Segment[];
  clockOffsets: ClockOffsets;
  /** When the user last chose Continue after an interruption. */
  continuedAt?: number;
  /** The health store's id of an imported workout. */
  sourceId?: string;
  /** The health store's total for an imported workout. */
  distanceM?: number;
}
