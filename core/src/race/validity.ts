import type { TimingPlan } from '../tracking';
import type { RaceProgress } from './raceProgress';

export type RejectionReason =
  'missing_checkpoints' | 'moved_while_paused' | 'outside_start_window' | 'race_closed';

export interface Verdict {
  isValid: boolean;
  rejectionReasons: RejectionReason[];
  missingCheckpointOrders: number[];
}

interface ScheduleFacts {
  hasStartedInWindow: boolean;
  hasFinishedAfterClosing: boolean;
}

/** A run that is still recording becomes valid at its finish passage, and stays valid. */
export function getVerdict(
  progress: RaceProgress,
  plan: TimingPlan,
  { hasStartedInWindow, hasFinishedAfterClosing }: ScheduleFacts,
): Verdict {
  const passedOrders = new Set(progress.passages.map(({ order }) => order));
  const missingCheckpointOrders = plan.checkpoints
    .map(({ order }) => order)
    .filter((order) => !passedOrders.has(order));

  const rejectionReasons: RejectionReason[] = [];
  if (!hasStartedInWindow) rejectionReasons.push('outside_start_window');
  if (missingCheckpointOrders.length > 0) rejectionReasons.push('missing_checkpoints');
  if (progress.hasMovedWhilePaused) rejectionReasons.push('moved_while_paused');
  if (hasFinishedAfterClosing) rejectionReasons.push('race_closed');
  return { isValid: rejectionReasons.length === 0, rejectionReasons, missingCheckpointOrders };
}
