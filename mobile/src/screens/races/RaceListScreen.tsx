import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedListScreen } from '../../components/layout';
import { RaceCard } from '../../components/race/RaceCard';
import { EmptyState } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { racesQuery } from '../../services/races/raceQueries';

export function RaceListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(racesQuery);
  return (
    <PagedListScreen
      query={query}
      renderItem={({ item }) => (
        <RaceCard
          race={item}
          onPress={() => navigation.navigate('RaceDetail', { raceId: item.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="flag-outline"
          title={t('races.list.emptyTitle')}
          message={t('races.list.emptyMessage')}
          action={{ label: t('common.refresh'), onPress: query.reload }}
        />
      }
    />
  );
}
