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

export interface RaceSchedule extends StartWindow {
  /** When the organizer published the results. The phone does not know it. */
  closedAt?: string | null;
}

/** The time at which the race closed, or will close by itself. */
export function getClosingMs({ startWindowTo, closedAt }: RaceSchedule): number {
  const latestClosingMs = Date.parse(startWindowTo) + RACE_CLOSING_DELAY_MS;
  return closedAt ? Math.min(latestClosingMs, Date.parse(closedAt)) : latestClosingMs;
}

export interface RaceTimeline extends Required<RaceSchedule> {
  publishedAt: string | null;
}

export function getRaceStatus(race: RaceTimeline, nowMs: number): RaceStatus {
  if (race.publishedAt === null) return 'draft';
  if (race.closedAt !== null || nowMs >= getClosingMs(race)) return 'closed';
  return getStartWindowPhase(race, nowMs) === 'upcoming' ? 'published' : 'live';
}
