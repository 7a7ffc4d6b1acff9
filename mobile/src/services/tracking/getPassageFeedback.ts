import { getRaceProgress, type TimingPlan, type TrackingState } from '@chipless/core';

/** Returns null when the change from `before` to `after` adds no passage that the runner sees. */
export function getPassageFeedback(
  before: TrackingState,
  after: TrackingState,
  plan: TimingPlan,
): 'success' | 'warning' | null {
  const previous = getRaceProgress(before, plan);
  const current = getRaceProgress(after, plan);
  if (current.passages.length <= previous.passages.length) return null;
  return current.skippedOrders.length > previous.skippedOrders.length ? 'warning' : 'success';
}
