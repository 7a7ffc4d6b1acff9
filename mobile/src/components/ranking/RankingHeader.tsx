import { formatKilometres, formatTime, type Ranking } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { RaceStatusBadge } from '../race/RaceStatusBadge';
import { Text } from '../ui';

interface RankingHeaderProps {
  ranking: Ranking;
  children: ReactNode;
}

export function RankingHeader({ ranking, children }: RankingHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { race, updatedAt } = ranking;
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading">
        {race.name}
      </Text>
      <View style={styles.status}>
        <RaceStatusBadge status={race.status} />
        <Text variant="label" style={styles.distance}>
          {t('common.kmValue', { value: formatKilometres(race.distanceM) })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('ranking.lastUpdated', { time: formatTime(updatedAt) })}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  distance: { flexGrow: 1 },
});
