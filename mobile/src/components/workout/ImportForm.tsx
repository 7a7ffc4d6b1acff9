import type { RaceSummary } from '@chipless/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import type { Workout, WorkoutRoute } from '../../services/device/health';
import { createImportedRun } from '../../services/workouts/createImportedRun';
import { getWorkoutTotals, isUsableRoute } from '../../services/workouts/workoutRules';
import { RacePicker } from '../race/RacePicker';
import { Button, ErrorNotice, Notice, Text } from '../ui';

interface ImportFormProps {
  workout: Workout;
  route: WorkoutRoute;
  eligibleRaces: RaceSummary[];
  onRequestRoute: () => void;
  onImported: (runId: string) => void;
}

export function ImportForm({
  workout,
  route,
  eligibleRaces,
  onRequestRoute,
  onImported,
}: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const account = useAccount();
  const [raceId, setRaceId] = useState<string | null>(null);
  const isRouteDenied = route === 'permissionDenied';
  const fixes = useMemo(
    () => (Array.isArray(route) && isUsableRoute(route, workout) ? route : []),
    [route, workout],
  );
  const hasRoute = fixes.length > 0;
  const submission = useAction(async () => {
    const run = await createImportedRun({ workout, fixes, raceId }, account);
    onImported(await uploadQueue.enqueueImportedRun(run));
  });

  const { distanceM, movingSeconds } = getWorkoutTotals(workout);
  const canImport = movingSeconds > 0 && (hasRoute || distanceM > 0);
  const allowAction = { label: t('workouts.dialog.allowRoute'), onPress: onRequestRoute };
  return (
    <>
      {!hasRoute && (
        <Notice
          tone="warning"
          title={t(`workouts.dialog.${isRouteDenied ? 'routeDeniedTitle' : 'noRouteTitle'}`)}
          message={t(`workouts.dialog.${canImport ? 'challengesOnly' : 'nothingToImport'}`)}
          action={isRouteDenied ? allowAction : undefined}
        />
      )}
      {/* iOS reports denied route access as a workout without a route. */}
      {!hasRoute && !isRouteDenied && canImport && (
        <Text variant="caption" color="secondaryText">
          {t('workouts.dialog.routeAccessHint')}
        </Text>
      )}
      {hasRoute && eligibleRaces.length === 0 && (
        <Text color="secondaryText">{t('workouts.dialog.noEligibleRace')}</Text>
      )}
      {hasRoute && eligibleRaces.length > 0 && (
        <RacePicker
          races={[...eligibleRaces, { id: null, name: t('workouts.dialog.noRace') }]}
          selectedId={raceId}
          onChange={setRaceId}
        />
      )}
      <ErrorNotice error={submission.error} />
      <Button
        label={t(raceId === null ? 'workouts.dialog.import' : 'workouts.dialog.importAndSubmit')}
        isDisabled={!canImport}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
    </>
  );
}
