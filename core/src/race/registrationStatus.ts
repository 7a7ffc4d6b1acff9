import type { RaceStatus, RegistrationStatus } from '../api';

export type ResultStatus = 'started' | 'finished' | 'dnf';

export interface RegistrationFacts {
  isWithdrawn: boolean;
  dqReason: string | null;
  /** Null before the first attempt. */
  resultStatus: ResultStatus | null;
}

export function getRegistrationStatus(
  { isWithdrawn, dqReason, resultStatus }: RegistrationFacts,
  raceStatus: RaceStatus,
): RegistrationStatus {
  if (isWithdrawn) return 'withdrawn';
  if (dqReason !== null) return 'dq';
  if (resultStatus === 'started' && raceStatus === 'closed') return 'dnf';
  return resultStatus ?? 'registered';
}
