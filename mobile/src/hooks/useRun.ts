import { useMemo } from 'react';

import { type QueryResult, useQuery } from './useQuery';
import { useServices } from './useServices';
import { createRunQuery, type LoadedRun } from '../services/runs/runQueries';

/** A finished run: the phone's copy while it waits for upload, then the server's. */
export function useRun(runId: string): QueryResult<LoadedRun> {
  const { uploadQueue } = useServices();
  return useQuery(useMemo(() => createRunQuery(runId, uploadQueue), [runId, uploadQueue]));
}
