import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedListScreen } from '../../components/layout';
import { RaceCard } from '../../components/race/RaceCard';
import { Button, EmptyState } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';
import { organizedRacesQuery } from '../../services/organizer/queries';
import { space } from '../../theme';

export function OrganizedRacesScreen({ navigation }: ScreenProps<'OrganizedRaces'>): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(organizedRacesQuery);
  return (
    <PagedListScreen
      query={query}
      ListHeaderComponent={
        <View style={styles.actions}>
          <Button
            label={t('organizer.races.createRace')}
            onPress={() => navigation.navigate('CreateRace')}
            style={styles.action}
          />
          <Button
            label={t('challenges.create')}
            variant="outline"
            onPress={() => navigation.navigate('CreateChallenge')}
            style={styles.action}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="flag-outline"
          title={t('organizer.races.emptyTitle')}
          message={t('organizer.races.emptyMessage')}
        />
      }
      renderItem={({ item: race }) => {
        const screenName = race.status === 'draft' ? 'CreateRace' : 'ManageRace';
        return (
          <RaceCard
            race={race}
            onPress={() => navigation.navigate(screenName, { raceId: race.id })}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
