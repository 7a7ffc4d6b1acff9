import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { QueuedRun } from '../services/upload/types';

/** Oldest first. */
export function useQueuedRuns(): QueuedRun[] {
  return useStore(useServices().uploadQueue.store, ({ runs }) => runs);
}
