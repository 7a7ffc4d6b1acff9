import { formatDuration, type RankingEntry } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { SplitHeader } from '../splits/SplitHeader';
import { SplitRow } from '../splits/SplitRow';
import { Card, Metric, PaceMetric, Text } from '../ui';

interface RankingEntryDetailsProps {
  entry: RankingEntry;
  finishOrder: number;
  actions: ReactNode;
}

export function RankingEntryDetails({
  entry,
  finishOrder,
  actions,
}: RankingEntryDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.metrics}>
        <PaceMetric
          label={t('common.pace')}
          paceSecPerKm={entry.paceSecPerKm}
          style={styles.metric}
        />
        <Metric
          label={t('common.pausedTime')}
          value={formatDuration(entry.pausedSeconds)}
          style={styles.metric}
        />
      </View>
      {actions}
      {entry.splits.length > 0 ? (
        <SplitHeader finishOrder={finishOrder} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('ranking.noSplits')}
        </Text>
      )}
      {entry.splits.map((split) => (
        <SplitRow key={split.order} split={split} splits={entry.splits} finishOrder={finishOrder} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.md },
  metrics: { flexDirection: 'row', gap: space.md },
  metric: { flex: 1 },
});
