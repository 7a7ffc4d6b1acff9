import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { IMPORT_PERIOD_DAYS } from '../../services/workouts/workoutQueries';
import { EmptyState, ErrorNotice } from '../ui';

/** Covers both an empty health store and denied access, which iOS does not tell apart. */
export function NoWorkoutsState(): ReactNode {
  const { t } = useTranslation();
  const { health } = useServices().device;
  const healthSettings = useAction(() => health.openSettings());
  const store = Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect';
  return (
    <>
      <EmptyState
        icon="watch-outline"
        title={t('workouts.emptyTitle')}
        message={t(`workouts.emptyMessage.${store}`, { dayCount: IMPORT_PERIOD_DAYS })}
        action={{ label: t('common.openSettings'), onPress: healthSettings.execute }}
      />
      <ErrorNotice error={healthSettings.error} />
    </>
  );
}
