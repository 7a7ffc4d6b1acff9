import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeSummary } from '../../hooks/useHomeSummary';
import { useStartableRace } from '../../hooks/useStartableRace';
import { Notice } from '../ui';

/** Warns before a free run while the user could start a race, and renders nothing otherwise. */
export function OpenRaceNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const race = useStartableRace(useHomeSummary().data?.upcomingRaces ?? []);
  if (!race) return null;

  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      title={t('run.start.openRace.title')}
      message={t('run.start.openRace.message')}
      action={{
        label: t('run.start.openRace.action'),
        onPress: () => navigation.navigate('Run', { raceId: race.id }),
      }}
    />
  );
}
