import { getStartWindowPhase, type RaceSummary, type StartWindowPhase } from '@chipless/core';

import type { QueuedRun } from '../upload/types';

/** The relation of the signed-in user to a race, which determines what the race's screen offers. */
export type Participation =
  | 'unregistered'
  | 'full'
  | 'registrationClosed'
  | 'withdrawn'
  | 'disqualified'
  | 'finished'
  | 'resultQueued'
  | 'waiting'
  | 'ready'
  | 'running'
  | 'retry'
  | 'didNotFinish'
  | 'didNotStart';

/** Publishing the results ends the start window early. */
function getEffectivePhase(race: RaceSummary, nowMs: number): StartWindowPhase {
  return race.status === 'closed' ? 'ended' : getStartWindowPhase(race, nowMs);
}

/** A run that the server refused makes no result, whatever the phone's own verdict is. */
function hasQueuedResult(race: RaceSummary, queuedRuns: QueuedRun[]): boolean {
  return queuedRuns.some((run) => run.finishedRaceId === race.id && run.failureMessage === null);
}

export function getParticipation(
  race: RaceSummary,
  queuedRuns: QueuedRun[],
  nowMs: number,
): Participation {
  const phase = getEffectivePhase(race, nowMs);
  if (!race.registration) {
    if (phase === 'ended') return 'registrationClosed';
    return race.registrationCount < race.capacity ? 'unregistered' : 'full';
  }
  const { status } = race.registration;
  if (status === 'withdrawn' || status === 'finished') return status;
  if (status === 'dq') return 'disqualified';
  if (hasQueuedResult(race, queuedRuns)) return 'resultQueued';
  if (status === 'started') return 'running';
  if (status === 'dnf') return phase === 'ended' ? 'didNotFinish' : 'retry';
  if (phase === 'ended') return 'didNotStart';
  return phase === 'open' ? 'ready' : 'waiting';
}

/** `running` can start again, because the phone that recorded the attempt may never finish it. */
export function canStartRace(race: RaceSummary, queuedRuns: QueuedRun[], nowMs: number): boolean {
  const startable: Participation[] = ['ready', 'running', 'retry'];
  return (
    getEffectivePhase(race, nowMs) === 'open' &&
    startable.includes(getParticipation(race, queuedRuns, nowMs))
  );
}
