import type { Run } from '@chipless/core';
import type { ReactNode } from 'react';

import { ListScreen, QueryView } from '../../components/layout';
import { RunActions } from '../../components/summary/RunActions';
import { RunOverview } from '../../components/summary/RunOverview';
import { SplitHeader, SplitRow } from '../../components/summary/SplitRow';
import { useRun } from '../../hooks/useRun';
import type { ScreenProps } from '../../navigation/types';

export function RunSummaryScreen({ route }: ScreenProps<'RunSummary'>): ReactNode {
  const query = useRun(route.params.runId);

  function showSubmittedRun(run: Run): void {
    query.updateData(() => ({ run, isProvisional: false }));
  }

  return (
    <QueryView query={query}>
      {({ run, isProvisional }) => (
        <ListScreen
          // A submission remounts the list, which brings the verdict at its top into view.
          key={run.raceId}
          data={run.splits}
          keyExtractor={({ order }) => String(order)}
          renderItem={({ item }) => <SplitRow run={run} split={item} />}
          onRefresh={query.reload}
          ListHeaderComponent={
            <>
              <RunOverview run={run} isProvisional={isProvisional} />
              <SplitHeader run={run} />
            </>
          }
          ListFooterComponent={
            <RunActions run={run} isProvisional={isProvisional} onSubmitted={showSubmittedRun} />
          }
        />
      )}
    </QueryView>
  );
}
