import type { HomeSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptySectionCard } from './EmptySectionCard';
import { space } from '../../theme';
import { ChallengeCard } from '../challenge/ChallengeCard';
import { WeeklyCard } from '../dashboard/WeeklyCard';
import { RaceCard } from '../race/RaceCard';
import { Text } from '../ui';

export function SummarySections({ summary }: { summary: HomeSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { week, upcomingRaces, activeChallenges } = summary;
  return (
    <>
      {week.runCount > 0 ? (
        <WeeklyCard week={week} />
      ) : (
        <EmptySectionCard
          section="week"
          icon="stats-chart-outline"
          onPress={() => navigation.navigate('Run')}
        />
      )}

      <Text variant="subheading" role="heading" style={styles.heading}>
        {t('home.races.title')}
      </Text>
      {upcomingRaces.map((race) => (
        <RaceCard
          key={race.id}
          race={race}
          onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}
        />
      ))}
      {upcomingRaces.length === 0 && (
        <EmptySectionCard
          section="races"
          icon="flag-outline"
          onPress={() => navigation.navigate('Tabs', { screen: 'RaceList' })}
        />
      )}

      <Text variant="subheading" role="heading" style={styles.heading}>
        {t('home.challenges.title')}
      </Text>
      {activeChallenges.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      {activeChallenges.length === 0 && (
        <EmptySectionCard
          section="challenges"
          icon="trophy-outline"
          onPress={() => navigation.navigate('Tabs', { screen: 'Challenges' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});
