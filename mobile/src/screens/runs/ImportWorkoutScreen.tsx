import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen, QueryView } from '../../components/layout';
import { Text } from '../../components/ui';
import { ImportDialog } from '../../components/workout/ImportDialog';
import { NoWorkoutsState } from '../../components/workout/NoWorkoutsState';
import { WorkoutCard } from '../../components/workout/WorkoutCard';
import { useQuery } from '../../hooks/useQuery';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useServices } from '../../hooks/useServices';
import type { Workout } from '../../services/device/health';
import {
  createWorkoutsQuery,
  IMPORT_PERIOD_DAYS,
  importStateQuery,
} from '../../services/workouts/workoutQueries';

export function ImportWorkoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const workoutList = useQuery(useMemo(() => createWorkoutsQuery(device.health), [device]));
  const importState = useQuery(importStateQuery);
  const queuedRuns = useQueuedRuns();
  const [selectedWorkout, setSelectedWorkout] = useState<Workout | null>(null);

  async function reloadWorkouts(): Promise<void> {
    await Promise.all([workoutList.reload(), importState.reload()]);
  }

  const query = {
    data: workoutList.data &&
      importState.data && { workouts: workoutList.data, ...importState.data },
    error: workoutList.error ?? importState.error,
    reload: reloadWorkouts,
  };
  const introduction = (
    <Text color="secondaryText">
      {t('workouts.introduction', { dayCount: IMPORT_PERIOD_DAYS })}
    </Text>
  );
  return (
    <QueryView query={query}>
      {({ workouts, importedSourceIds, registeredRaces }) => (
        <>
          <ListScreen
            data={workouts}
            keyExtractor={({ sourceId }) => sourceId}
            renderItem={({ item }) => (
              <WorkoutCard
                workout={item}
                isImported={
                  importedSourceIds.includes(item.sourceId) ||
                  queuedRuns.some(({ sourceId }) => sourceId === item.sourceId)
                }
                onPress={() => setSelectedWorkout(item)}
              />
            )}
            onRefresh={reloadWorkouts}
            ListHeaderComponent={workouts.length > 0 ? introduction : null}
            ListEmptyComponent={<NoWorkoutsState />}
          />
          {selectedWorkout && (
            <ImportDialog
              workout={selectedWorkout}
              registeredRaces={registeredRaces}
              onClose={() => setSelectedWorkout(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
