import type { RaceStatus } from '../api';
import { MS_PER_HOUR } from '../time';

/** A race closes by itself this long after its start window. */
export const RACE_CLOSING_DELAY_MS = 48 * MS_PER_HOUR;

/** ISO 8601 timestamps. Both ends are inside the window. */
export interface StartWindow {
  startWindowFrom: string;
  startWindowTo: string;
}

export type StartWindowPhase = 'upcoming' | 'open' | 'ended';

export function getStartWindowPhase(startWindow: StartWindow, epochMs: number): StartWindowPhase {
  if (epochMs < Date.parse(startWindow.startWindowFrom)) return 'upcoming';
  return epochMs <= Date.parse(startWindow.startWindowTo) ? 'open' : 'ended';
}

export interface RaceTimeline extends StartWindow {
  publishedAt: string | null;
  /** When the organizer published the results. */
  closedAt: string | null;
}

export function getRaceStatus(race: RaceTimeline, nowMs: number): RaceStatus {
  if (race.publishedAt === null) return 'draft';
  const closesAtMs = Date.parse(race.startWindowTo) + RACE_CLOSING_DELAY_MS;
  if (race.closedAt !== null || nowMs >= closesAtMs) return 'closed';
  return getStartWindowPhase(race, nowMs) === 'upcoming' ? 'published' : 'live';
}
