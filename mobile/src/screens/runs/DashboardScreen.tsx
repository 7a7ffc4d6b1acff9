import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueuedRunCard, RunCard } from '../../components/dashboard/RunCard';
import { WeeklyCard } from '../../components/dashboard/WeeklyCard';
import { PagedListScreen } from '../../components/layout';
import { Button, EmptyState, Text } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useRunHistory } from '../../hooks/useRunHistory';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { createWeekQuery } from '../../services/runs/runQueries';
import { space } from '../../theme';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const week = useQuery(useMemo(() => createWeekQuery(device), [device]));
  const { queuedRuns, uploadedRuns } = useRunHistory();

  async function reloadDashboard(): Promise<void> {
    await Promise.all([week.reload(), uploadedRuns.reload()]);
  }

  const header = (
    <View style={styles.header}>
      {week.data && <WeeklyCard week={week.data} />}
      <Button
        label={t('dashboard.importWorkout')}
        icon="watch-outline"
        variant="outline"
        onPress={() => navigation.navigate('ImportWorkout')}
      />
      <Text variant="subheading" role="heading" style={styles.heading}>
        {t('dashboard.history')}
      </Text>
      {queuedRuns.map((queuedRun) => (
        <QueuedRunCard key={queuedRun.id} queuedRun={queuedRun} />
      ))}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="footsteps-outline"
      title={t('dashboard.emptyTitle')}
      message={t('dashboard.emptyMessage')}
      action={{ label: t('dashboard.startFreeRun'), onPress: () => navigation.navigate('Run') }}
    />
  );
  return (
    <PagedListScreen
      aria-label={t('dashboard.history')}
      query={{ ...uploadedRuns, error: uploadedRuns.error ?? week.error, reload: reloadDashboard }}
      renderItem={({ item }) => <RunCard run={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={queuedRuns.length === 0 ? emptyState : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  heading: { marginTop: space.sm },
});
