import type { RankingEntry, Registration } from '../api';
import { MS_PER_SECOND } from '../time';
import { getAveragePaceSecPerKm } from '../tracking';
import {
  getCheckpointSplits,
  getPassageDistanceM,
  type TimedCheckpoint,
  toOfficialSeconds,
} from './splits';

/** The order of the athletes who have no position. */
const UNRANKED_STATUSES = ['started', 'registered', 'dnf', 'dq'];

export interface AthleteResult extends Pick<
  Registration,
  'bib' | 'name' | 'categoryLabel' | 'status'
> {
  /** The times of the passages with no checkpoint missing before them, indexed by order. */
  rankedElapsedMs: number[];
  pausedSeconds: number;
}

type ListedAthlete = AthleteResult & Pick<RankingEntry, 'status'>;

function isListed(athlete: AthleteResult): athlete is ListedAthlete {
  return athlete.status !== 'withdrawn';
}

function hasPosition({ status, rankedElapsedMs }: AthleteResult): boolean {
  return (status === 'started' || status === 'finished') && rankedElapsedMs.length > 0;
}

/** The later checkpoint first, then the fewer milliseconds at that checkpoint. */
function compareProgress(first: AthleteResult, second: AthleteResult): number {
  return (
    second.rankedElapsedMs.length - first.rankedElapsedMs.length ||
    (first.rankedElapsedMs.at(-1) ?? 0) - (second.rankedElapsedMs.at(-1) ?? 0)
  );
}

function compareUnranked(first: AthleteResult, second: AthleteResult): number {
  return (
    UNRANKED_STATUSES.indexOf(first.status) - UNRANKED_STATUSES.indexOf(second.status) ||
    compareProgress(first, second)
  );
}

function summarizeLastPassage(
  rankedElapsedMs: number[],
  checkpoints: TimedCheckpoint[],
): Pick<RankingEntry, 'lastCheckpointOrder' | 'elapsedSeconds' | 'paceSecPerKm'> {
  const lastCheckpointOrder = rankedElapsedMs.length - 1;
  const elapsedMs = rankedElapsedMs[lastCheckpointOrder];
  if (elapsedMs === undefined) {
    return { lastCheckpointOrder: null, elapsedSeconds: null, paceSecPerKm: null };
  }
  const elapsedSeconds = toOfficialSeconds(elapsedMs);
  const distanceM = getPassageDistanceM(checkpoints, lastCheckpointOrder);
  const paceSecPerKm = getAveragePaceSecPerKm(elapsedSeconds * MS_PER_SECOND, distanceM);
  return { lastCheckpointOrder, elapsedSeconds, paceSecPerKm };
}

/** Copies each field by name, because the entry is public and `athlete` may hold more. */
function createEntry(
  { bib, name, categoryLabel, status, rankedElapsedMs, pausedSeconds }: ListedAthlete,
  position: number | null,
  checkpoints: TimedCheckpoint[],
): RankingEntry {
  const splits = getCheckpointSplits(rankedElapsedMs, checkpoints);
  const lastPassage = summarizeLastPassage(rankedElapsedMs, checkpoints);
  return { position, bib, name, categoryLabel, status, pausedSeconds, splits, ...lastPassage };
}

/** Exact ties share a position and are listed by bib. Withdrawn athletes are left out. */
export function rankAthletes(
  athletes: AthleteResult[],
  checkpoints: TimedCheckpoint[],
): RankingEntry[] {
  const listed = athletes.filter(isListed).sort((first, second) => first.bib - second.bib);
  const ranked = listed.filter(hasPosition).sort(compareProgress);
  const unranked = listed.filter((athlete) => !hasPosition(athlete)).sort(compareUnranked);
  return [
    ...ranked.map((athlete) => {
      const position = ranked.findIndex((other) => compareProgress(other, athlete) === 0) + 1;
      return createEntry(athlete, position, checkpoints);
    }),
    ...unranked.map((athlete) => createEntry(athlete, null, checkpoints)),
  ];
}
