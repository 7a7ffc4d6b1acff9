import type { Page, RunSummary } from '@chipless/core';
import { useStore } from 'zustand';

import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { runHistoryQuery } from '../services/runs/runQueries';
import type { QueuedRun } from '../services/upload/types';

const EMPTY_PAGE: Page<RunSummary> = { items: [], nextCursor: null };

interface RunHistory {
  /** Newest first. */
  queuedRuns: QueuedRun[];
  /** Excludes the runs that are still queued, for upload or for deletion. */
  uploadedRuns: PagedQueryResult<RunSummary>;
}

export function useRunHistory(): RunHistory {
  const { runs, deletedRunIds } = useStore(useServices().uploadQueue.store);
  const query = usePagedQuery(runHistoryQuery);
  const excludedIds = new Set([...runs.map(({ id }) => id), ...deletedRunIds]);
  // Queued runs stay reachable even if the server's history has never loaded.
  const page = query.data ?? (runs.length > 0 ? EMPTY_PAGE : undefined);
  return {
    queuedRuns: [...runs].reverse(),
    uploadedRuns: {
      ...query,
      data: page && { ...page, items: page.items.filter(({ id }) => !excludedIds.has(id)) },
    },
  };
}
