import type { Run } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListScreen, QueryView } from '../../components/layout';
import { SplitHeader } from '../../components/splits/SplitHeader';
import { SplitRow } from '../../components/splits/SplitRow';
import { RunActions } from '../../components/summary/RunActions';
import { RunOverview } from '../../components/summary/RunOverview';
import { Text } from '../../components/ui';
import { useRun } from '../../hooks/useRun';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** A run with no result has splits by kilometre, also when it belongs to a race. */
function getSplitFinishOrder({ result, finishOrder }: Run): number | null {
  return result ? finishOrder : null;
}

export function RunSummaryScreen({ route }: ScreenProps<'RunSummary'>): ReactNode {
  const { t } = useTranslation();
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
          renderItem={({ item }) => (
            <SplitRow split={item} splits={run.splits} finishOrder={getSplitFinishOrder(run)} />
          )}
          onRefresh={query.reload}
          ListHeaderComponent={
            <>
              <RunOverview run={run} isProvisional={isProvisional} />
              {run.splits.length > 0 && (
                <View style={styles.splitHeader}>
                  <Text variant="subheading" role="heading">
                    {t('splits.title')}
                  </Text>
                  <SplitHeader finishOrder={getSplitFinishOrder(run)} />
                </View>
              )}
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

const styles = StyleSheet.create({
  splitHeader: { gap: space.sm, marginTop: space.xl },
});
