import { getStartWindowPhase, type RaceSummary, type StartWindowPhase } from '@chipless/core';

/** The relation of the signed-in user to a race, which determines what the race's screen offers. */
export type Participation =
  | 'unregistered'
  | 'full'
  | 'registrationClosed'
  | 'withdrawn'
  | 'disqualified'
  | 'finished'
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

export function getParticipation(race: RaceSummary, nowMs: number): Participation {
  const phase = getEffectivePhase(race, nowMs);
  if (!race.registration) {
    if (phase === 'ended') return 'registrationClosed';
    return race.registrationCount < race.capacity ? 'unregistered' : 'full';
  }
  switch (race.registration.status) {
    case 'withdrawn':
      return 'withdrawn';
    case 'dq':
      return 'disqualified';
    case 'finished':
      return 'finished';
    case 'started':
      return 'running';
    case 'dnf':
      return phase === 'ended' ? 'didNotFinish' : 'retry';
    case 'registered':
      if (phase === 'ended') return 'didNotStart';
      return phase === 'open' ? 'ready' : 'waiting';
  }
}

/** `running` can start again, because the phone that recorded the attempt may never finish it. */
export function canStartRace(race: RaceSummary, nowMs: number): boolean {
  const startable: Participation[] = ['ready', 'running', 'retry'];
  return (
    getEffectivePhase(race, nowMs) === 'open' && startable.includes(getParticipation(race, nowMs))
  );
}
