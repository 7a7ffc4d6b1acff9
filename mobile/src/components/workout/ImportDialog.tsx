import { formatDateTime, type RaceSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportForm } from './ImportForm';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { Workout, WorkoutRoute } from '../../services/device/health';
import { getEligibleRaces } from '../../services/workouts/workoutRules';
import { Button, Dialog, Notice, Spinner } from '../ui';

interface ImportDialogProps {
  workout: Workout;
  registeredRaces: RaceSummary[];
  onClose: () => void;
}

/** Reads the route first, so that the runner knows what the workout counts for before importing it. */
export function ImportDialog({ workout, registeredRaces, onClose }: ImportDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { health } = useServices().device;
  const [route, setRoute] = useState<WorkoutRoute | null>(null);
  const routeRead = useAction(async () => {
    setRoute(null);
    setRoute(await health.readRoute(workout.sourceId));
  });
  const readRoute = useEffectEvent(routeRead.execute);
  useEffect(() => void readRoute(), []);

  function openSummary(runId: string): void {
    onClose();
    navigation.navigate('RunSummary', { runId });
  }

  return (
    <Dialog title={formatDateTime(workout.startedAt)} onClose={onClose}>
      {routeRead.isPending && <Spinner />}
      {routeRead.error !== null && (
        <Notice
          tone="error"
          message={t('workouts.dialog.readFailed')}
          action={{ label: t('common.retry'), onPress: routeRead.execute }}
        />
      )}
      {route !== null && (
        <ImportForm
          workout={workout}
          route={route}
          eligibleRaces={getEligibleRaces(workout, registeredRaces)}
          onRequestRoute={routeRead.execute}
          onImported={openSummary}
        />
      )}
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
