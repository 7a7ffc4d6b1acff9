import { formatKilometres, formatPace, type WeeklySummary } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeeklyChart } from './WeeklyChart';
import { space } from '../../theme';
import { Card, Metric, Text } from '../ui';

export function WeeklyCard({ week }: { week: WeeklySummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.totals}>
        <View>
          <Metric
            isLarge
            label={t('dashboard.week.title')}
            value={formatKilometres(week.distanceM)}
            unit={t('common.kmUnit')}
          />
          <Text variant="caption" color="secondaryText">
            {t('dashboard.week.runCount', { count: week.runCount })}
          </Text>
        </View>
        <Metric
          label={t('common.averagePace')}
          value={formatPace(week.avgPaceSecPerKm)}
          unit={t('common.paceUnit')}
        />
      </View>
      <WeeklyChart days={week.days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
