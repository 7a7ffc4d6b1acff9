import type { WeeklySummary } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeeklyChart } from './WeeklyChart';
import { Card, DistanceMetric, MetricRow, PaceMetric, Text } from '../ui';

export function WeeklyCard({ week }: { week: WeeklySummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <MetricRow>
        <View>
          <DistanceMetric isLarge label={t('dashboard.week.title')} distanceM={week.distanceM} />
          <Text variant="caption" color="secondaryText">
            {t('dashboard.week.runCount', { count: week.runCount })}
          </Text>
        </View>
        <PaceMetric label={t('common.averagePace')} paceSecPerKm={week.avgPaceSecPerKm} />
      </MetricRow>
      <WeeklyChart days={week.days} />
    </Card>
  );
}
