import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { OpenRun } from '../services/tracking/types';

/** Null when no run is open. A fix does not re-render the caller. */
export function useOpenRunStatus(): OpenRun['status'] | null {
  return useStore(useServices().recorder.store, ({ run }) => run?.status ?? null);
}
