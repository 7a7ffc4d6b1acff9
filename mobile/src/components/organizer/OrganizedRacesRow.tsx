import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../ui';

export function OrganizedRacesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionRow
      icon="clipboard-outline"
      label={t('home.organizedRaces')}
      description={t('home.organizedRacesDescription')}
      onPress={() => navigation.navigate('OrganizedRaces')}
    />
  );
}
